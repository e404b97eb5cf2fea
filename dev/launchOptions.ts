import { z } from 'zod';

import { SCENARIO_NAMES } from './scenarios';
import { MAX_FONT_SCALE, MIN_FONT_SCALE, THEME_IDS } from '../src/lib/appearance/appearance';

const launchOptionsSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES).catch('household'),
  controlPanel: z.enum(['on', 'off']).catch('on'),
  theme: z.enum(THEME_IDS).catch('midnight'),
  fontScale: z.coerce.number().min(MIN_FONT_SCALE).max(MAX_FONT_SCALE).catch(1),
  locale: z.enum(['en-GB', 'en-US']).catch('en-GB'),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

/** Reads the link parameters of `url`. A missing or invalid parameter takes its default. */
export function parseLaunchOptions(url: string | null): LaunchOptions {
  return launchOptionsSchema.parse(url ? Object.fromEntries(new URL(url).searchParams) : {});
}
