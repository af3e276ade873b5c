import { localSettings } from '../../dev/shareServer';
import { createThrowawayDatabase } from '../../dev/throwawayDatabase';
import { startServer } from '../../server/server';
import { readSettings } from '../../server/settings';

/** One more server on a database that exists. `env` holds its settings, as an operator gives them. */
export const startInstance = (databaseUrl: string, env = {}) =>
  startServer(readSettings({ ...localSettings(databaseUrl), ...env }));

/** The real share server, on a free port and a database that `close` drops. */
export async function startShareServer(env = {}) {
  const database = await createThrowawayDatabase();
  const server = await startInstance(database.url, env).catch(async error => {
    await database.drop();
    throw error;
  });
  return {
    url: server.url,
    databaseUrl: database.url,
    async close() {
      await server.close();
      await database.drop();
    },
  };
}
