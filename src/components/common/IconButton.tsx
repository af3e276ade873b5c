import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { Glyph } from './Glyph';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconButton({
  icon,
  tone = 'ink',
  size = 24,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Glyph name={icon} tone={tone} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
