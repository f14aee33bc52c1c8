import { formatDistance } from '@traffic/core/incidents/distance-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../../i18n/language-context';
import { Digits, Text } from '../../../ui/text';
import { useSettings } from '../../settings/use-settings';
import { translations } from '../translations';

type DistanceText = ReturnType<typeof formatDistance>;

/** A `distanceM` of 0 is inside the incident's extent, and has words instead of a value and a unit. */
export function useDistanceFormatter(): (distanceM: number) => DistanceText {
  const settings = useSettings();
  const text = useTranslations(translations)('here');
  return (distanceM) =>
    distanceM === 0 ? { value: '', unit: text, text } : formatDistance(distanceM, settings);
}

export function IncidentDistance({
  value,
  unit,
  size,
}: DistanceText & { size?: number }): ReactNode {
  return (
    <View style={styles.distance}>
      {value !== '' && <Digits size={size}>{value}</Digits>}
      <Text variant="captionStrong">{` ${unit}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ distance: { flexDirection: 'row', alignItems: 'baseline' } });
