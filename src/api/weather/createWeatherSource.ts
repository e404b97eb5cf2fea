import { roundCoordinates, type Coordinates } from '../../lib/cities/city';
import type { WeatherSource } from '../../services/weather';
import type { HttpClient, QueryParameters } from '../httpClient';
import { fetchAlertReport } from './fetchAlertReport';
import { parseAirQuality } from './parseAirQuality';
import { parseCitySearch } from './parseCitySearch';
import { parseForecast } from './parseForecast';
import { createSerialQueue } from '../../services/serialQueue';

export const WEATHER_ENDPOINTS = {
  forecast: 'https://api.open-meteo.com/v1/forecast',
  airQuality: 'https://air-quality-api.open-meteo.com/v1/air-quality',
  geocoding: 'https://geocoding-api.open-meteo.com/v1/search',
  nws: 'https://api.weather.gov/alerts/active',
  eccc: 'https://api.weather.gc.ca/collections/weather-alerts/items',
  brightSky: 'https://api.brightsky.dev/alerts',
};

export type WeatherEndpoints = typeof WEATHER_ENDPOINTS;

const FORECAST_PARAMETERS = {
  timezone: 'auto',
  current:
    'temperature_2m,apparent_temperature,relative_humidity_2m,weather_code,is_day,wind_speed_10m,wind_direction_10m,uv_index',
  hourly: 'temperature_2m,weather_code,is_day,precipitation_probability,precipitation,wind_gusts_10m',
  daily:
    'weather_code,temperature_2m_max,temperature_2m_min,precipitation_probability_max,precipitation_sum,wind_speed_10m_max,wind_direction_10m_dominant,uv_index_max,sunrise,sunset',
  // The cache must still cover 10 days after midnight.
  forecast_days: 11,
};

/** Returns a function that sends its requests to `url` one at a time, which is Open-Meteo's concurrency limit. */
function createRequestQueue(
  http: HttpClient,
  url: string,
  parameters: QueryParameters,
): (coordinates: Coordinates) => Promise<unknown> {
  const runSerially = createSerialQueue();
  return (coordinates) => {
    const { lat, lon } = roundCoordinates(coordinates);
    return runSerially(() => http.fetchJson(url, { latitude: lat, longitude: lon, ...parameters }));
  };
}

export function createWeatherSource(
  http: HttpClient,
  endpoints: WeatherEndpoints = WEATHER_ENDPOINTS,
): WeatherSource {
  const requestForecast = createRequestQueue(http, endpoints.forecast, FORECAST_PARAMETERS);
  const requestAirQuality = createRequestQueue(http, endpoints.airQuality, {
    current: 'us_aqi,european_aqi',
  });
  return {
    fetchForecast: async (coordinates) => parseForecast(await requestForecast(coordinates)),
    fetchAirQuality: async (coordinates) => parseAirQuality(await requestAirQuality(coordinates)),
    fetchAlerts: (coordinates) => fetchAlertReport(http, endpoints, roundCoordinates(coordinates)),
    searchCities: async (query, signal) =>
      parseCitySearch(
        await http.fetchJson(endpoints.geocoding, { name: query, count: 10, language: 'en' }, signal),
      ),
  };
}
