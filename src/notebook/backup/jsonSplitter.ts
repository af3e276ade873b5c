import { Refusal } from '../../utils/refusal';
import { BACKUP_LIMITS, inMegabytes } from './backup';

/** A file's bytes, one to a character, as `atob` gives them. */
export type Bytes = string;

export interface Item {
  /** The key of the list that holds it. */
  section: string;
  bytes: Bytes;
  /** Where in the file it starts. */
  start: number;
}

const DEEPEST = 32;
const BEYOND_ASCII = /[\x80-\xff]+/g;

/** Parses JSON in UTF-8. */
export function parseBytes(bytes: Bytes): unknown {
  try {
    return JSON.parse(
      bytes.replace(BEYOND_ASCII, run => decodeURIComponent(escape(run))),
    );
  } catch (error) {
    throw new Refusal(
      error instanceof URIError
        ? 'backup.errors.encoding'
        : 'backup.errors.damaged',
    );
  }
}

/** -1 when the string runs past the end of the bytes. */
function closingQuote(bytes: Bytes, opening: number): number {
  for (let quote = opening; ; ) {
    quote = bytes.indexOf('"', quote + 1);
    let backslashes = 0;
    while (bytes[quote - 1 - backslashes] === '\\') {
      backslashes++;
    }
    if (backslashes % 2 === 0) {
      return quote;
    }
  }
}

/**
 * Takes a JSON object part by part, and hands over the items of its lists one
 * at a time. It only finds where they begin and end: `JSON.parse` checks the
 * grammar of each item, and of the outline that is left without them.
 */
export function createJsonSplitter(onItem: (item: Item) => void) {
  const keys: string[] = [];
  let outline = '';
  let lastString = '';
  let depth = 0;
  let list: { empty: boolean } | undefined;
  /** The bytes not yet handed over, their place in the file, and how many are already scanned. */
  let held = '';
  let heldStart = 0;
  let scanned = 0;

  function push(part: Bytes) {
    const bytes = held + part;
    let from = 0;
    let at = scanned;
    for (; at < bytes.length; at++) {
      const byte = bytes[at];
      if (byte === '"') {
        const closing = closingQuote(bytes, at);
        if (closing < 0) {
          break;
        }
        if (depth === 1) {
          lastString = bytes.slice(at + 1, closing);
        }
        at = closing;
      } else if (list && depth === 2 && (byte === ',' || byte === ']')) {
        const item = bytes.slice(from, at);
        list.empty &&= byte === ']' && item.trim() === '';
        if (!list.empty) {
          onItem({ section: lastString, bytes: item, start: heldStart + from });
        }
        from = byte === ',' ? at + 1 : at;
        if (byte === ']') {
          list = undefined;
          depth--;
        }
      } else if (byte === '[' || byte === '{') {
        if (++depth > DEEPEST) {
          throw new Refusal('backup.errors.notABackup');
        }
        if (byte === '[' && depth === 2) {
          outline += bytes.slice(from, at + 1);
          from = at + 1;
          list = { empty: true };
        }
      } else if (byte === ']' || byte === '}') {
        depth--;
      } else if (byte === ':' && depth === 1) {
        keys.push(lastString);
      }
    }
    held = bytes.slice(from);
    heldStart += from;
    scanned = at - from;
    if (outline.length + held.length > BACKUP_LIMITS.item) {
      throw new Refusal('backup.errors.itemTooLarge', {
        limit: inMegabytes(BACKUP_LIMITS.item),
      });
    }
  }

  /** Gives the object with its lists emptied. */
  function end(): unknown {
    if (depth > 0) {
      throw new Refusal('backup.errors.cutShort');
    }
    return parseBytes(outline + held);
  }

  return { push, end, keys };
}
