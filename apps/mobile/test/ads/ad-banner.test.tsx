import { act, screen } from '@testing-library/react-native';
import { AdsConsent, MobileAds } from 'react-native-google-mobile-ads';
import { AdBanner } from '../../src/features/ads/ad-banner';
import { createAdMobProvider } from '../../src/platform/ads/admob-provider';
import {
  advanceTime,
  createCommunityApplication,
  renderCommunityScreens,
} from '../community/community-application';

jest.mock('react-native-google-mobile-ads', () => {
  const { View } = require('react-native');
  const sdk = { initialize: jest.fn(async () => []) };
  return {
    MobileAds: () => sdk,
    AdsConsent: {
      gatherConsent: jest.fn(),
      getConsentInfo: jest.fn(),
      showPrivacyOptionsForm: jest.fn(),
    },
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    BannerAdSize: { BANNER: 'BANNER' },
    BannerAd: (props: object) => <View testID="admob-banner" {...props} />,
  };
});

const gatherConsent = AdsConsent.gatherConsent as jest.Mock;
const getConsentInfo = AdsConsent.getConsentInfo as jest.Mock;

async function renderBanner(adFree = false) {
  const ads = createAdMobProvider('unit-1');
  const context = await createCommunityApplication({ adapters: { ads }, profile: { adFree } });
  await renderCommunityScreens(context.application, { index: AdBanner });
  return context;
}

beforeEach(() => jest.clearAllMocks());

test('starts the SDK after the consent, and shows a non-personalized banner until the user is ad-free', async () => {
  const consent = Promise.withResolvers();
  gatherConsent.mockReturnValue(consent.promise);
  const { application, server } = await renderBanner();
  expect(MobileAds().initialize).not.toHaveBeenCalled();
  expect(screen.queryByTestId('admob-banner')).toBeNull();

  consent.resolve({ canRequestAds: true });
  await advanceTime();
  await act(() => application.community.queryClient.invalidateQueries());
  expect(MobileAds().initialize).toHaveBeenCalledTimes(1);
  const { unitId, requestOptions } = screen.getByTestId('admob-banner').props;
  expect([unitId, requestOptions]).toEqual(['unit-1', { requestNonPersonalizedAdsOnly: true }]);

  server.profile = { ...server.profile, adFree: true };
  await act(() => application.community.account.synchronize());
  expect(screen.queryByTestId('admob-banner')).toBeNull();
});

test('never contacts the SDK for an ad-free user', async () => {
  await renderBanner(true);
  expect(gatherConsent).not.toHaveBeenCalled();
});

test('shows nothing without the consent', async () => {
  gatherConsent.mockResolvedValue({ canRequestAds: false });
  await renderBanner();
  expect(MobileAds().initialize).not.toHaveBeenCalled();
  expect(screen.queryByTestId('admob-banner')).toBeNull();
});

test('uses the stored consent when the consent service is unreachable', async () => {
  gatherConsent.mockRejectedValue(new Error('No connection'));
  getConsentInfo.mockResolvedValue({ canRequestAds: true });
  await renderBanner();
  expect(screen.getByTestId('admob-banner')).toBeVisible();
});

test('asks again on reconnection when there was no stored consent', async () => {
  gatherConsent.mockResolvedValue({ canRequestAds: true });
  gatherConsent.mockRejectedValueOnce(new Error('No connection'));
  getConsentInfo.mockResolvedValue({ canRequestAds: false });
  const { adapters } = await renderBanner();
  expect(screen.queryByTestId('admob-banner')).toBeNull();

  await act(() => adapters.network.setOnline(false));
  await act(() => adapters.network.setOnline(true));
  await advanceTime();
  expect(screen.getByTestId('admob-banner')).toBeVisible();
});

test('reports the consent that the privacy options form leaves', async () => {
  (AdsConsent.showPrivacyOptionsForm as jest.Mock).mockResolvedValue({
    canRequestAds: false,
    privacyOptionsRequirementStatus: 'REQUIRED',
  });
  expect(await createAdMobProvider('unit-1').showPrivacyOptions()).toEqual({
    canRequestAds: false,
    arePrivacyOptionsRequired: true,
  });
});
