import type { Book, Quote } from '../../types/model';
import type { LinkTerms, StopGuard } from '../../types/shareLink';
import { idsOf, unique } from '../../utils/arrays';
import { nameKey } from '../../utils/fold';
import { booksOfSeries } from '../lookups';
import type { Notebook } from '../notebook';
import { pageSpan } from '../pages';

/** A range counts by its end, and a page that can't be read may be anywhere. */
export const endsByPage = (quote: Quote, page: number) =>
  (pageSpan(quote.page)?.last ?? Infinity) <= page;

/** A stop from a backup knows its series only as it is now, and may let through a volume that it once held back. */
export const hasLostGuard = ({ stopAt, stopGuard }: LinkTerms) =>
  stopAt !== undefined && !stopGuard;

const comesBefore = ({ seriesNumber }: Book, volume: number | undefined) =>
  seriesNumber !== undefined && volume !== undefined && seriesNumber < volume;

const lowest = (a: number | undefined, b: number | undefined) =>
  a === undefined || b === undefined ? a ?? b : Math.min(a, b);

/**
 * The link's guard with all that the notebook now adds to it. There is none
 * without a stop, or when its book went before anything was learned of it.
 */
export function currentGuard(
  notebook: Notebook,
  { stopAt, stopGuard: known }: Pick<LinkTerms, 'stopAt' | 'stopGuard'>,
): StopGuard | undefined {
  const book = notebook.books.get(stopAt?.bookId);
  const titleKey = book ? nameKey(book.title) : known?.titleKey;
  if (!stopAt || titleKey === undefined) {
    return undefined;
  }
  const { volumeIds = [], laterIds = [] } = known ?? {};
  // Once the book is gone, its fellow volumes tell what the series is called.
  const witnesses = book ? [book] : notebook.books.getMany(volumeIds);
  const seriesKeys = unique([
    ...(known?.seriesKeys ?? []),
    ...witnesses.map(({ seriesName = '' }) => nameKey(seriesName)),
  ]).filter(Boolean);
  const volume = lowest(known?.volume, book?.seriesNumber);
  const volumes = seriesKeys
    .flatMap(key => booksOfSeries(notebook, key))
    .filter(other => other !== book);
  const later = volumes.filter(other => !comesBefore(other, volume));
  const addedAgain = book
    ? []
    : notebook.books.all().filter(({ title }) => nameKey(title) === titleKey);
  return {
    titleKey,
    seriesKeys,
    volume,
    volumeIds: unique([...volumeIds, ...idsOf(volumes)]),
    laterIds: unique([...laterIds, ...idsOf(later), ...idsOf(addedAgain)]),
  };
}
