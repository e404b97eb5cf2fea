import type { Forecast } from './forecast';
import { getLocalDate } from './forecastSelectors';
import { MINUTE_MS } from '../time/durations';

const TWILIGHT_MS = 30 * MINUTE_MS;

/** Returns whether the sun is above the horizon at `time`, or null if that day has no sun times. */
export function isSunUp(
  { daily, timeZone }: Pick<Forecast, 'daily' | 'timeZone'>,
  time: number,
): boolean | null {
  // At high latitudes a day's sunset can fall after midnight, so every day is tested.
  if (daily.some(({ sunrise, sunset }) => time >= (sunrise ?? Infinity) && time < (sunset ?? 0))) return true;
  const localDate = getLocalDate(time, timeZone);
  const day = daily.find(({ date }) => date === localDate);
  if (day?.polarPeriod) return day.polarPeriod === 'day';
  return day?.sunrise && day.sunset ? false : null;
}

/** Returns whether `time` is within 30 minutes of a sunrise or sunset. */
export function isTwilight({ daily }: Forecast, time: number): boolean {
  return daily
    .flatMap(({ sunrise, sunset }) => [sunrise, sunset])
    .some((instant) => instant !== null && Math.abs(time - instant) <= TWILIGHT_MS);
}
