import { QueryClient } from '@tanstack/react-query';

/**
 * Requests are neither paused nor retried offline: a vote must be refused at once, and a list shows
 * its error state until the user retries or the connection returns.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
