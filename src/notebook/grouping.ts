import type { Work } from '../utils/work';
import { Table, type Row } from './table';

const NO_ROWS: readonly never[] = [];

interface Group<T> {
  members: Set<T>;
  asArray?: readonly T[];
}

/**
 * Looks rows up by key. It remembers the last table that it was asked about
 * and catches up by the differences, so a look-up after an edit costs only
 * that edit. A group keeps its array for as long as its rows stay the same.
 */
export function createGrouping<T extends Row>(
  keysOf: (row: T) => readonly string[],
) {
  const groups = new Map<string, Group<T>>();
  let grouped = Table.of<T>();

  function leave(row: T, key: string) {
    const group = groups.get(key);
    if (group?.members.delete(row)) {
      group.asArray = undefined;
      if (group.members.size === 0) {
        groups.delete(key);
      }
    }
  }

  function join(row: T, key: string) {
    const group = groups.get(key);
    if (group) {
      group.members.add(row);
      group.asArray = undefined;
    } else {
      groups.set(key, { members: new Set([row]), asArray: undefined });
    }
  }

  function follow(table: Table<T>) {
    table.forEachDifference(grouped, (before, after) => {
      if (before) {
        keysOf(before).forEach(oldKey => leave(before, oldKey));
      }
      if (after) {
        keysOf(after).forEach(newKey => join(after, newKey));
      }
    });
    grouped = table;
  }

  function groupOf(table: Table<T>, key: string) {
    follow(table);
    return groups.get(key);
  }

  return {
    /** Spares the next look-up a long wait. It counts its own steps, so it ends even while others ask about another table. */
    *catchUp(table: Table<T>): Work<void> {
      for (let reached = grouped; reached !== table && grouped !== table; ) {
        reached = reached.stepToward(table);
        follow(grouped.stepToward(table));
        yield;
      }
    },

    count: (table: Table<T>, key: string): number =>
      groupOf(table, key)?.members.size ?? 0,

    /** In no particular order. */
    rows(table: Table<T>, key: string): readonly T[] {
      const group = groupOf(table, key);
      return group ? (group.asArray ??= Array.from(group.members)) : NO_ROWS;
    },
  };
}
