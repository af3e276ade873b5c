import { useCallback, useMemo, useState } from 'react';
import { useSetting } from '../../context/SettingsContext';
import type { ImportPlan } from '../../notebook/importing/plan';
import { alphabetical } from '../../utils/collate';

/** A file's books, those with something new first, and which of them the reader leaves out. */
export function useBookChoice(plan: ImportPlan) {
  const language = useSetting('language');
  const [leftOut, setLeftOut] = useState<ReadonlySet<string>>(new Set());
  const books = useMemo(() => {
    const compare = alphabetical(language);
    return [...plan.books].sort(
      (a, b) =>
        Number(b.hasNews) - Number(a.hasNews) || compare(a.title, b.title),
    );
  }, [plan, language]);
  const chosen = books.filter(book => book.hasNews && !leftOut.has(book.key));

  const toggle = useCallback(
    (key: string) =>
      setLeftOut(current => {
        const next = new Set(current);
        return next.delete(key) ? next : next.add(key);
      }),
    [],
  );
  const toggleAll = () =>
    setLeftOut(new Set(leftOut.size > 0 ? [] : chosen.map(book => book.key)));

  return { books, chosen, leftOut, toggle, toggleAll };
}
