import { aBook, aCharacter, aQuote } from '../support/rows';
import { eventually, openApp } from './support/reader';

const emma = aBook({ author: 'Jane Austen' });
const typed = app => app.field('Quote').inputValue();
const texts = rows => rows.map(row => row.text).sort();

test('acceptance 2, save a quote offline: it is in its new book, under Idea', async () => {
  const app = await openApp();
  await app.page.context().setOffline(true);
  await app.tap('Add quote', /^Book:/, 'New book');
  await app.fill('Title', 'Test Book');
  await app.tap('Create book');
  await app.fill('Quote', 'All is well');
  await app.tap('Idea', 'Save', 'Library', 'Test Book');
  const heading = await app.heading('Idea').boundingBox();
  const quote = await app.control('All is well').boundingBox();
  expect(quote.y).toBeGreaterThan(heading.y);
});

test('a quote takes two taps, and gets the book in view and a fitting kind', async () => {
  const app = await openApp(
    { books: [emma] },
    { reducedMotion: 'no-preference' },
  );
  await app.tap('Library', /^Emma/);
  await app.heading('Book').waitFor();
  await app.page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await app.tap('Add quote');
  await app.field('Quote').waitFor();
  await app.page.keyboard.type('valetudinarian');
  await app.tap('Save');
  await app.see('Quote saved');
  expect(await app.page.evaluate(() => window.taps)).toBe(2);
  expect((await app.stored()).quotes).toMatchObject([
    { text: 'valetudinarian', kind: 'vocabulary', bookId: emma.id },
  ]);

  await app.tap('Add quote');
  await app.control('Book: Emma').waitFor();
  await app.page.keyboard.type('One more');
  await app.fill('Tags', 'typed, not entered');
  await app.tap('Save and add another');
  await eventually(async () => expect(await typed(app)).toBe(''));
  await app.page.keyboard.type('Tyger Tyger,\nburning bright');
  await app.tap('Save');
  await app.heading('Frasario').waitFor();
  const { quotes, tags } = await app.stored();
  expect(texts(quotes)).toEqual([
    'One more',
    'Tyger Tyger,\nburning bright',
    'valetudinarian',
  ]);
  expect(quotes.map(quote => quote.bookId)).toEqual([
    emma.id,
    emma.id,
    emma.id,
  ]);
  expect(tags).toMatchObject([{ name: 'typed, not entered' }]);
});

test('a draft survives the app being killed, until it is discarded', async () => {
  const app = await openApp();
  await app.tap('Add quote');
  await app.fill('Quote', 'Half a thought');
  await app.enter('Tags', 'hope');
  await app.restart();
  await app.see('You have an unsaved quote');
  await app.tap('Add quote');
  await app.control('Remove hope').waitFor();
  await app.tap('Cancel', 'Keep editing');
  expect(await typed(app)).toBe('Half a thought');
  await app.tap('Cancel', 'Discard');
  await app.seeNo('You have an unsaved quote');
  await app.restart();
  await app.tap('Add quote', 'Cancel');
  await app.heading('Frasario').waitFor();
});

test('a saved edit leaves no draft behind', async () => {
  const app = await openApp({ quotes: [aQuote()] });
  await app.tap(/^Quote of the day/, 'Edit');
  await app.fill('Quote', 'All is better');
  await app.tap('Save');
  await app.see('Quote saved');
  await app.tap('Edit', 'Cancel', 'Back');
  expect(await app.text('unsaved').count()).toBe(0);
  expect(texts((await app.stored()).quotes)).toEqual(['All is better']);
});

test('pasted text is tidied in one tap, which can be undone', async () => {
  const pasted =
    'The mass of men lead lives of quiet despera-\ntion. What is called resignation is confirmed\ndesperation.\n\nThoreau, Henry David. Walden (p. 8). Kindle Edition.';
  const app = await openApp();
  await app.tap('Add quote');
  await app.fill('Quote', pasted);
  await app.tap('Tidy text');
  await app.control('Book: Walden').waitFor();
  expect(await typed(app)).toBe(
    'The mass of men lead lives of quiet desperation. What is called resignation is confirmed desperation.',
  );
  expect(await app.field('Page').inputValue()).toBe('8');
  await app.tap('Undo tidying');
  await app.control('Book: Choose a book').waitFor();
  expect(await typed(app)).toBe(pasted);
  await app.tap('Cancel', 'Discard', 'Library');
  await app.see('Your shelf is empty');
  await app.tap('Add quote');
  await app.fill('Quote', pasted);
  await app.tap('Tidy text');
  await app.control('Book: Walden').waitFor();
  await app.tap('Save', /^Walden/);
  await app.see('1 quote');
});

test('text that is too long, or meets a full disk, stays in the field with a message', async () => {
  const app = await openApp();
  await app.tap('Add quote');
  await app.fill('Quote', 'a'.repeat(5003));
  await app.tap('Save');
  await app.see('3 characters too long. The limit is 5,000.');
  expect(await typed(app)).toHaveLength(5003);
  await app.fill('Quote', 'Worth keeping');
  await app.page.evaluate(() => device.setDiskFull(true));
  await app.tap('Save');
  await app.see('Your phone is out of space');
  await app.page.evaluate(() => device.setDiskFull(false));
  await app.tap('Save');
  await app.see('Quote saved');
  expect(texts((await app.stored()).quotes)).toEqual(['Worth keeping']);
});

test('changing the book says first which characters it drops', async () => {
  const ana = aCharacter({ bookIds: [emma.id] });
  const app = await openApp({
    books: [emma, aBook({ title: 'Niebla' })],
    characters: [ana],
    quotes: [aQuote({ bookId: emma.id, characterIds: [ana.id] })],
  });
  await app.tap(/^Quote of the day/, 'Edit', /^Book:/);
  await app.fill('Filter books', 'NIÉB');
  await app.seeNo('Jane Austen');
  await app.tap('Niebla');
  await app.see('Ana isn’t in that book');
  await app.tap('Change book', 'Save');
  await app.see('Quote saved');
  expect((await app.stored()).quotes[0].characterIds).toEqual([]);
});

test('dictation writes at the cursor, and stops rather than wipe what is typed', async () => {
  const app = await openApp();
  await app.page.evaluate(() =>
    device.setDictation({ say: 'the best of', millisecondsPerWord: 20 }),
  );
  await app.tap('Add quote');
  await app.field('Quote').pressSequentially('It was times');
  for (let step = 0; step < 'times'.length; step++) {
    await app.page.keyboard.press('ArrowLeft');
  }
  await app.tap('Dictate');
  await app.see('Listening…');
  await eventually(async () =>
    expect(await typed(app)).toBe('It was the best of times'),
  );
  await app.page.evaluate(() =>
    device.setDictation({ say: 'on '.repeat(200), millisecondsPerWord: 100 }),
  );
  await app.tap('Stop dictation', 'Dictate');
  await app.page.evaluate(() => {
    document.querySelector('textarea').select();
    document.execCommand('insertText', false, 'Typed instead');
  });
  await app.control('Dictate').waitFor();
  expect(await typed(app)).toBe('Typed instead');
});

test('dictation explains a missing language, and is disabled when refused', async () => {
  const app = await openApp();
  await app.page.evaluate(() =>
    device.setDictation({ fail: 'languageNotOnDevice' }),
  );
  await app.tap('Add quote', 'Dictate');
  await app.see('English isn’t installed');
  await app.page.evaluate(() => device.setPermission('dictation', 'refused'));
  await app.control('Open system settings').waitFor();
  expect(await app.control('Dictate').isDisabled()).toBe(true);
});
