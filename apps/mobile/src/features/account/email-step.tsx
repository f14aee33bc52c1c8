import { zodResolver } from '@hookform/resolvers/zod';
import { authEndpoints } from '@traffic/core/api/auth';
import { INCIDENT_KINDS } from '@traffic/core/api/incident';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFailureFormatters } from '../../api/failure-reason';
import { useApplication } from '../../application/application-provider';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { NoticeFontScaleLimit } from '../../ui/font-scale-limit';
import { FormField } from '../../ui/forms/form-field';
import { KindIcon } from '../../ui/kind-icon';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { translations } from './translations';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  /** Other ways to sign in. */
  children: ReactNode;
}

export function EmailStep({ initialEmail, onCodeSent, children }: EmailStepProps): ReactNode {
  const t = useTranslations(translations);
  const router = useRouter();
  const { account } = useApplication().community;
  const { formatError } = useFailureFormatters();
  const form = useForm({
    resolver: zodResolver(authEndpoints.requestEmailCode.body),
    defaultValues: { email: initialEmail, language: useLanguage() },
  });
  const submitForm = form.handleSubmit(async (body) => {
    try {
      await account.callEndpoint(authEndpoints.requestEmailCode, { body });
      onCodeSent(body.email);
    } catch (error) {
      form.setError('email', { message: formatError(error) });
    }
  });

  return (
    <>
      <Panel style={styles.sign}>
        <View style={styles.kinds}>
          {INCIDENT_KINDS.map((kind) => (
            <KindIcon key={kind} kind={kind} size={32} />
          ))}
        </View>
        <NoticeFontScaleLimit>
          <Text variant="heading" color="amber">
            {t('headline')}
          </Text>
          <Text variant="caption" color="panelSecondaryText">
            {t('benefit')}
          </Text>
        </NoticeFontScaleLimit>
      </Panel>
      <Section variant="plain">
        <FormField
          control={form.control}
          name="email"
          label={t('email')}
          hint={t('emailHint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => void submitForm()}
          testID="email"
        />
        <Button
          label={t('sendCode')}
          isLoading={form.formState.isSubmitting}
          onPress={() => void submitForm()}
        />
        {children}
      </Section>
      <View style={styles.terms}>
        <Text variant="caption" color="secondaryText" style={styles.agreement}>
          {t('agreement')}
        </Text>
        <Button label={t('terms')} variant="link" onPress={() => router.push('/about')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sign: { gap: SPACING.xs, padding: SPACING.lg },
  kinds: { flexDirection: 'row', gap: SPACING.xs, marginBottom: SPACING.sm },
  terms: { marginTop: 'auto' },
  agreement: { textAlign: 'center' },
});
