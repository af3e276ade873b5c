import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  EmptyState,
  IconButton,
  Inline,
  Screen,
  ScrollingBody,
  showToast,
} from '../components/common';
import { DraftNotice } from '../components/home/DraftNotice';
import { FeaturedQuote } from '../components/home/FeaturedQuote';
import { AddQuoteButton } from '../components/quote/AddQuoteButton';
import { useServices } from '../context/ServicesContext';
import { useNotebook, useQuote } from '../hooks/useNotebook';
import { useObserved } from '../hooks/useObserved';
import type { Id } from '../types/model';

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
      <ScrollingBody>
        <DraftNotice />
        {hasQuotes ? (
          // A new day's quote takes over from whatever was shuffled to.
          <DailyOrShuffled key={dailyId} dailyId={dailyId} />
        ) : (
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
        )}
      </ScrollingBody>
      <AddQuoteButton />
    </Screen>
  );
}

function DailyOrShuffled({ dailyId }: { dailyId?: Id }) {
  const { t } = useTranslation();
  const { dailyQuote } = useServices();
  const [shuffledId, setShuffledId] = useState<Id>();
  const daily = useQuote(dailyId);
  const shown = useQuote(shuffledId) ?? daily;

  function shuffle() {
    const nextId = dailyQuote.shuffle(shown?.id);
    if (nextId === shown?.id) {
      showToast(t('home.onlyOne'), { tone: 'link' });
    }
    setShuffledId(nextId);
  }

  return (
    <>
      {shown ? (
        <FeaturedQuote quote={shown} isDaily={shown === daily} />
      ) : (
        <EmptyState
          icon="weather-sunset"
          title={t('home.allLeftOut.title')}
          message={t('home.allLeftOut.message')}
        />
      )}
      <Inline gap="sm">
        <ActionButton
          grow
          look="soft"
          icon="shuffle-variant"
          label={t('home.shuffle')}
          onPress={shuffle}
        />
        {daily && shown !== daily && (
          <IconButton
            icon="weather-sunset-up"
            tone="link"
            label={t('home.backToDaily')}
            onPress={() => setShuffledId(undefined)}
          />
        )}
      </Inline>
    </>
  );
}
