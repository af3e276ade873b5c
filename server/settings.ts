import { SHARE_LIMITS } from '../contract/limits';

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(env: NodeJS.ProcessEnv) {
  function number(name: string, usual: number): number {
    const value = Number(env[name] || usual);
    if (!Number.isFinite(value) || value < 0) {
      throw new Error(`${name} must be a number, such as ${usual}.`);
    }
    return value;
  }

  if (!env.DATABASE_URL) {
    throw new Error(
      'Set DATABASE_URL to the address of a PostgreSQL database: postgres://USER:PASSWORD@HOST:5432/NAME',
    );
  }
  return {
    databaseUrl: env.DATABASE_URL,
    host: env.HOST || '0.0.0.0',
    port: number('PORT', 3000),
    trustedProxies: env.TRUST_PROXY || undefined,
    writesPerMinute: number('WRITES_PER_MINUTE', SHARE_LIMITS.writesPerMinute),
    stalledUploadMs: number('STALLED_UPLOAD_SECONDS', 10) * 1000,
    logLevel: env.LOG_LEVEL || 'info',
  };
}
