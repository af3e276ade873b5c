import type { Platform } from '../types/platform';
import type { SettingsStore } from './settings';
import type { Store } from './store';

/** What every service is built on. Each names the parts of the platform that it uses. */
export interface Core<Parts extends keyof Platform = keyof Platform> {
  platform: Pick<Platform, Parts>;
  store: Store;
  settings: SettingsStore;
}
