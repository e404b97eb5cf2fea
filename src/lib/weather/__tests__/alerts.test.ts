import { LOCALES } from '../../../../dev/fakes/system';
import { buildAlert } from '../../../../test/builders/weather';
import { HOUR_MS } from '../../time/durations';
import { selectActiveAlerts, summarizeAlert } from '../alerts';
import { deriveForecastNotices } from '../forecastNotices';

const NOW = new Date('2027-04-09T12:00+09:00');
const getInstant = (hourCount) => (hourCount === null ? null : NOW.getTime() + hourCount * HOUR_MS);

test('lists the most severe alert first', () => {
  const alerts = ['unknown', 'extreme', 'minor'].map((severity) => buildAlert({ severity }));

  expect(selectActiveAlerts(alerts, NOW).map(({ severity }) => severity)).toEqual([
    'extreme',
    'minor',
    'unknown',
  ]);
});

test.each([
  [-1, 9, 'Flood Warning until 21:00'],
  [-1, 18, 'Flood Warning until Sat 06:00'],
  [-1, 168, 'Flood Warning until 16 Apr 12:00'],
  [3, 9, 'Flood Warning from 15:00 until 21:00'],
  [null, null, 'Flood Warning'],
])(
  'summarises an alert from hour %s to hour %s in the city’s zone',
  (startHour, endHour, expectedSummary) => {
    const alert = buildAlert({ startsAt: getInstant(startHour), endsAt: getInstant(endHour) });

    expect(summarizeAlert(alert, 'Asia/Tokyo', NOW, LOCALES['en-GB'])).toBe(expectedSummary);
  },
);

describe('deriveForecastNotices', () => {
  const EMPTY_HOUR = { temperatureC: null, weatherCode: null, precipitationMm: null, windGustKmh: null };

  function deriveNotices(hourIndex, values) {
    const hourly = Array.from({ length: 30 }, (_, index) => ({
      ...EMPTY_HOUR,
      ...(index === hourIndex ? values : null),
      time: getInstant(index),
    }));
    return deriveForecastNotices({ hourly }, NOW);
  }

  test.each([
    ['Storms', { weatherCode: 95 }],
    ['Gale-force gusts', { windGustKmh: 62 }],
    ['Heat', { temperatureC: 35 }],
    ['Frost', { temperatureC: 0 }],
    ['Heavy rain', { precipitationMm: 8 }],
  ])('gives the notice %s for %j', (title, values) => {
    expect(deriveNotices(3, values)).toMatchObject([
      { title, issuer: null, startsAt: getInstant(3), endsAt: getInstant(4) },
    ]);
  });

  test('does not report snow as heavy rain', () => {
    expect(deriveNotices(3, { weatherCode: 75, precipitationMm: 8 })).toEqual([]);
  });

  test('ignores a hazard more than 24 hours ahead', () => {
    expect(deriveNotices(24, { weatherCode: 95 })).toEqual([]);
  });
});
