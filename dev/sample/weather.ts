import { buildSampleForecast } from './forecast';
import { getLocationKey, type City, type Coordinates } from '../../src/lib/cities/city';
import { HOUR_MS } from '../../src/lib/time/durations';
import type { AirQuality } from '../../src/lib/weather/airQuality';
import { selectAlertProviders } from '../../src/lib/weather/alertCoverage';
import type { AlertReport, WeatherAlert } from '../../src/lib/weather/alerts';
import {
  applyAirQuality,
  applyAlertReport,
  createCacheEntry,
  type WeatherCache,
} from '../../src/lib/weather/weatherCache';

/** The one sample city that has an official alert. */
export const NEW_YORK: City = { name: 'New York', lat: 40.71, lon: -74.01, timeZone: 'America/New_York' };

export const SAMPLE_AIR_QUALITY: AirQuality = { us: 58, european: 24 };

export function buildSampleAlertReport(coordinates: Coordinates, now: Date): AlertReport {
  const startsAt = Math.floor(now.getTime() / HOUR_MS) * HOUR_MS;
  const alert: WeatherAlert = {
    id: 'sample-wind',
    title: 'High Wind Warning',
    severity: 'severe',
    description:
      'South-west winds with gusts of up to 60 mph.\n\nBranches may fall, and some homes may lose power.',
    instruction: 'Bring garden furniture indoors, and keep away from trees.',
    issuer: 'NWS New York NY',
    startsAt,
    endsAt: startsAt + 3 * HOUR_MS,
  };
  return {
    status: selectAlertProviders(coordinates).length > 0 ? 'checked' : 'notCovered',
    alerts: getLocationKey(coordinates) === getLocationKey(NEW_YORK) ? [alert] : [],
  };
}

export function buildSampleCacheEntry(city: City, fetchedAt: Date): WeatherCache {
  const keys = { locationKey: getLocationKey(city), coordinatesKey: getLocationKey(city) };
  const entry = createCacheEntry(buildSampleForecast(city, fetchedAt), keys, fetchedAt);
  return applyAirQuality(
    applyAlertReport(entry, buildSampleAlertReport(city, fetchedAt)),
    SAMPLE_AIR_QUALITY,
  );
}
