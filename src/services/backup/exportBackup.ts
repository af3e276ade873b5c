import {
  BACKUP_LIMITS,
  inMegabytes,
  SECTIONS,
  type Backup,
} from '../../notebook/backup/backup';
import { backupRowsOf, textBeforeCovers } from '../../notebook/backup/contents';
import { isImage } from '../../notebook/backup/covers';
import { readSettings } from '../../notebook/backup/rowReaders';
import type { Platform } from '../../types/platform';
import { createPace } from '../../utils/pace';
import { Refusal } from '../../utils/refusal';
import type { WorkOptions } from '../../utils/work';
import type { Core } from '../core';
import { createPartWriter, removeQuietly } from '../storage/fileParts';
import { ruleContext } from '../store';

const FOLDER = 'backups';
/** For the progress bar: a cover takes about as long as this many rows. */
const ROWS_PER_COVER = 20;

export interface ExportOutcome {
  /** False when the reader closed the share sheet. */
  shared: boolean;
  /** Covers whose files were unreadable, or too large to import again. */
  coversLeftOut: number;
}

/** Resolves to the number of covers left out. */
async function writeBackup(
  { documents, caches }: Pick<Platform, 'documents' | 'caches'>,
  path: string,
  backup: Backup,
  options: WorkOptions,
): Promise<number> {
  const books = backup.rows.books.filter(book => book.coverLocalPath);
  const total = SECTIONS.reduce(
    (sum, section) => sum + backup.rows[section].length,
    books.length * ROWS_PER_COVER,
  );
  let done = 0;
  let size = 0;
  const pace = createPace(options);
  const writer = createPartWriter(caches, path, () =>
    pace(Math.min(1, done / total)),
  );

  function* text() {
    for (const piece of textBeforeCovers(backup)) {
      done++;
      size += piece.length;
      if (size > BACKUP_LIMITS.text) {
        const limit = inMegabytes(BACKUP_LIMITS.text);
        throw new Refusal('backup.errors.tooMuchText', { limit });
      }
      yield piece;
    }
    yield ',\n"covers":[';
  }
  await writer.write(text());

  let covers = 0;
  for (const { id, coverLocalPath } of books) {
    // One lost image must not stand between the reader and a backup of their quotes.
    const content = await documents.read(coverLocalPath!).catch(() => '');
    const fits =
      content.length < BACKUP_LIMITS.item / 2 &&
      size < BACKUP_LIMITS.file - BACKUP_LIMITS.item;
    if (fits && isImage(content)) {
      const cover = JSON.stringify({ bookId: id, content });
      await writer.write([covers++ > 0 ? ',\n' : '\n', cover]);
      size += cover.length;
    }
    done += ROWS_PER_COVER;
  }
  await writer.write([']}\n']);
  await writer.close();
  await pace(1);
  return books.length - covers;
}

export async function exportBackup(
  {
    platform,
    store,
    settings,
  }: Core<'documents' | 'caches' | 'clock' | 'shareSheet'>,
  options: WorkOptions = {},
): Promise<ExportOutcome> {
  const { caches, clock, shareSheet } = platform;
  const { now, today } = ruleContext(clock);
  const path = `${FOLDER}/frasario-backup-${today}.json`;
  const backup = {
    exportedAt: now,
    settings: readSettings(settings.get()),
    rows: backupRowsOf(store.get()),
  };
  // The last export goes only now: an app may read a shared file well after the sheet has closed.
  await caches.remove(FOLDER);
  await caches.makeFolder(FOLDER);
  const coversLeftOut = await writeBackup(
    platform,
    path,
    backup,
    options,
  ).catch(async error => {
    await removeQuietly(caches, FOLDER);
    throw error;
  });
  const shared = await shareSheet.shareFiles([path], 'application/json');
  if (shared) {
    // The backup has left the phone; failing to note its date must not say otherwise.
    await settings.update({ lastBackupAt: now }).catch(() => {});
  }
  return { shared, coversLeftOut };
}
