import { useMutation } from '@tanstack/react-query';
import { authEndpoints, type SignInResponse } from '@traffic/core/api/auth';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFailureFormatters } from '../../api/failure-reason';
import { useApplication } from '../../application/application-provider';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import type { AppleSignIn } from '../../platform/apple-sign-in/apple-sign-in';
import { Text } from '../../ui/text';
import { CONTROL_SIZE, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { translations } from './translations';

interface AppleSignInOptionProps {
  appleSignIn: AppleSignIn;
  onVerified: (response: SignInResponse) => Promise<void>;
}

export function AppleSignInOption({ appleSignIn, onVerified }: AppleSignInOptionProps): ReactNode {
  const t = useTranslations(translations);
  const language = useLanguage();
  const theme = useTheme();
  const { community, toasts } = useApplication();
  const { callEndpoint } = community.account;
  const { formatError } = useFailureFormatters();
  const signIn = useMutation({
    async mutationFn() {
      const { nonce } = await callEndpoint(authEndpoints.createAppleNonce, {});
      const credential = await appleSignIn.requestCredential(nonce);
      if (!credential) return;
      const body = { ...credential, language };
      await onVerified(await callEndpoint(authEndpoints.signInWithApple, { body }));
    },
    onError: (error) => toasts.showToast(formatError(error), 'error'),
  });

  return (
    <>
      <Text variant="caption" color="secondaryText" style={styles.separator}>
        {t('or')}
      </Text>
      <appleSignIn.Button
        isDarkTheme={theme.name === 'dark'}
        height={CONTROL_SIZE.regular + SPACING.xs}
        cornerRadius={RADIUS.control}
        onPress={() => {
          if (!signIn.isPending) signIn.mutate();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({ separator: { textAlign: 'center' } });
