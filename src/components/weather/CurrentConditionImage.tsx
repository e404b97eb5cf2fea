import type { ReactNode } from 'react';

import { ConditionImage } from './ConditionImage';
import { useIsDay } from '../../hooks/weather/useForecastSelectors';
import type { Forecast } from '../../lib/weather/forecast';

export function CurrentConditionImage({ forecast, size }: { forecast: Forecast; size: number }): ReactNode {
  const isDay = useIsDay(forecast);
  return <ConditionImage weatherCode={forecast.current.weatherCode} isDay={isDay} size={size} />;
}
