import fc from 'fast-check';
import { createGrouping } from '../../src/notebook/grouping';
import { Table } from '../../src/notebook/table';

const id = fc.oneof(
  fc.string({ maxLength: 2 }),
  fc.nat(30).map(n => `row-${n}`),
);
const row = fc.record({ id, keys: fc.array(fc.constantFrom('a', 'b', 'c')) });
const edit = fc.record({ put: fc.array(row), remove: fc.array(id) });

test('every version of a table, and its groups, agree with a plain Map', () => {
  fc.assert(
    fc.property(fc.array(edit), edits => {
      const versions = [{ table: Table.of(), model: new Map() }];
      for (const { put, remove } of edits) {
        const last = versions.at(-1);
        const model = new Map(last.model);
        remove.forEach(gone => model.delete(gone));
        put.forEach(added => model.set(added.id, added));
        versions.push({ table: last.table.with(put, remove), model });
      }
      const byKey = createGrouping(({ keys }) => keys);
      for (const { table, model } of [...versions, ...versions.toReversed()]) {
        const rows = [...model.values()];
        expect(table.size).toBe(model.size);
        expect(new Set(table.all())).toEqual(new Set(rows));
        expect(new Set(byKey.rows(table, 'a'))).toEqual(
          new Set(rows.filter(({ keys }) => keys.includes('a'))),
        );
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('comparing in slices finds what comparing at once does', () => {
  const rows = Array.from({ length: 3000 }, (_, at) => ({ id: `row-${at}` }));
  const before = Table.of(rows.slice(0, 2000));
  const after = before.with(
    rows.slice(2000),
    rows.slice(0, 500).map(gone => gone.id),
  );
  const atOnce: unknown[] = [];
  const inSlices: unknown[] = [];
  after.forEachDifference(before, (...pair) => atOnce.push(pair));
  const steps = [
    ...after.forEachDifferenceInSlices(before, (...pair) =>
      inSlices.push(pair),
    ),
  ];
  expect(steps.length).toBeGreaterThan(10);
  expect(atOnce).toHaveLength(1500);
  expect(inSlices).toEqual(atOnce);
});
