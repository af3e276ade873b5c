import { backupRowsOf } from '../../src/notebook/backup/contents';
import { restoredNotebook, wipe } from '../../src/notebook/backup/restore';
import { changeBetween } from '../../src/notebook/change';
import { EMPTY_NOTEBOOK } from '../../src/notebook/notebook';
import { idsOf } from '../../src/utils/arrays';
import { runAtOnce } from '../../src/utils/work';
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
