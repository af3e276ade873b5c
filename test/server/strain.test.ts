import { spawnShareServer } from '../../dev/serverProcess';
import { createThrowawayDatabase } from '../../dev/throwawayDatabase';
import { startCrowd } from './support/crowd';
import { relayTo } from './support/wire';

let database, relay, server;
// All the clients share one address.
const start = () =>
  spawnShareServer(relay.url, { WRITES_PER_MINUTE: '1000000' });

beforeAll(async () => {
  database = await createThrowawayDatabase();
  relay = await relayTo(database.url);
  server = await start();
});
afterAll(async () => {
  await server.stop();
  await relay.close();
  await database.drop();
});

async function killServer() {
  await server.stop('SIGKILL');
  server = await start();
}

async function cutDatabase(crowd) {
  relay.cut();
  await crowd.until(50, 'failed');
  relay.mend();
}

test.each([
  ['the server is killed', killServer],
  ['the database is cut off', cutDatabase],
])(
  'when %s under 200 clients, all that was acknowledged holds',
  async (_, trouble) => {
    const crowd = startCrowd(200, () => server.url);
    await crowd.until(450, 'answered');
    await crowd.endure(() => trouble(crowd));
    await crowd.until(200, 'answered');
    expect(await crowd.stop()).toEqual({
      faults: [],
      lastStatuses: new Set([200, 404]),
    });
  },
);
