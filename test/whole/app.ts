import { createManualLifecycle } from '../../dev/standIns/manualLifecycle';
import {
  createMemoryFiles,
  createPickedFile,
} from '../../dev/standIns/memoryFiles';
import { createMemoryKeyValues } from '../../dev/standIns/memoryKeyValues';
import { createMovableClock } from '../../dev/standIns/movableClock';
import { createRecordingNotifier } from '../../dev/standIns/recordingNotifier';
import { createSwitchableNetwork } from '../../dev/standIns/switchableNetwork';
import { createSwitchablePermissions } from '../../dev/standIns/switchablePermissions';
import { openSettings } from '../../src/services/settings';
import { startServices } from '../../src/services/startServices';
import { someChoices } from '../links/rows';
import { textOf } from '../storage/faultyFiles';
import { createMemoryShareBackend } from '../support/memoryShareBackend';
import { NOW } from '../support/rows';

const running = [];
afterEach(() => running.splice(0).forEach(services => services.stop()));

function aPlatform() {
  const clock = createMovableClock(NOW);
  return {
    clock,
    documents: createMemoryFiles(),
    caches: createMemoryFiles(),
    keyValues: createMemoryKeyValues(),
    lifecycle: createManualLifecycle(),
    network: createSwitchableNetwork(),
    notifier: createRecordingNotifier(),
    permissions: createSwitchablePermissions(),
    shareBackend: createMemoryShareBackend(clock.now),
    shareSheet: { shareFiles: jest.fn(async () => true) },
    deviceLanguages: ['en-US'],
  };
}

/** Every service, started as the app starts them. */
export async function startApp(parts = {}) {
  const platform = { ...aPlatform(), ...parts };
  const settings = await openSettings(platform);
  const services = await startServices(platform, settings);
  running.push(services);
  const { actions, backups, store } = services;
  const link = id => store.get().shareLinks.get(id);

  async function confirm(id) {
    await actions.publishLink(id);
    await new Promise(resolve =>
      store.subscribe(() => link(id)?.status !== 'stale' && resolve()),
    );
    return link(id);
  }

  return {
    ...platform,
    ...services,
    settings,
    link,
    confirm,
    async publish(choices) {
      const input = someChoices(choices);
      await actions.saveLink(input);
      return confirm(input.id);
    },
    async exported() {
      await backups.export();
      const [[path]] = platform.shareSheet.shareFiles.mock.lastCall;
      return textOf(platform.caches, path);
    },
    async restore(content) {
      const backup = await backups.read(createPickedFile('backup', content));
      await (await backups.plan(backup, 'replace')).commit();
    },
    restart(otherParts = {}) {
      services.stop();
      return startApp({ ...platform, ...otherParts });
    },
  };
}
