import { useRouter } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Button, IconButton } from '../../ui/button';
import type { IconGlyph } from '../../ui/icon';
import { SPACING } from '../../ui/theme';
import { useSettings } from '../settings/use-settings';
import { translations } from './translations';

/** An outlined square reads as an empty checkbox. */
const StopGlyph: IconGlyph = (props) => <Square {...props} fill={props.color} strokeWidth={0} />;

export function DrivingControls(): ReactNode {
  const t = useTranslations(translations);
  const { driving, settings } = useApplication();
  const { voiceOn } = useSettings();
  const isSessionActive = useStore(driving.store, (state) => state.isSessionActive);
  const router = useRouter();

  return (
    <View style={styles.controls}>
      <IconButton
        icon={voiceOn ? Volume2 : VolumeOff}
        label={t(voiceOn ? 'turnVoiceOff' : 'turnVoiceOn')}
        variant={voiceOn ? 'panel' : 'danger'}
        size="driving"
        onPress={() => settings.setState({ voiceOn: !voiceOn })}
        testID="voice-toggle"
      />
      <Button
        icon={isSessionActive ? StopGlyph : Play}
        label={t(isSessionActive ? 'stop' : 'start')}
        accessibilityLabel={t(isSessionActive ? 'stopDriving' : 'startDriving')}
        variant={isSessionActive ? 'secondary' : 'panel'}
        size="driving"
        onPress={() => void (isSessionActive ? driving.stopSession() : driving.startSession())}
        style={styles.wide}
        testID="session-toggle"
      />
      <Button
        icon={Plus}
        label={t('report')}
        size="driving"
        onPress={() => router.navigate('/report')}
        style={styles.wide}
        testID="report-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.sm },
  wide: { flexGrow: 1, flexShrink: 1 },
});
