import type { Book, Language } from '../../types/model';
import type { LinkTerms } from '../../types/shareLink';
import { unique } from '../../utils/arrays';
import { charactersOfBook, quotesOfBook } from '../lookups';
import type { Notebook } from '../notebook';
import { oldestFirst, sortBooks } from '../order';
import type { BookSource, BookView } from './permitted';
import { currentGuard } from './stop';

/** Stands for a book over the quotes that have none. */
export const NO_BOOK: Book = {
  id: '',
  title: '',
  createdAt: '',
  updatedAt: '',
};

const shelves = new WeakMap<object, Partial<Record<Language, Book[]>>>();

/** By title, and always in one order among namesakes, or a restart could make a link stale. */
function shelfOf({ books }: Notebook, language: Language): Book[] {
  const sorted = shelves.get(books) ?? {};
  shelves.set(books, sorted);
  return (sorted[language] ??= sortBooks(
    [...books.all()].sort(oldestFirst),
    'title',
    language,
  ));
}

export function booksInScope(
  notebook: Notebook,
  { scope, scopeIds }: LinkTerms,
  language: Language,
): Book[] {
  if (scope === 'all') {
    return shelfOf(notebook, language);
  }
  const bookIds =
    scope === 'lists'
      ? notebook.lists.getMany(scopeIds).flatMap(list => list.bookIds)
      : scopeIds;
  return notebook.books.getMany(unique(bookIds));
}

export const isNarrowed = (terms: LinkTerms) =>
  Boolean(terms.favoritesOnly || terms.tagIds);

function viewsOf(terms: LinkTerms, language: Language) {
  const quotedOnly = terms.showCharacters ? 'quoted' : 'none';
  const usual: BookView = {
    language,
    comments: terms.showComments,
    review: terms.showReviews,
    characters: terms.showCharacters && !isNarrowed(terms) ? 'all' : quotedOnly,
    roles: true,
    favoritesOnly: Boolean(terms.favoritesOnly),
    tagIds: terms.tagIds,
  };
  // A series shares its cast, so an earlier volume's could spoil the one being read.
  const earlier: BookView = { ...usual, characters: quotedOnly, roles: false };
  const stopped = { ...earlier, review: false, lastPage: terms.stopAt?.page };
  const loose: BookView = { ...usual, characters: quotedOnly };
  return { usual, earlier, stopped, loose };
}

/** The books that a link may draw on, in the page's order, each with how much of it shows. */
export function sourcesOf(
  notebook: Notebook,
  terms: LinkTerms,
  language: Language,
): BookSource[] {
  const { scope, stopAt } = terms;
  const guard = currentGuard(notebook, terms);
  if (stopAt && !guard) {
    return [];
  }
  const volumes = new Set(guard?.volumeIds);
  const later = new Set(guard?.laterIds);
  const { usual, earlier, stopped, loose } = viewsOf(terms, language);
  const viewOf = ({ id }: Book) => {
    if (id === stopAt?.bookId) {
      return stopped;
    }
    return volumes.has(id) ? earlier : usual;
  };
  const sources = booksInScope(notebook, terms, language)
    .filter(book => !later.has(book.id))
    .map(book => ({
      book,
      quotes: quotesOfBook(notebook, book.id),
      cast: charactersOfBook(notebook, book.id),
      view: viewOf(book),
    }));
  // Under a stop, a quote with no book may have come from the very pages that are held back.
  if (scope === 'all' && !stopAt) {
    sources.push({
      book: NO_BOOK,
      quotes: quotesOfBook(notebook, undefined),
      cast: notebook.characters.all(),
      view: loose,
    });
  }
  return sources;
}
