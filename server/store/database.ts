import { Socket } from 'node:net';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';
import { migrate } from './migrations';
import type { Db } from './tables';

/** Two pools, so that writers who wait on a lock never keep a reader waiting. */
export interface Database {
  reads: Db;
  writes: Db;
  close(): Promise<void>;
}

const CONNECTIONS_PER_POOL = 5;

function connect(connectionString: string, patienceMs: number): Db {
  const pool = new Pool({
    connectionString,
    max: CONNECTIONS_PER_POOL,
    connectionTimeoutMillis: patienceMs,
    // Frees the lock held by an instance that vanished in the middle of a write.
    idle_in_transaction_session_timeout: 2 * patienceMs,
    // A database that vanishes may never close its connections.
    stream: () => {
      const socket = new Socket();
      return socket.setTimeout(2 * patienceMs, () => socket.destroy());
    },
  });
  // A lost connection fails its query and leaves the pool. Unheard, it would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export async function ping(db: Db): Promise<void> {
  await db.selectFrom('shares').select('slug').limit(0).execute();
}

/** Connects, and brings the tables up to date. */
export async function openDatabase(url: string): Promise<Database> {
  const reads = connect(url, 5_000);
  const writes = connect(url, 15_000);
  const close = async () => {
    await Promise.all([reads.destroy(), writes.destroy()]);
  };
  try {
    await migrate(writes);
  } catch (cause) {
    await close();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Can't use the PostgreSQL database at DATABASE_URL: ${message || code}`,
    );
  }
  return { reads, writes, close };
}
