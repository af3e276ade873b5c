import { idsOf } from '../../utils/arrays';
import type { Work } from '../../utils/work';
import { applyChange, applyInSlices, type Change } from '../change';
import { adoptLinks, takeDownAllLinks } from '../links/restore';
import { mend } from '../mend';
import {
  EMPTY_NOTEBOOK,
  TABLE_NAMES,
  type Notebook,
  type RuleContext,
} from '../notebook';
import type { BackupRows, RestoreMode } from './backup';
import { rowsToMerge } from './merge';

const READERS_OWN = [
  'books',
  'quotes',
  'characters',
  'lists',
  'trash',
] as const;

/** Whether a replace would take anything away. */
export const isWorthKeeping = (notebook: Notebook) =>
  READERS_OWN.some(name => notebook[name].size > 0);

/** The notebook as it is after taking in a backup. Replacing is merging into an empty one. */
export function* restoredNotebook(
  notebook: Notebook,
  { rows, mode }: { rows: BackupRows; mode: RestoreMode },
  context: RuleContext,
): Work<Notebook> {
  const start =
    mode === 'merge'
      ? notebook
      : {
          ...EMPTY_NOTEBOOK,
          // Pages must still be taken down, and today's quote stays if the backup has it.
          shareLinks: notebook.shareLinks,
          dailyQuotes: notebook.dailyQuotes,
        };
  const { shareLinks, ...content } = yield* rowsToMerge(start, rows);
  let rough = start;
  for (const [name, put] of Object.entries(content)) {
    rough = yield* applyInSlices(rough, { [name]: { put } });
    yield 0.5;
  }
  const mended = yield* applyInSlices(
    rough,
    yield* mend(rough, context, start),
  );
  return applyChange(mended, adoptLinks(notebook, shareLinks, mode, context));
}

/** Removes everything but the links whose pages are still to be taken down. */
export function wipe(notebook: Notebook): Change {
  const content = TABLE_NAMES.filter(name => name !== 'shareLinks');
  return {
    ...Object.fromEntries(
      content.map(name => [name, { remove: idsOf(notebook[name].all()) }]),
    ),
    ...takeDownAllLinks(notebook),
  };
}
