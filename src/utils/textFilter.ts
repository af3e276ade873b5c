import { fold } from './fold';

/** Narrows rows to those that hold every typed word. Each row is folded only once. */
export function createTextFilter<Row extends object>(
  textsOf: (row: Row) => (string | undefined)[],
) {
  const folded = new WeakMap<Row, string>();
  function foldedText(row: Row) {
    if (!folded.has(row)) {
      folded.set(row, fold(textsOf(row).join('\n')));
    }
    return folded.get(row)!;
  }
  return (rows: readonly Row[], typed: string): readonly Row[] => {
    const words = fold(typed).split(/\s+/).filter(Boolean);
    return words.length === 0
      ? rows
      : rows.filter(row => words.every(word => foldedText(row).includes(word)));
  };
}
