import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import type { AdConsent } from '../../platform/ads/ad-provider';
import { useProfile } from '../account/use-profile';

export const AD_CONSENT_QUERY_KEY = ['ad-consent'];

/** Gathers the consent once per launch. An ad-free user is never asked, and gets undefined. */
export function useAdConsent(): AdConsent | undefined {
  const { community, device, driving } = useApplication();
  const isAdFree = useProfile()?.adFree ?? false;
  const isOnline = useStore(device, (state) => state.isOnline);
  // The consent form fills the screen, where it would cover the alerts.
  const isDriving = useStore(driving.store, (state) => state.isSessionActive);
  const { data } = useQuery({
    queryKey: AD_CONSENT_QUERY_KEY,
    queryFn: community.ads?.gatherConsent ?? skipToken,
    enabled: community.ads !== null && !isAdFree && !isDriving && isOnline,
    staleTime: 'static',
    gcTime: Infinity,
  });
  return isAdFree ? undefined : data;
}
