import type { SharedBook, SharedQuote } from '../../../contract/snapshot';
import type { Book, Character, Id, Language, Quote } from '../../types/model';
import type { Work } from '../../utils/work';
import { inCastOrder } from '../cast';
import { byName, inPageOrder, oldestFirst } from '../order';
import { endsByPage } from './stop';

/** How much of one book a link shows. */
export interface BookView {
  language: Language;
  comments: boolean;
  review: boolean;
  characters: 'none' | 'quoted' | 'all';
  roles: boolean;
  favoritesOnly: boolean;
  tagIds?: readonly Id[];
  lastPage?: number;
}

/** All that a book's part of the page is made from. */
export interface BookSource {
  book: Book;
  quotes: readonly Quote[];
  cast: readonly Character[];
  view: BookView;
}

export type ShownBook = SharedBook & { quotes: SharedQuote[] };

const isVisible = (quote: Quote, view: BookView) =>
  !quote.neverShare &&
  (quote.favorite || !view.favoritesOnly) &&
  (!view.tagIds || view.tagIds.some(id => quote.tagIds.includes(id))) &&
  (view.lastPage === undefined || endsByPage(quote, view.lastPage));

function visibleCast({ cast, view }: BookSource, quotes: Quote[]): Character[] {
  if (view.characters === 'none') {
    return [];
  }
  const quoted = new Set(quotes.flatMap(quote => quote.characterIds));
  const visible = cast
    .filter(({ id }) => view.characters === 'all' || quoted.has(id))
    .sort(oldestFirst);
  // The order of a cast would give its roles away.
  return (view.roles ? inCastOrder : byName)(visible, view.language);
}

const ifAny = <Item>(items: Item[]) => (items.length > 0 ? items : undefined);

/** The one list of what may leave the phone. A field that is not named here stays on it. */
export function* permittedFields(source: BookSource): Work<ShownBook> {
  const { book, view } = source;
  const quotes = inPageOrder(
    source.quotes.filter(quote => isVisible(quote, view)),
  );
  yield;
  const cast = visibleCast(source, quotes);
  const names = new Map(cast.map(({ id, name }) => [id, name]));
  return {
    title: book.title,
    author: book.author,
    seriesName: book.seriesName,
    seriesNumber: book.seriesNumber,
    genre: book.genre,
    synopsis: book.synopsis,
    review: view.review ? book.review : undefined,
    rating: view.review ? book.rating : undefined,
    characters: ifAny(
      cast.map(({ name, role }) => (view.roles ? { name, role } : { name })),
    ),
    quotes: quotes.map(quote => ({
      text: quote.text,
      kind: quote.kind,
      page: quote.page,
      comment: view.comments ? quote.comment : undefined,
      characters: ifAny(quote.characterIds.flatMap(id => names.get(id) ?? [])),
    })),
  };
}
