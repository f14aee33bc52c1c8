import type { ReactNode } from 'react';
import { useTranslations } from '../../i18n/language-context';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { translations } from './translations';

export function Disclaimer(): ReactNode {
  const t = useTranslations(translations);
  return <Text>{t('disclaimer')}</Text>;
}

export function DisclaimerSection(): ReactNode {
  const t = useTranslations(translations);
  return (
    <Section title={t('disclaimerTitle')} variant="padded">
      <Disclaimer />
    </Section>
  );
}
