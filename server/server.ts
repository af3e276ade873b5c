import type { FastifyInstance } from 'fastify';
import { createApp } from './http/app';
import { logFailure } from './http/failures';
import type { Settings } from './settings';
import { openDatabase, type Database } from './store/database';
import { sweep } from './store/sweep';

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

const SWEEP_EVERY_MS = 60_000;
const LAST_CALLS_MS = 10_000;

/** Lets the calls under way finish, for a while, and hangs up on each as it does. */
async function stopListening(app: FastifyInstance) {
  const deadline = performance.now() + LAST_CALLS_MS;
  const hangUps = setInterval(() => {
    if (performance.now() < deadline) {
      app.server.closeIdleConnections();
    } else {
      app.server.closeAllConnections();
    }
  }, 50);
  await app.close();
  clearInterval(hangUps);
}

async function serve(database: Database, settings: Settings) {
  const app = await createApp(database, settings);
  const url = await app.listen({ host: settings.host, port: settings.port });
  const sweepNow = () =>
    sweep(database.writes).catch(error => logFailure(app.log, error));
  let sweeping = sweepNow();
  const sweeps = setInterval(() => (sweeping = sweepNow()), SWEEP_EVERY_MS);
  return {
    url,
    async close() {
      clearInterval(sweeps);
      await Promise.all([stopListening(app), sweeping]);
      await database.close();
    },
  };
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const database = await openDatabase(settings.databaseUrl);
  try {
    return await serve(database, settings);
  } catch (error) {
    await database.close();
    throw error;
  }
}
