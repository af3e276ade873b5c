import { decode } from 'jpeg-js';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { plainSynopsis } from '../../src/api/openLibrarySynopsis';
import { textProblem } from '../../src/notebook/fields';
import { createNotebook } from '../../src/notebook/notebook';
import {
  saveCoverFile,
  sweepCoverFiles,
} from '../../src/services/covers/coverFiles';
import { Cancelled } from '../../src/utils/work';
import { aBook } from '../support/rows';
import { startShelf } from './shelf';

const titlesFor = async ({ covers }, typed) =>
  (await covers.search(typed)).candidates.map(({ title }) => title);
const pickFirst = async ({ covers }, typed) =>
  covers.details((await covers.search(typed)).candidates[0]);

describe('searching', () => {
  test('gives five covers from one request that names the app', async () => {
    const shelf = await startShelf();
    expect(await titlesFor(shelf, 'Dune')).toHaveLength(5);
    expect(shelf.requests).toHaveLength(1);
    expect(shelf.requests[0].url).toContain('/search.json?title=dune&limit=5');
    expect(shelf.requests[0].headers['user-agent']).toMatch(/^Frasario/);
  });

  test.each([
    ['en', 'Emma', ['Emma', 'Memoirs of Emma, Lady Hamilton']],
    ['es', 'Orgullo y prejuicio', ['Orgullo y prejuicio']],
    ['pt', 'cem anos de solidao', ['Cem anos de solidão']],
    ['pt', 'Quixote', ['Dom Quixote']],
  ])(
    'in %s for "%s" lists each book with a cover once',
    async (language, typed, titles) => {
      expect(await titlesFor(await startShelf({ language }), typed)).toEqual(
        titles,
      );
    },
  );

  test('sends a title as plain words', async () => {
    const { covers, requests } = await startShelf();
    await covers.search('Moby-Dick -NOT "Ahab\'s"\0\ud83d');
    const sent = new URLSearchParams(requests[1].url.split('?')[1]);
    expect(sent.get('q')).toBe("moby-dick not ahab's");
  });

  test.each(['No such book', 'It!', '???', 'Du'])(
    'finds none for "%s"',
    async typed => {
      const { covers } = await startShelf();
      expect(await covers.search(typed)).toEqual({ status: 'none' });
    },
  );

  test('needs a connection after an error, and sends nothing offline', async () => {
    const { covers, network, requests } = await startShelf({
      failing: /search/,
    });
    expect(await covers.search('Dune')).toEqual({ status: 'needsConnection' });
    network.setOnline(false);
    expect(await covers.search('Dune')).toEqual({ status: 'needsConnection' });
    expect(requests).toHaveLength(1);
  });

  test('keeps the first covers when filling up fails', async () => {
    expect(
      await titlesFor(await startShelf({ failing: /\?q=/ }), 'Emma'),
    ).toHaveLength(2);
  });

  test('neither sends nor answers a search that was aborted while waiting its turn', async () => {
    const { covers, requests } = await startShelf();
    await covers.search('Dune');
    const typing = new AbortController();
    const late = covers.search('Emma', typing.signal);
    typing.abort();
    await expect(late).rejects.toBeInstanceOf(Cancelled);
    expect(requests).toHaveLength(1);
  });
});

describe('picking a candidate', () => {
  test('caches its image and gives its author and a plain synopsis', async () => {
    const shelf = await startShelf();
    const { fields } = await pickFirst(shelf, 'Dune');
    expect(fields.author).toBe('Frank Herbert');
    expect(fields.synopsis).toMatch(/planet Arrakis, .*\n\n.* the Fremen\.$/);
    expect(fields.coverLocalPath).toMatch(/^covers\/[\da-f-]{36}\.jpg$/);
    const image = await shelf.documents.read(fields.coverLocalPath);
    expect(decode(Buffer.from(image, 'base64')).height).toBe(600);
  });

  test('follows a work that was merged into another', async () => {
    const { fields } = await pickFirst(await startShelf(), 'Walden');
    expect(fields.synopsis).toMatch(/^Two years/);
  });

  test('keeps the image when the synopsis fails', async () => {
    const shelf = await startShelf({ failing: /works/ });
    const { fields } = await pickFirst(shelf, 'Dune');
    expect(shelf.documents.paths()).toEqual([fields.coverLocalPath]);
  });

  test.each([
    ['Middlemarch', 'needsConnection'],
    ['Dune', 'diskFull'],
  ])(
    'keeps the synopsis of %s when the image fails with %s',
    async (title, failure) => {
      const shelf = await startShelf();
      shelf.documents.setDiskFull(failure === 'diskFull');
      const { fields, coverFailure } = await pickFirst(shelf, title);
      expect(coverFailure).toBe(failure);
      expect(fields.synopsis).toBeDefined();
      expect(fields.coverUrl).toBeUndefined();
      expect(shelf.documents.paths()).toEqual([]);
    },
  );
});

test.each([
  [undefined, undefined],
  [{ type: '/type/text', value: 'A _fine_ <i>tale</i>.' }, 'A fine tale.'],
  ['See [Emma][1].\n\n[1]: https://example.org\n[2]: /works', 'See Emma.'],
  ['A tale. ([Source](https://example.org/Dune_(novel)))', 'A tale.'],
])('the description %j reads as %j', (description, text) => {
  expect(plainSynopsis(description)).toBe(text);
});

test('an endless description still fits a book', () => {
  const synopsis = plainSynopsis('e\u0301😀'.repeat(9000));
  expect(synopsis).toMatch(/…$/);
  expect(textProblem('synopsis', synopsis)).toBeUndefined();
});

test('a sweep removes only the files that nothing needs', async () => {
  const documents = createMemoryFiles();
  const cannotTell = jest.fn(() => Promise.reject(new Error('EIO')));
  await sweepCoverFiles(documents, createNotebook(), cannotTell);
  expect(cannotTell).not.toHaveBeenCalled();
  const save = () =>
    saveCoverFile(documents, { content: 'AAAA', extension: 'png' });
  const [shelved, trashed, extra] = await Promise.all([
    save(),
    save(),
    save(),
    save(),
  ]);
  const notebook = createNotebook({
    books: [aBook({ coverLocalPath: shelved }), aBook()],
    trash: [
      { id: 'book', book: aBook({ coverLocalPath: trashed }) },
      { id: 'list' },
    ],
  });
  const all = documents.paths();
  await sweepCoverFiles(documents, notebook, cannotTell);
  expect(documents.paths()).toEqual(all);
  await sweepCoverFiles(documents, notebook, async () => [extra]);
  expect(documents.paths()).toEqual([shelved, trashed, extra].sort());
});
