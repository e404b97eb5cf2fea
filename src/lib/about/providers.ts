export interface DataCredit {
  label: string;
  url: string;
}

export const DATA_CREDITS: DataCredit[] = [
  { label: 'Weather by Open-Meteo.com (CC BY 4.0)', url: 'https://open-meteo.com/' },
  { label: 'Air quality by Copernicus (CAMS)', url: 'https://atmosphere.copernicus.eu/' },
  { label: 'US alerts by the National Weather Service', url: 'https://www.weather.gov/' },
  { label: 'Canadian alerts by Environment and Climate Change Canada', url: 'https://weather.gc.ca/' },
  { label: 'German alerts by Deutscher Wetterdienst, through Bright Sky', url: 'https://brightsky.dev/' },
  { label: 'Places by GeoNames (CC BY 4.0)', url: 'https://www.geonames.org/' },
  {
    label: 'Recipes from the Wikibooks Cookbook (CC BY-SA 4.0)',
    url: 'https://en.wikibooks.org/wiki/Cookbook',
  },
  { label: 'Recipes and photos from TheMealDB', url: 'https://www.themealdb.com/' },
];

export interface DataRecipient {
  name: string;
  /** What it receives, in words for users. */
  disclosure: string;
  /** The hosts that the app's own HTTP client calls. Empty for a service of the operating system. */
  hosts: string[];
}

/** Everything that leaves the device. The privacy page shows this list. */
export const DATA_RECIPIENTS: DataRecipient[] = [
  {
    name: 'Open-Meteo',
    disclosure:
      'The position of each place whose weather you show, rounded to about 1 km, and the city names you search for.',
    hosts: ['api.open-meteo.com', 'air-quality-api.open-meteo.com', 'geocoding-api.open-meteo.com'],
  },
  {
    name: 'National Weather Service, Environment Canada and Bright Sky',
    disclosure:
      'To check for alerts, the position of a place in or near the US, Canada or Germany, rounded to about 1 km.',
    hosts: ['api.weather.gov', 'api.weather.gc.ca', 'api.brightsky.dev'],
  },
  {
    name: 'Wikibooks and TheMealDB',
    disclosure: 'The words and categories you search recipes for, and which recipes and photos to load.',
    hosts: ['en.wikibooks.org', 'upload.wikimedia.org', 'thumb.wikimedia.org', 'www.themealdb.com'],
  },
  {
    name: 'Your device’s maps service',
    disclosure:
      'The address of your next event, and on an iPad or iPhone your position, to work out when to leave. Only if you allow both calendar and location.',
    hosts: [],
  },
  {
    name: 'Apple Music',
    disclosure:
      'What you browse, search for and play, under the Apple Account on this device. Only if you allow music.',
    hosts: [],
  },
];
