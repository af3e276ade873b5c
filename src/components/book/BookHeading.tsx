import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MAX_BAR_TEXT_SCALE } from '../../constants/theme';
import type { Book } from '../../types/model';
import { dotted } from '../../utils/dotted';
import { AppText, Badge, Chip, Chips, Inline, Panel, Stack } from '../common';
import { BookCover } from './BookCover';
import { Stars } from './Stars';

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
            variant="bookTitle"
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          >
            {book.title}
          </AppText>
          {!!book.author && <AppText tone="muted">{book.author}</AppText>}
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
            onPress={() => navigation.navigate('Series', { bookId: book.id })}
          />
        </Chips>
      )}
    </Panel>
  );
}
