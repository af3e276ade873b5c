import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  createMemoryFiles,
  createPickedFile,
} from '../../dev/standIns/memoryFiles';
import { createNotebook } from '../../src/notebook/notebook';
import { openStore, rowsOf } from '../storage/openStore';
import { startApp } from './app';

// Readers have files like these. Never edit them: give a new format its own folder.
const FOLDER = path.join(__dirname, '../fixtures/version1');
const fixture = (name, encoding = 'utf8') =>
  readFileSync(path.join(FOLDER, name), encoding);

async function frozenDocuments() {
  const documents = createMemoryFiles();
  for (const folder of ['covers', 'notebook', 'replaced']) {
    await documents.makeFolder(folder);
    for (const name of readdirSync(path.join(FOLDER, 'documents', folder))) {
      const file = `${folder}/${name}`;
      await documents.write(file, fixture(`documents/${file}`, 'base64'));
    }
  }
  return documents;
}

const leaveOut = (rows, fields) =>
  rows.forEach(row => fields.forEach(field => delete row[field]));

test('the notebook opens with every field of every table', async () => {
  const { store, damage } = await openStore(await frozenDocuments());
  expect(damage).toEqual([]);
  expect(rowsOf(store.get())).toMatchObject(
    JSON.parse(fixture('documents.expected.json')),
  );
});

test('its imports are remembered, and its replaced notebook comes back', async () => {
  const { backups, importer, store } = await startApp({
    documents: await frozenDocuments(),
  });
  const { id } = store
    .get()
    .quotes.all()
    .find(quote => quote.location);
  await store.commit(() => ({ quotes: { remove: [id] } }));
  const plan = await importer.preview(
    createPickedFile('file', fixture('imported.csv')),
  );
  expect(plan.books[0].quotes).toMatchObject({ new: 0, deleted: 1 });

  const [copy] = await backups.listReplaced();
  const { after } = await backups.planBringBack(copy);
  expect(after.quotes.all()).toMatchObject([{ text: 'Before the replace' }]);
});

test.each([
  ['backup.json', ['status']],
  // With no secret, a link starts over at a new address.
  ['plain-backup.json', ['status', 'slug', 'lastPublishedAt']],
])('%s imports whole', async (name, renewedLinkFields) => {
  const app = await startApp();
  await app.restore(fixture(name));

  const file = JSON.parse(fixture(name));
  leaveOut(file.books, ['coverLocalPath']);
  leaveOut(file.shareLinks, renewedLinkFields);
  const notebook = app.store.get();
  const tables = Object.keys(notebook).filter(table => table in file);
  expect(rowsOf(notebook)).toMatchObject(rowsOf(createNotebook(file), tables));
  expect(app.settings.get()).toMatchObject(file.settings);
  for (const { bookId, content } of file.covers ?? []) {
    const { coverLocalPath } = notebook.books.get(bookId);
    expect(await app.documents.read(coverLocalPath)).toBe(content);
  }
});
