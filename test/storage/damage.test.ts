import fc from 'fast-check';
import { generateNotebook } from '../../dev/generateNotebook';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createNotebook } from '../../src/notebook/notebook';
import { wholeNotebook } from '../../src/services/storage/entries';
import { expectRulesHold } from '../support/invariants';
import { aBook, aQuote } from '../support/rows';
import { copyOf, KILLS, rewrite, textOf, withFaults } from './faultyFiles';
import { heavyChange, openStore, putQuotes, rowsOf } from './openStore';

const book = aBook();
const quote = aQuote({ bookId: book.id });
let original, notebook, disk, older, newest, bookChange;

const cutInHalf = text => text.slice(0, text.length / 2);
const unreadable = path => ({
  ...disk,
  read: (asked, range) =>
    asked.startsWith(path)
      ? Promise.reject(new Error('ENOENT'))
      : disk.read(asked, range),
});

beforeAll(async () => {
  original = createMemoryFiles();
  const { save, store, idle } = await openStore(original);
  await save(
    wholeNotebook(createNotebook(generateNotebook({ quotes: 100, seed: 5 }))),
  );
  for (let count = 0; count < 130; count++) {
    await save(putQuotes(aQuote()));
    await idle();
  }
  await save({ books: { put: [book] } });
  await save(putQuotes(quote));
  notebook = store.get();
  [older, newest] = original.paths().filter(path => path.includes('snapshot'));
  bookChange = original.paths().at(-2);
});

beforeEach(async () => {
  disk = await copyOf(original);
});

test.each([
  ['cut short', cutInHalf],
  ['empty', () => ''],
  ['all zeros', text => '\0'.repeat(text.length)],
  ['short of a line', text => text.replace(/\n.*/, '')],
  ['other JSON', () => '{"hello":\n[1,\nnull,\n2]}'],
  ['short of a field', text => text.replace('"tagIds"', '"tagIdz"')],
])(
  'a snapshot that is %s is made up for, kept, and told of once',
  async (_, spoil) => {
    await rewrite(disk, newest, spoil);
    const spoiled = await textOf(disk, newest);

    for (const told of [['storage.recovered'], []]) {
      const { store, damage } = await openStore(disk);
      expect(damage).toEqual(told);
      expect(rowsOf(store.get())).toEqual(rowsOf(notebook));
    }
    expect(await textOf(disk, `${newest}.damaged`)).toBe(spoiled);
  },
);

test('an unreadable snapshot is made up for too', async () => {
  const { store, damage } = await openStore(unreadable(newest));
  expect(damage).toEqual(['storage.recovered']);
  expect(rowsOf(store.get())).toEqual(rowsOf(notebook));
});

test.each([
  ['damaged', () => rewrite(disk, bookChange, cutInHalf)],
  ['missing', () => disk.remove(bookChange)],
])(
  'the changes after a %s one are kept, with no dangling id',
  async (_, spoil) => {
    await spoil();
    for (const told of [['storage.partlyRecovered'], []]) {
      const { store, damage } = await openStore(disk);
      expect(damage).toEqual(told);
      expect(store.get().quotes.size).toBe(notebook.quotes.size);
      expectRulesHold(store.get());
    }
  },
);

test('later folds never remove a damaged file, and erasing history does', async () => {
  await rewrite(disk, bookChange, cutInHalf);
  const { save, idle } = await openStore(disk);
  for (let fold = 0; fold < 3; fold++) {
    await save(heavyChange());
    await idle();
  }
  expect(disk.paths()[0]).toBe(`${bookChange}.damaged`);
  await save({}, { eraseHistory: true });
  expect(disk.paths()).toHaveLength(1);
});

test('two damaged snapshots fill each other’s gaps', async () => {
  await rewrite(disk, older, text => text.replace('"books"', '\xff\xff'));
  await rewrite(disk, newest, cutInHalf);
  const { store } = await openStore(disk);
  expect(rowsOf(store.get())).toEqual(rowsOf(notebook));
});

test('a folder that can’t be listed is not an empty notebook', async () => {
  const files = { ...disk, list: () => Promise.reject(new Error('ENOENT')) };
  await expect(openStore(files, { salvage: true })).rejects.toThrow(
    'storage.unreadable',
  );
});

test.each([
  ['storage.unreadable', () => unreadable(bookChange)],
  [
    'storage.newerVersion',
    () =>
      rewrite(disk, bookChange, text =>
        text.replace('"version":1', '"version":2'),
      ),
  ],
])(
  '%s touches nothing until the reader chooses to go on',
  async (key, spoil) => {
    const files = (await spoil()) ?? disk;
    const content = await textOf(disk, bookChange);
    await expect(openStore(files)).rejects.toThrow(key);
    expect(disk.paths()).toEqual(original.paths());

    const { store, damage } = await openStore(files, { salvage: true });
    expect(damage).toEqual(['storage.partlyRecovered']);
    expect(store.get().quotes.size).toBe(notebook.quotes.size);
    expect(await textOf(disk, `${bookChange}.damaged`)).toBe(content);
    expect((await openStore(files)).damage).toEqual([]);
  },
);

test('files with nothing readable in them are not an empty notebook', async () => {
  for (const path of disk.paths()) {
    await rewrite(disk, path, () => 'noise');
  }
  await expect(openStore(disk)).rejects.toThrow('storage.nothingRecovered');
  expect(disk.paths()).toEqual(original.paths());
});

test('a damaged notebook opens on a full disk, and saves once there is room', async () => {
  await rewrite(disk, bookChange, cutInHalf);
  disk.setDiskFull(true);
  const { save, store } = await openStore(disk);
  disk.setDiskFull(false);
  await save(putQuotes(aQuote()));

  const reopened = await openStore(disk);
  expect(reopened.damage).toEqual([]);
  expect(rowsOf(reopened.store.get())).toEqual(rowsOf(store.get()));
});

test.each(KILLS)(
  'a kill (%s) during a recovery loses nothing more',
  async kill => {
    const small = createMemoryFiles();
    const { save } = await openStore(small);
    await save({ books: { put: [book] }, ...putQuotes(quote, aQuote()) });
    await rewrite(small, small.paths()[0], text => text.replace('Emma', '\0'));

    for (let at = 0, struck = true; struck; at++) {
      const copy = await copyOf(small);
      const files = withFaults(copy);
      files.arm(kill, at);
      await openStore(files).catch(() => {});
      struck = files.struck;

      const { store } = await openStore(copy);
      expect(store.get().quotes.size).toBe(2);
      expectRulesHold(store.get());
    }
  },
);

test('whatever bytes are spoiled, the rules hold and the next start is quiet', async () => {
  const paths = [older, newest, ...original.paths().slice(-4)];
  const aBlot = fc.tuple(
    fc.constantFrom(...paths),
    fc.nat(100),
    fc.integer({ min: 1, max: 20000 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(aBlot, { minLength: 3 }), async blots => {
      const copy = await copyOf(original);
      for (const [path, percent, length] of blots) {
        await rewrite(copy, path, text => {
          const start = Math.floor((text.length * percent) / 100);
          return `${text.slice(0, start)}\0${text.slice(start + length)}`;
        });
      }
      const first = await openStore(copy);
      expectRulesHold(first.store.get());
      const second = await openStore(copy);
      expect(second.damage).toEqual([]);
      expect(rowsOf(second.store.get())).toEqual(rowsOf(first.store.get()));
    }),
    { seed: 7, numRuns: 20 },
  );
});
