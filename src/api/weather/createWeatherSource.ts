import { roundCoordinates } from '../../lib/cities/city';
import type { WeatherSource } from '../../services/weather';
import type { HttpClient } from '../httpClient';
import { parseCitySearch } from './parseCitySearch';
import { parseForecast } from './parseForecast';

export const WEATHER_ENDPOINTS = {
  forecast: 'https://api.open-meteo.com/v1/forecast',
  geocoding: 'https://geocoding-api.open-meteo.com/v1/search',
};

export type WeatherEndpoints = typeof WEATHER_ENDPOINTS;

const FORECAST_PARAMETERS = {
  timezone: 'auto',
  current: 'temperature_2m,weather_code,is_day',
  hourly: 'temperature_2m,weather_code,is_day,precipitation_probability',
  daily: 'weather_code,temperature_2m_max,temperature_2m_min',
  // A 6-hour-old cache must still cover 24 hours and 10 days.
  forecast_days: 11,
  forecast_hours: 36,
  past_hours: 1,
};

export function createWeatherSource(
  http: HttpClient,
  endpoints: WeatherEndpoints = WEATHER_ENDPOINTS,
): WeatherSource {
  return {
    fetchForecast: async (coordinates) => {
      const { lat, lon } = roundCoordinates(coordinates);
      return parseForecast(
        await http.fetchJson(endpoints.forecast, { latitude: lat, longitude: lon, ...FORECAST_PARAMETERS }),
      );
    },
    searchCities: async (query, signal) =>
      parseCitySearch(
        await http.fetchJson(endpoints.geocoding, { name: query, count: 10, language: 'en' }, signal),
      ),
  };
}
