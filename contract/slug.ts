import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

export const SECRET_BYTES = 32;
export const SECRET_PATTERN = /^[\w-]{43}$/;
export const SLUG_PATTERN = /^[\w-]{22}$/;

export const secretFromBytes = (randomBytes: Uint8Array): string =>
  base64urlnopad.encode(randomBytes);

/** A link's address. Recipients know it, and can't work back to the secret that writes to it. */
export const slugFromSecret = (secret: string): string =>
  base64urlnopad.encode(sha256(utf8ToBytes(secret))).slice(0, 22);
