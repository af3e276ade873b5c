import { runSql } from '../../dev/database';
import { startInstance, startShareServer } from '../support/shareServer';
import { IMAGES, linkOn, PNG, PNG_HASH, sha256 } from './support/link';

let server;
beforeAll(async () => {
  server = await startShareServer();
});
afterAll(() => server.close());

const covered = (cover = PNG_HASH) => ({ books: [{ title: 'Emma', cover }] });
const sqlOn = (link, text) =>
  runSql(server.databaseUrl, `${text} where slug = $1`, [link.slug]);
/** A server sweeps as it starts, and finishes that before it closes. */
const sweep = async () => (await startInstance(server.databaseUrl)).close();

describe('a cover', () => {
  test.each(Object.entries(IMAGES))(
    'of type %s is served while the page shows it',
    async (type, image) => {
      const link = linkOn(server.url);
      const hash = sha256(image).digest('hex');
      const getCover = headers => link.get(`/covers/${hash}`, headers);

      expect((await link.put(covered(hash))).body).toEqual({
        error: 'missing',
        hashes: [hash],
      });
      expect((await link.putCover(image)).status).toBe(200);
      expect((await link.putCover(image)).status).toBe(200);
      expect((await getCover()).status).toBe(404);

      await link.put(covered(hash));
      const { bytes, headers } = await getCover();
      expect([headers.get('content-type'), bytes]).toEqual([type, image]);
      const held = { 'if-none-match': headers.get('etag') };
      expect((await getCover(held)).status).toBe(304);
      expect((await linkOn(server.url).put(covered(hash))).status).toBe(409);

      await link.put({ revision: 2 });
      expect((await getCover(held)).status).toBe(404);
    },
  );

  test.each(
    [
      ['nothing', ''],
      ['a page', '<script>alert(1)</script>'],
      [
        'an SVG',
        '<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1"/>',
      ],
      ['a GIF', 'GIF89a\x01\x00\x01\x00\x00\x00\x00;'],
      ['a bare PNG signature', PNG.subarray(0, 8)],
      ['a bare JPEG signature', [0xff, 0xd8, 0xff, ...Array(99).fill(0)]],
      ['an image under another hash', PNG, '0'.repeat(64)],
    ].map(([name, bytes, hash]) => ({ name, bytes, hash })),
  )('is refused when it is $name', async ({ bytes, hash }) => {
    expect(
      await linkOn(server.url).putCover(Buffer.from(bytes), hash),
    ).toMatchObject({
      status: 400,
      body: { field: 'cover' },
    });
  });

  test('is removed once no snapshot has used it for a day', async () => {
    const links = [1, 2, 3, 4].map(() => linkOn(server.url));
    const [shown, dropped, neverShown] = links;
    await Promise.all(links.map(link => link.putCover()));
    await shown.put(covered());
    await dropped.put(covered());
    await dropped.put({ revision: 2 });
    for (const link of [shown, dropped, neverShown]) {
      await sqlOn(
        link,
        "update covers set unused_since = unused_since - interval '25 hours'",
      );
    }

    await sweep();
    const left = await Promise.all(
      links.map(link => sqlOn(link, 'select 1 from covers')),
    );
    expect(left.map(rows => rows.length)).toEqual([1, 0, 0, 1]);
  });
});

test('an expired link closes at once, is erased, and opens again only for a later revision', async () => {
  const link = linkOn(server.url);
  const expiring = { ...covered(), expiresAt: '2999-01-01T00:00:00.000Z' };
  await link.putCover();
  await link.put(expiring);
  expect((await link.get()).status).toBe(200);

  await sqlOn(
    link,
    "update shares set expires_at = expires_at - interval '999 years'",
  );
  expect((await link.get()).status).toBe(404);
  expect((await link.get(`/covers/${PNG_HASH}`)).status).toBe(404);

  await sweep();
  expect(await sqlOn(link, 'select 1 from parts')).toEqual([]);
  expect(await sqlOn(link, 'select 1 from covers')).toEqual([]);
  expect(await sqlOn(link, 'select root from shares')).toEqual([
    { root: null },
  ]);

  await link.put(expiring);
  expect((await link.get()).status).toBe(404);
  await link.put({ revision: 2 });
  expect((await link.get()).status).toBe(200);
});
