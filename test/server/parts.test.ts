import fc from 'fast-check';
import { hashOfJson } from '../../contract/hash';
import { packLibrary, partHashes, writeSnapshot } from '../../contract/packing';
import { runSql } from '../../dev/database';
import { runAtOnce } from '../../src/utils/work';
import { startShareServer } from '../support/shareServer';
import { classics, numberedBooks, numberedQuotes } from './support/library';
import { linkOn, sha256 } from './support/link';

let server;
beforeAll(async () => {
  server = await startShareServer();
});
afterAll(() => server.close());

const pack = library => runAtOnce(packLibrary(library));
const write = (packed, revision, isHeld) =>
  runAtOnce(writeSnapshot(packed, revision, isHeld));
const quotesOn = ({ html }) =>
  [...html.matchAll(/<blockquote[^>]*>([^<]*)/g)].map(match => match[1]);

test('an unchanged book may be sent as the hash of its canonical JSON, within its own link', async () => {
  const link = linkOn(server.url);
  const hash = sha256(
    '{"quotes":[{"kind":"phrase","text":"Badly done!"}],"title":"Emma"}',
  ).digest('hex');
  await link.put();

  expect((await link.put({ books: [{ hash }] })).status).toBe(200);
  await link.put({ revision: 2, books: [{ title: 'Sanditon' }, { hash }] });
  expect((await link.get()).html).toMatch(/Sanditon.*Badly done!/);
  expect(await linkOn(server.url).put({ books: [{ hash }] })).toMatchObject({
    status: 409,
    body: { error: 'missing', hashes: [hash] },
  });
});

test('what a snapshot drops is erased, and a refused snapshot changes nothing', async () => {
  const link = linkOn(server.url);
  const [emma, ...others] = classics.books;
  await link.put(classics);
  await link.put({ revision: 2, books: others });
  const stored = await runSql(
    server.databaseUrl,
    'select content from parts where slug = $1',
    [link.slug],
  );
  expect(JSON.stringify(stored)).not.toMatch(/Emma|Knightley|Brevity/);

  const hash = hashOfJson(emma);
  expect((await link.put({ revision: 3, books: [{ hash }] })).status).toBe(409);
  expect((await link.get()).html).toContain('Middlemarch');
  expect((await link.put({ revision: 3, books: [emma] })).status).toBe(200);
});

test('a book’s hash can’t stand for quotes', async () => {
  const book = { title: 'Emma' };
  const answer = await linkOn(server.url).put({
    books: [book],
    quotes: [{ hash: hashOfJson(book) }],
  });
  expect(answer).toMatchObject({ status: 400, body: { field: 'quotes' } });
});

test('in 200 books, an edit, an insertion or a deletion sends under 20 KB', async () => {
  const link = linkOn(server.url);
  const long = { title: 'Long', quotes: numberedQuotes(1000, 'long.') };
  const books = [long, ...numberedBooks(199, 3)];
  const quotes = numberedQuotes(1000);
  const edited = list =>
    list.with(5, { ...list[5], text: `${list[5].text} indeed` });
  const editions = [
    { books, quotes },
    { books, quotes: edited(quotes) },
    { books, quotes: quotes.slice(1) },
    { books: [{ title: 'New' }, ...books], quotes },
    { books: books.with(0, { ...long, quotes: edited(long.quotes) }), quotes },
  ];

  let held = new Set();
  const sizes = [];
  for (const [index, edition] of editions.entries()) {
    const packed = pack({ ...classics, ...edition });
    const body = write(packed, index + 1, hash => held.has(hash));
    expect((await link.write('PUT', '', body)).status).toBe(200);
    held = partHashes(packed);
    sizes.push(Buffer.byteLength(body));
  }
  expect(Math.max(...sizes.slice(1))).toBeLessThan(20_000);
  expect((await link.get()).html).toContain('indeed');
});

test('answering each "missing" gives the same page as sending it all', async () => {
  const link = linkOn(server.url);
  const quotes = fc.subarray(numberedQuotes(200));
  const book = fc.record({ title: fc.constantFrom('A', 'B'), quotes });
  const contents = fc.record({
    books: fc.array(book, { maxLength: 3 }),
    quotes,
  });
  let revision = 0;

  const property = fc.asyncProperty(contents, async content => {
    const packed = pack({ ...classics, ...content });
    const missing = new Set();
    const send = isHeld =>
      link.write('PUT', '', write(packed, revision, isHeld));
    revision++;
    let answer;
    do {
      answer = await send(hash => !missing.has(hash));
      answer.body.hashes?.forEach(hash => missing.add(hash));
    } while (answer.body.error === 'missing');

    expect(answer.status).toBe(200);
    expect((await send(() => true)).status).toBe(200);
    expect((await send(() => false)).status).toBe(200);
    expect(quotesOn(await link.get())).toEqual(
      [...content.books, content].flatMap(owner =>
        owner.quotes.map(quote => quote.text),
      ),
    );
  });
  await fc.assert(property, { seed: 4, numRuns: 12 });
});

test('a large library is cut into light pages that hold every quote once, in order', async () => {
  const link = linkOn(server.url);
  const books = [
    { title: 'Huge', quotes: numberedQuotes(3000) },
    ...numberedBooks(200, 5),
  ];
  await link.put({ books });

  const pages = [await link.get()];
  while (pages.at(-1).html.includes('rel="next"')) {
    pages.push(await link.get(`?page=${pages.length + 1}`));
  }
  expect(pages.flatMap(quotesOn)).toEqual(
    books.flatMap(book => book.quotes.map(quote => quote.text)),
  );
  expect(Math.max(...pages.map(page => page.bytes.length))).toBeLessThan(
    500_000,
  );
  expect(pages[1].html).toContain('Continued');
  expect((await link.get('?page=999')).html).toBe(pages.at(-1).html);
  expect((await link.get('?page=nonsense')).html).toBe(pages[0].html);
  expect((await link.get('?page=index')).html).toContain(
    `?page=${pages.length}#book-201"><span><bdi>Book 199<`,
  );
});
