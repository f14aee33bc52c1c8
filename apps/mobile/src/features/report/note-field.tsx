import { zodResolver } from '@hookform/resolvers/zod';
import type { ApiError } from '@traffic/core/api/errors';
import { reportEndpoints } from '@traffic/core/api/reports';
import { countCharacters, MAX_NOTE_LENGTH } from '@traffic/core/api/text-fields';
import type { ReactNode } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslations } from '../../i18n/language-context';
import { FormField } from '../../ui/forms/form-field';
import { translations } from './translations';

type NoteForm = UseFormReturn<{ note: string }>;

export function useNoteForm(initialNote: string): NoteForm {
  return useForm({
    resolver: zodResolver(reportEndpoints.editNote.body),
    defaultValues: { note: initialNote },
    mode: 'onChange',
  });
}

/** Repeats a refusal beside the field when changing the note can resolve it. */
export function showNoteRefusal(form: NoteForm, { code }: ApiError): void {
  if (code === 'content_not_allowed' || code === 'checkpoint_not_allowed') {
    form.setError('note', { message: code });
  }
}

/** Sets no `maxLength`, which counts UTF-16 units and cuts off an input method's composition. */
export function NoteField({ form, onFocus }: { form: NoteForm; onFocus?: () => void }): ReactNode {
  const t = useTranslations(translations);
  const note = useWatch({ control: form.control, name: 'note' });
  return (
    <FormField
      control={form.control}
      name="note"
      label={t('noteLabel')}
      hint={`${countCharacters(note)} / ${MAX_NOTE_LENGTH}`}
      multiline
      autoFocus
      enterKeyHint="done"
      submitBehavior="blurAndSubmit"
      onFocus={onFocus}
      testID="note"
    />
  );
}
