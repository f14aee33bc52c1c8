import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useAdConsent } from './use-ad-consent';

/** Takes its own space in the layout, so that it never covers an alert or a control. */
export function AdBanner(): ReactNode {
  const { ads } = useApplication().community;
  const consent = useAdConsent();
  if (!ads || !consent?.canRequestAds) return null;
  return (
    <View style={styles.banner} testID="ad-banner">
      <ads.Banner />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { alignItems: 'center' } });
