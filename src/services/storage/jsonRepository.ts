import { applyChange } from '../../notebook/change';
import { isLive } from '../../notebook/links/state';
import { mend } from '../../notebook/mend';
import { EMPTY_NOTEBOOK } from '../../notebook/notebook';
import { DiskFullError, type FileSystem } from '../../types/files';
import type { OpenedNotebook, Repository } from '../../types/repository';
import { Refusal, type Message } from '../../utils/refusal';
import { runInSlices } from '../../utils/work';
import { ruleContext } from '../store';
import { removeQuietly } from './fileParts';
import { eraseBefore, listJournal, setAside } from './journal';
import { createJournalWriter, type JournalWriter } from './journalWriter';
import { replay, type Replay } from './replay';

export interface JsonRepository extends Repository {
  /** Resolves once no snapshot is being written in the background. */
  idle(): Promise<void>;
}

/** Going on would give up what an update or another try may still bring back, so the reader decides. */
function refuseUnlessRecoverable({ notebook, faulty, lostChanges }: Replay) {
  if (faulty.some(({ state }) => state === 'newer')) {
    throw new Refusal('storage.newerVersion');
  }
  if (lostChanges && faulty.some(({ state }) => state === 'unreadable')) {
    throw new Refusal('storage.unreadable');
  }
  if (lostChanges && notebook === EMPTY_NOTEBOOK) {
    throw new Refusal('storage.nothingRecovered');
  }
}

/** Keeps the notebook as numbered change files, folded now and then into a snapshot. */
export function createJsonRepository(documents: FileSystem): JsonRepository {
  let writer: JournalWriter;
  /** Set while a recovered notebook is only in memory. No change may be saved on top of that. */
  let saveRecovery: (() => Promise<void>) | undefined;

  async function recover({
    notebook,
    faulty,
    lostChanges,
  }: Replay): Promise<OpenedNotebook> {
    const context = ruleContext({ now: () => new Date() });
    const repairs = await runInSlices(mend(notebook, context));
    const damage: Message[] = [
      { key: lostChanges ? 'storage.partlyRecovered' : 'storage.recovered' },
    ];
    // A lost change may be the one that took something off a page.
    const live = notebook.shareLinks.all().filter(isLive);
    if (lostChanges && live.length > 0) {
      repairs.shareLinks = {
        put: live.map(link => ({
          ...link,
          status: 'draft',
          problem: undefined,
        })),
      };
      damage.push({ key: 'storage.linksPaused' });
    }
    const mended = applyChange(notebook, repairs);
    saveRecovery = async () => {
      for (const { file } of faulty) {
        await setAside(documents, file);
      }
      await writer.append(repairs, mended);
      saveRecovery = undefined;
      // Without this snapshot, the next start only recovers once more.
      await writer.fold().catch(() => {});
    };
    // On a full disk the notebook still opens, and the next save tries again.
    await saveRecovery().catch(() => {});
    return { notebook: mended, damage };
  }

  return {
    async open({ salvage } = {}) {
      const journal = await listJournal(documents).catch(error => {
        throw error instanceof DiskFullError
          ? error
          : new Refusal('storage.unreadable');
      });
      const replayed = await replay(journal.files);
      if (!salvage) {
        refuseUnlessRecoverable(replayed);
      }
      const { notebook, base, faulty, lostChanges } = replayed;
      for (const path of journal.unfinished) {
        await removeQuietly(documents, path);
      }
      if (base?.kind === 'reset' && base !== journal.files[0]) {
        await eraseBefore(documents, base.number).catch(() => {});
      }
      writer = createJournalWriter(documents, journal.files, notebook, base);
      saveRecovery = undefined;
      if (!lostChanges && faulty.length === 0) {
        writer.resumeErasing();
        return { notebook, damage: [] };
      }
      return recover(replayed);
    },

    async save(change, after, options) {
      if (options?.eraseHistory) {
        await writer.reset(after, options);
        saveRecovery = undefined;
      } else {
        await saveRecovery?.();
        await writer.append(change, after, options);
        writer.foldWhenDue();
      }
    },

    idle: () => writer.idle(),
  };
}
