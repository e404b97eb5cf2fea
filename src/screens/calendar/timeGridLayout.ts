import type { DayEntry } from '../../lib/calendar/dayEntries';

const HOURS_PER_DAY = 24;
const DEFAULT_HOURS: HourRange = { start: 7, end: 20 };
const MAX_LANE_COUNT = 2;

/** Wall-clock hours of one day, from 0 to 24. */
export interface HourRange {
  start: number;
  end: number;
}

export interface TimeGridBlock extends HourRange {
  entry: DayEntry;
  laneIndex: number;
  laneCount: number;
}

export function getHourOfDay(instant: Date | number): number {
  const date = new Date(instant);
  return date.getHours() + date.getMinutes() / 60;
}

function listTimedRanges(entries: readonly DayEntry[]): (HourRange & { entry: DayEntry })[] {
  return entries.flatMap((entry) => {
    const { timing } = entry.event;
    if (timing.isAllDay) return [];
    const start = entry.dayNumber === 1 ? getHourOfDay(timing.start) : 0;
    const end = getHourOfDay(timing.end);
    const reachesMidnight = entry.dayNumber < entry.dayCount || (end === 0 && timing.end > timing.start);
    return { entry, start, end: reachesMidnight ? HOURS_PER_DAY : Math.max(start, end) };
  });
}

/** Returns whole hours that cover the daytime and every timed entry. */
export function getVisibleHours(entries: readonly DayEntry[]): HourRange {
  const ranges = [DEFAULT_HOURS, ...listTimedRanges(entries)];
  return {
    start: Math.floor(Math.min(...ranges.map(({ start }) => start))),
    end: Math.ceil(Math.max(...ranges.map(({ end }) => end))),
  };
}

function hasOverlap(first: HourRange, second: HourRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/**
 * Places one day's timed `entries` inside `hours`, each at least `minDuration` hours long. Overlapping entries
 * take separate lanes, and an entry with no free lane is omitted.
 */
export function layOutBlocks(
  entries: readonly DayEntry[],
  hours: HourRange,
  minDuration: number,
): TimeGridBlock[] {
  const blocks: TimeGridBlock[] = [];
  for (const { entry, ...eventRange } of listTimedRanges(entries)) {
    const start = Math.min(eventRange.start, hours.end - minDuration);
    const range = { start, end: Math.max(eventRange.end, start + minDuration) };
    const overlappingBlocks = blocks.filter((block) => hasOverlap(block, range));
    const laneIndex = [...Array(MAX_LANE_COUNT).keys()].find((index) =>
      overlappingBlocks.every((block) => block.laneIndex !== index),
    );
    if (laneIndex === undefined) continue;
    for (const block of overlappingBlocks) block.laneCount = MAX_LANE_COUNT;
    blocks.push({ ...range, entry, laneIndex, laneCount: overlappingBlocks.length > 0 ? MAX_LANE_COUNT : 1 });
  }
  return blocks;
}
