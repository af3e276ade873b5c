import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText, Stack } from '../common';

/** Stands in for the first results while a large notebook is being indexed. */
export function Preparing() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack gap="md" style={styles.waiting}>
      <ActivityIndicator
        aria-label={t('search.preparing')}
        color={colors.link}
      />
      <AppText aria-hidden variant="small" tone="muted" centered>
        {t('search.preparing')}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ waiting: { padding: SPACE.xxl } });
