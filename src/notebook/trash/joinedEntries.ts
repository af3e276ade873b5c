import type { TrashEntry } from '../../types/trash';
import { groupBy, unique, uniqueBy } from '../../utils/arrays';
import { newer, withBooksOfBoth } from '../edit';

/** One entry for a book, character or list that a backup brought back, and that was then deleted again. */
export const joinedEntries = (
  first: TrashEntry,
  second: TrashEntry,
): TrashEntry => ({
  ...second,
  book: second.book && newer(second.book, first.book),
  character: second.character && newer(second.character, first.character),
  list: second.list && withBooksOfBoth(first.list ?? second.list, second.list),
  quotes: Array.from(
    groupBy(second.quotes.concat(first.quotes), quote => quote.id).values(),
    ([one, other]) => newer(one!, other),
  ),
  tags: uniqueBy(second.tags.concat(first.tags), tag => tag.id),
  tiedQuoteIds: unique(second.tiedQuoteIds.concat(first.tiedQuoteIds)),
  tiedCharacterIds: unique(
    second.tiedCharacterIds.concat(first.tiedCharacterIds),
  ),
  listPlaces: uniqueBy(
    second.listPlaces.concat(first.listPlaces),
    place => place.listId,
  ),
});
