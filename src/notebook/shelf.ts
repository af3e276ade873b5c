import type { Book, Language } from '../types/model';
import type { BookOrder } from '../types/settings';
import { idsOf } from '../utils/arrays';
import { sortBooks } from './order';
import { Table } from './table';

const NO_SHELF = { table: Table.of<Book>(), sorted: [] as Book[] };

const lastShelves = new Map<string, typeof NO_SHELF>();

/** All the books, sorted. Comparing titles is slow, so it starts from the last order, which an edit hardly disturbs. */
export function shelve(
  books: Table<Book>,
  order: BookOrder,
  language: Language,
): readonly Book[] {
  const key = `${order} ${language}`;
  const last = lastShelves.get(key) ?? NO_SHELF;
  if (last.table === books) {
    return last.sorted;
  }
  const kept = books.getMany(idsOf(last.sorted));
  const added = books.all().filter(({ id }) => !last.table.has(id));
  const sorted = sortBooks(kept.concat(added), order, language);
  lastShelves.set(key, { table: books, sorted });
  return sorted;
}
