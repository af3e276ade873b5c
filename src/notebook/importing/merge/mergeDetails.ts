import type { Book } from '../../../types/model';
import { nameKey } from '../../../utils/fold';
import { edited } from '../../edit';
import { BOOK_DETAILS, type FileBook } from '../content';
import type { Draft } from './draft';
import type { Memory } from './memory';

export function newBook(from: FileBook, draft: Draft): Book {
  const book: Book = {
    ...Object.fromEntries(BOOK_DETAILS.map(field => [field, from[field]])),
    id: draft.context.newId(),
    title: from.title,
    createdAt: draft.createdAt(from.date),
    updatedAt: draft.context.now,
  };
  draft.books.set(book.id, book);
  return book;
}

/**
 * A file fills a gap once, so a field that the reader cleared stays clear. A
 * rating or a review also follows the file, until the reader changes it here.
 */
export function mergeDetails(
  book: Book,
  from: FileBook,
  draft: Draft,
  memory: Memory,
): Book {
  const changes: Partial<Book> = {};
  const isOtherSeries =
    book.seriesName &&
    nameKey(book.seriesName) !== nameKey(from.seriesName ?? '');
  for (const field of BOOK_DETAILS) {
    const [current, offered] = [book[field], from[field]];
    if (offered === undefined || (field === 'seriesNumber' && isOtherSeries)) {
      continue;
    }
    const isFirstOffer = memory.learn(field);
    if (!memory.learn(field, offered) || offered === current) {
      continue;
    }
    const followsFile =
      (field === 'rating' || field === 'review') &&
      memory.knows(field, current);
    if (current === undefined ? isFirstOffer : followsFile) {
      Object.assign(changes, { [field]: offered });
    } else if (field === 'review') {
      draft.skipped.push({
        reason: 'otherReview',
        bookTitle: book.title,
        text: from.review,
      });
    }
  }
  if (Object.keys(changes).length === 0) {
    return book;
  }
  const merged = edited(book, changes, draft.context.now);
  draft.books.set(book.id, merged);
  return merged;
}
