import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createNotebook } from '../../src/notebook/notebook';
import { createActions } from '../../src/services/actions';
import { wholeNotebook } from '../../src/services/storage/entries';
import { DiskFullError } from '../../src/types/files';
import { aBook, aList, aQuote, aTag } from '../support/rows';
import { KILLS, withFaults } from './faultyFiles';
import { openStore, rowsOf } from './openStore';

const book = aBook();
const tag = aTag();
const notebook = createNotebook({
  books: [book],
  tags: [tag],
  lists: [aList({ bookIds: [book.id] })],
  // Long enough to be written in more than one part.
  quotes: Array.from({ length: 8 }, () =>
    aQuote({ bookId: book.id, tagIds: [tag.id], comment: 'x'.repeat(20000) }),
  ),
});
const whole = rowsOf(notebook);

describe.each([
  ['an undo', (actions, receipt) => actions.undo(receipt)],
  ['a restore from the trash', actions => actions.restoreFromTrash(book.id)],
])('%s', (_, takeBack) => {
  async function deleteBook() {
    const disk = createMemoryFiles();
    const files = withFaults(disk);
    const { store, save } = await openStore(files);
    await save(wholeNotebook(notebook));
    const actions = createActions(store);
    const receipt = await actions.removeBook({ id: book.id, quotes: 'delete' });
    return {
      files,
      store,
      deleted: rowsOf(store.get()),
      attempt: () => takeBack(actions, receipt).catch(error => error),
      async reopened() {
        const app = await openStore(disk);
        expect(app.damage).toEqual([]);
        return rowsOf(app.store.get());
      },
    };
  }

  test.each(KILLS)(
    'killed (%s) at any file operation leaves the book in the trash or back whole',
    async kill => {
      let at = 0;
      for (let struck = true; struck; at++) {
        const { files, deleted, attempt, reopened } = await deleteBook();
        files.arm(kill, at);
        const { after: acknowledged } = await attempt();
        struck = files.struck;
        expect(acknowledged ? [whole] : [whole, deleted]).toContainEqual(
          await reopened(),
        );
      }
      expect(at).toBeGreaterThan(3);
    },
  );

  test.each([0, 1])(
    'changes nothing when the disk fills at write %d, and works when tried again',
    async at => {
      const { files, store, deleted, attempt, reopened } = await deleteBook();
      files.arm('full', at);
      expect(await attempt()).toBeInstanceOf(DiskFullError);
      expect(rowsOf(store.get())).toEqual(deleted);
      expect(await reopened()).toEqual(deleted);
      files.heal();
      await attempt();
      expect(await reopened()).toEqual(whole);
    },
  );
});
