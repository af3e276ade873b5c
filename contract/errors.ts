import type { SHARE_LIMITS } from './limits';

/** The body of every refusal by the share server. */
export type ShareErrorBody =
  /** `field` is a path such as `books.0.title`, or `body`, or `cover`. */
  | { error: 'invalid'; field: string; message: string }
  | { error: 'unauthorized' }
  | { error: 'forbidden' }
  | { error: 'timeout' }
  /** The server holds this revision. Send again under the next one. */
  | { error: 'revision'; revision: number }
  /** Books, groups and covers that the link does not hold. Send them, then try again. */
  | { error: 'missing'; hashes: string[] }
  | { error: 'deleted' }
  | { error: 'too-large'; limit: keyof typeof SHARE_LIMITS; max: number }
  /** Comes with a Retry-After header, in seconds, as `unavailable` does. */
  | { error: 'too-frequent' }
  | { error: 'unavailable' };

export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  timeout: 408,
  revision: 409,
  missing: 409,
  deleted: 410,
  'too-large': 413,
  'too-frequent': 429,
  unavailable: 503,
} as const satisfies Record<ShareErrorBody['error'], number>;
