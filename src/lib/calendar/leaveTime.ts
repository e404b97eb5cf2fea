import { z } from 'zod';

import type { Coordinates } from '../cities/city';
import { foldText, normalizeText } from '../text';
import type { DayEntry } from './dayEntries';
import { MINUTE_MS, SECOND_MS } from '../time/durations';

export const TRAVEL_MODE_IDS = ['drive', 'walk', 'transit'] as const;

export type TravelMode = (typeof TRAVEL_MODE_IDS)[number];

export const leaveTimeConfigSchema = z.object({ travelMode: z.enum(TRAVEL_MODE_IDS).catch('drive') });

const MARGIN_MS = 5 * MINUTE_MS;
const LINK_PATTERN = /\b(?:[a-z]+:\/\/|www\.|[\w.-]+\.[a-z]{2,}\/)\S*/gi;
const VIDEO_SERVICE_PATTERN =
  /^(?:(?:microsoft |ms )?teams|zoom|google meet|facetime|skype|webex|online|virtual|video|phone)(?: (?:meeting|call|link))?$/;

/** Returns `location` without links and names of video services. Empty if nothing is left to travel to. */
export function getDestination(location: string): string {
  return location
    .replace(LINK_PATTERN, '')
    .split(/[;\n]/)
    .map((part) => normalizeText(part).replace(/^[\s,:|()–-]+|[\s,:|(–-]+$/g, ''))
    .filter((part) => part !== '' && !VIDEO_SERVICE_PATTERN.test(foldText(part)))
    .join(', ');
}

export function isYetToStart({ event: { timing } }: DayEntry, now: Date): boolean {
  return !timing.isAllDay && timing.start > now.getTime();
}

/** Returns the start minus the journey and a 5 min margin, rounded down to the minute. */
export function getDepartureTime(start: number, durationSec: number): number {
  return Math.floor((start - durationSec * SECOND_MS - MARGIN_MS) / MINUTE_MS) * MINUTE_MS;
}

const EARTH_RADIUS_KM = 6371;
/** Typical ratio of a route's length to the straight-line distance. */
const DETOUR_FACTOR = 1.3;
const LOCAL_DISTANCE_KM = 10;
const SPEEDS_KMH: Record<TravelMode, { local: number; beyond: number }> = {
  drive: { local: 30, beyond: 80 },
  walk: { local: 4.8, beyond: 4.8 },
  transit: { local: 15, beyond: 55 },
};

function getGreatCircleDistanceKm(from: Coordinates, to: Coordinates): number {
  const radiansPerDegree = Math.PI / 180;
  const getHaversine = (degrees: number): number => Math.sin((degrees * radiansPerDegree) / 2) ** 2;
  const latitudeFactor = Math.cos(from.lat * radiansPerDegree) * Math.cos(to.lat * radiansPerDegree);
  return (
    2 *
    EARTH_RADIUS_KM *
    Math.asin(Math.sqrt(getHaversine(to.lat - from.lat) + latitudeFactor * getHaversine(to.lon - from.lon)))
  );
}

/** Approximates a journey from its distance, for a device with no routing service. */
export function approximateTravelSec(from: Coordinates, to: Coordinates, mode: TravelMode): number {
  const distanceKm = getGreatCircleDistanceKm(from, to) * DETOUR_FACTOR;
  const localKm = Math.min(distanceKm, LOCAL_DISTANCE_KM);
  return Math.round(
    (localKm / SPEEDS_KMH[mode].local + (distanceKm - localKm) / SPEEDS_KMH[mode].beyond) * 3600,
  );
}
