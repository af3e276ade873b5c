import { aQuote, aTag } from '../support/rows';
import { publishAndOpen, reloaded, startLink } from './support/links';
import { eventually, openApp } from './support/reader';

const hope = aTag({ name: 'hope' });
const secrets = aTag({ name: 'secrets' });
const notebook = {
  tags: [hope, secrets],
  quotes: [
    aQuote({ text: 'For everyone', tagIds: [hope.id] }),
    aQuote({ text: 'For me alone', tagIds: [secrets.id] }),
  ],
};

test('a tag is found, renamed, and merged by taking another’s name, with Undo', async () => {
  const app = await openApp(notebook);
  await app.tap('Settings', /^Tags/);
  await app.fill('Find a tag', 'SÉC');
  await app.seeNo('hope');
  await app.tap('secrets, 1 quote');
  await app.see('For me alone');
  await app.seeNo('For everyone');

  await app.tap('Back', 'Clear', 'Actions for secrets', 'Rename');
  await app.enter('Name', ' wishes ');
  await app.tap('Actions for wishes', 'Rename');
  await app.enter('Name', 'Hope');
  await app.see('Merge “wishes” into “hope”?');
  await app.tap('Cancel');
  await app.see('There is already a tag named “hope”.');
  await app.tap('Save', 'Merge');
  await app.control('hope, 2 quotes').waitFor();

  await app.see('Tags merged');
  await app.tap('Undo');
  await app.control('wishes, 1 quote').waitFor();
  const { quotes, tags } = await app.stored();
  expect(tags).toContainEqual({ ...secrets, name: 'wishes' });
  expect(quotes.find(quote => quote.text === 'For me alone').tagIds).toEqual([
    secrets.id,
  ]);
});

test('a merge that would widen a live link asks first', async () => {
  const app = await openApp(notebook);
  await startLink(app);
  await app.tap(/^Limits/, /^Tags/, 'hope', 'Done', 'Preview');
  const tab = await publishAndOpen(app);
  await app.tap('Back', 'Search', 'All tags');
  const merge = [
    'Actions for secrets',
    'Merge into another tag',
    'hope, 1 quote',
    'Merge',
  ];

  await app.tap(...merge);
  await app.see('This adds to the page of this link: Book club.');
  await app.tap('Cancel');
  await app.control('secrets, 1 quote').waitFor();
  expect(await reloaded(tab)).not.toContain('For me alone');

  await app.tap(...merge, 'Continue and share');
  await app.control('hope, 2 quotes').waitFor();
  await eventually(
    async () => expect(await reloaded(tab)).toContain('For me alone'),
    250,
  );
});
