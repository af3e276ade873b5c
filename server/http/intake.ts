import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import { SHARE_LIMITS } from '../../contract/limits';
import { checkLimit, invalid, ShareRefusal, tooLarge } from '../refusal';

type BodyLimit = 'snapshotBytes' | 'coverBytes';

/** All the bodies in memory at once. */
const BYTES_IN_HAND = 1.25 * SHARE_LIMITS.snapshotBytes;
/** An ordinary edit gets through even while large uploads fill the rest. */
const SMALL_BODY_BYTES = 32 * 1024;
const LEAST_BYTES_PER_MS = 1;

/** Reads request bodies, and refuses those too large, too slow, or too many to hold at once. */
export function createIntake(stalledUploadMs: number) {
  let inHand = 0;

  function read(
    request: IncomingMessage,
    limit: BodyLimit,
    taken: { bytes: number },
  ) {
    return new Promise<Buffer>((resolve, reject) => {
      const chunks: Buffer[] = [];
      let bytesAtLastLook = 0;
      const pace = setInterval(() => {
        const arrived = taken.bytes - bytesAtLastLook;
        bytesAtLastLook = taken.bytes;
        if (arrived < stalledUploadMs * LEAST_BYTES_PER_MS) {
          settle(new ShareRefusal({ error: 'timeout' }));
        }
      }, stalledUploadMs);

      // After a refusal the rest flows on unread, so that the sender hears why.
      function settle(refusal?: ShareRefusal) {
        clearInterval(pace);
        request.off('data', take);
        const received = chunks.splice(0);
        return refusal ? reject(refusal) : resolve(Buffer.concat(received));
      }

      function take(chunk: Buffer) {
        chunks.push(chunk);
        taken.bytes += chunk.length;
        inHand += chunk.length;
        if (taken.bytes > SHARE_LIMITS[limit]) {
          settle(tooLarge(limit));
        } else if (inHand > BYTES_IN_HAND && taken.bytes > SMALL_BODY_BYTES) {
          settle(new ShareRefusal({ error: 'unavailable' }));
        }
      }

      request.on('data', take);
      finished(request, error =>
        settle(error ? invalid('body', 'was cut short') : undefined),
      );
    });
  }

  /** The body counts as in hand until `handle` is done with it. */
  return async function withBody<Result>(
    request: IncomingMessage,
    limit: BodyLimit,
    handle: (body: Buffer) => Promise<Result>,
  ): Promise<Result> {
    checkLimit(limit, Number(request.headers['content-length'] ?? 0));
    const taken = { bytes: 0 };
    try {
      return await handle(await read(request, limit, taken));
    } finally {
      inHand -= taken.bytes;
    }
  };
}
