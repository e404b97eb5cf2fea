import { useQuery } from '@tanstack/react-query';

import { refreshWeather } from './refreshWeather';
import { useCanLocate } from './useWeatherLocation';
import { getLocationKey, type City } from '../../lib/cities/city';
import { clampNumber } from '../../lib/math';
import { hasAccess } from '../../lib/permissions/access';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/durations';
import { getFreshness, WEATHER_REFRESH_INTERVAL_MS } from '../../lib/weather/freshness';
import type { WeatherCache } from '../../lib/weather/weatherCache';
import { useServices } from '../../services/useServices';
import { useStores } from '../../store/appState';
import { useAccessStatus } from '../permissions/usePermissions';
import { useIsOnline } from '../system/useIsOnline';
import { useTimeSelector } from '../time/useNow';
import { useIsVisible } from '../ui/visibility';

const RETRY_INTERVAL_MS = 5 * MINUTE_MS;
/** Younger data is not fetched again on wake or on a page turn, which protects the provider's quota. */
const MIN_WAKE_REFRESH_AGE_MS = 5 * MINUTE_MS;

export interface AvailableForecast {
  forecast: WeatherCache;
  isStale: boolean;
}

export type ForecastState =
  | { status: 'loading' }
  | { status: 'noAccess' }
  | { status: 'unavailable'; retryRequest: () => void }
  | ({ status: 'ready' } & AvailableForecast);

function getRefreshDelayMs({ status, dataUpdatedAt }: { status: string; dataUpdatedAt: number }): number {
  if (status === 'error') return RETRY_INTERVAL_MS;
  return clampNumber(
    dataUpdatedAt + WEATHER_REFRESH_INTERVAL_MS - Date.now(),
    SECOND_MS,
    WEATHER_REFRESH_INTERVAL_MS,
  );
}

/** Returns the weather for `city`, or for the current location if null, and refreshes it while visible. */
export function useForecast(city: City | null): ForecastState {
  const services = useServices();
  const stores = useStores();
  const isOnline = useIsOnline();
  const isVisible = useIsVisible();
  const locationStatus = useAccessStatus('location');
  const canLocate = useCanLocate();
  const locationKey = getLocationKey(city);

  const {
    data: forecast,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['forecast', locationKey],
    queryFn: ({ client, queryKey }): Promise<WeatherCache> =>
      refreshWeather(services, stores, city, (entry) => client.setQueryData(queryKey, entry)),
    initialData: () => stores.weatherCache.findRecord(locationKey),
    initialDataUpdatedAt: () =>
      new Date(stores.weatherCache.findRecord(locationKey)?.fetchedAt ?? 0).getTime(),
    enabled: city !== null || hasAccess(locationStatus),
    subscribed: isVisible,
    staleTime: MIN_WAKE_REFRESH_AGE_MS,
    refetchInterval: ({ state }) => getRefreshDelayMs(state),
    refetchOnReconnect: 'always',
  });
  const freshness = useTimeSelector((now) => (forecast ? getFreshness(forecast, now) : 'expired'));

  if (city === null && !canLocate) return { status: 'noAccess' };
  if (forecast && freshness !== 'expired') {
    return { status: 'ready', forecast, isStale: freshness === 'stale' || isError || !isOnline };
  }
  const isLoading = isOnline && (isFetching || !locationStatus || !(forecast || isError));
  return isLoading
    ? { status: 'loading' }
    : { status: 'unavailable', retryRequest: () => void refetch({ cancelRefetch: false }) };
}
