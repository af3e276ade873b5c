import fc from 'fast-check';
import { eraseExpiredTrash } from '../../src/notebook/trash/entries';
import { expectRulesHold } from '../support/invariants';
import { aQuote } from '../support/rows';
import { ALL, DELETES, perform, SAVES, steps } from './randomActions';
import { CONTENT, openNotebook, plain } from './support';

const RUNS = { seed: 7, numRuns: 100, endOnFailure: true };

/** Runs a check on many notebooks, each filled by random saves. */
const forNotebooks = (arbitraries, check) =>
  fc.assert(
    fc.asyncProperty(
      steps(SAVES, 25, 40),
      ...arbitraries,
      async (saves, ...values) => {
        const app = await openNotebook();
        for (const step of saves) {
          await perform(app, step);
        }
        await check(app, ...values);
      },
    ),
    RUNS,
  );

test('after any actions every rule holds, and the notebook reopens the same', () =>
  forNotebooks([steps(ALL, 1, 50)], async (app, actions) => {
    const receipts = [];
    for (const step of actions) {
      app.clock.moveBy(1000);
      receipts.push(await perform(app, step, receipts));
      expectRulesHold(app.get());
    }
    expect(plain((await app.reopen()).get())).toEqual(plain(app.get()));
  }));

test('undo puts back exactly what any action changed', () =>
  forNotebooks([steps(ALL, 1, 8)], async (app, actions) => {
    for (const step of actions) {
      const before = plain(app.get());
      const receipt = await perform(app, step);
      await (receipt && app.undo(receipt));
      expect(plain(app.get())).toEqual(before);
      await perform(app, step);
    }
  }));

test('whatever is deleted comes back with its links, in any order', () =>
  forNotebooks(
    [steps(DELETES, 1, 8), steps(['restoreFromTrash'], 8, 8)],
    async (app, deletes, restores) => {
      const ties = row => ({
        ...row,
        updatedAt: undefined,
        bookIds: row.bookIds?.toSorted(),
        characterIds: row.characterIds?.toSorted(),
      });
      const before = plain(app.get(), CONTENT, ties);
      for (const step of [...deletes, ...restores]) {
        await perform(app, step);
      }
      expect(app.get().trash.size).toBe(0);
      expect(plain(app.get(), CONTENT, ties)).toEqual(before);
    },
  ));

test('what is deleted waits 30 days, and no longer', async () => {
  const quote = aQuote();
  const app = await openNotebook({ quotes: [quote] });
  await app.removeQuotes([quote.id]);
  const waitingAfter = async days => {
    app.clock.moveBy(days * 86400000);
    await app.store.commit((notebook, context) =>
      eraseExpiredTrash(notebook, undefined, context),
    );
    return app.get().trash.size;
  };
  expect(await waitingAfter(29.9)).toBe(1);
  expect(await waitingAfter(0.2)).toBe(0);
});
