import type { Notebook } from '../notebook/notebook';
import type { SearchQuery, SearchResults } from '../notebook/search/query';
import { createSearchIndex } from '../notebook/search/searchIndex';
import type { Observable } from '../utils/observable';
import { createQueue } from '../utils/queue';
import { breathe, runInSlices, type Work } from '../utils/work';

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
  let isUpkeepWaiting = false;
  let isStopped = false;

  function* upkeep(): Work<void> {
    yield* index.catchUp(store.get());
    while (questionsWaiting === 0 && !isStopped && index.hasChores()) {
      yield index.doChore();
    }
  }

  function scheduleUpkeep() {
    if (isUpkeepWaiting || isStopped) {
      return;
    }
    isUpkeepWaiting = true;
    // The screen paints first.
    breathe().then(() =>
      enqueue(() => {
        isUpkeepWaiting = false;
        return isStopped ? undefined : runInSlices(upkeep());
      }),
    );
  }

  function ask<Answer>(question: Work<Answer>, signal?: AbortSignal) {
    questionsWaiting++;
    return enqueue(async () => {
      try {
        await runInSlices(index.catchUp(store.get()));
        return await runInSlices(question, { signal });
      } finally {
        questionsWaiting--;
        if (index.hasChores()) {
          scheduleUpkeep();
        }
      }
    });
  }

  const unsubscribe = store.subscribe(scheduleUpkeep);
  scheduleUpkeep();

  return {
    find: (query, signal) => ask(index.find(query), signal),
    suggest: (query, signal) => ask(index.suggest(query), signal),
    settled: () => enqueue(() => runInSlices(upkeep())),
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
