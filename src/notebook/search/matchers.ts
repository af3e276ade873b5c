/* eslint-disable no-bitwise */
import type { Block, Entry } from './blocks';
import {
  fitsOneGram,
  gramsIn,
  HAS_A_CONTRACTION,
  openingGram,
  type FoldedText,
} from './grams';
import type { Sieves } from './sieve';
import { indexOfWord } from './words';

const CONTRACTED = [HAS_A_CONTRACTION];

/** Of some entries of a block, given as one bit each, those that match. */
export type Matcher = (block: Block<unknown>, among: number) => number;

export function keep<T>(
  { entries }: Block<T>,
  among: number,
  passes: (entry: Entry<T>) => boolean,
): number {
  let kept = among;
  for (let left = among; left !== 0; left &= left - 1) {
    const bit = left & -left;
    if (!passes(entries[31 - Math.clz32(bit)]!)) {
      kept ^= bit;
    }
  }
  return kept;
}

export function phraseMatcher(phrase: string, sieves: Sieves): Matcher {
  if (phrase === '') {
    return (_, among) => among;
  }
  const { sift, isSureOf } = sieves;
  const grams = gramsIn(phrase);
  const isShort = fitsOneGram(phrase);
  const holdsPhrase = ({ text }: FoldedText) => text.indexOf(phrase) >= 0;

  return (block, among) => {
    const { sieve } = block;
    const candidates = sieve ? sift(sieve, grams, among) : among;
    return candidates === 0 || (isShort && sieve && isSureOf(sieve, grams[0]!))
      ? candidates
      : keep(block, candidates, holdsPhrase);
  };
}

export function wordsMatcher(words: string[], sieves: Sieves): Matcher {
  if (words.length === 0) {
    return () => 0;
  }
  const { sift, isSureOf } = sieves;
  const openings = words.map(openingGram);
  const insides = words.flatMap(word =>
    word.length > 3 ? gramsIn(word.slice(1)) : [],
  );
  const checks = words.map(word => ({
    isShort: fitsOneGram(word),
    holdsWord: ({ text, contractions }: FoldedText) =>
      indexOfWord(text, word) >= 0 ||
      contractions.some(({ letters }) => letters.startsWith(word)),
  }));

  return (block, among) => {
    const { sieve } = block;
    let left = sieve ? sift(sieve, openings, among) : among;
    if (sieve && left !== 0 && insides.length > 0) {
      // An apostrophe breaks up the grams inside a word.
      left = sift(sieve, insides, left) | sift(sieve, CONTRACTED, left);
    }
    for (let at = 0; left !== 0 && at < checks.length; at++) {
      const { isShort, holdsWord } = checks[at]!;
      if (!(isShort && sieve && isSureOf(sieve, openings[at]!))) {
        left = keep(block, left, holdsWord);
      }
    }
    return left;
  };
}
