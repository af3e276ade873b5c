import { useMemo } from 'react';
import { useSetting } from '../context/SettingsContext';
import { shelve } from '../notebook/shelf';
import type { Book } from '../types/model';
import type { BookOrder } from '../types/settings';
import { createTextFilter } from '../utils/textFilter';
import { useNotebook } from './useNotebook';

const filterBooks = createTextFilter<Book>(book => [
  book.title,
  book.author,
  book.seriesName,
]);

/** The notebook's books, sorted, and narrowed to what the reader typed. */
export function useShelf(order: BookOrder, typed: string): readonly Book[] {
  const books = useNotebook(notebook => notebook.books);
  const language = useSetting('language');
  const sorted = shelve(books, order, language);
  return useMemo(() => filterBooks(sorted, typed), [sorted, typed]);
}
