import type { Book, Character, Id } from '../types/model';
import { groupBy, idsOf, replaced, unique } from '../utils/arrays';
import { nameKey } from '../utils/fold';
import { Refusal } from '../utils/refusal';
import type { Change, Rule } from './change';
import { edited } from './edit';
import { checkedText } from './fields';
import { booksOfSeries, charactersOfBook, quotesOfCharacter } from './lookups';
import type { Notebook, RuleContext } from './notebook';

/** Books with the same key may share characters. A book with no series stands alone. */
export const seriesKey = ({
  id,
  seriesName,
}: Pick<Book, 'id' | 'seriesName'>) => nameKey(seriesName ?? '') || id;

export const shareOneSeries = (notebook: Notebook, bookIds: readonly Id[]) =>
  bookIds.length < 2 ||
  unique(notebook.books.getMany(bookIds).map(seriesKey)).length < 2;

/** By number. Volumes with none come last, in the order in which they were added. */
export const inSeriesOrder = (books: readonly Book[]): Book[] =>
  [...books].sort(
    (a, b) =>
      (a.seriesNumber ?? Number.MAX_VALUE) -
        (b.seriesNumber ?? Number.MAX_VALUE) ||
      (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1),
  );

export const castOfSeries = (
  notebook: Notebook,
  seriesName: string | undefined,
) =>
  unique(
    booksOfSeries(notebook, seriesName).flatMap(book =>
      charactersOfBook(notebook, book.id),
    ),
  );

/**
 * Keeps a character in the series of its first book. Its books in any other
 * series get their own copy of it, and their quotes follow the copy.
 */
export function splitBySeries(
  notebook: Notebook,
  character: Character,
  { now, newId }: RuleContext,
): Change {
  const [staying = [], ...leaving] = groupBy(
    notebook.books.getMany(character.bookIds),
    seriesKey,
  ).values();
  const copies = leaving.map(books =>
    edited(character, { id: newId(), bookIds: idsOf(books) }, now),
  );
  const quotes = copies.flatMap(copy =>
    quotesOfCharacter(notebook, character.id)
      .filter(({ bookId }) => bookId && copy.bookIds.includes(bookId))
      .map(quote =>
        edited(
          quote,
          { characterIds: replaced(quote.characterIds, character.id, copy.id) },
          now,
        ),
      ),
  );
  return {
    characters: {
      put: [edited(character, { bookIds: idsOf(staying) }, now), ...copies],
    },
    quotes: { put: quotes },
  };
}

/** All its books move together, so they go on sharing their characters. */
export const renameSeries: Rule<{ from: string; to: string }> = (
  notebook,
  { from, to },
  { now },
) => {
  const seriesName = checkedText('seriesName', to);
  if (!seriesName) {
    throw new Refusal('common.errors.required');
  }
  return {
    books: {
      put: booksOfSeries(notebook, from).map(book =>
        edited(book, { seriesName }, now),
      ),
    },
  };
};
