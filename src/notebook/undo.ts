import type { Id } from '../types/model';
import { sameItems, unique } from '../utils/arrays';
import { Refusal } from '../utils/refusal';
import type { Work } from '../utils/work';
import {
  applyInSlices,
  compareInSlices,
  type Receipt,
  type SlowRule,
  type TableChange,
} from './change';
import { prepareLookups, quotesOfBook, quotesOfCharacter } from './lookups';
import { mendedChange } from './mend';
import { TABLE_NAMES, type Notebook, type TableName } from './notebook';
import type { Row, Table } from './table';

type Fields = Row & Record<string, unknown>;
type IsNeeded = (notebook: Notebook, made: Fields, current: Fields) => boolean;

const wasEdited: IsNeeded = (_, made, current) =>
  made.updatedAt !== current.updatedAt;

/** When a row that the change made outlives its undo. Quotes go first, since the rest depends on those that stay. */
const STILL_NEEDED: [TableName, IsNeeded][] = [
  ['quotes', wasEdited],
  [
    'books',
    (...args) =>
      wasEdited(...args) || quotesOfBook(args[0], args[1].id).length > 0,
  ],
  [
    'characters',
    (...args) =>
      wasEdited(...args) || quotesOfCharacter(args[0], args[1].id).length > 0,
  ],
  ['lists', (_, made, current) => made !== current],
  // Mending drops the tags that end up unused.
  ['tags', () => true],
  ['shareLinks', () => true],
  ['trash', () => false],
  ['imports', () => false],
];

/** Not a link's tags: one put back there could widen what the reader has chosen since. */
const TIES: { [Name in TableName]?: string[] } = {
  quotes: ['tagIds', 'characterIds'],
  characters: ['bookIds'],
  lists: ['bookIds'],
};

/** An undo must not bring back what "Delete forever", "Delete all data" or a replace has taken since. */
function* isTooLate(
  notebook: Notebook,
  { before, after }: Receipt,
): Work<boolean> {
  const change = yield* compareInSlices(before, after);
  const hasLeftTrash = change.trash?.put?.some(
    ({ id, deletedAt }) =>
      before.trash.get(id)?.deletedAt !== deletedAt && !notebook.trash.has(id),
  );
  // A link's row outlives a wipe, as its pending delete.
  const written = TABLE_NAMES.filter(
    name => name !== 'shareLinks' && change[name]?.put?.length,
  );
  const isAllGone = written.every(name =>
    change[name]?.put?.every(({ id }) => !notebook[name].has(id)),
  );
  return hasLeftTrash || (written.length > 0 && isAllGone);
}

/** Takes one change back, and keeps whatever the reader has done since. */
export const undo: SlowRule<Receipt> = function* (notebook, receipt, context) {
  if (yield* isTooLate(notebook, receipt)) {
    throw new Refusal('common.gone.title');
  }
  let current = notebook;
  for (const [name, isNeeded] of STILL_NEEDED) {
    current = yield* applyInSlices(current, {
      [name]: yield* undoTable(current, receipt, name, isNeeded),
    });
    yield* prepareLookups(current);
  }
  return yield* mendedChange(notebook, current, context);
};

function* undoTable(
  notebook: Notebook,
  { before, after }: Receipt,
  name: TableName,
  isNeeded: IsNeeded,
): Work<TableChange<Row>> {
  const tableOf = (version: Notebook) =>
    version[name] as Table<Row> as Table<Fields>;
  const differences: [Fields | undefined, Fields | undefined][] = [];
  yield* tableOf(after).forEachDifferenceInSlices(tableOf(before), (...pair) =>
    differences.push(pair),
  );
  const put: Row[] = [];
  const remove: string[] = [];
  for (const [was, made] of differences) {
    const current = tableOf(notebook).get((was ?? made)!.id);
    if (was && !made && !current) {
      put.push(was);
    } else if (was && made && current) {
      put.push(reverted(was, made, current, name));
    } else if (!was && made && current && !isNeeded(notebook, made, current)) {
      remove.push(made.id);
    }
    yield;
  }
  return { put, remove };
}

/** Only the fields that still hold what the change put in them go back, and ties one by one. */
function reverted(
  was: Fields,
  made: Fields,
  current: Fields,
  name: TableName,
): Fields {
  if (current === made) {
    return was;
  }
  const row = { ...current };
  for (const field of Object.keys({ ...was, ...made })) {
    if (isSame(current[field], made[field])) {
      row[field] = was[field];
    } else if (TIES[name]?.includes(field)) {
      row[field] = revertedTies(
        was[field] as Id[],
        made[field] as Id[],
        current[field] as Id[],
      );
    }
  }
  return row;
}

const isSame = (a: unknown, b: unknown) =>
  Array.isArray(a) && Array.isArray(b) ? sameItems(a, b) : a === b;

function revertedTies(was: Id[], made: Id[], current: Id[]): Id[] {
  const [before, after] = [new Set(was), new Set(made)];
  const ids = current.filter(id => before.has(id) || !after.has(id));
  was.forEach((id, index) => after.has(id) || ids.splice(index, 0, id));
  return unique(ids);
}
