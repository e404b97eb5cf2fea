import { useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useHomeSettings } from './useHomeSettings';
import type { Home } from '../../lib/home/accessory';
import { applyReport, trackAccessories } from '../../lib/home/tracking';
import { hasAccess } from '../../lib/permissions/access';
import type { ServiceError } from '../../lib/serviceError';
import { MINUTE_MS } from '../../lib/time/durations';
import { applyTimeout } from '../../services/timeout';
import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';
import { useAccessStatus } from '../permissions/usePermissions';

const HOMES_KEY = ['homes'];
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

/** Accessories change many times a second, so they are in the session's store and not in the query. */
type HomeListing = Omit<Home, 'accessories'>;

export function findSelectedHome(
  homes: HomeListing[] | undefined,
  homeId: string | null,
): HomeListing | undefined {
  return homes?.find(({ id }) => id === homeId) ?? homes?.[0];
}

export function useHomesQueryOptions(): UseQueryOptions<HomeListing[], ServiceError> {
  const { home } = useServices();
  const { accessories } = useSession().home;
  return {
    queryKey: HOMES_KEY,
    queryFn: async ({ signal }) => {
      const homes = await applyTimeout(home.listHomes());
      if (!signal.aborted)
        accessories.setState((previous) => trackAccessories(homes, previous, Date.now()), true);
      return homes.map(({ id, name, scenes }) => ({ id, name, scenes }));
    },
    staleTime: 0,
    gcTime: Infinity,
  };
}

export function useHasHomeAccess(): boolean {
  return hasAccess(useAccessStatus('home'));
}

/** Loads the homes and follows their changes on every page, because door times and alerts depend on them. */
export function useHomeConnection(): void {
  const { home } = useServices();
  const { accessories } = useSession().home;
  const queryClient = useQueryClient();
  const hasHomeAccess = useHasHomeAccess();

  useQuery({
    ...useHomesQueryOptions(),
    enabled: hasHomeAccess,
    notifyOnChangeProps: [],
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : false),
    refetchOnReconnect: true,
  });

  useEffect(() => {
    if (!hasHomeAccess) return undefined;
    return home.subscribe((event) => {
      if (event.type === 'homesChange') void queryClient.invalidateQueries({ queryKey: HOMES_KEY });
      if (event.type === 'accessoryChange')
        accessories.updateAccessory(event.accessory.id, (previous) =>
          applyReport(previous, event.accessory, Date.now()),
        );
    });
  }, [accessories, hasHomeAccess, home, queryClient]);
}

interface HomesState {
  /** Undefined until loaded, and without access. */
  homes: HomeListing[] | undefined;
  selectedHome: HomeListing | undefined;
  error: ServiceError | null;
  reloadHomes: () => void;
}

/** Reads what `useHomeConnection` has loaded. */
export function useHomes(): HomesState {
  const { data, error, refetch } = useQuery({ ...useHomesQueryOptions(), enabled: false });
  const { selectedHomeId } = useHomeSettings();
  const homes = useHasHomeAccess() ? data : undefined;
  return {
    homes,
    selectedHome: findSelectedHome(homes, selectedHomeId),
    error,
    reloadHomes: () => void refetch(),
  };
}
