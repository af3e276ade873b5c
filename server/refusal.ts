import type { ShareErrorBody } from '../contract/errors';
import { SHARE_LIMITS } from '../contract/limits';

export type Limit = keyof typeof SHARE_LIMITS;

/** A call that the server says no to. Any other error is the server's own failure. */
export class ShareRefusal extends Error {
  constructor(readonly body: ShareErrorBody) {
    super(body.error);
  }
}

export const invalid = (field: string, message: string) =>
  new ShareRefusal({ error: 'invalid', field, message });

export const tooLarge = (limit: Limit) =>
  new ShareRefusal({ error: 'too-large', limit, max: SHARE_LIMITS[limit] });

export function checkLimit(limit: Limit, amount: number): void {
  if (amount > SHARE_LIMITS[limit]) {
    throw tooLarge(limit);
  }
}
