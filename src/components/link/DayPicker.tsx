import { addDays } from 'date-fns/addDays';
import { startOfWeek } from 'date-fns/startOfWeek';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import {
  MAX_BAR_TEXT_SCALE,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
} from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { useFormats } from '../../hooks/useFormats';
import type { Day } from '../../types/model';
import { AppText, IconButton, Inline, Stack, Touchable } from '../common';

interface DayPickerProps {
  earliest: Day;
  chosen: Day | null;
  onChoose(day: Day): void;
}

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** The header and the days are the app's own, for its language, type and thumb-sized targets. */
export function DayPicker({ earliest, chosen, onChoose }: DayPickerProps) {
  const styles = useStyles();
  const { locale } = useFormats();
  return (
    <Calendar
      current={chosen && chosen > earliest ? chosen : earliest}
      minDate={earliest}
      firstDay={locale.options?.weekStartsOn}
      markedDates={chosen ? { [chosen]: { selected: true } } : undefined}
      onDayPress={day => onChoose(day.dateString)}
      hideExtraDays
      customHeader={MonthHeader}
      dayComponent={DayButton}
      theme={THEME}
      style={styles.calendar}
    />
  );
}

interface MonthHeaderProps {
  month: Pick<Date, 'getFullYear' | 'getMonth'>;
  addMonth(count: number): void;
}

function MonthHeader({ month, addMonth }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { date, locale } = useFormats();
  const first = new Date(month.getFullYear(), month.getMonth());
  const weekdays = Array.from({ length: 7 }, (_, index) =>
    date(addDays(startOfWeek(first, { locale }), index), 'EEEEEE'),
  );
  return (
    <Stack gap="xs">
      <Inline>
        <IconButton
          icon="chevron-left"
          label={t('links.expiry.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Stack fill>
          <AppText variant="strong" centered>
            {date(first, 'LLLL y')}
          </AppText>
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('links.expiry.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </Inline>
      <Inline aria-hidden>
        {weekdays.map(name => (
          <Stack key={name} fill>
            <AppText
              variant="caption"
              tone="muted"
              centered
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            >
              {name}
            </AppText>
          </Stack>
        ))}
      </Inline>
    </Stack>
  );
}

function DayButton({
  date: day,
  state,
  marking,
  onPress,
}: ComponentProps<NonNullable<CalendarProps['dayComponent']>>) {
  const styles = useStyles();
  const { date } = useFormats();
  const chosen = !!marking?.selected;
  return (
    day && (
      <Touchable
        role="radio"
        aria-checked={chosen}
        label={date(day.dateString, 'PPPP')}
        disabled={state === 'disabled'}
        style={[styles.day, chosen && styles.chosen]}
        onPress={() => onPress?.(day)}
      >
        <AppText
          variant={state === 'today' ? 'strong' : 'body'}
          tone={chosen ? 'onFilled' : 'ink'}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        >
          {day.day}
        </AppText>
      </Touchable>
    )
  );
}

const useStyles = themedStyles(({ colors }) => ({
  calendar: {
    // Room for the header and six weeks, so that the arrows stay put from month to month.
    minHeight: TOUCH_TARGET * 7.5,
    // Seven targets need the whole width of a small phone.
    marginHorizontal: -SPACE.md,
    paddingLeft: 0,
    paddingRight: 0,
  },
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 0,
    borderRadius: RADIUS.lg,
  },
  chosen: { backgroundColor: colors.filled },
}));
