import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '../services/nativeViews';

export function NativeDateTimePicker({
  label,
  mode,
  value,
  onChange,
  scheme,
  accentColor,
  uses24HourClock,
  renderTrigger,
}: DateTimePickerProps): ReactNode {
  const onValueChange = (_event: unknown, date: Date): void => onChange(date);

  if (Platform.OS === 'android') {
    return renderTrigger(() =>
      DateTimePickerAndroid.open({ mode, value, is24Hour: uses24HourClock, onValueChange }),
    );
  }
  // iOS has no 24-hour option; the picker takes it from the locale.
  const timeLocale = uses24HourClock ? 'en_GB' : 'en_US';
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="compact"
      mode={mode}
      value={value}
      locale={mode === 'time' ? timeLocale : undefined}
      themeVariant={scheme}
      accentColor={accentColor}
      onValueChange={onValueChange}
    />
  );
}
