import type { RestoreMode } from '../../notebook/backup/backup';
import type { FileSystem } from '../../types/files';
import { stage } from '../../utils/pace';
import type { WorkOptions } from '../../utils/work';
import type { Core } from '../core';
import { coversNeededBy, listJournal } from '../storage/journal';
import { deleteAllData } from './deleteAll';
import { exportBackup } from './exportBackup';
import { planRestore } from './plan';
import { isBackupFile, readBackup, type OpenBackup } from './readBackup';
import {
  listReplaced,
  replacedFiles,
  type ReplacedNotebook,
} from './replacedNotebooks';
import { backupSource, replacedSource } from './sources';

export function createBackups(
  core: Core<'documents' | 'caches' | 'keyValues' | 'clock' | 'shareSheet'>,
) {
  const { documents } = core.platform;
  return {
    export: (options?: WorkOptions) => exportBackup(core, options),
    recognises: isBackupFile,
    read: readBackup,
    plan: (backup: OpenBackup, mode: RestoreMode, options: WorkOptions = {}) =>
      planRestore(core, backupSource(backup, mode), options),
    listReplaced: () => listReplaced(documents),
    planBringBack: async (copy: ReplacedNotebook, options: WorkOptions = {}) =>
      planRestore(
        core,
        await replacedSource(documents, copy, stage(options, 0, 0.6)),
        stage(options, 0.6, 1),
      ),
    deleteAll: (options?: WorkOptions) => deleteAllData(core, options),
  };
}

/**
 * The cover files that a recovery, or bringing a notebook back, could still
 * need. It rejects when it can't tell, and then no cover may be removed.
 */
export async function restorableCoverPaths(documents: FileSystem) {
  const { files } = await listJournal(documents);
  return coversNeededBy([...files, ...(await replacedFiles(documents))]);
}
