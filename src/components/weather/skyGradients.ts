import { getCondition, type ConditionKind } from '../../lib/weather/conditions';

export type Gradient = readonly [string, string];

type DaylightPhase = 'day' | 'twilight' | 'night';
type Sky = Record<DaylightPhase, Gradient>;

const BLUE_SKY: Sky = {
  day: ['#174EA3', '#2A67B1'],
  twilight: ['#27397C', '#96555F'],
  night: ['#0E1738', '#25336B'],
};
const GREY_SKY: Sky = {
  day: ['#3B516E', '#566B85'],
  twilight: ['#2C3856', '#66566C'],
  night: ['#171F2F', '#2C394E'],
};
const WET_SKY: Sky = {
  day: ['#2A4362', '#435F80'],
  twilight: ['#1F2F4B', '#474A6A'],
  night: ['#121C2E', '#243650'],
};

export const SKY_GRADIENTS: Record<ConditionKind, Sky> = {
  clear: BLUE_SKY,
  partlyCloudy: BLUE_SKY,
  cloudy: GREY_SKY,
  fog: GREY_SKY,
  snow: GREY_SKY,
  drizzle: WET_SKY,
  rain: WET_SKY,
  thunderstorm: {
    day: ['#282B4D', '#484870'],
    twilight: ['#1F203D', '#473860'],
    night: ['#15152B', '#2F2B52'],
  },
};

export function getSkyGradient(weatherCode: number | null, phase: DaylightPhase): Gradient {
  return SKY_GRADIENTS[getCondition(weatherCode).kind][phase];
}
