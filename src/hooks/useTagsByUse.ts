import { useMemo } from 'react';
import { tagsByUse } from '../notebook/tags';
import { useServices } from '../context/ServicesContext';
import { useNotebook } from './useNotebook';

/** The most used first. The order is settled when a tag comes or goes, so chips don't move on every save. */
export function useTagsByUse() {
  const { store } = useServices();
  const tags = useNotebook(notebook => notebook.tags);
  return useMemo(() => tagsByUse({ ...store.get(), tags }), [store, tags]);
}
