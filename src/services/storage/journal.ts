import type { FileSystem } from '../../types/files';
import { readHeader, UNFINISHED } from './changeFile';
import type { ReadableFile } from './fileParts';

const FOLDER = 'notebook';
const SET_ASIDE = '.damaged';
/** In the order in which files of one number are written. */
const KINDS = ['change', 'erasure', 'snapshot', 'spare', 'reset'] as const;
const FILE_NAME = new RegExp(
  `^(\\d+)-(${KINDS.join('|')})\\.json(\\.damaged)?$`,
);

/**
 * An `erasure` is a change whose removed rows must leave the older files too.
 * A `snapshot` is the notebook after the change of its number, a `spare` is a
 * second one, and a `reset` is one that erases all before it.
 */
export type FileKind = (typeof KINDS)[number];

export interface JournalFile extends ReadableFile {
  path: string;
  number: number;
  kind: FileKind;
  setAside: boolean;
}

export interface Journal {
  /** The oldest first. */
  files: JournalFile[];
  /** Paths of writes that never ended, and so were never acknowledged. */
  unfinished: string[];
}

export const journalPath = (number: number, kind: FileKind) =>
  `${FOLDER}/${String(number).padStart(9, '0')}-${kind}.json`;

export const isSnapshot = ({ kind }: JournalFile) =>
  kind !== 'change' && kind !== 'erasure';

export async function listJournal(documents: FileSystem): Promise<Journal> {
  await documents.makeFolder(FOLDER);
  const files: JournalFile[] = [];
  const unfinished: string[] = [];
  for (const { name, size } of await documents.list(FOLDER)) {
    const path = `${FOLDER}/${name}`;
    const match = FILE_NAME.exec(name);
    if (match) {
      files.push({
        path,
        size,
        number: Number(match[1]),
        kind: match[2] as FileKind,
        setAside: match[3] !== undefined,
        read: range => documents.read(path, range),
      });
    } else if (name.endsWith(UNFINISHED)) {
      unfinished.push(path);
    }
  }
  files.sort(
    (a, b) =>
      a.number - b.number || KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind),
  );
  return { files, unfinished };
}

/** Renames a file so that folding never removes it. It keeps its place in the journal. */
export async function setAside(documents: FileSystem, file: JournalFile) {
  if (!file.setAside) {
    await documents.move(file.path, file.path + SET_ASIDE);
    file.setAside = true;
  }
}

async function removeFiles(
  documents: FileSystem,
  goes: (file: JournalFile) => boolean,
) {
  const { files } = await listJournal(documents);
  for (const file of files.filter(goes)) {
    await documents.remove(file.path);
  }
}

/** Removes what the snapshot of this number has made needless. */
export const pruneUpTo = (documents: FileSystem, snapshot: number) =>
  removeFiles(
    documents,
    file =>
      !file.setAside &&
      (isSnapshot(file) ? file.number < snapshot : file.number <= snapshot),
  );

export const eraseBefore = (documents: FileSystem, reset: number) =>
  removeFiles(documents, file => file.number < reset);

/** The cover files that a notebook rebuilt from these files could point at. */
export async function coversNeededBy(
  files: readonly ReadableFile[],
): Promise<string[]> {
  const paths = new Set<string>();
  for (const file of files) {
    (await readHeader(file))?.covers?.forEach(path => paths.add(path));
  }
  return [...paths];
}
