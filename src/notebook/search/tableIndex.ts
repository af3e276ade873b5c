import { fold } from '../../utils/fold';
import type { Work } from '../../utils/work';
import { Table } from '../table';
import { createBlocks, type Findable } from './blocks';
import { scan, type Scan } from './scan';
import { createSieves } from './sieve';
import { contractionsIn } from './words';

/** Folding makes a plain space of this one, so no search can match across it. */
const BETWEEN_FIELDS = '\u00a0';
const ROWS_PER_STEP = 50;

export type Fields = readonly (string | undefined)[];

const foldFields = (fields: Fields) =>
  fields
    .filter(field => field !== undefined)
    .map(fold)
    .join(BETWEEN_FIELDS);

/** Finds the rows of one table by the text of some of their fields. */
export function createTableIndex<T extends Findable>(
  fieldsOf: (row: T) => Fields,
  onNewText: (fields: Fields) => void,
) {
  const sieves = createSieves();
  const blocks = createBlocks<T>(sieves);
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
      const fields = fieldsOf(after);
      const text = foldFields(fields);
      blocks.add({ row: after, text, contractions: contractionsIn(text) });
      onNewText(fields);
    }
  }

  return {
    *catchUp(table: Table<T>): Work<void> {
      const differences: { before?: T; after?: T }[] = [];
      table.forEachDifference(indexed, (before, after) =>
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

    find: (wanted: Scan<T>) => scan(blocks.all, sieves, wanted),
    hasChores: blocks.lacksSieves,
    doChore: blocks.sieveNext,
  };
}
