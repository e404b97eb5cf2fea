import type { CitySearchResult, Coordinates } from '../lib/cities/city';
import type { Forecast } from '../lib/weather/forecast';

/** Every function rejects with a `ServiceError`. */
export interface WeatherSource {
  fetchForecast: (coordinates: Coordinates) => Promise<Forecast>;
  searchCities: (query: string, signal: AbortSignal) => Promise<CitySearchResult[]>;
}

export interface LocationSource {
  getCoordinates: () => Promise<Coordinates>;
}
