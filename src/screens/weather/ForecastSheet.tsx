import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { StateMessage } from '../../components/StateCard';
import { StaleLabel } from '../../components/weather/StaleLabel';
import { useForecast } from '../../hooks/weather/useForecast';
import type { CityConfig } from '../../lib/weather/locations';
import type { WeatherCache } from '../../lib/weather/weatherCache';

interface ForecastSheetProps extends CityConfig {
  title: string;
  renderContent: (forecast: WeatherCache) => ReactNode;
}

/** A sheet that follows the weather of `city` for as long as it stays open. */
export function ForecastSheet({ city, title, renderContent }: ForecastSheetProps): ReactNode {
  const state = useForecast(city);
  return (
    <Sheet title={title}>
      {state.status === 'ready' && state.isStale ? (
        <View style={styles.label}>
          <StaleLabel fetchedAt={state.forecast.fetchedAt} />
        </View>
      ) : null}
      {state.status === 'ready' ? (
        renderContent(state.forecast)
      ) : (
        <StateMessage
          icon="cloud-off-outline"
          title="Weather unavailable"
          message="Sconce will keep trying."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ label: { alignItems: 'flex-start' } });
