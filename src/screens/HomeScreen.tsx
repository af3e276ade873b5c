import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  EmptyState,
  IconButton,
  Screen,
  ScrollingBody,
} from '../components/common';
import { DailyOrShuffled } from '../components/home/DailyOrShuffled';
import { DraftNotice } from '../components/home/DraftNotice';
import { AddQuoteButton } from '../components/quote/AddQuoteButton';
import { useServices } from '../context/ServicesContext';
import { useNotebook } from '../hooks/useNotebook';
import { useObserved } from '../hooks/useObserved';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dailyId = useObserved(useServices().dailyQuote);
  const hasQuotes = useNotebook(({ quotes }) => quotes.size > 0);
  return (
    <Screen
      kind="tab"
      title={t('common.appName')}
      actions={
        hasQuotes && (
          <IconButton
            icon="chart-box-outline"
            label={t('common.pages.reading')}
            onPress={() => navigation.navigate('Reading')}
          />
        )
      }
    >
      {hasQuotes ? (
        // A new day's quote takes over from whatever was shuffled to.
        <DailyOrShuffled key={dailyId} dailyId={dailyId} />
      ) : (
        <ScrollingBody>
          <DraftNotice />
          <EmptyState
            icon="format-quote-open"
            title={t('home.empty.title')}
            message={t('home.empty.message')}
          >
            <ActionButton
              label={t('home.empty.action')}
              onPress={() => navigation.navigate('QuoteEditor', {})}
            />
            <ActionButton
              look="plain"
              label={t('home.empty.import')}
              onPress={() => navigation.navigate('Import')}
            />
          </EmptyState>
        </ScrollingBody>
      )}
      <AddQuoteButton />
    </Screen>
  );
}
