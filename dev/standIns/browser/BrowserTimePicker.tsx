import type { CSSProperties } from 'react';
import type { TimePickerProps } from '../../../src/types/device';

export function BrowserTimePicker({
  value,
  onChange,
  accessibilityLabel,
  language,
  dark,
}: TimePickerProps) {
  return (
    <input
      type="time"
      required
      lang={language}
      aria-label={accessibilityLabel}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={fieldStyle(dark)}
    />
  );
}

const fieldStyle = (dark: boolean): CSSProperties => ({
  colorScheme: dark ? 'dark' : 'light',
  background: 'rgba(118, 118, 128, 0.2)',
  border: 0,
  borderRadius: 12,
  height: 48,
  padding: '0 12px',
  font: '16px Inter-Medium, sans-serif',
});
