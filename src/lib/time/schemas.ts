import { z } from 'zod';

/** An instant, as written by `Date.prototype.toISOString`. */
export const instantSchema = z.iso.datetime();

/** A wall-clock time, "HH:mm". */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
