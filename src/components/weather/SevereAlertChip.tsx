import type { ReactNode } from 'react';

import { ALERT_COLORS } from './weatherColors';
import { useForecast } from '../../hooks/weather/useForecast';
import { useSevereAlertSummary } from '../../hooks/weather/useForecastSelectors';
import { useMainCity } from '../../hooks/weather/useWeatherLocation';
import type { WeatherCache } from '../../lib/weather/weatherCache';
import { Chip } from '../Chip';
import { Text } from '../Text';

function AlertSummaryChip({ forecast }: { forecast: WeatherCache }): ReactNode {
  const summary = useSevereAlertSummary(forecast);
  return summary ? (
    <Chip icon="alert" iconTint={ALERT_COLORS.severe}>
      <Text weight="medium" numberOfLines={2}>
        {summary}
      </Text>
    </Chip>
  ) : null;
}

/** The most severe alert at the profile's main location. Renders nothing without a severe alert. */
export function SevereAlertChip(): ReactNode {
  const state = useForecast(useMainCity());
  return state.status === 'ready' ? <AlertSummaryChip forecast={state.forecast} /> : null;
}
