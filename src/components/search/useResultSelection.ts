import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useRun } from '../../hooks/useRun';
import { idsOf } from '../../utils/arrays';
import { useSelection } from '../selection/useSelection';
import type { Answer } from './useSearch';

/**
 * A selection that empties whenever the search or the quotes change, so that
 * it never holds a quote that has left the results.
 */
export function useResultSelection(answer: Answer | undefined) {
  const { search } = useServices();
  const run = useRun();
  const selection = useSelection();
  const findingAll = useRef<AbortController>(undefined);

  const startOver = useEffectEvent(() => {
    findingAll.current?.abort();
    if (selection.ids?.size) {
      selection.select([]);
    }
  });
  useLayoutEffect(() => startOver(), [answer?.query, answer?.notebook.quotes]);

  const selectAll = () =>
    run(async () => {
      findingAll.current?.abort();
      findingAll.current = new AbortController();
      const { quotes } = await search.find(
        { ...answer?.query, limit: Infinity },
        findingAll.current.signal,
      );
      selection.select(idsOf(quotes.rows));
    });

  const canSelect = Boolean(selection.ids || answer?.found.quotes.total);
  return { selection, canSelect, selectAll };
}
