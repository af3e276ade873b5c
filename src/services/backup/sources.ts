import type { RestoreMode } from '../../notebook/backup/backup';
import { backupRowsOf } from '../../notebook/backup/contents';
import { restoredNotebook } from '../../notebook/backup/restore';
import type { FileSystem } from '../../types/files';
import type { WorkOptions } from '../../utils/work';
import type { RestoreSource } from './plan';
import type { OpenBackup } from './readBackup';
import {
  readReplaced,
  replacedPath,
  type ReplacedNotebook,
} from './replacedNotebooks';

/** Stands for a cover in a plan, so that only the covers that win a merge become files. */
const STILL_IN_BACKUP = 'still-in-backup';

export function backupSource(
  { rows, covers, settings }: OpenBackup,
  mode: RestoreMode,
): RestoreSource {
  const books = rows.books.map(book =>
    covers.has(book.id) ? { ...book, coverLocalPath: STILL_IN_BACKUP } : book,
  );
  return {
    mode,
    settings,
    links: rows.shareLinks,
    restore: (notebook, context) =>
      restoredNotebook(notebook, { rows: { ...rows, books }, mode }, context),
    unsavedCover: ({ id, coverLocalPath }) =>
      coverLocalPath === STILL_IN_BACKUP ? covers.get(id)?.() : undefined,
  };
}

export async function replacedSource(
  documents: FileSystem,
  copy: ReplacedNotebook,
  options: WorkOptions,
): Promise<RestoreSource> {
  const kept = await readReplaced(documents, copy, options);
  const input = { rows: backupRowsOf(kept), mode: 'replace' } as const;
  return {
    mode: input.mode,
    settings: copy.settings,
    links: input.rows.shareLinks,
    *restore(notebook, context) {
      const restored = yield* restoredNotebook(notebook, input, context);
      return { ...restored, trash: kept.trash, dailyQuotes: kept.dailyQuotes };
    },
    release: () => documents.remove(replacedPath(copy.number)),
  };
}
