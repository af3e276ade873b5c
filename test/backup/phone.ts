import { randomBytes } from 'node:crypto';
import { v4 as uuid } from 'uuid';
import {
  createMemoryFiles,
  createPickedFile,
} from '../../dev/standIns/memoryFiles';
import { createMemoryKeyValues } from '../../dev/standIns/memoryKeyValues';
import { newAddress } from '../../src/notebook/links/address';
import { createNotebook } from '../../src/notebook/notebook';
import {
  createBackups,
  restorableCoverPaths,
} from '../../src/services/backup/backups';
import {
  saveCoverFile,
  sweepCoverFiles,
} from '../../src/services/covers/coverFiles';
import { openSettings } from '../../src/services/settings';
import { wholeNotebook } from '../../src/services/storage/entries';
import { textOf } from '../storage/faultyFiles';
import { clock, openStore, rowsOf } from '../storage/openStore';
import { NOW } from '../support/rows';

const CONTENT = ['books', 'quotes', 'characters', 'tags', 'lists', 'imports'];

export const aJpeg = (size = 50) =>
  Buffer.concat([Buffer.from([255, 216, 255]), randomBytes(size)]).toString(
    'base64',
  );

export const aLiveLink = (fields = {}) => ({
  id: uuid(),
  recipientLabel: 'Book club',
  scope: 'all',
  scopeIds: [],
  showComments: false,
  showReviews: false,
  showCharacters: false,
  status: 'published',
  revision: 3,
  lastPublishedAt: NOW,
  createdAt: NOW,
  ...newAddress(),
  ...fields,
});

export const aFile = (fields = {}) => ({
  version: 1,
  exportedAt: NOW,
  books: [],
  quotes: [],
  characters: [],
  tags: [],
  lists: [],
  shareLinks: [],
  settings: {
    theme: 'light',
    language: 'pt',
    reminderOn: false,
    reminderTime: '07:30',
  },
  ...fields,
});

export const picked = content =>
  createPickedFile(
    'backup.json',
    typeof content === 'string' || Buffer.isBuffer(content)
      ? content
      : JSON.stringify(content),
  );

/** Starts the app on these documents, sweeping covers as a start does. */
export async function startPhone(documents = createMemoryFiles()) {
  const shareFiles = jest.fn(async () => true);
  const platform = {
    documents,
    caches: createMemoryFiles(),
    keyValues: createMemoryKeyValues(),
    clock,
    shareSheet: { shareFiles },
    deviceLanguages: ['en-US'],
  };
  const app = await openStore(documents);
  const { store } = app;
  const settings = await openSettings(platform);
  const backups = createBackups({ platform, store, settings });
  await sweepCoverFiles(documents, store.get(), restorableCoverPaths);
  const plan = async (file, mode) =>
    backups.plan(await backups.read(picked(file)), mode);

  return {
    ...app,
    ...platform,
    settings,
    backups,
    plan,
    add: rows => app.save(wholeNotebook(createNotebook(rows))),
    addCover: (content = aJpeg()) =>
      saveCoverFile(documents, { content, extension: 'jpg' }),
    restore: async (file, mode) => (await plan(file, mode)).commit(),
    async exported(options) {
      await backups.export(options);
      return textOf(platform.caches, shareFiles.mock.lastCall[0][0]);
    },
    /** The reader's rows, with each cover's image in place of its path. */
    async content(tables = CONTENT) {
      const rows = rowsOf(store.get(), tables);
      const books = rows.books.map(async ({ coverLocalPath, ...book }) => ({
        ...book,
        cover: coverLocalPath && (await documents.read(coverLocalPath)),
      }));
      return { ...rows, books: await Promise.all(books) };
    },
  };
}
