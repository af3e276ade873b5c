import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookSummary } from '../components/book/BookSummary';
import { useBookMenu } from '../components/book/useBookMenu';
import {
  AppText,
  EmptyState,
  Gone,
  IconButton,
  LongList,
  Screen,
  Section,
  Segments,
  Stack,
} from '../components/common';
import { AddQuoteButton } from '../components/quote/AddQuoteButton';
import { QuoteCard } from '../components/quote/QuoteCard';
import {
  SelectButton,
  SelectionBar,
} from '../components/selection/SelectionBar';
import { useSelection } from '../components/selection/useSelection';
import { useFormats } from '../hooks/useFormats';
import { useBook, useNotebook } from '../hooks/useNotebook';
import { quotesOfBook } from '../notebook/lookups';
import { groupedByKind, inPageOrder } from '../notebook/order';
import type { ScreenProps } from '../types/routes';
import { idsOf } from '../utils/arrays';

const ORDERS = ['byKind', 'byPage'] as const;

export function BookScreen({ route, navigation }: ScreenProps<'Book'>) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { bookId } = route.params;
  const book = useBook(bookId);
  const quotes = useNotebook(notebook => quotesOfBook(notebook, bookId));
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('byKind');
  const byPage = useMemo(() => inPageOrder(quotes), [quotes]);
  const rows = useMemo(
    () => (order === 'byKind' ? groupedByKind(byPage) : byPage),
    [byPage, order],
  );
  const selection = useSelection();
  const { stop } = selection;
  // An Undo can take selected quotes out of this book.
  useEffect(() => stop(), [stop, quotes]);
  const openMenu = useBookMenu();
  if (bookId && !book) {
    return <Gone title={t('books.title')} />;
  }

  const actions = (
    <>
      {quotes.length > 0 && <SelectButton selection={selection} />}
      {book && !selection.ids && (
        <>
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('BookEditor', { bookId })}
          />
          <IconButton
            icon="dots-vertical"
            label={t('common.more')}
            onPress={() => openMenu(book, quotes.length)}
          />
        </>
      )}
    </>
  );
  const header = (
    <Stack gap="md">
      {book && <BookSummary book={book} />}
      {quotes.length > 0 && (
        <Section title={t('common.quoteCount', { count: quotes.length })}>
          <Segments
            label={t('books.quoteOrder')}
            options={ORDERS.map(value => ({
              value,
              title: t(`books.${value}`),
            }))}
            value={order}
            onChange={setOrder}
          />
        </Section>
      )}
    </Stack>
  );

  return (
    <Screen
      title={t(book ? 'books.title' : 'common.noBook')}
      actions={actions}
      footer={
        selection.ids && (
          <SelectionBar
            selection={selection}
            onSelectAll={() => selection.select(idsOf(quotes))}
          />
        )
      }
    >
      <LongList
        data={rows}
        keyExtractor={row => ('id' in row ? row.id : row.kind)}
        getItemType={row => ('id' in row ? 'quote' : 'heading')}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="format-quote-open"
            title={t('books.noQuotes.title')}
            message={t('books.noQuotes.message')}
          />
        }
        renderItem={({ item }) =>
          'id' in item ? (
            <QuoteCard
              quote={item}
              withoutBook
              selected={selection.ids?.has(item.id)}
              onToggle={selection.toggle}
            />
          ) : (
            <Section
              title={t(`common.kinds.${item.kind}`)}
              aside={
                <AppText variant="caption" tone="muted">
                  {number(item.count)}
                </AppText>
              }
            />
          )
        }
      />
      {!selection.ids && <AddQuoteButton bookId={bookId ?? ''} />}
    </Screen>
  );
}
