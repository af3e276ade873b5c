import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import {
  DAYS_IN_WEEK,
  type CalendarMonth,
} from '../../notebook/reading/calendar';
import { AppText, Touchable } from '../common';
import { heatColors } from './heat';

const ROUNDED_SQUARE = 'm3 1h4q2 0 2 2v4q0 2-2 2h-4q-2 0-2-2v-4q0-2 2-2z';

/** One path for all the days of a heat: a shape for each day of the year is slow to mount. */
const squaresOf = ({ days, blanks }: CalendarMonth, heat: number) =>
  days
    .map((day, at) => {
      const column = (blanks + at) % DAYS_IN_WEEK;
      const week = Math.floor((blanks + at) / DAYS_IN_WEEK);
      return day.heat === heat
        ? `M${column * 10} ${week * 10}${ROUNDED_SQUARE}`
        : '';
    })
    .join('');

interface MonthTileProps {
  month: CalendarMonth;
  onPress(): void;
}

export function MonthTile({ month, onPress }: MonthTileProps) {
  const { t } = useTranslation();
  const { date } = useFormats();
  const { colors } = useTheme();
  const { from } = month.span;
  return (
    <Touchable
      label={t('reading.counted', {
        name: date(from, 'LLL y'),
        count: month.quotes,
      })}
      onPress={onPress}
      style={styles.tile}
    >
      <AppText variant="caption" tone={month.quotes ? 'ink' : 'muted'}>
        {date(from, 'LLL')}
      </AppText>
      <View aria-hidden style={styles.weeks}>
        <Svg width="100%" height="100%" viewBox="0 0 70 60">
          {heatColors(colors).map((color, heat) => {
            const squares = squaresOf(month, heat);
            return squares ? (
              <Path key={color} d={squares} fill={color} />
            ) : null;
          })}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { width: '25%', gap: 2, padding: 5 },
  weeks: { aspectRatio: 7 / 6 },
});
