import { formatDistance } from '@traffic/core/incidents/distance-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApplication } from '../../application/application-provider';
import { useTranslations } from '../../i18n/language-context';
import { useIsLargeText } from '../../ui/font-scale-limit';
import { Option } from '../../ui/option';
import { Section } from '../../ui/section';
import { Digits, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { translations } from './translations';
import { useSettings } from './use-settings';

/** In descending order, like `Settings.alertDistancesM`. */
const DISTANCE_CHOICES_M = [2000, 1000, 500, 300];

export function AlertDistancesSection(): ReactNode {
  const { settings, toasts } = useApplication();
  const { alertDistancesM, language, units } = useSettings();
  const flexBasis = useIsLargeText() ? '40%' : 0;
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
        {DISTANCE_CHOICES_M.map((distanceM) => {
          const { value, unit, text } = formatDistance(distanceM, { language, units });
          return (
            <Option
              key={distanceM}
              role="checkbox"
              aria-label={text}
              isSelected={alertDistancesM.includes(distanceM)}
              onPress={() => toggleDistance(distanceM)}
              style={{ flexBasis, paddingVertical: SPACING.sm }}
            >
              <Digits>{value}</Digits>
              <Text variant="caption">{unit}</Text>
            </Option>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
