import { buildNwsResponse } from '../../../../test/builders/weather';
import { parseBrightSkyAlerts } from '../parseBrightSkyAlerts';
import { parseEcccAlerts } from '../parseEcccAlerts';
import { parseNwsAlerts } from '../parseNwsAlerts';

describe('parseNwsAlerts', () => {
  test('uses the end of the hazard, or the expiry of a message that has none', () => {
    const alerts = parseNwsAlerts(buildNwsResponse({}, { ends: null }));

    expect(alerts.map(({ endsAt }) => endsAt)).toEqual([
      Date.parse('2027-04-09T21:00Z'),
      Date.parse('2027-04-09T16:00Z'),
    ]);
  });

  test.each([{ status: 'Test' }, { messageType: 'Cancel' }])('omits a message with %j', (fields) => {
    expect(parseNwsAlerts(buildNwsResponse(fields))).toEqual([]);
  });

  test('replaces a message with its update', () => {
    const response = buildNwsResponse({}, { messageType: 'Update', references: [{ identifier: 'nws-0' }] });

    expect(parseNwsAlerts(response)).toMatchObject([{ id: 'nws-1', severity: 'severe' }]);
  });

  test('joins wrapped lines and keeps paragraphs and list items', () => {
    const [alert] = parseNwsAlerts(
      buildNwsResponse({ description: 'Rivers are\nrising.\n\n* North\n* South' }),
    );

    expect(alert.description).toBe('Rivers are rising.\n\n* North\n* South');
  });
});

describe('parseEcccAlerts', () => {
  const WARNING = {
    alert_name_en: 'snowfall warning',
    alert_text_en: 'Deep snow.',
    status_en: 'issued',
    expiration_datetime: '2027-04-09T10:00:00.000Z',
    event_end_datetime: '2027-04-09T14:00:00.000Z',
  };
  const parseWith = (...overrides) =>
    parseEcccAlerts({
      features: overrides.map((fields) => ({ properties: { ...WARNING, ...fields } })),
    });

  test('returns an alert for several areas once', () => {
    expect(parseWith({}, {})).toMatchObject([
      { title: 'Snowfall warning', endsAt: Date.parse('2027-04-09T14:00Z') },
    ]);
  });

  test.each([
    ['yellow', 'moderate'],
    ['Orange', 'severe'],
    ['red', 'extreme'],
    [undefined, 'unknown'],
  ])('maps the colour %s to %s', (color, expectedSeverity) => {
    expect(parseWith({ risk_colour_en: color })[0].severity).toBe(expectedSeverity);
  });

  test('omits an ended alert', () => {
    expect(parseWith({ status_en: 'ended' })).toEqual([]);
  });
});

describe('parseBrightSkyAlerts', () => {
  const parseWith = (fields) =>
    parseBrightSkyAlerts({ alerts: [{ alert_id: '1', status: 'actual', ...fields }] });

  test('keeps an alert whose optional fields are null', () => {
    expect(parseWith({ event_en: null, severity: null, expires: null })).toMatchObject([
      { title: 'Weather alert', severity: 'unknown', endsAt: null },
    ]);
  });

  test.each([{ status: 'test' }, { response_type: 'allclear' }])('omits an alert with %j', (fields) => {
    expect(parseWith(fields)).toEqual([]);
  });
});
