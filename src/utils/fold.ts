const BEYOND_ASCII = /[\u0080-\uffff]/g;
/** Latin, Greek and Cyrillic accents, then Hebrew and Arabic vowel points. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
/** Emoji style selectors, soft hyphens, and marks of direction and line breaking. */
const INVISIBLE = /[\ufe0e\ufe0f\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

/** It starts with the letters that Unicode does not take apart. */
const plainForms = new Map(
  Object.entries({
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ı: 'i',
    ς: 'σ',
  }),
);

function plainForm(character: string): string {
  let plain = plainForms.get(character);
  if (plain === undefined) {
    const parts = character.normalize('NFKD');
    // Part by part, so that the engine keeps a plain result at one byte a letter.
    plain =
      parts === character
        ? character.replace(ACCENTS, '').replace(INVISIBLE, '')
        : parts.split('').map(fold).join('');
    plainForms.set(character, plain);
  }
  return plain;
}

/**
 * Text as search compares it: without case or accents. Each character folds
 * by itself, so a place in the result can be traced back to the original.
 */
export function fold(text: string): string {
  return text.toLowerCase().replace(BEYOND_ASCII, plainForm);
}

/** Two tags or series are the same when their keys are. Accents count: "papa" is not "papá". */
export function nameKey(name: string): string {
  return name.trim().toLowerCase().normalize('NFC');
}
