import type { Id, Quote, QuoteKind } from '../../types/model';
import type { Work } from '../../utils/work';

export type Counts<Key> = Map<Key, number>;

/** The quotes that were saved in one year of the reader's own calendar. */
export interface ReadingYear {
  year: number;
  quotes: number;
  /** By month and then by day, both from 0. */
  days: number[][];
  kinds: Counts<QuoteKind>;
  books: Counts<Id>;
  characters: Counts<Id>;
}

const QUOTES_PER_STEP = 500;

const emptyYear = (year: number): ReadingYear => ({
  year,
  quotes: 0,
  days: Array.from({ length: 12 }, () => new Array(31).fill(0)),
  kinds: new Map(),
  books: new Map(),
  characters: new Map(),
});

function addOne<Key>(counts: Counts<Key>, key: Key) {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

function countQuote(years: Map<number, ReadingYear>, quote: Quote) {
  const saved = new Date(quote.createdAt);
  let counted = years.get(saved.getFullYear());
  if (!counted) {
    counted = emptyYear(saved.getFullYear());
    years.set(counted.year, counted);
  }
  counted.quotes++;
  counted.days[saved.getMonth()]![saved.getDate() - 1]!++;
  addOne(counted.kinds, quote.kind);
  if (quote.bookId) {
    addOne(counted.books, quote.bookId);
  }
  for (const id of quote.characterIds) {
    addOne(counted.characters, id);
  }
}

/** The years that have quotes, the earliest first. */
export function* countYears(quotes: readonly Quote[]): Work<ReadingYear[]> {
  const years = new Map<number, ReadingYear>();
  for (let start = 0; start < quotes.length; start += QUOTES_PER_STEP) {
    quotes
      .slice(start, start + QUOTES_PER_STEP)
      .forEach(quote => countQuote(years, quote));
    yield start / quotes.length;
  }
  return Array.from(years.values()).sort((a, b) => a.year - b.year);
}

export const countActiveDays = ({ days }: ReadingYear) =>
  days.flat().filter(Boolean).length;

/** The largest counts first. Ties go by key, so that they stay in one order. */
export function ranked<Key extends string>(counts: Counts<Key>) {
  return Array.from(counts, ([key, count]) => ({ key, count })).sort(
    (a, b) => b.count - a.count || (a.key < b.key ? -1 : 1),
  );
}
