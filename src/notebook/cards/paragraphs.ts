import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { wellFormed } from '../../utils/excerpt';
import { graphemeWidth, type Lettering } from './measure';

/** Text that a line may end after. Widths are in ems. */
export interface Piece {
  text: string;
  width: number;
  /** The width of the space before it, if there is one. */
  gap: number;
}

interface Word extends Piece {
  letters: Piece[];
}

/** One line of the text as it was typed. */
export interface Paragraph {
  words: Word[];
  width: number;
  indent: number;
  rightToLeft: boolean;
  afterBlankLine: boolean;
}

const LINE_END = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const SPACES = /[^\S\u00a0\u202f]+/;
const CONTROLS = /\p{Cc}/gu;
const LETTER = /\p{L}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const UNSPACED_SCRIPT = /[\u2e80-\u9fff\uff00-\uff60]/;
const OPENING = /[\p{Ps}\p{Pi}]/u;
const CLOSING = /[\p{Pe}\p{Pf}\p{Po}\p{Lm}]/u;
const DEEPEST_INDENT = 3;

/** Chinese and Japanese break almost anywhere, and other scripts after a dash that joins two words. */
function mayBreak(word: Word, next: string): boolean {
  const last = word.letters[word.letters.length - 1]!.text;
  return UNSPACED_SCRIPT.test(last) || UNSPACED_SCRIPT.test(next)
    ? !OPENING.test(last) && !CLOSING.test(next)
    : last === '—' && word.letters.length > 2 && LETTER.test(next);
}

function wordsOf(unspaced: string, gap: number, lettering: Lettering) {
  const words: Word[] = [];
  let word: Word | undefined;
  for (const text of splitGraphemes(unspaced)) {
    if (!word || mayBreak(word, text)) {
      word = { text: '', width: 0, gap: word ? 0 : gap, letters: [] };
      words.push(word);
    }
    const width = graphemeWidth(text, lettering);
    word.letters.push({ text, width, gap: word.text ? 0 : word.gap });
    word.text += text;
    word.width += width;
  }
  return words;
}

export function readParagraphs(
  text: string,
  lettering: Lettering,
): Paragraph[] {
  const space = graphemeWidth(' ', lettering);
  const lines = wellFormed(text)
    .normalize()
    .split(LINE_END)
    .map(line => line.replace(CONTROLS, ' '));
  return lines.flatMap((line, at) => {
    if (!line.trim()) {
      return [];
    }
    const words = line
      .trim()
      .split(SPACES)
      .flatMap((run, place) => wordsOf(run, place ? space : 0, lettering));
    const indent = Math.min(line.search(/\S/) / 2, DEEPEST_INDENT);
    return {
      words,
      indent,
      width: words.reduce((sum, word) => sum + word.gap + word.width, indent),
      rightToLeft: RIGHT_TO_LEFT.test(LETTER.exec(line)?.[0] ?? ''),
      afterBlankLine: lines[at - 1]?.trim() === '',
    };
  });
}
