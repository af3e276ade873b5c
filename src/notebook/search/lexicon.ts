/* eslint-disable no-bitwise */
import { distance } from 'fastest-levenshtein';
import type { Work } from '../../utils/work';
import { countBits } from './bits';
import type { Fields } from './tableIndex';
import { foldWord, writtenWords } from './words';

const SHORTEST_WORD = 3;
const LONGEST_WORD = 30;
const TEXTS_PER_CHORE = 30;
const TOKENS_PER_CHORE = 200;
const WORDS_PER_STEP = 2000;

export interface KnownWord {
  folded: string;
  written: string;
  uses: number;
  /** A bit for each letter, which rules out most words before any distance is worked out. */
  letters: number;
}

function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) {
    letters |= 1 << word.charCodeAt(at) % 30;
  }
  return letters;
}

/** Two neighbours typed in the wrong order are one slip, though they are two edits. */
const swapsOf = (word: string) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );

/** Every word that the notebook has held since it was opened. Some may be gone from it. */
export function createLexicon() {
  const unread: Fields[] = [];
  // Counting what stands between spaces first means that each token is folded only once.
  const tokens = new Map<string, number>();
  const byLength = Array.from(
    { length: LONGEST_WORD + 1 },
    () => new Map<string, KnownWord>(),
  );

  const countToken = (token: string) =>
    tokens.set(token, (tokens.get(token) ?? 0) + 1);

  function addWord(written: string, uses: number) {
    const folded = foldWord(written);
    const words = byLength[folded.length];
    const known = words?.get(folded);
    if (!known) {
      words?.set(folded, { folded, written, uses, letters: lettersOf(folded) });
      return;
    }
    if (uses > known.uses) {
      known.written = written;
    }
    known.uses += uses;
  }

  const hasChores = () => unread.length > 0 || tokens.size > 0;

  function doChore() {
    if (unread.length > 0) {
      for (const field of unread.splice(-TEXTS_PER_CHORE).flat()) {
        field?.split(' ').forEach(countToken);
      }
      return;
    }
    let left = TOKENS_PER_CHORE;
    for (const [token, uses] of tokens) {
      tokens.delete(token);
      writtenWords(token).forEach(word => addWord(word, uses));
      if (--left === 0) {
        return;
      }
    }
  }

  /** The words a slip or two away from a folded one: the nearest first, then the most used. */
  function* near(typed: string): Work<KnownWord[]> {
    if (typed.length < SHORTEST_WORD || typed.length > LONGEST_WORD) {
      return [];
    }
    while (hasChores()) {
      yield doChore();
    }
    const most = typed.length > 4 ? 2 : 1;
    const letters = lettersOf(typed);
    const swaps = new Set(swapsOf(typed));
    const found: { word: KnownWord; slips: number }[] = [];
    let seen = 0;
    for (const words of byLength.slice(
      typed.length - most,
      typed.length + most + 1,
    )) {
      for (const word of words.values()) {
        if (
          countBits(letters & ~word.letters) <= most &&
          countBits(word.letters & ~letters) <= most
        ) {
          const slips = swaps.has(word.folded)
            ? 1
            : distance(typed, word.folded);
          if (slips > 0 && slips <= most) {
            found.push({ word, slips });
          }
        }
        if (++seen % WORDS_PER_STEP === 0) {
          yield;
        }
      }
    }
    return found
      .sort((a, b) => a.slips - b.slips || b.word.uses - a.word.uses)
      .map(({ word }) => word);
  }

  return {
    learn: (fields: Fields) => unread.push(fields),
    near,
    hasChores,
    doChore,
  };
}
