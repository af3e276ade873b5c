import { useTranslation } from 'react-i18next';
import { usePresent } from '../../context/OverlayContext';
import { usePrompts } from '../../hooks/usePrompts';
import type { Id } from '../../types/model';
import { BookListSheet } from '../book/BookListSheet';
import { kindOptions } from '../quote/Kinds';
import { usePickTag } from '../tag/usePickTag';

/** For each filter, the way to ask for its value. It resolves to undefined when the reader backs out. */
export function usePickFilter() {
  const { t } = useTranslation();
  const { choose } = usePrompts();
  const present = usePresent();
  const pickTag = usePickTag();
  return {
    kind: () => choose(t('search.filterBy.kind'), kindOptions(t)),
    tagId: async () => (await pickTag(t('search.filterBy.tagId')))?.id,
    bookId: () =>
      present<Id>(close => (
        <BookListSheet
          title={t('search.filterBy.bookId')}
          role="radio"
          checkedIds={[]}
          onPress={book => close(book.id)}
        />
      )),
    favorites: async () => true,
  };
}
