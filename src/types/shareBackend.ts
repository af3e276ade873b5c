import type { ShareErrorBody } from '../../contract/errors';
import type { WorkOptions } from '../utils/work';
import type { LinkAddress } from './shareLink';

/** A call rejects with a `ShareError` when the server says no. After any other error, it may or may not have arrived. */
export interface ShareBackend {
  /** What the recipient opens. */
  pageUrl(slug: string): string;
  /** `snapshot` is JSON text. */
  publish(
    address: LinkAddress,
    snapshot: string,
    options?: WorkOptions,
  ): Promise<void>;
  uploadCover(
    address: LinkAddress,
    hash: string,
    image: Uint8Array,
  ): Promise<void>;
  remove(address: LinkAddress): Promise<void>;
}

export class ShareError extends Error {
  constructor(
    readonly body: ShareErrorBody | { error: 'too-large' },
    readonly retryAfterMs = 0,
  ) {
    super(body.error);
  }
}
