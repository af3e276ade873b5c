import type { Work } from '../../utils/work';
import type { KnownWord } from './lexicon';
import { foldWord, writtenWords } from './words';

/** A longer search was pasted, not mistyped. */
const MOST_WORDS = 12;
const TRIES_PER_WORD = 12;

interface Speller {
  near(folded: string): Work<KnownWord[]>;
  finds(text: string): Work<boolean>;
}

/** The words with each suspect replaced by one that is found beside the others. */
function* replaceSuspects(
  words: string[],
  suspects: string[],
  { near, finds }: Speller,
): Work<string | undefined> {
  const trusted = words.filter(word => !suspects.includes(word));
  const replacements = new Map<string, string>();
  for (const suspect of suspects) {
    const candidates = yield* near(foldWord(suspect));
    for (const { written } of candidates.slice(0, TRIES_PER_WORD)) {
      if (yield* finds([written, ...trusted].join(' '))) {
        replacements.set(suspect, written);
        trusted.push(written);
        break;
      }
    }
    if (!replacements.has(suspect)) {
      return undefined;
    }
  }
  return words.map(word => replacements.get(word) ?? word).join(' ');
}

/** For a search that finds nothing, the nearest one that finds something. */
export function* respell(
  typed: string,
  speller: Speller,
): Work<string | undefined> {
  const words = writtenWords(typed);
  if (words.length > MOST_WORDS || (yield* speller.finds(typed))) {
    return undefined;
  }
  const unknown = [];
  for (const word of words) {
    if (!(yield* speller.finds(word))) {
      unknown.push(word);
    }
  }
  if (unknown.length > 0) {
    return yield* replaceSuspects(words, unknown, speller);
  }
  // A slip can make another real word, as in "brave new word".
  for (const word of [...words].reverse()) {
    const respelled = yield* replaceSuspects(words, [word], speller);
    if (respelled) {
      return respelled;
    }
  }
  return undefined;
}
