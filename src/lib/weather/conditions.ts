export type ConditionKind =
  'clear' | 'partlyCloudy' | 'cloudy' | 'fog' | 'drizzle' | 'rain' | 'snow' | 'thunderstorm';

export interface Condition {
  kind: ConditionKind;
  label: string;
}

const CONDITIONS: (Condition & { codes: number[] })[] = [
  { codes: [0], kind: 'clear', label: 'Clear' },
  { codes: [1], kind: 'clear', label: 'Mostly clear' },
  { codes: [2], kind: 'partlyCloudy', label: 'Partly cloudy' },
  { codes: [3], kind: 'cloudy', label: 'Cloudy' },
  { codes: [45, 48], kind: 'fog', label: 'Fog' },
  { codes: [51, 53, 55], kind: 'drizzle', label: 'Drizzle' },
  { codes: [56, 57], kind: 'drizzle', label: 'Freezing drizzle' },
  { codes: [61], kind: 'rain', label: 'Light rain' },
  { codes: [63], kind: 'rain', label: 'Rain' },
  { codes: [65], kind: 'rain', label: 'Heavy rain' },
  { codes: [66, 67], kind: 'rain', label: 'Freezing rain' },
  { codes: [80, 81], kind: 'rain', label: 'Showers' },
  { codes: [82], kind: 'rain', label: 'Heavy showers' },
  { codes: [71, 77], kind: 'snow', label: 'Light snow' },
  { codes: [73], kind: 'snow', label: 'Snow' },
  { codes: [75], kind: 'snow', label: 'Heavy snow' },
  { codes: [85, 86], kind: 'snow', label: 'Snow showers' },
  { codes: [95, 96, 97, 99], kind: 'thunderstorm', label: 'Thunderstorm' },
];

const UNKNOWN_CONDITION: Condition = { kind: 'cloudy', label: 'No description' };

/** Describes a WMO weather interpretation code. */
export function getCondition(weatherCode: number | null): Condition {
  return CONDITIONS.find(({ codes }) => codes.some((code) => code === weatherCode)) ?? UNKNOWN_CONDITION;
}
