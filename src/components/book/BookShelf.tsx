import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting, useSettingsStore } from '../../context/SettingsContext';
import { useNotebook } from '../../hooks/useNotebook';
import { usePrompts } from '../../hooks/usePrompts';
import { useRun } from '../../hooks/useRun';
import { useShelf } from '../../hooks/useShelf';
import { quotesOfBook } from '../../notebook/lookups';
import { BOOK_ORDERS } from '../../types/settings';
import {
  ActionButton,
  EmptyState,
  IconButton,
  Inline,
  Pinned,
  Row,
  RowGroup,
  SearchField,
  Stack,
} from '../common';
import { BookGrid } from './BookGrid';

/** The Library's books: a filter and an order above a grid of covers. */
export function BookShelf() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { choose } = usePrompts();
  const run = useRun();
  const settings = useSettingsStore();
  const order = useSetting('bookOrder');
  const [typed, setTyped] = useState('');
  const books = useShelf(order, useDeferredValue(typed));
  const hasBooks = useNotebook(notebook => notebook.books.size > 0);
  const looseQuotes = useNotebook(
    notebook => quotesOfBook(notebook, undefined).length,
  );

  async function chooseOrder() {
    const options = BOOK_ORDERS.map(value => ({
      value,
      title: t(`library.orders.${value}`),
    }));
    const bookOrder = await choose(t('library.sort'), options, order);
    if (bookOrder) {
      run(() => settings.update({ bookOrder }));
    }
  }

  const withNoBook = (
    <RowGroup>
      <Row
        icon="book-off-outline"
        title={t('common.noBook')}
        subtitle={t('common.quoteCount', { count: looseQuotes })}
        onPress={() => navigation.navigate('Book', {})}
      />
    </RowGroup>
  );
  const empty = hasBooks ? (
    <EmptyState
      icon="magnify"
      title={t('library.noMatch.title', { text: typed })}
      message={t('library.noMatch.message')}
    />
  ) : (
    <EmptyState
      icon="bookshelf"
      title={t('library.empty.title')}
      message={t('library.empty.message')}
    >
      <ActionButton
        label={t('library.empty.action')}
        onPress={() => navigation.navigate('BookEditor', {})}
      />
    </EmptyState>
  );

  return (
    <>
      {hasBooks && (
        <Pinned>
          <Inline gap="xs">
            <Stack fill>
              <SearchField
                label={t('library.filter')}
                value={typed}
                onChangeText={setTyped}
              />
            </Stack>
            <IconButton
              icon="sort"
              label={t('library.sort')}
              onPress={chooseOrder}
            />
          </Inline>
        </Pinned>
      )}
      <BookGrid
        arrangement={`${order} ${typed}`}
        books={books}
        empty={empty}
        header={looseQuotes > 0 && !typed ? withNoBook : undefined}
      />
    </>
  );
}
