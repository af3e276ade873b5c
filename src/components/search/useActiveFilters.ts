import { useTranslation } from 'react-i18next';
import { KIND_ICONS, type IconName } from '../../constants/icons';
import { useFormats } from '../../hooks/useFormats';
import { useBook, useNotebook } from '../../hooks/useNotebook';
import type { SearchFilters } from '../../notebook/search/query';
import { unique } from '../../utils/arrays';

interface ActiveFilter {
  name: keyof SearchFilters;
  icon: IconName;
  text: string;
}

/**
 * The filters that are on, in words. One whose tag or book is gone stays on:
 * the results never widen by themselves, and Undo brings them back.
 */
export function useActiveFilters(filters: SearchFilters): ActiveFilter[] {
  const { kind, tagId, bookId, favorites, days } = filters;
  const { t } = useTranslation();
  const { date } = useFormats();
  const tag = useNotebook(({ tags }) => tags.get(tagId));
  const book = useBook(bookId);

  const active: ActiveFilter[] = [];
  const add = (name: ActiveFilter['name'], icon: IconName, text: string) =>
    active.push({ name, icon, text });
  if (days) {
    const ends = unique([date(days.from), date(days.to)]);
    add('days', 'calendar-outline', ends.join(' – '));
  }
  if (kind) {
    add('kind', KIND_ICONS[kind], t(`common.kinds.${kind}`));
  }
  if (tagId) {
    add('tagId', 'tag-outline', tag?.name ?? t('search.goneTag'));
  }
  if (bookId) {
    add('bookId', 'book-outline', book?.title ?? t('search.goneBook'));
  }
  if (favorites) {
    add('favorites', 'heart', t('search.filters.favorites'));
  }
  return active;
}
