import {
  AdsConsent,
  AdsConsentPrivacyOptionsRequirementStatus,
  BannerAd,
  BannerAdSize,
  MobileAds,
  type AdsConsentInfo,
} from 'react-native-google-mobile-ads';
import type { AdConsent, AdProvider } from './ad-provider';

const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

async function applyConsent(info: AdsConsentInfo): Promise<AdConsent> {
  // The SDK contacts Google as soon as it starts, so it must not start before the consent.
  if (info.canRequestAds) await MobileAds().initialize();
  return {
    canRequestAds: info.canRequestAds,
    arePrivacyOptionsRequired:
      info.privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}

export function createAdMobProvider(bannerUnitId: string): AdProvider {
  return {
    async gatherConsent() {
      // When the consent service is unreachable, the consent of the previous launch applies.
      const info = await AdsConsent.gatherConsent().catch(async (error: unknown) => {
        const storedInfo = await AdsConsent.getConsentInfo();
        if (!storedInfo.canRequestAds) throw error;
        return storedInfo;
      });
      return applyConsent(info);
    },
    showPrivacyOptions: async () => applyConsent(await AdsConsent.showPrivacyOptionsForm()),
    // The fixed 320 × 50 size fits the landscape column; adaptive sizes are up to 150 pt high.
    Banner: () => (
      <BannerAd unitId={bannerUnitId} size={BannerAdSize.BANNER} requestOptions={REQUEST_OPTIONS} />
    ),
  };
}
