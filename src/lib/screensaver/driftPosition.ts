import type { Point, Size } from '../geometry';
import { MINUTE_MS } from '../time/durations';

// Increments of the R2 low-discrepancy sequence, which covers a rectangle evenly without repeating.
const X_INCREMENT = 0.7548776662;
const Y_INCREMENT = 0.569840291;

/** Returns the position of `content` inside `bounds` for the minute of `now`. */
export function getDriftPosition(now: Date, content: Size, bounds: Size): Point {
  const minuteIndex = Math.floor(now.getTime() / MINUTE_MS);
  return {
    x: Math.floor(((minuteIndex * X_INCREMENT) % 1) * Math.max(0, bounds.width - content.width)),
    y: Math.floor(((minuteIndex * Y_INCREMENT) % 1) * Math.max(0, bounds.height - content.height)),
  };
}
