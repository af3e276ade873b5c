import type { Book } from '../../types/model';
import { createGrouping } from '../grouping';
import type { Notebook } from '../notebook';
import { oldestFirst } from '../order';
import { isSameAuthor, plainWords } from './authors';

export type BookName = Pick<Book, 'title' | 'author' | 'seriesNumber'>;

export const titleKey = (title: string) => plainWords(title).join(' ');
const authorKey = (author = '') => plainWords(author).sort().join(' ');

/** The same for two spellings of a book, whatever the case, accents, punctuation or "Last, First". */
export const bookKey = ({ title, author }: BookName) =>
  `${authorKey(author)}|${titleKey(title)}`;

const booksByTitle = createGrouping<Book>(book => [titleKey(book.title)]);

export const booksTitled = (notebook: Notebook, title: string): Book[] =>
  [...booksByTitle.rows(notebook.books, titleKey(title))].sort(oldestFirst);

/** Among books of one title, a fuller, shorter or missing author still matches, as long as only one book fits. */
export function bestNamesake<T extends BookName>(
  namesakes: readonly T[],
  { author, seriesNumber }: BookName,
): T | undefined {
  const volumes = namesakes.filter(
    book =>
      seriesNumber === undefined ||
      (book.seriesNumber ?? seriesNumber) === seriesNumber,
  );
  const exact = volumes.find(
    book => authorKey(book.author) === authorKey(author),
  );
  const close = volumes.filter(
    book => !author || !book.author || isSameAuthor(author, book.author),
  );
  return exact ?? (close.length === 1 ? close[0] : undefined);
}

export const findMatchingBook = (
  notebook: Notebook,
  name: BookName,
): Book | undefined => bestNamesake(booksTitled(notebook, name.title), name);
