import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { usePresent } from '../../context/OverlayContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import {
  calendarOf,
  type CalendarMonth,
} from '../../notebook/reading/calendar';
import type { ReadingYear } from '../../notebook/reading/years';
import { AppText, Inline } from '../common';
import { heatColors } from './heat';
import { MonthSheet } from './MonthSheet';
import { MonthTile } from './MonthTile';

export const HeatMap = memo(({ year }: { year: ReadingYear }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const present = usePresent();
  const { colors } = useTheme();
  const months = calendarOf(year, useFormats().locale.options?.weekStartsOn);

  async function open(month: CalendarMonth) {
    const days = await present<CalendarMonth['span']>(close => (
      <MonthSheet month={month} onPick={close} />
    ));
    if (days) {
      navigation.navigate('Results', { days });
    }
  }

  return (
    <View>
      <Inline wrap style={styles.months}>
        {months.map((month, at) => (
          <MonthTile key={at} month={month} onPress={() => open(month)} />
        ))}
      </Inline>
      <Inline aria-hidden gap="xs" wrap style={styles.legend}>
        <AppText variant="caption" tone="muted">
          {t('reading.fewer')}
        </AppText>
        {heatColors(colors).map(backgroundColor => (
          <View
            key={backgroundColor}
            style={[styles.swatch, { backgroundColor }]}
          />
        ))}
        <AppText variant="caption" tone="muted">
          {t('reading.more')}
        </AppText>
      </Inline>
    </View>
  );
});

const styles = StyleSheet.create({
  months: { marginHorizontal: -SPACE.xs },
  legend: { justifyContent: 'flex-end' },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
