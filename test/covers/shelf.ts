import { handleCatalogue, startCatalogue } from '../../dev/catalogue';
import { createMemoryFiles } from '../../dev/standIns/memoryFiles';
import { createMemoryKeyValues } from '../../dev/standIns/memoryKeyValues';
import { createMovableClock } from '../../dev/standIns/movableClock';
import { createSwitchableNetwork } from '../../dev/standIns/switchableNetwork';
import { createOpenLibrary } from '../../src/api/openLibrary';
import { createNotebook } from '../../src/notebook/notebook';
import { createCovers } from '../../src/services/covers/covers';
import { openSettings } from '../../src/services/settings';
import { createStore } from '../../src/services/store';

const running = [];
afterEach(() => Promise.all(running.splice(0).map(one => one.stop())));

/** The real client on the local catalogue, which answers 503 to addresses that match `failing`. */
export async function startShelf({
  books = [],
  language = 'en',
  failing,
  photo,
} = {}) {
  const catalogue = await startCatalogue((req, res) =>
    failing?.test(req.url)
      ? res.writeHead(503).end()
      : handleCatalogue(req, res),
  );
  running.push(catalogue);
  const platform = {
    documents: createMemoryFiles(),
    network: createSwitchableNetwork(),
    photoPicker: { pick: async () => photo },
  };
  const store = createStore(
    createNotebook({ books }),
    { save: async () => {} },
    createMovableClock(),
  );
  const settings = await openSettings({
    keyValues: createMemoryKeyValues(),
    deviceLanguages: [language],
  });
  const covers = createCovers(
    { platform, store, settings },
    createOpenLibrary(catalogue.addresses),
  );
  return { ...platform, covers, store, requests: catalogue.requests };
}
