import { TABLE_NAMES } from '../../src/notebook/notebook';
import { createJsonRepository } from '../../src/services/storage/jsonRepository';
import { createStore } from '../../src/services/store';
import { aQuote, NOW } from '../support/rows';

export const clock = { now: () => new Date(NOW) };

export async function openStore(files, options) {
  const repository = createJsonRepository(files);
  const { notebook, damage } = await repository.open(options);
  const store = createStore(notebook, repository, clock);
  return {
    store,
    idle: repository.idle,
    damage: damage.map(message => message.key),
    save: (change, saveOptions) => store.commit(() => change, saveOptions),
  };
}

export const rowsOf = (notebook, names = TABLE_NAMES) =>
  Object.fromEntries(
    names.map(name => [
      name,
      [...notebook[name].all()].sort((a, b) => (a.id < b.id ? -1 : 1)),
    ]),
  );

export const putQuotes = (...quotes) => ({ quotes: { put: quotes } });

/** Written in several parts, and heavy enough to start a fold. */
export const heavyChange = () =>
  putQuotes(...[1, 2, 3].map(() => aQuote({ comment: 'x'.repeat(360000) })));
