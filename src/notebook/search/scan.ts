import type { Work } from '../../utils/work';
import type { Block } from './blocks';
import {
  contractionMatcher,
  isLoneWord,
  phraseMatchers,
  wordsMatcher,
} from './matchers';
import {
  allPlaces,
  countPlaces,
  except,
  fillPage,
  keep,
  NO_PLACES,
  union,
  type Places,
} from './places';
import type { Group } from './query';
import { narrows, type Needle } from './words';

const SIEVED_BLOCKS_PER_STEP = 16;

export interface Scan<T> {
  needle: Needle;
  limit: number;
  accepts?: (row: T) => boolean;
}

/** The entries of a block that are not ruled out, whatever the filters. */
interface Left {
  forPhrase: Places;
  forWords: Places;
}

/** Where a search ended, so that the next key starts from there. */
export interface Trail {
  needle: Needle;
  left: Left[];
}

function allOf({ entries }: Block<unknown>): Left {
  const all = allPlaces(entries.length);
  return { forPhrase: all, forWords: all };
}

const isExhausted = ({ forPhrase, forWords }: Left) =>
  forPhrase.length + forWords.length === 0;

/** The rows that hold the phrase, then those that hold its words apart. */
export function* scan<T>(
  blocks: readonly Block<T>[],
  { needle, limit, accepts }: Scan<T>,
  last: Trail | undefined,
): Work<{ group: Group<T>; trail: Trail }> {
  const earlier = last && narrows(needle, last.needle) ? last : undefined;
  if (earlier?.left.every(isExhausted)) {
    return { group: { rows: [], total: 0 }, trail: earlier };
  }
  const { mayHold, mayHoldWithoutItsWords, doHold } = phraseMatchers(
    needle,
    earlier?.needle,
  );
  const withWords = isLoneWord(needle)
    ? contractionMatcher(needle.phrase)
    : wordsMatcher(needle, earlier?.needle);
  const together: T[] = [];
  const apart: T[] = [];
  let total = 0;

  function gather(page: T[], { entries }: Block<T>, matched: Places) {
    if (matched.length === 0) {
      return;
    }
    const found = accepts
      ? keep(entries, matched, ({ row }) => accepts(row))
      : matched;
    total += countPlaces(found);
    fillPage(page, limit, entries, found);
  }

  function matchLoneWord(block: Block<T>, { forPhrase, forWords }: Left): Left {
    const whole = doHold(block, mayHold(block, forPhrase));
    const contracted = except(withWords(block, forWords), whole);
    gather(together, block, whole);
    gather(apart, block, contracted);
    return { forPhrase: whole, forWords: union(whole, contracted) };
  }

  function matchWords(block: Block<T>, { forPhrase, forWords }: Left): Left {
    const words = withWords(block, forWords);
    const candidates = mayHold(block, forPhrase);
    const others = except(candidates, words);
    // Once the page is full, a text with all the words counts without being read.
    const isFull = together.length >= limit;
    const whole = doHold(
      block,
      union(
        mayHoldWithoutItsWords(block, others),
        isFull ? NO_PLACES : except(candidates, others),
      ),
    );
    gather(together, block, whole);
    gather(apart, block, isFull ? words : except(words, whole));
    return { forPhrase: isFull ? candidates : whole, forWords: words };
  }

  const match = isLoneWord(needle) ? matchLoneWord : matchWords;
  const left: Left[] = [];
  for (const block of blocks) {
    const among = earlier?.left[left.length] ?? allOf(block);
    left.push(isExhausted(among) ? among : match(block, among));
    if (!block.sieve || left.length % SIEVED_BLOCKS_PER_STEP === 0) {
      yield;
    }
  }
  const rows = together.concat(apart).slice(0, limit);
  return { group: { rows, total }, trail: { needle, left } };
}
