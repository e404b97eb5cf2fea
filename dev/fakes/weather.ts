import type { FakeContext } from './fakeContext';
import { foldText } from '../../src/lib/text';
import type { LocationSource, WeatherSource } from '../../src/services/weather';
import { BRISTOL, SAMPLE_CITY_RESULTS } from '../sample/cities';
import { buildSampleForecast } from '../sample/forecast';
import { buildSampleAlertReport, SAMPLE_AIR_QUALITY } from '../sample/weather';

export function createFakeWeatherSource(context: FakeContext): WeatherSource {
  return {
    fetchForecast: async (coordinates) => {
      await context.simulateNetworkCall('weather');
      return buildSampleForecast(coordinates, new Date());
    },
    fetchAirQuality: async () => {
      await context.simulateNetworkCall('airQuality');
      return SAMPLE_AIR_QUALITY;
    },
    fetchAlerts: (coordinates) =>
      context.simulateNetworkCall('alerts').then(
        () => buildSampleAlertReport(coordinates, new Date()),
        () => ({ status: 'failed', alerts: [] }),
      ),
    searchCities: async (query) => {
      await context.simulateNetworkCall('weather');
      const [name = '', qualifier = ''] = query.split(',').map(foldText);
      return SAMPLE_CITY_RESULTS.filter(
        ({ city, region }) => foldText(city.name).startsWith(name) && foldText(region).includes(qualifier),
      );
    },
  };
}

export function createFakeLocationSource(context: FakeContext): LocationSource {
  return {
    getCoordinates: async () => {
      await context.simulateCall('location');
      return { lat: BRISTOL.lat, lon: BRISTOL.lon };
    },
  };
}
