import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionButton, Gone, Screen, Stepper } from '../components/common';
import { CardStage } from '../components/image/CardStage';
import { StylePicker } from '../components/image/StylePicker';
import { useCardSharing } from '../components/image/useCardSharing';
import { SPACE } from '../constants/theme';
import { useBook, useQuote } from '../hooks/useNotebook';
import { layOutCards, type CardStyle } from '../notebook/cards/cards';
import type { Quote } from '../types/model';
import type { ScreenProps } from '../types/routes';

export function QuoteImageScreen({ route }: ScreenProps<'QuoteImage'>) {
  const { t } = useTranslation();
  const quote = useQuote(route.params.quoteId);
  return quote ? (
    <QuoteImage quote={quote} />
  ) : (
    <Gone title={t('image.title')} />
  );
}

function QuoteImage({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const book = useBook(quote.bookId);
  const [style, setStyle] = useState<CardStyle>('page');
  const cards = useMemo(
    () => layOutCards(quote, book, style),
    [quote, book, style],
  );
  const count = cards.length;
  const { cardRef, index, turnTo, share } = useCardSharing(count);
  return (
    <Screen
      title={t('image.title')}
      footer={
        <ActionButton
          icon="share-variant-outline"
          label={t('image.share', { count })}
          onPress={share}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.body}>
        <CardStage ref={cardRef} card={cards[index]!} book={book} />
        {count > 1 && (
          <Stepper
            title={t('image.position', { number: index + 1, total: count })}
            variant="label"
            labels={{ previous: t('image.previous'), next: t('image.next') }}
            index={index}
            count={count}
            onChange={turnTo}
          />
        )}
        <StylePicker
          text={quote.text}
          book={book}
          value={style}
          onChange={setStyle}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: 12, padding: SPACE.md, paddingTop: SPACE.xs },
});
