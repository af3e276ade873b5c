import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ADD_BUTTON_SIZE, RADIUS, SPACE } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQuote } from '../../hooks/useNotebook';
import type { Id } from '../../types/model';
import {
  ActionButton,
  EmptyState,
  IconButton,
  Inline,
  showToast,
} from '../common';
import { DraftNotice } from './DraftNotice';
import { FeaturedQuote } from './FeaturedQuote';

export function DailyOrShuffled({ dailyId }: { dailyId?: Id }) {
  const { t } = useTranslation();
  const { dailyQuote } = useServices();
  const [shuffledId, setShuffledId] = useState<Id>();
  const daily = useQuote(dailyId);
  const shuffled = useQuote(shuffledId);
  const shown = shuffled ?? daily;
  useAnnouncement(shuffled?.text);

  function shuffle() {
    const nextId = dailyQuote.shuffle(shown?.id);
    if (nextId === shown?.id) {
      showToast(t('home.onlyOne'), { tone: 'link' });
    }
    setShuffledId(nextId);
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.page}>
        <DraftNotice />
        {shown ? (
          <FeaturedQuote quote={shown} isDaily={shown === daily} />
        ) : (
          <EmptyState
            icon="weather-sunset"
            title={t('home.allLeftOut.title')}
            message={t('home.allLeftOut.message')}
          />
        )}
      </ScrollView>
      <Inline gap="sm" style={styles.thumbRow}>
        {daily && shown !== daily && (
          <IconButton
            icon="weather-sunset-up"
            tone="link"
            label={t('home.backToDaily')}
            onPress={() => setShuffledId(undefined)}
          />
        )}
        <ActionButton
          look="soft"
          repeats
          icon="shuffle-variant"
          label={t('home.shuffle')}
          style={styles.shuffle}
          onPress={shuffle}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  // Beside the round "+", where it stays under the thumb from one quote to the next.
  thumbRow: {
    margin: SPACE.md,
    marginTop: SPACE.sm,
    marginRight: ADD_BUTTON_SIZE + SPACE.xl,
  },
  shuffle: { flex: 1, minHeight: ADD_BUTTON_SIZE, borderRadius: RADIUS.pill },
});
