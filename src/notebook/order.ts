import {
  QUOTE_KINDS,
  type Book,
  type Id,
  type Instant,
  type Language,
  type Quote,
  type QuoteKind,
} from '../types/model';
import type { BookOrder } from '../types/settings';
import { groupBy } from '../utils/arrays';
import { alphabetical } from '../utils/collate';
import type { Notebook } from './notebook';
import { pageSpan } from './pages';
import { inSeriesOrder } from './series';

interface Dated {
  id: Id;
  createdAt: Instant;
}

const PLAIN_NUMBER = /^\d+$/;
const FRONT_MATTER = /^[ivxlc]+$/i;
const LEADING_PUNCTUATION = /^[¡¿"'“‘«([.…\s]+/;
const LAST = Number.MAX_SAFE_INTEGER;

export function oldestFirst(a: Dated, b: Dated): number {
  const earlier =
    a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt;
  return earlier ? -1 : 1;
}

export const newestFirst = (a: Dated, b: Dated) => oldestFirst(b, a);

function placeOf(page: string | undefined): number {
  if (!page) {
    return LAST;
  }
  return PLAIN_NUMBER.test(page)
    ? Number(page)
    : pageSpan(page)?.first ?? (FRONT_MATTER.test(page) ? -1 : LAST);
}

/** By page, then by e-reader location, then as they were saved. */
export function inPageOrder(quotes: readonly Quote[]): Quote[] {
  return quotes
    .map(quote => ({
      quote,
      page: placeOf(quote.page),
      location: quote.location ?? LAST,
    }))
    .sort(
      (a, b) =>
        a.page - b.page ||
        a.location - b.location ||
        oldestFirst(a.quote, b.quote),
    )
    .map(({ quote }) => quote);
}

/** Each kind that has quotes, followed by them in the order given. */
export function groupedByKind(
  quotes: readonly Quote[],
): (Quote | { kind: QuoteKind; count: number })[] {
  const groups = groupBy(quotes, quote => quote.kind);
  return QUOTE_KINDS.flatMap(kind => {
    const group = groups.get(kind);
    return group ? [{ kind, count: group.length }, ...group] : [];
  });
}

/** Volume by volume, and page by page. Quotes with no book come last. */
export function inReadingOrder(
  notebook: Pick<Notebook, 'books'>,
  quotes: readonly Quote[],
): Quote[] {
  const byBook = groupBy(quotes, quote => quote.bookId ?? '');
  const books = inSeriesOrder(
    notebook.books.getMany(Array.from(byBook.keys())),
  );
  return [...books.map(book => book.id), ''].flatMap(id =>
    inPageOrder(byBook.get(id) ?? []),
  );
}

export function byName<T extends { name: string }>(
  rows: readonly T[],
  language: Language,
): T[] {
  const compare = alphabetical(language);
  return [...rows].sort((a, b) => compare(a.name, b.name));
}

export function sortBooks(
  books: readonly Book[],
  order: BookOrder,
  language: Language,
): Book[] {
  if (order === 'added') {
    return [...books].sort(newestFirst);
  }
  const compare = alphabetical(language);
  const byAuthor = ({ author: a }: Book, { author: b }: Book) =>
    a && b ? compare(a, b) : Number(!a) - Number(!b);
  return books
    .map(book => ({ book, title: book.title.replace(LEADING_PUNCTUATION, '') }))
    .sort(
      (a, b) =>
        (order === 'author' && byAuthor(a.book, b.book)) ||
        compare(a.title, b.title),
    )
    .map(({ book }) => book);
}
