import { addDays } from 'date-fns/addDays';
import type { PermissionName, Reminder } from '../../src/types/device';
import type { KeyValueStore } from '../../src/types/files';
import type { Platform } from '../../src/types/platform';
import type { Observable } from '../../src/utils/observable';
import { createBrowserCaches, openBrowserDocuments } from './browser/blobFiles';
import { BrowserTimePicker } from './browser/BrowserTimePicker';
import { createDeviceState, type DeviceState } from './browser/deviceState';
import { browserFilePicker, browserPhotoPicker } from './browser/pickers';
import {
  createBrowserClipboard,
  createBrowserShareSheet,
} from './browser/sharing';
import { browserViewCapture } from './browser/viewCapture';
import { createManualLifecycle } from './manualLifecycle';
import { createMovableClock } from './movableClock';
import { createRecordingNotifier } from './recordingNotifier';
import {
  createScriptedDictation,
  type DictationScript,
} from './scriptedDictation';
import { createSwitchableNetwork } from './switchableNetwork';
import {
  createSwitchablePermissions,
  type PermissionChoice,
} from './switchablePermissions';

/** What the dev panel and the browser tests do to the pretend device. */
export interface BrowserControls {
  state: Observable<DeviceState>;
  setOnline(online: boolean): void;
  /** As if set in the system's settings: the app then returns to the front. */
  setPermission(name: PermissionName, choice: PermissionChoice): void;
  /** The app then returns to the front. With no moment, goes back to the real time. */
  setDate(moment?: Date | string): void;
  moveDate(days: number): void;
  setDiskFull(full: boolean): void;
  setDictation(script: DictationScript): void;
  scheduledReminders(): Reminder[];
  /** Taps a scheduled reminder at its time, by default the first. */
  tapReminder(index?: number): void;
}

/** The entry point adds the two parts that talk to servers. */
export type DevicePlatform = Omit<Platform, 'coverSource' | 'shareBackend'>;

const keyValues: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

export async function createBrowserPlatform(): Promise<{
  platform: DevicePlatform;
  controls: BrowserControls;
}> {
  const state = createDeviceState();
  const documents = await openBrowserDocuments();
  const caches = createBrowserCaches();
  const clipboard = createBrowserClipboard(copiedText =>
    state.update({ copiedText }),
  );
  const notifier = createRecordingNotifier(reminders =>
    state.update({ reminders }),
  );
  const permissions = createSwitchablePermissions(
    state.get().permissions,
    choices => state.update({ permissions: choices }),
  );
  const dictation = createScriptedDictation(permissions);

  const clock = createMovableClock();
  clock.moveBy(state.get().clockOffset);

  const lifecycle = createManualLifecycle();
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      lifecycle.foreground();
    }
  });

  const network = createSwitchableNetwork(navigator.onLine);
  const followConnection = () =>
    network.setOnline(navigator.onLine && state.get().online);
  window.addEventListener('online', followConnection);
  window.addEventListener('offline', followConnection);
  state.subscribe(followConnection);

  function setDate(moment?: Date | string) {
    const clockOffset = moment ? new Date(moment).getTime() - Date.now() : 0;
    clock.moveBy(clockOffset - state.get().clockOffset);
    state.update({ clockOffset });
    lifecycle.foreground();
  }

  const controls: BrowserControls = {
    state,
    setOnline: online => state.update({ online }),
    setPermission(name, choice) {
      permissions.set(name, choice);
      lifecycle.foreground();
    },
    setDate,
    moveDate: days => setDate(addDays(clock.now(), days)),
    setDiskFull(diskFull) {
      documents.setDiskFull(diskFull);
      caches.setDiskFull(diskFull);
      state.update({ diskFull });
    },
    setDictation: dictation.setScript,
    scheduledReminders: notifier.scheduled,
    tapReminder(index = 0) {
      const reminder = notifier.scheduled()[index];
      if (!reminder) {
        throw new Error('No such reminder is scheduled');
      }
      setDate(reminder.at);
      notifier.tap(reminder);
    },
  };

  const platform: DevicePlatform = {
    documents,
    caches,
    keyValues,
    clock,
    lifecycle,
    network,
    permissions,
    notifier,
    dictation,
    shareSheet: createBrowserShareSheet(caches, clipboard),
    clipboard,
    filePicker: browserFilePicker,
    photoPicker: browserPhotoPicker,
    viewCapture: browserViewCapture,
    TimePicker: BrowserTimePicker,
    deviceLanguages: navigator.languages,
  };

  return { platform, controls };
}
