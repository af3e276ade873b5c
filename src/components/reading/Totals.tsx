import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import {
  countActiveDays,
  type ReadingYear,
} from '../../notebook/reading/years';
import { AppText, Inline } from '../common';

export function Totals({ year }: { year: ReadingYear }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { number } = useFormats();
  const totals = [
    ['quotes', year.quotes],
    ['books', year.books.size],
    ['days', countActiveDays(year)],
  ] as const;
  return (
    <Inline wrap gap="sm" style={styles.totals}>
      {totals.map(([name, count]) => (
        <View key={name} accessible style={styles.total}>
          <AppText variant="display" tone={name === 'quotes' ? 'link' : 'ink'}>
            {number(count)}
          </AppText>
          <AppText variant="small" tone="muted">
            {t(`reading.totals.${name}`, { count })}
          </AppText>
        </View>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  totals: {
    marginBottom: SPACE.xs,
    paddingBottom: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  total: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
}));
