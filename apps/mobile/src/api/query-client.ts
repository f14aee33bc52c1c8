import { QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '@traffic/core/time/clock';

/**
 * Requests are neither paused nor retried offline: a vote must be refused at once, and a list shows
 * its error state until the user retries or the connection returns.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: DAY_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
