import type { Language } from '../../types/model';
import type { Work } from '../../utils/work';
import { quotesOfBook } from '../lookups';
import type { Notebook } from '../notebook';
import { linkContent, type LinkContent } from './content';
import type { LinkInput } from './save';
import { booksInScope } from './sources';
import { termsOf } from './terms';

export interface LinkPreview extends LinkContent {
  counts: Record<
    'books' | 'covers' | 'quotes' | 'comments' | 'reviews' | 'characters',
    number
  >;
  /** What is within the scope, and stays on the phone all the same. */
  heldBack: Record<'books' | 'quotes', number>;
}

/** Exactly what would leave the phone if these choices were saved and published. */
export function* previewLink(
  notebook: Notebook,
  input: LinkInput,
  language: Language,
): Work<LinkPreview> {
  const terms = termsOf(input, notebook.shareLinks.get(input.id));
  const content = yield* linkContent(notebook, terms, language);
  const books = content.books.map(({ shown }) => shown);
  const names = new Set(
    books.flatMap(({ characters = [] }) => characters.map(({ name }) => name)),
  );
  let quotes = 0;
  let comments = 0;
  for (const group of [
    ...books.map(book => book.quotes),
    content.looseQuotes,
  ]) {
    quotes += group.length;
    comments += group.filter(quote => quote.comment).length;
    yield;
  }
  for (const { characters } of content.looseQuotes) {
    characters?.forEach(name => names.add(name));
  }
  const scope = booksInScope(notebook, terms, language);
  const quotesInScope =
    terms.scope === 'all'
      ? notebook.quotes.size
      : scope.reduce(
          (sum, { id }) => sum + quotesOfBook(notebook, id).length,
          0,
        );
  return {
    ...content,
    counts: {
      books: books.length,
      covers: content.books.filter(book => book.coverPath).length,
      quotes,
      comments,
      reviews: books.filter(book => book.review || book.rating).length,
      characters: names.size,
    },
    heldBack: {
      books: scope.length - books.length,
      quotes: quotesInScope - quotes,
    },
  };
}
