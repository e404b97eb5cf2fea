import { notifyManager, QueryClient } from '@tanstack/react-query';

import { SECOND_MS } from '../../lib/time/durations';

// The default scheduler is a timeout, which delays each optimistic update by a frame on a device.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Device services work offline, and a provider request must fail rather than wait for the network.
      queries: { networkMode: 'always', retry: false, staleTime: 30 * SECOND_MS },
      mutations: { networkMode: 'always' },
    },
  });
}
