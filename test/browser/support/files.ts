import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { publishAndOpen, reloaded, startLink } from './links';
import { eventually } from './reader';

export const fixture = name =>
  path.join(__dirname, '../../fixtures/imports', name);

export const aFileOf = (content, name = 'file.txt') => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** Taps its way to the share sheet, and gives the file that was shared. */
export async function shared({ page, tap }, ...taps) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(...taps),
  ]);
  const saved = await download.path();
  return {
    name: download.suggestedFilename(),
    path: saved,
    text: await readFile(saved, 'utf8'),
  };
}

/** The reader's rows on disk, with each cover's bytes in place of its path. It restarts the app. */
export async function contentOf({ page, stored }) {
  const { books, quotes, characters, tags, lists, imports } = await stored();
  const withImage = async ({ coverLocalPath, ...book }) => ({
    ...book,
    cover:
      coverLocalPath &&
      (await page.evaluate(
        file => device.documents.read(file),
        coverLocalPath,
      )),
  });
  const tables = {
    books: await Promise.all(books.map(withImage)),
    quotes,
    characters,
    tags,
    lists,
    imports,
  };
  Object.values(tables).forEach(rows =>
    rows.sort((a, b) => (a.id < b.id ? -1 : 1)),
  );
  return tables;
}

/** Publishes the whole library for "Book club", and gives a way to wait for words on its page. */
export async function publishLibrary(app) {
  await startLink(app);
  await app.tap('Preview');
  const tab = await publishAndOpen(app);
  await app.tap('Back');
  return words =>
    eventually(async () => expect(await reloaded(tab)).toContain(words), 300);
}
