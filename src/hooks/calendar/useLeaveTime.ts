import { skipToken, useQuery } from '@tanstack/react-query';

import { useComingWeek } from './useSchedule';
import { listDistinctEntries, type DayEntry } from '../../lib/calendar/dayEntries';
import { getDisplayTitle } from '../../lib/calendar/event';
import {
  getDepartureTime,
  getDestination,
  isYetToStart,
  leaveTimeConfigSchema,
  type TravelMode,
} from '../../lib/calendar/leaveTime';
import { hasAccess } from '../../lib/permissions/access';
import { HOUR_MS, MINUTE_MS } from '../../lib/time/durations';
import { useServices } from '../../services/useServices';
import { useStoredLayout } from '../layout/useStoredLayout';
import { useAccessStatus } from '../permissions/usePermissions';
import { useActiveProfileId } from '../profiles/useActiveProfile';
import { useTimeSelector } from '../time/useNow';
import { useIsVisible } from '../ui/visibility';

/** Traffic matters only this close to an event. Earlier estimates refresh hourly. */
const LIVE_TRAFFIC_WINDOW_MS = 3 * HOUR_MS;

export interface Departure {
  entry: DayEntry;
  /** Epoch milliseconds. */
  time: number;
  mode: TravelMode;
  isApproximate: boolean;
}

export type LeaveTimeState =
  | { status: 'loading' }
  | { status: 'needsLocation' }
  | { status: 'unavailable'; cause: string }
  | { status: 'ready'; departure: Departure };

export function useLeaveTime(mode: TravelMode): LeaveTimeState {
  const { location, travelTime } = useServices();
  const locationStatus = useAccessStatus('location');
  const schedule = useComingWeek();
  const entries = listDistinctEntries(schedule.data ?? []);
  const nextEntry = entries[useTimeSelector((now) => entries.findIndex((entry) => isYetToStart(entry, now)))];
  const entry =
    entries[
      useTimeSelector((now) =>
        entries.findIndex(
          (candidate) => isYetToStart(candidate, now) && getDestination(candidate.event.location) !== '',
        ),
      )
    ];

  const destination = getDestination(entry?.event.location ?? '');
  const arrivalTime = entry?.event.timing.isAllDay === false ? entry.event.timing.start : 0;
  const intervalMs = useTimeSelector((now) =>
    arrivalTime - now.getTime() <= LIVE_TRAFFIC_WINDOW_MS ? 5 * MINUTE_MS : HOUR_MS,
  );
  const { data: durationSec, isError } = useQuery({
    queryKey: ['travelTime', destination, mode, arrivalTime],
    queryFn:
      entry && hasAccess(locationStatus)
        ? async () =>
            travelTime.estimateDuration({
              origin: await location.getCoordinates(),
              destination,
              mode,
              arrivalTime,
            })
        : skipToken,
    subscribed: useIsVisible(),
    staleTime: intervalMs,
    refetchInterval: intervalMs,
    refetchOnReconnect: true,
  });

  if (schedule.isError) return { status: 'unavailable', cause: 'Can’t read your calendar' };
  if (!schedule.data || !locationStatus) return { status: 'loading' };
  if (!entry)
    return {
      status: 'unavailable',
      cause: nextEntry ? `No address for ${getDisplayTitle(nextEntry.event)}` : 'Nothing planned this week',
    };
  if (!hasAccess(locationStatus)) return { status: 'needsLocation' };
  if (durationSec === null) return { status: 'unavailable', cause: `No route to ${destination}` };
  if (durationSec === undefined)
    return isError ? { status: 'unavailable', cause: 'Can’t get a travel time' } : { status: 'loading' };
  return {
    status: 'ready',
    departure: {
      entry,
      mode,
      time: getDepartureTime(arrivalTime, durationSec),
      // After a failed refresh, `durationSec` no longer reflects the traffic.
      isApproximate: travelTime.isApproximate || isError,
    },
  };
}

/** Returns the next departure, by the travel mode of the active profile's leave time widget. */
export function useNextDeparture(): Departure | null {
  const widget = useStoredLayout(useActiveProfileId()).find(({ type }) => type === 'leaveTime');
  const state = useLeaveTime(leaveTimeConfigSchema.parse(widget?.config ?? {}).travelMode);
  return state.status === 'ready' ? state.departure : null;
}
