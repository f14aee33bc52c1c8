import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useFailureFormatters } from '../../api/failure-reason';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { AD_CONSENT_QUERY_KEY, useAdConsent } from '../ads/use-ad-consent';
import { RedeemForm, type RedeemFormProps } from './redeem-form';
import { translations } from './translations';

export function AdsSection(props: RedeemFormProps): ReactNode {
  const t = useTranslations(translations);
  const { community, toasts } = useApplication();
  const { formatError } = useFailureFormatters();
  const consent = useAdConsent();

  function showPrivacyOptions(): void {
    community.ads?.showPrivacyOptions().then(
      (newConsent) => community.queryClient.setQueryData(AD_CONSENT_QUERY_KEY, newConsent),
      (error: unknown) => toasts.showToast(formatError(error), 'error'),
    );
  }

  return (
    <Section title={t('adsTitle')}>
      {props.profile.adFree ? (
        <Row icon={BadgeCheck} title={t('adFree')} />
      ) : (
        <Row icon={Megaphone} title={t('adsShown')} description={t('adsShownHint')} />
      )}
      <RedeemForm {...props} />
      {consent?.arePrivacyOptionsRequired && (
        <Row title={t('adPrivacy')} onPress={showPrivacyOptions} />
      )}
    </Section>
  );
}
