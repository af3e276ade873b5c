import fc from 'fast-check';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { applyChange } from '../../src/notebook/change';
import { EMPTY_NOTEBOOK } from '../../src/notebook/notebook';
import { aQuote } from '../support/rows';
import { allTextOf, KILLS, withFaults } from './faultyFiles';
import { heavyChange, openStore, putQuotes } from './openStore';

const idsIn = notebook =>
  notebook.quotes
    .all()
    .map(quote => quote.id)
    .sort();

const STEPS = {
  add: () => [putQuotes(aQuote(), aQuote())],
  remove: notebook => [{ quotes: { remove: idsIn(notebook).slice(0, 1) } }],
  import: notebook => [
    { quotes: { ...heavyChange().quotes, remove: idsIn(notebook) } },
  ],
  erase: notebook => [
    { quotes: { remove: idsIn(notebook) } },
    { eraseHistory: true },
  ],
};

/** One run of the app, up to its fault. Gives the states in which it may have left the disk. */
async function live(disk, known, { steps, fault, at, waitsForFolds }) {
  const files = withFaults(disk);
  files.arm(fault, at);
  let allowed = known;
  const app = await openStore(files).catch(() => undefined);
  for (const step of app ? steps : []) {
    const before = app.store.get();
    expect(allowed).toContainEqual(idsIn(before));
    const [change, options] = STEPS[step](before);
    const after = idsIn(applyChange(before, change));
    const saved = await app.save(change, options).catch(() => false);
    if (!saved && KILLS.includes(fault)) {
      allowed = [idsIn(before), after];
      break;
    }
    allowed = [saved ? after : idsIn(before)];
    await (waitsForFolds && app.idle());
  }
  await app?.idle();
  return { allowed, struck: files.struck };
}

async function expectOneOf(disk, allowed) {
  const { store, damage } = await openStore(disk);
  expect(damage).toEqual([]);
  expect(allowed).toContainEqual(idsIn(store.get()));
  expect(disk.paths().filter(path => !path.endsWith('.json'))).toEqual([]);
  return store.get();
}

const FAULTS = [...KILLS, 'full', 'hiccup'];
const FRESH = [idsIn(EMPTY_NOTEBOOK)];

test.each(FAULTS)(
  'a fault (%s) at every file operation leaves the notebook before or after that change',
  async fault => {
    const steps = ['add', 'import', 'remove', 'import', 'add', 'erase', 'add'];
    let at = 0;
    for (let struck = true; struck; at++) {
      const disk = createMemoryFiles();
      const life = await live(disk, FRESH, {
        steps,
        fault,
        at,
        waitsForFolds: true,
      });
      await expectOneOf(disk, life.allowed);
      struck = life.struck;
    }
    expect(at).toBeGreaterThan(35);
  },
);

test('no acknowledged change is lost over many runs that each meet a fault', async () => {
  const aLife = fc.record({
    steps: fc.array(fc.constantFrom('add', ...Object.keys(STEPS)), {
      minLength: 1,
      maxLength: 4,
    }),
    fault: fc.constantFrom(...FAULTS),
    at: fc.nat(20),
    waitsForFolds: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(aLife, { minLength: 3, maxLength: 6 }),
      async lives => {
        const disk = createMemoryFiles();
        let allowed = FRESH;
        for (const life of lives) {
          ({ allowed } = await live(disk, allowed, life));
        }
        await expectOneOf(disk, allowed);
      },
    ),
    { seed: 11, numRuns: 25 },
  );
});

test('the next start finishes an erasure that a kill cut short', async () => {
  const disk = createMemoryFiles();
  const { allowed } = await live(disk, FRESH, {
    steps: ['add', 'erase'],
    fault: 'before',
    at: 6,
  });
  expect(await allTextOf(disk)).toContain('All is well');

  expect((await expectOneOf(disk, allowed)).quotes.size).toBe(0);
  expect(await allTextOf(disk)).not.toContain('All is well');
});
