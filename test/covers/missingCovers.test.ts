import { sureMatch } from '../../src/services/covers/sureMatch';
import { idsOf } from '../../src/utils/arrays';
import { aBook } from '../support/rows';
import { startShelf } from './shelf';

const dune = (fields = {}) =>
  aBook({ title: 'Dune', author: 'Herbert, Frank', ...fields });

test('sure matches get a cover, and the reader’s own words stay', async () => {
  const books = [
    dune({ title: 'DUNE (Dune Chronicles, #1)' }),
    dune({ synopsis: 'Mine' }),
    dune({ author: 'Jane Austen' }),
    dune({ author: undefined }),
    dune({ coverLocalPath: 'covers/mine.jpg' }),
  ];
  const { covers, store } = await startShelf({ books });
  const ids = idsOf(books);
  const onProgress = jest.fn();
  expect(covers.countMissing(ids)).toBe(3);
  expect(await covers.findMissing(ids, { onProgress })).toEqual({
    found: 2,
    ending: 'finished',
  });
  const [bare, written, ...others] = store.get().books.getMany(ids);
  expect(bare.synopsis).toContain('Arrakis');
  expect(written).toMatchObject({
    ...books[1],
    coverLocalPath: expect.any(String),
  });
  expect(others).toEqual(books.slice(2));
  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
});

test('a cover that the reader picks meanwhile wins, and a deleted book stays deleted', async () => {
  const books = [dune(), dune()];
  const { covers, store } = await startShelf({ books });
  const job = covers.findMissing(idsOf(books));
  const own = { ...books[0], coverLocalPath: 'covers/mine.jpg' };
  await store.commit(() => ({ books: { put: [own], remove: [books[1].id] } }));
  expect(await job).toEqual({ found: 0, ending: 'finished' });
  expect(store.get().books.all()).toEqual([own]);
});

test('stopping keeps what was found', async () => {
  const books = [dune(), dune()];
  const { covers } = await startShelf({ books });
  const stop = new AbortController();
  const options = { signal: stop.signal, onProgress: () => stop.abort() };
  expect(await covers.findMissing(idsOf(books), options)).toEqual({
    found: 1,
    ending: 'stopped',
  });
});

test.each([/search/, /\.jpg/])(
  'it gives up when %s keeps failing',
  async failing => {
    const books = Array.from({ length: 20 }, () => dune());
    const { covers, requests } = await startShelf({ books, failing });
    expect(await covers.findMissing(idsOf(books))).toEqual({
      found: 0,
      ending: 'needsConnection',
    });
    expect(requests.filter(({ url }) => failing.test(url))).toHaveLength(3);
  },
);

test('it ends at a full disk', async () => {
  const books = [dune(), dune()];
  const { covers, documents } = await startShelf({ books });
  documents.setDiskFull(true);
  expect(await covers.findMissing(idsOf(books))).toEqual({
    found: 0,
    ending: 'diskFull',
  });
});

test.each([
  ['Walden; or, Life in the Woods', true],
  ['Walden (Illustrated) [Classics]', true],
  ['Walden (Volume 2)', false],
  ['Walden: A Study Guide', false],
  ['Walden Two', false],
])('"%s" is surely Walden: %s', (title, sure) => {
  const walden = {
    title: 'Walden',
    subtitle: 'or, Life in the Woods',
    authors: ['Henry David Thoreau'],
  };
  expect(sureMatch({ title, author: 'H. D. Thoreau' }, [walden])).toBe(
    sure ? walden : undefined,
  );
});
