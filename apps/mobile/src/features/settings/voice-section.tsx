import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { SwitchRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { Digits, Text } from '../../ui/text';
import { CONTROL_SIZE, SPACING, useTheme } from '../../ui/theme';
import { VoiceTestButton } from '../voice/voice-test-button';
import { translations } from './translations';
import { useSettings } from './use-settings';

/** At zero, the voice would be silent while its switch says that it is on. */
const MIN_VOLUME_PERCENT = 10;

export function VoiceSection(): ReactNode {
  const { colors } = useTheme();
  const { settings } = useApplication();
  const { voiceOn, voiceVolume } = useSettings();
  const t = useTranslations(translations);
  const [volumePercent, setVolumePercent] = useState(Math.round(voiceVolume * 100));
  return (
    <Section title={t('voice')}>
      <SwitchRow
        title={t('voiceOn')}
        value={voiceOn}
        onValueChange={(isOn) => settings.setState({ voiceOn: isOn })}
      />
      <View style={styles.volume}>
        <View style={styles.volumeHeader}>
          <Text>{t('volume')}</Text>
          <Digits size={20}>{volumePercent}%</Digits>
        </View>
        <Slider
          aria-label={t('volume')}
          aria-valuenow={volumePercent}
          minimumValue={MIN_VOLUME_PERCENT}
          maximumValue={100}
          step={10}
          value={Math.round(voiceVolume * 100)}
          onValueChange={setVolumePercent}
          onSlidingComplete={(percent) => settings.setState({ voiceVolume: percent / 100 })}
          minimumTrackTintColor={colors.amber}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.selectedFrame}
          style={styles.slider}
        />
        <VoiceTestButton variant="primary" />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  volume: { gap: SPACING.xs, padding: SPACING.lg },
  volumeHeader: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  slider: { height: CONTROL_SIZE.regular },
});
