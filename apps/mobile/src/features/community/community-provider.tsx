import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useApplication } from '../../application/application-provider';
import { useNotificationTaps } from '../push/use-notification-taps';

/** Wraps the root navigator. */
export function CommunityProvider({ children }: { children: ReactNode }): ReactNode {
  const { queryClient } = useApplication().community;
  useNotificationTaps();
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
