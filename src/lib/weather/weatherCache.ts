import { z } from 'zod';

import { getAqiCategory, getAqiScale, type AirQuality } from './airQuality';
import { selectActiveAlerts, weatherAlertSchema, type AlertReport } from './alerts';
import { forecastSchema, type Forecast } from './forecast';
import { getFreshness } from './freshness';
import { instantSchema } from '../time/schemas';

// An entry is about 45 kB, and Android cannot read a stored value over 2 MB.
export const MAX_CACHE_ENTRY_COUNT = 24;

export const weatherCacheSchema = forecastSchema.extend({
  locationKey: z.string(),
  /** The rounded coordinates of the request. For the current location they change under one `locationKey`. */
  coordinatesKey: z.string(),
  fetchedAt: instantSchema,
  alerts: z.array(weatherAlertSchema),
  alertStatus: z.enum(['pending', 'checked', 'notCovered', 'failed']),
  aqi: z.int().nullable(),
  aqiCategory: z.string().nullable(),
  aqiStatus: z.enum(['pending', 'checked', 'failed']),
});

export type WeatherCache = z.infer<typeof weatherCacheSchema>;

/** Creates the entry for a new forecast. It keeps the alerts and index of `previous` while those still apply. */
export function createCacheEntry(
  forecast: Forecast,
  keys: Pick<WeatherCache, 'locationKey' | 'coordinatesKey'>,
  now: Date,
  previous?: WeatherCache,
): WeatherCache {
  const isReusable =
    previous?.coordinatesKey === keys.coordinatesKey && getFreshness(previous, now) !== 'expired';
  return {
    alerts: [],
    alertStatus: 'pending',
    aqi: null,
    aqiCategory: null,
    aqiStatus: 'pending',
    ...(isReusable ? previous : null),
    ...forecast,
    ...keys,
    fetchedAt: now.toISOString(),
  };
}

/** After a failed check, known alerts stay until their end time. */
export function applyAlertReport(entry: WeatherCache, { status, alerts }: AlertReport): WeatherCache {
  const knownAlerts = status === 'failed' ? selectActiveAlerts(entry.alerts, new Date(entry.fetchedAt)) : [];
  const retainedAlerts = knownAlerts.filter(
    ({ title, endsAt }) => endsAt !== null && !alerts.some((alert) => alert.title === title),
  );
  return { ...entry, alertStatus: status, alerts: [...alerts, ...retainedAlerts] };
}

/** `airQuality` is null if its request failed. */
export function applyAirQuality(entry: WeatherCache, airQuality: AirQuality | null): WeatherCache {
  const scale = getAqiScale(entry.timeZone);
  const aqi = airQuality?.[scale.id] ?? null;
  return {
    ...entry,
    aqi,
    aqiCategory: aqi === null ? null : getAqiCategory(aqi, scale).label,
    aqiStatus: airQuality ? 'checked' : 'failed',
  };
}

/** Adds or replaces `entry`, and evicts expired entries and the oldest ones over the limit. */
export function insertCacheEntry(entries: readonly WeatherCache[], entry: WeatherCache): WeatherCache[] {
  const now = new Date(entry.fetchedAt);
  const otherEntries = entries.filter(
    (other) => other.locationKey !== entry.locationKey && getFreshness(other, now) !== 'expired',
  );
  return [...otherEntries, entry].slice(-MAX_CACHE_ENTRY_COUNT);
}

/** Returns the air-quality category, or the reason that there is none. */
export function describeAirQuality({ aqiCategory, aqiStatus }: WeatherCache): string {
  return (
    aqiCategory ??
    { pending: 'Checking…', checked: 'Not available here', failed: 'Couldn’t check' }[aqiStatus]
  );
}
