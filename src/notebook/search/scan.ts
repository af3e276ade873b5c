/* eslint-disable no-bitwise */
import type { Work } from '../../utils/work';
import { countBits } from './bits';
import type { Block, Entry } from './blocks';
import { keep, phraseMatcher, wordsMatcher } from './matchers';
import type { Group } from './query';
import { TEXTS_PER_SIEVE, type Sieves } from './sieve';
import type { Needle } from './words';

const ENTRIES_PER_STEP = 2000;

export interface Scan<T> {
  needle: Needle;
  limit: number;
  accepts?: (row: T) => boolean;
}

/** The rows that hold the phrase, then those that hold its words apart. */
export function* scan<T>(
  blocks: readonly Block<T>[],
  sieves: Sieves,
  { needle, limit, accepts }: Scan<T>,
): Work<Group<T>> {
  const withPhrase = phraseMatcher(needle.phrase, sieves);
  const withWords = wordsMatcher(needle.words, sieves);
  const isAccepted = accepts && (({ row }: Entry<T>) => accepts(row));
  const isOneWord = needle.words.length < 2;
  const together: T[] = [];
  const apart: T[] = [];
  let total = 0;

  function collect(rows: T[], { entries }: Block<T>, found: number) {
    for (let at = 0; found >> at !== 0 && rows.length < limit; at++) {
      if ((found >> at) & 1) {
        rows.push(entries[at]!.row);
      }
    }
  }

  function visit(block: Block<T>) {
    const all = (1 << block.entries.length) - 1;
    const among = isAccepted ? keep(block, all, isAccepted) : all;
    const isFull = together.length >= limit;
    // With only the count left to find, the test that passes more goes first.
    const wordsFirst = isFull && !isOneWord;
    const first = (wordsFirst ? withWords : withPhrase)(block, among);
    const second = (wordsFirst ? withPhrase : withWords)(block, among ^ first);
    if ((first | second) !== 0) {
      total += countBits(first | second);
      if (!isFull) {
        collect(together, block, first);
        collect(apart, block, second);
      }
    }
  }

  let visited = 0;
  for (let at = 0; at < blocks.length; at++) {
    const block = blocks[at]!;
    const { entries, sieve } = block;
    if (sieve) {
      visit(block);
    } else {
      for (let from = 0; from < entries.length; from += TEXTS_PER_SIEVE) {
        visit({ entries: entries.slice(from, from + TEXTS_PER_SIEVE), sieve });
      }
    }
    visited += entries.length;
    if (visited >= ENTRIES_PER_STEP) {
      visited = 0;
      yield;
    }
  }
  return { rows: together.concat(apart).slice(0, limit), total };
}
