import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayDetails } from './DayDetails';
import { ForecastSheet } from './ForecastSheet';
import { SkyCard } from './SkyCard';
import { Divider } from '../../components/RowGroup';
import { Touchable } from '../../components/Touchable';
import { DayRange } from '../../components/weather/DayRange';
import { useLocale } from '../../hooks/settings/useLocale';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { useLocalDate } from '../../hooks/weather/useForecastSelectors';
import { formatDate } from '../../lib/time/format';
import { describeDay } from '../../lib/weather/dayLabels';
import type { Forecast } from '../../lib/weather/forecast';
import { selectDaysFrom } from '../../lib/weather/forecastSelectors';
import type { CityConfig } from '../../lib/weather/locations';
import { createTemperatureScale } from '../../lib/weather/temperatureScale';
import { CARD_PADDING, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

interface DailyCardProps extends CityConfig {
  forecast: Forecast;
  width: number;
}

export function DailyCard({ city, forecast, width }: DailyCardProps): ReactNode {
  const locale = useLocale();
  const openSheet = useOpenSheet();
  const localDate = useLocalDate(forecast);
  const days = selectDaysFrom(forecast, localDate);
  const scale = createTemperatureScale(days.flatMap(({ lowC, highC }) => [lowC, highC]));

  const openDay = (date: string): void =>
    openSheet(
      <ForecastSheet
        city={city}
        title={formatDate(parseISO(date), 'full', locale)}
        renderContent={(entry) => <DayDetails forecast={entry} date={date} />}
      />,
    );

  return (
    <SkyCard icon="calendar-blank-outline" title={`${days.length} days`} style={styles.card}>
      <View style={styles.rows}>
        {days.map((day) => (
          <Touchable
            key={day.date}
            testID="forecast-day"
            aria-label={describeDay(day, locale)}
            style={styles.row}
            onPress={() => openDay(day.date)}
          >
            <Divider />
            <DayRange day={day} localDate={localDate} scale={scale} width={width - 2 * CARD_PADDING} />
          </Touchable>
        ))}
      </View>
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: SPACING.xs },
  rows: { flexGrow: 1 },
  row: { flexGrow: 1, minHeight: TOUCH_TARGET_SIZE },
});
