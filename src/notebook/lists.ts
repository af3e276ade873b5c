import type { Id } from '../types/model';
import { idsOf, toggled, unique } from '../utils/arrays';
import type { Rule } from './change';
import { existing } from './edit';
import { checkedText } from './fields';
import { putInTrash } from './trash/entries';

/** A new id saves a new list. Without `bookIds`, a list keeps the books that it has. */
export const saveList: Rule<{
  id: Id;
  name: string;
  bookIds?: readonly Id[];
}> = (notebook, { id, name, bookIds }, { now }) => {
  const old = notebook.lists.get(id);
  const list = {
    id,
    name: checkedText('listName', name),
    bookIds: idsOf(
      notebook.books.getMany(unique(bookIds ?? old?.bookIds ?? [])),
    ),
    createdAt: old?.createdAt ?? now,
  };
  return { lists: { put: [list] } };
};

export const toggleBookInList: Rule<{ listId: Id; bookId: Id }> = (
  notebook,
  { listId, bookId },
  context,
) => {
  const list = existing(notebook.lists, listId);
  return saveList(
    notebook,
    { ...list, bookIds: toggled(list.bookIds, bookId) },
    context,
  );
};

export const reorderList: Rule<{ listId: Id; from: number; to: number }> = (
  notebook,
  { listId, from, to },
) => {
  const list = existing(notebook.lists, listId);
  const bookIds = [...list.bookIds];
  bookIds.splice(to, 0, ...bookIds.splice(from, 1));
  return { lists: { put: [{ ...list, bookIds }] } };
};

export const removeList: Rule<Id> = (notebook, id, context) => ({
  lists: { remove: [id] },
  trash: putInTrash(notebook, { list: existing(notebook.lists, id) }, context),
});
