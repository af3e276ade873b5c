import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  type Palette,
} from '../../contract/palette';

export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const TOUCH_TARGET = 48;
export const HEADER_HEIGHT = 64;
export const TAB_BAR_HEIGHT = 60;
export const ADD_BUTTON_SIZE = 60;
/** A bar has no room to grow as body text does; both platforms limit theirs too. */
export const MAX_BAR_TEXT_SCALE = 1.3;

/** Each face is its own family, which is the one spelling that works on both phones. */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifBold: 'Literata-SemiBold',
} as const;

export const TYPE = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  bookTitle: { fontFamily: FONTS.serifBold, fontSize: 22, lineHeight: 29 },
  quoteHuge: { fontFamily: FONTS.serif, fontSize: 32, lineHeight: 43 },
  quoteLarge: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 35 },
  quote: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 30 },
  quoteSmall: { fontFamily: FONTS.serif, fontSize: 16, lineHeight: 25 },
} as const;

export type TextVariant = keyof typeof TYPE;
export type Tone = keyof Palette;

export interface Theme {
  dark: boolean;
  colors: Palette;
  scrim: string;
  shadows: { card: string; raised: string };
}

export const DARK_THEME: Theme = {
  dark: true,
  colors: DARK_PALETTE,
  scrim: 'rgba(5, 7, 12, 0.7)',
  shadows: {
    card: '0 1px 3px rgba(0, 0, 0, 0.25)',
    raised: '0 8px 24px rgba(0, 0, 0, 0.45)',
  },
};

export const LIGHT_THEME: Theme = {
  dark: false,
  colors: LIGHT_PALETTE,
  scrim: 'rgba(18, 21, 30, 0.45)',
  shadows: {
    card: '0 2px 6px rgba(45, 55, 72, 0.06)',
    raised: '0 8px 24px rgba(45, 55, 72, 0.22)',
  },
};

/** A faint wash of a colour, for the ground behind an icon or a word of that colour. */
export const wash = (color: string) => `${color}1F`;
