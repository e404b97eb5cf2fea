import { z } from 'zod';

import { getTimeOfDay } from '../time/timeOfDay';

const AWAKE_BRIGHTNESS = 0.3;
const MAX_OVERLAY_OPACITY = 0.5;

/** The user's own brightness. It is stored only while the app overrides it. */
export const userBrightnessSchema = z.object({ level: z.number() });

/** The window includes `dimStart`, excludes `dimEnd` and may cross midnight. Equal times make it empty. */
export function isWithinDimWindow(settings: { dimStart: string; dimEnd: string }, now: Date): boolean {
  const { dimStart, dimEnd } = settings;
  const time = getTimeOfDay(now);
  return dimStart <= dimEnd ? time >= dimStart && time < dimEnd : time >= dimStart || time < dimEnd;
}

export function getBrightnessLimit(dimLevel: number, isDimmed: boolean): number {
  return isDimmed ? dimLevel : Math.max(dimLevel, AWAKE_BRIGHTNESS);
}

export function getOverlayOpacity(dimLevel: number): number {
  return (1 - dimLevel) * MAX_OVERLAY_OPACITY;
}
