import { sql } from 'kysely';
import { checkLimit } from '../refusal';
import { isLive, lockLink } from './links';
import { anyOf, now, type Db } from './tables';

export interface Cover {
  hash: string;
  mediaType: string;
  image: Buffer;
}

export function saveCover(db: Db, slug: string, cover: Cover): Promise<void> {
  const { hash, mediaType, image } = cover;
  return db.transaction().execute(async transaction => {
    await lockLink(transaction, slug);
    await transaction
      .insertInto('covers')
      .values({ slug, hash, media_type: mediaType, image })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const held = await transaction
      .selectFrom('covers')
      .select([
        sql`count(*)`.as('count'),
        sql`sum(octet_length(image))`.as('bytes'),
      ])
      .where('slug', '=', slug)
      .executeTakeFirstOrThrow();
    checkLimit('coversPerLink', Number(held.count));
    checkLimit('coverBytesPerLink', Number(held.bytes));
  });
}

/** Marks these covers as the ones that the link shows, and returns those that it lacks. */
export async function showCovers(
  transaction: Db,
  slug: string,
  hashes: string[],
): Promise<string[]> {
  const update = transaction.updateTable('covers').where('slug', '=', slug);
  await update
    .set({ unused_since: null })
    .where('unused_since', 'is not', null)
    .where('hash', '=', anyOf(hashes))
    .execute();
  await update
    .set({ unused_since: now })
    .where('unused_since', 'is', null)
    .where(({ not, eb }) => not(eb('hash', '=', anyOf(hashes))))
    .execute();
  // Asked after the marking, when a sweep can no longer take them.
  const rows = await transaction
    .selectFrom('covers')
    .select('hash')
    .where('slug', '=', slug)
    .execute();
  const held = new Set(rows.map(row => row.hash));
  return hashes.filter(hash => !held.has(hash));
}

/** A cover is public only while a live page shows it. */
const shownCover = (db: Db, slug: string, hash: string) =>
  db
    .selectFrom('covers')
    .innerJoin('shares', 'shares.slug', 'covers.slug')
    .where('covers.slug', '=', slug)
    .where('hash', '=', hash)
    .where('unused_since', 'is', null)
    .where(isLive);

export async function isCoverShown(db: Db, slug: string, hash: string) {
  const query = shownCover(db, slug, hash).select('hash');
  return (await query.executeTakeFirst()) !== undefined;
}

export function findShownCover(
  db: Db,
  slug: string,
  hash: string,
): Promise<Cover | undefined> {
  return shownCover(db, slug, hash)
    .select(['hash', 'media_type as mediaType', 'image'])
    .executeTakeFirst();
}
