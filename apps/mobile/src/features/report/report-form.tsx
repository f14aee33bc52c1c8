import type { IncidentKind } from '@traffic/core/api/incident';
import { formatRoadLine } from '@traffic/core/incidents/incident-text';
import { KIND_LABELS, localizeName } from '@traffic/core/incidents/vocabulary';
import { impactAsync } from 'expo-haptics';
import { useNavigation } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { logFailure } from '../../application/log-failure';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { DrivingFontScaleLimit } from '../../ui/font-scale-limit';
import { useDiscardGuard } from '../../ui/forms/use-discard-guard';
import { Icon } from '../../ui/icon';
import { RouteShield } from '../../ui/route-shield';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useGoBack } from '../../ui/use-go-back';
import { useHeightClass } from '../../ui/use-height-class';
import { KindGrid } from './kind-grid';
import { NoteField, showNoteRefusal, useNoteForm } from './note-field';
import { PhotoAttachment } from './photo-attachment';
import { ReportControls } from './report-controls';
import type { ReportPosition } from './report-position';
import { translations } from './translations';
import { COUNTDOWN_DURATION_S } from './use-countdown';
import { useIsKeyboardOpen } from './use-is-keyboard-open';
import { useReportPhoto } from './use-report-photo';
import { useSubmitWrite } from './use-submit-write';

function RoadLabel({ road }: Pick<ReportPosition, 'road'>): ReactNode {
  const t = useTranslations(translations);
  const language = useLanguage();
  return (
    <View style={styles.road} testID="report-road">
      {road ? <RouteShield roadName={road.roadName} /> : <Icon glyph={MapPin} size={18} />}
      <Text
        variant="captionStrong"
        maxFontSizeMultiplier={1.1}
        numberOfLines={2}
        style={styles.roadText}
      >
        {road ? formatRoadLine(road, language) : t('currentPosition')}
      </Text>
    </View>
  );
}

export function ReportForm({ position }: { position: ReportPosition }): ReactNode {
  const t = useTranslations(translations);
  const language = useLanguage();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const submitWrite = useSubmitWrite();
  const isCompact = useHeightClass() === 'compact';

  const [kind, setKind] = useState<IncidentKind | null>(null);
  const [noteState, setNoteState] = useState<'hidden' | 'editing' | 'finished'>('hidden');
  const [isSending, setIsSending] = useState(false);
  const form = useNoteForm('');
  const photo = useReportPhoto();
  const hasAttachment = form.formState.isDirty || photo.uri !== null;
  const { releaseGuard } = useDiscardGuard(hasAttachment && !isSending);
  // In landscape, the keyboard and the controls together leave no room for the note.
  const areControlsHidden = useIsKeyboardOpen() && isCompact;

  function selectKind(newKind: IncidentKind): void {
    if (isSending) return;
    setKind(newKind);
    if (noteState === 'editing' && !form.formState.errors.note) setNoteState('finished');
    Keyboard.dismiss();
    // Confirms the tap to a driver whose eyes are back on the road.
    impactAsync().catch(logFailure('play haptic feedback'));
    const label = localizeName(KIND_LABELS[newKind], language);
    AccessibilityInfo.announceForAccessibility(
      t('countdown', { kind: label, count: COUNTDOWN_DURATION_S }),
    );
  }

  const sendReport = form.handleSubmit(async ({ note }) => {
    if (kind === null) return;
    setIsSending(true);
    const { lat, lon, heading, road, capturedAt } = position;
    const osmWayId = road?.osmWayId ?? null;
    const isAccepted = await submitWrite(
      {
        operation: { type: 'report', kind, lat, lon, heading, osmWayId, note },
        photoUri: photo.uri,
        createdAt: capturedAt,
      },
      hasAttachment ? (refusal) => showNoteRefusal(form, refusal) : undefined,
    );
    if (isAccepted) {
      releaseGuard();
      if (navigation.isFocused()) goBack();
    } else {
      // Without a pause or a cleared kind, the countdown would send the report again.
      if (note) setNoteState('editing');
      else setKind(null);
      setIsSending(false);
    }
  });

  return (
    <Screen
      title={t('title')}
      headerAction={<RoadLabel road={position.road} />}
      testID="report-screen"
      footer={
        !areControlsHidden && (
          <DrivingFontScaleLimit>
            <ReportControls
              kind={kind}
              isPaused={noteState === 'editing'}
              isSending={isSending}
              photo={photo}
              isCompact={isCompact}
              onAddNote={() => {
                setNoteState('editing');
                form.setFocus('note');
              }}
              onCancel={kind ? () => setKind(null) : goBack}
              onSend={() => void sendReport()}
            />
          </DrivingFontScaleLimit>
        )
      }
    >
      <View style={styles.content}>
        {noteState !== 'hidden' && (
          <NoteField form={form} onFocus={() => setNoteState('editing')} />
        )}
        <PhotoAttachment photo={photo} />
        <KindGrid label={t('title')} selectedKind={kind} onSelect={selectKind} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm },
  road: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '50%',
    paddingRight: SPACING.sm,
  },
  roadText: { flexShrink: 1 },
});
