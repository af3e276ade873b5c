import {
  DiskFullError,
  type Base64,
  type ByteRange,
  type FileSystem,
} from '../../src/types/files';
import { createQueue } from '../../src/utils/queue';

/** A file's content is a list of parts, so that appending copies nothing. A folder has none. */
export interface Entry<Part> {
  path: string;
  parts?: Part[];
}

/** How a file tree holds its bytes. */
export interface Medium<Part> {
  toPart(content: Base64 | ArrayBuffer): Part | Promise<Part>;
  read(parts: Part[], range?: ByteRange): Base64 | Promise<Base64>;
  sizeOf(part: Part): number;
  uri(entry: Entry<Part>): string;
  persist?(removed: Entry<Part>[], added: Entry<Part>[]): Promise<void>;
}

export interface StandInFiles extends FileSystem {
  /** On a full disk a write leaves an empty file behind and rejects, as on Android. */
  setDiskFull(full: boolean): void;
  /** The path of every file, sorted. */
  paths(): string[];
}

const DOWNLOAD_TIMEOUT_MS = 20000;

const parentOf = (path: string) => path.substring(0, path.lastIndexOf('/'));
const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);
const missing = (path: string) => new Error(`ENOENT: '${path}'`);

/** The rules of a phone's file system, over any medium. In `stored`, a folder precedes its content. */
export function createFileTree<Part>(
  medium: Medium<Part>,
  stored: Entry<Part>[] = [],
): StandInFiles {
  const folders = new Map([['', new Map<string, Entry<Part>>()]]);
  const inTurn = createQueue();
  let diskFull = false;

  const find = (path: string) => folders.get(parentOf(path))?.get(path);

  function folderAt(path: string) {
    const folder = folders.get(path);
    if (!folder) {
      throw missing(path);
    }
    return folder;
  }

  function partsAt(path: string) {
    const parts = find(path)?.parts;
    if (!parts) {
      throw missing(path);
    }
    return parts;
  }

  function entriesUnder(path: string): Entry<Part>[] {
    const children = [...(folders.get(path)?.values() ?? [])];
    return children.flatMap(child => [child, ...entriesUnder(child.path)]);
  }

  function insert(entry: Entry<Part>) {
    folderAt(parentOf(entry.path)).set(entry.path, entry);
    if (!entry.parts) {
      folders.set(entry.path, new Map());
    }
  }

  async function commit(removed: Entry<Part>[], added: Entry<Part>[]) {
    await medium.persist?.(removed, added);
    for (const { path } of removed) {
      folders.get(parentOf(path))?.delete(path);
      folders.delete(path);
    }
    added.forEach(insert);
  }

  async function put(
    path: string,
    content: Base64 | ArrayBuffer,
    keep = false,
  ) {
    const old = folderAt(parentOf(path)).get(path);
    if (folders.has(path)) {
      throw new Error(`EISDIR: '${path}'`);
    }
    const refused = diskFull;
    const kept = (keep && old?.parts) || [];
    const parts = refused ? kept : [...kept, await medium.toPart(content)];
    await commit(old ? [old] : [], [{ path, parts }]);
    if (refused) {
      throw new DiskFullError();
    }
  }

  async function makeFolder(path: string) {
    if (folders.has(path)) {
      return;
    }
    if (find(path)) {
      throw new Error(`EEXIST: '${path}'`);
    }
    if (diskFull) {
      throw new DiskFullError();
    }
    await makeFolder(parentOf(path));
    await commit([], [{ path }]);
  }

  function move(from: string, to: string) {
    const parts = partsAt(from);
    if (folderAt(parentOf(to)).has(to)) {
      throw new Error(`EEXIST: '${to}'`);
    }
    return commit([{ path: from, parts }], [{ path: to, parts }]);
  }

  function remove(path: string) {
    const entry = find(path);
    return commit(entry ? [entry, ...entriesUnder(path)] : [], []);
  }

  // Newest first: a phone lists in no useful order, so nothing may count on one.
  const list = (folder: string) =>
    [...folderAt(folder).values()].reverse().map(({ path, parts = [] }) => ({
      name: nameOf(path),
      size: parts.reduce((sum, part) => sum + medium.sizeOf(part), 0),
    }));

  stored.forEach(insert);

  return {
    makeFolder: path => inTurn(() => makeFolder(path)),
    list: folder => inTurn(() => list(folder)),
    read: (path, range) => inTurn(() => medium.read(partsAt(path), range)),
    write: (path, content) => inTurn(() => put(path, content)),
    append: (path, content) => inTurn(() => put(path, content, true)),
    move: (from, to) => inTurn(() => move(from, to)),
    remove: path => inTurn(() => remove(path)),
    async download(url, path) {
      const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
      const response = await fetch(url, { signal });
      const bytes = await response.arrayBuffer();
      if (response.status !== 200) {
        throw new Error(`The download answered ${response.status}`);
      }
      await inTurn(() => put(path, bytes)).catch(async error => {
        await inTurn(() => remove(path));
        throw error;
      });
    },
    uri: path => medium.uri(find(path) ?? { path }),
    setDiskFull(full) {
      diskFull = full;
    },
    paths: () =>
      entriesUnder('')
        .flatMap(({ path, parts }) => (parts ? [path] : []))
        .sort(),
  };
}
