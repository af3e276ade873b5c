import { charactersToCopy } from '../../src/notebook/books';
import { charactersNamedIn, namesakeInSeries } from '../../src/notebook/cast';
import { inReadingOrder, sortBooks } from '../../src/notebook/order';
import { pageSpan } from '../../src/notebook/pages';
import { aBook, aCharacter, aQuote } from '../support/rows';
import { openNotebook } from './support';

const first = aBook({ seriesName: 'Saga', seriesNumber: 1 });
const second = aBook({ seriesName: 'saga', seriesNumber: 2 });
const alone = aBook();
const ana = aCharacter({
  bookIds: [first.id, second.id],
  notes: 'The narrator',
});
const inFirst = aQuote({
  bookId: first.id,
  characterIds: [ana.id],
  page: '90',
});
const inSecond = aQuote({
  bookId: second.id,
  characterIds: [ana.id],
  page: '3',
});
const open = (...others) =>
  openNotebook({
    books: [first, second, alone],
    characters: [ana, ...others],
    quotes: [inFirst, inSecond],
  });

test('a character is only in several books when they share a series', async () => {
  const app = await open();
  await expect(
    app.saveCharacter({ ...ana, bookIds: [first.id, alone.id] }),
  ).rejects.toMatchObject({
    key: 'common.errors.needSameSeries',
  });
});

test('a book that leaves its series gets its own copy of a shared character', async () => {
  const app = await open();
  expect(
    charactersToCopy(app.get(), { ...first, seriesName: ' SAGA ' }),
  ).toEqual([]);
  await app.saveBook({ ...first, seriesName: '' });
  const { characters, quotes } = app.get();
  const [copy] = characters.getMany(quotes.get(inFirst.id).characterIds);
  expect(copy).toMatchObject({
    name: 'Ana',
    notes: 'The narrator',
    bookIds: [first.id],
  });
  expect(characters.get(ana.id).bookIds).toEqual([second.id]);
  expect(quotes.get(inSecond.id)).toEqual(inSecond);
});

test('renaming a series keeps its cast together', async () => {
  const app = await open();
  await app.renameSeries({ from: 'saga', to: 'Epic' });
  expect(
    app
      .get()
      .books.getMany(ana.bookIds)
      .map(book => book.seriesName),
  ).toEqual(['Epic', 'Epic']);
  expect(app.get().characters.all()).toEqual([ana]);
});

test('a merge keeps the books, notes and names of both, within one series', async () => {
  const anita = aCharacter({
    name: 'Anita',
    role: 'protagonist',
    bookIds: [second.id],
    notes: 'As a child',
  });
  const stranger = aCharacter({ bookIds: [alone.id] });
  const app = await open(anita, stranger);
  await expect(
    app.mergeCharacters({ keptId: ana.id, duplicateId: stranger.id }),
  ).rejects.toMatchObject({
    key: 'common.errors.needSameSeries',
  });
  await app.mergeCharacters({ keptId: anita.id, duplicateId: ana.id });
  expect(app.get().characters.get(anita.id)).toMatchObject({
    otherNames: ['Ana'],
    role: 'protagonist',
    notes: 'As a child\n\nThe narrator',
    bookIds: [second.id, first.id],
  });
  expect(app.get().characters.has(ana.id)).toBe(false);
  expect(app.get().quotes.get(inFirst.id).characterIds).toEqual([anita.id]);
});

test('a namesake is found by any name, only within the series', async () => {
  const jose = aCharacter({
    name: 'José',
    otherNames: ['Pepe'],
    bookIds: [first.id],
  });
  const notebook = (await open(jose)).get();
  expect(namesakeInSeries(notebook, second.id, ' jose')).toEqual(jose);
  expect(namesakeInSeries(notebook, second.id, 'PEPE')).toEqual(jose);
  expect(namesakeInSeries(notebook, alone.id, 'José')).toBeUndefined();
});

test.each([
  ['“Come, Watson!” cried Holmes.', ['Sherlock Holmes', 'Dr. John Watson']],
  ['Mr. Bennet made no answer.', ['Mr. Bennet']],
  ['The Bennet girls were out.', []],
  ['There is always hope, and a banana.', []],
  ['贾宝玉笑道', ['宝玉']],
])('%s names %j', (text, expected) => {
  const cast = [
    'Sherlock Holmes',
    'Dr. John Watson',
    'Mr. Bennet',
    'Jane Bennet',
    'Jefferson Hope',
    'Ana',
    'The King',
    '宝玉',
  ];
  const named = charactersNamedIn(
    text,
    cast.map(name => aCharacter({ name })),
  );
  expect(named.map(({ name }) => name)).toEqual(expected);
});

test('quotes run by volume, then by page, with the pageless and the bookless last', async () => {
  const [preface, early, pageless] = ['xiv', 'p. 12-13', undefined].map(page =>
    aQuote({ bookId: first.id, page }),
  );
  const bookless = aQuote({ page: '1' });
  const order = [preface, early, inFirst, pageless, inSecond, bookless];
  expect(inReadingOrder((await open()).get(), order.toReversed())).toEqual(
    order,
  );
});

test.each([
  ['12', { first: 12, last: 12 }],
  ['pág. 1.201–1.203', { first: 1201, last: 1203 }],
  ['1201-2', { first: 1201, last: 1202 }],
  ['198-02', { first: 198, last: 202 }],
  ['98-103', { first: 98, last: 103 }],
  ['ch. 3', undefined],
  ['45%', undefined],
  ['3.14', undefined],
])('the page %s is read as %j', (page, span) => {
  expect(pageSpan(page)).toEqual(span);
});

test('books sort as the language does, with no author last', () => {
  const books = ['Ñandú', '¿Oyes?', 'Nube', 'Álamo 10', 'Álamo 9'].map(title =>
    aBook({ title }),
  );
  const titles = (...args) => sortBooks(books, ...args).map(book => book.title);
  expect(titles('title', 'es')).toEqual([
    'Álamo 9',
    'Álamo 10',
    'Nube',
    'Ñandú',
    '¿Oyes?',
  ]);
  expect(titles('title', 'en').slice(2, 4)).toEqual(['Ñandú', 'Nube']);
  books[1].author = 'Unamuno';
  expect(titles('author', 'es')[0]).toBe('¿Oyes?');
});
