import fc from 'fast-check';
import { createChance, times } from '../../dev/generated/chance';
import { generateNotebook } from '../../dev/generateNotebook';
import { applyChange } from '../../src/notebook/change';
import { createNotebook } from '../../src/notebook/notebook';
import { createSearchIndex } from '../../src/notebook/search/searchIndex';
import { runAtOnce } from '../../src/utils/work';
import { aQuote } from '../support/rows';
import { awkwardText } from './awkwardText';
import { naiveSearch } from './naiveSearch';

function doChores(index, most) {
  for (let done = 0; done < most && index.hasChores(); done++) {
    index.doChore();
  }
}

/** Types the text a few keys at a time, with the index getting on with its chores in between. */
function expectExactWhileTyping(index, naive, { text, ...rest }, keys = 1) {
  for (let typed = keys; typed < text.length + keys; typed += keys) {
    const query = { ...rest, text: text.slice(0, typed) };
    const found = runAtOnce(index.find(query));
    expect(JSON.stringify([query, found])).toBe(
      JSON.stringify([query, naive(query)]),
    );
    doChores(index, typed % 2);
  }
}

const fewLetters = maxLength =>
  fc.string({
    unit: fc.constantFrom(..."aaabbb  ,'’"),
    maxLength,
    size: 'max',
  });

test.each([
  ['awkward characters', awkwardText],
  ['very few letters', fewLetters],
])('with %s, answers equal a naive scan through any edits', (_, someText) => {
  const id = fc.nat(60).map(number => `quote-${number}`);
  const quote = fc
    .record({
      id,
      text: someText(24),
      comment: fc.option(someText(8), { nil: undefined }),
      favorite: fc.boolean(),
      createdAt: fc.nat(4).map(day => new Date(2026, 0, day + 1).toISOString()),
    })
    .map(aQuote);
  const step = fc.record({
    put: fc.array(quote, { maxLength: 30, size: 'max' }),
    remove: fc.array(id),
    chores: fc.nat(6),
    keys: fc.integer({ min: 1, max: 3 }),
    queries: fc.array(
      fc.record({
        text: someText(9),
        limit: fc.constantFrom(0, 2, 50),
        favorites: fc.boolean(),
      }),
      { minLength: 3, maxLength: 3 },
    ),
  });

  fc.assert(
    fc.property(fc.array(step, { maxLength: 6 }), steps => {
      const index = createSearchIndex();
      let notebook = createNotebook();
      for (const { put, remove, chores, keys, queries } of steps) {
        notebook = applyChange(notebook, { quotes: { put, remove } });
        runAtOnce(index.catchUp(notebook));
        doChores(index, chores);
        const naive = naiveSearch(notebook);
        queries.forEach(query =>
          expectExactWhileTyping(index, naive, query, keys),
        );
      }
    }),
    { seed: 7, numRuns: 80 },
  );
});

test('a filter, an edit or a search stopped halfway leaves the next key exact', () => {
  const rows = generateNotebook({ quotes: 2000, seed: 4 });
  const index = createSearchIndex();
  let notebook = createNotebook(rows);
  const expectExact = query => {
    runAtOnce(index.catchUp(notebook));
    expect(runAtOnce(index.find(query))).toEqual(naiveSearch(notebook)(query));
  };

  expectExact({ text: 'e', favorites: true });
  const put = rows.quotes.map(quote => ({
    ...quote,
    favorite: !quote.favorite,
  }));
  notebook = applyChange(notebook, { quotes: { put } });
  expectExact({ text: 'es', favorites: true });
  expectExact({ text: 'est', kind: 'idea' });
  expectExact({ text: 'est' });
  expect(index.find({ text: 'este' }).next().done).toBe(false);
  expectExact({ text: 'esta' });
});

test('a notebook of many blocks stays exact through edits of every size', () => {
  const { pick, below } = createChance(3);
  const rows = generateNotebook({ quotes: 2000, seed: 3 });
  const index = createSearchIndex();
  let notebook = createNotebook(rows);
  const edits = [
    () => ({ text: pick(rows.quotes).text }),
    () => ({ createdAt: pick(rows.quotes).createdAt }),
    () => ({ createdAt: new Date(2027, 0, below(300)).toISOString() }),
    () => ({ kind: 'idea' }),
  ];

  for (const size of [0, 1, 1, 10, 5000, 3, 200]) {
    const put = times(size, () => ({ ...pick(rows.quotes), ...pick(edits)() }));
    const remove = times(size, () => pick(rows.quotes).id);
    notebook = applyChange(notebook, { quotes: { put, remove } });
    runAtOnce(index.catchUp(notebook));
    doChores(index, size % 2 ? 20 : Infinity);
    const naive = naiveSearch(notebook);
    const start = below(10);
    [
      { text: pick(rows.quotes).text.slice(start, start + 14), limit: 3 },
      {
        text: pick(['de la que', 'the dont', 'its a', 'o que e']),
        kind: 'idea',
      },
      { text: pick(rows.characters).name },
    ].forEach(query => expectExactWhileTyping(index, naive, query));
  }
});
