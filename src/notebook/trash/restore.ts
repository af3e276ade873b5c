import type { Id, Instant } from '../../types/model';
import type { TrashEntry } from '../../types/trash';
import { idsOf, unique } from '../../utils/arrays';
import { applyChange, type Change, type SlowRule } from '../change';
import { edited, existing } from '../edit';
import { mendedChange } from '../mend';
import type { Notebook } from '../notebook';
import { fitsBook } from '../quotes';
import type { Row, Table } from '../table';

export const restoreFromTrash: SlowRule<Id> = (notebook, id, context) => {
  const entry = existing(notebook.trash, id);
  const restored = [
    putRowsBack,
    retieBook,
    retieCharacter,
    handOverTies,
  ].reduce(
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

function retieBook(
  notebook: Notebook,
  entry: TrashEntry,
  now: Instant,
): Change {
  if (!entry.book) {
    return {};
  }
  const bookId = entry.book.id;
  const quotes = notebook.quotes
    .getMany(entry.tiedQuoteIds)
    .filter(quote => !quote.bookId)
    .map(quote => edited(quote, { bookId }, now));
  const characters = notebook.characters
    .getMany(entry.tiedCharacterIds)
    .map(character =>
      edited(
        character,
        { bookIds: unique([...character.bookIds, bookId]) },
        now,
      ),
    );
  const lists = entry.listPlaces.flatMap(({ listId, index }) =>
    notebook.lists.getMany([listId]).map(list => ({
      ...list,
      bookIds: unique([
        ...list.bookIds.slice(0, index),
        bookId,
        ...list.bookIds.slice(index),
      ]),
    })),
  );
  return {
    quotes: { put: quotes },
    characters: { put: characters },
    lists: { put: lists },
  };
}

function retieCharacter(
  notebook: Notebook,
  { character, tiedQuoteIds }: TrashEntry,
  now: Instant,
): Change {
  if (!character) {
    return {};
  }
  const put = notebook.quotes
    .getMany(tiedQuoteIds)
    .filter(quote => fitsBook(character, quote.bookId))
    .map(quote =>
      edited(
        quote,
        { characterIds: unique([...quote.characterIds, character.id]) },
        now,
      ),
    );
  return { quotes: { put } };
}

/** What came back may point at something still in the trash. That entry takes the tie, so any order of restoring works. */
function handOverTies(
  notebook: Notebook,
  { quotes, character, list }: TrashEntry,
): Change {
  const pointedAt = unique([
    ...quotes.flatMap(quote => [quote.bookId ?? [], quote.characterIds].flat()),
    ...((character ?? list)?.bookIds ?? []),
  ]);
  const put = notebook.trash.getMany(pointedAt).map(waiting => ({
    ...waiting,
    tiedQuoteIds: waiting.tiedQuoteIds.concat(
      idsOf(
        quotes.filter(
          ({ bookId, characterIds }) =>
            bookId === waiting.id || characterIds.includes(waiting.id),
        ),
      ),
    ),
    tiedCharacterIds: waiting.tiedCharacterIds.concat(character?.id ?? []),
    listPlaces: waiting.listPlaces.concat(
      list ? { listId: list.id, index: list.bookIds.indexOf(waiting.id) } : [],
    ),
  }));
  return { trash: { put } };
}
