import { runSql } from '../../dev/database';
import { startInstance, startShareServer } from '../support/shareServer';
import { linkOn, PNG_HASH, snapshot } from './support/link';

let server;
beforeAll(async () => {
  server = await startShareServer();
});
afterAll(() => server.close());

const titled = (title, revision = 1) => ({ revision, books: [{ title }] });

describe('ownership', () => {
  test.each([
    ['PUT', ''],
    ['PUT', `/covers/${PNG_HASH}`],
    ['DELETE', ''],
  ])('%s %s needs the link’s own secret', async (method, path) => {
    const link = linkOn(server.url);
    await link.put(titled('Mine'));
    const body = JSON.stringify(snapshot(titled('Theirs', 2)));
    const statusWith = async authorization =>
      (await link.write(method, path, body, { authorization })).status;

    expect(await statusWith('')).toBe(401);
    expect(await statusWith(`Bearer ${link.slug}`)).toBe(403);
    expect(await statusWith(`Bearer ${linkOn(server.url).secret}`)).toBe(403);
    expect((await link.get()).html).toContain('Mine');
  });
});

describe('revisions', () => {
  test('the same one is accepted again, unless its content differs', async () => {
    const link = linkOn(server.url);
    expect((await link.put(titled('First'))).status).toBe(200);
    expect((await link.put(titled('First'))).status).toBe(200);
    expect(await link.put(titled('Changed'))).toMatchObject({
      status: 409,
      body: { error: 'revision', revision: 1 },
    });
    expect((await link.get()).html).toContain('First');
  });

  test('the latest wins, in whatever order they arrive', async () => {
    const link = linkOn(server.url);
    const revisions = [3, 9, 1, 2 ** 40, 4, 8];
    await Promise.all(revisions.map(n => link.put(titled(`Take ${n}`, n))));
    expect((await link.get()).html).toContain(`Take ${2 ** 40}`);
    expect((await link.put(titled('Late', 5))).body).toEqual({
      error: 'revision',
      revision: 2 ** 40,
    });
  });
});

describe('a bad snapshot', () => {
  const withBook = book => ({ books: [{ title: 'Emma', ...book }] });
  const withQuote = quote =>
    withBook({ quotes: [{ text: 'Hm', kind: 'idea', ...quote }] });

  test.each([
    ['recipientLabel', { recipientLabel: 'Book club' }],
    ['version', { version: 2 }],
    ['revision', { revision: '1' }],
    ['language', { language: 'fr' }],
    ['libraryName', { libraryName: undefined }],
    ['expiresAt', { expiresAt: 'tomorrow' }],
    ['expiresAt', { expiresAt: '2090-12-31T23:59:60Z' }],
    ['books.0', { books: [null] }],
    ['books.0.hash', { books: [{ hash: 'abc' }] }],
    ['books.0.group', { books: [{ group: [] }] }],
    ['books.0.id', withBook({ id: '1' })],
    ['books.0.__proto__', withBook(JSON.parse('{"__proto__": {}}'))],
    ['books.0.title', withBook({ title: 'a'.repeat(301) })],
    ['books.0.rating', withBook({ rating: 6 })],
    ['books.0.cover', withBook({ cover: 'https://example.com/a.png' })],
    ['books.0.quotes.0.text', withQuote({ text: '' })],
    ['books.0.quotes.0.kind', withQuote({ kind: 'haiku' })],
    ['books.0.quotes.0.createdAt', withQuote({ createdAt: '2020' })],
  ])('is refused by naming %s', async (field, fields) => {
    const link = linkOn(server.url);
    expect(await link.put(fields)).toMatchObject({
      status: 400,
      body: { error: 'invalid', field },
    });
    expect((await link.get()).status).toBe(404);
  });

  test.each(['', '{"version":', 'null', Buffer.from([0x22, 0xff, 0x22])])(
    'is refused when its body is %j',
    async body => {
      expect(await linkOn(server.url).write('PUT', '', body)).toMatchObject({
        status: 400,
        body: { field: 'body' },
      });
    },
  );
});

describe('deleting', () => {
  test('is final, and keeps nothing but the slug', async () => {
    const link = linkOn(server.url);
    await link.putCover();
    await link.put({ books: [{ title: 'Emma', cover: PNG_HASH }] });

    expect((await link.delete()).status).toBe(204);
    expect((await link.delete()).status).toBe(204);
    expect((await link.put({ revision: 2 })).status).toBe(410);
    expect((await link.putCover()).status).toBe(410);
    expect((await link.get()).status).toBe(404);

    const rowsOf = table =>
      runSql(server.databaseUrl, `select * from ${table} where slug = $1`, [
        link.slug,
      ]);
    const [kept] = await rowsOf('shares');
    expect(Object.values(kept).filter(Boolean)).toEqual([link.slug, true]);
    expect(await rowsOf('parts')).toEqual([]);
    expect(await rowsOf('covers')).toEqual([]);
  });

  test('wins a race with the first publish', async () => {
    const links = Array.from({ length: 30 }, () => linkOn(server.url));
    await Promise.all(links.flatMap(link => [link.put(), link.delete()]));
    for (const link of links) {
      expect((await link.get()).status).toBe(404);
    }
  });
});

describe('reading', () => {
  test('the page is private, and revalidated on each load', async () => {
    const link = linkOn(server.url);
    await link.put();
    const { headers } = await link.get();
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
      'x-content-type-options': 'nosniff',
      'cache-control': 'private, no-cache',
    });
    expect(headers.has('set-cookie')).toBe(false);

    const reload = () => link.get('', { 'if-none-match': headers.get('etag') });
    expect((await reload()).status).toBe(304);
    await link.put(titled('Persuasion', 2));
    expect((await reload()).html).toContain('Persuasion');
    await link.delete();
    expect((await reload()).status).toBe(404);
  });

  test.each([
    ['gzip, br', 'br'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', null],
  ])('a browser that accepts %s gets %s', async (accepted, encoding) => {
    const link = linkOn(server.url);
    await link.put();
    const page = await link.get('', { 'accept-encoding': accepted });
    expect(page.headers.get('content-encoding')).toBe(encoding);
    expect(page.html).toContain('Badly done!');
  });

  test('unknown, deleted, expired and mistyped links get the same page', async () => {
    const [unknown, deleted, expired] = [1, 2, 3].map(() => linkOn(server.url));
    await deleted.put({ language: 'pt' });
    await deleted.delete();
    await expired.put();
    const past = { revision: 2, expiresAt: '2001-01-01T00:00:00.000Z' };
    expect((await expired.put(past)).status).toBe(200);

    const { html } = await unknown.get();
    expect(html).toContain('Page not found');
    const mistyped = ['%00', '%E0', '/more', 'x'.repeat(200)];
    for (const page of [
      deleted.get(),
      expired.get(),
      ...mistyped.map(end => unknown.get(end)),
    ]) {
      expect(await page).toMatchObject({ status: 404, html });
    }
  });
});

test('an edit or a delete through one instance shows at once through another', async () => {
  const second = await startInstance(server.databaseUrl);
  const here = linkOn(server.url);
  const there = linkOn(second.url, here.secret);
  try {
    for (let revision = 1; revision <= 6; revision++) {
      await (revision % 2 ? here : there).put(
        titled(`Take ${revision}`, revision),
      );
      expect((await there.get()).html).toContain(`Take ${revision}`);
      expect((await here.get()).html).toContain(`Take ${revision}`);
    }
    await here.delete();
    expect((await there.get()).status).toBe(404);
  } finally {
    await second.close();
  }
});
