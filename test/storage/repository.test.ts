import { generateNotebook } from '../../dev/generateNotebook';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { removeBook } from '../../src/notebook/books';
import { createNotebook } from '../../src/notebook/notebook';
import { wholeNotebook } from '../../src/services/storage/entries';
import { DiskFullError } from '../../src/types/files';
import { Cancelled } from '../../src/utils/work';
import { aBook, aQuote } from '../support/rows';
import { allTextOf, textOf, withFaults } from './faultyFiles';
import { heavyChange, openStore, putQuotes, rowsOf } from './openStore';

const generated = () =>
  wholeNotebook(createNotebook(generateNotebook({ quotes: 1500, seed: 3 })));

async function expectToReopenAs(disk, notebook) {
  const { store, damage } = await openStore(disk);
  expect(damage).toEqual([]);
  expect(rowsOf(store.get())).toEqual(rowsOf(notebook));
}

test('a first start is empty and writes no file', async () => {
  const disk = createMemoryFiles();
  await expectToReopenAs(disk, createNotebook());
  expect(disk.paths()).toEqual([]);
});

test('any text survives, in a file of plain ASCII JSON', async () => {
  const disk = createMemoryFiles();
  const { save, store } = await openStore(disk);
  const text = '😀 e\u0301 ñ שלום 本 \0 \ud83d "\\,\n\u2028"end"]';
  await save(putQuotes(aQuote({ text })));

  const file = await allTextOf(disk);
  expect(file).toMatch(/^[\n -~]+$/);
  expect(JSON.parse(file)[0].version).toBe(1);
  await expectToReopenAs(disk, store.get());
});

test('a save adds one file of under 1 KB to a large notebook', async () => {
  const disk = createMemoryFiles();
  const { save, idle } = await openStore(disk);
  await save(generated());
  await idle();
  const before = disk.paths();
  await save(putQuotes(aQuote()));

  const added = disk.paths().filter(path => !before.includes(path));
  expect(added).toHaveLength(1);
  expect((await textOf(disk, added[0])).length).toBeLessThan(1000);
});

test('folding keeps two snapshots and the changes since the older one, across restarts', async () => {
  const disk = createMemoryFiles();
  let app;
  for (let count = 0; count < 200; count++) {
    app = count % 25 === 0 ? await openStore(disk) : app;
    await app.save(putQuotes(aQuote()));
    await app.idle();
  }
  const numbers = kind =>
    disk
      .paths()
      .filter(path => path.includes(kind))
      .map(path => Number(/\d+/.exec(path)));
  const [older] = numbers('snapshot');
  expect(numbers('snapshot')).toHaveLength(2);
  expect(numbers('change')[0]).toBe(older + 1);
  expect(numbers('change')).toHaveLength(200 - older);
  await expectToReopenAs(disk, app.store.get());
});

test('a save does not wait for a fold', async () => {
  const disk = createMemoryFiles();
  const { save, store, idle } = await openStore(disk);
  await save(heavyChange());
  await save(putQuotes(aQuote()));
  expect(disk.paths().filter(path => path.endsWith('snapshot.json'))).toEqual(
    [],
  );
  await idle();
  expect(disk.paths().join()).toContain('1-snapshot.json');
  await expectToReopenAs(disk, store.get());
});

test('deleting a book of 5,000 quotes is written in small parts, with progress', async () => {
  const disk = createMemoryFiles();
  const { save, store, idle } = await openStore(disk);
  const book = aBook();
  const quotes = Array.from({ length: 5000 }, () =>
    aQuote({ bookId: book.id }),
  );
  await save({ books: { put: [book] }, ...putQuotes(...quotes) });
  await idle();
  const append = jest.spyOn(disk, 'append');
  const progress = [];
  await store.commit(
    (notebook, context) =>
      removeBook(notebook, { id: book.id, quotes: 'delete' }, context),
    { onProgress: fraction => progress.push(fraction) },
  );
  await idle();

  const sizes = append.mock.calls.map(([, content]) => content.length);
  expect(Math.max(...sizes)).toBeLessThan(200000);
  expect(progress.length).toBeGreaterThan(5);
  expect(progress).toEqual([...progress].sort());
  await expectToReopenAs(disk, store.get());
});

test('a cancelled change leaves nothing behind', async () => {
  const disk = createMemoryFiles();
  const { save, store } = await openStore(disk);
  const stop = new AbortController();
  await expect(
    save(generated(), { signal: stop.signal, onProgress: () => stop.abort() }),
  ).rejects.toBeInstanceOf(Cancelled);
  expect(disk.paths()).toEqual([]);
  expect(store.get().quotes.size).toBe(0);
});

test('a save that a full disk refused never reappears', async () => {
  const files = withFaults(createMemoryFiles());
  const { save, store } = await openStore(files);
  files.arm('full', 0);
  await expect(
    save(putQuotes(aQuote({ text: 'refused' }))),
  ).rejects.toBeInstanceOf(DiskFullError);
  files.heal();
  await save(putQuotes(aQuote({ text: 'saved' })));

  expect(store.get().quotes.all()).toMatchObject([{ text: 'saved' }]);
  await expectToReopenAs(files, store.get());
});

test('erasing history leaves one file, even with a fold under way', async () => {
  const disk = createMemoryFiles();
  const { save, store, idle } = await openStore(disk);
  await save(heavyChange());
  const remove = store
    .get()
    .quotes.all()
    .map(quote => quote.id);
  await save({ quotes: { remove } }, { eraseHistory: true });
  await idle();

  expect(disk.paths()).toHaveLength(1);
  expect(await allTextOf(disk)).not.toContain('All is well');
  await save(putQuotes(aQuote()));
  await expectToReopenAs(disk, store.get());
});
