import { isSevereAlert, selectActiveAlerts, summarizeAlert } from '../../lib/weather/alerts';
import { isSunUp } from '../../lib/weather/daylight';
import type { Forecast } from '../../lib/weather/forecast';
import { getLocalDate } from '../../lib/weather/forecastSelectors';
import type { WeatherCache } from '../../lib/weather/weatherCache';
import { useLocale } from '../settings/useLocale';
import { useTimeSelector } from '../time/useNow';

/** Returns the current calendar date at the forecast's location. */
export function useLocalDate({ timeZone }: Forecast): string {
  return useTimeSelector((now) => getLocalDate(now, timeZone));
}

/** Follows sunrise and sunset, so that night falls on a cached forecast too. */
export function useIsDay(forecast: Forecast): boolean {
  return useTimeSelector((now) => isSunUp(forecast, now.getTime()) ?? forecast.current.isDay ?? true);
}

/** Returns the summary of the most severe active alert, or null if no alert is severe. */
export function useSevereAlertSummary({ alerts, timeZone }: WeatherCache): string | null {
  const locale = useLocale();
  return useTimeSelector((now) => {
    const alert = selectActiveAlerts(alerts, now).find(isSevereAlert);
    return alert ? summarizeAlert(alert, timeZone, now, locale) : null;
  });
}
