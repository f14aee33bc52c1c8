import { useRouter } from 'expo-router';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useIsLargeText } from '../../ui/font-scale-limit';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useHeightClass } from '../../ui/use-height-class';
import { Disclaimer } from '../about/disclaimer';
import { VoiceTestButton } from '../voice/voice-test-button';
import { GantryPicture, IslandPicture, VoicePicture } from './pictures';
import { translations } from './translations';

function Card(props: { picture: ReactNode; title: string; children: ReactNode }): ReactNode {
  const heightClass = useHeightClass();
  const hasPicture = !useIsLargeText() || heightClass === 'tall';
  const isSideBySide = heightClass === 'compact';
  return (
    <View style={[styles.card, isSideBySide && styles.sideBySideCard]}>
      {hasPicture && props.picture}
      <View style={[styles.texts, isSideBySide && styles.sideBySideTexts]}>
        <Text role="heading" variant="title">
          {props.title}
        </Text>
        {props.children}
      </View>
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
  const prefix = useApplication().location.supportsBackground ? 'location' : 'browserLocation';
  return (
    <Card picture={<IslandPicture />} title={t(`${prefix}Title`)}>
      <Text>{t(`${prefix}Body`)}</Text>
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
  card: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  texts: { gap: SPACING.md },
  sideBySideCard: { flexDirection: 'row' },
  sideBySideTexts: { flex: 4, justifyContent: 'center' },
});
