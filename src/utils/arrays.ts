export const unique = <T>(items: readonly T[]): T[] =>
  Array.from(new Set(items));

export const without = <T>(items: readonly T[], unwanted: T): T[] =>
  items.filter(item => item !== unwanted);

export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? without(items, item) : [...items, item];

export const replaced = <T>(items: readonly T[], old: T, next: T): T[] =>
  unique(items.map(item => (item === old ? next : item)));

export function groupBy<T, Key>(
  items: readonly T[],
  keyOf: (item: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Keeps the first of each key. */
export const uniqueBy = <T>(
  items: readonly T[],
  keyOf: (item: T) => unknown,
): T[] => Array.from(groupBy(items, keyOf).values(), group => group[0]!);

export const idsOf = (rows: readonly { id: string }[]) =>
  rows.map(row => row.id);

export const sameItems = <T>(a: readonly T[], b: readonly T[]) =>
  a.length === b.length && a.every((item, index) => item === b[index]);
