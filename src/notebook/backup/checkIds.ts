import type { Id } from '../../types/model';
import { Refusal } from '../../utils/refusal';
import type { Work } from '../../utils/work';
import { SECTIONS, type BackupRows, type Section } from './backup';

/** Refuses an id that is used twice or points at nothing. Links and imports may outlive what they name. */
export function* checkIds(rows: BackupRows): Work<void> {
  const known = {} as Record<Section, Set<Id>>;
  for (const section of SECTIONS) {
    const ids = (known[section] = new Set());
    for (const { id } of rows[section]) {
      if (ids.has(id)) {
        const position = ids.size + 1;
        throw new Refusal('backup.errors.repeatedId', { section, position });
      }
      ids.add(id);
      yield;
    }
  }

  const allIn = (section: Section, ids: readonly Id[]) =>
    ids.every(id => known[section].has(id));
  const refuse = (section: Section, index: number, field: string) =>
    new Refusal('backup.errors.unknownId', {
      section,
      position: index + 1,
      field,
    });

  for (const [index, quote] of rows.quotes.entries()) {
    if (quote.bookId && !known.books.has(quote.bookId)) {
      throw refuse('quotes', index, 'bookId');
    }
    if (!allIn('tags', quote.tagIds)) {
      throw refuse('quotes', index, 'tagIds');
    }
    if (!allIn('characters', quote.characterIds)) {
      throw refuse('quotes', index, 'characterIds');
    }
    yield;
  }
  for (const section of ['characters', 'lists'] as const) {
    const index = rows[section].findIndex(row => !allIn('books', row.bookIds));
    if (index >= 0) {
      throw refuse(section, index, 'bookIds');
    }
  }
}
