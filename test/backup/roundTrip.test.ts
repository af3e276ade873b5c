import { generateNotebook } from '../../dev/generateNotebook';
import { removeBook } from '../../src/notebook/books';
import { pendingDelete } from '../../src/notebook/links/takeDown';
import { TABLE_NAMES } from '../../src/notebook/notebook';
import { DRAFTS_KEY } from '../../src/services/drafts';
import { createCoverImages } from '../../src/services/links/coverImages';
import { DiskFullError } from '../../src/types/files';
import { Cancelled } from '../../src/utils/work';
import { allTextOf, rewrite } from '../storage/faultyFiles';
import { aBook, aCharacter, aList, aQuote, aTag, NOW } from '../support/rows';
import { aFile, aJpeg, aLiveLink, picked, startPhone } from './phone';

const ODD = '😀 e\u0301 שלום 本 \0 \ud83d "],\\\n{';

async function fullPhone() {
  const phone = await startPhone();
  const book = aBook({
    title: ODD,
    author: ODD,
    seriesName: ODD,
    seriesNumber: 1.5,
    genre: ODD,
    review: ODD,
    rating: 0,
    synopsis: ODD,
    coverUrl: 'https://covers.openlibrary.org/b/id/1-L.jpg',
    coverLocalPath: await phone.addCover(),
    externalId: '/works/OL1W',
    skipDaily: true,
  });
  const deleted = aBook({
    title: 'Thrown away',
    coverLocalPath: await phone.addCover(),
  });
  const bookIds = [book.id];
  const tag = aTag({ name: ODD });
  const character = aCharacter({
    name: ODD,
    otherNames: [ODD],
    notes: ODD,
    bookIds,
  });
  const quote = aQuote({
    text: ODD,
    bookId: book.id,
    page: ODD,
    location: 0,
    comment: 'A private thought',
    tagIds: [tag.id],
    characterIds: [character.id],
    favorite: true,
    neverShare: true,
    skipDaily: true,
    lastShownAt: NOW,
  });
  const link = aLiveLink({
    scope: 'books',
    scopeIds: bookIds,
    showReviews: true,
    stopAt: { bookId: book.id, page: 12 },
    favoritesOnly: true,
    tagIds: [],
    expiresOn: '2030-01-31',
  });
  await phone.add({
    books: [book, deleted],
    quotes: [quote],
    characters: [character],
    tags: [tag],
    lists: [aList({ name: ODD, bookIds })],
    shareLinks: [link, pendingDelete(aLiveLink())],
    dailyQuotes: [{ id: '2026-03-10', quoteId: quote.id }],
    imports: [{ id: ODD, bookId: book.id, quoteFingerprints: ['a1'] }],
  });
  await phone.store.commit((notebook, context) =>
    removeBook(notebook, { id: deleted.id, quotes: 'delete' }, context),
  );
  await phone.settings.update({ theme: 'system', libraryName: 'My shelf' });
  return { phone, link };
}

describe('exporting', () => {
  test('a new phone gets every field, cover, link and setting', async () => {
    const { phone, link } = await fullPhone();
    const fresh = await startPhone();
    await fresh.restore(await phone.exported(), 'replace');

    const restarted = await startPhone(fresh.documents);
    expect(await restarted.content()).toEqual(await phone.content());
    expect(restarted.store.get().shareLinks.all()).toMatchObject([
      { ...link, status: 'draft' },
    ]);
    expect(fresh.settings.get()).toMatchObject({
      theme: 'system',
      libraryName: 'My shelf',
    });
    expect(await fresh.backups.listReplaced()).toEqual([]);
  });

  test('the file holds no trash, daily quote or path', async () => {
    const { phone } = await fullPhone();
    const text = await phone.exported();
    expect(JSON.parse(text)).toMatchObject({ version: 1, exportedAt: NOW });
    expect(text).not.toMatch(/Thrown away|dailyQuotes|coverLocalPath/);
    expect((await phone.backups.read(picked(text))).counts).toEqual({
      books: 1,
      quotes: 1,
      characters: 1,
      tags: 1,
      lists: 1,
      shareLinks: 1,
      covers: 1,
    });
  });

  test('the date is noted only once the file is shared', async () => {
    const phone = await startPhone();
    phone.shareSheet.shareFiles.mockResolvedValueOnce(false);
    await phone.backups.export();
    expect(phone.settings.get().lastBackupAt).toBeUndefined();
    await phone.backups.export();
    expect(phone.settings.get().lastBackupAt).toBe(NOW);
  });

  test('a lost cover file is counted, and stops nothing', async () => {
    const phone = await startPhone();
    await phone.add({ books: [aBook({ coverLocalPath: 'covers/gone.jpg' })] });
    expect(await phone.backups.export()).toEqual({
      shared: true,
      coversLeftOut: 1,
    });
  });

  test('a cancel or a full disk shares nothing and leaves no file', async () => {
    const { phone } = await fullPhone();
    await expect(
      phone.backups.export({ signal: AbortSignal.abort() }),
    ).rejects.toBeInstanceOf(Cancelled);
    expect(phone.caches.paths()).toEqual([]);
    phone.caches.setDiskFull(true);
    await expect(phone.backups.export()).rejects.toBeInstanceOf(DiskFullError);
    expect(phone.shareSheet.shareFiles).not.toHaveBeenCalled();
  });

  test('a large notebook goes out and comes back in small parts, with progress', async () => {
    const phone = await startPhone();
    const rows = generateNotebook({ quotes: 2000, seed: 9 });
    const books = await Promise.all(
      rows.books.map(async book => ({
        ...book,
        coverLocalPath: await phone.addCover(aJpeg(60000)),
      })),
    );
    await phone.add({ ...rows, books });
    const progress = { export: [], read: [], commit: [] };
    const into = steps => ({ onProgress: fraction => steps.push(fraction) });
    const file = picked(await phone.exported(into(progress.export)));
    const read = jest.spyOn(file, 'read');
    const fresh = await startPhone();
    const backup = await fresh.backups.read(file, into(progress.read));
    await (
      await fresh.backups.plan(backup, 'replace')
    ).commit(into(progress.commit));
    await Promise.all([phone.idle(), fresh.idle()]);

    expect(await fresh.content()).toEqual(await phone.content());
    expect(
      Math.max(...read.mock.calls.map(([range]) => range.length)),
    ).toBeLessThan(200000);
    for (const steps of Object.values(progress)) {
      expect(steps.length).toBeGreaterThan(10);
      expect(steps).toEqual([...steps].sort((a, b) => a - b));
      expect(steps.at(-1)).toBe(1);
    }
  });
});

