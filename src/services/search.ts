import type { Notebook } from '../notebook/notebook';
import type { SearchQuery, SearchResults } from '../notebook/search/query';
import { createSearchIndex } from '../notebook/search/searchIndex';
import type { Observable } from '../utils/observable';
import { createQueue } from '../utils/queue';
import { runInSlices, type Work } from '../utils/work';

/** The screen paints first, and a burst of saves is indexed as one. */
const UPKEEP_DELAY_MS = 250;

/**
 * Answers cover every change saved before the call. They come at once, or in
 * slices after a start or a large import. An aborted call rejects with `Cancelled`.
 */
export interface Search {
  find(query: SearchQuery, signal?: AbortSignal): Promise<SearchResults>;
  /** For a query that finds nothing, the nearest text that finds something. */
  suggest(
    query: SearchQuery,
    signal?: AbortSignal,
  ): Promise<string | undefined>;
  /** Resolves once the indexing under way is done. */
  settled(): Promise<void>;
  stop(): void;
}

export function createSearch(store: Observable<Notebook>): Search {
  const index = createSearchIndex();
  const enqueue = createQueue();
  let questionsWaiting = 0;
  let upkeepTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function* upkeep(): Work<void> {
    yield* index.catchUp(store.get());
    while (questionsWaiting === 0 && !isStopped && index.hasChores()) {
      yield index.doChore();
    }
  }

  function scheduleUpkeep(delayMs = 0) {
    if (isStopped) {
      return;
    }
    upkeepTimer ??= setTimeout(
      () =>
        enqueue(() => {
          upkeepTimer = undefined;
          return isStopped ? undefined : runInSlices(upkeep());
        }),
      delayMs,
    );
  }

  function ask<Answer>(question: Work<Answer>, signal?: AbortSignal) {
    questionsWaiting++;
    return enqueue(async () => {
      try {
        if (index.isBehind(store.get())) {
          await runInSlices(index.catchUp(store.get()));
        }
        return await runInSlices(question, { signal });
      } finally {
        questionsWaiting--;
        if (index.hasChores()) {
          scheduleUpkeep();
        }
      }
    });
  }

  const unsubscribe = store.subscribe(() => scheduleUpkeep(UPKEEP_DELAY_MS));
  scheduleUpkeep();

  return {
    find: (query, signal) => ask(index.find(query), signal),
    suggest: (query, signal) => ask(index.suggest(query), signal),
    settled: () => enqueue(() => runInSlices(upkeep())),
    stop() {
      isStopped = true;
      clearTimeout(upkeepTimer);
      unsubscribe();
    },
  };
}
