export const QUOTE_KINDS = [
  'phrase',
  'paragraph',
  'dialogue',
  'idea',
  'vocabulary',
  'verse',
] as const;
export type QuoteKind = (typeof QUOTE_KINDS)[number];

export const CHARACTER_ROLES = [
  'protagonist',
  'antagonist',
  'secondary',
  'mentioned',
  'other',
] as const;
export type CharacterRole = (typeof CHARACTER_ROLES)[number];

export const LANGUAGES = ['es', 'en', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];
