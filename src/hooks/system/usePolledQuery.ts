import { useQuery, type QueryKey } from '@tanstack/react-query';

import { hasAccess, type PermissionName } from '../../lib/permissions/access';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../lib/time/durations';
import { applyTimeout } from '../../services/timeout';
import { useAccessStatus } from '../permissions/usePermissions';
import { useIsVisible } from '../ui/visibility';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;

export interface PolledResult<Data> {
  /** Undefined while loading, after a failure and without the permission. */
  data: Data | undefined;
  isError: boolean;
  retryRequest: () => void;
}

interface PollOptions {
  intervalMs?: number;
  /** Whether the data outlasts a night under the screensaver, so that waking shows no skeleton. */
  isRetained?: boolean;
}

/** Reads a device service that has no change event: every 5 min while visible, and on return to the foreground. */
export function usePolledQuery<Data>(
  permission: PermissionName,
  queryKey: QueryKey,
  readData: () => Promise<Data>,
  { intervalMs = POLL_INTERVAL_MS, isRetained = true }: PollOptions = {},
): PolledResult<Data> {
  const isAllowed = hasAccess(useAccessStatus(permission));
  const { data, isError, refetch } = useQuery({
    queryKey,
    queryFn: () => applyTimeout(readData()),
    enabled: isAllowed,
    subscribed: useIsVisible(),
    // Becoming visible restarts the interval, so it must also read data that is older than a moment.
    staleTime: intervalMs === POLL_INTERVAL_MS ? SECOND_MS : intervalMs,
    gcTime: isRetained ? DAY_MS : intervalMs,
    refetchInterval: intervalMs,
    refetchOnWindowFocus: 'always',
  });
  return { data: isAllowed && !isError ? data : undefined, isError, retryRequest: () => void refetch() };
}

/** Derives one result from two. `deriveData` runs only when both have data. */
export function combineResults<First, Second, Data>(
  first: PolledResult<First>,
  second: PolledResult<Second>,
  deriveData: (first: First, second: Second) => Data,
): PolledResult<Data> {
  return {
    data: first.data && second.data ? deriveData(first.data, second.data) : undefined,
    isError: first.isError || second.isError,
    retryRequest: () => [first, second].forEach((result) => result.retryRequest()),
  };
}
