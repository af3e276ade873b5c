import { fromBase64 } from '@exodus/bytes/base64.js';
import type { Receipt } from '../notebook/change';
import { refuseIfTooLarge } from '../notebook/importing/decode';
import {
  importChange,
  planImport,
  type ImportChoice,
  type ImportPlan,
} from '../notebook/importing/plan';
import { readFile } from '../notebook/importing/readFile';
import { createPace, stage } from '../utils/pace';
import { Refusal } from '../utils/refusal';
import { runInSlices, type WorkOptions } from '../utils/work';
import type { Core } from './core';
import { rangesOf, type ReadableFile } from './storage/fileParts';
import { ruleContext } from './store';

const WRITES_MONTH_FIRST = /^en(?:-US|-PH)?$/;

async function readBytes(file: ReadableFile, options: WorkOptions) {
  refuseIfTooLarge(file.size);
  const pace = createPace(options);
  const bytes = new Uint8Array(file.size);
  for (const range of rangesOf(file.size)) {
    const part = await file.read(range).catch(() => {
      throw new Refusal('importing.errors.unreadable');
    });
    bytes.set(fromBase64(part), range.start);
    await pace(range.start / file.size);
  }
  return bytes;
}

export function createImporter({
  platform,
  store,
}: Omit<Core<'clock' | 'deviceLanguages'>, 'settings'>) {
  const dayFirst = !WRITES_MONTH_FIRST.test(platform.deviceLanguages[0] ?? '');
  return {
    /** Changes nothing. Whoever picked the file discards it. */
    async preview(
      file: ReadableFile,
      options: WorkOptions = {},
    ): Promise<ImportPlan> {
      const content = await runInSlices(
        readFile(await readBytes(file, stage(options, 0, 0.2)), { dayFirst }),
        stage(options, 0.2, 0.6),
      );
      return runInSlices(
        planImport(store.get(), content, ruleContext(platform.clock)),
        stage(options, 0.6, 1),
      );
    },

    /** All or nothing. The receipt undoes it. */
    save: (choice: ImportChoice, options: WorkOptions = {}): Promise<Receipt> =>
      store.commit(
        (notebook, context) =>
          runInSlices(
            importChange(notebook, choice, context),
            stage(options, 0, 0.5),
          ),
        stage(options, 0.5, 1),
      ),
  };
}
