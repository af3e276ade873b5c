import type { QuoteDraft } from '../types/draft';
import type { Id } from '../types/model';
import { createQueue } from '../utils/queue';
import type { Core } from './core';

export const DRAFTS_KEY = 'quoteDraft';

/** Keeps what is typed in the Quote Editor, in case the app is killed. It never fails the editor. */
export function createDrafts({
  platform: { keyValues },
  store,
}: Core<'keyValues'>) {
  const enqueue = createQueue();

  async function read(): Promise<QuoteDraft[]> {
    const drafts: QuoteDraft[] = JSON.parse(
      (await keyValues.getItem(DRAFTS_KEY)) ?? '[]',
    );
    // A new quote may have been saved since, and an edited one deleted.
    return drafts.filter(
      ({ id, isNew }) => isNew !== store.get().quotes.has(id),
    );
  }

  const replace = (id: Id, replacements: QuoteDraft[]) =>
    enqueue(async () => {
      const others = (await read().catch(() => [])).filter(
        draft => draft.id !== id,
      );
      await keyValues.setItem(
        DRAFTS_KEY,
        JSON.stringify([...replacements, ...others]),
      );
    }).catch(() => {});

  return {
    /** The latest first. */
    list: () => enqueue(read).catch(() => []),
    keep: (draft: QuoteDraft) => replace(draft.id, [draft]),
    drop: (id: Id) => replace(id, []),
  };
}
