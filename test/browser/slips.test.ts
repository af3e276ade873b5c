import { aBook, aQuote } from '../support/rows';
import { eventually, openApp } from './support/reader';

const emma = aBook();
const notebook = {
  books: [emma],
  quotes: [aQuote({ bookId: emma.id, page: 'p. 12' })],
};
const texts = async app =>
  (await app.stored()).quotes.map(quote => quote.text).sort();

async function withReminder() {
  const app = await openApp(notebook);
  await app.tap('Settings', 'Daily reminder');
  await app.page.waitForFunction(() => device.scheduledReminders().length > 0);
  await app.tap('Home');
  return {
    app,
    tapReminder: () => app.page.evaluate(() => device.tapReminder()),
  };
}

test('the second half of a double tap reaches nothing', async () => {
  const app = await openApp(notebook);
  await app.tap('Quote of the day', 'Emma');
  await app.heading('Book').waitFor();
  const { x, y } = await app.control('Back').boundingBox();
  // With the page's timers stopped, the two taps are no time apart however slow the machine is.
  await app.page.clock.pauseAt(Date.now() + 60000);
  await app.page.mouse.click(x + 20, y + 20);
  await app.heading('Quote').waitFor();
  await app.page.mouse.click(x + 24, y + 24);
  await app.page.clock.resume();
  await app.tap('Favorite', 'Back');
  await app.heading('Frasario').waitFor();
});

test('two open editors save two quotes', async () => {
  const { app, tapReminder } = await withReminder();
  await app.tap('Add quote');
  await app.fill('Quote', 'First');
  await tapReminder();
  await app.tap('Emma', 'Add quote');
  await app.fill('Quote', 'Second');
  await app.tap('Save', 'Back', 'Back', 'Save');
  await app.heading('Frasario').waitFor();
  expect(await texts(app)).toEqual(['All is well', 'First', 'Second']);
});

test('a tapped reminder waits for an open question', async () => {
  const { app, tapReminder } = await withReminder();
  await app.tap('Settings', 'Theme');
  await tapReminder();
  expect(await app.page.getByText('Share as image').count()).toBe(0);
  await app.tap('Close');
  await app.see(/^p\. 12 · Saved/);
});

test('the draft of an edit keeps what happened to the quote since', async () => {
  const app = await openApp(notebook);
  await app.tap('Quote of the day', 'Edit');
  await app.fill('Page', '99');
  await app.restart();
  await app.tap(
    'Library',
    'Emma',
    'Select quotes',
    'Select all',
    'Set kind',
    'Verse',
  );
  await app.see('1 quote changed');
  await app.restart();
  await app.tap('Continue');
  await app.see('Your unsaved draft is back');
  await app.tap('Save');
  await app.see('Quote saved');
  expect((await app.stored()).quotes).toMatchObject([
    { page: '99', kind: 'verse' },
  ]);
});

test('a picked cover finishes the title, and leaves a typed synopsis alone', async () => {
  const app = await openApp();
  await app.tap('Library', 'New book');
  await app.fill('Synopsis', 'In my own words');
  await app.fill('Title', 'pride and');
  await app.tap(/^Cover 1:/);
  await eventually(async () =>
    expect(await app.field('Title').inputValue()).toBe('Pride and Prejudice'),
  );
  expect(await app.field('Synopsis').inputValue()).toBe('In my own words');
});
