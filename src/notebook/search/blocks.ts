import type { Id, Instant } from '../../types/model';
import { newestFirst } from '../order';
import type { FoldedText } from './grams';
import { TEXTS_PER_SIEVE, type Sieve, type Sieves } from './sieve';

const LONGEST_BLOCK = 600;

export interface Findable {
  id: Id;
  createdAt: Instant;
}

export interface Entry<T> extends FoldedText {
  row: T;
}

/** Neighbours in the order of results. While it has no sieve, a search reads all of them. */
export interface Block<T> {
  entries: Entry<T>[];
  sieve: Sieve | undefined;
}

/** How many of these rows, which run newest first, come before this one. */
function countBefore(
  row: Findable,
  length: number,
  rowAt: (place: number) => Findable,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >> 1; // eslint-disable-line no-bitwise
    const other = rowAt(middle);
    if (other !== row && newestFirst(other, row) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Entries kept newest first, in blocks, so that an edit disturbs only its own block. */
export function createBlocks<T extends Findable>(sieves: Sieves) {
  const blocks: Block<T>[] = [{ entries: [], sieve: undefined }];
  let sievedUpTo = 0;

  function locate(row: T) {
    const at = countBefore(row, blocks.length - 1, place => {
      const { entries } = blocks[place]!;
      return entries[entries.length - 1]!.row;
    });
    const { entries } = blocks[at]!;
    const place = countBefore(row, entries.length, one => entries[one]!.row);
    return { at, entries, place };
  }

  function dropSieve(at: number) {
    blocks[at]!.sieve = undefined;
    sievedUpTo = Math.min(sievedUpTo, at);
  }

  function split(at: number, longest: number) {
    const { entries } = blocks[at]!;
    const count = Math.ceil(entries.length / longest);
    const edge = (part: number) => Math.floor((part * entries.length) / count);
    const parts = Array.from({ length: count }, (_, part) => ({
      entries: entries.slice(edge(part), edge(part + 1)),
      sieve: undefined,
    }));
    blocks.splice(at, 1, ...parts);
  }

  return {
    all: blocks as readonly Block<T>[],

    entryOf(row: T): Entry<T> {
      const { entries, place } = locate(row);
      return entries[place]!;
    },

    add(entry: Entry<T>) {
      const { at, entries, place } = locate(entry.row);
      entries.splice(place, 0, entry);
      dropSieve(at);
      if (entries.length > LONGEST_BLOCK) {
        split(at, LONGEST_BLOCK);
      }
    },

    remove(row: T) {
      const { at, entries, place } = locate(row);
      entries.splice(place, 1);
      dropSieve(at);
      if (entries.length === 0 && blocks.length > 1) {
        blocks.splice(at, 1);
      }
    },

    lacksSieves: () => sievedUpTo < blocks.length,

    sieveNext() {
      const block = blocks[sievedUpTo]!;
      if (block.entries.length > TEXTS_PER_SIEVE) {
        split(sievedUpTo, TEXTS_PER_SIEVE);
      } else {
        block.sieve ??= sieves.make(block.entries);
        sievedUpTo++;
      }
    },
  };
}
