import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BookRow } from '../components/book/BookRow';
import { CharacterRow } from '../components/character/CharacterRow';
import {
  AppText,
  Gone,
  IconButton,
  LongList,
  RowGroup,
  Screen,
  Section,
} from '../components/common';
import { useSetting } from '../context/SettingsContext';
import { useAskName } from '../hooks/useAskName';
import { useActions, useNotebook } from '../hooks/useNotebook';
import { inCastOrder } from '../notebook/cast';
import { booksOfSeries } from '../notebook/lookups';
import { castOfSeries, inSeriesOrder } from '../notebook/series';
import type { Book, Character } from '../types/model';
import type { ScreenProps } from '../types/routes';
import { dotted } from '../utils/dotted';

export function SeriesScreen({ route, navigation }: ScreenProps<'Series'>) {
  const { t } = useTranslation();
  const language = useSetting('language');
  const { name } = route.params;
  const books = useNotebook(notebook => booksOfSeries(notebook, name));
  const cast = useNotebook(notebook => castOfSeries(notebook, name));
  const { renameSeries } = useActions();
  const askName = useAskName();
  const rows = useMemo(
    () => [
      t('common.bookCount', { count: books.length }),
      ...inSeriesOrder(books),
      t('books.series.cast'),
      ...inCastOrder(cast, language),
    ],
    [books, cast, language, t],
  );
  if (books.length === 0) {
    return <Gone title={t('books.fields.seriesName')} />;
  }

  const rename = () =>
    askName({
      title: t('books.series.rename'),
      label: t('books.fields.seriesName'),
      field: 'seriesName',
      initial: name,
      onSave: to =>
        renameSeries({ from: name, to }).then(() =>
          navigation.setParams({ name: to.trim() }),
        ),
    });

  function renderRow(row: string | Book | Character) {
    if (typeof row === 'string') {
      return <Section title={row} />;
    }
    if ('role' in row) {
      return (
        <CharacterRow
          character={row}
          onPress={() =>
            navigation.navigate('Character', { characterId: row.id })
          }
        />
      );
    }
    const volume =
      row.seriesNumber !== undefined &&
      t('books.volume', { number: row.seriesNumber });
    return (
      <RowGroup>
        <BookRow book={row} subtitle={dotted(volume, row.author)} />
      </RowGroup>
    );
  }

  return (
    <Screen
      title={name}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('books.series.rename')}
          onPress={rename}
        />
      }
    >
      <LongList
        data={rows}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        renderItem={({ item }) => renderRow(item)}
        ListFooterComponent={
          cast.length === 0 ? (
            <AppText tone="muted">{t('books.series.noCast')}</AppText>
          ) : undefined
        }
      />
    </Screen>
  );
}
