import { sql } from 'kysely';
import { ShareRefusal } from '../refusal';
import { anyOf, now, type Db } from './tables';

export const isLive = sql<boolean>`root is not null and (expires_at is null or expires_at > now())`;

/** The revision that each link shows now, or undefined when it shows nothing. */
export async function liveRevisions(db: Db, slugs: readonly string[]) {
  // Every page waits for this, and plain SQL is quicker to build.
  const { rows } = await sql<{ slug: string; revision: string }>`
    select slug, revision from shares
    where slug = ${anyOf([...new Set(slugs)])} and ${isLive}`.execute(db);
  const revisions = new Map(rows.map(row => [row.slug, row.revision]));
  return slugs.map(slug => revisions.get(slug));
}

/** Every write starts here, so that a link's writes take turns across all instances. */
export async function lockLink(transaction: Db, slug: string) {
  const link = await transaction
    .insertInto('shares')
    .values({ slug })
    .onConflict(conflict => conflict.column('slug').doUpdateSet({ slug }))
    .returning(['deleted', 'revision', 'digest', now.as('now')])
    .executeTakeFirstOrThrow();
  if (link.deleted) {
    throw new ShareRefusal({ error: 'deleted' });
  }
  return { ...link, revision: Number(link.revision) };
}

export async function eraseContent(transaction: Db, slug: string) {
  await transaction.deleteFrom('parts').where('slug', '=', slug).execute();
  await transaction.deleteFrom('covers').where('slug', '=', slug).execute();
  await transaction
    .updateTable('shares')
    .set({ root: null, expires_at: null })
    .where('slug', '=', slug)
    .execute();
}

/** Only the slug stays, so that no late publish brings the page back. */
export function deleteLink(db: Db, slug: string): Promise<void> {
  const gone = { deleted: true, revision: null, digest: null };
  return db.transaction().execute(async transaction => {
    await transaction
      .insertInto('shares')
      .values({ slug, deleted: true })
      .onConflict(conflict => conflict.column('slug').doUpdateSet(gone))
      .execute();
    await eraseContent(transaction, slug);
  });
}

export async function isKnownLink(db: Db, slug: string): Promise<boolean> {
  const query = db.selectFrom('shares').select('slug').where('slug', '=', slug);
  return (await query.executeTakeFirst()) !== undefined;
}
