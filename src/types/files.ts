/** Bytes cross to native code as base64: the library's own UTF-8 conversion takes seconds. */
export type Base64 = string;

export interface FileEntry {
  name: string;
  size: number;
}

export interface ByteRange {
  start: number;
  length: number;
}

/** One of the app's folders. Every path is relative to it and uses "/". */
export interface FileSystem {
  /** Makes the parents too, and accepts a folder that exists. */
  makeFolder(path: string): Promise<void>;
  /** Rejects when the folder is missing or unreadable: the phone can't tell the two apart. */
  list(folder: string): Promise<FileEntry[]>;
  read(path: string, range?: ByteRange): Promise<Base64>;
  /** Not atomic: a kill can leave any first part of the content. Never aim it at a file that matters. */
  write(path: string, content: Base64): Promise<void>;
  append(path: string, content: Base64): Promise<void>;
  /** Renames a file in one step. Rejects when the target exists. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, and accepts one that is missing. */
  remove(path: string): Promise<void>;
  /** Rejects, leaving no file, on a timeout or any status but 200. */
  download(url: string, path: string): Promise<void>;
  /** The address by which an image view or the share sheet opens the file. */
  uri(path: string): string;
}

/** What `FileSystem` rejects with when the device has no room left. */
export class DiskFullError extends Error {}

/** A private copy of a file that the reader chose. */
export interface PickedFile extends FileEntry {
  read(range?: ByteRange): Promise<Base64>;
  /** Removes the copy. */
  discard(): Promise<void>;
}

export interface FilePicker {
  /** Resolves to undefined when the reader cancels. */
  pick(): Promise<PickedFile | undefined>;
}

export interface Photo {
  content: Base64;
  extension: 'jpg' | 'png';
}

/** In pixels: enough for the largest cover that a screen shows. */
export const PHOTO_LONGEST_SIDE = 900;

export interface PhotoPicker {
  /** A photo scaled down to cover size, or undefined when the reader cancels. */
  pick(): Promise<Photo | undefined>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
