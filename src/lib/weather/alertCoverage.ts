import type { Coordinates } from '../cities/city';

const ALERT_PROVIDER_IDS = ['nws', 'eccc', 'brightSky'] as const;

export type AlertProviderId = (typeof ALERT_PROVIDER_IDS)[number];

type BoundingBox = [south: number, north: number, west: number, east: number];

const COVERAGE: Record<AlertProviderId, Record<string, BoundingBox>> = {
  nws: {
    contiguousStates: [24, 49.5, -125, -66.8],
    alaska: [51, 71.6, -180, -129.9],
    westernAleutians: [51, 54, 172, 180],
    hawaii: [18.5, 22.5, -160.6, -154.5],
    puertoRicoAndVirginIslands: [17.5, 18.6, -68, -64.5],
    marianas: [13, 21, 144.5, 146.2],
    americanSamoa: [-14.6, -11, -171.2, -168],
  },
  // ECCC answers "no alerts" outside Canada, so its boxes must exclude Greenland and Saint Pierre.
  eccc: {
    west: [48.2, 84, -141.1, -95],
    centre: [41.6, 84, -95, -74],
    east: [43.3, 75, -74, -61],
    ellesmere: [82, 84, -74, -61],
    gulf: [43.8, 61, -61, -56.5],
    newfoundland: [47.2, 56, -56.5, -52.5],
    southernNewfoundland: [46.5, 47.2, -56.05, -52.5],
  },
  brightSky: { germany: [47.2, 55.1, 5.8, 15.1] },
};

/** Returns every provider that may cover the coordinates. Near a border there is more than one. */
export function selectAlertProviders({ lat, lon }: Coordinates): AlertProviderId[] {
  return ALERT_PROVIDER_IDS.filter((providerId) =>
    Object.values(COVERAGE[providerId]).some(
      ([south, north, west, east]) => lat >= south && lat <= north && lon >= west && lon <= east,
    ),
  );
}
