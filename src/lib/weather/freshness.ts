import { HOUR_MS, MINUTE_MS } from '../time/durations';

export const WEATHER_REFRESH_INTERVAL_MS = 15 * MINUTE_MS;
const STALE_AGE_MS = WEATHER_REFRESH_INTERVAL_MS + 5 * MINUTE_MS;
const EXPIRED_AGE_MS = 6 * HOUR_MS;

export type Freshness = 'fresh' | 'stale' | 'expired';

export function getFreshness({ fetchedAt }: { fetchedAt: string }, now: Date): Freshness {
  // `fetchedAt` is in the future after the device's clock is set back.
  const ageMs = Math.abs(now.getTime() - Date.parse(fetchedAt));
  if (ageMs > EXPIRED_AGE_MS) return 'expired';
  return ageMs > STALE_AGE_MS ? 'stale' : 'fresh';
}
