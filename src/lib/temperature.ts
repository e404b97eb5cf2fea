import type { Units } from './settings/screenSettings';

export function convertTemperature(temperatureC: number, units: Units): number {
  return units === 'imperial' ? temperatureC * 1.8 + 32 : temperatureC;
}

/** Returns whole degrees, or a dash for a missing value. */
export function formatTemperature(temperatureC: number | null, units: Units): string {
  return temperatureC === null ? '–' : `${Math.round(convertTemperature(temperatureC, units))}°`;
}
