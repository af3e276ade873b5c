import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Receipt } from '../../notebook/change';
import { importOutcome } from '../../notebook/importing/effects';
import {
  ActionButton,
  AppText,
  IconTile,
  Screen,
  ScrollingBody,
  Stack,
} from '../common';
import { Figures } from './Figures';
import { MissingCovers } from './MissingCovers';

interface ImportResultProps {
  receipt: Receipt;
  onUndo(): void;
}

export function ImportResult({ receipt, onUndo }: ImportResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const outcome = useMemo(() => importOutcome(receipt), [receipt]);
  useAnnouncement(t('importScreen.done.title'));
  return (
    <Screen
      title={t('importScreen.title')}
      footer={
        <ActionButton
          label={t('importScreen.done.seeBooks')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })
          }
        />
      }
    >
      <ScrollingBody>
        <Stack gap="md" style={styles.heading}>
          <IconTile icon="check" tone="good" size={72} />
          <AppText variant="bookTitle" centered>
            {t('importScreen.done.title')}
          </AppText>
        </Stack>
        <Stack gap="sm">
          <Figures
            figures={[
              { name: 'importScreen.totals.new', count: outcome.newQuotes },
              {
                name: 'importScreen.done.updated',
                count: outcome.updatedQuotes,
              },
              { name: 'importScreen.newBooks', count: outcome.newBooks },
            ]}
          />
          <ActionButton
            look="plain"
            icon="undo"
            label={t('importScreen.done.undo')}
            onPress={onUndo}
          />
        </Stack>
        <MissingCovers bookIds={outcome.bookIds} />
      </ScrollingBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingTop: SPACE.lg },
});
