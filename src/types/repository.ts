import type { Change } from '../notebook/change';
import type { Notebook } from '../notebook/notebook';
import type { Message } from '../utils/refusal';
import type { WorkOptions } from '../utils/work';

export interface OpenedNotebook {
  notebook: Notebook;
  /** What to tell the reader when files were damaged. Empty when all was well. */
  damage: Message[];
}

export interface OpenOptions {
  /** The reader's answer to a refusal: set aside what can't be read, and open the rest. */
  salvage?: boolean;
}

export interface SaveOptions extends WorkOptions {
  /** Also erases every earlier state of the notebook from the disk. */
  eraseHistory?: boolean;
  /** What the change removes also leaves the earlier states on disk, in the background. */
  eraseRemoved?: boolean;
}

export interface Repository {
  /** Rejects with a `Refusal` rather than take a notebook that it can't read for an empty one. */
  open(options?: OpenOptions): Promise<OpenedNotebook>;
  /** Resolves once the change is on disk. `after` is the notebook with it applied. One save at a time. */
  save(change: Change, after: Notebook, options?: SaveOptions): Promise<void>;
}
