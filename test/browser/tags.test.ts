import { aQuote, aTag } from '../support/rows';
import { openApp } from './support/reader';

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
