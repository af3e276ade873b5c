import type { BookList, Instant } from '../types/model';
import { unique } from '../utils/arrays';
import { Refusal } from '../utils/refusal';
import type { Row, Table } from './table';

/** An edit is always newer than what it replaces, even with the clock set back, so it wins a merge. */
export function edited<T extends { updatedAt: Instant }>(
  row: T,
  fields: Partial<T>,
  now: Instant,
): T {
  const updatedAt =
    now > row.updatedAt
      ? now
      : new Date(Date.parse(row.updatedAt) + 1).toISOString();
  return { ...row, ...fields, updatedAt };
}

/** Of two versions of a row, the one edited last. The first wins a tie. */
export const newer = <T extends { updatedAt: Instant }>(first: T, second?: T) =>
  second && second.updatedAt > first.updatedAt ? second : first;

/** The first one's name and order, then the second one's other books. */
export function withBooksOfBoth(first: BookList, second: BookList): BookList {
  const bookIds = unique(first.bookIds.concat(second.bookIds));
  return bookIds.length > first.bookIds.length ? { ...first, bookIds } : first;
}

export function existing<T extends Row>(table: Table<T>, id: string): T {
  const row = table.get(id);
  if (!row) {
    throw new Refusal('common.gone.title');
  }
  return row;
}
