import { useLocalSearchParams, useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Gift from 'lucide-react-native/icons/gift';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect, type ReactNode } from 'react';
import { errorTranslations } from '../../api/error-translations';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Banner } from '../../ui/banner';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/states';
import { useProfile } from '../account/use-profile';
import { PendingWritesSection } from '../offline-queue/pending-writes-section';
import { AdsSection } from './ads-section';
import { BlocksSection } from './blocks-section';
import { IdentitySection } from './identity-section';
import { OwnReportsSection } from './own-reports-section';
import type { RedeemFormProps } from './redeem-form';
import { ReferralSection } from './referral-section';
import { SessionSection } from './session-section';
import { translations } from './translations';

function ProfileSections({ profile, linkedCode }: RedeemFormProps): ReactNode {
  const t = useTranslations(translations);
  const translateError = useTranslations(errorTranslations);
  const router = useRouter();
  const { account } = useApplication().community;
  useEffect(() => void account.synchronize(), [account]);

  const adsSection = <AdsSection profile={profile} linkedCode={linkedCode} />;
  return (
    <>
      {profile.isSuspended && (
        <Banner tone="danger" icon={Ban} message={translateError('account_suspended')} />
      )}
      <IdentitySection profile={profile} />
      {profile.role === 'moderator' && (
        <Section>
          <Row
            icon={ShieldCheck}
            title={t('moderation')}
            onPress={() => router.push('/moderation')}
          />
        </Section>
      )}
      <PendingWritesSection />
      {linkedCode !== undefined && adsSection}
      <ReferralSection code={profile.referralCode} />
      {linkedCode === undefined && adsSection}
      <OwnReportsSection />
      <BlocksSection />
      <SessionSection userId={profile.id} />
    </>
  );
}

/** Also the target of a referral link, whose `code` parameter fills in the Redeem field. */
export function ProfileScreen(): ReactNode {
  const t = useTranslations(translations);
  const router = useRouter();
  const profile = useProfile();
  const [linkedCode] = [useLocalSearchParams().code].flat();
  return (
    <Screen title={t('title')} testID="profile-screen">
      {profile ? (
        <ProfileSections key={profile.id} profile={profile} linkedCode={linkedCode} />
      ) : (
        <EmptyState
          icon={linkedCode ? Gift : UserRound}
          title={t(linkedCode ? 'invitedTitle' : 'signedOutTitle')}
          message={t(linkedCode ? 'invitedMessage' : 'signedOutMessage')}
          action={{ label: t('signIn'), onPress: () => router.push('/sign-in') }}
        />
      )}
    </Screen>
  );
}
