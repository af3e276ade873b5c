import { useMemo } from 'react';
import { useSetting } from '../context/SettingsContext';
import { byName } from '../notebook/order';
import { useNotebook } from './useNotebook';

export function useLists() {
  const lists = useNotebook(notebook => notebook.lists);
  const language = useSetting('language');
  return useMemo(() => byName(lists.all(), language), [lists, language]);
}
