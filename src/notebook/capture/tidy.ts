import { splitCitation, type CitedText } from './citation';
import {
  ENDS_SENTENCE,
  isVerse,
  linesOf,
  OPENS_SPEECH,
  SPLIT_WORD,
  UNSPACED_SCRIPT,
} from './lines';

/** No page is this wide, so such a line was not broken by one. */
const WIDEST_PAGE = 130;
/** A line shorter than this share of the longest is the last of its paragraph. */
const FULL_LINE = 0.75;

const STARTS_IN_LOWER_CASE = /^\p{Ll}/u;
/** Hyphens that belong to the word, as in "disse-lhe", "amá-la" and "self-made". */
const OWN_HYPHEN =
  /(?:(?:^|\s)(?:self|well|half|recém)-\n|\p{L}-\p{L}+-\n|(?:ou|[ei]u|sse)-\n(?:me|se|lhes?)(?!\p{L})|[áê]-\nl[oa]s?(?!\p{L}))/u;

/** A line with what joins it to the next: nothing, a space or its own break. */
function joinable(line: string, next: string, width: number): string {
  if (SPLIT_WORD.test(line)) {
    const keepsHyphen =
      !STARTS_IN_LOWER_CASE.test(next) ||
      OWN_HYPHEN.test(`${line.slice(-30)}\n${next.slice(0, 5)}`);
    return keepsHyphen ? line : line.slice(0, -1);
  }
  const endsParagraph =
    ENDS_SENTENCE.test(line.slice(-5)) &&
    !STARTS_IN_LOWER_CASE.test(next.replace(/^[—―–-] ?/, '')) &&
    (OPENS_SPEECH.test(next) ||
      line.length < width * FULL_LINE ||
      width > WIDEST_PAGE);
  if (endsParagraph) {
    return `${line}\n`;
  }
  return UNSPACED_SCRIPT.test(line.slice(-1)) ? line : `${line} `;
}

function joinBrokenLines(paragraph: string): string {
  const lines = linesOf(paragraph);
  if (isVerse(lines)) {
    return lines.join('\n');
  }
  const width = lines.reduce((most, line) => Math.max(most, line.length), 0);
  return lines
    .map((line, index) => {
      const next = lines[index + 1];
      return next === undefined ? line : joinable(line, next, width);
    })
    .join('');
}

/** Cleans text copied from an e-reader or a photographed page, and reads the citation at its end. */
export function tidyPastedText(pasted: string): CitedText {
  const cited = splitCitation(
    pasted
      .replace(/\r\n?|[\u2028\u2029]/g, '\n')
      .replace(/[\u200b\ufeff]/g, '')
      .replace(/[ \t\u00a0]+/g, ' ')
      .replace(/ ?\n ?/g, '\n')
      .trim(),
  );
  const text = cited.text
    .split(/\n{2,}/)
    .map(joinBrokenLines)
    .join('\n\n')
    .replace(/\u00ad/g, '')
    .replace(/[ﬀ-ﬆ]/g, ligature => ligature.normalize('NFKC'));
  return { ...cited, text };
}
