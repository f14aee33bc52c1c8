import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { IconButton } from '../../ui/button';
import { SwitchRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { Digits, Text } from '../../ui/text';
import { CONTROL_SIZE, SPACING, useTheme } from '../../ui/theme';
import { VoiceTestButton } from '../voice/voice-test-button';
import { translations } from './translations';
import { useSettings } from './use-settings';

/** Also the minimum: at zero, the voice would be silent while its switch says that it is on. */
const STEP_PERCENT = 10;

export function VoiceSection(): ReactNode {
  const { colors } = useTheme();
  const { settings } = useApplication();
  const { voiceOn, voiceVolume } = useSettings();
  const t = useTranslations(translations);
  const volumePercent = Math.round(voiceVolume * 100);

  function setVolumePercent(percent: number): void {
    settings.setState({ voiceVolume: Math.min(Math.max(percent, STEP_PERCENT), 100) / 100 });
  }

  return (
    <Section title={t('voice')}>
      <SwitchRow
        title={t('voiceOn')}
        value={voiceOn}
        onValueChange={(isOn) => settings.setState({ voiceOn: isOn })}
      />
      <View style={styles.volume}>
        <View style={styles.row}>
          <Text style={styles.fill}>{t('volume')}</Text>
          <Digits size={20}>{volumePercent}%</Digits>
        </View>
        <View style={styles.row}>
          <IconButton
            icon={Minus}
            label={t('quieter')}
            onPress={() => setVolumePercent(volumePercent - STEP_PERCENT)}
          />
          <Slider
            aria-label={t('volume')}
            aria-valuenow={volumePercent}
            minimumValue={STEP_PERCENT}
            maximumValue={100}
            step={STEP_PERCENT}
            value={volumePercent}
            onValueChange={setVolumePercent}
            minimumTrackTintColor={colors.amber}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.selectedFrame}
            style={styles.slider}
          />
          <IconButton
            icon={Plus}
            label={t('louder')}
            onPress={() => setVolumePercent(volumePercent + STEP_PERCENT)}
          />
        </View>
        <VoiceTestButton variant="primary" />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  volume: { gap: SPACING.xs, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  slider: { flex: 1, height: CONTROL_SIZE.regular },
});
