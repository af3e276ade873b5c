import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import { AppText } from '../common';

export interface Figure {
  /** What is counted, in words that agree with the count. */
  name: ParseKeys;
  count: number;
}

/** Counts on tiles that wrap. Those at zero are left out. */
export function Figures({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { number } = useFormats();
  return (
    <View style={styles.tiles}>
      {figures
        .filter(({ count }) => count > 0)
        .map(({ name, count }) => ({ count, label: t(name, { count }) }))
        .map(({ label, count }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${number(count)}`}
            style={styles.tile}
          >
            <AppText variant="title">{number(count)}</AppText>
            <AppText variant="caption" tone="muted" centered>
              {label}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    alignItems: 'center',
    padding: SPACE.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.inset,
  },
}));
