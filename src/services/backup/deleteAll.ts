import { wipe } from '../../notebook/backup/restore';
import type { Receipt } from '../../notebook/change';
import type { FileSystem } from '../../types/files';
import type { WorkOptions } from '../../utils/work';
import type { Core } from '../core';
import { COVERS_FOLDER } from '../covers/coverFiles';
import { DRAFTS_KEY } from '../drafts';
import { removeQuietly } from '../storage/fileParts';
import { REPLACED_FOLDER } from './replacedNotebooks';

/** The system keeps files there too, and may not let go of them. */
async function emptyCaches(caches: FileSystem) {
  for (const { name } of await caches.list('')) {
    await removeQuietly(caches, name);
  }
}

/** Leaves the theme, the language, and the links whose pages are still to be taken down. */
export async function deleteAllData(
  {
    platform: { documents, caches, keyValues },
    store,
    settings,
  }: Core<'documents' | 'caches' | 'keyValues'>,
  options?: WorkOptions,
): Promise<Receipt> {
  // First, since it frees room on a full disk and loses nothing if the wipe fails.
  await emptyCaches(caches);
  const receipt = await store.commit(wipe, { ...options, eraseHistory: true });
  await Promise.all([
    documents.remove(REPLACED_FOLDER),
    documents.remove(COVERS_FOLDER),
    keyValues.removeItem(DRAFTS_KEY),
    keyValues.removeItem('coverHashes'),
    settings.update({
      reminderOn: false,
      libraryName: undefined,
      lastBackupAt: undefined,
      lastBookId: undefined,
    }),
  ]);
  return receipt;
}
