import { fold } from '../../utils/fold';
import type { Work } from '../../utils/work';
import { Table } from '../table';
import { createBlocks, type Findable } from './blocks';
import type { Group } from './query';
import { scan, type Scan, type Trail } from './scan';

/** Folding makes a plain space of this one, so no search can match across it. */
const BETWEEN_FIELDS = '\u00a0';
const ROWS_PER_STEP = 50;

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
  let lastTrail: Trail | undefined;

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
    lastTrail = undefined;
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

    *find(wanted: Scan<T>): Work<Group<T>> {
      const { group, trail } = yield* scan(blocks.all, wanted, lastTrail);
      lastTrail = trail;
      return group;
    },

    textsOf: ({ rows }: Group<T>) => rows.map(row => fieldsOf(row).join(' ')),
    hasChores: blocks.lacksSieves,
    doChore: blocks.workOnSieve,
  };
}
