import { useSyncExternalStoreWithSelector } from 'use-sync-external-store/with-selector';
import { useNotebookFeed } from '../context/NotebookFeedContext';
import { useServices } from '../context/ServicesContext';
import type { Notebook } from '../notebook/notebook';
import type { Id } from '../types/model';
import { sameItems } from '../utils/arrays';

const isUnchanged = (a: unknown, b: unknown) =>
  a === b || (Array.isArray(a) && Array.isArray(b) && sameItems(a, b));

/**
 * Renders again only when the selected value changes; arrays are compared item
 * by item. The selector runs on every save, so sort in a `useMemo` after it.
 */
export function useNotebook<Selected>(
  select: (notebook: Notebook) => Selected,
): Selected {
  const { store } = useServices();
  return useSyncExternalStoreWithSelector(
    useNotebookFeed(),
    store.get,
    null,
    select,
    isUnchanged,
  );
}

export const useQuote = (id: Id | undefined) =>
  useNotebook(({ quotes }) => quotes.get(id));
export const useBook = (id: Id | undefined) =>
  useNotebook(({ books }) => books.get(id));
export const useActions = () => useServices().actions;
