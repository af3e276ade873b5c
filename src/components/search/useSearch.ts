import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useNotebook } from '../../hooks/useNotebook';
import type { Notebook } from '../../notebook/notebook';
import type { SearchFilters, SearchResults } from '../../notebook/search/query';
import type { Search } from '../../services/search';
import {
  FIRST_LIMITS,
  foundItems,
  isBlank,
  overviewItems,
  withNextPage,
  type Limits,
  type ResultItem,
  type SectionName,
} from './sections';
import { useLatestAnswer } from './useLatestAnswer';

interface Asked {
  query: SearchFilters & { text: string };
  limits: Limits;
  notebook: Notebook;
}

/** Carries what was asked, which may be a key behind the field. */
export interface Answer extends Asked {
  found: SearchResults;
  items: ResultItem[];
}

async function answerTo(
  asked: Asked,
  search: Search,
  signal: AbortSignal,
): Promise<Answer> {
  const { query, limits } = asked;
  if (isBlank(query)) {
    const [favorites, found] = await Promise.all([
      search.find({ favorites: true, limit: limits.favorites }, signal),
      search.find({ limit: limits.favorites + limits.recent }, signal),
    ]);
    const items = overviewItems(favorites.quotes, found.quotes, limits);
    return { ...asked, found, items };
  }
  const limit = Math.max(limits.quotes, limits.books, limits.characters);
  const found = await search.find({ ...query, limit }, signal);
  return { ...asked, found, items: foundItems(found, limits) };
}

/** Follows the field, the filters and the notebook, for as long as the screen is in view. */
export function useSearch(typed: string, filters: SearchFilters) {
  const { search } = useServices();
  const isShown = useIsFocused();
  const notebook = useNotebook(latest => (isShown ? latest : undefined));
  const text = typed.trim();
  const query = useMemo(() => ({ ...filters, text }), [filters, text]);
  const [extended, setExtended] = useState<Omit<Asked, 'notebook'>>();
  const limits = extended?.query === query ? extended.limits : FIRST_LIMITS;

  const question = useMemo(
    () =>
      notebook &&
      ((signal: AbortSignal) =>
        answerTo({ query, limits, notebook }, search, signal)),
    [search, query, limits, notebook],
  );
  const showMore = useCallback(
    (shown: Answer, section: SectionName) =>
      setExtended({
        query: shown.query,
        limits: withNextPage(shown.limits, section),
      }),
    [],
  );
  return { answer: useLatestAnswer(question), showMore };
}
