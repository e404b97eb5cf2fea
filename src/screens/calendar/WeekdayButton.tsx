import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DayNumber } from './DayNumber';
import type { CalendarViewProps } from './viewParts';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../hooks/settings/useLocale';
import { useToday } from '../../hooks/time/useToday';
import { getDayStart, type CalendarDate } from '../../lib/time/calendarDate';
import { formatDate } from '../../lib/time/format';
import { useTheme } from '../../theme/ThemeProvider';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';

interface WeekdayButtonProps extends Pick<CalendarViewProps, 'onOpenDay'> {
  day: CalendarDate;
  direction: 'row' | 'column';
}

export function WeekdayButton({ day, direction, onOpenDay }: WeekdayButtonProps): ReactNode {
  const { fontScale } = useTheme();
  const locale = useLocale();
  const isToday = useToday() === day;
  const date = getDayStart(day);
  return (
    <Touchable
      aria-label={formatDate(date, 'full', locale)}
      style={[
        styles.button,
        { flexDirection: direction, minWidth: TOUCH_TARGET_SIZE * Math.max(1, fontScale) },
      ]}
      onPress={() => onOpenDay(day)}
    >
      <Text variant="label" color={isToday ? 'accent' : 'muted'}>
        {formatDate(date, 'shortWeekday', locale)}
      </Text>
      <DayNumber day={day} isToday={isToday} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', columnGap: 6, minHeight: TOUCH_TARGET_SIZE },
});
