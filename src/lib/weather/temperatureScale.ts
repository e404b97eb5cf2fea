import { clampNumber } from '../math';

export interface TemperatureScale {
  minimumC: number;
  maximumC: number;
}

/** Returns the range of the known values in `temperaturesC`. */
export function createTemperatureScale(temperaturesC: (number | null)[]): TemperatureScale {
  const values = temperaturesC.filter((value) => value !== null);
  return { minimumC: Math.min(...values), maximumC: Math.max(...values) };
}

/** Returns the position of `temperatureC` from 0 to 1, or 0.5 on a scale without extent. */
export function getScaleFraction(temperatureC: number, { minimumC, maximumC }: TemperatureScale): number {
  return maximumC > minimumC ? clampNumber((temperatureC - minimumC) / (maximumC - minimumC), 0, 1) : 0.5;
}
