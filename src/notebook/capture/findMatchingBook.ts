import type { Book } from '../../types/model';
import { createGrouping } from '../grouping';
import type { Notebook } from '../notebook';
import { isSameAuthor, plainWords } from './authors';

export type BookName = Pick<Book, 'title' | 'author'>;

const titleKey = (title: string) => plainWords(title).join(' ');
const authorKey = (author = '') => plainWords(author).sort().join(' ');

/** The same for two spellings of a book, whatever the case, accents, punctuation or "Last, First". */
export const bookKey = ({ title, author }: BookName) =>
  `${authorKey(author)}|${titleKey(title)}`;

const booksByTitle = createGrouping<Book>(book => [titleKey(book.title)]);

/** A fuller, shorter or missing author still matches, as long as only one book fits. */
export function findMatchingBook(
  notebook: Notebook,
  { title, author }: BookName,
): Book | undefined {
  const sameTitle = booksByTitle.rows(notebook.books, titleKey(title));
  const exact = sameTitle
    .filter(book => authorKey(book.author) === authorKey(author))
    .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  const close = sameTitle.filter(
    book => !author || !book.author || isSameAuthor(author, book.author),
  );
  return exact[0] ?? (close.length === 1 ? close[0] : undefined);
}
