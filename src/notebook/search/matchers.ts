import type { Block } from './blocks';
import {
  contractionProbes,
  fitsOneGram,
  midWordProbe,
  probesFor,
  type FoldedText,
} from './grams';
import { except, keep, NO_PLACES, union, type Places } from './places';
import { sift } from './sieve';
import { indexOfWord, isLetter, type Needle } from './words';

/** By then so few texts are left that reading them is quicker. */
const MOST_KEYS_PROBED = 8;

/** The entries of a block that are not ruled out, where the next key starts. */
export interface Left {
  forPhrase: Places;
  forWords: Places;
}

/** The entries that hold the phrase, and those that hold its words apart. */
export interface Matches extends Left {
  together: Places;
  apart: Places;
}

/**
 * The sieve alone settles up to three letters, so the searches with the most
 * results read no text at all. With `countOnly`, any match may count as apart.
 */
export type Matcher = (
  block: Block<unknown>,
  among: Left,
  countOnly: boolean,
) => Matches;

type WordMatcher = (block: Block<unknown>, among: Places) => Places;

const isLoneWord = ({ phrase, words }: Needle) => phrase === words[0];

function contractionMatcher(word: string): WordMatcher {
  if (word.length < 2) {
    return () => NO_PLACES;
  }
  const probes = contractionProbes(word);
  const holdsWord = ({ contractions }: FoldedText) =>
    contractions.some(({ letters }) => letters.startsWith(word));
  return ({ entries, sieve }, among) =>
    keep(entries, sift(sieve, probes, among), holdsWord);
}

const probesOfNewKeys = (text: string, typedBefore = '') =>
  probesFor(text, Math.min(text.length - typedBefore.length, MOST_KEYS_PROBED));

function wordMatcher(word: string, earlier?: Needle): WordMatcher {
  const opening = word.slice(0, 3);
  const lastWord = earlier?.words.at(-1) ?? '';
  const goesOn = lastWord.length >= 3 && word.startsWith(lastWord);
  const probes = probesOfNewKeys(word, goesOn ? lastWord : opening);
  if (!goesOn || isLoneWord(earlier!)) {
    const gap = isLetter(word.charCodeAt(0)) ? ' ' : '';
    probes.unshift(...probesFor(gap + opening, 1));
  }
  const isShort = fitsOneGram(word);
  // Texts found to hold it start a word with it, unless they have its opening inside one.
  const doubts = word === earlier?.phrase &&
    /^[a-z]{4}/.test(word) && [midWordProbe(word)];
  const withContraction = contractionMatcher(word);
  const holdsWord = (entry: FoldedText) => indexOfWord(entry.text, word) >= 0;

  return (block, among) => {
    const { entries, sieve } = block;
    let found = sift(sieve, probes, among);
    if (doubts) {
      const doubtful = sift(sieve, doubts, found);
      found = union(
        except(found, doubtful),
        keep(entries, doubtful, holdsWord),
      );
    } else if (!sieve || !isShort) {
      found = keep(entries, found, holdsWord);
    }
    return union(found, withContraction(block, among));
  };
}

function loneWordMatcher({ phrase }: Needle, earlier?: Needle): Matcher {
  const probes = probesOfNewKeys(phrase, earlier?.phrase);
  const isShort = fitsOneGram(phrase);
  const isUnchanged = phrase === earlier?.phrase;
  const withContraction = contractionMatcher(phrase);
  const holdsPhrase = (entry: FoldedText) => entry.text.includes(phrase);

  return (block, { forPhrase, forWords }) => {
    const candidates = sift(block.sieve, probes, forPhrase);
    const together =
      isUnchanged || (isShort && block.sieve)
        ? candidates
        : keep(block.entries, candidates, holdsPhrase);
    const apart = except(withContraction(block, forWords), together);
    return {
      together,
      apart,
      forPhrase: together,
      forWords: union(together, apart),
    };
  };
}

function phraseMatcher({ phrase, words }: Needle, earlier?: Needle): Matcher {
  // A lone word was found inside other words too, so it is not settled yet.
  const settled = new Set(earlier && !isLoneWord(earlier) ? earlier.words : []);
  const wordMatchers = words
    .filter(word => !settled.has(word))
    // Short words cost no reading, and leave less of it for the long ones.
    .sort(
      (a, b) =>
        Math.min(a.length, 4) - Math.min(b.length, 4) || b.length - a.length,
    )
    .map(word => wordMatcher(word, earlier));
  const probes = probesOfNewKeys(phrase, earlier?.phrase);
  // Where the phrase starts a word, all its words do, unless an apostrophe joins them to others.
  const midWord = /^[a-z][^'’]*$/.test(phrase) ? [midWordProbe(phrase)] : [];
  const holdsPhrase = (entry: FoldedText) => entry.text.includes(phrase);

  return (block, among, countOnly) => {
    const { entries, sieve } = block;
    let forWords = words.length > 0 ? among.forWords : NO_PLACES;
    for (let at = 0; forWords !== NO_PLACES && at < wordMatchers.length; at++) {
      forWords = wordMatchers[at]!(block, forWords);
    }
    const candidates = sift(sieve, probes, among.forPhrase);
    const worthReading = countOnly
      ? sift(sieve, midWord, except(candidates, forWords))
      : candidates;
    const together = keep(entries, worthReading, holdsPhrase);
    return {
      together,
      apart: countOnly ? forWords : except(forWords, together),
      forPhrase: countOnly ? candidates : together,
      forWords,
    };
  };
}

const matchAll: Matcher = (_block, among) => ({
  ...among,
  together: among.forPhrase,
  apart: NO_PLACES,
});

/** `earlier` is a needle that the entries have already passed, so only the new keys are probed. */
export function matcherOf(needle: Needle, earlier?: Needle): Matcher {
  if (needle.phrase === '') {
    return matchAll;
  }
  return (isLoneWord(needle) ? loneWordMatcher : phraseMatcher)(
    needle,
    earlier,
  );
}
