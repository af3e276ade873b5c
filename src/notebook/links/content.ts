import type { SharedQuote } from '../../../contract/snapshot';
import type { Book, Id, Language } from '../../types/model';
import type { LinkTerms } from '../../types/shareLink';
import type { Work } from '../../utils/work';
import type { Notebook } from '../notebook';
import { permittedFields, type BookSource, type ShownBook } from './permitted';
import { isNarrowed, NO_BOOK, sourcesOf } from './sources';

export interface LinkContent {
  /** Only `shown` and the cover's image leave the phone. */
  books: { id: Id; coverPath?: string; shown: ShownBook }[];
  looseQuotes: SharedQuote[];
}

/** What each book last showed, by view. A book that shows the same stays the same object, and is not hashed again. */
export type ContentCache = WeakMap<
  Book,
  Map<string, BookSource & { shown: ShownBook }>
>;

function* shownBook(source: BookSource, cache: ContentCache): Work<ShownBook> {
  const views = cache.get(source.book);
  const key = JSON.stringify(source.view);
  const last = views?.get(key);
  if (last?.quotes === source.quotes && last.cast === source.cast) {
    return last.shown;
  }
  const made = yield* permittedFields(source);
  const isSame = last && JSON.stringify(made) === JSON.stringify(last.shown);
  const shown = isSame ? last.shown : made;
  cache.set(source.book, new Map(views).set(key, { ...source, shown }));
  return shown;
}

/** What a link shows of the notebook. */
export function* linkContent(
  notebook: Notebook,
  terms: LinkTerms,
  language: Language,
  cache: ContentCache = new WeakMap(),
): Work<LinkContent> {
  const content: LinkContent = { books: [], looseQuotes: [] };
  const sources = sourcesOf(notebook, terms, language);
  let done = 0;
  for (const source of sources) {
    yield done++ / sources.length;
    const { book } = source;
    const shown = yield* shownBook(source, cache);
    if (book === NO_BOOK) {
      content.looseQuotes = shown.quotes;
    } else if (shown.quotes.length > 0 || !isNarrowed(terms)) {
      content.books.push({
        id: book.id,
        coverPath: book.coverLocalPath,
        shown,
      });
    }
  }
  return content;
}
