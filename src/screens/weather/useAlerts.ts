import { useLocale } from '../../hooks/settings/useLocale';
import { useNow } from '../../hooks/time/useNow';
import { selectActiveAlerts, summarizeAlert, type WeatherAlert } from '../../lib/weather/alerts';
import { deriveForecastNotices } from '../../lib/weather/forecastNotices';
import type { WeatherCache } from '../../lib/weather/weatherCache';

/** Returns the active official alerts, or notices from the forecast where no provider covers the location. */
export function useAlerts(forecast: WeatherCache): (WeatherAlert & { summary: string })[] {
  const now = useNow();
  const locale = useLocale();
  const alerts =
    forecast.alertStatus === 'notCovered'
      ? deriveForecastNotices(forecast, now)
      : selectActiveAlerts(forecast.alerts, now);
  return alerts.map((alert) => ({
    ...alert,
    summary: summarizeAlert(alert, forecast.timeZone, now, locale),
  }));
}
