import jpeg from 'jpeg-js';
import { aBook } from '../support/rows';
import { eventually, openApp } from './support/reader';

async function typeNewBook(app, title) {
  await app.tap('Library', 'New book');
  await app.field('Title').pressSequentially(title);
}

async function savedBook(app) {
  await app.tap('Save');
  await app.see('Book saved');
  return (await app.stored()).books[0];
}

test('acceptance 3, cover lookup: up to five covers, and a pick fills the synopsis', async () => {
  const app = await openApp();
  await typeNewBook(app, 'Dune');
  await app.tap(/^Cover 1:/);
  expect(await app.control(/^Cover \d/).count()).toBe(5);
  await eventually(async () =>
    expect(await app.field('Synopsis').inputValue()).not.toBe(''),
  );
  expect(await savedBook(app)).toMatchObject({
    author: 'Frank Herbert',
    coverLocalPath: expect.stringMatching(/^covers\//),
  });

  await app.page.context().setOffline(true);
  await app.tap('Library');
  const cover = app.control(/^Dune/).locator('img');
  await eventually(async () =>
    expect(await cover.evaluate(image => image.naturalWidth)).toBeGreaterThan(
      0,
    ),
  );
});

test('acceptance 4, cover lookup offline: it says so, and the book saves without one', async () => {
  const app = await openApp();
  await app.page.context().setOffline(true);
  await typeNewBook(app, 'Dune');
  await app.see('Covers need a connection');
  const book = await savedBook(app);
  expect([book.title, book.coverLocalPath]).toEqual(['Dune', undefined]);
});

test('a saved book is looked up only on request, and a pick leaves its author alone', async () => {
  const app = await openApp({
    books: [aBook({ title: 'Dune', author: 'F. Herbert' })],
  });
  await app.tap('Library', /^Dune/, 'Edit');
  await app.control('Find covers').waitFor();
  expect(app.requests.filter(url => url.includes('/catalogue'))).toEqual([]);
  await app.tap('Find covers', /^Cover 1:/);
  expect(await savedBook(app)).toMatchObject({
    author: 'F. Herbert',
    coverLocalPath: expect.any(String),
  });
  await app.tap('Library', /^Dune/, 'Edit', 'No cover');
  expect((await savedBook(app)).coverLocalPath).toBeUndefined();
});

test('a title with no covers says so, and takes a photo, scaled down', async () => {
  const app = await openApp();
  await typeNewBook(app, 'Zzyzx');
  await app.see('No covers found');
  const buffer = jpeg.encode({
    width: 1200,
    height: 1800,
    data: Buffer.alloc(1200 * 1800 * 4, 99),
  }).data;
  await app.pick('Choose a photo', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  const photo = app.page.locator('#phone img');
  await eventually(async () =>
    expect(await photo.evaluate(image => image.naturalHeight)).toBe(900),
  );
  expect((await savedBook(app)).coverLocalPath).toMatch(/^covers\//);
});

test('missing covers can be found from Settings', async () => {
  const app = await openApp({ books: [aBook({ author: 'Jane Austen' })] });
  await app.tap('Settings', 'Find missing covers', 'Find covers');
  await app.see('1 cover found');
  await app.tap('Close');
  await app.seeNo('Find missing covers');
});
