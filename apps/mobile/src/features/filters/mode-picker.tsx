import type { Settings } from '@traffic/core/settings/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTranslations } from '../../i18n/language-context';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { translations } from './translations';

type Mode = Settings['mode'];

const MODES: Mode[] = ['ahead', 'around'];

/** The area that each mode shows, around a vehicle at (32, 32). */
const COVERAGE_PATHS: Record<Mode, string> = {
  ahead: 'M32 32 10.8 10.8a30 30 0 0 1 42.4 0z',
  around: 'M32 2a30 30 0 0 1 0 60 30 30 0 0 1 0-60z',
};

export function ModePicker(props: { value: Mode; onChange: (mode: Mode) => void }): ReactNode {
  const t = useTranslations(translations);
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('mode')} style={styles.group}>
      {MODES.map((mode) => {
        const isSelected = mode === props.value;
        const coverageColor = isSelected ? colors.amber : colors.outline;
        const optionStyle = isSelected
          ? { backgroundColor: colors.panel, borderColor: colors.selectedFrame }
          : { backgroundColor: colors.surface, borderColor: colors.rule };
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(mode)}
            style={[styles.option, optionStyle]}
            testID={`mode-${mode}`}
          >
            <Svg width={64} height={64}>
              <Circle
                cx={32}
                cy={32}
                r={30}
                fill="none"
                stroke={colors.outline}
                strokeDasharray="2 4"
              />
              <Path
                d={COVERAGE_PATHS[mode]}
                fill={coverageColor}
                fillOpacity={0.25}
                stroke={coverageColor}
                strokeWidth={1.5}
              />
              <Path d="M32 24l7 17-7-4-7 4z" fill={isSelected ? colors.panelText : colors.text} />
            </Svg>
            <Text
              variant="heading"
              color={isSelected ? 'amber' : 'text'}
              maxFontSizeMultiplier={1.5}
              style={styles.name}
            >
              {t(mode)}
            </Text>
            <Text
              variant="caption"
              color={isSelected ? 'panelSecondaryText' : 'secondaryText'}
              maxFontSizeMultiplier={1.5}
              style={styles.description}
            >
              {t(`${mode}Description`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  name: { marginTop: SPACING.sm },
  description: { textAlign: 'center' },
});
