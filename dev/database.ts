import { Client, escapeIdentifier } from 'pg';

const LOCAL_DATABASE = 'postgres://frasario:frasario@localhost:5432/frasario';

const NO_SUCH_DATABASE = '3D000';
const ALREADY_CREATED = ['42P04', '23505'];
const LOGIN_REFUSED = ['28P01', '28000'];
const NOT_ALLOWED = '42501';

export const databaseUrl = () => process.env.DATABASE_URL || LOCAL_DATABASE;

/** Another database on the same PostgreSQL, with the same login. */
export function siblingUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

const nameOf = (url: string) =>
  decodeURIComponent(new URL(url).pathname.slice(1));

const codeOf = (error: unknown) => (error as { code?: string }).code ?? '';

/** Runs one statement on a connection of its own. */
export async function runSql(url: string, text: string, values?: unknown[]) {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

function howToFix(url: string, error: unknown): string {
  if (!URL.canParse(url)) {
    return 'DATABASE_URL is not an address.';
  }
  const { host, username } = new URL(url);
  if (LOGIN_REFUSED.includes(codeOf(error))) {
    const password = url.includes(':frasario@') ? 'frasario' : 'PASSWORD';
    return `PostgreSQL at ${host} refused the login "${username}". Create it with:
  sudo -u postgres psql -c "create role ${username} login createdb password '${password}'"`;
  }
  if (codeOf(error) === NOT_ALLOWED) {
    return `The PostgreSQL login "${username}" may not create databases. Allow it with:
  sudo -u postgres psql -c "alter role ${username} createdb"`;
  }
  const reason = (error as Error).message || codeOf(error);
  return `PostgreSQL does not answer at ${host} (${reason}). Install it, and start it with:
  sudo service postgresql start     (Debian, Ubuntu)
  brew services start postgresql    (macOS)`;
}

const unless = (codes: string[]) => (error: unknown) => {
  if (!codes.includes(codeOf(error))) {
    throw error;
  }
};

/** Creates the database if it is missing. Its error says how to fix the cause. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    if (!(await runSql(url, 'select 1').catch(unless([NO_SUCH_DATABASE])))) {
      await runSql(
        siblingUrl(url, 'postgres'),
        `create database ${escapeIdentifier(
          nameOf(url),
        )} encoding 'UTF8' template template0`,
      ).catch(unless(ALREADY_CREATED));
    }
  } catch (error) {
    throw new Error(
      `${howToFix(url, error)}
Or set DATABASE_URL to postgres://USER:PASSWORD@HOST:5432/NAME.`,
    );
  }
}
