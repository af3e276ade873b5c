import { aBook, aCharacter, aList, aQuote, aTag } from '../support/rows';
import { eventually, labelsFromTop, openApp } from './support/reader';

const emma = aBook({ author: 'Jane Austen' });
const walden = aBook({ title: 'Walden', author: 'Henry David Thoreau' });
const books = [emma, walden];
const hope = aTag();
const ana = aCharacter({ bookIds: [emma.id] });
const full = {
  books,
  tags: [hope],
  characters: [ana],
  lists: [aList({ bookIds: [emma.id, walden.id] })],
  quotes: [
    aQuote({
      text: 'Line thirty',
      page: '30',
      bookId: emma.id,
      tagIds: [hope.id],
      characterIds: [ana.id],
    }),
    aQuote({ text: 'Line four', page: '4', kind: 'verse', bookId: emma.id }),
    aQuote({
      text: 'Line hundred',
      page: '100',
      kind: 'idea',
      bookId: emma.id,
    }),
  ],
};

const expectOrder = (app, pattern, starts) =>
  eventually(async () =>
    expect(await labelsFromTop(app.control(pattern))).toEqual(starts),
  );
const BOOKS = /^(Emma|Walden)/;

async function expectWhole(app) {
  const stored = await app.stored();
  const timeless = rows =>
    new Set(rows.map(row => ({ ...row, updatedAt: 0, lastShownAt: 0 })));
  for (const table of Object.keys(full)) {
    expect(timeless(stored[table])).toEqual(timeless(full[table]));
  }
}

test('the library sorts and filters', async () => {
  const app = await openApp({ books });
  await app.tap('Library');
  await expectOrder(app, BOOKS, ['Emma', 'Walden']);
  await app.tap('Sort books', 'Author');
  await expectOrder(app, BOOKS, ['Walden', 'Emma']);
  await app.fill('Filter books', 'austen');
  await expectOrder(app, BOOKS, ['Emma']);
});

test('a list is made, filled, reordered without dragging, and renamed', async () => {
  const app = await openApp({ books });
  await app.tap('Library', 'Lists', 'New list');
  await app.enter('List name', 'Winter');
  await app.tap('Winter, 0 books', 'Add books', /^Emma/, /^Walden/, 'Done');
  await app.tap('Move or remove Walden', 'Move up');
  await expectOrder(app, BOOKS, ['Walden', 'Emma']);
  await app.tap('More actions', 'Rename');
  await app.enter('List name', 'Spring');
  await app.tap('Move or remove Emma', 'Remove from list');
  await app.see('Removed from the list');
  expect((await app.stored()).lists).toMatchObject([
    { name: 'Spring', bookIds: [walden.id] },
  ]);
});

test('a book is dragged to its place in a list', async () => {
  const app = await openApp(full);
  await app.tap('Library', 'Lists', 'Classics');
  const { x, y, height } = await app.control('Emma').boundingBox();
  const { mouse } = app.page;
  await mouse.move(x + 100, y + 20);
  await mouse.down();
  // The gesture starts with a long press.
  await app.page.waitForTimeout(1200);
  await mouse.move(x + 100, y + 40 + height, { steps: 12 });
  await mouse.up();
  await expectOrder(app, BOOKS, ['Walden', 'Emma']);
  await app.tap('Move or remove Walden');
  await app.see('Move down');
});

test('each delete can be undone at once', async () => {
  const app = await openApp(full);
  await app.tap(
    'Library',
    /^Emma/,
    'More actions',
    'Delete',
    'Delete book, keep quotes',
  );
  await app.control('No book, 3 quotes').waitFor();
  await app.tap('Undo', /^Emma/, 'Line thirty', 'Delete', 'Delete', 'Undo');
  await app.tap('Ana', 'More actions', 'Delete', 'Delete', 'Undo');
  await app.tap('Classics', 'More actions', 'Delete', 'Delete', 'Undo');
  await app.see('Undone');
  await expectWhole(app);
});

test('deleted things wait in Recently deleted, come back with their links, and go after 30 days', async () => {
  const app = await openApp(full);
  const deleteEmma = async () => {
    await app.tap(
      'Library',
      /^Emma/,
      'More actions',
      'Delete',
      'Delete book and quotes',
    );
    await app.see('Book deleted');
    await app.restart();
    await app.see('Save your first quote');
    await app.tap('Settings', 'Recently deleted');
    await app.see('Book · 3 quotes · 30 days left');
  };
  await deleteEmma();
  await app.tap('Restore');
  await app.see('Nothing has been deleted');
  await expectWhole(app);
  await deleteEmma();
  await app.page.evaluate(() => device.moveDate(31));
  await app.see('Nothing has been deleted');
});

test('several quotes are tagged, given a kind, moved or deleted as one change', async () => {
  const app = await openApp(full);
  const withTwo = (...taps) =>
    app.tap('Select quotes', 'Line four', 'Line thirty', ...taps);
  await app.tap('Library', /^Emma/);
  await expectOrder(app, /^Line/, ['Line thirty', 'Line hundred', 'Line four']);
  await app.tap('By page');
  await expectOrder(app, /^Line/, ['Line four', 'Line thirty', 'Line hundred']);
  await withTwo('Delete', 'Delete');
  await expectOrder(app, /^Line/, ['Line hundred']);
  await app.tap('Undo');
  await withTwo('Tag', 'Add hope', 'Save');
  await withTwo('Set kind', 'Dialogue');
  await withTwo('Move', /^Walden/, 'Change book');
  await app.see('2 quotes moved');
  const moved = { kind: 'dialogue', tagIds: [hope.id], characterIds: [] };
  expect(
    (await app.stored()).quotes.filter(quote => quote.bookId === walden.id),
  ).toMatchObject([moved, moved]);
});

test('with 50,000 quotes, lists mount only the rows near the screen', async () => {
  const app = await openApp();
  await app.page.evaluate(() => device.loadGenerated(50000));
  const mounted = () => app.page.locator('#phone [role=button]').count();
  await app.tap('Library');
  await app.page.getByRole('button').nth(6).click();
  await app.see('By kind');
  expect(await mounted()).toBeLessThan(90);
});

test('a screen that crashes shows a way back, and the rest goes on', async () => {
  const app = await openApp({ quotes: [aQuote({ createdAt: 'not a date' })] });
  await app.tap(/^Quote of the day/);
  await app.see('This screen ran into a problem');
  await app.tap('Back');
  await app.see('All is well');
  expect(app.errors.splice(0).join()).toContain('Invalid time value');
});
