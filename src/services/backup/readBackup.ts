import {
  BACKUP_LIMITS,
  countBy,
  inMegabytes,
  type Backup,
  type Counts,
} from '../../notebook/backup/backup';
import { photoOf, readCover } from '../../notebook/backup/covers';
import { parseBytes } from '../../notebook/backup/jsonSplitter';
import { createBackupParser } from '../../notebook/backup/parser';
import { opensLikeBackup } from '../../notebook/backup/recognise';
import type { Photo } from '../../types/files';
import type { Id } from '../../types/model';
import { createPace } from '../../utils/pace';
import { Refusal } from '../../utils/refusal';
import { runInSlices, type WorkOptions } from '../../utils/work';
import { rangesOf, type ReadableFile } from '../storage/fileParts';

/** A valid backup. Its covers stay in the file, so keep that until the restore has ended. */
export interface OpenBackup extends Backup {
  counts: Counts & { covers: number };
  /** By book. */
  covers: Map<Id, () => Promise<Photo>>;
}

/** Reads only the file's first part. */
export async function isBackupFile(file: ReadableFile): Promise<boolean> {
  const [opening] = rangesOf(file.size);
  return !!opening && opensLikeBackup(atob(await file.read(opening)));
}

export async function readBackup(
  file: ReadableFile,
  options: WorkOptions = {},
): Promise<OpenBackup> {
  if (file.size > BACKUP_LIMITS.file) {
    throw new Refusal('backup.errors.tooLarge', {
      size: inMegabytes(file.size),
      limit: inMegabytes(BACKUP_LIMITS.file),
    });
  }
  const parser = createBackupParser();
  const pace = createPace(options);
  for (const range of rangesOf(file.size)) {
    parser.push(atob(await file.read(range)));
    await pace((range.start + range.length) / file.size);
  }
  const { coverRanges, ...backup } = await runInSlices(parser.finish(), {
    signal: options.signal,
  });

  const covers: OpenBackup['covers'] = new Map();
  for (const { id } of backup.rows.books) {
    const range = coverRanges.get(id);
    if (range) {
      covers.set(id, async () =>
        photoOf(readCover(parseBytes(atob(await file.read(range))))),
      );
    }
  }
  const counts = countBy(section => backup.rows[section].length);
  return { ...backup, covers, counts: { ...counts, covers: covers.size } };
}
