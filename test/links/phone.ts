import { createManualLifecycle } from '../../dev/standIns/manualLifecycle';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createMemoryKeyValues } from '../../dev/standIns/memoryKeyValues';
import { createMovableClock } from '../../dev/standIns/movableClock';
import { createSwitchableNetwork } from '../../dev/standIns/switchableNetwork';
import { publishLink, saveLink } from '../../src/notebook/links/save';
import { createNotebook } from '../../src/notebook/notebook';
import { createActions } from '../../src/services/actions';
import { saveCoverFile } from '../../src/services/covers/coverFiles';
import { startPublisher } from '../../src/services/links/publisher';
import { openSettings } from '../../src/services/settings';
import { createStore } from '../../src/services/store';
import { createMemoryShareBackend } from '../support/memoryShareBackend';
import { NOW } from '../support/rows';
import { someChoices } from './rows';

/** The app without its screens. `beforeSave` can slow or fail the disk. */
export async function startPhone(rows = {}, parts = {}) {
  const clock = createMovableClock(NOW);
  const platform = {
    clock,
    documents: createMemoryFiles(),
    keyValues: createMemoryKeyValues(),
    lifecycle: createManualLifecycle(),
    network: createSwitchableNetwork(),
    shareBackend: createMemoryShareBackend(clock.now),
    deviceLanguages: ['en'],
    ...parts,
  };
  let disk = createNotebook(rows);

  const phone = {
    ...platform,
    backend: platform.shareBackend,
    beforeSave() {},
    link: id => phone.store.get().shareLinks.get(id),
    run: (rule, input) =>
      phone.store.commit((notebook, context) => rule(notebook, input, context)),
    async publish(choices) {
      const input = someChoices(choices);
      await phone.run(saveLink, input);
      await phone.run(publishLink, input.id);
      return phone.link(input.id);
    },
    async setCover(book, bytes) {
      const coverLocalPath = await saveCoverFile(platform.documents, {
        content: Buffer.from(bytes).toString('base64'),
        extension: 'png',
      });
      await phone.actions.saveBook({ ...book, coverLocalPath });
      return coverLocalPath;
    },
    /** Resolves at the first save after which this holds. */
    until: holds =>
      new Promise(resolve => phone.store.subscribe(() => holds() && resolve())),
    stop: () => phone.publisher?.stop(),

    /** Kills the app: a save that is under way never reaches the disk. */
    async restart() {
      phone.stop();
      async function save(_, after) {
        await phone.beforeSave();
        disk = phone.store === store ? after : disk;
      }
      const store = createStore(disk, { save }, platform.clock);
      Object.assign(phone, { store, actions: createActions(store) });
      const settings = await openSettings(platform);
      const publisher = startPublisher({ platform, store, settings });
      Object.assign(phone, { settings, publisher });
    },
  };
  await phone.restart();
  return phone;
}

/** With fake timers. The default outlasts the pause before a republish. */
export const pass = (ms = 1500) => jest.advanceTimersByTimeAsync(ms);
