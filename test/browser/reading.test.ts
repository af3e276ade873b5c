import { aBook, aCharacter, aQuote } from '../support/rows';
import { openApp } from './support/reader';

const emma = aBook({ title: 'Emma' });
const poems = aBook({ title: 'Poems' });
const harriet = aCharacter({ name: 'Harriet', bookIds: [emma.id] });
const saved = (createdAt, text, fields = {}) =>
  aQuote({ createdAt, text, bookId: emma.id, ...fields });
const notebook = {
  books: [emma, poems],
  characters: [harriet],
  quotes: [
    saved('2024-01-01T02:00:00.000Z', 'Saved on New Year’s Eve'),
    saved('2025-03-11T02:30:00.000Z', 'Saved late on the tenth', {
      characterIds: [harriet.id],
    }),
    saved('2025-03-11T03:30:00.000Z', 'Saved early on the eleventh'),
    saved('2025-08-02T15:00:00.000Z', 'Saved in August', {
      bookId: poems.id,
      kind: 'verse',
    }),
  ],
};

async function openReading(width) {
  const app = await openApp(notebook, {
    timezoneId: 'America/Sao_Paulo',
    viewport: { width, height: 700 },
  });
  await app.tap('Your reading');
  return app;
}

async function expectThumbSized(control) {
  const { width, height } = await control.boundingBox();
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
}

test.each([320, 360])(
  'the heat map leads to the quotes of a local day or month, %i points wide',
  async width => {
    const app = await openReading(width);
    await expectThumbSized(app.control('Mar 2025, 2 quotes'));
    await app.tap('Mar 2025, 2 quotes');
    await expectThumbSized(app.control('Mon 10, 1 quote'));
    await app.tap('Mon 10, 1 quote');
    await app.see('Saved late on the tenth');
    await app.seeNo('Saved early on the eleventh');

    await app.tap('Back', 'Earlier year');
    await app.see('2023');
    expect(await app.control('Earlier year').isDisabled()).toBe(true);
    await app.tap('Dec 2023, 1 quote', 'See the quote');
    await app.see('Saved on New Year’s Eve');
    await app.seeNo('Saved in August');
  },
);

test('a kind, a book and a character each lead to their quotes, and the counts follow a change', async () => {
  const app = await openReading(390);
  await app.tap('Emma, 2 quotes');
  await app.see('Saved early on the eleventh');
  await app.tap('Back', 'Harriet, 1 quote');
  await app.see('Saved late on the tenth');
  await app.tap('Back', 'Verse, 33%, 1 quote');
  await app.see('Saved in August');
  await app.seeNo('Saved late on the tenth');

  await app.tap(/Saved in August/, 'Edit', 'Phrase', 'Save', 'Back', 'Back');
  await app.control('Phrase, 100%, 3 quotes').waitFor();
});
