import type { Book, Character, Quote } from '../../types/model';
import type { Work } from '../../utils/work';
import type { Notebook } from '../notebook';
import { createLexicon } from './lexicon';
import {
  hasFilters,
  quoteFilter,
  RESULTS_PER_PAGE,
  type SearchQuery,
  type SearchResults,
} from './query';
import { respell } from './spelling';
import { createTableIndex } from './tableIndex';
import { needleOf } from './words';

const nothing = () => ({ rows: [], total: 0 });

/**
 * Answers for the notebook that it last caught up with. Its chores only make
 * answers quicker. Run one job at a time, and let `catchUp` run to its end.
 */
export function createSearchIndex() {
  const lexicon = createLexicon();
  const quotes = createTableIndex<Quote>(
    quote => [quote.text, quote.comment],
    lexicon.learn,
  );
  const books = createTableIndex<Book>(
    book => [book.title, book.author, book.seriesName],
    lexicon.learn,
  );
  const characters = createTableIndex<Character>(
    ({ name, otherNames = [] }) => [name, ...otherNames],
    lexicon.learn,
  );
  const parts = [quotes, books, characters, lexicon];
  const partWithChores = () => parts.find(part => part.hasChores());

  function* find(query: SearchQuery): Work<SearchResults> {
    const { text = '', limit = RESULTS_PER_PAGE } = query;
    const needle = needleOf(text);
    const accepts = hasFilters(query) ? quoteFilter(query) : undefined;
    const onlyQuotes = accepts !== undefined || needle.phrase === '';
    return {
      quotes: yield* quotes.find({ needle, limit, accepts }),
      books: onlyQuotes ? nothing() : yield* books.find({ needle, limit }),
      characters: onlyQuotes
        ? nothing()
        : yield* characters.find({ needle, limit }),
    };
  }

  return {
    *catchUp(notebook: Notebook): Work<void> {
      yield* quotes.catchUp(notebook.quotes);
      yield* books.catchUp(notebook.books);
      yield* characters.catchUp(notebook.characters);
    },

    find,

    suggest: (query: SearchQuery) =>
      respell(query.text ?? '', {
        near: lexicon.near,
        *textsFound(text) {
          const found = yield* find({
            ...query,
            text,
            limit: RESULTS_PER_PAGE,
          });
          return [
            ...quotes.textsOf(found.quotes),
            ...books.textsOf(found.books),
            ...characters.textsOf(found.characters),
          ];
        },
      }),

    hasChores: () => partWithChores() !== undefined,
    /** About a millisecond of work. */
    doChore: () => partWithChores()?.doChore(),
  };
}
