import { getPosition } from 'suncalc';

import { describeDuration } from './clockFormat';
import type { City } from '../cities/city';
import { convertToTimeZone, formatRelativeDay, type TimeFormat } from '../time/format';

export interface CityTime {
  localTime: Date;
  isDaytime: boolean;
  /** The city's calendar date relative to the device's, such as "Tomorrow". */
  dayText: string;
  /** The difference from the device's time zone, such as "+5 h 30 min". */
  offsetText: string;
}

export function getCityTime({ lat, lon, timeZone }: City, now: Date, format: TimeFormat): CityTime {
  const localTime = convertToTimeZone(now, timeZone);
  const calendarDate = new Date(localTime.getFullYear(), localTime.getMonth(), localTime.getDate(), 12);
  const offsetMin = now.getTimezoneOffset() - localTime.getTimezoneOffset();
  return {
    localTime,
    isDaytime: getPosition(now, lat, lon).altitude > 0,
    dayText: formatRelativeDay(calendarDate, now, format),
    offsetText:
      offsetMin === 0
        ? 'same time'
        : `${offsetMin > 0 ? '+' : '−'}${describeDuration(Math.abs(offsetMin) * 60)}`,
  };
}
