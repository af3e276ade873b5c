import { hashOfJson } from '../../contract/hash';
import { SHARE_LIMITS } from '../../contract/limits';
import { runSql } from '../../dev/database';
import { spawnShareServer } from '../../dev/serverProcess';
import { createThrowawayDatabase } from '../../dev/throwawayDatabase';
import { startInstance } from '../support/shareServer';
import { linkOn, snapshot } from './support/link';
import { openUpload } from './support/wire';

let database, server, bystander;
beforeAll(async () => {
  database = await createThrowawayDatabase();
  server = await spawnShareServer(database.url);
  bystander = linkOn(server.url);
  await bystander.put();
});
afterAll(async () => {
  await server.stop();
  await database.drop();
});

const tooLarge = limit => ({
  status: 413,
  body: { error: 'too-large', limit, max: SHARE_LIMITS[limit] },
});

/** Reads another link's page for as long as the work takes. */
async function whileReading(work) {
  let done = false;
  const result = work.finally(() => (done = true));
  do {
    expect((await bystander.get()).status).toBe(200);
  } while (!done);
  return result;
}

async function withInstance(env, check) {
  const instance = await startInstance(database.url, env);
  await check(linkOn(instance.url)).finally(instance.close);
}

describe('with the heap capped at 512 MB', () => {
  test.each([
    ['snapshotBytes', ''],
    ['coverBytes', `/covers/${'0'.repeat(64)}`],
  ])(
    'a body past %s is refused, whether or not it says so first',
    async (limit, path) => {
      const size = SHARE_LIMITS[limit] + 1;
      const announced = openUpload(
        linkOn(server.url),
        { 'content-length': size },
        path,
      );
      expect(await announced.answer).toEqual(tooLarge(limit));

      const { upload, answer } = openUpload(linkOn(server.url), {}, path);
      upload.write(Buffer.alloc(size, ' '));
      expect(await whileReading(answer)).toEqual(tooLarge(limit));
    },
  );

  test.each([
    ['snapshotDepth', () => '{"group":['.repeat(100_000)],
    ['snapshotValues', () => `[${'{},'.repeat(10_000_000)}{}]`],
    [
      'books',
      () =>
        JSON.stringify(snapshot({ books: Array(10_001).fill({ title: 'A' }) })),
    ],
  ])('a snapshot past %s is refused', async (limit, body) => {
    const answer = linkOn(server.url).write('PUT', '', body());
    expect(await whileReading(answer)).toMatchObject(tooLarge(limit));
  });

  test('an object with countless fields is refused before it is parsed', async () => {
    const body = `{${'"a":0,'.repeat(1000)}`;
    const answer = await linkOn(server.url).write('PUT', '', body);
    expect(answer.body.message).toBe('must not have so many fields');
  });

  test('brackets and quote marks inside a text are no nesting', async () => {
    const quotes = [{ text: `\\"${'[{'.repeat(99)}\\`, kind: 'idea' }];
    expect((await linkOn(server.url).put({ quotes })).status).toBe(200);
  });

  test('a small body whose hashes multiply into a huge library is refused', async () => {
    const quotes = [{ group: [{ text: 'Ha', kind: 'phrase' }] }];
    while (quotes.length < 12) {
      quotes.unshift({
        group: Array(10).fill({ hash: hashOfJson(quotes[0]) }),
      });
    }
    const answer = linkOn(server.url).put({ quotes });
    expect(await whileReading(answer)).toMatchObject(tooLarge('parts'));
  });

  test('of several large publishes at once, those that don’t fit are told to wait', async () => {
    const quote = { text: `“${'long '.repeat(900)}”`, kind: 'paragraph' };
    const body = Buffer.from(
      JSON.stringify(snapshot({ quotes: Array(10_000).fill(quote) })),
    );
    const uploads = Array.from({ length: 8 }, () =>
      openUpload(linkOn(server.url)),
    );
    uploads.forEach(({ upload }) => upload.end(body));
    const answers = await whileReading(
      Promise.all(uploads.map(({ answer }) => answer)),
    );
    expect(new Set(answers.map(({ status }) => status))).toEqual(
      new Set([200, 503]),
    );
  });
});

test('a link holds only so many covers', async () => {
  const link = linkOn(server.url);
  await link.put();
  await runSql(
    database.url,
    "insert into covers select $1, n, 'image/png', '' from generate_series(1, $2) n",
    [link.slug, SHARE_LIMITS.coversPerLink],
  );
  expect(await link.putCover()).toMatchObject(tooLarge('coversPerLink'));
});

test('a body that comes too slowly is refused', () =>
  withInstance({ STALLED_UPLOAD_SECONDS: '0.2' }, async link => {
    const { upload, answer } = openUpload(link);
    upload.write('{"version":');
    expect(await answer).toEqual({
      status: 408,
      body: { error: 'timeout' },
    });
  }));

describe('writes that come too often', () => {
  const from = address => ({ 'x-forwarded-for': address });

  test('are refused, whoever they claim to be from, and reading goes on', () =>
    withInstance({ WRITES_PER_MINUTE: '2' }, async link => {
      await link.putCover();
      await link.put();
      const refused = await link.write('DELETE', '', null, from('192.0.2.1'));
      expect(refused).toMatchObject({
        status: 429,
        body: { error: 'too-frequent' },
      });
      expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
      expect((await link.get()).status).toBe(200);
    }));

  test('are counted for each client behind a trusted proxy', () =>
    withInstance(
      { WRITES_PER_MINUTE: '1', TRUST_PROXY: 'loopback' },
      async link => {
        const statuses = [];
        for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.1']) {
          statuses.push(
            (await link.write('DELETE', '', null, from(address))).status,
          );
        }
        expect(statuses).toEqual([204, 204, 429]);
      },
    ));
});
