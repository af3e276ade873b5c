import { decode } from 'jpeg-js';
import jsQR from 'jsqr';
import { aBook, aQuote, aTag } from '../support/rows';
import {
  expectAskedForParts,
  publishAndOpen,
  published,
  reloaded,
  startLink,
} from './support/links';
import { openApp } from './support/reader';

const series = { seriesName: 'Dune' };
const first = aBook({
  ...series,
  title: 'Dune',
  seriesNumber: 1,
  review: 'He wins',
});
const second = aBook({ ...series, title: 'Messiah', seriesNumber: 2 });
const hope = aTag();
const quote = (text, fields) =>
  aQuote({ text, bookId: first.id, page: '10', ...fields });
const loved = { favorite: true, tagIds: [hope.id] };

async function quotesOn(tab) {
  await tab.reload();
  return tab.locator('blockquote').allTextContents();
}

async function update(app) {
  await app.tap('Preview', 'Update the page');
  await published(app);
}

test('a link stops at a page, narrows, leaves out "never share", has a QR code and expires', async () => {
  const app = await openApp({
    books: [first, second],
    tags: [hope],
    quotes: [
      quote('Loved', loved),
      quote('Only tagged', { page: '11', tagIds: [hope.id] }),
      quote('Only a favorite', { page: '100', favorite: true }),
      quote('Too late', { ...loved, page: '101' }),
      quote('No page', { ...loved, page: undefined }),
      quote('Secret', { ...loved, neverShare: true }),
      quote('Next volume', { ...loved, bookId: second.id }),
    ],
  });
  await startLink(app);
  await app.tap('Reviews', /^Limits/, /^Stop at a page/, 'Dune', 'Preview');
  await app.see('Enter the page as a whole number.');
  await app.fill('Last page they have read', '100');
  await app.tap('Preview');
  await app.see('1 book · 4 quotes, by this link’s limits');
  const tab = await publishAndOpen(app);
  expect(await quotesOn(tab)).toEqual([
    'Loved',
    'Only tagged',
    'Only a favorite',
  ]);
  expect(await tab.content()).not.toMatch(/He wins|Messiah/);

  await app.tap('QR code');
  const code = app.page.getByRole('img', { name: 'QR code' });
  const { data, width, height } = decode(
    await code.screenshot({ type: 'jpeg' }),
  );
  expect(
    jsQR(data, width, height, { inversionAttempts: 'dontInvert' }).data,
  ).toBe(tab.url());

  await app.tap(
    'Close',
    'Edit link',
    'Favorites only',
    /^Tags/,
    'hope',
    'Done',
  );
  await update(app);
  expect(await quotesOn(tab)).toEqual(['Loved']);

  // A day that is still to come on the phone has long passed on the server.
  await app.page.evaluate(() => device.setDate('2020-05-10T12:00'));
  await app.tap('Edit link', /^Expires/, 'Next month', /June 3rd, 2020/);
  await update(app);
  await app.see('Last day: Jun 3, 2020');
  expect(await reloaded(tab)).toContain('Page not found');
  await app.page.evaluate(() => device.setDate());
  await app.see(/^Expired$/);

  await app.tap('Edit link', /^Expires/, 'In 7 days');
  await update(app);
  expect(await quotesOn(tab)).toEqual(['Loved']);
  expectAskedForParts(app);
});

test('saving a link whose tag and stop book are gone does not widen it', async () => {
  const app = await openApp({
    books: [first, second],
    tags: [hope],
    quotes: [
      quote('Loved', loved),
      quote('Next volume', { bookId: second.id }),
    ],
  });
  await startLink(app);
  await app.tap(/^Limits/, /^Tags/, 'hope', 'Done', /^Stop at a page/, 'Dune');
  await app.fill('Last page they have read', '100');
  await app.tap('Preview');
  const tab = await publishAndOpen(app);

  await app.tap(
    'Back',
    /^Dune/,
    'More actions',
    'Delete',
    'Delete book and quotes',
  );
  await app.tap('Share links', 'Edit link', /^Tags, Its tags are gone/, 'Done');
  await app.tap('Stop at a page, A deleted book', 'Close');
  await update(app);
  expect(await quotesOn(tab)).toEqual([]);
  expect((await app.stored()).shareLinks).toMatchObject([
    { tagIds: [hope.id], stopAt: { bookId: first.id, page: 100 } },
  ]);
});
