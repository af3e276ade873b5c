import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { DiskFullError } from '../../src/types/files';
import { Cancelled } from '../../src/utils/work';
import { allTextOf, copyOf, KILLS, withFaults } from '../storage/faultyFiles';
import { aBook, aQuote } from '../support/rows';
import { aFile, aJpeg, startPhone } from './phone';

function aBackup() {
  const books = [aBook(), aBook()];
  return aFile({
    books,
    // Long enough to be written in more than one part.
    quotes: Array.from({ length: 8 }, () =>
      aQuote({ bookId: books[0].id, comment: 'x'.repeat(20000) }),
    ),
    covers: books.map(({ id }) => ({ bookId: id, content: aJpeg() })),
  });
}

const incoming = aBackup();
const PLANS = {
  replace: phone => phone.plan(incoming, 'replace'),
  merge: phone => phone.plan(incoming, 'merge'),
  'bring back': async ({ backups }) =>
    backups.planBringBack((await backups.listReplaced())[0]),
};

describe.each(Object.keys(PLANS))('%s', job => {
  let original, before, after;

  async function prepare() {
    const disk = await copyOf(original);
    const files = withFaults(disk);
    const phone = await startPhone(files);
    return { disk, files, phone, plan: await PLANS[job](phone) };
  }

  beforeAll(async () => {
    const first = await startPhone();
    await first.restore(aBackup(), 'replace');
    await first.restore(aBackup(), 'replace');
    original = first.documents;
    before = await first.content();
    const { phone, plan } = await prepare();
    await plan.commit();
    after = await phone.content();
  });

  test.each(KILLS)(
    'a kill (%s) at any file operation leaves one notebook or the other, with its covers',
    async kill => {
      const outcomes = new Set();
      for (let at = 0, struck = true; struck; at++) {
        const { disk, files, plan } = await prepare();
        files.arm(kill, at);
        const acknowledged = await plan.commit().catch(() => false);
        struck = files.struck;

        const restarted = await startPhone(disk);
        const content = await restarted.content();
        expect(restarted.damage).toEqual([]);
        expect(acknowledged ? [after] : [before, after]).toContainEqual(
          content,
        );
        outcomes.add(content.quotes.map(quote => quote.id).join());
        if (!restarted.store.get().quotes.has(before.quotes[0].id)) {
          await (await PLANS['bring back'](restarted)).commit();
          expect(await restarted.content()).toEqual(before);
        }
      }
      expect(outcomes.size).toBe(2);
    },
  );

  test('a disk that fills at any point changes nothing, and a retry works', async () => {
    let at = 0;
    for (; ; at++) {
      const { disk, files, phone, plan } = await prepare();
      const settings = phone.settings.get();
      files.arm('full', at);
      const outcome = await plan.commit().catch(error => error);
      if (outcome.after) {
        break;
      }
      expect(outcome).toBeInstanceOf(DiskFullError);
      expect(await phone.content()).toEqual(before);
      expect(phone.settings.get()).toBe(settings);
      const { documents } = await startPhone(await copyOf(disk));
      expect(documents.paths()).toEqual(original.paths());

      files.heal();
      await plan.commit();
      expect(await (await startPhone(disk)).content()).toEqual(after);
    }
    expect(at).toBeGreaterThan(3);
  });

  test('a cancel leaves no file behind', async () => {
    const { disk, plan } = await prepare();
    const stop = new AbortController();
    const onProgress = fraction => fraction > 0.7 && stop.abort();
    await expect(
      plan.commit({ signal: stop.signal, onProgress }),
    ).rejects.toBeInstanceOf(Cancelled);
    expect(disk.paths()).toEqual(original.paths());
  });
});

test('once a killed "Delete all data" looks done, no text is left', async () => {
  let at = 0;
  for (let struck = true; struck; at++) {
    const disk = createMemoryFiles();
    const files = withFaults(disk);
    const phone = await startPhone(files);
    await phone.add({ quotes: [aQuote()] });
    await phone.restore(aFile({ quotes: [aQuote()] }), 'replace');
    await phone.keyValues.setItem('quoteDraft', aQuote().text);
    files.arm('before', at);
    await phone.backups.deleteAll().catch(() => {});
    struck = files.struck;

    const { store } = await startPhone(disk);
    const left =
      (await allTextOf(disk)) + (await phone.keyValues.getItem('quoteDraft'));
    expect(left.includes(aQuote().text)).toBe(store.get().quotes.size > 0);
  }
  expect(at).toBeGreaterThan(4);
});
