import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { changeBetween } from '../../src/notebook/change';
import { takeDownAllLinks } from '../../src/notebook/links/restore';
import {
  createNotebook,
  TABLE_NAMES,
  type NotebookRows,
} from '../../src/notebook/notebook';
import { createJsonRepository } from '../../src/services/storage/jsonRepository';
import { createStore, type Store } from '../../src/services/store';
import type { Platform } from '../../src/types/platform';
import { generateNotebook } from '../generateNotebook';
import { sampleNotebook } from '../sampleNotebook';
import { killable } from '../standIns/killable';

export type AppHost = ReturnType<typeof hostApp>;

/** Runs the app in the page. To read or replace its notebook, it kills the app and starts it again. */
export function hostApp(element: HTMLElement, platform: Platform) {
  function launch() {
    const root = createRoot(element);
    const { files, kill } = killable(platform.documents);
    root.render(<App platform={{ ...platform, documents: files }} />);
    return () => {
      root.unmount();
      return kill();
    };
  }

  let kill = launch();

  async function whileClosed<Result>(job: (store: Store) => Promise<Result>) {
    await kill();
    try {
      const repository = createJsonRepository(platform.documents);
      const { notebook } = await repository.open();
      return await job(createStore(notebook, repository, platform.clock));
    } finally {
      kill = launch();
    }
  }

  const load = (rows: NotebookRows) =>
    whileClosed(async store => {
      await store.commit(
        notebook => ({
          ...changeBetween(notebook, {
            ...createNotebook(rows),
            shareLinks: notebook.shareLinks,
          }),
          ...takeDownAllLinks(notebook),
        }),
        { eraseHistory: true },
      );
    });

  return {
    load,
    loadSample: () => load(sampleNotebook(platform.clock.now())),
    loadGenerated: (quotes: number, seed = 1) =>
      load(generateNotebook({ quotes, seed })),
    damageFiles: () =>
      whileClosed(async () => {
        for (const { name } of await platform.documents.list('notebook')) {
          await platform.documents.write(`notebook/${name}`, btoa('damaged'));
        }
      }),
    /** The notebook as it is on disk. */
    read: () =>
      whileClosed(async store =>
        Object.fromEntries(
          TABLE_NAMES.map(name => [name, store.get()[name].all()]),
        ),
      ),
  };
}
