import { formatDistance } from '@traffic/core/incidents/distance-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { Section } from '../../ui/section';
import { Digits, Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { translations } from './translations';
import { useSettings } from './use-settings';

/** In descending order, like `Settings.alertDistancesM`. */
const DISTANCE_CHOICES_M = [2000, 1000, 500, 300];

interface DistanceOptionProps {
  distanceM: number;
  isSelected: boolean;
  onPress: () => void;
}

function DistanceOption({ distanceM, isSelected, onPress }: DistanceOptionProps): ReactNode {
  const { colors } = useTheme();
  const { value, unit, text } = formatDistance(distanceM, useSettings());
  const frameStyle = isSelected
    ? { backgroundColor: colors.panel, borderColor: colors.selectedFrame }
    : { backgroundColor: colors.surface, borderColor: colors.rule };
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={text}
      onPress={onPress}
      style={[styles.option, frameStyle]}
    >
      <Digits color={isSelected ? 'amber' : 'text'} maxFontSizeMultiplier={1.5}>
        {value}
      </Digits>
      <Text
        variant="caption"
        color={isSelected ? 'amber' : 'secondaryText'}
        maxFontSizeMultiplier={1.5}
      >
        {unit}
      </Text>
    </Touchable>
  );
}

export function AlertDistancesSection(): ReactNode {
  const { settings, toasts } = useApplication();
  const { alertDistancesM } = useSettings();
  const t = useTranslations(translations);

  function toggleDistance(toggledDistanceM: number): void {
    const newDistancesM = DISTANCE_CHOICES_M.filter(
      (distanceM) => alertDistancesM.includes(distanceM) !== (distanceM === toggledDistanceM),
    );
    if (newDistancesM.length === 0) toasts.showToast(t('lastAlertDistance'));
    else settings.setState({ alertDistancesM: newDistancesM });
  }

  return (
    <Section title={t('alertDistances')} footer={t('alertDistancesFooter')} variant="plain">
      <View style={styles.options}>
        {DISTANCE_CHOICES_M.map((distanceM) => (
          <DistanceOption
            key={distanceM}
            distanceM={distanceM}
            isSelected={alertDistancesM.includes(distanceM)}
            onPress={() => toggleDistance(distanceM)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
