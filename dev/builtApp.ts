import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServer } from '../server/server';
import { readSettings } from '../server/settings';
import { localSettings } from './shareServer';
import { createThrowawayDatabase } from './throwawayDatabase';
import { viteConfig } from './viteConfig';

/**
 * Builds the browser app and serves it on a free port, with the real share
 * server on a throwaway database. A development build keeps React's warnings.
 */
export async function startBuiltApp(mode: 'development' | 'production') {
  const { build, preview } = await import('vite');
  const database = await createThrowawayDatabase();
  const shareServer = await startServer(
    readSettings(localSettings(database.url)),
  );
  const outDir = await mkdtemp(path.join(tmpdir(), 'frasario-'));
  async function cleanUp() {
    await shareServer.close();
    await database.drop();
    await rm(outDir, { recursive: true });
  }

  const base = await viteConfig({
    port: 0,
    production: mode === 'production',
    shareServerUrl: shareServer.url,
  });
  const config = {
    ...base,
    mode,
    logLevel: 'error',
    build: { ...base.build, outDir },
  } as const;
  // Vite takes the kind of build from NODE_ENV, not from its mode.
  const { NODE_ENV = mode } = process.env;
  process.env.NODE_ENV = mode;
  try {
    await build(config);
  } catch (error) {
    await cleanUp();
    throw error;
  } finally {
    process.env.NODE_ENV = NODE_ENV;
  }

  const app = await preview(config);
  return {
    url: `http://localhost:${(app.httpServer.address() as AddressInfo).port}`,
    close: () => app.close().then(cleanUp),
  };
}
