import type { Incident } from '@traffic/core/api/incident';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/button-row';
import { useDialogs } from '../../ui/dialog';
import { EditorButtons } from '../../ui/forms/editor-buttons';
import { Section } from '../../ui/section';
import { getTargetIncidentId } from '../offline-queue/queued-write';
import { useOwnWrites } from '../offline-queue/use-own-writes';
import { NoteField, showNoteRefusal, useNoteForm } from './note-field';
import { translations } from './translations';
import { useSubmitWrite } from './use-submit-write';

interface NoteEditorProps {
  incident: Incident;
  initialNote: string;
  onClose: () => void;
}

function NoteEditor({ incident, initialNote, onClose }: NoteEditorProps): ReactNode {
  const submitWrite = useSubmitWrite();
  const form = useNoteForm(initialNote);
  const saveNote = form.handleSubmit(async ({ note }) => {
    const isAccepted = await submitWrite(
      { operation: { type: 'edit', incidentId: incident.id, kind: incident.kind, note } },
      (refusal) => showNoteRefusal(form, refusal),
    );
    if (isAccepted) onClose();
  });
  return (
    <Section variant="plain">
      <NoteField form={form} />
      <EditorButtons
        isDirty={form.formState.isDirty}
        isSaving={form.formState.isSubmitting}
        onSave={() => void saveNote()}
        onCancel={onClose}
      />
    </Section>
  );
}

interface OwnReportActionsProps {
  incident: Incident;
  onDeleted?: () => void;
}

/** Edit note and Delete. Both go through the offline queue. */
export function OwnReportActions({ incident, onDeleted }: OwnReportActionsProps): ReactNode {
  const t = useTranslations(translations);
  const { confirmAction } = useDialogs();
  const submitWrite = useSubmitWrite();
  const [isEditing, setIsEditing] = useState(false);
  const { writes } = useOwnWrites();
  const operation = writes.find((write) => getTargetIncidentId(write) === incident.id)?.operation;

  async function deleteReport(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const deletion = { type: 'delete', incidentId: incident.id, kind: incident.kind } as const;
    if (await submitWrite({ operation: deletion })) onDeleted?.();
  }

  if (operation?.type === 'delete') {
    return <Banner tone="warning" icon={CloudUpload} message={t('deletePending')} />;
  }
  if (isEditing) {
    return (
      <NoteEditor
        incident={incident}
        initialNote={operation?.note ?? incident.text}
        onClose={() => setIsEditing(false)}
      />
    );
  }
  return (
    <Section variant="plain">
      {operation && (
        <Banner
          tone="warning"
          icon={CloudUpload}
          message={t('editPending', { note: operation.note })}
        />
      )}
      <ButtonRow>
        {incident.status !== 'hidden' && (
          <Button
            label={t('editNote')}
            icon={Pencil}
            variant="secondary"
            onPress={() => setIsEditing(true)}
            testID="edit-note"
          />
        )}
        <Button
          label={t('delete')}
          icon={Trash}
          variant="secondary"
          onPress={() => void deleteReport()}
        />
      </ButtonRow>
    </Section>
  );
}
