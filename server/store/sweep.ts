import { sql } from 'kysely';
import { eraseContent } from './links';
import { now, type Db } from './tables';

/** The link keeps its revision: its owner can renew it, and a late publish can't. */
function eraseNextExpired(db: Db): Promise<boolean> {
  return db.transaction().execute(async transaction => {
    const link = await transaction
      .selectFrom('shares')
      .select('slug')
      .where('expires_at', '<=', now)
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (link) {
      await eraseContent(transaction, link.slug);
    }
    return link !== undefined;
  });
}

/** Erases expired links, and covers that no snapshot has used for a day. Instances may sweep together. */
export async function sweep(db: Db): Promise<void> {
  let erased = true;
  while (erased) {
    erased = await eraseNextExpired(db);
  }
  await db
    .deleteFrom('covers')
    .where('unused_since', '<', sql<Date>`now() - interval '1 day'`)
    .execute();
}
