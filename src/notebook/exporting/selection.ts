import type { Book, Id, Language } from '../../types/model';
import { existing } from '../edit';
import { quotesOfBook } from '../lookups';
import type { Notebook } from '../notebook';
import { sortBooks } from '../order';

export type ExportScope =
  | { of: 'book' | 'list'; id: Id }
  | { of: 'everything' };

export interface Selection {
  /** The book's title or the list's name. Everything has none. */
  name?: string;
  /** In order. `undefined` stands for the quotes that have no book. */
  books: (Book | undefined)[];
}

export function select(
  notebook: Notebook,
  scope: ExportScope,
  language: Language,
): Selection {
  if (scope.of === 'everything') {
    const books = sortBooks(notebook.books.all(), 'title', language);
    const hasLooseQuotes = quotesOfBook(notebook, undefined).length > 0;
    return { books: hasLooseQuotes ? [...books, undefined] : books };
  }
  if (scope.of === 'list') {
    const { name, bookIds } = existing(notebook.lists, scope.id);
    return { name, books: notebook.books.getMany(bookIds) };
  }
  const book = existing(notebook.books, scope.id);
  return { name: book.title, books: [book] };
}
