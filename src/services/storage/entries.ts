import type { Change } from '../../notebook/change';
import {
  TABLE_NAMES,
  type Notebook,
  type Rows,
  type TableName,
} from '../../notebook/notebook';
import type { Row } from '../../notebook/table';
import type { Quote } from '../../types/model';
import type { TrashEntry } from '../../types/trash';

/** One line of a notebook file. Each stands alone, so damage costs only the lines that it hits. */
export type Entry =
  | ['put', TableName, Row]
  | ['remove', TableName, string]
  | ['trashed', TrashEntry['id'], Quote];

/** Whether a row has the fields that screens and rules read unchecked. */
const IS_USABLE: { [Name in TableName]: (row: Rows[Name]) => unknown } = {
  books: row => row.title !== undefined && row.createdAt && row.updatedAt,
  quotes: row =>
    row.text !== undefined &&
    row.kind &&
    row.tagIds &&
    row.characterIds &&
    row.createdAt &&
    row.updatedAt,
  characters: row => row.name !== undefined && row.role && row.bookIds,
  tags: row => row.name !== undefined,
  lists: row => row.name !== undefined && row.bookIds,
  shareLinks: row => row.scope && row.scopeIds && row.status,
  dailyQuotes: row => row.quoteId,
  trash: row =>
    row.deletedAt &&
    row.quotes &&
    row.tags &&
    row.tiedQuoteIds &&
    row.tiedCharacterIds &&
    row.listPlaces,
  imports: row => row.quoteFingerprints,
};

/** The change that builds this notebook from an empty one. */
export const wholeNotebook = (notebook: Notebook): Change =>
  Object.fromEntries(
    TABLE_NAMES.map(name => [name, { put: notebook[name].all() }]),
  );

export function* entriesOf(change: Change): Generator<Entry> {
  for (const name of TABLE_NAMES) {
    for (const id of change[name]?.remove ?? []) {
      yield ['remove', name, id];
    }
    if (name !== 'trash') {
      for (const row of change[name]?.put ?? []) {
        yield ['put', name, row];
      }
    }
  }
  // A deleted book can hold thousands of quotes: too many for one line.
  for (const row of change.trash?.put ?? []) {
    const withoutQuotes: TrashEntry = { ...row, quotes: [] };
    yield ['put', 'trash', withoutQuotes];
    for (const quote of row.quotes) {
      yield ['trashed', row.id, quote];
    }
  }
}

export function countEntries(change: Change): number {
  return [
    ...TABLE_NAMES.flatMap(name => [change[name]?.put, change[name]?.remove]),
    ...(change.trash?.put ?? []).map(row => row.quotes),
  ].reduce((count, items) => count + (items?.length ?? 0), 0);
}

/** Puts a change back together from what `entriesOf` gave. */
export function createChangeBuilder() {
  const tables = new Map(
    TABLE_NAMES.map(name => [
      name,
      { put: [] as Row[], remove: [] as string[] },
    ]),
  );
  const trash = tables.get('trash')!.put as TrashEntry[];

  return {
    change: Object.fromEntries(tables) as Change,
    /** False for an entry that makes no sense. */
    add(entry: Entry | null): boolean {
      switch (entry?.[0]) {
        case 'put': {
          const table = tables.get(entry[1]);
          const row = entry[2];
          return Boolean(
            table &&
              row?.id &&
              IS_USABLE[entry[1]](row as never) &&
              table.put.push(row),
          );
        }
        case 'remove':
          return Boolean(tables.get(entry[1])?.remove.push(String(entry[2])));
        case 'trashed': {
          const owner = trash[trash.length - 1];
          const quote = entry[2];
          return Boolean(
            owner?.id === entry[1] &&
              quote?.id &&
              IS_USABLE.quotes(quote) &&
              owner.quotes.push(quote),
          );
        }
        default:
          return false;
      }
    },
  };
}
