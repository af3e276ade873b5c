import { parseISO } from 'date-fns/parseISO';
import type {
  Book,
  Character,
  Day,
  Id,
  Quote,
  QuoteKind,
} from '../../types/model';
import { dayAfter } from '../../utils/days';

export const RESULTS_PER_PAGE = 50;

/** Filters are about quotes: with any of them on, no book or character is found. */
export interface SearchFilters {
  kind?: QuoteKind;
  tagId?: Id;
  bookId?: Id;
  favorites?: boolean;
  /** The local days on which the quote was saved, both included. */
  days?: { from: Day; to: Day };
}

export interface SearchQuery extends SearchFilters {
  /** With no text, every quote that passes the filters is found. */
  text?: string;
  /** The most rows in each group. */
  limit?: number;
}

export interface Group<T> {
  rows: T[];
  total: number;
}

export interface SearchResults {
  quotes: Group<Quote>;
  books: Group<Book>;
  characters: Group<Character>;
}

export const hasFilters = (filters: SearchFilters) =>
  Boolean(
    filters.kind ||
      filters.tagId ||
      filters.bookId ||
      filters.favorites ||
      filters.days,
  );

/** The same for two queries whose filters are. */
export const filtersKey = ({
  kind,
  tagId,
  bookId,
  favorites,
  days,
}: SearchFilters) => JSON.stringify([kind, tagId, bookId, favorites, days]);

export const countResults = ({ quotes, books, characters }: SearchResults) =>
  quotes.total + books.total + characters.total;

export function quoteFilter({
  kind,
  tagId,
  bookId,
  favorites,
  days,
}: SearchFilters) {
  const since = days && parseISO(days.from).toISOString();
  const until = days && parseISO(dayAfter(days.to)).toISOString();
  return (quote: Quote) =>
    (!kind || quote.kind === kind) &&
    (!bookId || quote.bookId === bookId) &&
    (!favorites || quote.favorite) &&
    (!tagId || quote.tagIds.includes(tagId)) &&
    (!since || quote.createdAt >= since) &&
    (!until || quote.createdAt < until);
}
