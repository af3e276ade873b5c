import type { Part, SentPart } from '../library/parts';
import { anyOf, type Db } from './tables';

const ROWS_PER_INSERT = 500;
const BYTES_PER_INSERT = 1_000_000;

export async function heldParts(db: Db, slug: string) {
  const rows = await db
    .selectFrom('parts')
    .select(['hash', 'list', 'children', 'items', 'bytes', 'cover'])
    .where('slug', '=', slug)
    .execute();
  return new Map<string, Part>(rows.map(part => [part.hash, part]));
}

/** Fetches these parts' text, and returns a function that gives one part's items. */
export async function loadContent(db: Db, slug: string, parts: Part[]) {
  const rows = await db
    .selectFrom('parts')
    .select(['hash', 'content'])
    .where('slug', '=', slug)
    .where('hash', '=', anyOf(parts.map(part => part.hash)))
    .execute();
  const contents = new Map(rows.map(row => [row.hash, row.content]));
  return <Item>(part: Part): Item[] => JSON.parse(contents.get(part.hash)!);
}

function* inBatches(parts: SentPart[]) {
  let batch: SentPart[] = [];
  let bytes = 0;
  for (const part of parts) {
    batch.push(part);
    bytes += part.bytes;
    if (batch.length === ROWS_PER_INSERT || bytes > BYTES_PER_INSERT) {
      yield batch;
      batch = [];
      bytes = 0;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

export async function insertParts(db: Db, slug: string, parts: SentPart[]) {
  for (const batch of inBatches(parts)) {
    const rows = batch.map(part => ({
      ...part,
      slug,
      children: JSON.stringify(part.children),
      content: JSON.stringify(part.content),
    }));
    await db.insertInto('parts').values(rows).execute();
  }
}

export async function deleteParts(db: Db, slug: string, hashes: string[]) {
  await db
    .deleteFrom('parts')
    .where('slug', '=', slug)
    .where('hash', '=', anyOf(hashes))
    .execute();
}
