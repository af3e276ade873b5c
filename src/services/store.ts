import { v4 as uuid } from 'uuid';
import {
  applyInSlices,
  MANY_QUOTES,
  type Change,
  type Receipt,
} from '../notebook/change';
import { prepareLookups } from '../notebook/lookups';
import type { Notebook, RuleContext } from '../notebook/notebook';
import type { Clock } from '../types/device';
import type { Repository, SaveOptions } from '../types/repository';
import { dayOf } from '../utils/days';
import { createObservable, type Observable } from '../utils/observable';
import { createQueue } from '../utils/queue';
import { runInSlices } from '../utils/work';

export interface Store extends Observable<Notebook> {
  /**
   * Decides a change against the latest notebook, after all earlier commits.
   * Subscribers see it, and the promise resolves, only once it is written.
   */
  commit(
    decide: (
      notebook: Notebook,
      context: RuleContext,
    ) => Change | Promise<Change>,
    options?: SaveOptions,
  ): Promise<Receipt>;
}

export function ruleContext(clock: Clock): RuleContext {
  const moment = clock.now();
  return {
    now: moment.toISOString(),
    today: dayOf(moment),
    newId: () => uuid(),
    random: Math.random,
  };
}

const isLarge = ({ quotes: { put = [], remove = [] } = {} }: Change) =>
  put.length + remove.length >= MANY_QUOTES;

export function createStore(
  opened: Notebook,
  repository: Pick<Repository, 'save'>,
  clock: Clock,
): Store {
  const state = createObservable(opened);
  const enqueue = createQueue();
  return {
    get: state.get,
    subscribe: state.subscribe,
    commit: (decide, options) =>
      enqueue(async () => {
        const before = state.get();
        const change = await decide(before, ruleContext(clock));
        const after = await runInSlices(applyInSlices(before, change));
        if (after !== before || options?.eraseHistory) {
          await repository.save(change, after, options);
          if (isLarge(change)) {
            await runInSlices(prepareLookups(after));
          }
          state.set(after);
        }
        return { before, after };
      }),
  };
}
