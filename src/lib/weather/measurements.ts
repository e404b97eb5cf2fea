import type { Units } from '../settings/screenSettings';
import { formatTemperature } from '../temperature';
import { formatPercentage } from '../text';
import type { DailyReading } from './forecast';

export const KM_PER_MILE = 1.609344;
export const MM_PER_INCH = 25.4;
export const MISSING_VALUE = '–';

const COMPASS_POINTS = [
  'North',
  'North-east',
  'East',
  'South-east',
  'South',
  'South-west',
  'West',
  'North-west',
];

const UV_CATEGORIES = [
  { minimumIndex: 11, label: 'Extreme' },
  { minimumIndex: 8, label: 'Very high' },
  { minimumIndex: 6, label: 'High' },
  { minimumIndex: 3, label: 'Moderate' },
];

/** A measurement as a tile shows it. */
export interface Reading {
  value: string;
  unit?: string;
  detail: string;
}

export const MISSING_READING: Reading = { value: MISSING_VALUE, detail: 'No reading' };

export function formatHighAndLow({ highC, lowC }: DailyReading, units: Units): string {
  return `H ${formatTemperature(highC, units)} L ${formatTemperature(lowC, units)}`;
}

/** Returns null for a probability under 20%, which lists omit. */
export function formatNotableChance(percent: number | null): string | null {
  return percent !== null && percent >= 20 ? formatPercentage(percent / 100) : null;
}

export function describeWind(
  { windSpeedKmh, windDirectionDeg }: Pick<DailyReading, 'windSpeedKmh' | 'windDirectionDeg'>,
  units: Units,
): Reading {
  if (windSpeedKmh === null) return MISSING_READING;
  const isImperial = units === 'imperial';
  const direction = windDirectionDeg === null ? null : COMPASS_POINTS[Math.round(windDirectionDeg / 45) % 8];
  return {
    value: String(Math.round(isImperial ? windSpeedKmh / KM_PER_MILE : windSpeedKmh)),
    unit: isImperial ? 'mph' : 'km/h',
    detail: direction ?? '',
  };
}

export function describeUvIndex(uvIndex: number | null): Reading {
  if (uvIndex === null) return MISSING_READING;
  const index = Math.round(uvIndex);
  return {
    value: String(index),
    detail: UV_CATEGORIES.find(({ minimumIndex }) => index >= minimumIndex)?.label ?? 'Low',
  };
}

export function describeHumidity(percent: number | null): Reading {
  if (percent === null) return MISSING_READING;
  const value = formatPercentage(percent / 100);
  if (percent < 30) return { value, detail: 'Low' };
  return { value, detail: percent > 70 ? 'High' : 'Moderate' };
}

export function describePrecipitation(
  { precipitationProbability, precipitationMm }: DailyReading,
  units: Units,
): Reading {
  const value =
    precipitationProbability === null ? MISSING_VALUE : formatPercentage(precipitationProbability / 100);
  if (precipitationMm === null) return { value, detail: '' };
  const amount =
    units === 'imperial'
      ? `${Number((precipitationMm / MM_PER_INCH).toFixed(2))} in`
      : `${Number(precipitationMm.toFixed(1))} mm`;
  return { value, detail: `Total ${amount}` };
}
