import type { DayEntry } from '../../lib/calendar/dayEntries';
import { describeEntryTime } from '../../lib/calendar/descriptions';
import { formatShortTime, type TimeFormat } from '../../lib/time/format';

/** Like `describeEntryTime`, but gives only the start of a time range, for a narrow view. */
export function describeEntryStart(entry: DayEntry, format: TimeFormat): string {
  const { timing } = entry.event;
  return timing.isAllDay || entry.dayCount > 1
    ? describeEntryTime(entry, format)
    : formatShortTime(new Date(timing.start), format);
}
