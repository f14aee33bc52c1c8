import { zodResolver } from '@hookform/resolvers/zod';
import { referralEndpoints, type Profile } from '@traffic/core/api/users';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFailureFormatters } from '../../api/failure-reason';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { useDateFormats } from '../../i18n/use-date-formats';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/forms/form-field';
import { SPACING } from '../../ui/theme';
import { translations } from './translations';

export interface RedeemFormProps {
  profile: Profile;
  /** The code of the referral link that opened the screen. */
  linkedCode: string | undefined;
}

export function RedeemForm({ profile, linkedCode }: RedeemFormProps): ReactNode {
  const t = useTranslations(translations);
  const { community, toasts } = useApplication();
  const { account } = community;
  const { formatError } = useFailureFormatters();
  const { formatDate } = useDateFormats();
  const form = useForm({
    resolver: zodResolver(referralEndpoints.redeemReferral.body),
    values: { code: linkedCode ?? '' },
    // Focus would reopen the keyboard over the error, because this field is low on its screen.
    shouldFocusError: false,
  });
  const submitForm = form.handleSubmit(async (body) => {
    try {
      account.setProfile(await account.callEndpoint(referralEndpoints.redeemReferral, { body }));
      form.reset({ code: '' });
      Keyboard.dismiss();
      toasts.showToast(t('redeemed'), 'success');
    } catch (error) {
      form.setError('code', { message: formatError(error) });
    }
  });

  return (
    <View style={styles.form}>
      <FormField
        control={form.control}
        name="code"
        label={t('redeemLabel')}
        hint={t(`${profile.redemptionStatus}Hint`, { date: formatDate(profile.redemptionEndsAt) })}
        isCode
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
        testID="redeem-code"
      />
      <Button
        label={t('redeem')}
        variant={linkedCode ? 'primary' : 'secondary'}
        isLoading={form.formState.isSubmitting}
        onPress={() => void submitForm()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md, padding: SPACING.lg } });
