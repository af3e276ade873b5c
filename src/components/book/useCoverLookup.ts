import { useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useOnline } from '../../hooks/useOnline';
import {
  COVER_SEARCH_DELAY_MS,
  isSearchableTitle,
  type CoverSearch,
} from '../../services/covers/covers';

type Lookup = CoverSearch | { status: 'idle' | 'searching' };

/** The covers for a title, looked up once the typing pauses. */
export function useCoverLookup(title: string): Lookup {
  const { covers } = useServices();
  const [lookup, setLookup] = useState<Lookup>({ status: 'idle' });
  // Coming back online looks again.
  const online = useOnline();
  useEffect(() => {
    if (!isSearchableTitle(title)) {
      setLookup({ status: 'idle' });
      return undefined;
    }
    const superseded = new AbortController();
    const timer = setTimeout(() => {
      setLookup({ status: 'searching' });
      covers.search(title, superseded.signal).then(setLookup, () => {});
    }, COVER_SEARCH_DELAY_MS);
    return () => {
      clearTimeout(timer);
      superseded.abort();
    };
  }, [covers, title, online]);
  return lookup;
}
