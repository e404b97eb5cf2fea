import { applyOpacity } from '../../theme/palettes';

export const SKY_CARD_COLOR = applyOpacity('#08142C', 0.3);
/** Secondary text on a sky card, where the theme's muted colour has too little contrast. */
export const SKY_MUTED_COLOR = '#D5E1F2';
export const PRECIPITATION_COLOR = '#A9DCFF';
export const SUN_COLOR = '#FFD56B';
export const ALERT_COLORS = { standard: SUN_COLOR, severe: '#FF9A85' };

const TEMPERATURE_BANDS = [
  { maximumC: -5, color: '#A9B8FF' },
  { maximumC: 7, color: '#6CC4FF' },
  { maximumC: 13, color: '#8FE3B0' },
  { maximumC: 20, color: SUN_COLOR },
  { maximumC: 29, color: '#FFA45E' },
];

export function getTemperatureColor(temperatureC: number): string {
  return TEMPERATURE_BANDS.find(({ maximumC }) => temperatureC <= maximumC)?.color ?? '#FF7361';
}
