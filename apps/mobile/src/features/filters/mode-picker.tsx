import type { Settings } from '@traffic/core/settings/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTranslations } from '../../i18n/language-context';
import { useIsLargeText } from '../../ui/font-scale-limit';
import { Option } from '../../ui/option';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';
import { translations } from './translations';

type Mode = Settings['mode'];

const MODES: Mode[] = ['ahead', 'around'];

/** The area that each mode shows, around a vehicle at (32, 32). */
const COVERAGE_PATHS: Record<Mode, string> = {
  ahead: 'M32 32 10.8 10.8a30 30 0 0 1 42.4 0z',
  around: 'M32 2a30 30 0 0 1 0 60 30 30 0 0 1 0-60z',
};

function CoverageDiagram({ mode }: { mode: Mode }): ReactNode {
  const { text, outline } = useTheme().colors;
  return (
    <Svg width={64} height={64}>
      <Circle cx={32} cy={32} r={30} fill="none" stroke={outline} strokeDasharray="2 4" />
      <Path
        d={COVERAGE_PATHS[mode]}
        fill={text}
        fillOpacity={0.2}
        stroke={text}
        strokeWidth={1.5}
      />
      <Path d="M32 24l7 17-7-4-7 4z" fill={text} />
    </Svg>
  );
}

export function ModePicker(props: { value: Mode; onChange: (mode: Mode) => void }): ReactNode {
  const t = useTranslations(translations);
  const flexBasis = useIsLargeText() ? '100%' : 0;
  return (
    <View role="radiogroup" aria-label={t('mode')} style={styles.group}>
      {MODES.map((mode) => (
        <Option
          key={mode}
          role="radio"
          isSelected={mode === props.value}
          onPress={() => props.onChange(mode)}
          style={{ flexBasis, padding: SPACING.md }}
          testID={`mode-${mode}`}
        >
          <CoverageDiagram mode={mode} />
          <Text variant="heading" style={styles.name}>
            {t(mode)}
          </Text>
          <Text variant="caption" color="secondaryText" style={styles.description}>
            {t(`${mode}Description`)}
          </Text>
        </Option>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  name: { marginTop: SPACING.sm },
  description: { textAlign: 'center' },
});
