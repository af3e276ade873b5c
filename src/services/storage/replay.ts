import { applyChange, type Change } from '../../notebook/change';
import { EMPTY_NOTEBOOK, type Notebook } from '../../notebook/notebook';
import { readChangeFile, type ChangeFile } from './changeFile';
import { isSnapshot, type JournalFile } from './journal';

const READS_AT_ONCE = 64;

export interface ReadFile {
  file: JournalFile;
  state: ChangeFile['state'] | 'unreadable';
  change: Change;
}

export interface Replay {
  notebook: Notebook;
  /** The whole snapshot that it started from. */
  base?: JournalFile;
  faulty: ReadFile[];
  /** False when other files made up for every faulty one. */
  lostChanges: boolean;
}

async function read(file: JournalFile): Promise<ReadFile> {
  try {
    // A read can fail for a passing reason, so it gets a second try.
    const content = await readChangeFile(file).catch(() =>
      readChangeFile(file),
    );
    return { file, ...content };
  } catch {
    return { file, state: 'unreadable', change: {} };
  }
}

/** Half a delete could remove rows and lose their copy in the trash. */
const withoutRemovals = (change: Change): Change =>
  Object.fromEntries(
    Object.entries(change).map(([name, { put }]) => [name, { put }]),
  );

/** Reads backwards, up to and including the newest whole snapshot. */
async function readNeeded(files: readonly JournalFile[]): Promise<ReadFile[]> {
  const unread = [...files];
  const needed: ReadFile[] = [];
  while (unread.length > 0) {
    const batch: JournalFile[] = [];
    do {
      batch.unshift(unread.pop()!);
    } while (
      unread.length > 0 &&
      batch.length < READS_AT_ONCE &&
      !isSnapshot(batch[0]!)
    );
    needed.unshift(...(await Promise.all(batch.map(read))));
    const { file, state } = needed[0]!;
    if (file.kind === 'reset' || (isSnapshot(file) && state === 'whole')) {
      break;
    }
  }
  return needed;
}

/** Builds the notebook from all that can be read. It writes nothing. */
export async function replay(files: readonly JournalFile[]): Promise<Replay> {
  const result: Replay = {
    notebook: EMPTY_NOTEBOOK,
    faulty: [],
    lostChanges: false,
  };
  let reached = 0;
  for (const current of await readNeeded(files)) {
    const { file, state, change } = current;
    if (state !== 'whole') {
      result.faulty.push(current);
      // A snapshot only repeats the changes that lead up to it.
      result.lostChanges ||= file.number !== reached;
      if (result.lostChanges) {
        result.notebook = applyChange(result.notebook, withoutRemovals(change));
      }
    } else {
      if (isSnapshot(file)) {
        result.base = file;
      } else {
        result.lostChanges ||= file.number !== reached + 1;
      }
      result.notebook = applyChange(result.notebook, change);
    }
    reached = file.number;
  }
  return result;
}
