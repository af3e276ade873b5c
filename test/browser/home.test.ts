import { aBook, aQuote } from '../support/rows';
import { eventually, openApp } from './support/reader';

const quotes = ['Alpha line', 'Beta line', 'Gamma line'].map(text =>
  aQuote({ text }),
);
const card = app => app.control(/^(Quote of the day|From your notebook),/);
const shown = async app =>
  (await card(app).getAttribute('aria-label')).split(', ')[2];
const scheduled = app => app.page.evaluate(() => device.scheduledReminders());

test('acceptance 1, fresh install: Home invites a first quote, and nothing is sent', async () => {
  const app = await openApp();
  await app.tap('Save your first quote');
  await app.heading('New quote').waitFor();
  const paths = app.requests.map(url => url.replace(process.env.APP_URL, ''));
  expect(paths.filter(path => !path.startsWith('/assets/'))).toEqual(['/']);
});

test('acceptance 5, shuffle: never the same quote twice in a row', async () => {
  const app = await openApp({ quotes });
  for (let press = 0; press < 10; press++) {
    const before = await shown(app);
    await app.tap('Shuffle');
    expect(await shown(app)).not.toBe(before);
  }
  const seen = (await app.stored()).quotes.filter(quote => quote.lastShownAt);
  expect(seen.length).toBeGreaterThan(1);
  expect(seen.map(quote => quote.updatedAt)).toEqual(
    seen.map(quote => quote.createdAt),
  );
});

test('shuffling a single quote says so', async () => {
  const app = await openApp({ quotes: [quotes[0]] });
  await app.tap('Shuffle');
  await app.see('Only one quote saved');
  expect(await shown(app)).toBe('Alpha line');
});

test('the daily quote stays all day, turns over after midnight, and is replaced when deleted', async () => {
  const app = await openApp({ quotes });
  await app.page.evaluate(() => device.setDate('2031-05-05T12:00'));
  await card(app).click();
  await app.tap('Favorite', 'Back');
  const first = await shown(app);
  await app.restart();
  expect(await shown(app)).toBe(first);
  await app.page.evaluate(() => device.moveDate(1));
  await eventually(async () => expect(await shown(app)).not.toBe(first));
  const second = await shown(app);
  await card(app).click();
  await app.tap('Delete', 'Delete');
  await app.see('Quote deleted');
  expect(await shown(app)).not.toBe(second);
});

test('a book or a quote can be left out of the daily quote', async () => {
  const textbook = aBook({ title: 'Algebra' });
  const app = await openApp({
    books: [textbook],
    quotes: [quotes[0], aQuote({ bookId: textbook.id })],
  });
  await app.tap(
    'Library',
    'Algebra',
    'More actions',
    'Leave out of the daily quote',
  );
  await app.see('Not in the daily quote');
  await app.tap('Back', 'Home');
  expect(await shown(app)).toBe('Alpha line');
  await card(app).click();
  await app.tap('Leave out of the daily quote', 'Back');
  await app.see('No quote for today');
});

test('acceptance 12, reminder denied: the toggle reverts, with an explanation', async () => {
  const app = await openApp({ quotes });
  await app.page.evaluate(() =>
    device.setPermission('notifications', 'willRefuse'),
  );
  await app.tap('Settings', 'Daily reminder');
  await app.see('Notifications are turned off for Frasario');
  await app.control('Open system settings').waitFor();
  expect(await app.control('Daily reminder').isChecked()).toBe(false);
  expect(await scheduled(app)).toEqual([]);
});

test('a reminder comes at the chosen time, and opens the quote that Home then shows', async () => {
  const app = await openApp({ quotes }, { timezoneId: 'UTC' });
  await app.tap('Settings', 'Daily reminder');
  await app.page.getByLabel('Reminder time').fill('07:15');
  await eventually(async () =>
    expect((await scheduled(app))[3].at.toISOString()).toContain('T07:15'),
  );
  const { title, body } = (await scheduled(app))[3];
  expect(title).toBe('Your quote of the day is ready');
  await app.page.evaluate(() => device.tapReminder(3));
  await app.heading('Quote').waitFor();
  await app.see(body);
  await app.tap('Back', 'Home');
  expect(await shown(app)).toBe(body);
});

test('it starts dark and in the device’s language, and keeps another choice', async () => {
  const app = await openApp(undefined, {
    locale: 'pt-BR',
    colorScheme: 'light',
  });
  const ink = () =>
    app.heading('Frasario').evaluate(title => getComputedStyle(title).color);
  expect(await ink()).toBe('rgb(237, 242, 247)');
  await app.tap('Ajustes', /^Tema/, 'Do sistema', /^Idioma/, 'Español');
  await app.see('Apariencia');
  await app.restart();
  await app.see('Guarda tu primera cita');
  expect(await ink()).toBe('rgb(45, 55, 72)');
});
