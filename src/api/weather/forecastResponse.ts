import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';

import { ServiceError } from '../../lib/serviceError';
import { KM_PER_MILE, MM_PER_INCH } from '../../lib/weather/measurements';

/** Epoch seconds, or a local label without an offset. */
const timeSchema = z.union([z.number(), z.iso.datetime({ local: true }), z.iso.date()]);
const cellSchema = timeSchema.nullable();
const tableSchema = z.object({ time: z.array(timeSchema) }).catchall(z.array(cellSchema).nullish());
const unitsSchema = z.record(z.string(), z.string()).default({});

export const forecastResponseSchema = z.object({
  timezone: z.string().refine((name) => !Number.isNaN(tzOffset(name, new Date(0))), 'Unknown time zone'),
  utc_offset_seconds: z.number(),
  current: z.record(z.string(), cellSchema).default({}),
  current_units: unitsSchema,
  hourly: tableSchema,
  hourly_units: unitsSchema,
  daily: tableSchema.default({ time: [] }),
  daily_units: unitsSchema,
});

export type ResponseTime = z.infer<typeof timeSchema>;

const METRIC_FACTORS: Record<string, number> = {
  '': 1,
  '%': 1,
  '°': 1,
  '°C': 1,
  'wmo code': 1,
  mm: 1,
  inch: MM_PER_INCH,
  'km/h': 1,
  'm/s': 3.6,
  'mp/h': KM_PER_MILE,
  mph: KM_PER_MILE,
  kn: 1.852,
};

/** Converts `value` from its declared `unit` to °C, km/h or mm. An undeclared unit is the provider's metric default. */
export function readMetricValue(name: string, value: ResponseTime | null = null, unit = ''): number | null {
  if (value === null) return null;
  if (typeof value !== 'number')
    throw new ServiceError('invalidResponse', `${name} must be a number, received ${value}`);
  if (unit === '°F') return (value - 32) / 1.8;
  const factor = METRIC_FACTORS[unit];
  if (factor === undefined) throw new ServiceError('invalidResponse', `${name} has unknown unit ${unit}`);
  return value * factor;
}
