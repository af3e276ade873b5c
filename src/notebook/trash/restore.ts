import type { Id } from '../../types/model';
import type { TrashEntry } from '../../types/trash';
import { applyChange, type Change, type SlowRule } from '../change';
import { existing } from '../edit';
import { mendedChange } from '../mend';
import type { Notebook } from '../notebook';
import type { Row, Table } from '../table';
import { handOverTies, retie } from './ties';

export const restoreFromTrash: SlowRule<Id> = (notebook, id, context) => {
  const entry = existing(notebook.trash, id);
  const restored = [putRowsBack, retie, handOverTies].reduce(
    (current, step) => applyChange(current, step(current, entry, context.now)),
    notebook,
  );
  return mendedChange(notebook, restored, context);
};

function putRowsBack(notebook: Notebook, entry: TrashEntry): Change {
  // A backup may have brought a row back already; that one stays.
  const absent = <T extends Row>(table: Table<T>, rows: (T | undefined)[]) => ({
    put: rows.filter((row): row is T => !!row && !table.has(row.id)),
  });
  return {
    books: absent(notebook.books, [entry.book]),
    characters: absent(notebook.characters, [entry.character]),
    lists: absent(notebook.lists, [entry.list]),
    quotes: absent(notebook.quotes, entry.quotes),
    tags: absent(notebook.tags, entry.tags),
    trash: { remove: [entry.id] },
  };
}
