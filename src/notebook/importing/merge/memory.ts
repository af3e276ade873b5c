import murmurHash from 'imurmurhash';
import type { Id, ImportRecord } from '../../../types/model';

export type Memory = ReturnType<typeof createMemory>;

/** Saved in notebooks and backups, so it must give the same result for ever. */
export const fingerprint = (text: string) =>
  `${murmurHash(text).result().toString(36)}.${text.length.toString(36)}`;

/**
 * What earlier imports brought. An entry is the fingerprint of a fact, such as
 * a note or a rating, or "fingerprint=id" for a text that became a row.
 */
export function createMemory(records: readonly ImportRecord[]) {
  const entries = new Set(records.flatMap(record => record.quoteFingerprints));
  const entryOf = (fact: unknown[]) => fingerprint(fact.join('\n'));

  return {
    knows: (...fact: unknown[]) => entries.has(entryOf(fact)),

    /** True only the first time that any import offers this fact. */
    learn(...fact: unknown[]): boolean {
      const known = entries.size;
      return entries.add(entryOf(fact)).size > known;
    },

    tie(print: string, id: Id) {
      entries.add(`${print}=${id}`);
    },

    *ties(): Generator<[print: string, id: Id]> {
      for (const entry of entries) {
        const at = entry.indexOf('=');
        if (at > 0) {
          yield [entry.slice(0, at), entry.slice(at + 1)];
        }
      }
    },

    /** The record to save, unless it says nothing new. */
    toRecords(id: string, bookId?: Id): ImportRecord[] {
      const saved = records.find(record => record.id === id);
      return saved?.bookId === bookId &&
        (saved?.quoteFingerprints.length ?? 0) === entries.size
        ? []
        : [{ id, bookId, quoteFingerprints: Array.from(entries) }];
    },
  };
}
