import type { Book, Character, Id, Quote, Tag } from '../types/model';
import { nameKey } from '../utils/fold';
import type { Work } from '../utils/work';
import { createGrouping } from './grouping';
import type { Notebook } from './notebook';

const NO_BOOK = '';

const quotesByBook = createGrouping<Quote>(quote => [quote.bookId ?? NO_BOOK]);
const quotesByTag = createGrouping<Quote>(quote => quote.tagIds);
const quotesByCharacter = createGrouping<Quote>(quote => quote.characterIds);
const charactersByBook = createGrouping<Character>(({ bookIds }) =>
  bookIds.length > 0 ? bookIds : [NO_BOOK],
);
const tagsByName = createGrouping<Tag>(tag => [nameKey(tag.name)]);
const booksBySeries = createGrouping<Book>(({ seriesName }) =>
  seriesName ? [nameKey(seriesName)] : [],
);

/** Readies the look-ups for a notebook that differs much from the last one that they were asked about. */
export function* prepareLookups(notebook: Notebook): Work<void> {
  yield* quotesByTag.catchUp(notebook.quotes);
  yield* quotesByBook.catchUp(notebook.quotes);
  yield* tagsByName.catchUp(notebook.tags);
  yield* booksBySeries.catchUp(notebook.books);
  yield* charactersByBook.catchUp(notebook.characters);
  yield* quotesByCharacter.catchUp(notebook.quotes);
}

/** With no id, the quotes that have no book. */
export const quotesOfBook = (notebook: Notebook, bookId: Id | undefined) =>
  quotesByBook.rows(notebook.quotes, bookId ?? NO_BOOK);

export const quotesWithTag = (notebook: Notebook, tagId: Id) =>
  quotesByTag.rows(notebook.quotes, tagId);

export const countQuotesWithTag = (notebook: Notebook, tagId: Id) =>
  quotesByTag.count(notebook.quotes, tagId);

export const quotesOfCharacter = (notebook: Notebook, characterId: Id) =>
  quotesByCharacter.rows(notebook.quotes, characterId);

/** With no id, the characters that have no book. */
export const charactersOfBook = (notebook: Notebook, bookId: Id | undefined) =>
  charactersByBook.rows(notebook.characters, bookId ?? NO_BOOK);

export const booksOfSeries = (notebook: Notebook, seriesName = '') =>
  booksBySeries.rows(notebook.books, nameKey(seriesName));

export const tagNamed = (notebook: Notebook, name: string): Tag | undefined =>
  tagsByName.rows(notebook.tags, nameKey(name))[0];
