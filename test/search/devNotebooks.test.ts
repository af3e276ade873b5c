import { validate } from 'uuid';
import { generateNotebook } from '../../dev/generateNotebook';
import { sampleNotebook } from '../../dev/sampleNotebook';
import { createNotebook } from '../../src/notebook/notebook';
import { QUOTE_KINDS } from '../../src/types/model';
import { expectRulesHold } from '../support/invariants';
import { NOW } from '../support/rows';

test.each([
  ['the sample', () => sampleNotebook(new Date(NOW))],
  ['a generated', () => generateNotebook({ quotes: 2000, seed: 4 })],
  ['a one-book', () => generateNotebook({ quotes: 99, seed: 0, books: 1 })],
])('%s notebook keeps every rule, and repeats', (_, make) => {
  const rows = make();
  const ids = Object.values(rows).flatMap(table => table.map(row => row.id));
  expectRulesHold(createNotebook(rows));
  expect(new Set(ids.filter(validate)).size).toBe(ids.length);
  expect(new Set(rows.quotes.map(quote => quote.kind))).toEqual(
    new Set(QUOTE_KINDS),
  );
  expect(JSON.stringify(make())).toBe(JSON.stringify(rows));
});

test('the sample was saved over the last year', () => {
  const moments = sampleNotebook(new Date(NOW)).quotes.map(
    quote => quote.createdAt,
  );
  expect(moments.filter(at => at < '2025-03-10' || at > NOW)).toEqual([]);
  expect(new Set(moments.map(at => at.slice(0, 7))).size).toBeGreaterThan(10);
});
