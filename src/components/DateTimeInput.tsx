import type { ReactNode } from 'react';

import { Button } from './Button';
import { useLocale } from '../hooks/settings/useLocale';
import { formatDate, formatTime } from '../lib/time/format';
import type { DateTimePickerProps } from '../services/nativeViews';
import { useServices } from '../services/useServices';
import { useTheme } from '../theme/ThemeProvider';

/** The system's date or time picker, for the end of a `FieldRow`. */
export function DateTimeInput(
  props: Pick<DateTimePickerProps, 'label' | 'mode' | 'value' | 'onChange'>,
): ReactNode {
  const { DateTimePicker } = useServices();
  const { scheme, colors } = useTheme();
  const locale = useLocale();
  const text =
    props.mode === 'time' ? formatTime(props.value, locale) : formatDate(props.value, 'medium', locale);
  return (
    <DateTimePicker
      {...props}
      scheme={scheme}
      accentColor={colors.accent}
      uses24HourClock={locale.uses24HourClock}
      renderTrigger={(onPress) => (
        <Button label={text} aria-label={`${props.label}, ${text}`} onPress={onPress} />
      )}
    />
  );
}
