import {
  hasFilters,
  RESULTS_PER_PAGE,
  type Group,
  type SearchQuery,
  type SearchResults,
} from '../../notebook/search/query';
import type { Book, Character, Quote } from '../../types/model';

/** The sections above the quotes start short, so that none of them buries the next. */
export const FIRST_LIMITS = {
  books: 3,
  characters: 3,
  quotes: RESULTS_PER_PAGE,
  favorites: 3,
  recent: RESULTS_PER_PAGE,
};

export type Limits = typeof FIRST_LIMITS;
export type SectionName = keyof Limits;

export type ResultItem = { id: string } & (
  | { type: 'heading'; section: SectionName; shown: number; total: number }
  | { type: 'more'; section: SectionName }
  | { type: 'quote'; quote: Quote }
  | { type: 'book'; book: Book }
  | { type: 'character'; character: Character }
);

export const isBlank = (query: SearchQuery) =>
  !query.text && !hasFilters(query);

export const withNextPage = (limits: Limits, name: SectionName): Limits => ({
  ...limits,
  [name]: (Math.floor(limits[name] / RESULTS_PER_PAGE) + 1) * RESULTS_PER_PAGE,
});

function itemsOf<T>(
  section: SectionName,
  { rows, total }: Group<T>,
  limits: Limits,
  itemOf: (row: T) => ResultItem,
): ResultItem[] {
  const items = rows.slice(0, limits[section]).map(itemOf);
  const shown = items.length;
  if (shown > 0) {
    items.unshift({ type: 'heading', id: section, section, shown, total });
  }
  if (shown < total) {
    items.push({ type: 'more', id: `more ${section}`, section });
  }
  return items;
}

const quoteItem = (quote: Quote): ResultItem => ({
  type: 'quote',
  id: quote.id,
  quote,
});

export const foundItems = (found: SearchResults, limits: Limits) => [
  ...itemsOf('books', found.books, limits, book => ({
    type: 'book',
    id: book.id,
    book,
  })),
  ...itemsOf('characters', found.characters, limits, character => ({
    type: 'character',
    id: character.id,
    character,
  })),
  ...itemsOf('quotes', found.quotes, limits, quoteItem),
];

/** What a blank search shows. A quote among the favourites is not repeated below them. */
export function overviewItems(
  favorites: Group<Quote>,
  newest: Group<Quote>,
  limits: Limits,
) {
  const above = new Set(favorites.rows.map(quote => quote.id));
  const recent = {
    rows: newest.rows.filter(quote => !above.has(quote.id)),
    total: newest.total - above.size,
  };
  return [
    ...itemsOf('favorites', favorites, limits, quoteItem),
    ...itemsOf('recent', recent, limits, quoteItem),
  ];
}
