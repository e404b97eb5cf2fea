import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day on which no time zone changes its offset, so every wall-clock time exists. */
const REFERENCE_DAY = '2001-01-10';

/** Converts "HH:mm" to a local date that carries that time, for pickers and formatters. */
export function parseTimeOfDay(timeOfDay: string): Date {
  return parseISO(`${REFERENCE_DAY}T${timeOfDay}`);
}

export function getTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}
