import { aBook, aQuote } from '../support/rows';
import { aFileOf, contentOf, fixture, publishLibrary } from './support/files';
import { openApp } from './support/reader';

const CLIPPINGS = fixture('kindle-clippings.txt');
const aSheet = rows =>
  aFileOf(['Quote,Book,Author', ...rows].join('\n'), 'quotes.csv');

async function preview({ tap, pick }, file) {
  await tap('Settings', /^Import highlights/);
  await pick('Choose a file', file);
}

test('a file is previewed and imported, adds nothing the second time, and another import is undone', async () => {
  const app = await openApp();
  const { tap, pick, see, page } = app;
  await tap('Import highlights');
  await see(/copy My Clippings.txt/);
  await pick('Choose a file', CLIPPINGS);
  await see('The publisher’s clipping limit cost you 1 highlight.');
  await tap(/^5 records skipped/);
  await see('A bookmark, not a quote');
  await see('An earlier draft of a note');
  await tap('Close', 'Import 11 quotes');
  await see('Import complete');
  await page.getByLabel('New books: 8').waitFor();
  await tap('See my books', /^Candide/);
  await see('Il faut cultiver notre jardin.');
  const imported = await contentOf(app);
  expect(imported.quotes).toHaveLength(11);

  await preview(app, CLIPPINGS);
  await see('This file has nothing new for your notebook.');
  await page.getByLabel('Already there: 11').waitFor();

  await pick('Choose another file', fixture('goodreads.csv'));
  await tap('Import 3 books', 'Undo import');
  await see('Import undone');
  await pick('Choose a file', fixture('readwise.csv'));
  await tap(/^Import \d+ quotes/, 'Undo import');
  await see('Bring your highlights in');
  expect(await contentOf(app)).toEqual(imported);
});

test('a book that is left out can come later, and one that was deleted stays deleted', async () => {
  const app = await openApp();
  const { tap, see } = app;
  await preview(app, CLIPPINGS);
  await tap('Select none');
  expect(await app.control('Select a book to import').isDisabled()).toBe(true);
  await tap('Select all', /^Don Quijote/, 'Import 9 quotes', 'See my books');
  await tap(/^Candide/, 'More actions', 'Delete', 'Delete book and quotes');
  await see('Book deleted');

  await preview(app, CLIPPINGS);
  await app.page.getByLabel('Deleted before: 1').waitFor();
  await app.control(/^Don Quijote.*New book, 2 new$/).waitFor();
  await tap('Import 2 quotes');
  await see('Import complete');
  const { books, quotes } = await app.stored();
  expect(books.map(book => book.title)).not.toContain('Candide');
  expect(quotes).toHaveLength(10);
});

test('a refusal names its cause, and leaves the notebook and the preview as they were', async () => {
  const app = await openApp();
  const { tap, pick, see, page } = app;
  await preview(app, CLIPPINGS);
  await tap(/^Candide/);
  for (const [content, cause] of [
    ['Dear reader', /doesn’t know this kind of file/],
    ['', /This file is empty/],
    ['PK\x03\x04\x14\0', /a workbook or a ZIP archive/],
  ]) {
    await pick('Choose another file', aFileOf(content));
    await see(cause);
    await tap('OK');
  }
  await page.evaluate(() => device.setDiskFull(true));
  await tap('Import 10 quotes');
  await see(/out of space/);
  await page.evaluate(() => device.setDiskFull(false));
  expect(Object.values(await app.stored()).flat()).toEqual([]);
});

test('a live link that would show the new quotes is named, and nothing is saved without a yes', async () => {
  const app = await openApp({ quotes: [aQuote()] });
  const pageShows = await publishLibrary(app);
  await preview(app, CLIPPINGS);
  await app.see(/A live link would show what this file adds: Book club/);
  await app.tap('Import 11 quotes');
  await app.see(/adds to the page of this link: Book club/);
  await app.tap('Cancel');
  expect((await app.stored()).quotes).toHaveLength(1);

  await preview(app, CLIPPINGS);
  await app.tap('Import 11 quotes', 'Continue and share');
  await pageShows('Il faut cultiver notre jardin.');
});

test('missing covers are looked up only when asked for, and the search can be stopped', async () => {
  const app = await openApp({ books: [aBook({ author: 'Jane Austen' })] });
  const { tap, see, page, requests } = app;
  await preview(
    app,
    aSheet([
      'Fear is the mind-killer.,Dune,Frank Herbert',
      'Cultivons.,Candide,Voltaire',
    ]),
  );
  await tap('Import 2 quotes');
  await see('2 books have no cover');
  await see(/sends the titles to Open Library/);
  await page.evaluate(() => device.setOnline(false));
  await tap('Find covers');
  await see(/Covers need a connection/);
  expect(requests.filter(url => url.includes('/catalogue/'))).toEqual([]);

  await page.evaluate(() => device.setOnline(true));
  await page.route('**/catalogue/**', () => {});
  await tap('Find covers');
  await page.getByRole('progressbar').waitFor();
  await tap('Stop');
  await see(/You stopped the search/);

  await page.unroute('**/catalogue/**');
  await tap('Find covers');
  await see(/^1 cover found/);
  const { books } = await contentOf(app);
  expect(books.filter(book => book.cover)).toMatchObject([{ title: 'Dune' }]);
  expect(requests.join()).not.toMatch(/Emma/i);
});

test('a file of 2,000 books shows only the cards near the screen', async () => {
  const app = await openApp();
  const rows = Array.from(
    { length: 2000 },
    (_, n) => `Quote ${n},Book ${n},Anonymous\n,Book ${n},Anonymous,,extra`,
  );
  await preview(app, aSheet(rows));
  await app.tap(/^Book 1,/);
  await app.see('Import 1,999 quotes');
  expect(await app.page.getByRole('checkbox').count()).toBeLessThan(40);
  await app.tap(/^2,000 records skipped/);
  await app.see(/more cells than the header/);
  expect(await app.text(/more cells than the header/).count()).toBeLessThan(40);
});
