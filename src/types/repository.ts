import type { Change } from '../notebook/change';
import type { Notebook } from '../notebook/notebook';
import type { Message } from '../utils/refusal';
import type { WorkOptions } from '../utils/work';

export interface OpenedNotebook {
  notebook: Notebook;
  /** What to tell the reader when files were damaged. Empty when all was well. */
  damage: Message[];
}

export interface Repository {
  /** Rejects with a `Refusal` rather than take a notebook that it can't read for an empty one. */
  open(): Promise<OpenedNotebook>;
  /** Resolves once the change is on disk. `after` is the notebook with it applied. */
  save(change: Change, after: Notebook, options?: WorkOptions): Promise<void>;
}
