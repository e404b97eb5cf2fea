type AqiScaleId = 'us' | 'european';

/** The current index on each scale. */
export type AirQuality = Record<AqiScaleId, number | null>;

interface AqiCategory {
  minimumIndex: number;
  label: string;
  color: string;
}

export interface AqiScale {
  id: AqiScaleId;
  name: string;
  categories: [AqiCategory, ...AqiCategory[]];
}

const US_SCALE: AqiScale = {
  id: 'us',
  name: 'US AQI',
  categories: [
    { minimumIndex: 0, label: 'Good', color: '#4CD273' },
    { minimumIndex: 51, label: 'Moderate', color: '#F2D43F' },
    { minimumIndex: 101, label: 'Unhealthy for sensitive groups', color: '#FF9A3D' },
    { minimumIndex: 151, label: 'Unhealthy', color: '#FF5A52' },
    { minimumIndex: 201, label: 'Very unhealthy', color: '#B873D6' },
    { minimumIndex: 301, label: 'Hazardous', color: '#C2416B' },
  ],
};

const EUROPEAN_SCALE: AqiScale = {
  id: 'european',
  name: 'European AQI',
  categories: [
    { minimumIndex: 0, label: 'Good', color: '#4ADFD5' },
    { minimumIndex: 21, label: 'Fair', color: '#50CCAA' },
    { minimumIndex: 41, label: 'Moderate', color: '#F2D43F' },
    { minimumIndex: 61, label: 'Poor', color: '#FF5A52' },
    { minimumIndex: 81, label: 'Very poor', color: '#C2416B' },
    { minimumIndex: 101, label: 'Extremely poor', color: '#B873D6' },
  ],
};

const EUROPEAN_ZONE_PATTERN =
  /^(Europe\/|Arctic\/|Atlantic\/(Azores|Canary|Faroe|Madeira|Reykjavik)|Asia\/(Famagusta|Nicosia)|Africa\/Ceuta)/;

/** Returns the European scale for a location in Europe, and the US scale for any other. */
export function getAqiScale(timeZone: string): AqiScale {
  return EUROPEAN_ZONE_PATTERN.test(timeZone) ? EUROPEAN_SCALE : US_SCALE;
}

export function getAqiCategory(aqi: number, { categories }: AqiScale): AqiCategory {
  return categories.findLast(({ minimumIndex }) => aqi >= minimumIndex) ?? categories[0];
}
