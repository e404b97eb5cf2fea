import { z } from 'zod';

import type { WeatherAlert } from '../../lib/weather/alerts';
import { parseResponse } from '../parseResponse';
import { keywordSchema, severitySchema, textSchema, timestampSchema, titleSchema } from './alertFields';

const messageSchema = z.object({
  id: z.string(),
  event: titleSchema,
  severity: severitySchema,
  status: z.string().toLowerCase(),
  messageType: keywordSchema,
  references: z.array(z.object({ identifier: z.string() })).nullish(),
  description: textSchema,
  instruction: textSchema,
  senderName: textSchema,
  effective: timestampSchema,
  onset: timestampSchema,
  expires: timestampSchema,
  ends: timestampSchema,
});

const responseSchema = z.object({ features: z.array(z.object({ properties: messageSchema })) });

const NON_ALERT_MESSAGE_TYPES = ['cancel', 'ack', 'error'];

/** Joins lines that the NWS wraps at a fixed width. Keeps paragraph breaks and list items. */
function unwrapLines(text: string): string {
  return text.replace(/([^\n])\n(?!\n|[*-] )/g, '$1 ');
}

/** Maps a reply of the NWS alerts endpoint. Omits tests, cancellations and superseded messages, but not ended alerts. */
export function parseNwsAlerts(raw: unknown): WeatherAlert[] {
  const messages = parseResponse(responseSchema, raw)
    .features.map(({ properties }) => properties)
    .filter(({ status }) => status === 'actual');
  const supersededIds = new Set(
    messages.flatMap(({ references }) => references ?? []).map(({ identifier }) => identifier),
  );

  return messages
    .filter(({ id, messageType }) => !supersededIds.has(id) && !NON_ALERT_MESSAGE_TYPES.includes(messageType))
    .map((message) => ({
      id: message.id,
      title: message.event,
      severity: message.severity,
      description: unwrapLines(message.description),
      instruction: unwrapLines(message.instruction),
      issuer: message.senderName || 'National Weather Service',
      startsAt: message.onset ?? message.effective,
      // `expires` applies to the message, and can precede the end of the hazard by hours.
      endsAt: message.ends ?? message.expires,
    }));
}
