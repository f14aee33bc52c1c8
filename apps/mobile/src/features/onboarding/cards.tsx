import { useRouter } from 'expo-router';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Disclaimer } from '../about/disclaimer';
import { VoiceTestButton } from '../voice/voice-test-button';
import { GantryPicture, IslandPicture, VoicePicture } from './pictures';
import { translations } from './translations';

function Card(props: { picture: ReactNode; title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.card}>
      {props.picture}
      <Text
        role="heading"
        aria-live="polite"
        variant="title"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {props.title}
      </Text>
      {props.children}
    </View>
  );
}

export function DisclaimerCard(): ReactNode {
  const t = useTranslations(translations);
  const router = useRouter();
  return (
    <Card picture={<GantryPicture />} title={t('disclaimerTitle')}>
      <Disclaimer />
      <Button variant="secondary" label={t('terms')} onPress={() => router.push('/about')} />
    </Card>
  );
}

export function LocationCard(): ReactNode {
  const t = useTranslations(translations);
  return (
    <Card picture={<IslandPicture />} title={t('locationTitle')}>
      <Text>{t('locationBody')}</Text>
      <Banner tone="warning" icon={BatteryCharging} message={t('locationNote')} />
    </Card>
  );
}

export function VoiceCard(): ReactNode {
  const t = useTranslations(translations);
  return (
    <Card picture={<VoicePicture />} title={t('voiceTitle')}>
      <Text>{t('voiceBody')}</Text>
      <VoiceTestButton variant="secondary" />
      <Text variant="caption" color="secondaryText">
        {t('consent')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  title: { marginTop: SPACING.sm },
});
