import {
  createMemoryFiles,
  createPickedFile,
} from '../../dev/standIns/memoryFiles';
import { createMovableClock } from '../../dev/standIns/movableClock';
import { createActions } from '../../src/services/actions';
import { createExporter } from '../../src/services/exporting';
import { createImporter } from '../../src/services/importing';
import { createJsonRepository } from '../../src/services/storage/jsonRepository';
import { createStore } from '../../src/services/store';
import { DiskFullError } from '../../src/types/files';
import { Cancelled } from '../../src/utils/work';
import { highlight, sample } from './support';

const LARGE = Array.from({ length: 1000 }, (_, at) =>
  highlight(at + 1, `Passage ${at}`),
).join('');
const EVERYTHING = { of: 'everything' };

async function openApp(documents = createMemoryFiles(), locale = 'en-US') {
  const clock = createMovableClock(new Date('2026-03-10T12:00'));
  const repository = createJsonRepository(documents);
  const store = createStore(
    (await repository.open()).notebook,
    repository,
    clock,
  );
  const caches = createMemoryFiles();
  const shared = [];
  const shareSheet = {
    async shareFiles([path], mimeType) {
      shared.push({
        path,
        mimeType,
        text: Buffer.from(await caches.read(path), 'base64').toString(),
      });
      return true;
    },
  };
  const core = {
    platform: { clock, caches, shareSheet, deviceLanguages: [locale] },
    settings: { get: () => ({ language: locale.slice(0, 2) }) },
    store,
  };
  const importer = createImporter(core);
  const preview = (text, options?) =>
    importer.preview(createPickedFile('file', text), options);
  const bring = async (text, options?) =>
    importer.save({ plan: await preview(text) }, options);
  return {
    documents,
    caches,
    store,
    shared,
    importer,
    preview,
    bring,
    exporter: createExporter(core),
  };
}

const sizes = ({ store }) =>
  ['books', 'quotes', 'tags', 'imports'].map(table => store.get()[table].size);

test('saves the books that were not left out, and an undo lets them come again', async () => {
  const app = await openApp();
  const plan = await app.preview(sample('readwise.csv'));
  expect(sizes(app)).toEqual([0, 0, 0, 0]);
  const receipt = await app.importer.save({
    plan,
    leftOut: new Set([plan.books[0].key]),
  });
  expect(sizes(await openApp(app.documents))).toEqual([2, 2, 2, 2]);
  await createActions(app.store).undo(receipt);
  expect(sizes(app)).toEqual([0, 0, 0, 0]);
  await Promise.all([app.importer.save({ plan }), app.importer.save({ plan })]);
  expect(sizes(app)).toEqual([3, 3, 3, 3]);
});

test('refuses a file past the limit without reading it', async () => {
  const file = { size: 65 * 1024 * 1024, read: jest.fn() };
  await expect((await openApp()).importer.preview(file)).rejects.toThrow(
    'importing.errors.tooLarge',
  );
  expect(file.read).not.toHaveBeenCalled();
});

test.each(['preview', 'bring'])(
  '%s reports progress, and a cancel changes nothing',
  async step => {
    const app = await openApp();
    const stop = new AbortController();
    await expect(
      app[step](LARGE, { signal: stop.signal, onProgress: () => stop.abort() }),
    ).rejects.toThrow(Cancelled);
    expect(sizes(app)).toEqual([0, 0, 0, 0]);
    expect(sizes(await openApp(app.documents))).toEqual([0, 0, 0, 0]);
  },
);

test('a full disk changes nothing, and a retry brings everything', async () => {
  const app = await openApp();
  app.documents.setDiskFull(true);
  await expect(app.bring(LARGE)).rejects.toThrow(DiskFullError);
  expect(sizes(app)).toEqual([0, 0, 0, 0]);
  app.documents.setDiskFull(false);
  await app.bring(LARGE);
  expect(sizes(await openApp(app.documents))).toEqual([1, 1000, 0, 1]);
});

test('a kill at any write of the save leaves all of the import or none', async () => {
  const outcomes = [];
  for (let saved = false; !saved; ) {
    const disk = createMemoryFiles();
    let writesLeft = Infinity;
    let onKilled;
    const killed = new Promise(resolve => (onKilled = () => resolve(false)));
    const mortal =
      write =>
      (...args) =>
        writesLeft-- > 0 ? write(...args) : new Promise(onKilled);
    const app = await openApp({
      ...disk,
      write: mortal(disk.write),
      append: mortal(disk.append),
      move: mortal(disk.move),
    });
    writesLeft = outcomes.length;
    saved = await Promise.race([app.bring(LARGE).then(() => true), killed]);
    outcomes.push(sizes(await openApp(disk)).join());
  }
  expect(outcomes.length).toBeGreaterThan(2);
  expect([...new Set(outcomes)]).toEqual(['0,0,0,0', '1,1000,0,1']);
});

test('shares a book as Markdown in which its words stay words', async () => {
  const app = await openApp();
  await app.bring(`Quote,Book,Author,Rating,Page,Tags,Comment,Favorite
"# Tyger <b>,\n1. *bright*",Songs: I/II,William Blake,4,42,fire,[see](x),yes
Simplify,Walden,,,,,,`);
  const { id } = app.store
    .get()
    .books.all()
    .find(book => book.rating);
  await app.exporter.share({ of: 'book', id }, 'markdown');
  const text = [
    '# Songs: I/II',
    'William Blake · ★★★★☆',
    '> \\# Tyger \\<b\\>,  \n> 1\\. \\*bright\\*',
    '♥ · Phrase · p. 42 · fire · 2026-03-10',
    '**Comment:** \\[see\\](x)\n\n',
  ].join('\n\n');
  expect(app.shared).toEqual([
    { path: 'exports/Songs I II.md', mimeType: 'text/markdown', text },
  ]);
});

test("shares a list as the CSV that the region's spreadsheets open", async () => {
  const app = await openApp(undefined, 'pt-BR');
  await app.bring(sample('goodreads.csv'));
  const { id } = app.store
    .get()
    .lists.all()
    .find(list => list.name === 'mystery');
  await app.exporter.share({ of: 'list', id }, 'csv');
  expect(app.shared[0].text).toMatch(
    /^\ufeff"Citação";"Livro";.*\r\n;"A Study in Scarlet";[^\r]*\r\n$/,
  );
});

test('writes a long export whole, and shares nothing that it could not finish', async () => {
  const app = await openApp();
  await expect(app.exporter.share(EVERYTHING, 'csv')).rejects.toThrow(
    'exporting.errors.nothing',
  );
  await app.bring(LARGE);
  await app.exporter.share(EVERYTHING, 'csv');
  expect((await app.preview(app.shared[0].text)).books[0].quotes.present).toBe(
    1000,
  );
  const onProgress = () => app.caches.setDiskFull(true);
  await expect(
    app.exporter.share(EVERYTHING, 'csv', { onProgress }),
  ).rejects.toThrow(DiskFullError);
  expect([app.shared.length, app.caches.paths()]).toEqual([1, []]);
});
