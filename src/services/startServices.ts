import { prepareLookups } from '../notebook/lookups';
import { shelve } from '../notebook/shelf';
import type { Platform } from '../types/platform';
import type { OpenOptions } from '../types/repository';
import { runInSlices } from '../utils/work';
import { createActions } from './actions';
import { createBackups } from './backup/backups';
import { createCovers } from './covers/covers';
import { startDailyQuote } from './dailyQuote';
import { createDrafts } from './drafts';
import { createExporter } from './exporting';
import { startHousekeeping } from './housekeeping';
import { createImporter } from './importing';
import { startPublisher } from './links/publisher';
import { startReminders } from './reminders';
import { createSearch } from './search';
import type { SettingsStore } from './settings';
import { createJsonRepository } from './storage/jsonRepository';
import { createStore } from './store';

export type Services = Awaited<ReturnType<typeof startServices>>;

/** Opens the notebook, and starts everything that follows it. */
export async function startServices(
  platform: Platform,
  settings: SettingsStore,
  options?: OpenOptions,
) {
  const repository = createJsonRepository(platform.documents);
  const { notebook, damage } = await repository.open(options);
  // Behind the opening spinner, so that no screen waits for these.
  await runInSlices(prepareLookups(notebook));
  shelve(notebook.books, 'title', settings.get().language);
  const store = createStore(notebook, repository, platform.clock);
  const core = { platform, store, settings };
  const subscribers = {
    housekeeping: await startHousekeeping(core),
    dailyQuote: startDailyQuote(core),
    search: createSearch(store),
    reminders: startReminders(core),
    publisher: startPublisher(core),
  };
  return {
    ...subscribers,
    store,
    damage,
    actions: createActions(store),
    backups: createBackups(core),
    covers: createCovers(core, platform.coverSource),
    drafts: createDrafts(core),
    exporter: createExporter(core),
    importer: createImporter(core),
    stop: () =>
      Object.values(subscribers).forEach(subscriber => subscriber.stop()),
  };
}
