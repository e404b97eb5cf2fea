import { isSameName } from './matchNames';
import type { ClockTabId } from '../clock/identifiers';
import { PAGE_IDS, type PageId } from '../pages/pageIds';

export interface PageTarget {
  pageId: PageId;
  clockTabId?: ClockTabId;
}

const PAGE_TARGETS: Record<string, PageTarget> = {
  ...Object.fromEntries(PAGE_IDS.map((pageId) => [pageId, { pageId }])),
  agenda: { pageId: 'calendar' },
  reminders: { pageId: 'calendar' },
  forecast: { pageId: 'weather' },
  'weather forecast': { pageId: 'weather' },
  alarms: { pageId: 'clock', clockTabId: 'alarms' },
  stopwatch: { pageId: 'clock', clockTabId: 'stopwatch' },
  timers: { pageId: 'clock', clockTabId: 'timers' },
  'world clock': { pageId: 'clock', clockTabId: 'world' },
};

export function findPageTarget(name: string): PageTarget | undefined {
  return Object.entries(PAGE_TARGETS).find(
    ([key]) => isSameName(key, name) || isSameName(key, `${name}s`),
  )?.[1];
}
