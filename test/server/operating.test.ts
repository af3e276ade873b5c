import { once } from 'node:events';
import { ensureDatabase } from '../../dev/database';
import { runServerCommand, spawnShareServer } from '../../dev/serverProcess';
import { createThrowawayDatabase } from '../../dev/throwawayDatabase';
import { startInstance } from '../support/shareServer';
import { linkOn, snapshot } from './support/link';
import { openUpload, relayTo } from './support/wire';

let database, relay;
beforeAll(async () => {
  database = await createThrowawayDatabase();
  relay = await relayTo(database.url);
});
afterEach(() => {
  relay.mend();
});
afterAll(async () => {
  await relay.close();
  await database.drop();
});

test('instances can start together on an empty database', async () => {
  const instances = await Promise.all(
    [1, 2, 3].map(() => startInstance(database.url)),
  );
  for (const { url, close } of instances) {
    expect((await fetch(`${url}/health`)).status).toBe(200);
    await close();
  }
});

test('with no address, or no answer, the server exits with one line', async () => {
  relay.cut();
  for (const [DATABASE_URL, line] of [
    ['', /^Set DATABASE_URL .*\n$/],
    [relay.url, /^Can't use the PostgreSQL database .*\n$/],
  ]) {
    const run = runServerCommand(['main.ts'], { DATABASE_URL });
    expect(await run.exitCode).toBe(1);
    expect(run.output()).toMatch(line);
  }
});

test('development says how to fix a PostgreSQL that does not answer', async () => {
  relay.cut();
  await expect(ensureDatabase(relay.url)).rejects.toThrow(
    /does not answer.*start it/,
  );
});

test('the operator takes a link down by its address', async () => {
  const server = await startInstance(database.url);
  const takeDown = ({ address }) =>
    runServerCommand(['takeDown.ts', `${address}?page=2`], {
      DATABASE_URL: database.url,
    }).exitCode;
  try {
    const link = linkOn(server.url);
    await link.put();
    expect(await Promise.all([link, linkOn(server.url)].map(takeDown))).toEqual(
      [0, 1],
    );
    expect((await link.get()).status).toBe(404);
    expect((await link.put({ revision: 2 })).status).toBe(410);
  } finally {
    await server.close();
  }
});

describe('a running server', () => {
  let server;
  beforeEach(async () => {
    server = await spawnShareServer(relay.url, { LOG_LEVEL: 'debug' });
  });
  afterEach(() => server.stop());

  test('says so while the database is away, comes back, and logs nothing private', async () => {
    const link = linkOn(server.url);
    const statuses = async () =>
      (
        await Promise.all([
          fetch(`${server.url}/health`),
          link.get(),
          link.put(),
        ])
      ).map(answer => answer.status);
    await link.put();
    await link.put({ Emma: 'Badly done!' });
    await Promise.all(['', '/nowhere', '%E0'].map(path => link.get(path)));

    relay.cut();
    expect(await statuses()).toEqual([503, 503, 503]);
    expect((await link.get()).html).toContain('Back in a moment');
    relay.mend();
    expect(await statuses()).toEqual([200, 200, 200]);

    await server.stop();
    expect(server.output()).toContain('failure');
    for (const secret of [
      link.slug,
      link.secret,
      'Emma',
      'Badly',
      'My shelf',
    ]) {
      expect(server.output()).not.toContain(secret);
    }
  });

  test('finishes the publish under way when told to stop', async () => {
    const { upload, answer } = openUpload(linkOn(server.url), {
      expect: '100-continue',
    });
    await once(upload, 'continue');
    const exitCode = server.stop();
    upload.end(JSON.stringify(snapshot()));
    expect((await answer).status).toBe(200);
    expect(await exitCode).toBe(0);
  });
});
