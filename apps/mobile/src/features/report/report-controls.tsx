import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { Button, IconButton } from '../../ui/button';
import { Digits, Text } from '../../ui/text';
import { CONTROL_SIZE, RADIUS, SIGN_COLORS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { translations } from './translations';
import { useCountdown } from './use-countdown';
import type { ReportPhoto } from './use-report-photo';

interface SendControlsProps {
  phase: 'choosing' | 'counting' | 'paused' | 'sending';
  /** A new value restarts the countdown. */
  countdownKey: string | null;
  photo: ReportPhoto;
  onSend: () => void;
  onCancel: () => void;
}

function CountdownButton({ onSend }: { onSend: () => void }): ReactNode {
  const t = useTranslations(translations);
  const remainingS = useCountdown(onSend);
  return (
    <Touchable
      aria-label={t('sendNow')}
      onPress={onSend}
      style={[styles.send, styles.countdown]}
      testID="send-report"
    >
      <View style={styles.digitCell}>
        <Digits size={34} color="amber" maxFontSizeMultiplier={1} testID="countdown">
          {remainingS}
        </Digits>
      </View>
      <Text variant="heading" color="ink" maxFontSizeMultiplier={1.2} style={styles.centered}>
        {t('sendNow')}
      </Text>
    </Touchable>
  );
}

function SendControls(props: SendControlsProps): ReactNode {
  const { phase, onSend } = props;
  const t = useTranslations(translations);
  if (phase === 'choosing') {
    return (
      <Text color="secondaryText" maxFontSizeMultiplier={1.3} style={styles.centered}>
        {t('chooseKind')}
      </Text>
    );
  }
  return (
    <>
      <Button
        label={t('cancel')}
        variant="secondary"
        size="driving"
        isDisabled={phase === 'sending'}
        onPress={props.onCancel}
        style={styles.cancel}
      />
      {phase === 'counting' ? (
        <CountdownButton key={props.countdownKey} onSend={onSend} />
      ) : (
        <Button
          label={t('send')}
          size="driving"
          isLoading={phase === 'sending'}
          isDisabled={props.photo.isBusy}
          onPress={onSend}
          style={styles.send}
          testID="send-report"
        />
      )}
    </>
  );
}

/** Has the same height in every phase, so that no kind button moves under the driver's finger. */
export function ReportControls(
  props: SendControlsProps & { isCompact: boolean; onAddNote: () => void },
): ReactNode {
  const { photo, isCompact, phase } = props;
  const t = useTranslations(translations);
  const AttachmentButton = isCompact ? IconButton : Button;
  const attachmentProps = {
    variant: 'secondary',
    size: 'driving',
    style: !isCompact && styles.fill,
  } as const;
  return (
    <View style={isCompact ? styles.row : styles.column}>
      <View style={styles.row}>
        <AttachmentButton
          {...attachmentProps}
          label={t(photo.uri ? 'retakePhoto' : 'photo')}
          icon={photo.isCameraDenied ? CameraOff : Camera}
          isDisabled={photo.isCameraDenied || photo.isBusy || phase === 'sending'}
          onPress={photo.takePhoto}
          testID="take-photo"
        />
        <AttachmentButton
          {...attachmentProps}
          label={t('note')}
          icon={MessageSquareText}
          isDisabled={phase === 'sending'}
          onPress={props.onAddNote}
          testID="add-note"
        />
      </View>
      <View style={[styles.row, isCompact && styles.fill]}>
        <SendControls {...props} />
      </View>
    </View>
  );
}

const DIGIT_CELL_SIZE = CONTROL_SIZE.driving - 2 * SPACING.sm;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_SIZE.driving,
  },
  centered: { flex: 1, textAlign: 'center' },
  cancel: { minWidth: 112 },
  send: { flex: 1 },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: SIGN_COLORS.amber,
  },
  digitCell: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIGIT_CELL_SIZE,
    height: DIGIT_CELL_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: SIGN_COLORS.ink,
  },
});
