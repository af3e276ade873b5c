import { createRoot } from 'react-dom/client';
import { createOpenLibrary, OPEN_LIBRARY } from '../src/api/openLibrary';
import { createShareServer } from '../src/api/shareServer';
import type { FileSystem } from '../src/types/files';
import { hostApp, type AppHost } from './browser/appHost';
import { DevPanel } from './browser/DevPanel';
import { loadFonts } from './browser/fonts';
import { scaleText } from './browser/textScale';
import {
  createBrowserPlatform,
  type BrowserControls,
} from './standIns/browserPlatform';

declare global {
  /** What browser tests, screenshots and benchmarks drive. */
  var device: AppHost &
    BrowserControls & { documents: FileSystem; scaleText: typeof scaleText };
}

async function start() {
  const [{ platform, controls }] = await Promise.all([
    createBrowserPlatform(),
    loadFonts(),
  ]);
  const { origin, search } = window.location;
  const catalogue = `${origin}/catalogue`;
  const hasShareServer =
    import.meta.env.HAS_SHARE_SERVER && search !== '?no-share-server';

  const host = hostApp(document.getElementById('phone')!, {
    ...platform,
    coverSource: createOpenLibrary(
      import.meta.env.REAL_OPEN_LIBRARY
        ? OPEN_LIBRARY
        : { api: catalogue, covers: catalogue },
    ),
    shareBackend: hasShareServer ? createShareServer(origin) : undefined,
  });
  createRoot(document.getElementById('panel')!).render(
    <DevPanel host={host} controls={controls} />,
  );
  window.device = {
    ...host,
    ...controls,
    documents: platform.documents,
    scaleText,
  };
}

start();
