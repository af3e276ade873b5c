import { TEXT_FIELDS } from '../../contract/textFields';
import { createPickedFile } from '../../dev/standIns/memoryFiles';
import { ALL_TOGGLES } from '../links/rows';
import { rowsOf } from '../storage/openStore';
import { expectRulesHold } from '../support/invariants';
import { aBook, aCharacter, aList, aQuote } from '../support/rows';
import { startApp } from './app';

const TABLES = ['books', 'quotes', 'characters', 'tags', 'lists', 'imports'];
const ODD = '👩‍👧 e\u0301 שלום 漢字 \0 \ud83d.';

/** Resolves to a new phone that has taken in the backup. */
async function expectKeptWhole(app) {
  // The daily quote may still be saving its pick.
  const { after } = await app.store.commit(() => ({}));
  const rows = rowsOf(after, TABLES);
  expectRulesHold(after);
  const other = await startApp();
  await other.restore(await app.exported());
  for (const { store } of [other, await app.restart()]) {
    expect(rowsOf(store.get(), TABLES)).toEqual(rows);
  }
  return other;
}

async function fillEveryField(text) {
  const app = await startApp();
  const { actions, settings } = app;
  const book = aBook({
    title: text('bookTitle'),
    author: text('author'),
    seriesName: text('seriesName'),
    seriesNumber: Number.MAX_VALUE,
    genre: text('genre'),
    review: text('review'),
    synopsis: text('synopsis'),
  });
  const bookIds = [book.id];
  const character = aCharacter({
    name: text('characterName'),
    otherNames: [`${ODD}!`],
    notes: text('characterNotes'),
    bookIds,
  });
  await actions.saveBook(book);
  await actions.saveCharacter(character);
  await actions.saveList(aList({ name: text('listName'), bookIds }));
  await actions.saveQuote(
    aQuote({
      text: text('quoteText'),
      page: text('page'),
      comment: text('comment'),
      tagNames: [text('tagName')],
      bookId: book.id,
      characterIds: [character.id],
    }),
  );
  await settings.update({ libraryName: text('libraryName') });
  return app;
}

const filledUp = field =>
  ODD + '😀'.repeat(TEXT_FIELDS[field].max - [...ODD].length);

test.each([
  ['odd text', () => ODD, ''],
  ['the longest odd text', filledUp, `${'😀'.repeat(65)}…`],
])(
  '%s passes through every field, search, the reminder, a link, a restart and a backup',
  async (_, text, reminderEnding) => {
    const app = await fillEveryField(text);

    for (const typed of ['👩‍👧', 'É', 'שלום', '漢', '\0', '\ud83d.']) {
      const found = await app.search.find({ text: typed });
      expect(Object.values(found).map(group => group.total)).toEqual([1, 1, 1]);
    }

    await app.reminders.setEnabled(true);
    expect(app.notifier.scheduled()[0].body).toBe(
      `👩‍👧 e\u0301 שלום 漢字  \ufffd.${reminderEnding}`,
    );

    const recipientLabel = text('recipientLabel');
    const link = await app.publish({ ...ALL_TOGGLES, recipientLabel });
    const quote = { text: text('quoteText'), comment: text('comment') };
    expect(app.shareBackend.page(link.slug)).toMatchObject({
      libraryName: text('libraryName'),
      books: [{ title: text('bookTitle'), quotes: [quote] }],
    });

    const other = await expectKeptWhole(app);
    expect(other.link(link.id).recipientLabel).toBe(recipientLabel);
    expect(other.settings.get().libraryName).toBe(text('libraryName'));
  },
);

const HUGE = '9'.repeat(400);

test.each([
  [
    'a Goodreads series number',
    `Book Id,Title,Author,My Rating,Bookshelves,Exclusive Shelf,My Review\n1,"Emma (Saga, #${HUGE})",Jane Austen,4,,read,`,
  ],
  [
    'a spreadsheet’s numbers',
    `Quote,Book,Series,Series number,Rating,Location\nWords,Emma,Saga,-1,4.5,${HUGE}`,
  ],
  [
    'blank and endless names',
    `Quote,Book,Tags,Characters,Lists\nWords,Emma,${`"a, \u200b ,,${HUGE}",`.repeat(
      3,
    )}`,
  ],
  ['the last date', 'Quote,Book,Date\nWords,Emma,9999-12-31T23:59:59-12:00'],
  ['the first date', 'Quote,Book,Date\nWords,Emma,0000-01-01T00:00:00+12:00'],
  [
    'a KOReader time',
    JSON.stringify({
      title: 'Emma',
      entries: [{ text: 'Words', page: 1e300, time: 9e14 }],
    }),
  ],
])(
  'an import with %s out of range can still be backed up',
  async (_, content) => {
    const app = await startApp();
    const plan = await app.importer.preview(createPickedFile('file', content));
    await app.importer.save({ plan });
    expect(app.store.get().books.size).toBe(1);
    await expectKeptWhole(app);
  },
);

test('an edit to a row that another program dated at the end of time can be backed up', async () => {
  const app = await startApp();
  const quote = aQuote({ updatedAt: '9999-12-31T23:59:59.999Z' });
  await app.restore(JSON.stringify({ version: 1, books: [], quotes: [quote] }));
  await app.actions.saveQuote({ ...quote, text: 'Edited' });
  await expectKeptWhole(app);
});
