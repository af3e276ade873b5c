// Written from the font files by dev/commands/measureFonts.ts.
import LETTER_WIDTHS from './letterWidths.json';

export interface Lettering {
  face: keyof typeof LETTER_WIDTHS;
  /** Extra room after each letter, in ems. */
  tracking?: number;
}

/** The phone draws other scripts in fonts of its own, so their widths are estimates. */
const ESTIMATES: [RegExp, number][] = [
  [/[\u2e80-\ud7ff\uff00-\uff60]/, 1],
  [/[\p{Mn}\p{Me}\p{Cf}\u{1f3fb}-\u{1f3ff}]/u, 0],
  [/[\u0590-\u06ff]/, 0.56],
  [/[\p{L}\p{Mc}\p{N}\p{P}]/u, 0.75],
];
const EMOJI_WIDTH = 1.35;

function letterWidth(letter: string, face: Lettering['face']): number {
  const code = letter.codePointAt(0)!;
  for (const { first, thousandths } of LETTER_WIDTHS[face]) {
    const known = code >= first && thousandths[code - first];
    if (known) {
      return known / 1000;
    }
  }
  return ESTIMATES.find(([script]) => script.test(letter))?.[1] ?? EMOJI_WIDTH;
}

/** In ems, so that one measuring serves every size of type. */
export function graphemeWidth(
  grapheme: string,
  { face, tracking = 0 }: Lettering,
): number {
  let width = tracking;
  for (const letter of grapheme) {
    width += letterWidth(letter, face);
  }
  return width;
}
