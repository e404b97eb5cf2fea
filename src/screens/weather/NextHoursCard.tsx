import type { ReactNode } from 'react';

import { HourStrip } from './HourStrip';
import { SkyCard } from './SkyCard';
import { useTimeSelector } from '../../hooks/time/useNow';
import type { AvailableForecast } from '../../hooks/weather/useForecast';
import { useIsDay } from '../../hooks/weather/useForecastSelectors';
import { selectUpcomingHours } from '../../lib/weather/forecastSelectors';

const HOUR_COUNT = 24;

export function NextHoursCard({ forecast, isStale }: AvailableForecast): ReactNode {
  const { hourly, current, timeZone } = forecast;
  const isDay = useIsDay(forecast);
  const startIndex = useTimeSelector((now) => hourly.length - selectUpcomingHours(forecast, now).length);
  // "Now" repeats the current conditions. Once those are stale, the hour's own forecast is the better estimate.
  const hours = hourly
    .slice(startIndex, startIndex + HOUR_COUNT)
    .map((hour, index) =>
      index === 0 && !isStale
        ? { ...hour, temperatureC: current.temperatureC, weatherCode: current.weatherCode, isDay }
        : hour,
    );

  return (
    <SkyCard icon="clock-outline" title="Next 24 hours">
      <HourStrip hours={hours} timeZone={timeZone} startsNow={!isStale} />
    </SkyCard>
  );
}
