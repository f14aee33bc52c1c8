import type { IncidentKind } from '@traffic/core/api/incident';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { Button, IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { SendButton } from './send-button';
import { translations } from './translations';
import type { ReportPhoto } from './use-report-photo';

interface ReportControlsProps {
  kind: IncidentKind | null;
  photo: ReportPhoto;
  isPaused: boolean;
  isSending: boolean;
  isCompact: boolean;
  onAddNote: () => void;
  onCancel: () => void;
  onSend: () => void;
}

/** Keeps its height when a kind is chosen, so that no button moves under the driver's finger. */
export function ReportControls(props: ReportControlsProps): ReactNode {
  const { kind, photo, isPaused, isSending, isCompact } = props;
  const t = useTranslations(translations);
  const isBusy = photo.isBusy || isSending;
  const AttachmentButton = isCompact ? IconButton : Button;
  const buttonProps = { variant: 'secondary', size: 'driving', isDisabled: isSending } as const;
  return (
    <View style={isCompact ? styles.row : styles.column}>
      <View style={styles.row}>
        <AttachmentButton
          {...buttonProps}
          label={t(photo.uri ? 'retakePhoto' : 'photo')}
          icon={photo.isCameraDenied ? CameraOff : Camera}
          isDisabled={photo.isCameraDenied || isBusy}
          onPress={photo.takePhoto}
          style={!isCompact && styles.fill}
          testID="take-photo"
        />
        <AttachmentButton
          {...buttonProps}
          label={t('note')}
          icon={MessageSquareText}
          onPress={props.onAddNote}
          style={!isCompact && styles.fill}
          testID="add-note"
        />
      </View>
      <View style={[styles.row, isCompact && styles.fill]}>
        <Button
          {...buttonProps}
          label={t(kind ? 'cancel' : 'close')}
          onPress={props.onCancel}
          style={styles.cancel}
        />
        {kind ? (
          <SendButton kind={kind} isBusy={isBusy} isPaused={isPaused} onSend={props.onSend} />
        ) : (
          <Text color="secondaryText" style={styles.hint}>
            {t('chooseKind')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  hint: { flex: 1, textAlign: 'center' },
  cancel: { minWidth: 112 },
});
