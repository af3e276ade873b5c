import { useTranslation } from 'react-i18next';
import { useActions, useNotebook } from '../../hooks/useNotebook';
import { useRun } from '../../hooks/useRun';
import type { Id } from '../../types/model';
import { BookListSheet } from '../book/BookListSheet';
import { DoneButton } from '../common';

export function AddBooksSheet({ listId }: { listId: Id }) {
  const { t } = useTranslation();
  const { toggleBookInList } = useActions();
  const run = useRun();
  const bookIds = useNotebook(({ lists }) => lists.get(listId)?.bookIds ?? []);
  return (
    <BookListSheet
      title={t('lists.addBooks')}
      role="checkbox"
      checkedIds={bookIds}
      onPress={book => run(() => toggleBookInList({ listId, bookId: book.id }))}
      footer={<DoneButton />}
    />
  );
}
