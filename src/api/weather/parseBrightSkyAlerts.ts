import { z } from 'zod';

import type { WeatherAlert } from '../../lib/weather/alerts';
import { parseResponse } from '../parseResponse';
import { keywordSchema, severitySchema, textSchema, timestampSchema, titleSchema } from './alertFields';

const alertSchema = z.object({
  alert_id: z.string(),
  status: keywordSchema,
  response_type: keywordSchema,
  severity: severitySchema,
  event_en: titleSchema,
  description_en: textSchema,
  instruction_en: textSchema,
  onset: timestampSchema,
  expires: timestampSchema,
});

const responseSchema = z.object({ alerts: z.array(alertSchema) });

/** Maps a reply of Bright Sky's alerts endpoint. Omits tests and all-clear messages. */
export function parseBrightSkyAlerts(raw: unknown): WeatherAlert[] {
  return parseResponse(responseSchema, raw)
    .alerts.filter((alert) => alert.status !== 'test' && alert.response_type !== 'allclear')
    .map((alert) => ({
      id: alert.alert_id,
      title: alert.event_en,
      severity: alert.severity,
      description: alert.description_en,
      instruction: alert.instruction_en,
      issuer: 'Deutscher Wetterdienst, through Bright Sky',
      startsAt: alert.onset,
      endsAt: alert.expires,
    }));
}
