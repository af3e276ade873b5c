import { translator } from '../i18n';
import {
  comingMornings,
  DAYS_PLANNED,
  planAhead,
} from '../notebook/daily/plan';
import type { Reminder, Unsubscribe } from '../types/device';
import type { Id } from '../types/model';
import { excerpt } from '../utils/excerpt';
import { createObservable, type Observable } from '../utils/observable';
import { createQueue } from '../utils/queue';
import { runInSlices } from '../utils/work';
import type { Core } from './core';

const BODY_LENGTH = 80;
/** Gathers a burst of changes, yet ends before the reader can leave and timers pause. */
const REPLAN_DELAY_MS = 250;

export interface Reminders {
  /** Asks for permission when turning on. Resolves to whether the reminder is on now. */
  setEnabled(on: boolean): Promise<boolean>;
  /** True from a refusal or a withdrawal until permission is given. */
  permissionRefused: Observable<boolean>;
  /** Reports the quote of each tapped reminder, unless it has been deleted since. */
  onOpenQuote(listener: (quoteId: Id) => void): Unsubscribe;
  stop(): void;
}

export function startReminders({
  platform: { clock, lifecycle, notifier, permissions },
  store,
  settings,
}: Core<'clock' | 'lifecycle' | 'notifier' | 'permissions'>): Reminders {
  const permissionRefused = createObservable(false);
  const enqueue = createQueue();
  let lastScheduled: string | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function followPermission() {
    const { reminderOn } = settings.get();
    if (reminderOn || permissionRefused.get()) {
      const refused = (await permissions.check('notifications')) !== 'granted';
      permissionRefused.set(refused);
      if (reminderOn && refused) {
        await settings.update({ reminderOn: false });
      }
    }
  }

  function savePlan() {
    const dayCount = settings.get().reminderOn ? DAYS_PLANNED : 0;
    return store.commit((notebook, context) =>
      runInSlices(planAhead(notebook, dayCount, context)),
    );
  }

  async function schedule() {
    const { reminderOn, reminderTime, language } = settings.get();
    const t = translator(language);
    const mornings = reminderOn
      ? comingMornings(store.get(), reminderTime, clock.now())
      : [];
    const reminders = mornings.map<Reminder>(({ day, at, quote }) => ({
      day,
      at,
      quoteId: quote.id,
      title: t('reminder.title'),
      body: excerpt(quote.text, BODY_LENGTH),
    }));
    const wanted = JSON.stringify(reminders);
    if (wanted !== lastScheduled) {
      // A call that fails may have done half its work.
      lastScheduled = undefined;
      await notifier.replaceAll(reminders, t('reminder.channel'));
      lastScheduled = wanted;
    }
  }

  /** Each step runs even if another fails: with a full disk, a deleted quote must still leave the schedule. */
  function replan() {
    clearTimeout(timer);
    timer = undefined;
    return enqueue(async () => {
      for (const step of [followPermission, savePlan, schedule]) {
        await step().catch(() => {});
      }
    });
  }

  function replanSoon() {
    timer ??= setTimeout(replan, REPLAN_DELAY_MS);
  }

  const subscriptions = [
    store.subscribe(() => settings.get().reminderOn && replanSoon()),
    settings.subscribe(replanSoon),
    lifecycle.onForeground(replanSoon),
  ];
  replanSoon();

  return {
    permissionRefused,
    async setEnabled(on) {
      const reminderOn = on && (await permissions.request('notifications'));
      permissionRefused.set(on && !reminderOn);
      await settings.update({ reminderOn });
      await replan();
      return settings.get().reminderOn;
    },
    onOpenQuote: listener =>
      notifier.onOpen(({ quoteId }) => {
        if (store.get().quotes.has(quoteId)) {
          listener(quoteId);
        }
      }),
    stop() {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
