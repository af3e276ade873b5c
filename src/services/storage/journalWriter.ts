import type { Change } from '../../notebook/change';
import type { Notebook } from '../../notebook/notebook';
import type { FileSystem } from '../../types/files';
import type { SaveOptions } from '../../types/repository';
import { breathe, type WorkOptions } from '../../utils/work';
import { writeChangeFile } from './changeFile';
import { wholeNotebook } from './entries';
import {
  eraseBefore,
  journalPath,
  pruneUpTo,
  type FileKind,
  type JournalFile,
} from './journal';

/** Opening one more file takes about as long as reading this many more bytes. */
const FILE_COST = 16 * 1024;
const LEAST_BACKLOG = 64 * FILE_COST;
/** Folding waits for a backlog in proportion to the snapshot, so its cost per save is flat. */
const BACKLOG_SHARE = 1 / 3;

export type JournalWriter = ReturnType<typeof createJournalWriter>;

/** Continues a journal of these files, whose newest whole snapshot is `base`. */
export function createJournalWriter(
  documents: FileSystem,
  files: readonly JournalFile[],
  opened: Notebook,
  base = { number: 0, size: 0 },
) {
  let snapshot = base;
  let last = files[files.length - 1]?.number ?? 0;
  let backlog = files
    .filter(file => file.number > base.number)
    .reduce((cost, file) => cost + file.size + FILE_COST, 0);
  let hasErasure = files.some(
    file => file.kind === 'erasure' && !file.setAside,
  );
  let latest = opened;
  let folding: { done: Promise<void>; stop: AbortController } | undefined;

  async function append(
    change: Change,
    after: Notebook,
    options: SaveOptions = {},
  ) {
    const kind = options.eraseRemoved ? 'erasure' : 'change';
    const path = journalPath(last + 1, kind);
    const size = await writeChangeFile(documents, path, change, options);
    backlog += size + FILE_COST;
    hasErasure ||= kind === 'erasure';
    latest = after;
    last++;
  }

  /** Saves may go on meanwhile. */
  async function fold(signal?: AbortSignal) {
    const [number, notebook] = [last, latest];
    // After an erasure a spare takes the place of the previous snapshot, which still holds those rows.
    const kinds: FileKind[] = hasErasure ? ['snapshot', 'spare'] : ['snapshot'];
    const oldestKept = hasErasure ? number : snapshot.number;
    backlog = 0;
    hasErasure = false;
    await breathe();
    for (const kind of kinds) {
      // A fold that a kill cut short may have got this far.
      if (!files.some(file => file.number === number && file.kind === kind)) {
        const size = await writeChangeFile(
          documents,
          journalPath(number, kind),
          wholeNotebook(notebook),
          { signal },
        );
        snapshot = { number, size };
      }
    }
    await pruneUpTo(documents, oldestKept);
  }

  function foldWhenDue() {
    const due = Math.max(LEAST_BACKLOG, snapshot.size * BACKLOG_SHARE);
    if (!folding && (hasErasure || backlog >= due)) {
      const stop = new AbortController();
      folding = { done: foldInBackground(stop.signal), stop };
    }
  }

  async function foldInBackground(signal: AbortSignal) {
    do {
      // The change files still hold everything, and a later fold takes them in.
      await fold(signal).catch(() => {});
    } while (hasErasure && !signal.aborted);
    folding = undefined;
  }

  async function reset(notebook: Notebook, options?: WorkOptions) {
    folding?.stop.abort();
    await folding?.done;
    const size = await writeChangeFile(
      documents,
      journalPath(last + 1, 'reset'),
      wholeNotebook(notebook),
      options,
    );
    snapshot = { number: ++last, size };
    latest = notebook;
    backlog = 0;
    hasErasure = false;
    // The reset now stands, and the next start finishes what can't be erased here.
    await eraseBefore(documents, last).catch(() => {});
  }

  // An erasure's file is the last to go, so one that is still there is unfinished.
  const resumeErasing = () => hasErasure && foldWhenDue();

  return {
    append,
    fold,
    foldWhenDue,
    resumeErasing,
    reset,
    idle: async () => folding?.done,
  };
}
