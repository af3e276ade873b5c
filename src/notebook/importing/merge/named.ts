import type { Book, BookList, Character, Id, Tag } from '../../../types/model';
import { nameKey } from '../../../utils/fold';
import { edited } from '../../edit';
import { tagNamed } from '../../lookups';
import type { Notebook, RuleContext } from '../../notebook';
import { seriesKey } from '../../series';
import type { FileCharacter } from '../content';
import { createMemory, fingerprint } from './memory';

/** The record of which list each shelf became. No book has this key. */
const SHELVES_RECORD = 'shelves';

export function draftTags(notebook: Notebook, { newId }: RuleContext) {
  const made = new Map<string, Tag>();
  return {
    rows: () => Array.from(made.values()),
    idOf(name: string): Id {
      let tag = made.get(nameKey(name)) ?? tagNamed(notebook, name);
      if (!tag) {
        tag = { id: newId(), name };
        made.set(nameKey(name), tag);
      }
      return tag.id;
    },
  };
}

/** A name means one character throughout a series. */
export function draftCharacters(
  notebook: Notebook,
  { newId, now }: RuleContext,
) {
  const keyOf = (name: string, book?: Book) =>
    `${book ? seriesKey(book) : ''}\n${nameKey(name)}`;
  const ids = new Map<string, Id>();
  const named = new Map<Id, FileCharacter & { bookIds: Set<Id> }>();
  for (const {
    id,
    name,
    otherNames = [],
    bookIds,
  } of notebook.characters.all()) {
    for (const known of [...otherNames, name]) {
      ids.set(keyOf(known, notebook.books.get(bookIds[0])), id);
    }
  }
  return {
    rows: () =>
      Array.from(named).flatMap(([id, { name, role, ...met }]): Character[] => {
        const saved = notebook.characters.get(id);
        const bookIds = Array.from(met.bookIds);
        if (!saved) {
          return [{ id, name, role, bookIds, createdAt: now, updatedAt: now }];
        }
        return bookIds.length > saved.bookIds.length
          ? [edited(saved, { bookIds }, now)]
          : [];
      }),
    idOf({ name, role }: FileCharacter, book?: Book): Id {
      // This import may have just given the book its series.
      const saved = notebook.books.get(book?.id) ?? book;
      const id =
        ids.get(keyOf(name, saved)) ?? ids.get(keyOf(name, book)) ?? newId();
      ids.set(keyOf(name, book), id);
      if (!named.has(id)) {
        named.set(id, {
          name,
          role,
          bookIds: new Set(notebook.characters.get(id)?.bookIds),
        });
      }
      if (book) {
        named.get(id)!.bookIds.add(book.id);
      }
      return id;
    },
  };
}

/** A shelf stays the list that it became, even once that list is renamed or deleted. */
export function draftLists(notebook: Notebook, { newId, now }: RuleContext) {
  const printOf = (name: string) => fingerprint(nameKey(name));
  const memory = createMemory(notebook.imports.getMany([SHELVES_RECORD]));
  const ids = new Map(memory.ties());
  const open = new Map<Id, { list: BookList; bookIds: Set<Id> }>();
  for (const list of notebook.lists.all()) {
    ids.set(printOf(list.name), list.id);
    open.set(list.id, { list, bookIds: new Set(list.bookIds) });
  }
  return {
    records: () => memory.toRecords(SHELVES_RECORD),
    rows: () =>
      Array.from(open.values())
        .filter(({ list, bookIds }) => bookIds.size > list.bookIds.length)
        .map(({ list, bookIds }) => ({
          ...list,
          bookIds: Array.from(bookIds),
        })),
    /** Returns whether the book joined a list. */
    add(name: string, bookId: Id): boolean {
      const print = printOf(name);
      let id = ids.get(print);
      if (!id) {
        id = newId();
        ids.set(print, id);
        open.set(id, {
          list: { id, name, bookIds: [], createdAt: now },
          bookIds: new Set(),
        });
      }
      memory.tie(print, id);
      const bookIds = open.get(id)?.bookIds;
      const joins = bookIds !== undefined && !bookIds.has(bookId);
      bookIds?.add(bookId);
      return joins;
    },
  };
}
