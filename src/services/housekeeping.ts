import { eraseExpiredTrash } from '../notebook/trash/entries';
import type { Message } from '../utils/refusal';
import { restorableCoverPaths } from './backup/backups';
import type { Core } from './core';
import { sweepCoverFiles } from './covers/coverFiles';

/** Clears away what nothing needs any more. Whatever fails here can wait for the next time. */
export async function startHousekeeping(
  {
    platform: { documents, lifecycle },
    store,
  }: Core<'documents' | 'lifecycle'>,
  damage: Message[],
) {
  // After damage, a cover with no book may belong to one that a backup will bring back.
  if (damage.length === 0) {
    await restorableCoverPaths(documents).then(
      needed => sweepCoverFiles(documents, store.get(), needed),
      () => {},
    );
  }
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
