import { zodResolver } from '@hookform/resolvers/zod';
import { userEndpoints } from '@traffic/core/api/users';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFailureFormatters } from '../../api/failure-reason';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { EditorButtons } from '../../ui/forms/editor-buttons';
import { FormField } from '../../ui/forms/form-field';
import { Section } from '../../ui/section';
import { translations } from './translations';
import { useProfile } from './use-profile';

interface DisplayNameFormProps {
  onSaved: () => void;
  /** Without it, the form is a step of the sign-in, with one Continue button. */
  onCancel?: () => void;
}

export function DisplayNameForm({ onSaved, onCancel }: DisplayNameFormProps): ReactNode {
  const t = useTranslations(translations);
  const { account } = useApplication().community;
  const { formatError } = useFailureFormatters();
  const form = useForm({
    resolver: zodResolver(userEndpoints.updateProfile.body),
    defaultValues: { displayName: useProfile()?.displayName ?? '' },
  });
  const { isDirty, isSubmitting } = form.formState;
  const submitForm = () =>
    void form.handleSubmit(async (body) => {
      try {
        if (isDirty) {
          account.setProfile(await account.callEndpoint(userEndpoints.updateProfile, { body }));
        }
        onSaved();
      } catch (error) {
        form.setError('displayName', { message: formatError(error) });
      }
    })();

  return (
    <Section variant="plain">
      <FormField
        control={form.control}
        name="displayName"
        label={t('displayName')}
        hint={t('displayNameHint')}
        autoFocus
        selectTextOnFocus
        autoComplete="nickname"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        testID="display-name"
      />
      {onCancel ? (
        <EditorButtons
          isDirty={isDirty}
          isSaving={isSubmitting}
          onSave={submitForm}
          onCancel={onCancel}
        />
      ) : (
        <Button label={t('continue')} isLoading={isSubmitting} onPress={submitForm} />
      )}
    </Section>
  );
}
