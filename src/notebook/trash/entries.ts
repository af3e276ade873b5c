import { differenceInDays } from 'date-fns/differenceInDays';
import type { Id, Instant } from '../../types/model';
import type { TrashEntry } from '../../types/trash';
import { idsOf, replaced, unique } from '../../utils/arrays';
import type { Rule, TableChange } from '../change';
import type { Notebook, RuleContext } from '../notebook';
import { joinedEntries } from './joinedEntries';

export const DAYS_IN_TRASH = 30;

export function putInTrash(
  notebook: Notebook,
  deleted: Partial<Omit<TrashEntry, 'id' | 'deletedAt' | 'tags'>>,
  { now, newId }: RuleContext,
): TableChange<TrashEntry> {
  const { book, character, list, quotes = [] } = deleted;
  const entry: TrashEntry = {
    id: (book ?? character ?? list)?.id ?? newId(),
    deletedAt: now,
    quotes,
    tags: notebook.tags.getMany(unique(quotes.flatMap(quote => quote.tagIds))),
    tiedQuoteIds: [],
    tiedCharacterIds: [],
    listPlaces: [],
    ...deleted,
  };
  const waiting = notebook.trash.get(entry.id);
  return { put: [waiting ? joinedEntries(waiting, entry) : entry] };
}

/** After a merge, what waits in the trash comes back tied to the tag or character that was kept. */
export function repointTrash(
  notebook: Notebook,
  field: 'tagIds' | 'characterIds',
  duplicateId: Id,
  keptId: Id,
): TableChange<TrashEntry> {
  const put = notebook.trash
    .all()
    .filter(
      ({ quotes, tiedCharacterIds }) =>
        tiedCharacterIds.includes(duplicateId) ||
        quotes.some(quote => quote[field].includes(duplicateId)),
    )
    .map(entry => ({
      ...entry,
      tiedCharacterIds: replaced(entry.tiedCharacterIds, duplicateId, keptId),
      quotes: entry.quotes.map(quote => ({
        ...quote,
        [field]: replaced(quote[field], duplicateId, keptId),
      })),
      tags: [...entry.tags, ...notebook.tags.getMany([keptId])],
    }));
  return { put };
}

export const daysLeft = (entry: TrashEntry, now: Instant) =>
  DAYS_IN_TRASH - Math.max(0, differenceInDays(now, entry.deletedAt));

export const eraseFromTrash: Rule<readonly Id[]> = (_, ids) => ({
  trash: { remove: ids },
});

export const eraseExpiredTrash: Rule<void> = (notebook, _, { now }) => ({
  trash: {
    remove: idsOf(
      notebook.trash.all().filter(entry => daysLeft(entry, now) <= 0),
    ),
  },
});
