import type { Book, Id, Instant, Quote, Tag } from '../../types/model';
import { unique } from '../../utils/arrays';
import { nameKey } from '../../utils/fold';
import type { Work } from '../../utils/work';
import { newer, withBooksOfBoth } from '../edit';
import { tagNamed } from '../lookups';
import type { Notebook } from '../notebook';
import type { Row, Table } from '../table';
import type { BackupRows } from './backup';

/** The rows to put: those that the phone lacks, and what `settle` makes of those that both have. */
function* arrivals<T extends Row>(
  table: Table<T>,
  incoming: readonly T[],
  settle: (ours: T, theirs: T) => T,
): Work<T[]> {
  const put: T[] = [];
  for (const theirs of incoming) {
    const ours = table.get(theirs.id);
    const row = ours ? settle(ours, theirs) : theirs;
    if (row !== ours) {
      put.push(row);
    }
    yield;
  }
  return put;
}

/** Two rows of one date are the same edit, so a field that only the backup has was lost here. */
function newerOrFilledIn<T extends { updatedAt: Instant }>(
  ours: T,
  theirs: T,
  field: keyof T,
): T {
  return ours.updatedAt === theirs.updatedAt && !ours[field] && theirs[field]
    ? { ...ours, [field]: theirs[field] }
    : newer(ours, theirs);
}

function settleBook(ours: Book, theirs: Book): Book {
  const book = newerOrFilledIn(ours, theirs, 'coverLocalPath');
  const isCachedHere = book.coverUrl && book.coverUrl === ours.coverUrl;
  return isCachedHere && ours.coverLocalPath && !book.coverLocalPath
    ? { ...book, coverLocalPath: ours.coverLocalPath }
    : book;
}

const settleQuote = (ours: Quote, theirs: Quote) =>
  newerOrFilledIn(ours, theirs, 'bookId');

/** A tag is the phone's own by its id, else by its name. Only the rest are new. */
function unifyTags(notebook: Notebook, incoming: readonly Tag[]) {
  const newTags = new Map<string, Tag>();
  const replacements = new Map<Id, Id>();
  for (const tag of incoming.filter(({ id }) => !notebook.tags.has(id))) {
    const key = nameKey(tag.name);
    const namesake = tagNamed(notebook, tag.name) ?? newTags.get(key);
    if (namesake) {
      replacements.set(tag.id, namesake.id);
    } else {
      newTags.set(key, tag);
    }
  }
  const retag = <T extends { tagIds?: Id[] }>(row: T): T =>
    row.tagIds?.some(id => replacements.has(id))
      ? {
          ...row,
          tagIds: unique(row.tagIds.map(id => replacements.get(id) ?? id)),
        }
      : row;
  return { tags: Array.from(newTags.values()), retag };
}

/** What a backup adds to a notebook or updates in it, before mending. Its links all pass, retagged. */
export function* rowsToMerge(
  notebook: Notebook,
  rows: BackupRows,
): Work<BackupRows> {
  const { tags, retag } = unifyTags(notebook, rows.tags);
  const quotes: Quote[] = [];
  for (const quote of yield* arrivals(
    notebook.quotes,
    rows.quotes,
    settleQuote,
  )) {
    quotes.push(retag(quote));
    yield;
  }
  return {
    tags,
    quotes,
    books: yield* arrivals(notebook.books, rows.books, settleBook),
    characters: yield* arrivals(notebook.characters, rows.characters, newer),
    lists: yield* arrivals(notebook.lists, rows.lists, withBooksOfBoth),
    imports: yield* arrivals(notebook.imports, rows.imports, (ours, theirs) => {
      const known = new Set(ours.quoteFingerprints);
      const added = theirs.quoteFingerprints.filter(print => !known.has(print));
      return added.length > 0
        ? { ...ours, quoteFingerprints: ours.quoteFingerprints.concat(added) }
        : ours;
    }),
    shareLinks: rows.shareLinks.map(retag),
  };
}
