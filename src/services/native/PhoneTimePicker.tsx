import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import {
  DARK_THEME,
  LIGHT_THEME,
  RADIUS,
  SPACE,
  TOUCH_TARGET,
  TYPE,
} from '../../constants/theme';
import type { TimePickerProps } from '../../types/device';

/** On a day in mid-January, when no clock change skips an hour. */
function toMoment(time: string) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(new Date().getFullYear(), 0, 15, hours, minutes);
}

export function PhoneTimePicker({
  value,
  onChange,
  accessibilityLabel,
  language,
  dark,
}: TimePickerProps) {
  const picker = {
    mode: 'time',
    value: toMoment(value),
    onValueChange: (_event: unknown, moment: Date) =>
      onChange(lightFormat(moment, 'HH:mm')),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant={dark ? 'dark' : 'light'}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }

  // Android's picker is a dialog, so it needs a button to open it.
  const { colors } = dark ? DARK_THEME : LIGHT_THEME;
  const is24Hour = uses24HourClock();
  const text = picker.value.toLocaleTimeString(language, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: is24Hour ? 'h23' : 'h12',
  });
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      accessibilityValue={{ text }}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour })}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? colors.divider : colors.inset },
      ]}
    >
      <Text style={[TYPE.strong, { color: colors.ink }]}>{text}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.lg,
  },
});
