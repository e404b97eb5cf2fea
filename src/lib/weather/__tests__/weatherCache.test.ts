import { BRISTOL } from '../../../../dev/sample/cities';
import { buildSampleForecast } from '../../../../dev/sample/forecast';
import { buildSampleCacheEntry } from '../../../../dev/sample/weather';
import { buildAlert } from '../../../../test/builders/weather';
import { SAMPLE_TIME } from '../../../../test/time';
import { applyAlertReport, createCacheEntry, insertCacheEntry, MAX_CACHE_ENTRY_COUNT } from '../weatherCache';

const NOW = new Date(SAMPLE_TIME);
const ENTRY = { ...buildSampleCacheEntry(BRISTOL, NOW), alerts: [buildAlert()] };

test.each([
  ['keeps', 'failed', ENTRY.alerts],
  ['removes', 'checked', []],
])('%s a known alert after an empty report with status %s', (_description, status, expectedAlerts) => {
  expect(applyAlertReport(ENTRY, { status, alerts: [] }).alerts).toEqual(expectedAlerts);
});

test('discards the alerts and index of the previous position after the device moves', () => {
  const keys = { locationKey: ENTRY.locationKey, coordinatesKey: '1,2' };

  expect(createCacheEntry(buildSampleForecast(BRISTOL, NOW), keys, NOW, ENTRY)).toMatchObject({
    alerts: [],
    aqi: null,
  });
});

test('evicts expired entries', () => {
  const expiredEntry = { ...ENTRY, locationKey: 'other', fetchedAt: '2027-04-08T12:00:00.000Z' };

  expect(insertCacheEntry([expiredEntry], ENTRY)).toHaveLength(1);
});

test('a full cache fits Android’s limit for a stored value', () => {
  const entries = Array.from({ length: 100 }, (_, index) => ({ ...ENTRY, locationKey: String(index) }));

  const cache = entries.reduce(insertCacheEntry, []);

  expect(cache).toHaveLength(MAX_CACHE_ENTRY_COUNT);
  expect(JSON.stringify(cache).length).toBeLessThan(2_000_000);
});
