import type { SignInResponse } from '@traffic/core/api/auth';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useGoBack } from '../../ui/use-go-back';
import { AppleSignInOption } from './apple-sign-in-option';
import { CodeStep } from './code-step';
import { DisplayNameForm } from './display-name-form';
import { EmailStep } from './email-step';
import { translations } from './translations';
import { useProfile } from './use-profile';

export function SignInFlow({ onComplete }: { onComplete: () => void }): ReactNode {
  const t = useTranslations(translations);
  const { account, appleSignIn } = useApplication().community;
  const [signedOutStep, setSignedOutStep] = useState<'email' | 'code'>('email');
  const [signedInStep, setSignedInStep] = useState<'name' | 'complete'>('complete');
  const step = useProfile() ? signedInStep : signedOutStep;
  const [email, setEmail] = useState('');
  const showEmailStep = () => setSignedOutStep('email');

  // As an effect, this does not navigate when a response arrives after the user has left.
  const notifyCompletion = useEffectEvent(onComplete);
  useEffect(() => {
    if (step === 'complete') notifyCompletion();
  }, [step]);

  async function startSession(response: SignInResponse): Promise<void> {
    setSignedInStep(response.isNewUser ? 'name' : 'complete');
    await account.signIn(response);
  }

  return (
    <Screen
      title={t('title')}
      onBack={step === 'code' ? showEmailStep : undefined}
      testID="sign-in-screen"
    >
      {step === 'email' && (
        <EmailStep
          initialEmail={email}
          onCodeSent={(address) => {
            setEmail(address);
            setSignedOutStep('code');
          }}
        >
          {appleSignIn && (
            <AppleSignInOption
              appleSignIn={appleSignIn}
              // The App Store rejects apps that ask for a name that Apple has already supplied.
              onVerified={(response) => startSession({ ...response, isNewUser: false })}
            />
          )}
        </EmailStep>
      )}
      {step === 'code' && (
        <CodeStep email={email} onVerified={startSession} onChangeEmail={showEmailStep} />
      )}
      {step === 'name' && (
        <>
          <Text variant="heading">{t('nameHeading')}</Text>
          <DisplayNameForm onSaved={() => setSignedInStep('complete')} />
        </>
      )}
    </Screen>
  );
}

export function SignInScreen(): ReactNode {
  return <SignInFlow onComplete={useGoBack()} />;
}
