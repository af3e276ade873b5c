import { createManualLifecycle } from '../../dev/standIns/manualLifecycle';
import { createMemoryKeyValues } from '../../dev/standIns/memoryKeyValues';
import { createMovableClock } from '../../dev/standIns/movableClock';
import { createRecordingNotifier } from '../../dev/standIns/recordingNotifier';
import { createSwitchablePermissions } from '../../dev/standIns/switchablePermissions';
import { createNotebook } from '../../src/notebook/notebook';
import { startDailyQuote } from '../../src/services/dailyQuote';
import { startReminders } from '../../src/services/reminders';
import { openSettings } from '../../src/services/settings';
import { createStore } from '../../src/services/store';
import { aQuote } from '../support/rows';

export const someQuotes = (count, fields = {}) =>
  Array.from({ length: count }, (_, index) =>
    aQuote({ text: `Quote ${index}`, ...fields }),
  );

export const settle = () => jest.advanceTimersByTimeAsync(1000);

/** Starts at 07:00 in Madrid, 19 days before its clocks go forward. */
export async function startPhone(rows = {}) {
  jest.useFakeTimers();
  global.setTimeZone('Europe/Madrid');
  const platform = {
    clock: createMovableClock('2026-03-10T06:00Z'),
    lifecycle: createManualLifecycle(),
    notifier: createRecordingNotifier(),
    permissions: createSwitchablePermissions(),
    keyValues: createMemoryKeyValues(),
    deviceLanguages: ['en'],
  };
  const save = jest.fn(async () => {});
  const store = createStore(createNotebook(rows), { save }, platform.clock);
  const core = { platform, store, settings: await openSettings(platform) };
  const start = () => ({
    daily: startDailyQuote(core),
    reminders: startReminders(core),
  });
  const phone = {
    ...platform,
    ...core,
    ...start(),
    save,
    change: change => store.commit(() => change).then(settle),
    edit: (table, id, fields) =>
      phone.change({
        [table]: { put: [{ ...store.get()[table].get(id), ...fields }] },
      }),
    async comeBackAt(moment = platform.clock.now()) {
      platform.clock.moveTo(moment);
      platform.lifecycle.foreground();
      await settle();
    },
    async restartAt(moment) {
      phone.daily.stop();
      phone.reminders.stop();
      platform.clock.moveTo(moment);
      Object.assign(phone, start());
      await settle();
    },
  };
  await settle();
  return phone;
}
