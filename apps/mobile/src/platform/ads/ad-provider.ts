import type { ComponentType } from 'react';

export interface AdConsent {
  canRequestAds: boolean;
  /** The user's region requires a way to change the consent later. */
  arePrivacyOptionsRequired: boolean;
}

export interface AdProvider {
  /** Shows the consent form where the law requires one, then starts the SDK if ads are allowed. */
  gatherConsent: () => Promise<AdConsent>;
  showPrivacyOptions: () => Promise<AdConsent>;
  /** Has no height until an ad is loaded. Render it only while `canRequestAds` holds. */
  Banner: ComponentType;
}
