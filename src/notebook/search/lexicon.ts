import { distance } from 'fastest-levenshtein';
import type { Work } from '../../utils/work';
import { foldWord, writtenWords } from './words';

const SHORTEST_WORD = 3;
const LONGEST_WORD = 30;
const TEXTS_PER_CHORE = 30;
const TOKENS_PER_CHORE = 200;
const WORDS_PER_STEP = 1000;

type Counts = Map<string, number>;

/** The words of one length. Once counted they stand end to end, in a fifth of the memory. */
interface Shelf {
  counting: Counts;
  /** A word is here again for each batch of texts that had it. */
  letters: string;
  uses: number[];
}

function pack(shelf: Shelf) {
  if (shelf.counting.size > 0) {
    shelf.letters += Array.from(shelf.counting.keys()).join('');
    shelf.counting.forEach(uses => shelf.uses.push(uses));
    shelf.counting.clear();
  }
}

/** Two neighbours typed in the wrong order are one slip, though they are two edits. */
const swapsOf = (word: string) =>
  Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  );

/** Counts the slips from a typed word to another, or says more than `most`. */
function slipCounter(typed: string, most: number) {
  const swaps = new Set(swapsOf(typed));
  // Each edit spoils at most one piece, so a near word still holds another.
  const size = typed.length / (most + 1);
  const pieces = Array.from({ length: most + 1 }, (_, at) =>
    typed.slice(at * size, (at + 1) * size),
  );
  return (word: string) => {
    if (swaps.has(word)) {
      return 1;
    }
    return pieces.some(piece => word.includes(piece))
      ? distance(typed, word)
      : Infinity;
  };
}

/** Every folded word that the notebook has held since it was opened. Some may be gone from it. */
export function createLexicon() {
  const unread: string[] = [];
  // What stands between spaces is counted first, so that each is stripped of punctuation only once.
  const tokens: Counts = new Map();
  let counted: [string, number][] = [];
  const byLength = Array.from(
    { length: LONGEST_WORD + 1 },
    (): Shelf => ({ counting: new Map(), letters: '', uses: [] }),
  );

  const countToken = (token: string) =>
    tokens.set(token, (tokens.get(token) ?? 0) + 1);

  function countWords([token, uses]: [string, number]) {
    for (const word of writtenWords(token).map(foldWord)) {
      const words = byLength[word.length]?.counting;
      words?.set(word, (words.get(word) ?? 0) + uses);
    }
  }

  const hasChores = () => unread.length + tokens.size + counted.length > 0;

  function doChore() {
    if (unread.length > 0) {
      unread
        .splice(-TEXTS_PER_CHORE)
        .forEach(text => text.split(' ').forEach(countToken));
    } else if (counted.length > 0) {
      counted.splice(-TOKENS_PER_CHORE).forEach(countWords);
      if (counted.length === 0) {
        byLength.forEach(pack);
      }
    } else {
      counted = Array.from(tokens);
      tokens.clear();
    }
  }

  /** The words a slip or two away: the nearest first, then the most used. */
  function* near(typed: string): Work<string[]> {
    if (typed.length < SHORTEST_WORD || typed.length > LONGEST_WORD) {
      return [];
    }
    while (hasChores()) {
      yield doChore();
    }
    const most = typed.length > 4 ? 2 : 1;
    const slipsTo = slipCounter(typed, most);
    const found: Counts = new Map();
    const longest = Math.min(typed.length + most, LONGEST_WORD);
    for (let length = typed.length - most; length <= longest; length++) {
      const { letters, uses } = byLength[length]!;
      for (let at = 0; at < uses.length; at++) {
        const word = letters.slice(at * length, (at + 1) * length);
        if (slipsTo(word) <= most && word !== typed) {
          found.set(word, (found.get(word) ?? 0) + uses[at]!);
        }
        if (at % WORDS_PER_STEP === 0) {
          yield;
        }
      }
    }
    return Array.from(found, ([word, uses]) => ({
      word,
      uses,
      slips: slipsTo(word),
    }))
      .sort((a, b) => a.slips - b.slips || b.uses - a.uses)
      .map(({ word }) => word);
  }

  return {
    learn: (foldedText: string) => unread.push(foldedText),
    near,
    hasChores,
    doChore,
  };
}
