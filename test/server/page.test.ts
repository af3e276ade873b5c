import axe from 'axe-core';
import { TEXT_FIELDS } from '../../contract/textFields';
import { launchChromium } from '../../dev/chromium';
import { startShareServer } from '../support/shareServer';
import { classics } from './support/library';
import { linkOn, PNG_HASH } from './support/link';

let server, browser, link;
beforeAll(async () => {
  [server, browser] = await Promise.all([startShareServer(), launchChromium()]);
  link = linkOn(server.url);
  await link.putCover();
  await link.put({
    ...classics,
    books: [{ title: 'Sanditon', cover: PNG_HASH }, ...classics.books],
  });
});
afterAll(async () => {
  await browser.close();
  await server.close();
});

async function open(address, options = {}) {
  const page = await browser.newPage(options);
  await page.goto(address);
  return page;
}

/** A library in which `text` fills in every field that a reader types. */
async function publishEveryField(text) {
  const quote = {
    text: text('quoteText'),
    kind: 'phrase',
    page: text('page'),
    comment: text('comment'),
    characters: [text('characterName')],
  };
  const book = {
    title: text('bookTitle'),
    author: text('author'),
    seriesName: text('seriesName'),
    genre: text('genre'),
    synopsis: text('synopsis'),
    review: text('review'),
    characters: [{ name: text('characterName') }],
    quotes: [quote],
  };
  const filled = linkOn(server.url);
  const library = { libraryName: text('libraryName'), books: [book, book] };
  expect((await filled.put(library)).status).toBe(200);
  return filled.address;
}

test('it reads in full with scripts off, and calls no other host', async () => {
  const page = await browser.newPage({ javaScriptEnabled: false });
  const origins = new Set();
  const failures = [];
  page.on('request', request => origins.add(new URL(request.url()).origin));
  page.on('console', message => failures.push(message.text()));
  await page.goto(link.address);

  const text = await page.innerText('body');
  const [emma, campos] = classics.books;
  for (const expected of [
    classics.libraryName,
    emma.synopsis,
    emma.review,
    emma.characters[0].name,
    emma.quotes[0].comment,
    campos.quotes[0].text,
    classics.quotes[0].text,
    'Alice, book 2',
    'p. 412',
  ]) {
    expect(text).toContain(expected);
  }
  const cover = page.locator('img.cover').first();
  expect(
    await cover.evaluate(image =>
      image.decode().then(() => image.naturalWidth),
    ),
  ).toBe(1);
  expect([...origins]).toEqual([server.url]);
  expect(failures).toEqual([]);
});

test.each([
  ['fr-FR, pt-PT;q=0.8, en;q=0.5', 'pt', '5 livros · 6 citações', '1 citação'],
  ['EN-gb', 'en', '5 books · 6 quotes', '1 quote'],
  ['de, *;q=0.1', 'es', '5 libros · 6 citas', '1 cita'],
])(
  'a Spanish sender’s page answers "%s" in %s',
  async (accepted, language, many, one) => {
    const spanish = linkOn(server.url);
    await spanish.put({ ...classics, language: 'es' });
    const { html } = await spanish.get('', { 'accept-language': accepted });
    expect(html).toContain(`<html lang="${language}">`);
    expect(html).toContain(`>${many}<`);
    expect(html).toContain(`>${one}<`);
  },
);

test.each(
  [
    ['markup', `</title>"'><script>x</script>&lt;$t(a)`],
    ['any script', '👩‍👩‍👧 e\u0301 שלום 你好 {{count}}'],
    ['broken text', 'a\0b\ud83dc', 'a\uFFFDb\uFFFDc'],
  ].map(([name, typed, shown = typed]) => [name, typed, shown]),
)('%s stays text in every field', async (_, typed, shown) => {
  const page = await open(await publishEveryField(() => typed));
  expect(await page.title()).toBe(shown);
  expect(await page.locator('script').count()).toBe(0);
  const chapter = await page.locator('article').first().textContent();
  expect(chapter.split(shown)).toHaveLength(12);
  expect(await page.getAttribute('.shelf a', 'aria-label')).toBe(shown);
});

test('the longest text that the app can hold is accepted, and fits a small phone', async () => {
  const address = await publishEveryField(field =>
    '😀'.padEnd(TEXT_FIELDS[field].max + 1, `${'W'.repeat(60)} `),
  );
  const page = await open(address, { viewport: { width: 320, height: 600 } });
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});

describe('axe finds no violation', () => {
  let addresses;
  beforeAll(async () => {
    const [long, empty, unknown] = [1, 2, 3].map(() => linkOn(server.url));
    const book = {
      title: 'Emma',
      author: 'Jane Austen',
      review: 'word '.repeat(9000),
    };
    await long.put({ books: Array(31).fill(book) });
    await empty.put({ libraryName: '', books: [] });
    addresses = [
      link.address,
      `${long.address}?page=4`,
      `${long.address}?page=index`,
      empty.address,
      unknown.address,
    ];
  });

  test.each([
    ['dark', 320],
    ['light', 1280],
  ])('on any page, %s and %d wide', async (colorScheme, width) => {
    const page = await browser.newPage({
      colorScheme,
      viewport: { width, height: 800 },
    });
    for (const address of addresses) {
      await page.goto(address);
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(
        "axe.run({ preload: false, resultTypes: ['violations'] })",
      );
      expect(violations).toEqual([]);
    }
  });
});
