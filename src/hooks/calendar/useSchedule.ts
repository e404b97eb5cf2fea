import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useHiddenCollectionIds } from './useHiddenCollections';
import { buildSchedule, type DaySchedule } from '../../lib/calendar/dayEntries';
import type { Collection } from '../../lib/calendar/event';
import { createDayRange, getCalendarDate, type DayRange } from '../../lib/time/calendarDate';
import type { CalendarSource } from '../../services/calendar';
import { useServices } from '../../services/useServices';
import { combineResults, usePolledQuery, type PolledResult } from '../system/usePolledQuery';
import { useTimeSelector } from '../time/useNow';
import { useToday } from '../time/useToday';

const QUERY_KEY_ROOT = 'calendar';

export function useCalendars(): PolledResult<Collection[]> {
  const { calendar } = useServices();
  return usePolledQuery('calendar', [QUERY_KEY_ROOT, 'calendars'], calendar.listCalendars);
}

/** Returns each day of a range with its events, from the calendars that the active profile shows. */
export function useSchedule({ firstDay, lastDay }: DayRange): PolledResult<DaySchedule[]> {
  const { calendar } = useServices();
  const hiddenIds = useHiddenCollectionIds();
  const isRetained = useTimeSelector(
    (now) => firstDay <= getCalendarDate(now) && getCalendarDate(now) <= lastDay,
  );
  const calendarsResult = useCalendars();
  const eventsResult = usePolledQuery(
    'calendar',
    [QUERY_KEY_ROOT, 'events', firstDay, lastDay],
    () => calendar.listEvents({ firstDay, lastDay }),
    { isRetained },
  );
  return combineResults(eventsResult, calendarsResult, (events, calendars) =>
    buildSchedule(
      events,
      calendars.filter(({ id }) => !hiddenIds.includes(id)),
      { firstDay, lastDay },
    ),
  );
}

/** Returns today and the following six days. */
export function useComingWeek(): PolledResult<DaySchedule[]> {
  return useSchedule(createDayRange(useToday(), 7));
}

type CalendarChange = (source: CalendarSource) => Promise<void>;

/** Applies a change to the calendar source, and then refreshes every view of it. */
export function useCalendarMutation(): UseMutationResult<void, Error, CalendarChange> {
  const { calendar } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (applyChange) => applyChange(calendar),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: [QUERY_KEY_ROOT] }),
  });
}
