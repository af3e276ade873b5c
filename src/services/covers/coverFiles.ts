import { v4 as uuid } from 'uuid';
import type { Notebook } from '../../notebook/notebook';
import type { FileSystem, Photo } from '../../types/files';
import { removeQuietly } from '../storage/fileParts';

export const COVERS_FOLDER = 'covers';

/** A cover file never changes, so its path always stands for the same image. */
async function createCoverFile(
  documents: FileSystem,
  extension: Photo['extension'],
  fill: (path: string) => Promise<void>,
): Promise<string> {
  const path = `${COVERS_FOLDER}/${uuid()}.${extension}`;
  await documents.makeFolder(COVERS_FOLDER);
  await fill(path);
  return path;
}

/** Resolves to the new file's path, for a book's `coverLocalPath`. */
export const saveCoverFile = (documents: FileSystem, image: Photo) =>
  createCoverFile(documents, image.extension, path =>
    documents.write(path, image.content),
  );

export const downloadCoverFile = (documents: FileSystem, url: string) =>
  createCoverFile(documents, 'jpg', path => documents.download(url, path));

/** The files of the notebook's books, the recently deleted ones included. */
export function coverPathsOf({ books, trash }: Notebook): string[] {
  return books
    .all()
    .concat(trash.all().flatMap(entry => entry.book ?? []))
    .flatMap(book => book.coverLocalPath ?? []);
}

/**
 * Removes the files that nothing needs, and never rejects. Run it only at
 * start-up: later, an open editor or an undo may hold a file that no book names.
 */
export async function sweepCoverFiles(
  documents: FileSystem,
  notebook: Notebook,
  findRestorable: (documents: FileSystem) => Promise<string[]>,
): Promise<void> {
  const files = await documents.list(COVERS_FOLDER).catch(() => []);
  const used = new Set(coverPathsOf(notebook));
  const unused = files
    .map(({ name }) => `${COVERS_FOLDER}/${name}`)
    .filter(path => !used.has(path));
  // Finding out opens every file of the journal, which most starts can be spared.
  if (unused.length > 0) {
    const restorable = new Set(
      await findRestorable(documents).catch(() => unused),
    );
    for (const path of unused.filter(file => !restorable.has(file))) {
      await removeQuietly(documents, path);
    }
  }
}
