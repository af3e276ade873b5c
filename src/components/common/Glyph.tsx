import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

interface GlyphProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon as decoration: its control carries the label. */
export const Glyph = memo(({ name, tone = 'muted', size = 22 }: GlyphProps) => {
  const color = useTheme().colors[tone];
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
});
