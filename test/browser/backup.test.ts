import { drawCover } from '../../dev/catalogue/drawCover';
import { plantLink } from '../../dev/plantLink';
import { aBook, aQuote, aTag } from '../support/rows';
import { aFileOf, contentOf, publishLibrary, shared } from './support/files';
import { openApp } from './support/reader';

const LATER = '2026-06-01T09:00:00.000Z';

const backupText = rows =>
  JSON.stringify({
    version: 1,
    exportedAt: LATER,
    books: [],
    quotes: [],
    characters: [],
    tags: [],
    lists: [],
    shareLinks: [],
    settings: {},
    ...rows,
  });
const aBackup = rows => aFileOf(backupText(rows), 'backup.json');
const textsOf = async app =>
  (await app.stored()).quotes.map(quote => quote.text).sort();

test('acceptance 11, backup round trip: every field and cover comes back after deleting all data', async () => {
  const app = await openApp('sample');
  const { tap, pick, see, seeNo, page } = app;
  await tap('Library', /^A Study in Scarlet/, 'Edit');
  const photo = drawCover(
    { title: 'A photo', artwork: ['dunes', 'ember'] },
    300,
  );
  await pick('Choose a photo', {
    ...aFileOf(photo, 'photo.jpg'),
    mimeType: 'image/jpeg',
  });
  await page.locator('img[src^="blob:"]').waitFor({ state: 'attached' });
  await tap('Save', 'Back', 'Add quote', /^Book:/, 'New book');
  await app.fill('Title', 'Dune');
  await tap(/^Cover 1/);
  await seeNo('Getting the cover…');
  await tap('Create book');
  await app.fill('Quote', 'Fear is the mind-killer. 😀 שלום 本');
  await tap('Save');
  await app.field('Quote').waitFor({ state: 'detached' });
  const before = await contentOf(app);
  expect(before.books.filter(book => book.cover)).toHaveLength(2);

  const backup = await shared(app, 'Settings', 'Export backup, No backup yet');
  await see(/^Last backup: /);
  await tap('Delete all data', 'Delete everything');
  await see('All data deleted');
  expect(Object.values(await app.stored()).flat()).toEqual([]);

  await tap('Settings');
  await pick(/^Import backup/, backup.path);
  await page.getByLabel(`Quotes: ${before.quotes.length}`).waitFor();
  await page.getByLabel('Covers: 2').waitFor();
  await tap('Replace my notebook', 'Done');

  const after = await contentOf(app);
  // The restored notebook gets a quote of the day, which is marked as shown.
  const { quoteId } = (await app.stored()).dailyQuotes.find(
    day => !day.planned,
  );
  before.quotes.find(quote => quote.id === quoteId).lastShownAt =
    expect.any(String);
  expect(after).toEqual(before);
});

test('a merge from the Import screen keeps the newer of each, and a second one changes nothing', async () => {
  const [ours, theirs] = [aTag({ name: 'Hope' }), aTag({ name: 'hope' })];
  const editedThere = aQuote({ text: 'Old here', tagIds: [ours.id] });
  const editedHere = aQuote({ text: 'Edited here', updatedAt: LATER });
  const backup = aBackup({
    tags: [theirs],
    quotes: [
      {
        ...editedThere,
        text: 'Edited there',
        tagIds: [theirs.id],
        updatedAt: LATER,
      },
      aQuote({ id: editedHere.id, text: 'Old there' }),
      aQuote({ text: 'Only there' }),
    ],
  });
  const app = await openApp({
    tags: [ours],
    quotes: [editedThere, editedHere],
  });
  await app.tap('Settings', /^Import highlights/);
  await app.pick('Choose a file', backup);
  await app.tap('Merge into my notebook');
  expect(await app.dialog('Backup merged').textContent()).toMatch(
    /Added1QuoteUpdated1Quote/,
  );
  await app.tap('Done');
  await app.pick(/^Import backup/, backup);
  await app.tap('Merge into my notebook');
  await app.see('Your notebook already had everything in this backup.');

  expect(await textsOf(app)).toEqual([
    'Edited here',
    'Edited there',
    'Only there',
  ]);
  expect((await app.stored()).tags).toEqual([ours]);
});

