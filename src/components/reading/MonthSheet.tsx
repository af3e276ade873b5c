import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  MAX_BAR_TEXT_SCALE,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
} from '../../constants/theme';
import { themedStyles, useTheme } from '../../context/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import {
  DAYS_IN_WEEK,
  type CalendarDay,
  type CalendarMonth,
} from '../../notebook/reading/calendar';
import { dayAfter } from '../../utils/days';
import { ActionButton, AppText, Sheet, Touchable } from '../common';
import { heatColors, TONES_ON_HEAT } from './heat';

const DAY_HEIGHT = 52;
const WEEKDAY_HEIGHT = 20;
const NARROWEST_WITH_WEEKS = DAYS_IN_WEEK * TOUCH_TARGET + SPACE.md;

interface MonthSheetProps {
  month: CalendarMonth;
  onPick(days: CalendarMonth['span']): void;
}

/** A calendar. Where a week of thumb-sized days doesn't fit, it shows only the days that have quotes. */
export function MonthSheet({ month, onPick }: MonthSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { date } = useFormats();
  const { width, fontScale } = useWindowDimensions();
  const inWeeks =
    width >= NARROWEST_WITH_WEEKS && fontScale <= MAX_BAR_TEXT_SCALE;
  const { span, quotes, blanks } = month;
  // The sheet starts to open at once, with room kept for the days that follow.
  const days = useDeferredValue(month.days, []);
  const weeks = Math.ceil((blanks + month.days.length) / DAYS_IN_WEEK);
  const minHeight = WEEKDAY_HEIGHT + weeks * DAY_HEIGHT;
  const title = t('reading.month', {
    month: date(span.from, 'LLLL'),
    year: date(span.from, 'y'),
  });
  const footer = quotes ? (
    <ActionButton
      label={t('reading.seeMonth', { count: quotes })}
      onPress={() => onPick(span)}
    />
  ) : (
    <AppText tone="muted" centered>
      {t('reading.emptyMonth')}
    </AppText>
  );

  return (
    <Sheet
      title={title.charAt(0).toUpperCase() + title.slice(1)}
      footer={footer}
    >
      <View style={[styles.grid, inWeeks && { minHeight }]}>
        {inWeeks &&
          Array.from({ length: DAYS_IN_WEEK + blanks }, (_, at) => (
            <AppText
              key={at}
              aria-hidden
              variant="caption"
              tone="muted"
              centered
              style={styles.weekday}
            >
              {at < DAYS_IN_WEEK &&
                date(dayAfter(span.from, at - blanks), 'EEEEEE')}
            </AppText>
          ))}
        {days.map((day, at) =>
          day.quotes > 0 ? (
            <DayButton
              key={day.day}
              {...day}
              inWeeks={inWeeks}
              onPick={onPick}
            />
          ) : (
            inWeeks && (
              <View
                key={day.day}
                aria-hidden
                style={[styles.day, styles.inWeek]}
              >
                <AppText variant="small" tone="muted">
                  {at + 1}
                </AppText>
              </View>
            )
          ),
        )}
      </View>
    </Sheet>
  );
}

type DayButtonProps = CalendarDay &
  Pick<MonthSheetProps, 'onPick'> & { inWeeks: boolean };

function DayButton({ day, quotes, heat, inWeeks, onPick }: DayButtonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { date, number } = useFormats();
  const backgroundColor = heatColors(useTheme().colors)[heat];
  const tone = TONES_ON_HEAT[heat];
  return (
    <Touchable
      label={t('reading.counted', { name: date(day, 'EEE d'), count: quotes })}
      onPress={() => onPick({ from: day, to: day })}
      style={[
        styles.day,
        inWeeks ? styles.inWeek : styles.loose,
        { backgroundColor },
      ]}
    >
      <AppText variant="label" tone={tone}>
        {date(day, inWeeks ? 'd' : 'EEE d')}
      </AppText>
      <AppText variant="caption" tone={tone}>
        {inWeeks
          ? `×${number(quotes)}`
          : t('common.quoteCount', { count: quotes })}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.sm },
  weekday: { width: '14.28%', minHeight: WEEKDAY_HEIGHT },
  day: {
    alignItems: 'center',
    minHeight: DAY_HEIGHT,
    paddingVertical: 6,
    borderWidth: 2,
    borderColor: colors.canvas,
    borderRadius: RADIUS.lg,
  },
  inWeek: { width: '14.28%' },
  loose: { minWidth: '33.3%', paddingHorizontal: SPACE.sm },
}));
