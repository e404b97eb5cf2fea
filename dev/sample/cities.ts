import type { City, CitySearchResult } from '../../src/lib/cities/city';

export const BRISTOL: City = { name: 'Bristol', lat: 51.45523, lon: -2.59665, timeZone: 'Europe/London' };
export const LISBON: City = { name: 'Lisbon', lat: 38.72509, lon: -9.1498, timeZone: 'Europe/Lisbon' };
export const TOKYO: City = { name: 'Tokyo', lat: 35.6895, lon: 139.69171, timeZone: 'Asia/Tokyo' };

const CITIES_WITH_REGIONS: [City, string][] = [
  [BRISTOL, 'England, United Kingdom'],
  [LISBON, 'Portugal'],
  [TOKYO, 'Japan'],
  [{ name: 'Auckland', lat: -36.85, lon: 174.76, timeZone: 'Pacific/Auckland' }, 'New Zealand'],
  [{ name: 'Berlin', lat: 52.52, lon: 13.41, timeZone: 'Europe/Berlin' }, 'Germany'],
  [{ name: 'Brisbane', lat: -27.47, lon: 153.03, timeZone: 'Australia/Brisbane' }, 'Queensland, Australia'],
  [{ name: 'Bristol', lat: 36.6, lon: -82.19, timeZone: 'America/New_York' }, 'Tennessee, United States'],
  [{ name: 'Kathmandu', lat: 27.7, lon: 85.32, timeZone: 'Asia/Kathmandu' }, 'Nepal'],
  [{ name: 'Kolkata', lat: 22.56, lon: 88.36, timeZone: 'Asia/Kolkata' }, 'West Bengal, India'],
  [{ name: 'London', lat: 51.51, lon: -0.13, timeZone: 'Europe/London' }, 'England, United Kingdom'],
  [
    { name: 'Los Angeles', lat: 34.05, lon: -118.24, timeZone: 'America/Los_Angeles' },
    'California, United States',
  ],
  [{ name: 'Nairobi', lat: -1.28, lon: 36.82, timeZone: 'Africa/Nairobi' }, 'Kenya'],
  [{ name: 'New York', lat: 40.71, lon: -74.01, timeZone: 'America/New_York' }, 'New York, United States'],
  [{ name: 'Paris', lat: 48.85, lon: 2.35, timeZone: 'Europe/Paris' }, 'Île-de-France, France'],
  [{ name: 'Reykjavík', lat: 64.14, lon: -21.9, timeZone: 'Atlantic/Reykjavik' }, 'Iceland'],
  [{ name: 'São Paulo', lat: -23.55, lon: -46.64, timeZone: 'America/Sao_Paulo' }, 'Brazil'],
  [{ name: 'Sydney', lat: -33.87, lon: 151.21, timeZone: 'Australia/Sydney' }, 'New South Wales, Australia'],
  [{ name: 'Toronto', lat: 43.7, lon: -79.42, timeZone: 'America/Toronto' }, 'Ontario, Canada'],
];

export const SAMPLE_CITY_RESULTS: CitySearchResult[] = CITIES_WITH_REGIONS.map(([city, region], index) => ({
  id: String(index),
  city,
  region,
}));
