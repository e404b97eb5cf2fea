import { getSkyGradient, type Gradient } from './skyGradients';
import { useTimeSelector } from '../../hooks/time/useNow';
import { useIsDay } from '../../hooks/weather/useForecastSelectors';
import { isTwilight } from '../../lib/weather/daylight';
import type { Forecast } from '../../lib/weather/forecast';

export function useSkyGradient(forecast: Forecast): Gradient {
  const sunPhase = useIsDay(forecast) ? 'day' : 'night';
  const phase = useTimeSelector((now) => (isTwilight(forecast, now.getTime()) ? 'twilight' : sunPhase));
  return getSkyGradient(forecast.current.weatherCode, phase);
}
