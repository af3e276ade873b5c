import { splitGraphemes } from 'unicode-segmenter/grapheme';

const LONE_SURROGATES = /[\ud800-\udfff]/gu;

/** Native code ends a text at a NUL, and can't encode half a surrogate pair. */
export function wellFormed(text: string): string {
  return text.replace(LONE_SURROGATES, '\ufffd').replaceAll('\0', '');
}

/** The first `max` characters as a reader counts them, then "…" if there are more. */
export function excerpt(text: string, max: number): string {
  if (text.length <= max) {
    return wellFormed(text);
  }
  const kept: string[] = [];
  for (const grapheme of splitGraphemes(wellFormed(text))) {
    if (kept.length === max) {
      return `${kept.join('')}…`;
    }
    kept.push(grapheme);
  }
  return kept.join('');
}
