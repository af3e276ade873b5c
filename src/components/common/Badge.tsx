import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE, wash, type Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Inline } from './Layout';

interface BadgeProps {
  text: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ text, tone, icon }: BadgeProps) {
  const backgroundColor = wash(useTheme().colors[tone]);
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Glyph name={icon} tone={tone} size={14} />}
      <AppText variant="caption" tone={tone}>
        {text}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
});
