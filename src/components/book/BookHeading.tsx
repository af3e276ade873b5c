import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_TEXT_SCALE } from '../../constants/theme';
import type { Book } from '../../types/model';
import { dotted } from '../../utils/dotted';
import { AppText, Badge, Chip, Chips, Inline, Panel, Stack } from '../common';
import { BookCover } from './BookCover';
import { Passage } from './Passage';
import { Stars } from './Stars';

const LONG_TITLE = 60;

export function BookHeading({ book }: { book: Book }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const volume =
    book.seriesNumber !== undefined &&
    t('books.volume', { number: book.seriesNumber });
  return (
    <Panel>
      <Inline gap="md">
        <BookCover book={book} width={88} />
        <Stack fill gap="xs">
          <AppText
            variant={book.title.length > LONG_TITLE ? 'strong' : 'bookTitle'}
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          >
            {book.title}
          </AppText>
          {!!book.author && (
            <AppText tone="muted" numberOfLines={3}>
              {book.author}
            </AppText>
          )}
          {!!book.rating && <Stars rating={book.rating} />}
          <Inline gap="xs" wrap>
            {!!book.genre && <Badge text={book.genre} tone="link" />}
            {book.skipDaily && <Badge text={t('books.skipped')} tone="muted" />}
          </Inline>
        </Stack>
      </Inline>
      {!!book.seriesName && (
        <Chips>
          <Chip
            icon="bookshelf"
            endIcon="chevron-right"
            text={dotted(book.seriesName, volume)}
            onPress={() =>
              navigation.navigate('Series', { name: book.seriesName! })
            }
          />
        </Chips>
      )}
      <Passage title={t('books.fields.review')} text={book.review} />
      <Passage title={t('books.fields.synopsis')} text={book.synopsis} />
    </Panel>
  );
}
