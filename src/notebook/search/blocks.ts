import type { Id, Instant } from '../../types/model';
import type { Work } from '../../utils/work';
import { oldestFirst } from '../order';
import type { FoldedText } from './grams';
import { CHUNK_SIZE, MOST_PLACES } from './places';
import { makeSieve, type Sieve } from './sieve';
import { contractionsIn } from './words';

export interface Findable {
  id: Id;
  createdAt: Instant;
}

export interface Entry<T> extends FoldedText {
  row: T;
  /** Of its creation. It settles nearly every comparison without a look at the row. */
  minute: number;
}

/** Neighbours in the order of results. While it has no sieve, a search reads all of them. */
export interface Block<T> {
  entries: Entry<T>[];
  sieve?: Sieve;
  sieving?: Work<Sieve>;
}

const minuteOf = (row: Findable) =>
  Math.floor(Date.parse(row.createdAt) / 60000);

/** How many places of a sorted list come before a point, by binary search. */
function countLeading(
  length: number,
  isBefore: (place: number) => boolean,
): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >> 1; // eslint-disable-line no-bitwise
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Entries kept newest first, in blocks, so that an edit disturbs only its own block. */
export function createBlocks<T extends Findable>() {
  const blocks: Block<T>[] = [{ entries: [] }];
  const unsieved = () => blocks.find(block => !block.sieve);

  function locate(row: T, minute = minuteOf(row)) {
    const isNewer = (entry: Entry<T>) =>
      entry.minute === minute
        ? entry.row !== row && oldestFirst(row, entry.row) < 0
        : entry.minute > minute;
    const at = countLeading(blocks.length - 1, one => {
      const { entries } = blocks[one]!;
      return isNewer(entries[entries.length - 1]!);
    });
    const { entries } = blocks[at]!;
    const place = countLeading(entries.length, one => isNewer(entries[one]!));
    return { at, entries, place };
  }

  return {
    all: blocks as readonly Block<T>[],

    entryOf(row: T): Entry<T> {
      const { entries, place } = locate(row);
      return entries[place]!;
    },

    add(row: T, text: string) {
      const entry = {
        row,
        text,
        contractions: contractionsIn(text),
        minute: minuteOf(row),
      };
      const { at, entries, place } = locate(row, entry.minute);
      // A row just saved comes first. In a block of its own, it spoils no large sieve.
      if (place === 0 && blocks[at]!.sieve && entries.length > CHUNK_SIZE) {
        blocks.splice(at, 0, { entries: [entry] });
        return;
      }
      entries.splice(place, 0, entry);
      blocks[at] = { entries };
      if (entries.length > MOST_PLACES) {
        blocks.splice(at, 0, { entries: entries.splice(0, MOST_PLACES / 2) });
      }
    },

    remove(row: T) {
      const { at, entries, place } = locate(row);
      entries.splice(place, 1);
      blocks[at] = { entries };
      if (entries.length === 0 && blocks.length > 1) {
        blocks.splice(at, 1);
      }
    },

    lacksSieves: () => unsieved() !== undefined,

    workOnSieve() {
      const block = unsieved()!;
      const step = (block.sieving ??= makeSieve(block.entries)).next();
      if (step.done) {
        block.sieve = step.value;
        block.sieving = undefined;
      }
    },
  };
}
