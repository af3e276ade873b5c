import { fromBase64 } from '@exodus/bytes/base64.js';
import { hashOfBytes } from '../../../contract/hash';
import { SHARE_LIMITS } from '../../../contract/limits';
import { createPace } from '../../utils/pace';
import type { WorkOptions } from '../../utils/work';
import type { Core } from '../core';
import { coverPathsOf } from '../covers/coverFiles';

export const COVER_HASHES_KEY = 'coverHashes';
/** Stands for the hash of a file that the server would not take. */
const UNFIT = '';

export type CoverImages = ReturnType<typeof createCoverImages>;

/** Cover files by their hashes. A file never changes, so it is hashed once and remembered across starts. */
export function createCoverImages({
  platform: { documents, keyValues },
  store,
}: Core<'documents' | 'keyValues'>) {
  let hashes: Map<string, string> | undefined;
  const leftOut = new Set<string>();
  let corrections = 0;

  const load = () =>
    keyValues
      .getItem(COVER_HASHES_KEY)
      .then(stored => new Map<string, string>(JSON.parse(stored ?? '[]')))
      .catch(() => new Map<string, string>());

  async function save() {
    const needed = new Set(coverPathsOf(store.get()));
    const kept = Array.from(hashes ?? []).filter(([path]) => needed.has(path));
    await keyValues
      .setItem(COVER_HASHES_KEY, JSON.stringify(kept))
      .catch(() => {});
  }

  const read = (path: string) =>
    documents
      .read(path)
      .then(content => fromBase64(content))
      .catch(() => undefined);

  return {
    /** Resolves to undefined when the file is missing or unreadable. */
    read,
    /** It goes up whenever a hash that was given out turns out to be of no use. */
    corrections: () => corrections,

    /** The hashes of those files that can be shown, by path. */
    async hashAll(paths: string[], options: WorkOptions) {
      const known = (hashes ??= await load());
      const fresh = paths.filter(
        path => !known.has(path) && !leftOut.has(path),
      );
      const pace = createPace(options);
      for (const [index, path] of fresh.entries()) {
        const image = await read(path);
        if (image) {
          const fits = image.length <= SHARE_LIMITS.coverBytes;
          known.set(path, fits ? hashOfBytes(image) : UNFIT);
        } else {
          leftOut.add(path);
        }
        await pace(index / fresh.length);
      }
      if (fresh.length > 0) {
        await save();
      }
      return (path = '') => known.get(path) || undefined;
    },

    /** Pages go without this file until the next start. */
    leaveOut(path: string) {
      hashes?.delete(path);
      leftOut.add(path);
      corrections++;
      return save();
    },

    /** The server found that the file is no image, or else that it is not the one that was hashed. */
    refuse(path: string, sentHash: string, image: Uint8Array) {
      const hash = hashOfBytes(image);
      hashes?.set(path, hash === sentHash ? UNFIT : hash);
      corrections++;
      return save();
    },
  };
}