test('a replaced notebook can be brought back, after a restart too', async () => {
  const book = aBook();
  const app = await openApp({
    books: [book],
    quotes: [aQuote({ bookId: book.id, skipDaily: true })],
  });
  const before = await contentOf(app);
  await app.tap('Settings');
  await app.see('No backup yet');
  expect(await app.text('Bring back a notebook').count()).toBe(0);
  await app.pick(
    /^Import backup/,
    aBackup({
      quotes: [aQuote({ text: 'Otra' })],
      settings: { language: 'es' },
    }),
  );
  await app.tap(/^Replace,/, 'Replace my notebook');
  await app.see(/you can bring it back from Settings/);
  await app.tap('Replace', 'Listo');
  await app.see('Recuperar un cuaderno');
  expect(await textsOf(app)).toEqual(['Otra']);

  await app.tap(
    'Ajustes',
    /^Recuperar un cuaderno/,
    /^1 cita · 1 libro/,
    'Reemplazar',
  );
  await app.see('Notebook restored');
  expect(await contentOf(app)).toEqual(before);
});

test('a bad backup or a full disk is named as the cause, and changes nothing', async () => {
  const app = await openApp({ quotes: [aQuote()] });
  const good = backupText({ quotes: [aQuote({ text: 'New' })] });
  await app.tap('Settings');
  for (const [content, cause] of [
    ['Dear reader', /isn’t a Frasario backup/],
    [good.slice(0, -60), /is cut short/],
    [backupText({ version: 2 }), /newer version of Frasario/],
    [
      backupText({ quotes: [aQuote({ text: null })] }),
      /Quote 1 .* “text” field/,
    ],
  ]) {
    await app.pick(/^Import backup/, aFileOf(content));
    await app.see(cause);
    await app.tap('OK');
  }
  await app.pick(/^Import backup/, aFileOf(good));
  await app.page.evaluate(() => device.setDiskFull(true));
  await app.tap(/^Replace,/, 'Replace my notebook', 'Replace');
  await app.see(/out of space/);
  await app.page.evaluate(() => device.setDiskFull(false));
  expect(await textsOf(app)).toEqual(['All is well']);
});

test('a live link is named before a merge, a replace or a wipe, and comes back waiting for confirmation', async () => {
  const app = await openApp({ quotes: [aQuote()] });
  const { tap, pick, see } = app;
  const pageShows = await publishLibrary(app);
  const own = await shared(app, 'Settings', /^Export backup/);
  const other = aBackup({ quotes: [aQuote({ text: 'From elsewhere' })] });

  await pick(/^Import backup/, other);
  await tap('Merge into my notebook');
  await see(/adds to the page of this link: Book club/);
  await tap('Cancel');
  await pick(/^Import backup/, other);
  await tap(/^Replace,/, 'Replace my notebook');
  await see(/will be taken down.*: Book club/);
  await tap('Cancel');
  expect(await textsOf(app)).toEqual(['All is well']);

  await tap('Settings', 'Delete all data');
  await see(/will be taken down.*: Book club/);
  await tap('Delete everything');
  await pageShows('Page not found');

  await pick(/^Import backup/, own.path);
  await tap('Replace my notebook');
  await see(/1 link came with it. It publishes nothing until you confirm it/);
  await tap('Review links');
  await see('Book club');
  expect((await app.stored()).shareLinks).toMatchObject([{ status: 'draft' }]);
});

test('deleting all data names an unconfirmed link, whose page would stay online', async () => {
  const app = await openApp();
  await plantLink(app, { status: 'draft', unconfirmed: true });
  await app.tap('Settings', 'Delete all data');
  await app.see('its page will stay online: The Thursday evening book club');
});
