import { zodResolver } from '@hookform/resolvers/zod';
import { authEndpoints, EMAIL_CODE_LIFETIME_MS, type SignInResponse } from '@traffic/core/api/auth';
import { emailCodeSchema } from '@traffic/core/api/text-fields';
import { MINUTE_MS } from '@traffic/core/time/clock';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useFailureFormatters } from '../../api/failure-reason';
import { useApplication } from '../../application/application-provider';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { NoticeFontScaleLimit } from '../../ui/font-scale-limit';
import { FormField } from '../../ui/forms/form-field';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useEndpointAction } from '../community/use-endpoint';
import { translations } from './translations';

interface CodeStepProps {
  email: string;
  onVerified: (response: SignInResponse) => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onVerified, onChangeEmail }: CodeStepProps): ReactNode {
  const t = useTranslations(translations);
  const language = useLanguage();
  const { account } = useApplication().community;
  const { formatError } = useFailureFormatters();
  const resending = useEndpointAction(authEndpoints.requestEmailCode, t('codeResent'));
  const form = useForm({
    resolver: zodResolver(authEndpoints.signInWithEmail.body),
    defaultValues: { email, language, code: '' },
    // A code that is still being typed is not wrong.
    reValidateMode: 'onSubmit',
  });
  const { isSubmitting } = form.formState;

  function submitForm(): void {
    // A code works once, so a second request would report the right code as wrong.
    if (isSubmitting) return;
    void form.handleSubmit(async (body) => {
      try {
        await onVerified(await account.callEndpoint(authEndpoints.signInWithEmail, { body }));
      } catch (error) {
        form.setError('code', { message: formatError(error) });
      }
    })();
  }

  return (
    <>
      <Section variant="plain">
        <NoticeFontScaleLimit>
          <Text variant="heading">{t('codeHeading')}</Text>
          <Text color="secondaryText">
            {t('codeSent', { email, minuteCount: EMAIL_CODE_LIFETIME_MS / MINUTE_MS })}
          </Text>
        </NoticeFontScaleLimit>
        <FormField
          control={form.control}
          name="code"
          label={t('code')}
          isCode
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={(text) => {
            if (emailCodeSchema.safeParse(text).success) submitForm();
          }}
          onSubmitEditing={submitForm}
          testID="email-code"
        />
        <Button label={t('verifyCode')} isLoading={isSubmitting} onPress={submitForm} />
      </Section>
      <View>
        <Button
          label={t('resendCode')}
          variant="link"
          isLoading={resending.isPending}
          onPress={() =>
            resending.mutate({ body: { email, language } }, { onSuccess: () => form.reset() })
          }
        />
        <Button label={t('changeEmail')} variant="link" onPress={onChangeEmail} />
      </View>
    </>
  );
}
