import { Accuracy, getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import type { Coordinates } from '../lib/cities/city';
import { HOUR_MS } from '../lib/time/durations';
import { applyTimeout } from '../services/timeout';
import type { LocationSource } from '../services/weather';

async function readCoordinates(): Promise<Coordinates> {
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: HOUR_MS })) ??
    // Android's settings dialog would otherwise appear on an unattended display at each refresh.
    (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
  return { lat: coords.latitude, lon: coords.longitude };
}

export const deviceLocation: LocationSource = { getCoordinates: () => applyTimeout(readCoordinates()) };
