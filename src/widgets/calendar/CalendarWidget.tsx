import type { ReactNode } from 'react';
import { z } from 'zod';

import { EventSummary } from '../../components/calendar/EventSummary';
import { Text } from '../../components/Text';
import { useComingWeek } from '../../hooks/calendar/useSchedule';
import { useLocale } from '../../hooks/settings/useLocale';
import { useNow } from '../../hooks/time/useNow';
import { hasEnded, listDistinctEntries, type DayEntry } from '../../lib/calendar/dayEntries';
import { describeDay } from '../../lib/calendar/descriptions';
import { getCalendarDate } from '../../lib/time/calendarDate';
import { AREA_ACCENTS } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { defineWidget, type WidgetProps } from '../defineWidget';
import { getListCapacity, WidgetList } from '../WidgetList';
import { WidgetNotice } from '../WidgetNotice';
import { WidgetPlaceholder } from '../WidgetPlaceholder';

/** Returns up to `capacity` entries in order. The first day's all-day entries give way to its timed ones. */
function selectEntries(entries: DayEntry[], capacity: number): DayEntry[] {
  const timedEntries = entries.filter(({ day, event }) => day === entries[0]?.day && !event.timing.isAllDay);
  const selectedEntries = [...new Set([...timedEntries, ...entries])].slice(0, capacity);
  return entries.filter((entry) => selectedEntries.includes(entry));
}

function CalendarWidget({ size }: WidgetProps): ReactNode {
  const schedule = useComingWeek();
  const locale = useLocale();
  const { fontScale } = useTheme();
  const now = useNow();
  if (!schedule.data) return <WidgetPlaceholder size={size} result={schedule} subject="calendar" />;

  const entries = listDistinctEntries(schedule.data).filter((entry) => !hasEnded(entry, now));
  const firstDay = entries[0]?.day;
  if (!firstDay)
    return (
      <WidgetNotice
        size={size}
        icon="calendar-check"
        title="Nothing planned"
        detail="The next 7 days are free"
      />
    );

  const today = getCalendarDate(now);
  const rowHeight = (size.height < 200 ? 49 : 62) * fontScale;
  const capacity = getListCapacity(size, rowHeight);
  const hiddenCount = entries.slice(capacity).filter(({ day }) => day === firstDay).length;

  return (
    <WidgetList
      size={size}
      icon="calendar-blank"
      title={describeDay(firstDay, today, locale)}
      rowHeight={rowHeight}
      accessory={hiddenCount > 0 ? <Text variant="caption" color="muted">{`+${hiddenCount}`}</Text> : null}
    >
      {selectEntries(entries, capacity).map((entry) => (
        <EventSummary
          key={entry.key}
          entry={entry}
          hasEndTime={size.width > 240}
          hasLocation={size.width > 300}
          dayLabel={entry.day === firstDay ? null : describeDay(entry.day, today, locale)}
        />
      ))}
    </WidgetList>
  );
}

export const calendarWidget = defineWidget({
  title: 'Calendar',
  description: 'Today’s events and what’s next',
  icon: 'calendar-blank',
  accentName: AREA_ACCENTS.calendar,
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 4, h: 4 }, maximum: { w: 8, h: 8 } },
  targetPageId: 'calendar',
  configSchema: z.object({}),
  getRequiredPermission: () => 'calendar',
  Content: CalendarWidget,
});
