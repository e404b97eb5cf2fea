import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToggleReminder } from '../../hooks/reminders/useReminders';
import { useLocale } from '../../hooks/settings/useLocale';
import { useTimeSelector } from '../../hooks/time/useNow';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { describeDay } from '../../lib/calendar/descriptions';
import { getDisplayTitle } from '../../lib/calendar/event';
import { isOverdue, type Reminder } from '../../lib/reminders/reminder';
import { getCalendarDate } from '../../lib/time/calendarDate';
import { formatShortTime, type TimeFormat } from '../../lib/time/format';
import { parseTimeOfDay } from '../../lib/time/timeOfDay';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ReminderSheet } from './ReminderSheet';

const OVERDUE_LABEL = 'Overdue';

function describeDueDate(reminder: Reminder, now: Date, format: TimeFormat): string | null {
  const { dueDate, dueTime, isCompleted } = reminder;
  if (dueDate === null || isCompleted) return null;
  if (isOverdue(reminder, now)) return OVERDUE_LABEL;
  const today = getCalendarDate(now);
  return dueDate === today && dueTime
    ? formatShortTime(parseTimeOfDay(dueTime), format)
    : describeDay(dueDate, today, format);
}

/** A checkbox, and a title that opens the reminder's form. `isNarrow` puts the due date under the title. */
export function ReminderRow({
  reminder,
  isNarrow = false,
}: {
  reminder: Reminder;
  isNarrow?: boolean;
}): ReactNode {
  const toggleReminder = useToggleReminder();
  const openSheet = useOpenSheet();
  const locale = useLocale();
  const dueLabel = useTimeSelector((now) => describeDueDate(reminder, now, locale));
  const { isCompleted } = reminder;
  const title = getDisplayTitle(reminder);

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={isCompleted}
        style={styles.checkbox}
        onPress={() => toggleReminder(reminder)}
      >
        <Icon
          name={isCompleted ? 'check-circle' : 'circle-outline'}
          size={25}
          color={isCompleted ? 'accent' : 'muted'}
        />
      </Touchable>
      <Touchable
        aria-label={`Edit ${title}`}
        accessibilityHint={dueLabel ?? undefined}
        style={[styles.body, isNarrow ? null : styles.wideBody]}
        onPress={() => openSheet(<ReminderSheet reminder={reminder} />)}
      >
        <Text
          variant={isNarrow ? 'detail' : 'body'}
          color={isCompleted ? 'muted' : 'text'}
          numberOfLines={isNarrow && !dueLabel ? 2 : 1}
          style={styles.title}
        >
          {title}
        </Text>
        {dueLabel ? (
          <Text
            variant={isNarrow ? 'caption' : 'detail'}
            color={dueLabel === OVERDUE_LABEL ? 'attention' : 'muted'}
          >
            {dueLabel}
          </Text>
        ) : null}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the checkbox's circle, not its touch target, with the content around it.
  row: { flexDirection: 'row', marginLeft: -11 },
  checkbox: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
  },
  body: { flex: 1, justifyContent: 'center' },
  wideBody: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
