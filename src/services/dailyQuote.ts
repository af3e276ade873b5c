import { endOfDay } from 'date-fns/endOfDay';
import { mayHaveGainedCandidate } from '../notebook/daily/choose';
import { markShown, shuffledQuote } from '../notebook/daily/shuffle';
import { pickForToday, recordPick, shownPick } from '../notebook/daily/today';
import type { Notebook } from '../notebook/notebook';
import type { DailyQuote, Id } from '../types/model';
import { dayOf } from '../utils/days';
import { createObservable, type Observable } from '../utils/observable';
import type { Core } from './core';
import { ruleContext } from './store';

/** The clock or the time zone can change under a timer that waits for midnight. */
const LONGEST_WAIT_MS = 60_000;

/** Today's quote. There is none while the notebook is empty or all of it is left out. */
export interface DailyQuoteService extends Observable<Id | undefined> {
  /** Another quote to show, or the same one when it is the only one. Today's quote stays. */
  shuffle(currentId: Id | undefined): Id | undefined;
  stop(): void;
}

export function startDailyQuote({
  platform: { clock, lifecycle },
  store,
}: Core<'clock' | 'lifecycle'>): DailyQuoteService {
  const quoteId = createObservable<Id | undefined>(undefined);
  let pick: DailyQuote | undefined;
  let withoutCandidates: Notebook | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Reading goes on with a full disk. An unsaved pick is tried again at the next refresh. */
  const saveQuietly = (decide: Parameters<typeof store.commit>[0]) =>
    store.commit(decide).catch(() => {});

  function makePick(notebook: Notebook) {
    const worthTrying =
      !withoutCandidates || mayHaveGainedCandidate(withoutCandidates, notebook);
    const made = worthTrying
      ? pickForToday(notebook, pick, ruleContext(clock))
      : undefined;
    if (made) {
      saveQuietly((latest, context) => recordPick(latest, made, context));
    }
    return made;
  }

  function refresh() {
    const notebook = store.get();
    pick = shownPick(notebook, dayOf(clock.now())) ?? makePick(notebook);
    withoutCandidates = pick ? undefined : notebook;
    quoteId.set(pick?.quoteId);
  }

  function refreshAndWait() {
    refresh();
    const now = clock.now();
    const toMidnight = endOfDay(now).getTime() + 1 - now.getTime();
    clearTimeout(timer);
    timer = setTimeout(refreshAndWait, Math.min(toMidnight, LONGEST_WAIT_MS));
  }

  const subscriptions = [
    store.subscribe(refresh),
    lifecycle.onForeground(refreshAndWait),
  ];
  refreshAndWait();

  return {
    get: quoteId.get,
    subscribe: quoteId.subscribe,
    shuffle(currentId) {
      const next = shuffledQuote(store.get(), currentId, ruleContext(clock));
      if (next) {
        saveQuietly((latest, context) => markShown(latest, next.id, context));
      }
      return next?.id;
    },
    stop() {
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
