import { backupRowsOf } from '../../src/notebook/backup/contents';
import { restoredNotebook, wipe } from '../../src/notebook/backup/restore';
import { changeBetween } from '../../src/notebook/change';
import { EMPTY_NOTEBOOK } from '../../src/notebook/notebook';
import { idsOf } from '../../src/utils/arrays';
import { runAtOnce } from '../../src/utils/work';
import { someChoices } from '../links/rows';
import { expectRulesHold } from '../support/invariants';
import { aBook, aCharacter, aList, aQuote } from '../support/rows';
import { CONTENT, openNotebook, plain } from './support';

const book = aBook();
const [ana, ben] = ['Ana', 'Ben'].map(name =>
  aCharacter({ name, bookIds: [book.id] }),
);
const quote = aQuote({ bookId: book.id, characterIds: [ana.id] });
const list = aList({ bookIds: [book.id] });

const open = () =>
  openNotebook({
    books: [book],
    characters: [ana, ben],
    quotes: [quote],
    lists: [list],
  });

const takeIn = (app, backup, mode) =>
  app.store.commit((notebook, context) => {
    const input = { rows: backupRowsOf(backup), mode };
    const restored = runAtOnce(restoredNotebook(notebook, input, context));
    return changeBetween(notebook, restored);
  });

describe('a deleted book that an older backup has brought back', () => {
  test.each([
    ['restored', () => {}],
    [
      'deleted again and restored',
      app => app.removeBook({ id: book.id, quotes: 'delete' }),
    ],
  ])('has its later quotes and edits once it is %s', async (_, meanwhile) => {
    const app = await open();
    const backup = app.get();
    await app.saveBook({ ...book, review: 'Written after the backup' });
    await app.markQuotes({ ids: [quote.id], neverShare: true });
    await app.saveQuote(aQuote({ bookId: book.id, tagNames: ['later'] }));
    const tables = ['books', 'quotes', 'tags', 'lists'];
    const latest = plain(app.get(), tables);

    await app.removeBook({ id: book.id, quotes: 'delete' });
    await takeIn(app, backup, 'merge');
    await meanwhile(app);
    await app.restoreFromTrash(book.id);

    expect(plain(app.get(), tables)).toEqual(latest);
    expectRulesHold(app.get());
  });
});

test('a deleted list that an older backup has brought back regains its later books', async () => {
  const app = await open();
  const backup = app.get();
  const later = aBook();
  await app.saveBook(later);
  await app.toggleBookInList({ listId: list.id, bookId: later.id });
  const latest = plain(app.get(), CONTENT);

  await app.removeList(list.id);
  await takeIn(app, backup, 'merge');
  await app.restoreFromTrash(list.id);

  expect(plain(app.get(), CONTENT)).toEqual(latest);
});

describe('an Undo that comes too late is refused', () => {
  const deletes = [
    ['removeQuotes', [quote.id]],
    ['removeBook', { id: book.id, quotes: 'keep' }],
    ['removeCharacter', ana.id],
    ['removeList', list.id],
  ];
  const all = [
    ...deletes,
    ['mergeCharacters', { duplicateId: ana.id, keptId: ben.id }],
  ];

  test.each([
    ['deleting all data', all, app => app.store.commit(wipe)],
    ['a replace', all, app => takeIn(app, EMPTY_NOTEBOOK, 'replace')],
    [
      'deleting forever',
      deletes,
      app => app.eraseFromTrash(idsOf(app.get().trash.all())),
    ],
  ])('after %s', async (_, actions, erase) => {
    for (const [action, input] of actions) {
      const app = await open();
      const receipt = await app[action](input);
      const { after } = await erase(app);
      await expect(app.undo(receipt)).rejects.toThrow('common.gone.title');
      expect(app.get()).toBe(after);
    }
  });
});

test('an Undo gives ties back to rows that were edited meanwhile', async () => {
  const app = await open();
  const other = aBook();
  await app.saveBook(other);
  const deletion = await app.removeBook({ id: book.id, quotes: 'keep' });
  await app.toggleBookInList({ listId: list.id, bookId: other.id });
  await app.undo(deletion);
  expect(app.get().lists.get(list.id).bookIds).toEqual([book.id, other.id]);

  const merge = await app.mergeCharacters({
    duplicateId: ana.id,
    keptId: ben.id,
  });
  await app.saveQuote({ ...quote, characterIds: [ben.id], text: 'Edited' });
  await app.undo(merge);
  expect(app.get().quotes.get(quote.id)).toMatchObject({
    text: 'Edited',
    characterIds: [ana.id],
  });
});

test('an Undo adds no tag to a link that the reader has narrowed since', async () => {
  const app = await open();
  await app.tagQuotes({ ids: [quote.id], tagNames: ['hope', 'love', 'sea'] });
  const [duplicateId, keptId, chosenId] = app.get().quotes.get(quote.id).tagIds;
  const link = someChoices({ tagIds: [duplicateId] });
  await app.saveLink(link);
  const merge = await app.mergeTags({ duplicateId, keptId });
  await app.saveLink({ ...link, tagIds: [chosenId] });
  await app.undo(merge);
  expect(app.get().shareLinks.get(link.id).tagIds).toEqual([chosenId]);
});

test('an Undo of a tag merge narrows its link again, though the link was saved since', async () => {
  const app = await open();
  await app.tagQuotes({ ids: [quote.id], tagNames: ['hope', 'private'] });
  const [duplicateId, keptId] = app.get().quotes.get(quote.id).tagIds;
  const link = someChoices({ tagIds: [duplicateId] });
  await app.saveLink(link);
  const merge = await app.mergeTags({ duplicateId, keptId });
  await app.saveLink({ ...link, tagIds: [keptId], recipientLabel: 'Family' });
  await app.undo(merge);
  expect(app.get().shareLinks.get(link.id).tagIds).toEqual([duplicateId]);
});
