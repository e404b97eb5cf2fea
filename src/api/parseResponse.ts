import { z } from 'zod';

import { ServiceError } from '../lib/serviceError';

/** Validates a provider's reply. Throws an `invalidResponse` error that names the invalid fields. */
export function parseResponse<Output>(schema: z.ZodType<Output>, raw: unknown): Output {
  const result = schema.safeParse(raw);
  if (!result.success) throw new ServiceError('invalidResponse', z.prettifyError(result.error));
  return result.data;
}
