import { z } from 'zod';

import { weatherAlertSchema } from '../../lib/weather/alerts';

/** Yields an empty string for a missing value. */
export const textSchema = z
  .string()
  .nullish()
  .transform((text) => text?.trim() ?? '');

export const keywordSchema = textSchema.transform((text) => text.toLowerCase());

export const titleSchema = textSchema.transform((text) =>
  text ? text.charAt(0).toUpperCase() + text.slice(1) : 'Weather alert',
);

export const severitySchema = keywordSchema.transform(
  (keyword) => weatherAlertSchema.shape.severity.safeParse(keyword).data ?? 'unknown',
);

/** Yields epoch milliseconds, or null for a missing value. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .nullish()
  .transform((text) => (text ? Date.parse(text) : null));
