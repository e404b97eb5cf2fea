import { getCondition, type ConditionKind } from '../../lib/weather/conditions';

export type Gradient = readonly [string, string];

const BLUE_SKY = { day: ['#174EA3', '#2A67B1'], night: ['#0E1738', '#25336B'] } as const;
const GREY_SKY = { day: ['#3B516E', '#566B85'], night: ['#171F2F', '#2C394E'] } as const;
const WET_SKY = { day: ['#2A4362', '#435F80'], night: ['#121C2E', '#243650'] } as const;

export const SKY_GRADIENTS: Record<ConditionKind, Record<'day' | 'night', Gradient>> = {
  clear: BLUE_SKY,
  partlyCloudy: BLUE_SKY,
  cloudy: GREY_SKY,
  fog: GREY_SKY,
  snow: GREY_SKY,
  drizzle: WET_SKY,
  rain: WET_SKY,
  thunderstorm: { day: ['#282B4D', '#484870'], night: ['#15152B', '#2F2B52'] },
};

export function getSkyGradient(weatherCode: number | null, isDay: boolean): Gradient {
  return SKY_GRADIENTS[getCondition(weatherCode).kind][isDay ? 'day' : 'night'];
}
