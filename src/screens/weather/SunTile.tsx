import type { ReactNode } from 'react';

import { ReadingTile } from './ReadingTile';
import { useLocale } from '../../hooks/settings/useLocale';
import { convertToTimeZone, formatShortTime, getClockParts, type TimeFormat } from '../../lib/time/format';
import type { DailyReading } from '../../lib/weather/forecast';
import { MISSING_READING, type Reading } from '../../lib/weather/measurements';

function describeSunset(
  { sunrise, sunset, polarPeriod }: DailyReading,
  timeZone: string,
  format: TimeFormat,
): Reading {
  if (polarPeriod)
    return { value: 'None', detail: polarPeriod === 'day' ? 'Sun up all day' : 'Sun down all day' };
  if (sunrise === null || sunset === null) return MISSING_READING;
  const { hours, minutes, period } = getClockParts(convertToTimeZone(sunset, timeZone), format);
  return {
    value: `${hours}:${minutes}`,
    unit: period ?? undefined,
    detail: `Sunrise ${formatShortTime(convertToTimeZone(sunrise, timeZone), format)}`,
  };
}

export function SunTile({ day, timeZone }: { day: DailyReading; timeZone: string }): ReactNode {
  const locale = useLocale();
  return <ReadingTile icon="weather-sunset" title="Sunset" {...describeSunset(day, timeZone, locale)} />;
}
