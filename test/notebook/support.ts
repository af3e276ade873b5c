import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createMovableClock } from '../../dev/standIns/movableClock';
import { changeBetween } from '../../src/notebook/change';
import { createNotebook } from '../../src/notebook/notebook';
import { createActions } from '../../src/services/actions';
import { createJsonRepository } from '../../src/services/storage/jsonRepository';
import { createStore } from '../../src/services/store';
import { NOW } from '../support/rows';

export const CONTENT = ['books', 'quotes', 'characters', 'tags', 'lists'];

/** The real actions on the real repository, over files in memory. */
export async function openNotebook(rows = {}, files = createMemoryFiles()) {
  const repository = createJsonRepository(files);
  const clock = createMovableClock(new Date(NOW));
  const store = createStore(
    (await repository.open()).notebook,
    repository,
    clock,
  );
  await store.commit(() =>
    changeBetween(createNotebook(), createNotebook(rows)),
  );
  return {
    ...createActions(store),
    store,
    clock,
    get: store.get,
    async reopen() {
      await repository.idle();
      return openNotebook({}, files);
    },
  };
}

/** Tables as plain objects by id, as JSON would hold them. */
export const plain = (
  notebook,
  names = Object.keys(notebook),
  tidy = row => row,
) =>
  JSON.parse(
    JSON.stringify(
      names.map(name =>
        Object.fromEntries(
          notebook[name].all().map(row => [row.id, tidy(row)]),
        ),
      ),
    ),
  );
