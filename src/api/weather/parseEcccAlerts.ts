import { z } from 'zod';

import type { WeatherAlert } from '../../lib/weather/alerts';
import { parseResponse } from '../parseResponse';
import { keywordSchema, textSchema, timestampSchema, titleSchema } from './alertFields';

const propertiesSchema = z.object({
  alert_name_en: titleSchema,
  alert_text_en: textSchema,
  risk_colour_en: keywordSchema,
  status_en: keywordSchema,
  validity_datetime: timestampSchema,
  event_end_datetime: timestampSchema,
  expiration_datetime: timestampSchema,
});

const responseSchema = z.object({ features: z.array(z.object({ properties: propertiesSchema })) });

const SEVERITIES_BY_COLOR: Record<string, WeatherAlert['severity']> = {
  yellow: 'moderate',
  orange: 'severe',
  red: 'extreme',
};

/** Maps a reply of Environment and Climate Change Canada, which repeats an alert for each forecast area. */
export function parseEcccAlerts(raw: unknown): WeatherAlert[] {
  const alerts = parseResponse(responseSchema, raw)
    .features.filter(({ properties }) => properties.status_en !== 'ended')
    .map(({ properties }, index): WeatherAlert => ({
      id: `eccc-${index}`,
      title: properties.alert_name_en,
      severity: SEVERITIES_BY_COLOR[properties.risk_colour_en] ?? 'unknown',
      description: properties.alert_text_en,
      instruction: '',
      issuer: 'Environment and Climate Change Canada',
      startsAt: properties.validity_datetime,
      endsAt: properties.event_end_datetime ?? properties.expiration_datetime,
    }));
  return [
    ...new Map(
      alerts.map((alert) => [[alert.title, alert.description, alert.endsAt].join(), alert]),
    ).values(),
  ];
}
