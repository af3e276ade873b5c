import type { Palette } from '../../../contract/palette';
import type { Tone } from '../../constants/theme';

/** By heat, from a day with no quotes to the busiest. */
export const heatColors = (colors: Palette) => [
  colors.inset,
  `${colors.accent}66`,
  `${colors.accent}A6`,
  colors.filled,
  colors.link,
];

/** The text that can be read on each of those. */
export const TONES_ON_HEAT: Tone[] = [
  'muted',
  'ink',
  'ink',
  'onFilled',
  'canvas',
];
