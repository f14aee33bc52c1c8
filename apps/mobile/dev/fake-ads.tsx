import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AdProvider } from '../src/platform/ads/ad-provider';
import { Text } from '../src/ui/text';
import { useTheme } from '../src/ui/theme';

const BANNER_SIZE = { width: 320, height: 50 };

function FakeBanner(): ReactNode {
  const backgroundColor = useTheme().colors.neutralFill;
  return (
    <View
      testID="fake-ad"
      style={{
        ...BANNER_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor,
      }}
    >
      <Text variant="caption" maxFontSizeMultiplier={1}>
        示範廣告 · Demo ad
      </Text>
    </View>
  );
}

export function createFakeAdProvider(): AdProvider {
  const grantConsent: AdProvider['gatherConsent'] = () =>
    Promise.resolve({ canRequestAds: true, arePrivacyOptionsRequired: false });
  return { gatherConsent: grantConsent, showPrivacyOptions: grantConsent, Banner: FakeBanner };
}
