import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles, useTheme } from '../../context/ThemeContext';
import { describeError } from '../../i18n/describeError';
import type { OpenOptions } from '../../types/repository';
import { ActionButton, AppText, EmptyState, ScrollingBody } from '../common';

export function Opening() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.screen}
    />
  );
}

interface OpeningFailedProps {
  error: unknown;
  onRetry(options: OpenOptions): void;
}

export function OpeningFailed({ error, onRetry }: OpeningFailedProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [salvaging, setSalvaging] = useState(false);
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollingBody>
        <AppText heading={1} variant="display">
          {t('common.appName')}
        </AppText>
        {salvaging ? (
          <EmptyState
            icon="file-alert-outline"
            title={t('storage.salvage.title')}
            message={t('storage.salvage.message')}
          >
            <ActionButton
              look="destructive"
              label={t('storage.salvage.action')}
              onPress={() => onRetry({ salvage: true })}
            />
            <ActionButton
              look="soft"
              label={t('common.cancel')}
              onPress={() => setSalvaging(false)}
            />
          </EmptyState>
        ) : (
          <EmptyState
            icon="file-alert-outline"
            title={t('common.notOpened')}
            message={describeError(t, error)}
          >
            <ActionButton
              label={t('common.retry')}
              onPress={() => onRetry({})}
            />
            <ActionButton
              look="soft"
              label={t('storage.salvage.action')}
              onPress={() => setSalvaging(true)}
            />
          </EmptyState>
        )}
      </ScrollingBody>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
}));
