import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE, type TextVariant, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'ink',
  centered,
  style,
  ...props
}: AppTextProps) {
  const color = useTheme().colors[tone];
  return (
    <Text
      style={[
        styles.text,
        styles[variant],
        { color },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
