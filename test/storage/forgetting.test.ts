import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createActions } from '../../src/services/actions';
import { startHousekeeping } from '../../src/services/housekeeping';
import { idsOf } from '../../src/utils/arrays';
import { aQuote } from '../support/rows';
import { allTextOf, copyOf, KILLS, rewrite, withFaults } from './faultyFiles';
import { heavyChange, openStore, putQuotes } from './openStore';

const kept = aQuote();
const regretted = aQuote({ text: 'A private thought' });
let original;

beforeAll(async () => {
  original = createMemoryFiles();
  const { store, save } = await openStore(original);
  await save(putQuotes(kept, regretted));
  await createActions(store).removeQuotes([regretted.id]);
});

const deleteForever = ({ store }) =>
  createActions(store).eraseFromTrash(idsOf(store.get().trash.all()));

const holdsIt = async disk => (await allTextOf(disk)).includes(regretted.text);

test('what is deleted forever leaves the disk, and the rest is still there twice', async () => {
  const disk = await copyOf(original);
  const app = await openStore(disk);
  await app.save(heavyChange());
  await deleteForever(app);
  await app.save(putQuotes(aQuote()));
  await app.idle();
  expect(await holdsIt(disk)).toBe(false);

  const spare = disk.paths().find(path => path.includes('spare'));
  await rewrite(disk, spare, () => '');
  const { store, damage } = await openStore(disk);
  expect(damage).toEqual(['storage.recovered']);
  expect(store.get().quotes.size).toBe(app.store.get().quotes.size);
});

test('so does what has waited its 30 days', async () => {
  const documents = await copyOf(original);
  const { store, save, idle } = await openStore(documents);
  const [entry] = store.get().trash.all();
  const deletedAt = '2026-01-01T00:00:00.000Z';
  await save({ trash: { put: [{ ...entry, deletedAt }] } });
  const lifecycle = { onForeground() {} };
  await startHousekeeping({ platform: { documents, lifecycle }, store });
  await idle();
  expect(await holdsIt(documents)).toBe(false);
});

test.each([...KILLS, 'full'])(
  'after a fault (%s) at any point, it is still in the trash or the next start erases it',
  async fault => {
    let at = 0;
    for (let struck = true; struck; at++) {
      const disk = await copyOf(original);
      const files = withFaults(disk);
      const app = await openStore(files);
      files.arm(fault, at);
      const acknowledged = await deleteForever(app).catch(() => false);
      await app.idle();
      struck = files.struck;

      const { store, damage, idle } = await openStore(disk);
      await idle();
      expect(damage).toEqual([]);
      expect(store.get().quotes.all()).toEqual([kept]);
      const isWaiting = store.get().trash.size > 0;
      expect(acknowledged && isWaiting).toBe(false);
      expect(await holdsIt(disk)).toBe(isWaiting);
    }
    expect(at).toBeGreaterThan(8);
  },
);
