import { parseCitySearch } from '../parseCitySearch';

const RESULT = { id: 1, name: 'Greenwich', latitude: 51.48, timezone: 'Europe/London' };

test('returns no cities when the reply has no results key', () => {
  expect(parseCitySearch({ generationtime_ms: 0.5 })).toEqual([]);
});

test('reads an omitted coordinate as 0', () => {
  expect(parseCitySearch({ results: [RESULT] })[0].city.lon).toBe(0);
});

test('builds the region from the fields that are present', () => {
  expect(parseCitySearch({ results: [{ ...RESULT, country: 'United Kingdom' }] })[0].region).toBe(
    'United Kingdom',
  );
});

test('omits a result without a time zone', () => {
  expect(parseCitySearch({ results: [{ ...RESULT, timezone: undefined }] })).toEqual([]);
});
