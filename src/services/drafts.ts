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
  const openEditors = new Set<{ current: Id }>();
  const isLeft = ({ id }: QuoteDraft) =>
    !Array.from(openEditors).some(editor => editor.current === id);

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
    /** Those that no open editor is working on, the latest first. */
    list: () =>
      enqueue(read).then(
        all => all.filter(isLeft),
        () => [],
      ),
    /** Until it is released, no other editor takes up this one's draft and saves over its quote. */
    hold(quoteId: { current: Id }) {
      openEditors.add(quoteId);
      return () => {
        openEditors.delete(quoteId);
      };
    },
    keep: (draft: QuoteDraft) => replace(draft.id, [draft]),
    drop: (id: Id) => replace(id, []),
  };
}
