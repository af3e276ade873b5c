import { aBook, aCharacter, aQuote, aTag } from '../support/rows';
import { eventually, labelsFromTop, openApp } from './support/reader';

const onDay = day => ({
  createdAt: new Date(Date.UTC(2026, 0, day, 12)).toISOString(),
});

async function openSearch(rows) {
  const app = await openApp(rows);
  await app.tap('Search');
  return app;
}

const expectListed = (app, name, labels) =>
  eventually(async () =>
    expect(await labelsFromTop(app.control(name))).toEqual(labels),
  );

const expectMarked = (app, name, words) =>
  eventually(async () =>
    expect(await app.control(name).locator('span').allTextContents()).toEqual(
      words,
    ),
  );

async function scrollTo(app, target) {
  await app.page.mouse.move(150, 400);
  await eventually(async () => {
    await app.page.mouse.wheel(0, 20000);
    expect(await target.count()).toBe(1);
  });
}

const manyQuotes = count =>
  Array.from({ length: count }, (_, index) =>
    aQuote({ text: `Wave ${index + 1}`, ...onDay(index + 1) }),
  );

test('acceptance 7, tag across books: the filter lists both quotes', async () => {
  const app = await openSearch({
    books: [aBook({ title: 'Emma' }), aBook({ title: 'Dracula' })],
    quotes: [aQuote({ text: 'Line with no tag' })],
  });
  for (const title of ['Emma', 'Dracula']) {
    await app.tap('Add quote');
    await app.fill('Quote', `Line from ${title}`);
    await app.tap(/^Book:/, title);
    await app.enter('Tags', 'hope');
    await app.tap('Save');
  }
  await app.tap('Filter by tag', 'hope, 2 quotes');
  await expectListed(app, /^Line/, ['Line from Dracula', 'Line from Emma']);

  await app.tap('Line from Emma', 'hope');
  await expectListed(app, /^Line/, ['Line from Dracula', 'Line from Emma']);
  await app.tap('Remove filter: hope');
  await app.see('Line with no tag');
});

test('one field finds and marks part of any field, whatever its case and accents', async () => {
  const book = aBook({
    title: 'Trafalgar',
    author: 'Pérez Galdós',
    seriesName: 'Episodios nacionales',
  });
  const app = await openSearch({
    books: [book],
    characters: [
      aCharacter({
        name: 'Marcial',
        otherNames: ['Medio-hombre'],
        bookIds: [book.id],
      }),
    ],
    quotes: [
      aQuote({ text: 'El corazón', comment: 'Léelo despacio' }),
      aQuote({ text: `${'Sube y baja. '.repeat(200)}Un navío.` }),
    ],
  });
  for (const [typed, result, marked] of [
    ['RAZON', 'El corazón', 'razón'],
    ['leelo', 'El corazón', 'Léelo'],
    ['navio', /Un navío/, 'navío'],
    ['fálgar', /^Trafalgar/, 'falgar'],
    ['galdos', /^Trafalgar/, 'Galdós'],
    ['episodios', /^Trafalgar/, 'Episodios'],
    ['marci', /^Marcial/, 'Marci'],
  ]) {
    await app.fill('Search', typed);
    await expectMarked(app, result, [marked]);
  }

  await app.fill('Search', 'ci');
  for (const group of ['Quotes', 'Books', 'Characters']) {
    await app.heading(group).waitFor();
  }

  await app.fill('Search', 'hombre');
  await expectMarked(app, /^Marcial \(Medio-hombre\)/, ['hombre']);
  await app.tap(/^Marcial/);
  await app.control('Edit').waitFor();
});

test('search forgives word order, punctuation and a slip in spelling', async () => {
  const app = await openSearch({
    quotes: [
      aQuote({ text: 'The sea! The open sea', ...onDay(1) }),
      aQuote({ text: 'The “sea” lay open!', ...onDay(2) }),
      aQuote({ text: 'The lighthouse stood open', ...onDay(3) }),
    ],
  });
  await app.fill('Search', 'open sea');
  await expectListed(app, /^The /, [
    'The sea! The open sea',
    'The “sea” lay open!',
  ]);

  await app.fill('Search', 'lihgthouse');
  await app.see('Nothing found for “lihgthouse”');
  await app.tap('Search for “lighthouse”');
  await expectListed(app, /^The /, ['The lighthouse stood open']);
});

