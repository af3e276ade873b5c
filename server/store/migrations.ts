import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import type { Tables } from './tables';

// Readers' text is stored as JSON in text columns. JSON escapes NUL and lone
// surrogates, which both plain text and jsonb refuse.
const MIGRATIONS: Record<string, Migration> = {
  '001-shares': {
    async up(db) {
      await sql`
        create table shares (
          slug text collate "C" primary key,
          deleted boolean not null default false,
          revision bigint,
          digest text,
          root text,
          expires_at timestamptz
        );
        create index on shares (expires_at) where expires_at is not null;

        create table parts (
          slug text collate "C" not null references shares,
          hash text collate "C" not null,
          list text not null,
          children json not null,
          items integer not null,
          bytes integer not null,
          cover text,
          content text not null,
          primary key (slug, hash)
        );

        create table covers (
          slug text collate "C" not null references shares,
          hash text collate "C" not null,
          media_type text not null,
          image bytea not null,
          unused_since timestamptz default now(),
          primary key (slug, hash)
        );
        alter table covers alter image set storage external;
        create index on covers (unused_since) where unused_since is not null;
      `.execute(db);
    },
  },
};

/** It holds a lock, so instances may start together. */
export async function migrate(db: Kysely<Tables>): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
