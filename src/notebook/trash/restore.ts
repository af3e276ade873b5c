import type { Id } from '../../types/model';
import type { TrashEntry } from '../../types/trash';
import { applyInSlices, type Change, type SlowRule } from '../change';
import { existing, newer, withBooksOfBoth } from '../edit';
import { mendedChange } from '../mend';
import type { Notebook } from '../notebook';
import type { Row, Table } from '../table';
import { handOverTies, retie } from './ties';

export const restoreFromTrash: SlowRule<Id> = function* (
  notebook,
  id,
  context,
) {
  const entry = existing(notebook.trash, id);
  let restored = notebook;
  for (const step of [putRowsBack, retie, handOverTies]) {
    restored = yield* applyInSlices(
      restored,
      step(restored, entry, context.now),
    );
  }
  return yield* mendedChange(notebook, restored, context);
};

function putRowsBack(notebook: Notebook, entry: TrashEntry): Change {
  // `settle` decides when a backup has brought the row back already.
  const back = <T extends Row>(
    table: Table<T>,
    rows: (T | undefined)[],
    settle: (present: T, deleted: T) => T,
  ) => ({
    put: rows
      .filter(row => row !== undefined)
      .map(deleted => settle(table.get(deleted.id) ?? deleted, deleted)),
  });
  return {
    books: back(notebook.books, [entry.book], newer),
    characters: back(notebook.characters, [entry.character], newer),
    lists: back(notebook.lists, [entry.list], (present, deleted) =>
      withBooksOfBoth(deleted, present),
    ),
    quotes: back(notebook.quotes, entry.quotes, newer),
    tags: back(notebook.tags, entry.tags, present => present),
    trash: { remove: [entry.id] },
  };
}
