import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useNotebook } from '../../hooks/useNotebook';
import { countYears, type ReadingYear } from '../../notebook/reading/years';
import { breathe, Cancelled, runInSlices } from '../../utils/work';

/** Counts in slices, and only while the screen is in front. Undefined until the first count is done. */
export function useReadingYears() {
  const quotes = useNotebook(notebook => notebook.quotes);
  const [years, setYears] = useState<ReadingYear[]>();
  const { showBoundary } = useErrorBoundary();
  useFocusEffect(
    useCallback(() => {
      const stopper = new AbortController();
      breathe()
        .then(() => runInSlices(countYears(quotes.all()), stopper))
        .then(
          counted => startTransition(() => setYears(counted)),
          error => error instanceof Cancelled || showBoundary(error),
        );
      return () => stopper.abort();
    }, [quotes, showBoundary]),
  );
  return years;
}
