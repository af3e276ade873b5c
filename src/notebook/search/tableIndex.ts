import { fold } from '../../utils/fold';
import type { Work } from '../../utils/work';
import { Table } from '../table';
import { createBlocks, type Findable } from './blocks';
import type { Left, Matcher } from './matchers';
import { allPlaces, fillPage, keep, NO_PLACES } from './places';
import type { Group } from './query';

/** Folding makes a plain space of this one, so no search can match across it. */
const BETWEEN_FIELDS = '\u00a0';
const ROWS_PER_STEP = 50;
const SIEVED_BLOCKS_PER_STEP = 16;

type Fields = readonly (string | undefined)[];

const foldFields = (fields: Fields) =>
  fields
    .filter(field => field !== undefined)
    .map(fold)
    .join(BETWEEN_FIELDS);

/** Finds the rows of one table by the text of some of their fields. */
export function createTableIndex<T extends Findable>(
  fieldsOf: (row: T) => Fields,
  onNewText: (folded: string) => void,
) {
  const blocks = createBlocks<T>();
  let indexed = Table.of<T>();

  function isIndexedAlike(before: T, after: T) {
    const was = fieldsOf(before);
    const is = fieldsOf(after);
    return (
      before.createdAt === after.createdAt &&
      was.length === is.length &&
      was.every((field, at) => field === is[at])
    );
  }

  function update(before: T | undefined, after: T | undefined) {
    if (before && after && isIndexedAlike(before, after)) {
      blocks.entryOf(before).row = after;
      return;
    }
    if (before) {
      blocks.remove(before);
    }
    if (after) {
      const text = foldFields(fieldsOf(after));
      blocks.add(after, text);
      onNewText(text);
    }
  }

  return {
    *catchUp(table: Table<T>): Work<void> {
      const differences: { before?: T; after?: T }[] = [];
      yield* table.forEachDifferenceInSlices(indexed, (before, after) =>
        differences.push({ before, after }),
      );
      indexed = table;
      for (let done = 0; done < differences.length; ) {
        const { before, after } = differences[done++]!;
        update(before, after);
        if (done % ROWS_PER_STEP === 0) {
          yield;
        }
      }
    },

    /** Where a new search starts: every row, or those that pass a filter. */
    *start(accepts?: (row: T) => boolean): Work<Left[]> {
      const left = [];
      for (const { entries } of blocks.all) {
        let places = allPlaces(entries.length);
        if (accepts) {
          places = keep(entries, places, ({ row }) => accepts(row));
          yield;
        }
        left.push({ forPhrase: places, forWords: places });
      }
      return left;
    },

    /** The rows that hold the phrase, then those that hold its words apart. It narrows `left` as it goes. */
    *find(match: Matcher, left: Left[], limit: number): Work<Group<T>> {
      const together: T[] = [];
      const apart: T[] = [];
      let total = 0;
      for (let at = 0; at < left.length; at++) {
        const among = left[at]!;
        if (among.forPhrase === NO_PLACES && among.forWords === NO_PLACES) {
          continue;
        }
        const block = blocks.all[at]!;
        const { entries } = block;
        const found = match(block, among, together.length >= limit);
        left[at] = found;
        total += fillPage(together, limit, entries, found.together);
        total += fillPage(apart, limit - together.length, entries, found.apart);
        if (!block.sieve || (at + 1) % SIEVED_BLOCKS_PER_STEP === 0) {
          yield;
        }
      }
      return { rows: together.concat(apart).slice(0, limit), total };
    },

    textsOf: ({ rows }: Group<T>) => rows.map(row => fieldsOf(row).join(' ')),
    hasChores: blocks.lacksSieves,
    doChore: blocks.workOnSieve,
  };
}
