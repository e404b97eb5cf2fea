import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { defineWeatherWidget, type WeatherContentProps } from './defineWeatherWidget';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { getLineHeight, Text } from '../../components/Text';
import { AqiMeter } from '../../components/weather/AqiMeter';
import { STALE_LABEL_HEIGHT, StaleLabel } from '../../components/weather/StaleLabel';
import { clampNumber } from '../../lib/math';
import { getAqiScale } from '../../lib/weather/airQuality';
import { MISSING_VALUE } from '../../lib/weather/measurements';
import { describeAirQuality } from '../../lib/weather/weatherCache';
import { useTheme } from '../../theme/ThemeProvider';
import { CARD_PADDING, SPACING } from '../../theme/tokens';

const MIN_FULL_TITLE_WIDTH = 230;
const BODY_CHARACTER_WIDTH = 9.5;

function AirQualityWidget({ forecast, isStale, locationName, size }: WeatherContentProps): ReactNode {
  const { fontScale } = useTheme();
  const scale = getAqiScale(forecast.timeZone);
  const category = describeAirQuality(forecast);

  const width = size.width - 2 * CARD_PADDING;
  const isWide = width >= MIN_FULL_TITLE_WIDTH * fontScale;
  const isInline = isWide && size.width > size.height * 1.5;
  const categoryWidth = isInline ? width / 2 : width;
  const isCategoryWrapped = category.length * BODY_CHARACTER_WIDTH * fontScale > categoryWidth;
  const captionHeight = getLineHeight('caption', fontScale);
  const categoryHeight = isCategoryWrapped
    ? 2 * getLineHeight('caption', 1)
    : getLineHeight('body', fontScale);
  const readingHeight = size.height - 2 * CARD_PADDING - captionHeight - STALE_LABEL_HEIGHT;
  const indexHeight = isInline ? readingHeight : readingHeight - categoryHeight - captionHeight;
  const indexSize = clampNumber(indexHeight / 1.12, 20, categoryWidth / 2.2);

  return (
    <Card style={[styles.card, size]}>
      <CardLabel icon="leaf" title={isWide ? `Air quality · ${locationName}` : locationName} />
      <View style={isInline ? styles.inlineReading : null}>
        <Text variant="numeral" size={indexSize}>
          {forecast.aqi ?? MISSING_VALUE}
        </Text>
        <View style={isInline ? styles.inlineCategory : null}>
          <Text weight="semibold" size={isCategoryWrapped ? 14 : undefined} numberOfLines={2}>
            {category}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {scale.name}
          </Text>
        </View>
      </View>
      {isStale ? (
        <View style={styles.label}>
          <StaleLabel fetchedAt={forecast.fetchedAt} hasIcon={isWide} />
        </View>
      ) : (
        <AqiMeter aqi={forecast.aqi} scale={scale} />
      )}
    </Card>
  );
}

export const airQualityWidget = defineWeatherWidget({
  title: 'Air quality',
  description: 'How clean the air is outside',
  icon: 'leaf',
  accentName: 'green',
  sizeLimits: { minimum: { w: 2, h: 2 }, default: { w: 2, h: 2 }, maximum: { w: 4, h: 3 } },
  Content: AirQualityWidget,
});

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  inlineReading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  inlineCategory: { flex: 1 },
  label: { alignItems: 'flex-start' },
});
