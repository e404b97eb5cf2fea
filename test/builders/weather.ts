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

/** Builds a reply in the format of the NWS alerts endpoint, with one message for each of `overrides`. */
export function buildNwsResponse(...overrides) {
  const message = {
    event: 'Flood Warning',
    severity: 'Severe',
    status: 'Actual',
    messageType: 'Alert',
    description: 'The river is rising.',
    instruction: null,
    senderName: 'NWS Example',
    onset: '2027-04-09T09:00:00-04:00',
    expires: '2027-04-09T12:00:00-04:00',
    ends: '2027-04-09T17:00:00-04:00',
  };
  return {
    features: overrides.map((fields, index) => ({
      properties: { id: `nws-${index}`, ...message, ...fields },
    })),
  };
}

export function buildSavedCities(...cities) {
  return cities.map((city, index) => ({ ...city, id: `city-${index}`, profileId: 'shared' }));
}

export function buildAlert(overrides = {}) {
  return {
    id: 'alert',
    title: 'Flood Warning',
    severity: 'severe',
    description: 'The river is rising.',
    instruction: 'Move to higher ground.',
    issuer: 'NWS Example',
    startsAt: null,
    endsAt: Date.parse('2027-04-09T17:00+01:00'),
    ...overrides,
  };
}
