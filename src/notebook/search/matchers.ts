import type { Block } from './blocks';
import {
  contractionProbes,
  fitsOneGram,
  midWordProbe,
  probesFor,
  type FoldedText,
} from './grams';
import { keep, NO_PLACES, union, type Places } from './places';
import { sift } from './sieve';
import { indexOfWord, isLetter, type Needle } from './words';

/** By then so few texts are left that reading them is quicker. */
const MOST_PROBES = 8;

/**
 * Of some entries of a block, those that match. The sieve alone settles up to
 * three letters, so the searches with the most results read no text at all.
 */
type Matcher = (block: Block<unknown>, among: Places) => Places;

const matchNothing: Matcher = () => NO_PLACES;

export const isLoneWord = ({ phrase, words }: Needle) => phrase === words[0];

/** `earlier` is a needle that the entries have already passed, so only the new keys are probed. */
export function phraseMatchers(
  needle: Needle,
  earlier?: Needle,
): Record<'mayHold' | 'mayHoldWithoutItsWords' | 'doHold', Matcher> {
  const { phrase } = needle;
  const isShort = fitsOneGram(phrase);
  const newKeys = phrase.length - (earlier?.phrase.length ?? 0);
  const probes = probesFor(phrase, Math.min(newKeys, MOST_PROBES));
  // Where the phrase starts a word, all its words do, unless an apostrophe joins them to others.
  const midWord = /^[a-z][^'’]*$/.test(phrase) ? [midWordProbe(phrase)] : [];
  const isSettled = phrase === '' || (newKeys === 0 && isLoneWord(needle));
  const holdsPhrase = (entry: FoldedText) => entry.text.includes(phrase);

  return {
    mayHold: ({ sieve }, among) => (sieve ? sift(sieve, probes, among) : among),
    mayHoldWithoutItsWords: ({ sieve }, among) =>
      sieve ? sift(sieve, midWord, among) : among,
    doHold: ({ entries, sieve }, candidates) =>
      isSettled || (sieve && isShort)
        ? candidates
        : keep(entries, candidates, holdsPhrase),
  };
}

export function contractionMatcher(word: string): Matcher {
  if (word.length < 2) {
    return matchNothing;
  }
  const probes = contractionProbes(word);
  const holdsWord = ({ contractions }: FoldedText) =>
    contractions.some(({ letters }) => letters.startsWith(word));
  return ({ entries, sieve }, among) =>
    keep(entries, sieve ? sift(sieve, probes, among) : among, holdsWord);
}

function wordMatcher(word: string, typedBefore: string): Matcher {
  const isShort = fitsOneGram(word);
  const gap = isLetter(word.charCodeAt(0)) ? ' ' : '';
  const probed = Math.max(
    3,
    word.startsWith(typedBefore) ? typedBefore.length : 0,
  );
  const probes = [
    ...probesFor(gap + word.slice(0, 3), 1),
    ...probesFor(word, Math.min(word.length - probed, MOST_PROBES)),
  ];
  const withContraction = contractionMatcher(word);
  const holdsWord = (entry: FoldedText) => indexOfWord(entry.text, word) >= 0;

  return (block, among) => {
    const { entries, sieve } = block;
    const candidates = sieve ? sift(sieve, probes, among) : among;
    return union(
      sieve && isShort ? candidates : keep(entries, candidates, holdsWord),
      withContraction(block, among),
    );
  };
}

export function wordsMatcher({ words }: Needle, earlier?: Needle): Matcher {
  if (words.length === 0) {
    return matchNothing;
  }
  // A lone word was found inside other words too, so it is not settled yet.
  const settled = new Set(earlier && !isLoneWord(earlier) ? earlier.words : []);
  const matchers = words
    .filter(word => !settled.has(word))
    // Short words cost no reading, and leave less of it for the long ones.
    .sort(
      (a, b) =>
        Math.min(a.length, 4) - Math.min(b.length, 4) || b.length - a.length,
    )
    .map(word => wordMatcher(word, earlier?.words.at(-1) ?? ''));

  return (block, among) => {
    let left = among;
    for (let at = 0; left.length > 0 && at < matchers.length; at++) {
      left = matchers[at]!(block, left);
    }
    return left;
  };
}
