import type { Message } from '../../utils/refusal';
import type { Work } from '../../utils/work';
import { bestNamesake, bookKey, titleKey } from '../capture/findMatchingBook';
import {
  BOOK_DETAILS,
  type BookDetails,
  type FileBook,
  type Skipped,
  type SkipReason,
} from './content';

/** The shape of every format's reader: it puts what it finds on a shelf. */
export type Reader<Source> = (source: Source, shelf: Shelf) => Work<void>;

const RECORDS_A_STEP = 64;

/** For the quickest loops, where yielding at each record would cost more than reading it. */
export function* inSteps<T>(
  items: readonly T[],
  visit: (item: T) => void,
): Work<void> {
  for (let start = 0; start < items.length; start += RECORDS_A_STEP) {
    items.slice(start, start + RECORDS_A_STEP).forEach(visit);
    yield;
  }
}

export type Shelf = ReturnType<typeof createShelf>;

const NO_BOOK_KEY = 'no book';

/** Past this many books of one title, only an exact author tells them apart. */
const MOST_NAMESAKES = 20;

/** Gathers a file's records by book. */
export function createShelf() {
  const books: FileBook[] = [];
  const skipped: Skipped[] = [];
  const notices: Message[] = [];
  const bySpelling = new Map<string, FileBook>();
  const byKey = new Map<string, FileBook>();
  const byTitle = new Map<string, FileBook[]>();

  function skip(reason: SkipReason, bookTitle?: string, text?: string) {
    skipped.push({
      reason,
      bookTitle: bookTitle || undefined,
      text: text || undefined,
    });
  }

  function findOrAdd(details: BookDetails, copy: string): FileBook {
    const { title, seriesNumber = '' } = details;
    const key = title
      ? `${copy}|${seriesNumber}|${bookKey(details)}`
      : NO_BOOK_KEY;
    const plainTitle = titleKey(title);
    const namesakes = byTitle.get(plainTitle) ?? [];
    let book =
      byKey.get(key) ?? (copy ? undefined : bestNamesake(namesakes, details));
    if (!book) {
      book = { key, title, date: details.date, quotes: [] };
      books.push(book);
      byTitle.set(plainTitle, [...namesakes, book].slice(0, MOST_NAMESAKES));
    }
    byKey.set(key, book);
    return book;
  }

  function complete(book: FileBook, details: BookDetails) {
    if (details.review && book.review && details.review !== book.review) {
      skip('otherReview', book.title, details.review);
    }
    for (const field of BOOK_DETAILS) {
      if (book[field] === undefined && (details[field] ?? '') !== '') {
        Object.assign(book, { [field]: details[field] });
      }
    }
    details.lists?.forEach(name => (book.lists ??= []).push(name));
  }

  return {
    books,
    skipped,
    notices,
    skip,
    /** The book of this name, however the file spells it. A `copy` keeps it apart from its namesakes. */
    book(details: BookDetails, copy = ''): FileBook {
      const spelling = [
        details.title,
        details.author,
        details.seriesNumber,
        copy,
      ].join('\n');
      const book = bySpelling.get(spelling) ?? findOrAdd(details, copy);
      bySpelling.set(spelling, book);
      if (book.title) {
        complete(book, details);
      }
      return book;
    },
  };
}
