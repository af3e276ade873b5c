import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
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
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={[styles.time, dark ? styles.onDark : styles.onLight]}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: 12,
    backgroundColor: 'rgba(118, 118, 128, 0.2)',
  },
  pressed: { opacity: 0.7 },
  time: { fontFamily: 'Inter-Medium', fontSize: 16 },
  onDark: { color: 'white' },
  onLight: { color: 'black' },
});
