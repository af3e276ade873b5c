import { aBook, aCharacter, aQuote } from '../support/rows';
import { labelsFromTop, openApp } from './support/reader';

const first = aBook({ title: 'Zenith', seriesName: 'Saga', seriesNumber: 1 });
const second = aBook({
  title: 'Aftermath',
  seriesName: 'saga',
  seriesNumber: 2,
});
const ana = aCharacter({
  name: 'Ana Ozores',
  otherNames: ['La Regenta'],
  bookIds: [first.id],
});
const saga = {
  books: [first, second],
  characters: [ana, aCharacter({ name: 'Fermín', bookIds: [second.id] })],
  quotes: [
    aQuote({
      text: 'Said late',
      page: '300',
      bookId: first.id,
      characterIds: [ana.id],
    }),
  ],
};

test('acceptance 6, shared character: one page lists both books of the series', async () => {
  const app = await openApp();
  await app.tap('Library');
  for (const title of ['One', 'Two']) {
    await app.tap('New book');
    await app.fill('Title', title);
    await app.fill('Series', 'S');
    await app.tap('Save');
  }
  await app.tap('One', 'New character');
  await app.fill('Name', 'Ana');
  await app.tap('Save', 'Ana', 'Link to another book', 'Two');
  await app.page.getByRole('button', { name: 'Two' }).waitFor();
  expect(await labelsFromTop(app.control(/^(One|Two)$/))).toEqual([
    'One',
    'Two',
  ]);
  expect((await app.stored()).characters).toHaveLength(1);
});

test('a series shows its books and cast, and the editor links and suggests its characters', async () => {
  const app = await openApp(saga);
  await app.tap('Library', 'Aftermath', 'Add quote');
  await app.fill('Quote', 'Said to Fermín');
  await app.fill('Page', '2');
  await app.tap('Add Fermín, named in the text');
  await app.enter('Characters', 'la regenta');
  await app.tap('Link Ana Ozores', 'Save', /^saga ·/);
  await app.see('Cast');
  expect(await labelsFromTop(app.control(/, /))).toEqual([
    'Zenith',
    'Aftermath',
    'Ana Ozores',
    'Fermín',
  ]);
  await app.tap(/^Ana Ozores/);
  await app.see('Said to Fermín');
  expect(await labelsFromTop(app.control(/^Said/))).toEqual([
    'Said late',
    'Said to Fermín',
  ]);
});

test('a book that leaves its series is told of its copies first', async () => {
  const app = await openApp({
    ...saga,
    characters: [{ ...ana, bookIds: [first.id, second.id] }],
  });
  await app.tap('Library', 'Zenith', 'Edit');
  await app.fill('Series', '');
  await app.tap('Save');
  await app.see('its own copy of the characters that it shares (Ana Ozores)');
  await app.tap('Leave the series');
  await app.see('Book saved');
  expect(
    (await app.stored()).characters.map(({ bookIds }) => bookIds.length),
  ).toEqual([1, 1]);
});

test('characters merge within a series, with Undo, and not across', async () => {
  const elsewhere = aBook();
  const app = await openApp({
    ...saga,
    books: [...saga.books, elsewhere],
    characters: [
      ...saga.characters,
      aCharacter({ name: 'Harriet', bookIds: [elsewhere.id] }),
    ],
  });
  const mergeWith = name =>
    app.tap('More actions', 'Merge with another character', name);
  await app.tap('Library', 'Aftermath', 'Fermín');
  await mergeWith(/^Harriet/);
  await app.see('Give the books the same series name first');
  await app.tap('OK');
  await mergeWith(/^Ana Ozores/);
  await app.tap('Merge');
  await app.see('Said late');
  await app.tap('Undo');
  await app.see('Undone');
  expect((await app.stored()).characters).toContainEqual(ana);
});

test('a character named before the book is chosen joins it, and a mistyped one is never made', async () => {
  const app = await openApp({ books: [first] });
  await app.tap('Add quote');
  await app.fill('Quote', 'Call me Ishmael.');
  await app.enter('Characters', 'Ishmale');
  await app.enter('Characters', 'Ishmael');
  await app.tap('Remove Ishmale', /^Book:/, 'Zenith', 'Save');
  await app.see('Quote saved');
  expect((await app.stored()).characters).toMatchObject([
    { name: 'Ishmael', bookIds: [first.id] },
  ]);
});

test('the Book Editor offers a series that exists', async () => {
  const app = await openApp({ books: [first] });
  await app.tap('Library', 'New book');
  await app.fill('Series', 'sa');
  await app.tap('Saga');
  expect(await app.field('Series').inputValue()).toBe('Saga');
});
