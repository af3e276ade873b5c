import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShelf } from '../../hooks/useShelf';
import type { Book, Id } from '../../types/model';
import {
  AppText,
  ChoiceRow,
  LongList,
  Pinned,
  RowGroup,
  SearchField,
  Sheet,
} from '../common';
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
      <Pinned>
        <SearchField
          label={t('library.filter')}
          value={typed}
          onChangeText={setTyped}
        />
      </Pinned>
      <LongList
        data={books}
        keyExtractor={book => book.id}
        ListHeaderComponent={renderHeader?.(typed)}
        ListEmptyComponent={
          <AppText tone="muted" centered>
            {typed
              ? t('library.noMatch.title', { text: typed })
              : t('library.empty.title')}
          </AppText>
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
