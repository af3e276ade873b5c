const LONGEST_VERSE = 80;
const NARROWEST_PAGE = 48;

/** A letter, then a hyphen or a soft hyphen, at the end of a line. */
export const SPLIT_WORD = /\p{L}[-\u00ad\u2010]$/u;

/** Spanish and Portuguese open speech with a dash, and English with a quotation mark. */
export const OPENS_SPEECH = /^(?:[—―–]|-(?!\d)|["“«‘'「])/;

export const ENDS_SENTENCE = /[.!?…:。！？—]["”»’'」)]*$/;

const ENDS_IN_PAUSE = /[.,;:!?…—–、，。！？；]["”»’')]*$/;
const STARTS_IN_CAPITAL = /^[^\p{L}]*\p{Lu}/u;

/** A page's edge falls after such a word; a poet's line hardly ever does. */
const ENDS_IN_SMALL_WORD =
  /\s(?:the|an?|of|to|and|that|with|el|l[ao]s?|una?|del?|en|con|por|y|[oa]s?|uma?|d[oa]s?|n[oa]s|em|com|e|que)$/;

/** Whether a poet broke these lines, rather than the width of a page. */
export function isVerse(lines: readonly string[]): boolean {
  const broken = lines.slice(0, -1);
  const longest = lines.reduce((most, line) => Math.max(most, line.length), 0);
  if (
    broken.length === 0 ||
    longest > LONGEST_VERSE ||
    broken.some(line => SPLIT_WORD.test(line))
  ) {
    return false;
  }
  const shareEnding = (pattern: RegExp) =>
    broken.filter(line => pattern.test(line)).length / broken.length;
  return (
    shareEnding(ENDS_IN_SMALL_WORD) < 0.2 &&
    (longest < NARROWEST_PAGE ||
      shareEnding(ENDS_IN_PAUSE) > 0.6 ||
      lines.every(line => STARTS_IN_CAPITAL.test(line)))
  );
}

export const linesOf = (text: string): string[] =>
  text
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');

/** Thai, Japanese and Chinese, which put no spaces between words. */
export const UNSPACED_SCRIPT =
  /[\u0e00-\u0e7f\u3001-\u30ff\u3400-\u9fff\uff01-\uff1f]/;
