import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import clearDay from '../../../assets/weather/clear-day.webp';
import clearNight from '../../../assets/weather/clear-night.webp';
import cloudy from '../../../assets/weather/cloudy.webp';
import drizzle from '../../../assets/weather/drizzle.webp';
import fog from '../../../assets/weather/fog.webp';
import partlyCloudyDay from '../../../assets/weather/partly-cloudy-day.webp';
import partlyCloudyNight from '../../../assets/weather/partly-cloudy-night.webp';
import rain from '../../../assets/weather/rain.webp';
import snow from '../../../assets/weather/snow.webp';
import thunderstorm from '../../../assets/weather/thunderstorm.webp';
import { getCondition, type ConditionKind } from '../../lib/weather/conditions';

const DAY_IMAGES: Record<ConditionKind, number> = {
  clear: clearDay,
  partlyCloudy: partlyCloudyDay,
  cloudy,
  fog,
  drizzle,
  rain,
  snow,
  thunderstorm,
};
const NIGHT_IMAGES = { ...DAY_IMAGES, clear: clearNight, partlyCloudy: partlyCloudyNight };

interface ConditionImageProps {
  weatherCode: number | null;
  /** Null selects the daytime image. */
  isDay: boolean | null;
  size: number;
}

export function ConditionImage({ weatherCode, isDay, size }: ConditionImageProps): ReactNode {
  const { kind, label } = getCondition(weatherCode);
  return (
    <Image
      accessibilityLabel={label}
      source={weatherCode === null ? null : (isDay === false ? NIGHT_IMAGES : DAY_IMAGES)[kind]}
      style={{ width: size, height: size }}
    />
  );
}
