import { convertSpeed } from '@traffic/core/incidents/distance-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslations } from '../../i18n/language-context';
import { Digits } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useSettings } from '../settings/use-settings';
import { SPEED_BANDS, SPEED_UNIT_SYMBOLS } from './speed-bands';
import { translations } from './translations';
import { useKnownSpeeds } from './use-known-speeds';

/** Renders nothing while the map shows no speeds. */
export function SpeedLegend(): ReactNode {
  const t = useTranslations(translations);
  const { colors } = useTheme();
  const { speedLayerOn, units } = useSettings();
  const hasSpeeds = useKnownSpeeds().size > 0;
  if (!speedLayerOn || !hasSpeeds) return null;

  const unit = SPEED_UNIT_SYMBOLS[units];
  return (
    <View
      accessible
      role="img"
      aria-label={t('legend', { unit })}
      style={[styles.legend, { backgroundColor: colors.surface, borderColor: colors.rule }]}
      testID="speed-legend"
    >
      {SPEED_BANDS.map(({ minSpeedKmh, color, width }, index) => (
        <View key={color} style={styles.band}>
          <View style={{ width: 12, height: width, backgroundColor: color }} />
          <Digits size={12} maxFontSizeMultiplier={1.2}>
            {minSpeedKmh > 0
              ? `${convertSpeed(minSpeedKmh, units)}+`
              : `<${convertSpeed(SPEED_BANDS[index - 1]?.minSpeedKmh ?? 0, units)}`}
          </Digits>
        </View>
      ))}
      <Digits size={12} color="secondaryText" maxFontSizeMultiplier={1.2} style={styles.unit}>
        {unit}
      </Digits>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: StyleSheet.hairlineWidth,
  },
  band: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  unit: { textAlign: 'center' },
});
