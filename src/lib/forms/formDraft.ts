import { z } from 'zod';

import { DAY_MS } from '../time/durations';
import { instantSchema } from '../time/schemas';

const DRAFT_RETENTION_MS = 3 * DAY_MS;

/** The fields that the user changed in one form and has not saved. The form validates them with its own schema. */
export const formDraftSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  changes: z.record(z.string(), z.unknown()),
  updatedAt: instantSchema,
});

export function isDraftExpired({ updatedAt }: { updatedAt: string }, now: Date): boolean {
  // `updatedAt` is in the future after the device's clock is set back.
  return Math.abs(now.getTime() - Date.parse(updatedAt)) > DRAFT_RETENTION_MS;
}
