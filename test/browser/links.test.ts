import { plantLink } from '../../dev/plantLink';
import { aBook, aList, aQuote } from '../support/rows';
import {
  copiedText,
  expectAskedForParts,
  publishAndOpen,
  published,
  reloaded,
  setOnline,
  startLink,
} from './support/links';
import { eventually, openApp } from './support/reader';

const emma = aBook();
const notebook = {
  books: [emma],
  quotes: [aQuote({ bookId: emma.id, comment: 'A private thought' })],
};

async function sharedNotebook() {
  const app = await openApp(notebook);
  await startLink(app);
  await app.tap('Preview');
  return { app, tab: await publishAndOpen(app) };
}

test('acceptance 8, share link: the page shows covers and synopses, and no comments', async () => {
  const app = await openApp(notebook);
  await app.tap('Library', 'New book');
  await app.fill('Title', 'Dune');
  await app.tap(/^Cover 1/);
  await eventually(async () =>
    expect(await app.field('Synopsis').inputValue()).toContain('Arrakis'),
  );
  await app.tap('Save');

  await startLink(app);
  for (const toggle of ['Comments', 'Reviews', 'Characters']) {
    expect(await app.control(toggle).isChecked()).toBe(false);
  }
  await app.tap('Preview', /^A library of quotes/);
  await app.enter('Library name', 'My shelf');
  await app.see('1 cover');
  expect(app.requests.filter(url => url.includes('/shares/'))).toEqual([]);

  const tab = await publishAndOpen(app);
  expect(await tab.locator('h1').textContent()).toBe('My shelf');
  const cover = tab.locator('img.cover').first();
  expect(
    await cover.evaluate(image =>
      image.decode().then(() => image.naturalWidth),
    ),
  ).toBeGreaterThan(100);
  const html = await tab.content();
  expect(html).toContain('the desert planet Arrakis');
  expect(html).toContain('All is well');
  expect(html).not.toMatch(/A private thought|Book club/);
});

test('acceptance 9, link update: an edited quote reaches the page on its own', async () => {
  const { app, tab } = await sharedNotebook();
  await app.tap('Back', /^Emma/, 'All is well', 'Edit');
  await app.fill('Quote', 'All shall be well');
  await Promise.all([
    app.page.waitForResponse(
      response => response.url() === tab.url() && response.ok(),
    ),
    app.tap('Save'),
  ]);
  const text = await reloaded(tab);
  expect(text).toContain('All shall be well');
  expect(text).not.toContain('All is well');
});

test('acceptance 10, delete link: the page is not found', async () => {
  const { app, tab } = await sharedNotebook();
  await app.tap('Delete link', 'Delete');
  await app.see('Share what you read');
  await app.seeNo('still online');
  expect((await tab.reload()).status()).toBe(404);
  expect(await tab.locator('h1').textContent()).toBe('Page not found');
});

test('an edit and a delete made offline catch up, also across a restart', async () => {
  const { app, tab } = await sharedNotebook();
  await setOnline(app, false);
  await app.tap('Edit link', 'Comments', 'Preview');
  await app.see('A private thought');
  await app.tap('Update the page');
  await app.see('Waiting for a connection');
  expect(await reloaded(tab)).not.toContain('A private thought');
  await setOnline(app, true);
  await published(app);
  expect(await reloaded(tab)).toContain('A private thought');

  await setOnline(app, false);
  await app.tap('Delete link', 'Delete');
  await app.see('still online');
  expect((await app.stored()).shareLinks).toMatchObject([
    { status: 'deleting' },
  ]);
  await app.tap('Settings', 'Share links');
  await app.see('still online');
  await app.seeNo('Book club');
  expect(await reloaded(tab)).toContain('All is well');
  await setOnline(app, true);
  await app.seeNo('still online');
  expect(await reloaded(tab)).toContain('Page not found');
});

test('a list starts a link for itself, which needs a label and a list', async () => {
  const app = await openApp({
    ...notebook,
    books: [emma, aBook({ title: 'Persuasion' })],
    lists: [aList({ bookIds: [emma.id] })],
  });
  await app.tap('Library', 'Lists', /^Classics/, 'More actions');
  await app.tap('Share as link', 'Preview');
  await app.see('This can’t be empty.');
  await app.fill('Who is it for?', 'Book club');
  await app.tap('Choose lists', /^Classics/, 'Done', 'Preview');
  await app.see('Choose at least one list.');
  await app.tap('Choose lists', /^Classics/, 'Done', 'Preview');
  const tab = await publishAndOpen(app);
  await app.restart();
  await app.tap('Library', 'Share links', 'Send');
  expect(await copiedText(app)).toBe(tab.url());
  const text = await reloaded(tab);
  expect(text).toContain('Emma');
  expect(text).not.toContain('Persuasion');
});

test('a link from a backup sends nothing until the reader has seen what it would', async () => {
  const app = await openApp(notebook);
  await app.see('All is well');
  const { slug } = await plantLink(app, {
    status: 'draft',
    unconfirmed: true,
    showComments: true,
  });
  await app.tap('Library', 'Share links');
  await app.see('Needs your confirmation');
  await app.tap('Review and publish');
  await app.see('A private thought');
  expect(app.requests.filter(url => url.includes(slug))).toEqual([]);
  const tab = await publishAndOpen(app);
  expect(await reloaded(tab)).toContain('A private thought');
  expect(await copiedText(app)).toContain(slug);
  expectAskedForParts(app);
});

test('a build with no server says so, and offers no new link', async () => {
  const app = await openApp(undefined, { query: '?no-share-server' });
  await app.tap('Library', 'Share links');
  await app.see('Links are off in this version');
  expect(await app.control('New link').count()).toBe(0);
});
