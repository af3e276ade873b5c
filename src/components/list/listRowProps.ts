import type { TFunction } from 'i18next';
import type { BookList } from '../../types/model';

export const listRowProps = (t: TFunction, list: BookList) => ({
  icon: 'format-list-bulleted' as const,
  title: list.name,
  subtitle: t('common.bookCount', { count: list.bookIds.length }),
});
