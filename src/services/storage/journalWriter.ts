import type { Change } from '../../notebook/change';
import type { Notebook } from '../../notebook/notebook';
import type { FileSystem } from '../../types/files';
import { breathe, type WorkOptions } from '../../utils/work';
import { writeChangeFile } from './changeFile';
import { wholeNotebook } from './entries';
import {
  eraseBefore,
  journalPath,
  pruneUpTo,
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
  base = { number: 0, size: 0 },
) {
  let snapshot = base;
  let last = files[files.length - 1]?.number ?? 0;
  let backlog = files
    .filter(file => file.number > base.number)
    .reduce((cost, file) => cost + file.size + FILE_COST, 0);
  let folding: { done: Promise<void>; stop: AbortController } | undefined;

  async function append(change: Change, options?: WorkOptions) {
    const path = journalPath(last + 1, 'change');
    const size = await writeChangeFile(documents, path, change, options);
    backlog += size + FILE_COST;
    last++;
  }

  /** `notebook` is the state after the last change. Saves may go on meanwhile. */
  async function fold(notebook: Notebook, signal?: AbortSignal) {
    const number = last;
    const previous = snapshot.number;
    backlog = 0;
    await breathe();
    const size = await writeChangeFile(
      documents,
      journalPath(number, 'snapshot'),
      wholeNotebook(notebook),
      { signal },
    );
    snapshot = { number, size };
    await pruneUpTo(documents, previous);
  }

  function foldWhenDue(notebook: Notebook) {
    const due = Math.max(LEAST_BACKLOG, snapshot.size * BACKLOG_SHARE);
    if (!folding && backlog >= due) {
      const stop = new AbortController();
      const done = fold(notebook, stop.signal)
        // The change files still hold everything, and a later fold takes them in.
        .catch(() => {})
        .then(() => (folding = undefined));
      folding = { done, stop };
    }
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
    backlog = 0;
    // The reset now stands, and the next start finishes what can't be erased here.
    await eraseBefore(documents, last).catch(() => {});
  }

  return { append, fold, foldWhenDue, reset, idle: async () => folding?.done };
}
