import { aBook, aList, aQuote } from '../support/rows';
import { shared } from './support/files';
import { openApp } from './support/reader';

const casmurro = aBook({ title: 'Dom Casmurro', author: 'Machado de Assis' });
const emma = aBook({ author: 'Jane Austen' });
const NOTEBOOK = {
  books: [casmurro, emma, aBook({ title: 'Unread' })],
  lists: [aList({ bookIds: [emma.id] })],
  quotes: [
    aQuote({
      bookId: casmurro.id,
      text: 'Olhos de cigana oblíqua e dissimulada.',
      page: '25',
      comment: '=1+1',
    }),
    aQuote({ bookId: emma.id, text: 'Badly done, indeed!', favorite: true }),
  ],
};

test('a book and a list each go out as Markdown with only their own quotes', async () => {
  const app = await openApp(NOTEBOOK);
  const asMarkdown = ['More actions', 'Export quotes', /^Markdown/];
  const book = await shared(app, 'Library', /^Dom Casmurro/, ...asMarkdown);
  expect(book.name).toBe('Dom Casmurro.md');
  expect(book.text).toContain('> Olhos de cigana oblíqua');
  expect(book.text).not.toContain('Badly done');

  const list = await shared(app, 'Back', 'Lists', /^Classics/, ...asMarkdown);
  expect(list.name).toBe('Classics.md');
  expect(list.text).toContain('> Badly done');
  expect(list.text).not.toContain('Olhos');

  await app.tap('Back', 'Books', /^Unread/, 'More actions', 'Export quotes');
  await app.see('There is nothing to export yet.');
});

test('everything goes out as CSV, and comes back on a phone that had nothing to export', async () => {
  const file = await shared(
    await openApp(NOTEBOOK),
    'Settings',
    /^Export quotes/,
    /^CSV/,
  );
  expect(file.name).toBe('My quotes.csv');
  expect(file.text).not.toMatch(/,"?=1\+1/);

  const other = await openApp();
  await other.tap('Settings', /^Export quotes/);
  await other.see('There is nothing to export yet.');
  await other.tap(/^Import highlights/);
  await other.pick('Choose a file', file.path);
  await other.tap('Import 2 quotes');
  await other.see('Import complete');
  const { books, quotes } = await other.stored();
  const words = rows =>
    new Set(
      rows.map(({ text, page, comment, favorite }) => ({
        text,
        page,
        comment,
        favorite,
      })),
    );
  expect(words(quotes)).toEqual(words(NOTEBOOK.quotes));
  expect(books).toHaveLength(3);
});
