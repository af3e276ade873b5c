import {
  countBy,
  type BackupSettings,
  type Counts,
} from '../../notebook/backup/backup';
import { backupRowsOf } from '../../notebook/backup/contents';
import { applyChange } from '../../notebook/change';
import { EMPTY_NOTEBOOK, type Notebook } from '../../notebook/notebook';
import type { FileSystem } from '../../types/files';
import type { Instant } from '../../types/model';
import { createPace } from '../../utils/pace';
import { Refusal } from '../../utils/refusal';
import type { WorkOptions } from '../../utils/work';
import {
  readChangeFile,
  readHeader,
  writeChangeFile,
} from '../storage/changeFile';
import { wholeNotebook } from '../storage/entries';
import type { ReadableFile } from '../storage/fileParts';

export const REPLACED_FOLDER = 'replaced';

/** More than one, so that trying a second wrong backup does not cost the reader their notebook. */
const COPIES_KEPT = 3;

/** A copy of the notebook as it was just before a replace. */
export interface ReplacedNotebook {
  number: number;
  replacedAt: Instant;
  counts: Counts;
  settings: BackupSettings;
}

export const replacedPath = (number: number) =>
  `${REPLACED_FOLDER}/${number}.json`;

/** The newest first. */
export async function replacedFiles(
  documents: FileSystem,
): Promise<(ReadableFile & { number: number })[]> {
  await documents.makeFolder(REPLACED_FOLDER);
  return (await documents.list(REPLACED_FOLDER))
    .filter(({ name }) => /^\d+\.json$/.test(name))
    .map(({ name, size }) => ({ size, number: parseInt(name, 10) }))
    .sort((a, b) => b.number - a.number)
    .map(file => ({
      ...file,
      read: range => documents.read(replacedPath(file.number), range),
    }));
}

/** The newest first. */
export async function listReplaced(documents: FileSystem) {
  const headers = await Promise.all(
    (await replacedFiles(documents)).map(readHeader),
  );
  return headers.flatMap(
    header => (header?.about as ReplacedNotebook | undefined) ?? [],
  );
}

/** Resolves to the copy's path. */
export async function keepReplaced(
  documents: FileSystem,
  notebook: Notebook,
  details: Pick<ReplacedNotebook, 'replacedAt' | 'settings'>,
  options: WorkOptions,
): Promise<string> {
  const [newest] = await replacedFiles(documents);
  const rows = backupRowsOf(notebook);
  const about: ReplacedNotebook = {
    ...details,
    number: (newest?.number ?? 0) + 1,
    counts: countBy(section => rows[section].length),
  };
  const path = replacedPath(about.number);
  await writeChangeFile(documents, path, wholeNotebook(notebook), {
    ...options,
    about,
  });
  return path;
}

export async function dropOldestReplaced(documents: FileSystem) {
  const files = await replacedFiles(documents);
  for (const { number } of files.slice(COPIES_KEPT)) {
    await documents.remove(replacedPath(number));
  }
}

export async function readReplaced(
  documents: FileSystem,
  { number }: ReplacedNotebook,
  options: WorkOptions,
): Promise<Notebook> {
  const files = await replacedFiles(documents);
  const file = files.find(candidate => candidate.number === number);
  const content = file && (await readChangeFile(file, createPace(options)));
  if (content?.state !== 'whole') {
    throw new Refusal(
      content?.state === 'newer'
        ? 'storage.newerVersion'
        : 'backup.errors.copyDamaged',
    );
  }
  return applyChange(EMPTY_NOTEBOOK, content.change);
}
