import { startServer, type RunningServer } from '../server/server';
import { readSettings } from '../server/settings';
import { databaseUrl, ensureDatabase } from './database';

/** Settings for a quiet share server on a free port, which only this machine can reach. */
export const localSettings = (url: string) => ({
  DATABASE_URL: url,
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'warn',
});

/** With no PostgreSQL it says how to get one, and the notebook runs without share links. */
export async function startDevShareServer(): Promise<
  RunningServer | undefined
> {
  try {
    await ensureDatabase(databaseUrl());
    return await startServer(readSettings(localSettings(databaseUrl())));
  } catch (error) {
    console.warn(
      `Share links are off; the rest of the notebook works.\n${
        (error as Error).message
      }\n`,
    );
    return undefined;
  }
}
