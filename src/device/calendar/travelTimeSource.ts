import { geocodeAsync } from 'expo-location';

import { mapKitBridge, type MapKitBridgeModule } from '../../../modules/map-kit-bridge';
import { approximateTravelSec } from '../../lib/calendar/leaveTime';
import type { TravelTimeSource } from '../../services/calendar';
import { applyTimeout } from '../../services/timeout';

function createMapKitTravelTime(bridge: MapKitBridgeModule): TravelTimeSource {
  return {
    isApproximate: false,
    estimateDuration: ({ origin, destination, mode, arrivalTime }) =>
      applyTimeout(bridge.estimateTravelTime(origin.lat, origin.lon, destination, mode, arrivalTime)),
  };
}

const geocodedTravelTime: TravelTimeSource = {
  isApproximate: true,
  estimateDuration: async ({ origin, destination, mode }) => {
    const [match] = await applyTimeout(geocodeAsync(destination));
    return match ? approximateTravelSec(origin, { lat: match.latitude, lon: match.longitude }, mode) : null;
  },
};

export function createTravelTimeSource(bridge: MapKitBridgeModule | null = mapKitBridge): TravelTimeSource {
  return bridge ? createMapKitTravelTime(bridge) : geocodedTravelTime;
}
