import { useQuery } from '@tanstack/react-query';

import { getLocationKey, type City } from '../../lib/cities/city';
import { clampNumber } from '../../lib/math';
import { hasAccess } from '../../lib/permissions/access';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/durations';
import type { WeatherCache } from '../../lib/weather/forecast';
import { getFreshness, WEATHER_REFRESH_INTERVAL_MS } from '../../lib/weather/freshness';
import type { Services } from '../../services/Services';
import { useServices } from '../../services/useServices';
import { useStores } from '../../store/appState';
import type { Stores } from '../../store/stores';
import { useAccessStatus } from '../permissions/usePermissions';
import { useIsOnline } from '../system/useIsOnline';
import { useTimeSelector } from '../time/useNow';
import { useIsVisible } from '../ui/visibility';

const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

export type ForecastState =
  | { status: 'loading' }
  | { status: 'unavailable'; retryRequest: () => void }
  | { status: 'ready'; forecast: WeatherCache; isStale: boolean };

/** Fetches and caches the forecast for `city`, and evicts expired entries of other locations. */
async function refreshForecast(services: Services, stores: Stores, city: City | null): Promise<WeatherCache> {
  const forecast = await services.weather.fetchForecast(city ?? (await services.location.getCoordinates()));
  const now = new Date();
  const entry = { ...forecast, locationKey: getLocationKey(city), fetchedAt: now.toISOString() };
  stores.weatherCache.updateRecords((entries) =>
    entries.filter((other) => getFreshness(other, now) !== 'expired'),
  );
  stores.weatherCache.putRecord(entry);
  return entry;
}

function getRefreshDelayMs({ status, dataUpdatedAt }: { status: string; dataUpdatedAt: number }): number {
  if (status === 'error') return RETRY_INTERVAL_MS;
  return clampNumber(
    dataUpdatedAt + WEATHER_REFRESH_INTERVAL_MS - Date.now(),
    SECOND_MS,
    WEATHER_REFRESH_INTERVAL_MS,
  );
}

/** Returns the forecast for `city`, or for the current location if null, and refreshes it while visible. */
export function useForecast(city: City | null): ForecastState {
  const services = useServices();
  const stores = useStores();
  const isOnline = useIsOnline();
  const isVisible = useIsVisible();
  const locationStatus = useAccessStatus('location');
  const locationKey = getLocationKey(city);

  const {
    data: forecast,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['forecast', locationKey],
    queryFn: () => refreshForecast(services, stores, city),
    initialData: () => stores.weatherCache.findRecord(locationKey),
    initialDataUpdatedAt: () =>
      new Date(stores.weatherCache.findRecord(locationKey)?.fetchedAt ?? 0).getTime(),
    enabled: city !== null || hasAccess(locationStatus),
    subscribed: isVisible,
    staleTime: WEATHER_REFRESH_INTERVAL_MS,
    refetchInterval: ({ state }) => getRefreshDelayMs(state),
    refetchOnReconnect: 'always',
  });
  const freshness = useTimeSelector((now) => (forecast ? getFreshness(forecast, now) : 'expired'));

  if (forecast && freshness !== 'expired') {
    return { status: 'ready', forecast, isStale: freshness === 'stale' || isError || !isOnline };
  }
  const isLoading = isOnline && (isFetching || !isError);
  return isLoading ? { status: 'loading' } : { status: 'unavailable', retryRequest: () => void refetch() };
}
