import type { CitySearchResult, Coordinates } from '../lib/cities/city';
import type { AirQuality } from '../lib/weather/airQuality';
import type { AlertReport } from '../lib/weather/alerts';
import type { Forecast } from '../lib/weather/forecast';

/** A function that fails rejects with a `ServiceError`. */
export interface WeatherSource {
  fetchForecast: (coordinates: Coordinates) => Promise<Forecast>;
  fetchAirQuality: (coordinates: Coordinates) => Promise<AirQuality>;
  /** Never rejects: the report's status says whether a provider failed. */
  fetchAlerts: (coordinates: Coordinates) => Promise<AlertReport>;
  searchCities: (query: string, signal: AbortSignal) => Promise<CitySearchResult[]>;
}

export interface LocationSource {
  getCoordinates: () => Promise<Coordinates>;
}
