import { outlineOf } from '../library/outline';
import type { Publication } from '../library/parts';
import { ShareRefusal } from '../refusal';
import { showCovers } from './covers';
import { eraseContent, lockLink } from './links';
import { deleteParts, heldParts, insertParts } from './parts';
import type { Db } from './tables';

async function replaceContent(
  transaction: Db,
  slug: string,
  { root, parts: sent }: Publication,
) {
  const held = await heldParts(transaction, slug);
  const { chapters, used, missing } = outlineOf(
    root,
    new Map([...held, ...sent]),
  );
  const covers = new Set(chapters.flatMap(({ book }) => book?.cover ?? []));
  const missingCovers = await showCovers(transaction, slug, [...covers]);
  const hashes = [...missing, ...missingCovers];
  if (hashes.length > 0) {
    throw new ShareRefusal({ error: 'missing', hashes });
  }
  const added = [...sent.values()].filter(part => !held.has(part.hash));
  const dropped = [...held.keys()].filter(hash => !used.has(hash));
  await insertParts(transaction, slug, added);
  await deleteParts(transaction, slug, dropped);
}

/** One transaction: a reader sees the old page or the new one, whole. */
export function publish(db: Db, slug: string, publication: Publication) {
  const { revision, digest, expiresAt } = publication;
  return db.transaction().execute(async transaction => {
    const link = await lockLink(transaction, slug);
    if (revision === link.revision && digest === link.digest) {
      return;
    }
    if (revision <= link.revision) {
      throw new ShareRefusal({ error: 'revision', revision: link.revision });
    }
    const root = JSON.stringify(publication.root);
    await transaction
      .updateTable('shares')
      .set({ revision, digest, root, expires_at: expiresAt })
      .where('slug', '=', slug)
      .execute();
    if (expiresAt && expiresAt <= link.now) {
      await eraseContent(transaction, slug);
    } else {
      await replaceContent(transaction, slug, publication);
    }
  });
}
