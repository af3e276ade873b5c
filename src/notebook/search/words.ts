import { unique } from '../../utils/arrays';
import { fold } from '../../utils/fold';

const WORD = /(?:[^\s\p{P}`]|['’](?=\p{L})(?<=\p{L}.))+/gu;
const JOINING_APOSTROPHES = /([a-z])['’](?=[a-z])/g;
const APOSTROPHE = /['’]/;
const CONTRACTED_ENDING = /['’](?<=[a-z].)[a-z]+(?:['’][a-z]+)*/g;
const NONE: readonly never[] = [];

/** What the reader typed, folded. */
export interface Needle {
  phrase: string;
  words: string[];
}

/** A word with an apostrophe in it, which "dont" finds as well as "don't". */
export interface Contraction {
  start: number;
  end: number;
  letters: string;
}

/** From a to z, which is what folding makes of every letter of the three languages. */
export const isLetter = (code: number) => code >= 97 && code <= 122;

/** As they are written, without the punctuation around them. */
export const writtenWords = (text: string): string[] => text.match(WORD) ?? [];

/** A written word as a needle holds it. */
export const foldWord = (word: string) =>
  fold(word).replace(JOINING_APOSTROPHES, '$1');

/** Contractions are of Latin letters, so they are cut from whatever else they touch. */
const partsOf = (word: string) =>
  APOSTROPHE.test(word) ? foldWord(word).match(/[a-z]+|[^a-z'’]+/g)! : word;

export function needleOf(typed: string): Needle {
  const phrase = fold(typed).trim();
  return { phrase, words: unique(writtenWords(phrase).flatMap(partsOf)) };
}

/** Whether this needle can only match what the earlier one did, as when one more key is typed. */
export const narrows = ({ phrase, words }: Needle, earlier: Needle) =>
  phrase.startsWith(earlier.phrase) &&
  earlier.words.length > 0 &&
  earlier.words.every(start => words.some(word => word.startsWith(start)));

/**
 * Where a word of the folded text starts with this one, or -1. Other scripts
 * match anywhere, since some of them put no space between words.
 */
export function indexOfWord(text: string, word: string, from = 0): number {
  let at = text.indexOf(word, from);
  if (isLetter(word.charCodeAt(0))) {
    while (at > 0 && isLetter(text.charCodeAt(at - 1))) {
      at = text.indexOf(word, at + 1);
    }
  }
  return at;
}

export function contractionsIn(text: string): readonly Contraction[] {
  if (!text.includes('’') && !text.includes("'")) {
    return NONE;
  }
  const found: Contraction[] = [];
  for (const { index, 0: ending } of text.matchAll(CONTRACTED_ENDING)) {
    const end = index + ending.length;
    let start = index;
    while (isLetter(text.charCodeAt(start - 1))) {
      start--;
    }
    if (start < index) {
      found.push({ start, end, letters: foldWord(text.slice(start, end)) });
    }
  }
  return found;
}
