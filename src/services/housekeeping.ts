import { eraseExpiredTrash } from '../notebook/trash/entries';
import { restorableCoverPaths } from './backup/backups';
import type { Core } from './core';
import { sweepCoverFiles } from './covers/coverFiles';

/** Clears away what nothing needs any more. Whatever fails here can wait for the next time. */
export async function startHousekeeping({
  platform: { documents, lifecycle },
  store,
}: Core<'documents' | 'lifecycle'>) {
  await sweepCoverFiles(documents, store.get(), restorableCoverPaths);
  const emptyTrash = () =>
    store
      .commit(
        (notebook, context) => eraseExpiredTrash(notebook, undefined, context),
        { eraseRemoved: true },
      )
      .catch(() => {});
  await emptyTrash();
  return { stop: lifecycle.onForeground(emptyTrash) };
}
