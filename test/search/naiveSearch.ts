import type { Notebook } from '../../src/notebook/notebook';
import { newestFirst } from '../../src/notebook/order';
import type {
  SearchQuery,
  SearchResults,
} from '../../src/notebook/search/query';
import { needleOf } from '../../src/notebook/search/words';
import type { Quote } from '../../src/types/model';
import { dayOf } from '../../src/utils/days';
import { fold } from '../../src/utils/fold';

const joined = (text: string) => text.replace(/(?<=[a-z])['’](?=[a-z])/g, '');

/** Only such a word is also found with an apostrophe in it. */
const isLatin = (word: string) => /^[a-z]+$/.test(word);

const holdsWord = (text: string, word: string) => {
  for (let at = -1; (at = text.indexOf(word, at + 1)) >= 0; ) {
    if (!/^[a-z]{2}/.test(text.charAt(at - 1) + word[0])) {
      return true;
    }
  }
  return false;
};

function scanner<T extends { id: string; createdAt: string }>(
  rows: readonly T[],
  fieldsOf: (row: T) => (string | undefined)[],
) {
  const entries = [...rows].sort(newestFirst).map(row => {
    const fields = fieldsOf(row).flatMap(field =>
      field === undefined ? [] : fold(field),
    );
    return {
      row,
      fields,
      spellings: [...new Set([...fields, ...fields.map(joined)])].join(' '),
    };
  });
  return (phrase: string, limit: number, accepts: (row: T) => boolean) => {
    const { words } = needleOf(phrase);
    const together: T[] = [];
    const apart: T[] = [];
    for (const { row, fields, spellings } of entries) {
      if (fields.some(field => field.includes(phrase))) {
        together.push(row);
      } else if (
        words.length > 0 &&
        words.every(word =>
          holdsWord(isLatin(word) ? spellings : fields.join(' '), word),
        )
      ) {
        apart.push(row);
      }
    }
    const found = [...together, ...apart].filter(accepts);
    return { rows: found.slice(0, limit), total: found.length };
  };
}

/** The right answers, found by reading every row. */
export function naiveSearch(notebook: Notebook) {
  const quotes = scanner(notebook.quotes.all(), one => [one.text, one.comment]);
  const books = scanner(notebook.books.all(), one => [
    one.title,
    one.author,
    one.seriesName,
  ]);
  const characters = scanner(notebook.characters.all(), one => [
    one.name,
    ...(one.otherNames ?? []),
  ]);

  return ({
    text = '',
    limit = 50,
    ...filters
  }: SearchQuery): SearchResults => {
    const { kind, tagId, bookId, favorites, days } = filters;
    const phrase = fold(text).trim();
    const dayOfQuote = (quote: Quote) => dayOf(new Date(quote.createdAt));
    const passes = (quote: Quote) =>
      (!kind || quote.kind === kind) &&
      (!tagId || quote.tagIds.includes(tagId)) &&
      (!bookId || quote.bookId === bookId) &&
      (!favorites || quote.favorite) &&
      (!days ||
        (dayOfQuote(quote) >= days.from && dayOfQuote(quote) <= days.to));
    const isWide = phrase !== '' && !Object.values(filters).some(Boolean);
    return {
      quotes: quotes(phrase, limit, passes),
      books: books(phrase, limit, () => isWide),
      characters: characters(phrase, limit, () => isWide),
    };
  };
}
