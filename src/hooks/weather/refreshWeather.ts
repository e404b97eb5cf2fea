import { getLocationKey, type City } from '../../lib/cities/city';
import {
  applyAirQuality,
  applyAlertReport,
  createCacheEntry,
  insertCacheEntry,
  type WeatherCache,
} from '../../lib/weather/weatherCache';
import type { Services } from '../../services/Services';
import type { Stores } from '../../store/stores';

/**
 * Fetches the forecast, alerts and air quality of `city`, one request at a time, and stores the result.
 * `onProgress` receives each partial entry, so that a slow provider delays only its own data.
 */
export async function refreshWeather(
  { weather, location }: Services,
  { weatherCache }: Stores,
  city: City | null,
  onProgress: (entry: WeatherCache) => void,
): Promise<WeatherCache> {
  const coordinates = city ?? (await location.getCoordinates());
  const keys = { locationKey: getLocationKey(city), coordinatesKey: getLocationKey(coordinates) };
  const forecast = await weather.fetchForecast(coordinates);

  let entry = createCacheEntry(forecast, keys, new Date(), weatherCache.findRecord(keys.locationKey));
  onProgress(entry);
  entry = applyAlertReport(entry, await weather.fetchAlerts(coordinates));
  onProgress(entry);
  entry = applyAirQuality(entry, await weather.fetchAirQuality(coordinates).catch(() => null));

  weatherCache.updateRecords((entries) => insertCacheEntry(entries, entry));
  return entry;
}
