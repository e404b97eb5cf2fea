import { useTimeSelector } from './useNow';
import { getCalendarDate, type CalendarDate } from '../../lib/time/calendarDate';

export function useToday(): CalendarDate {
  return useTimeSelector(getCalendarDate);
}
