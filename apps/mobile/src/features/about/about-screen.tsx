import Constants from 'expo-constants';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { logFailure } from '../../application/log-failure';
import { useTranslations } from '../../i18n/language-context';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { DisclaimerSection } from './disclaimer';
import { translations } from './translations';

const DATA_CREDITS = [
  { name: 'policeRadio', url: 'https://www.pbs.npa.gov.tw' },
  { name: 'freewayBureau', url: 'https://www.freeway.gov.tw' },
  { name: 'highwayBureau', url: 'https://data.gov.tw/dataset/7040' },
  { name: 'policeAgency', url: 'https://data.gov.tw/dataset/7320' },
  { name: 'interiorMinistry', url: 'https://data.gov.tw/dataset/7441' },
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'openFreeMap', url: 'https://openfreemap.org' },
] as const;

function openUrl(url: string): void {
  Linking.openURL(url).catch(logFailure(`open ${url}`));
}

export function AboutScreen(): ReactNode {
  const { contactEmail } = useApplication().configuration;
  const t = useTranslations(translations);
  return (
    <Screen title={t('title')} testID="about-screen">
      <DisclaimerSection />
      <Section title={t('termsTitle')} variant="padded">
        <Text>{t('termsReports')}</Text>
        <Text>{t('termsModeration')}</Text>
      </Section>
      <Section title={t('privacyTitle')} variant="padded">
        <Text>{t('privacyLocation')}</Text>
        <Text>{t('privacyAccount')}</Text>
      </Section>
      {contactEmail !== null && (
        <Section title={t('contactTitle')}>
          <Row
            icon={Mail}
            title={contactEmail}
            description={t('contactDescription')}
            onPress={() => openUrl(`mailto:${contactEmail}`)}
          />
        </Section>
      )}
      <Section title={t('creditsTitle')} footer={t('creditsFooter')}>
        {DATA_CREDITS.map(({ name, url }) => (
          <Row
            key={name}
            title={t(name)}
            description={t(`${name}Use`)}
            trailing={<Icon glyph={ExternalLink} size={18} color="secondaryText" />}
            onPress={() => openUrl(url)}
          />
        ))}
      </Section>
      <Text variant="caption" color="secondaryText">
        {t('version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
