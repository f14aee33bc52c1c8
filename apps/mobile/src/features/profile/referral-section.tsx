import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { Panel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { Digits, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { translations } from './translations';

export function ReferralSection({ code }: { code: string }): ReactNode {
  const t = useTranslations(translations);
  const { community, configuration, toasts } = useApplication();
  const characters = [...code];

  async function shareCode(): Promise<void> {
    try {
      // Without openExternalBrowser, LINE keeps the link in its own browser and no app opens.
      const link = `${configuration.serverUrl}/redeem?code=${code}&openExternalBrowser=1`;
      const result = await community.shareSheet.shareText(t('shareMessage', { code, link }));
      if (result === 'copied') toasts.showToast(t('copied'), 'success');
    } catch {
      toasts.showToast(t('shareFailed'), 'error');
    }
  }

  return (
    <Section title={t('referralTitle')} variant="padded">
      <View
        accessible
        role="img"
        aria-label={characters.join(' ')}
        style={styles.code}
        testID="referral-code"
      >
        {characters.map((character, index) => (
          <Panel key={index} style={styles.cell}>
            <Digits size={34} color="amber">
              {character}
            </Digits>
          </Panel>
        ))}
      </View>
      <Text variant="caption" color="secondaryText">
        {t('referralHint')}
      </Text>
      <Button label={t('share')} icon={Share} onPress={() => void shareCode()} />
    </Section>
  );
}

const styles = StyleSheet.create({
  code: { flexDirection: 'row', gap: SPACING.xs },
  cell: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm },
});
