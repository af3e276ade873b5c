import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { stringify } from 'safe-stable-stringify';

export const HASH_PATTERN = /^[0-9a-f]{64}$/;

/** JSON with sorted keys and no spaces, so that equal values give equal text. */
export const canonicalJson = (value: object): string => stringify(value);

/** A cover's name: the SHA-256 of its bytes, in hex. */
export const hashOfBytes = (bytes: Uint8Array): string =>
  bytesToHex(sha256(bytes));

/** A book's or a group's name. Any book or group inside it must be written as its hash. */
export const hashOfJson = (value: object): string =>
  hashOfBytes(utf8ToBytes(canonicalJson(value)));
