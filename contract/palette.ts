const IN_BOTH_THEMES = {
  accent: '#6366F1',
  filled: '#5F62EE',
  filledPressed: '#4F46E5',
  onFilled: '#FFFFFF',
  destructive: '#E11D48',
  outline: '#718096',
  gold: '#D97706',
};

/** Every text colour reaches a contrast of 4.79 on canvas, panel and inset. */
export const LIGHT_PALETTE = {
  ...IN_BOTH_THEMES,
  canvas: '#FAFBFC',
  panel: '#FFFFFF',
  inset: '#EFEFF4',
  divider: '#E2E8F0',
  ink: '#2D3748',
  muted: '#4F5B6E',
  link: '#4338CA',
  good: '#066A4C',
  caution: '#92400E',
  danger: '#B01138',
  phrase: '#1D4ED8',
  paragraph: '#0F6861',
  dialogue: '#9A3412',
  idea: '#854D0E',
  vocabulary: '#6D28D9',
  verse: '#AD1655',
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  ...IN_BOTH_THEMES,
  canvas: '#12151E',
  panel: '#1A202C',
  inset: '#252D3D',
  divider: '#2D3748',
  ink: '#EDF2F7',
  muted: '#A0AEC0',
  link: '#A5B4FC',
  good: '#34D399',
  caution: '#FBBF24',
  danger: '#FC8C9C',
  phrase: '#7CB6FB',
  paragraph: '#2DD4BF',
  dialogue: '#FB923C',
  idea: '#FACC15',
  vocabulary: '#C4B5FD',
  verse: '#F78CC4',
};

/** Bookcloth colours, each dark enough for white lettering. */
export const COVER_COLORS = [
  '#3730A3',
  '#1E3A5F',
  '#115E59',
  '#3F5B2C',
  '#7C4A12',
  '#9A3412',
  '#881337',
  '#6B2162',
  '#4C2889',
  '#334155',
] as const;

/** The colour of the cover that is drawn for a book with none. */
export function coverColor(title: string): string {
  let sum = 0;
  for (let index = 0; index < title.length; index++) {
    sum = (sum * 31 + title.charCodeAt(index)) % 1000003;
  }
  return COVER_COLORS[sum % COVER_COLORS.length]!;
}