describe('replacing', () => {
  test('a plan names the links that go, and writes nothing', async () => {
    const { phone, link } = await fullPhone();
    const paths = phone.documents.paths();
    const plan = await phone.plan(aFile({ quotes: [aQuote()] }), 'replace');
    expect(plan.linksTakenDown).toEqual([link]);
    expect(plan.added).toMatchObject({ quotes: 1, books: 0, shareLinks: 0 });
    expect(plan.updated).toMatchObject({ quotes: 0, shareLinks: 0 });
    expect(phone.documents.paths()).toEqual(paths);
  });

  test('the notebook comes back whole after two wrong replaces and a restart', async () => {
    const { phone } = await fullPhone();
    const tables = TABLE_NAMES.filter(name => name !== 'shareLinks');
    const before = await phone.content(tables);
    await phone.restore(aFile({ quotes: [aQuote(), aQuote()] }), 'replace');
    await phone.restore(aFile({ books: [aBook()] }), 'replace');
    // From here on, only the copy holds on to the covers.
    await phone.save({}, { eraseHistory: true });

    const later = await startPhone(phone.documents);
    const quoteCounts = async () =>
      (await later.backups.listReplaced()).map(copy => copy.counts.quotes);
    expect(await quoteCounts()).toEqual([2, 1]);
    const [, first] = await later.backups.listReplaced();
    await (await later.backups.planBringBack(first)).commit();

    expect(await later.content(tables)).toEqual(before);
    expect(later.settings.get().libraryName).toBe('My shelf');
    expect(await quoteCounts()).toEqual([0, 2]);
  });

  test('settings that cannot be written are reported, and the notebook is replaced', async () => {
    const phone = await startPhone();
    const file = aFile({ quotes: [aQuote()] });
    jest.spyOn(phone.keyValues, 'setItem').mockRejectedValueOnce(new Error());
    expect((await phone.restore(file, 'replace')).settingsFailed).toBe(true);
    expect(phone.store.get().quotes.size).toBe(1);
    expect((await phone.restore(file, 'replace')).settingsFailed).toBe(false);
  });

  test('a damaged copy is refused', async () => {
    const { phone } = await fullPhone();
    await phone.restore(aFile(), 'replace');
    await rewrite(phone.documents, 'replaced/1.json', text =>
      text.slice(0, -40),
    );
    const [copy] = await phone.backups.listReplaced();
    await expect(phone.backups.planBringBack(copy)).rejects.toThrow(
      'backup.errors.copyDamaged',
    );
  });
});

describe('deleting all data', () => {
  test('only the pending deletes of links are left on the phone', async () => {
    const { phone, link } = await fullPhone();
    await phone.restore(await phone.exported(), 'replace');
    const setItem = jest.spyOn(phone.keyValues, 'setItem');
    await phone.keyValues.setItem(DRAFTS_KEY, '[]');
    await createCoverImages({ platform: phone, store: phone.store }).hashAll(
      [phone.store.get().books.all()[0].coverLocalPath],
      {},
    );
    const keys = setItem.mock.calls.map(([key]) => key);
    await phone.backups.deleteAll();

    expect(phone.documents.paths()).toHaveLength(1);
    expect(await allTextOf(phone.documents)).not.toMatch(
      /private thought|Thrown away|Book club/,
    );
    expect(phone.caches.paths()).toEqual([]);
    expect(await Promise.all(keys.map(phone.keyValues.getItem))).toEqual([
      null,
      null,
    ]);
    expect(await phone.keyValues.getItem('settings')).not.toMatch(
      /My shelf|lastBackupAt/,
    );
    const { store } = await startPhone(phone.documents);
    expect(TABLE_NAMES.filter(name => store.get()[name].size > 0)).toEqual([
      'shareLinks',
    ]);
    expect(store.get().shareLinks.get(link.id)).toMatchObject({
      status: 'deleting',
      secret: link.secret,
    });
  });

  test('the history of a notebook that is already empty goes too', async () => {
    const phone = await startPhone();
    const quote = aQuote();
    await phone.add({ quotes: [quote] });
    await phone.save({ quotes: { remove: [quote.id] } });
    await phone.backups.deleteAll();
    expect(await allTextOf(phone.documents)).not.toContain(quote.text);
  });
});
