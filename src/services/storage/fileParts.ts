import type { Base64, ByteRange, FileSystem } from '../../types/files';

/** Small enough to prepare between two frames, large enough to keep native calls few. */
const PART_BYTES = 128 * 1024;

export interface ReadableFile {
  size: number;
  read(range?: ByteRange): Promise<Base64>;
}

export function* rangesOf(
  size: number,
  partBytes = PART_BYTES,
): Generator<ByteRange> {
  for (let start = 0; start < size; start += partBytes) {
    yield { start, length: Math.min(partBytes, size - start) };
  }
}

/** Writes ASCII text to a new file without ever holding more than one part of it. */
export function createPartWriter(
  files: FileSystem,
  path: string,
  afterPart: () => Promise<void>,
) {
  let waiting: string[] = [];
  let waitingBytes = 0;
  let size = 0;

  async function flush() {
    const content = btoa(waiting.join(''));
    await (size ? files.append(path, content) : files.write(path, content));
    size += waitingBytes;
    waiting = [];
    waitingBytes = 0;
  }

  return {
    async write(pieces: Iterable<string>): Promise<void> {
      for (const piece of pieces) {
        if (waitingBytes >= PART_BYTES) {
          await flush();
          await afterPart();
        }
        waiting.push(piece);
        waitingBytes += piece.length;
      }
    },
    /** Resolves to the file's size. */
    async close(): Promise<number> {
      await flush();
      return size;
    },
  };
}

/** For tidying up, where a failure must not hide the job's own outcome. */
export const removeQuietly = (files: FileSystem, path: string) =>
  files.remove(path).catch(() => {});
