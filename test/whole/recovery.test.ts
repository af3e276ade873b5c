import { linkState } from '../../src/notebook/links/state';
import { saveCoverFile } from '../../src/services/covers/coverFiles';
import { rewrite } from '../storage/faultyFiles';
import { aBook, aQuote, NOW } from '../support/rows';
import { startApp } from './app';

const lastSaved = ({ documents }) => documents.paths().at(-1);

test('links wait for the reader after a recovery, which may have lost a "never share"', async () => {
  let app = await startApp();
  const quote = aQuote();
  await app.actions.saveQuote(quote);
  await app.actions.markQuotes({ ids: [quote.id], neverShare: true });
  const marking = lastSaved(app);
  const { id, slug } = await app.publish();
  await rewrite(app.documents, marking, () => '');

  for (const told of [['storage.partlyRecovered', 'storage.linksPaused'], []]) {
    app = await app.restart();
    expect(app.store.get().quotes.get(quote.id).neverShare).toBeUndefined();
    expect(linkState(app.link(id), NOW)).toBe('paused');
    expect(app.damage.map(message => message.key)).toEqual(told);
  }
  expect(await app.confirm(id)).toMatchObject({ status: 'published', slug });
});

test('no start after damage removes a cover that a recovered book needs', async () => {
  let app = await startApp();
  const [shelved, deleted, unused] = await Promise.all(
    [1, 2, 3].map(() =>
      saveCoverFile(app.documents, { content: 'AAAA', extension: 'png' }),
    ),
  );
  const spoil = () =>
    rewrite(app.documents, lastSaved(app), text => text.slice(5));
  await app.actions.saveBook(aBook({ coverLocalPath: shelved }));
  await spoil();
  const book = aBook({ coverLocalPath: deleted });
  await app.actions.saveBook(book);
  await spoil();
  await app.actions.removeBook({ id: book.id, quotes: 'keep' });

  app = await (await app.restart()).restart();
  const paths = app.documents.paths();
  expect(paths).toEqual(expect.arrayContaining([shelved, deleted]));
  expect(paths).not.toContain(unused);
});
