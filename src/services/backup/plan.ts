import {
  countBy,
  type BackupSettings,
  type Counts,
  type RestoreMode,
} from '../../notebook/backup/backup';
import { isWorthKeeping } from '../../notebook/backup/restore';
import { readSettings } from '../../notebook/backup/rowReaders';
import {
  applyChange,
  compareInSlices,
  type Receipt,
} from '../../notebook/change';
import { linksGainingContent } from '../../notebook/links/gaining';
import { linksTakenDown } from '../../notebook/links/restore';
import type { Notebook, RuleContext } from '../../notebook/notebook';
import type { Row, Table } from '../../notebook/table';
import type { Photo } from '../../types/files';
import type { Book } from '../../types/model';
import type { BackupLink, ShareLink } from '../../types/shareLink';
import { createPace, stage } from '../../utils/pace';
import {
  breathe,
  runInSlices,
  type Work,
  type WorkOptions,
} from '../../utils/work';
import type { Core } from '../core';
import { saveCoverFile } from '../covers/coverFiles';
import { removeQuietly } from '../storage/fileParts';
import { ruleContext } from '../store';
import { dropOldestReplaced, keepReplaced } from './replacedNotebooks';

export type RestoreCore = Core<'documents' | 'clock'>;

export interface RestoreOutcome extends Receipt {
  /** The notebook was replaced, but the settings that came with it could not be written. */
  settingsFailed: boolean;
}

/** What a restore would do. Nothing is written until `commit`. */
export interface RestorePlan extends Receipt {
  mode: RestoreMode;
  /** Rows that the notebook does not have yet. */
  added: Counts;
  /** Rows that it has, and that the restore writes over. */
  updated: Counts;
  linksTakenDown: ShareLink[];
  /** The live links whose pages would show more. A replace leaves none live. */
  linksGaining: ShareLink[];
  /** All or nothing. Edits made since the plan are taken into account. */
  commit(options?: WorkOptions): Promise<RestoreOutcome>;
}

/** Where a restore takes the notebook from. */
export interface RestoreSource {
  mode: RestoreMode;
  settings: BackupSettings;
  links: readonly BackupLink[];
  restore(notebook: Notebook, context: RuleContext): Work<Notebook>;
  /** The image of a restored book whose cover has no file yet. */
  unsavedCover?(book: Book): Promise<Photo> | undefined;
  /** Runs once the restore is written. */
  release?(): Promise<void>;
}

function countArrivals({ before, after }: Receipt, wasThere: boolean): Counts {
  return countBy(section => {
    const table: Table<Row & Partial<Pick<ShareLink, 'status'>>> =
      after[section];
    let count = 0;
    table.forEachDifference(before[section], (was, is) => {
      if (is && is.status !== 'deleting' && Boolean(was) === wasThere) {
        count++;
      }
    });
    return count;
  });
}

async function commitRestore(
  { platform: { documents }, store, settings }: RestoreCore,
  source: RestoreSource,
  planned: Receipt,
  options: WorkOptions,
): Promise<RestoreOutcome> {
  const replacing = source.mode === 'replace';
  const newFiles: string[] = [];

  async function withCoverFiles(notebook: Notebook) {
    const pace = createPace(stage(options, 0, 0.4));
    const put: Book[] = [];
    for (const [index, book] of notebook.books.all().entries()) {
      const photo = await source.unsavedCover?.(book);
      if (photo) {
        const coverLocalPath = await saveCoverFile(documents, photo);
        newFiles.push(coverLocalPath);
        put.push({ ...book, coverLocalPath });
        await pace(index / notebook.books.size);
      }
    }
    return applyChange(notebook, { books: { put } });
  }

  async function decide(before: Notebook, context: RuleContext) {
    const after = await withCoverFiles(
      before === planned.before
        ? planned.after
        : await runInSlices(source.restore(before, context), {
            signal: options.signal,
          }),
    );
    if (replacing && isWorthKeeping(before)) {
      const details = {
        replacedAt: context.now,
        settings: readSettings(settings.get()),
      };
      newFiles.push(
        await keepReplaced(
          documents,
          before,
          details,
          stage(options, 0.4, 0.7),
        ),
      );
    }
    return runInSlices(compareInSlices(before, after));
  }

  const receipt = await store
    .commit(decide, stage(options, 0.7, 1))
    .catch(async error => {
      for (const path of newFiles) {
        await removeQuietly(documents, path);
      }
      throw error;
    });
  let settingsFailed = false;
  if (replacing) {
    // The notebook is restored, so nothing from here on may report that it was not.
    settingsFailed = await settings
      .update({
        libraryName: undefined,
        lastBookId: undefined,
        ...source.settings,
      })
      .then(
        () => false,
        () => true,
      );
    await source.release?.().catch(() => {});
    await dropOldestReplaced(documents).catch(() => {});
  }
  options.onProgress?.(1);
  return { ...receipt, settingsFailed };
}

export async function planRestore(
  core: RestoreCore,
  source: RestoreSource,
  options: WorkOptions,
): Promise<RestorePlan> {
  const before = core.store.get();
  const context = ruleContext(core.platform.clock);
  const after = await runInSlices(
    source.restore(before, context),
    stage(options, 0, 0.8),
  );
  const linksGaining = await runInSlices(
    linksGainingContent(before, after, context.now),
    { signal: options.signal },
  );
  const planned = { before, after };
  await breathe();
  const added = countArrivals(planned, false);
  await breathe();
  const updated = countArrivals(planned, true);
  options.onProgress?.(1);
  return {
    ...planned,
    mode: source.mode,
    added,
    updated,
    linksTakenDown:
      source.mode === 'replace' ? linksTakenDown(before, source.links) : [],
    linksGaining,
    commit: (saving = {}) => commitRestore(core, source, planned, saving),
  };
}
