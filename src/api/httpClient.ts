import axios, { isAxiosError } from 'axios';

import { ServiceError } from '../lib/serviceError';
import { applyTimeout } from '../services/timeout';

export const MAX_RESPONSE_BYTES = 5 * 1024 * 1024;

export interface HttpClientOptions {
  /** Identifies the app to providers. Contains nothing about the user. */
  userAgent?: string;
  timeoutMs?: number;
}

export type QueryParameters = Record<string, string | number>;

export interface HttpClient {
  /** Resolves to the decoded body, or to its text if it is not JSON. Rejects with a `ServiceError`. */
  fetchJson: (url: string, params: QueryParameters, signal?: AbortSignal) => Promise<unknown>;
}

function classifyError(error: unknown, url: string): ServiceError {
  if (error instanceof ServiceError) return error;
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status !== undefined && status >= 400
    ? new ServiceError('refused', `GET ${url} returned status ${status}`, status)
    : new ServiceError('unreachable', `GET ${url} received no complete response`);
}

export function createHttpClient({ userAgent, timeoutMs }: HttpClientOptions = {}): HttpClient {
  // React Native's XMLHttpRequest sends stored cookies unless withCredentials is false.
  const client = axios.create({ headers: { 'User-Agent': userAgent }, withCredentials: false });

  function sendRequest(url: string, params: QueryParameters, signal: AbortSignal): Promise<unknown> {
    return new Promise((resolve, reject) => {
      // The XMLHttpRequest adapter, which React Native uses, ignores maxContentLength.
      const onDownloadProgress = ({ loaded, total = 0 }: { loaded: number; total?: number }): void => {
        if (Math.max(loaded, total) <= MAX_RESPONSE_BYTES) return;
        reject(new ServiceError('invalidResponse', `GET ${url} exceeded ${MAX_RESPONSE_BYTES} bytes`));
      };
      client
        .get<unknown>(url, { params, signal, onDownloadProgress })
        .then(({ data }) => resolve(data), reject);
    });
  }

  return {
    fetchJson: async (url, params, signal) => {
      const controller = new AbortController();
      signal?.addEventListener('abort', () => controller.abort());
      try {
        return await applyTimeout(sendRequest(url, params, controller.signal), timeoutMs);
      } catch (error) {
        controller.abort();
        throw classifyError(error, url);
      }
    },
  };
}
