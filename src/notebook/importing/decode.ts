import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '../../utils/refusal';

export const MAX_IMPORT_MEGABYTES = 64;

const UNREADABLE_BYTE = '\ufffd';
const SAMPLE_LENGTH = 100000;

export const isGarbled = (text: string) => text.includes(UNREADABLE_BYTE);

/** A few damaged characters cost only their records. When most accents are, the whole file is at fault. */
export function isMostlyGarbled(text: string): boolean {
  const first = text.indexOf(UNREADABLE_BYTE);
  if (first < 0) {
    return false;
  }
  const beyondAscii = text
    .substring(first - SAMPLE_LENGTH, first + SAMPLE_LENGTH)
    .replace(/[^\u0080-\uffff]+/g, '');
  const damaged = beyondAscii.split(UNREADABLE_BYTE).length - 1;
  return damaged * 2 > beyondAscii.length;
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MAX_IMPORT_MEGABYTES * 1024 * 1024) {
    throw new Refusal('importing.errors.tooLarge', {
      max: MAX_IMPORT_MEGABYTES,
    });
  }
}

/** Reads UTF-8 and UTF-16. Bytes of any other encoding come out garbled. */
export const decode = (bytes: Uint8Array): string => legacyHookDecode(bytes);
