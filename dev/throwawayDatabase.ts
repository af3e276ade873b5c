import { randomBytes } from 'node:crypto';
import { databaseUrl, ensureDatabase, runSql, siblingUrl } from './database';

/** An empty database beside the development one, for a test or a benchmark. */
export async function createThrowawayDatabase() {
  const name = `frasario_test_${randomBytes(8).toString('hex')}`;
  const url = siblingUrl(databaseUrl(), name);
  await ensureDatabase(url);

  async function drop() {
    const maintenance = siblingUrl(url, 'postgres');
    // Not `with (force)`, which fails when it meets an autovacuum worker.
    await runSql(
      maintenance,
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
    await runSql(maintenance, `drop database if exists ${name}`);
  }

  return { url, drop };
}
