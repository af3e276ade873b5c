import { ShareError, type ShareBackend } from '../../types/shareBackend';
import { stage } from '../../utils/pace';
import type { CoverImages } from './coverImages';
import type { HeldParts } from './heldParts';
import { COVERS_SENT, PACKED, type LiveLink } from './liveLink';
import type { Parcel } from './packer';

/** Parts nest, so the server may ask for missing ones several times over. */
const MAX_ROUNDS = 40;

const refusalIn = (error: unknown) =>
  error instanceof ShareError ? error.body : undefined;

/** Returns a function that gets the link's latest parcel to the server, sending only what it lacks. */
export function createSender(
  link: LiveLink,
  backend: ShareBackend,
  covers: CoverImages,
  held: HeldParts,
) {
  async function sendCover(hash: string, path: string) {
    const image = await covers.read(path);
    if (!image) {
      return covers.leaveOut(path);
    }
    try {
      await backend.uploadCover(link.get(), hash, image);
    } catch (error) {
      switch (refusalIn(error)?.error) {
        case 'invalid':
          return covers.refuse(path, hash, image);
        case 'too-large':
          return covers.leaveOut(path);
        default:
          throw error;
      }
    }
  }

  async function sendCovers(hashes: string[]) {
    const { onProgress } = stage(link.options, PACKED, COVERS_SENT);
    for (const [index, hash] of hashes.entries()) {
      // Asked each time, since the reader may narrow the link during a long upload.
      const path = (await link.currentParcel()).coverPaths.get(hash);
      if (path) {
        await sendCover(hash, path);
      }
      onProgress?.((index + 1) / hashes.length);
    }
  }

  /** Saved first: if the answer is lost, nothing is taken for published, and no revision is used twice. */
  const nextRevision = (taken = 0) =>
    link.update(({ revision }) => ({
      revision: Math.max(revision, taken) + 1,
      publishedDigest: undefined,
    }));

  async function sendSnapshot(missing: Set<string>): Promise<Parcel> {
    const wasHeld = await held.recall();
    const parcel = await link.currentParcel();
    const { lastPublishedAt } = link.get();
    // On a new phone, a page that was published is taken to hold all until the server says otherwise.
    const isHeld = (hash: string) =>
      !missing.has(hash) && (wasHeld?.(hash) ?? lastPublishedAt !== undefined);
    const snapshot = await link.snapshotOf(parcel, isHeld);
    if (!link.isCurrent(parcel)) {
      return sendSnapshot(missing);
    }
    const options = stage(link.options, COVERS_SENT, 1);
    await backend.publish(link.get(), snapshot, options);
    await held.remember(parcel.library);
    return parcel;
  }

  return async function send(): Promise<Parcel> {
    const isFirst = link.get().revision === 0;
    await nextRevision();
    if (isFirst) {
      // Ahead of the snapshot, which would otherwise travel twice.
      const { coverPaths } = await link.currentParcel();
      await sendCovers(Array.from(coverPaths.keys()));
    }
    const missing = new Set<string>();
    for (let round = 1; ; round++) {
      try {
        return await sendSnapshot(missing);
      } catch (error) {
        const refusal = round < MAX_ROUNDS ? refusalIn(error) : undefined;
        if (refusal?.error === 'revision') {
          await nextRevision(refusal.revision);
        } else if (refusal?.error === 'missing') {
          refusal.hashes.forEach(hash => missing.add(hash));
          await sendCovers(refusal.hashes);
        } else {
          throw error;
        }
      }
    }
  };
}
