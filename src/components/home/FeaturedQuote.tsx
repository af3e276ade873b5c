import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { useBook } from '../../hooks/useNotebook';
import { pageLabel } from '../../i18n/pageLabel';
import type { Quote } from '../../types/model';
import { dotted, spoken } from '../../utils/dotted';
import { BookCover } from '../book/BookCover';
import { AppText, Glyph, Inline, Stack, TouchablePanel } from '../common';
import { KindBadge } from '../quote/Kinds';
import { QuoteText } from '../quote/QuoteText';

interface FeaturedQuoteProps {
  quote: Quote;
  isDaily: boolean;
}

export function FeaturedQuote({ quote, isDaily }: FeaturedQuoteProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const book = useBook(quote.bookId);
  const heading = t(isDaily ? 'home.daily' : 'home.shuffled');
  const bookTitle = book?.title ?? t('common.noBook');
  const details = dotted(book?.author, pageLabel(t, quote.page));
  return (
    <TouchablePanel
      label={spoken(
        heading,
        t(`common.kinds.${quote.kind}`),
        quote.text,
        bookTitle,
        details,
      )}
      style={styles.card}
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
    >
      <Inline gap="sm" wrap style={styles.top}>
        <Inline gap="sm" style={styles.heading}>
          <Glyph
            name={isDaily ? 'weather-sunset-up' : 'shuffle-variant'}
            tone="link"
            size={18}
          />
          <AppText variant="label" tone="link">
            {heading}
          </AppText>
        </Inline>
        <KindBadge kind={quote.kind} />
      </Inline>
      <View style={styles.words}>
        <QuoteText text={quote.text} numberOfLines={8} />
      </View>
      <Inline gap="md" style={styles.source}>
        {book && <BookCover book={book} width={36} />}
        <Stack fill>
          <AppText variant="strong" numberOfLines={2}>
            {bookTitle}
          </AppText>
          <AppText variant="small" tone="muted" numberOfLines={2}>
            {details}
          </AppText>
        </Stack>
      </Inline>
    </TouchablePanel>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { flexGrow: 1, padding: SPACE.lg, gap: SPACE.md },
  top: { justifyContent: 'space-between' },
  heading: { flexShrink: 1 },
  words: { flexGrow: 1, justifyContent: 'center' },
  source: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
