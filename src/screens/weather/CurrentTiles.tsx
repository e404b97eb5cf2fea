import type { ReactNode } from 'react';

import { ReadingTile, TileRow } from './ReadingTile';
import { SunTile } from './SunTile';
import { AqiMeter } from '../../components/weather/AqiMeter';
import { useLocale } from '../../hooks/settings/useLocale';
import { useLocalDate } from '../../hooks/weather/useForecastSelectors';
import { getAqiScale } from '../../lib/weather/airQuality';
import { selectDaysFrom } from '../../lib/weather/forecastSelectors';
import {
  describeHumidity,
  describeUvIndex,
  describeWind,
  MISSING_VALUE,
} from '../../lib/weather/measurements';
import { describeAirQuality, type WeatherCache } from '../../lib/weather/weatherCache';

export function CurrentTiles({ forecast }: { forecast: WeatherCache }): ReactNode {
  const { units } = useLocale();
  const [today] = selectDaysFrom(forecast, useLocalDate(forecast));
  const { current, aqi, timeZone } = forecast;
  const scale = getAqiScale(timeZone);

  return (
    <TileRow>
      <ReadingTile
        icon="leaf"
        title="Air quality"
        value={String(aqi ?? MISSING_VALUE)}
        detail={`${describeAirQuality(forecast)}\n${scale.name}`}
        meter={<AqiMeter aqi={aqi} scale={scale} />}
      />
      <ReadingTile icon="weather-windy" title="Wind" {...describeWind(current, units)} />
      <ReadingTile icon="water-percent" title="Humidity" {...describeHumidity(current.humidityPercent)} />
      <ReadingTile icon="white-balance-sunny" title="UV index" {...describeUvIndex(current.uvIndex)} />
      {today ? <SunTile day={today} timeZone={timeZone} /> : null}
    </TileRow>
  );
}
