import { ServiceError } from '../lib/serviceError';
import { SECOND_MS } from '../lib/time/durations';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** Settles as `request` does, or rejects with a `timeout` error after `timeoutMs`. */
export function applyTimeout<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new ServiceError('timeout', `Request exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
