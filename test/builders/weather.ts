/** Builds a reply in the format of Open-Meteo's forecast endpoint. */
export function buildForecastResponse(overrides = {}) {
  return {
    timezone: 'Europe/London',
    utc_offset_seconds: 3600,
    current: { time: '2027-04-09T07:30', temperature_2m: 9.2, weather_code: 2, is_day: 1 },
    hourly: {
      time: ['2027-04-09T07:00', '2027-04-09T08:00'],
      temperature_2m: [8.8, 9.6],
      weather_code: [2, 61],
      is_day: [1, 1],
      precipitation_probability: [5, 60],
    },
    daily: {
      time: ['2027-04-09'],
      weather_code: [61],
      temperature_2m_max: [15.1],
      temperature_2m_min: [6.2],
    },
    ...overrides,
  };
}
