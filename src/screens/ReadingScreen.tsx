import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import {
  ActionButton,
  AppText,
  EmptyState,
  Screen,
  ScrollingBody,
} from '../components/common';
import { useReadingYears } from '../components/reading/useReadingYears';
import { YearReview } from '../components/reading/YearReview';
import { useTheme } from '../context/ThemeContext';
import { useNotebook } from '../hooks/useNotebook';
import type { ScreenProps } from '../types/routes';

export function ReadingScreen({ navigation }: ScreenProps<'Reading'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const years = useReadingYears();
  const quotes = useNotebook(notebook => notebook.quotes.size);
  const books = useNotebook(notebook => notebook.books.size);
  return (
    <Screen title={t('common.pages.reading')}>
      <ScrollingBody>
        {quotes === 0 ? (
          <EmptyState
            icon="chart-box-outline"
            title={t('reading.empty.title')}
            message={t('reading.empty.message')}
          >
            <ActionButton
              label={t('common.addQuote')}
              onPress={() => navigation.navigate('QuoteEditor', {})}
            />
          </EmptyState>
        ) : (
          <>
            <AppText variant="small" tone="muted">
              {t('reading.inAll', {
                quotes: t('common.quoteCount', { count: quotes }),
                books: t('common.bookCount', { count: books }),
              })}
            </AppText>
            {years?.length ? (
              <YearReview years={years} />
            ) : (
              <ActivityIndicator
                aria-label={t('reading.counting')}
                size="large"
                color={colors.link}
              />
            )}
          </>
        )}
      </ScrollingBody>
    </Screen>
  );
}
