import { toBase64url } from '@exodus/bytes/base64.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

export const SECRET_BYTES = 32;
export const SECRET_PATTERN = /^[\w-]{43}$/;
export const SLUG_PATTERN = /^[\w-]{22}$/;

export const secretFromBytes = (randomBytes: Uint8Array): string =>
  toBase64url(randomBytes);

/** A link's address. Recipients know it, and can't work back to the secret that writes to it. */
export const slugFromSecret = (secret: string): string =>
  toBase64url(sha256(utf8ToBytes(secret))).slice(0, 22);
