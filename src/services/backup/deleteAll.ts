import { wipe } from '../../notebook/backup/restore';
import type { Receipt } from '../../notebook/change';
import type { FileSystem } from '../../types/files';
import type { WorkOptions } from '../../utils/work';
import type { Core } from '../core';
import { COVERS_FOLDER } from '../covers/coverFiles';
import { DRAFTS_KEY } from '../drafts';
import { COVER_HASHES_KEY } from '../links/coverImages';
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
  // Before the wipe, or a kill would leave these behind a notebook that looks erased.
  await documents.remove(REPLACED_FOLDER);
  await keyValues.removeItem(DRAFTS_KEY);
  const receipt = await store.commit(wipe, { ...options, eraseHistory: true });
  await Promise.all([
    documents.remove(COVERS_FOLDER),
    keyValues.removeItem(COVER_HASHES_KEY),
    settings.update({
      reminderOn: false,
      libraryName: undefined,
      lastBackupAt: undefined,
      lastBookId: undefined,
    }),
  ]);
  return receipt;
}
