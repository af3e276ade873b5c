import { Buffer } from 'node:buffer';
import type { ByteRange, PickedFile } from '../../src/types/files';
import { createFileTree, type StandInFiles } from './fileTree';

function readParts(parts: Buffer[], range?: ByteRange) {
  if (parts.length > 1) {
    // Joined in place, so that reading a long file range by range joins it once.
    parts.splice(0, parts.length, Buffer.concat(parts));
  }
  const end = range && range.start + range.length;
  return parts[0]?.toString('base64', range?.start, end) ?? '';
}

/** An empty folder of a phone, for tests and benchmarks in Node. */
export function createMemoryFiles(): StandInFiles {
  return createFileTree<Buffer>({
    toPart: content =>
      typeof content === 'string'
        ? Buffer.from(content, 'base64')
        : Buffer.from(content),
    read: readParts,
    sizeOf: part => part.length,
    uri: ({ path }) => `file:///memory/${path}`,
  });
}

/** What the file picker hands over. Text is stored as UTF-8. */
export function createPickedFile(
  name: string,
  content: string | Uint8Array,
): PickedFile {
  let bytes: Buffer | undefined = Buffer.from(content);
  return {
    name,
    size: bytes.length,
    async read(range) {
      if (!bytes) {
        throw new Error(`ENOENT: '${name}'`);
      }
      return readParts([bytes], range);
    },
    async discard() {
      bytes = undefined;
    },
  };
}
