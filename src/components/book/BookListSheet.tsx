import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShelf } from '../../hooks/useShelf';
import type { Book, Id } from '../../types/model';
import { ChoiceRow, RowGroup, Sheet } from '../common';
import { FilteredList } from '../common/FilteredList';
import { bookRowProps } from './BookRow';

interface BookListSheetProps {
  title: string;
  role: 'radio' | 'checkbox';
  checkedIds: readonly Id[];
  onPress(book: Book): void;
  /** Rows above the books, which may depend on what was typed. */
  renderHeader?(typed: string): ReactElement;
  footer?: ReactNode;
}

/** All the books with check marks, filtered by typing. */
export function BookListSheet({
  title,
  role,
  checkedIds,
  onPress,
  renderHeader,
  footer,
}: BookListSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const books = useShelf('title', typed);
  return (
    <Sheet tall title={title} footer={footer}>
      <FilteredList
        label={t('library.filter')}
        typed={typed}
        onType={setTyped}
        data={books}
        ListHeaderComponent={renderHeader?.(typed)}
        emptyText={
          typed
            ? t('library.noMatch.title', { text: typed })
            : t('library.empty.title')
        }
        renderItem={({ item }) => (
          <RowGroup>
            <ChoiceRow
              {...bookRowProps(item)}
              role={role}
              checked={checkedIds.includes(item.id)}
              onPress={() => onPress(item)}
            />
          </RowGroup>
        )}
      />
    </Sheet>
  );
}
