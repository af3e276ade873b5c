import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import {
  exportFile,
  type ExportFile,
  type ExportFormat,
  type ExportScope,
} from '../notebook/exporting/exportFile';
import type { FileSystem } from '../types/files';
import { createPace } from '../utils/pace';
import { createQueue } from '../utils/queue';
import type { WorkOptions } from '../utils/work';
import type { Core } from './core';
import { removeQuietly } from './storage/fileParts';

const FOLDER = 'exports';
const PART_LENGTH = 32 * 1024;

/** Where a decimal takes a comma, spreadsheets expect semicolons between cells. */
const delimiterFor = (locale?: string) =>
  (0.5).toLocaleString(locale).includes(',') ? ';' : ',';

async function write(
  files: FileSystem,
  path: string,
  file: ExportFile,
  options?: WorkOptions,
) {
  const pace = createPace(options);
  const append = (text: string) =>
    files.append(path, toBase64(utf8fromStringLoose(text)));
  let part = '';
  let written = 0;
  await files.write(path, '');
  for (const piece of file.pieces) {
    if (part.length >= PART_LENGTH) {
      await append(part);
      await pace(written / file.pieceCount);
      part = '';
    }
    part += piece;
    written++;
  }
  await append(part);
  await pace(1);
}

export function createExporter({
  platform,
  store,
  settings,
}: Core<'caches' | 'shareSheet' | 'deviceLanguages'>) {
  const { caches, shareSheet, deviceLanguages } = platform;
  const enqueue = createQueue();

  async function prepare(file: ExportFile, options?: WorkOptions) {
    const path = `${FOLDER}/${file.name}`;
    // The last export stays until now, since the app that received it may read it late.
    await caches.remove(FOLDER);
    await caches.makeFolder(FOLDER);
    try {
      await write(caches, path, file, options);
    } catch (error) {
      await removeQuietly(caches, FOLDER);
      throw error;
    }
    return path;
  }

  return {
    /** Resolves to false when the reader closes the share sheet. */
    async share(
      scope: ExportScope,
      format: ExportFormat,
      options?: WorkOptions,
    ): Promise<boolean> {
      const file = exportFile(store.get(), {
        scope,
        format,
        language: settings.get().language,
        delimiter: delimiterFor(deviceLanguages[0]),
      });
      const path = await enqueue(() => prepare(file, options));
      return shareSheet.shareFiles([path], file.mimeType);
    },
  };
}
