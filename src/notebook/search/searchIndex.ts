import type { Book, Character, Quote } from '../../types/model';
import type { Work } from '../../utils/work';
import type { Notebook } from '../notebook';
import { createLexicon } from './lexicon';
import { matcherOf, type Left } from './matchers';
import {
  filtersKey,
  hasFilters,
  quoteFilter,
  RESULTS_PER_PAGE,
  type SearchQuery,
  type SearchResults,
} from './query';
import { respell } from './spelling';
import { createTableIndex } from './tableIndex';
import { narrows, needleOf, type Needle } from './words';

/** What a search has left of each table, so that the next key starts from there. */
interface Trail extends Record<keyof SearchResults, Left[]> {
  needle?: Needle;
  filters?: string;
}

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
  let indexed: Notebook | undefined;
  let lastTrail: Trail | undefined;
  let filtered: Pick<Trail, 'filters' | 'quotes'> | undefined;

  function* trailFor(query: SearchQuery, needle: Needle): Work<Trail> {
    const filters = hasFilters(query) ? filtersKey(query) : undefined;
    if (
      lastTrail?.needle &&
      lastTrail.filters === filters &&
      narrows(needle, lastTrail.needle)
    ) {
      return lastTrail;
    }
    if (!filtered || filtered.filters !== filters) {
      const accepts = filters ? quoteFilter(query) : undefined;
      filtered = { filters, quotes: yield* quotes.start(accepts) };
    }
    const onlyQuotes = filters || needle.phrase === '';
    return {
      filters,
      quotes: filtered.quotes.slice(),
      books: onlyQuotes ? [] : yield* books.start(),
      characters: onlyQuotes ? [] : yield* characters.start(),
    };
  }

  function* find(query: SearchQuery): Work<SearchResults> {
    const { text = '', limit = RESULTS_PER_PAGE } = query;
    const needle = needleOf(text);
    const trail = yield* trailFor(query, needle);
    const match = matcherOf(needle, trail.needle);
    // A search that is stopped halfway leaves no trail.
    lastTrail = undefined;
    const results = {
      quotes: yield* quotes.find(match, trail.quotes, limit),
      books: yield* books.find(match, trail.books, limit),
      characters: yield* characters.find(match, trail.characters, limit),
    };
    trail.needle = needle;
    lastTrail = trail;
    return results;
  }

  return {
    isBehind: (notebook: Notebook) => notebook !== indexed,

    *catchUp(notebook: Notebook): Work<void> {
      if (notebook === indexed) {
        return;
      }
      indexed = notebook;
      lastTrail = filtered = undefined;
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
