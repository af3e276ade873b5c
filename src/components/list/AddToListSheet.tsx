import { useTranslation } from 'react-i18next';
import { useLists } from '../../hooks/useLists';
import { useActions } from '../../hooks/useNotebook';
import { useRun } from '../../hooks/useRun';
import type { Id } from '../../types/model';
import { ChoiceRow, DoneButton, Row, RowGroup, Sheet } from '../common';
import { listRowProps } from './listRowProps';
import { useNewList } from './useNewList';

export function AddToListSheet({ bookId }: { bookId: Id }) {
  const { t } = useTranslation();
  const { toggleBookInList } = useActions();
  const run = useRun();
  const newList = useNewList();
  const lists = useLists();
  return (
    <Sheet title={t('books.addToList')} footer={<DoneButton />}>
      <RowGroup>
        <Row
          icon="plus"
          title={t('lists.new')}
          onPress={() => newList([bookId])}
        />
        {lists.map(list => (
          <ChoiceRow
            key={list.id}
            {...listRowProps(t, list)}
            role="checkbox"
            checked={list.bookIds.includes(bookId)}
            onPress={() =>
              run(() => toggleBookInList({ listId: list.id, bookId }))
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
