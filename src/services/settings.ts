import { LANGUAGES, type Language } from '../types/model';
import type { Platform } from '../types/platform';
import type { Settings } from '../types/settings';
import { createObservable, type Observable } from '../utils/observable';
import { createQueue } from '../utils/queue';

const STORAGE_KEY = 'settings';

export interface SettingsStore extends Observable<Settings> {
  update(changes: Partial<Settings>): Promise<void>;
}

export function defaultSettings(deviceLanguages: readonly string[]): Settings {
  const language = deviceLanguages
    .map(tag => tag.split('-')[0]!.toLowerCase() as Language)
    .find(code => LANGUAGES.includes(code));
  return {
    theme: 'dark',
    language: language ?? 'en',
    reminderOn: false,
    reminderTime: '08:00',
    bookOrder: 'title',
  };
}

export async function openSettings({
  keyValues,
  deviceLanguages,
}: Pick<Platform, 'keyValues' | 'deviceLanguages'>): Promise<SettingsStore> {
  const defaults = defaultSettings(deviceLanguages);
  // Only the reader's own choices are stored, so the language follows the device until one is chosen.
  const readChoices = async () =>
    parseChoices(await keyValues.getItem(STORAGE_KEY));
  const state = createObservable<Settings>({
    ...defaults,
    ...(await readChoices().catch(() => ({}))),
  });
  const enqueue = createQueue();
  return {
    get: state.get,
    subscribe: state.subscribe,
    update: changes =>
      enqueue(async () => {
        const chosen = { ...(await readChoices()), ...changes };
        await keyValues.setItem(STORAGE_KEY, JSON.stringify(chosen));
        state.set({ ...defaults, ...chosen });
      }),
  };
}

/** Damaged settings must not lock the reader out of the notebook. */
function parseChoices(stored: string | null): Partial<Settings> {
  try {
    return JSON.parse(stored ?? '{}');
  } catch {
    return {};
  }
}