test('a blank search offers tags, favorites and recent quotes, and filters combine', async () => {
  const [book, tag] = [aBook(), aTag()];
  const app = await openSearch({
    books: [book],
    tags: [tag],
    quotes: [
      aQuote({ text: 'Line 1', favorite: true, bookId: book.id, ...onDay(1) }),
      aQuote({ text: 'Line 2', kind: 'verse', bookId: book.id, ...onDay(2) }),
      aQuote({ text: 'Line 3', tagIds: [tag.id], ...onDay(3) }),
    ],
  });
  await app.heading('Favorites').waitFor();
  await app.heading('Recent quotes').waitFor();
  await expectListed(app, /^Line/, ['Line 1', 'Line 3', 'Line 2']);

  await app.tap('hope');
  await expectListed(app, /^Line/, ['Line 3']);
  await app.tap('Remove filter: hope', 'Filter by book', 'Emma');
  await expectListed(app, /^Line/, ['Line 2', 'Line 1']);
  await app.tap('Favorites only');
  await expectListed(app, /^Line/, ['Line 1']);
  await app.tap('Filter by kind', 'Verse');
  await app.see('No quotes match');
  await app.tap('Remove filter: Favorites');
  await expectListed(app, /^Line/, ['Line 2']);
});

test('results stop at 50 until asked, and Select all takes every match', async () => {
  const app = await openSearch({
    quotes: [...manyQuotes(60), aQuote({ text: 'Dry land' })],
    books: [aBook({ title: 'The Waves' })],
  });
  await app.fill('Search', 'wave');
  await app.see('50 of 60');
  await app.control('The Waves').waitFor();

  await app.tap('Select quotes', 'Select all');
  await app.see('60 selected');
  await app.tap('Set kind', 'Verse');
  await app.see('60 quotes changed');

  await scrollTo(app, app.control('Show more quotes'));
  expect(await app.control('Wave 10').count()).toBe(0);
  await app.tap('Show more quotes');
  await scrollTo(app, app.control('Wave 1'));

  await app.fill('Search', 'wav');
  await app.see('50 of 60');
  const { quotes } = await app.stored();
  expect(quotes.filter(quote => quote.kind !== 'verse')).toMatchObject([
    { text: 'Dry land' },
  ]);
});

test('a selected quote that leaves the results is not acted on', async () => {
  const app = await openSearch({ quotes: manyQuotes(2) });
  await app.tap('Select quotes', 'Wave 1');
  await app.see('1 selected');
  await app.fill('Search', '2');
  await app.see('0 selected');
  await app.tap('Wave 2', 'Set kind', 'Idea');
  await app.see('1 quote changed');

  const { quotes } = await app.stored();
  expect(quotes.filter(quote => quote.kind === 'idea')).toMatchObject([
    { text: 'Wave 2' },
  ]);
});

test('deleting all of a tag’s quotes leaves its filter empty, until Undo', async () => {
  const tag = aTag();
  const [untagged, ...others] = manyQuotes(3);
  const app = await openSearch({
    tags: [tag],
    quotes: [untagged, ...others.map(one => ({ ...one, tagIds: [tag.id] }))],
  });
  await app.tap('hope');
  await expectListed(app, /^Wave/, ['Wave 3', 'Wave 2']);
  await app.tap('Select quotes', 'Select all', 'Delete');
  await app.see('Delete 2 quotes?');
  await app.tap('Delete');
  await app.see('is no longer in your notebook');
  await expectListed(app, /^Wave/, []);

  await app.tap('Undo');
  await expectListed(app, /^Wave/, ['Wave 3', 'Wave 2']);
  await app.fill('Search', '1');
  await app.tap('Clear filters');
  await expectListed(app, /^Wave/, ['Wave 1']);
});

test('a deleted quote, character or book is in no search', async () => {
  const app = await openSearch({
    books: [aBook({ title: 'Emma' })],
    characters: [aCharacter({ name: 'Emma Woodhouse' })],
    quotes: [aQuote({ text: 'Emma smiled' })],
  });
  await app.fill('Search', 'emma');
  await app.heading('Books').waitFor();
  await app.tap('Emma smiled', 'Delete', 'Delete');
  await app.tap(/^Emma Woodhouse/, 'More actions', 'Delete', 'Delete');
  await app.tap('Emma', 'More actions', 'Delete', 'Delete');
  await app.see('Nothing found for “emma”');
  expect((await app.stored()).trash).toHaveLength(3);
});

test('a page of results starts from a chart’s filters, and each comes off', async () => {
  const app = await openApp({
    quotes: [
      aQuote({ text: 'Line of 2025', ...onDay(-30) }),
      aQuote({ text: 'Line of 2026', ...onDay(30) }),
    ],
  });
  await app.tap('Your reading', /^Phrase,/);
  await expectListed(app, /^Line/, ['Line of 2026']);
  await app.tap(/^Remove filter: Jan 1, 2026 – /);
  await expectListed(app, /^Line/, ['Line of 2026', 'Line of 2025']);
  await app.tap('Remove filter: Phrase');
  await app.heading('Recent quotes').waitFor();
});
