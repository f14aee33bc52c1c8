import { useRouter } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { logFailure } from '../../application/log-failure';
import { useLanguage, useTranslations } from '../../i18n/language-context';
import { Button, IconButton } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { SPACING, useTheme } from '../../ui/theme';
import { DisclaimerCard, LocationCard, VoiceCard } from './cards';
import { translations } from './translations';

const CARDS = [DisclaimerCard, LocationCard, VoiceCard];

function ProgressHeader({ cardIndex }: { cardIndex: number }): ReactNode {
  const { colors } = useTheme();
  const { settings } = useApplication();
  const t = useTranslations(translations);
  const otherLanguage = useLanguage() === 'en' ? 'zh-TW' : 'en';
  return (
    <View style={[styles.row, styles.header]}>
      <View
        accessible
        role="img"
        aria-label={t('step', { step: cardIndex + 1, stepCount: CARDS.length })}
        style={styles.row}
      >
        {CARDS.map((_, index) => (
          <View
            key={index}
            style={[
              styles.step,
              { backgroundColor: index <= cardIndex ? colors.selectedFrame : colors.rule },
            ]}
          />
        ))}
      </View>
      <Button
        variant="link"
        label={t('otherLanguage')}
        onPress={() => settings.setState({ language: otherLanguage })}
      />
    </View>
  );
}

export function OnboardingScreen(): ReactNode {
  const { settings, location, localNotifier } = useApplication();
  const t = useTranslations(translations);
  const router = useRouter();
  const [cardIndex, setCardIndex] = useState(0);
  const [isRequesting, setIsRequesting] = useState(false);
  const CurrentCard = CARDS[cardIndex] ?? DisclaimerCard;
  const isLastCard = cardIndex === CARDS.length - 1;

  async function requestPermissions(): Promise<void> {
    await location.requestPermissions();
    await localNotifier?.requestPermission().catch(logFailure('request notifications'));
  }

  async function acceptDisclaimer(): Promise<void> {
    setIsRequesting(true);
    settings.setState({ disclaimerAccepted: true });
    const prompts = requestPermissions();
    // A browser's prompt is not modal, and may stay unanswered.
    if (Platform.OS !== 'web') await prompts;
    router.replace('/');
  }

  const footer = (
    <View style={styles.row}>
      {cardIndex > 0 && (
        <IconButton
          icon={ArrowLeft}
          variant="secondary"
          label={t('previous')}
          isDisabled={isRequesting}
          onPress={() => setCardIndex(cardIndex - 1)}
          style={styles.previous}
        />
      )}
      <Button
        label={t(isLastCard ? 'accept' : 'next')}
        isLoading={isRequesting}
        onPress={() => (isLastCard ? void acceptDisclaimer() : setCardIndex(cardIndex + 1))}
        style={styles.next}
      />
    </View>
  );

  return (
    // The key returns the scroll position to the top for each card.
    <Screen key={cardIndex} footer={footer} testID="onboarding-screen">
      <ProgressHeader cardIndex={cardIndex} />
      <CurrentCard />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  header: {
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACING.lg,
    marginRight: -SPACING.md,
  },
  step: { width: 32, height: 4 },
  previous: { width: 56, height: 'auto' },
  next: { flex: 1 },
});
