import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AlertBanner } from './AlertBanner';
import { CurrentSummary } from './CurrentSummary';
import { CurrentTiles } from './CurrentTiles';
import { DailyCard } from './DailyCard';
import { ForecastFallback } from './ForecastFallback';
import { LocationPicker } from './LocationPicker';
import { NextHoursCard } from './NextHoursCard';
import { Sky } from './Sky';
import { PageFrame } from '../../components/PageFrame';
import { ProviderCredit } from '../../components/weather/ProviderCredit';
import { useForecast } from '../../hooks/weather/useForecast';
import { useSelectedCity } from '../../hooks/weather/useWeatherLocation';
import { getLocationKey } from '../../lib/cities/city';
import type { CityConfig } from '../../lib/weather/locations';
import type { WeatherCache } from '../../lib/weather/weatherCache';
import { useScreenLayout } from '../../theme/useScreenLayout';

const MIN_TWO_COLUMN_WIDTH = 700;
const MIN_SIDE_COLUMN_WIDTH = 320;

/** The end of a one-column page: side by side on a tablet, and stacked on a phone. */
function DaysAndTiles({ city, forecast }: CityConfig & { forecast: WeatherCache }): ReactNode {
  const { pageSize, gap } = useScreenLayout();
  const isSideBySide = pageSize.width >= MIN_TWO_COLUMN_WIDTH;
  const width = isSideBySide ? (pageSize.width - gap) / 2 : pageSize.width;
  return (
    <View style={{ flexDirection: isSideBySide ? 'row' : 'column', gap }}>
      <View style={{ width }}>
        <DailyCard city={city} forecast={forecast} width={width} />
      </View>
      <View style={{ width }}>
        <CurrentTiles forecast={forecast} />
        <ProviderCredit />
      </View>
    </View>
  );
}

export function WeatherPage(): ReactNode {
  const city = useSelectedCity();
  const state = useForecast(city);
  const { isLandscape, pageSize, gap } = useScreenLayout();

  const isReady = state.status === 'ready';
  const hasSideColumn = isReady && isLandscape && pageSize.width >= MIN_TWO_COLUMN_WIDTH;
  const sideWidth = Math.max(MIN_SIDE_COLUMN_WIDTH, pageSize.width * 0.32);
  const mainWidth = hasSideColumn ? pageSize.width - sideWidth - gap : pageSize.width;

  return (
    <PageFrame title="Weather" background={isReady ? <Sky forecast={state.forecast} /> : null}>
      <View style={[styles.columns, { gap }]}>
        <View style={{ width: mainWidth, gap }}>
          <LocationPicker selectedCity={city} />
          {isReady ? (
            <ScrollView
              key={getLocationKey(city)}
              showsVerticalScrollIndicator={false}
              contentContainerStyle={[styles.content, { gap }]}
            >
              <CurrentSummary forecast={state.forecast} isStale={state.isStale} width={mainWidth} />
              <AlertBanner city={city} forecast={state.forecast} isStale={state.isStale} />
              <NextHoursCard forecast={state.forecast} isStale={state.isStale} />
              {hasSideColumn ? (
                <CurrentTiles forecast={state.forecast} />
              ) : (
                <DaysAndTiles city={city} forecast={state.forecast} />
              )}
            </ScrollView>
          ) : (
            <ForecastFallback state={state} isCurrentLocation={city === null} />
          )}
        </View>
        {hasSideColumn ? (
          <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
            <DailyCard city={city} forecast={state.forecast} width={sideWidth} />
            <ProviderCredit />
          </ScrollView>
        ) : null}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1 },
});
