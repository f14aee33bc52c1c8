import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useIsPromptShown } from '../votes/use-is-prompt-shown';
import { useAdConsent } from './use-ad-consent';

/** Takes its own space in the layout, so that it never covers an alert or a control. */
export function AdBanner(): ReactNode {
  const { ads } = useApplication().community;
  const consent = useAdConsent();
  // Beside the prompt's buttons, the banner would catch a driver's imprecise taps.
  const isPromptShown = useIsPromptShown();
  if (!ads || !consent?.canRequestAds) return null;
  return (
    <View style={isPromptShown ? styles.hidden : styles.banner} testID="ad-banner">
      <ads.Banner />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { alignItems: 'center' }, hidden: { display: 'none' } });
