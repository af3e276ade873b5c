import { fold } from '../../utils/fold';
import { contractionsIn, indexOfWord, needleOf, type Needle } from './words';

/** A flag, or a character with its accents, Hangul endings, skin tone and joined emoji. */
const SEEN_AS_ONE =
  /(?:[\u{1f1e6}-\u{1f1ff}]{2}|[^])(?:[\p{M}\u1160-\u11ff\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^])*/gu;
const ELLIPSIS = '…';

/** From `start` up to, but not including, `end`, as `slice` takes them. */
export interface Range {
  start: number;
  end: number;
}

export interface Snippet {
  text: string;
  marks: Range[];
}

function occurrences(length: number, next: (from: number) => number): Range[] {
  const ranges = [];
  for (let start = next(0); start >= 0; start = next(start + length)) {
    ranges.push({ start, end: start + length });
  }
  return ranges;
}

function foldedMatches(text: string, { phrase, words }: Needle): Range[] {
  if (phrase !== '' && text.includes(phrase)) {
    return occurrences(phrase.length, from => text.indexOf(phrase, from));
  }
  const contractions = contractionsIn(text);
  return words
    .flatMap(word => {
      const plain = occurrences(word.length, from =>
        indexOfWord(text, word, from),
      );
      const contracted = contractions.filter(
        ({ letters, start }) =>
          letters.startsWith(word) && !text.startsWith(word, start),
      );
      return [...plain, ...contracted];
    })
    .sort((a, b) => a.start - b.start);
}

/**
 * What to mark in a result's own text: the phrase where the text has it, or
 * else its words. The ranges are in order, apart, and never split a character.
 */
export function marksIn(text: string, typed: string): Range[] {
  const matches = foldedMatches(fold(text), needleOf(typed));
  const marks: Range[] = [];
  let next = 0;
  let foldedEnd = 0;
  for (const { index, 0: character } of text.matchAll(SEEN_AS_ONE)) {
    while (next < matches.length && matches[next]!.end <= foldedEnd) {
      next++;
    }
    if (next === matches.length) {
      break;
    }
    foldedEnd += fold(character).length;
    if (matches[next]!.start < foldedEnd) {
      const last = marks[marks.length - 1];
      const end = index + character.length;
      if (last?.end === index) {
        last.end = end;
      } else {
        marks.push({ start: index, end });
      }
    }
  }
  return marks;
}

/**
 * The text from at most `lead` characters before its first match, so that a
 * row of a few lines shows why it was found. The row cuts the end.
 */
export function snippetOf(text: string, typed: string, lead = 40): Snippet {
  const marks = marksIn(text, typed);
  const before = text.slice(0, marks[0]?.start ?? 0);
  // Short lines of verse fill a row long before that many characters do.
  const lines = before.split('\n').slice(-2).join('\n');
  const characters = lines.match(SEEN_AS_ONE) ?? [];
  const kept =
    characters.length > lead
      ? characters
          .slice(characters.length - lead)
          .join('')
          .replace(/^\S*\s+/, '')
      : lines;
  if (kept === before) {
    return { text, marks };
  }
  const cut = before.length - kept.trimStart().length;
  const shift = ELLIPSIS.length - cut;
  return {
    text: ELLIPSIS + text.slice(cut),
    marks: marks.map(({ start, end }) => ({
      start: start + shift,
      end: end + shift,
    })),
  };
}
