import { z } from 'zod';

/** The unsaved fields of one form. The form validates `value` with its own schema. */
export const formDraftSchema = z.object({ id: z.string(), profileId: z.string(), value: z.unknown() });
