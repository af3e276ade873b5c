import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookShelf } from '../components/book/BookShelf';
import { IconButton, Pinned, Screen, Segments } from '../components/common';
import { ListShelf } from '../components/list/ListShelf';
import { AddQuoteButton } from '../components/quote/AddQuoteButton';

const SHELVES = ['books', 'lists'] as const;

export function LibraryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('books');
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.library')}
      actions={
        <>
          <IconButton
            icon="link-variant"
            label={t('common.pages.links')}
            onPress={() => navigation.navigate('Links')}
          />
          <IconButton
            icon="book-plus-outline"
            label={t('books.new')}
            onPress={() => navigation.navigate('BookEditor', {})}
          />
        </>
      }
    >
      <Pinned>
        <Segments
          label={t('library.view')}
          options={SHELVES.map(value => ({
            value,
            title: t(`library.${value}`),
          }))}
          value={shelf}
          onChange={setShelf}
        />
      </Pinned>
      {shelf === 'books' ? <BookShelf /> : <ListShelf />}
      <AddQuoteButton />
    </Screen>
  );
}
