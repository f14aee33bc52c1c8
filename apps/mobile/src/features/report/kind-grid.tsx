import { INCIDENT_KINDS, type IncidentKind } from '@traffic/core/api/incident';
import { KIND_LABELS, localizeName } from '@traffic/core/incidents/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/language-context';
import { KindIcon } from '../../ui/kind-icon';
import { Text } from '../../ui/text';
import { CONTROL_SIZE, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useHeightClass } from '../../ui/use-height-class';

const LAYOUTS = {
  compact: { columnCount: 3, iconSize: 40, labelVariant: 'bodyStrong', maxFontScale: 1 },
  regular: { columnCount: 2, iconSize: 64, labelVariant: 'bodyStrong', maxFontScale: 1.15 },
  tall: { columnCount: 2, iconSize: 80, labelVariant: 'heading', maxFontScale: 1.3 },
} as const;
interface KindGridProps {
  selectedKind: IncidentKind | null;
  onSelect: (kind: IncidentKind) => void;
}

function KindButton(props: KindGridProps & { kind: IncidentKind }): ReactNode {
  const { kind, selectedKind, onSelect } = props;
  const { iconSize, labelVariant, maxFontScale } = LAYOUTS[useHeightClass()];
  const { colors } = useTheme();
  const label = localizeName(KIND_LABELS[kind], useLanguage());
  const isSelected = kind === selectedKind;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(kind)}
      style={[styles.button, { backgroundColor: colors.panel, borderColor: colors.panelFrame }]}
      testID={`report-kind-${kind}`}
    >
      {isSelected && <View style={[styles.selection, { borderColor: colors.amber }]} />}
      <KindIcon kind={kind} size={iconSize} />
      <Text
        variant={labelVariant}
        color={isSelected ? 'amber' : 'panelText'}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Fills the free height, so that each button is as large as the screen allows. */
export function KindGrid(props: KindGridProps & { label: string }): ReactNode {
  const { columnCount } = LAYOUTS[useHeightClass()];
  const rows = Array.from({ length: INCIDENT_KINDS.length / columnCount }, (_, rowIndex) =>
    INCIDENT_KINDS.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.grid}>
      {rows.map((kinds) => (
        <View key={kinds.join()} style={styles.row}>
          {kinds.map((kind) => (
            <KindButton key={kind} kind={kind} {...props} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: SPACING.sm },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: CONTROL_SIZE.driving,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
  },
  selection: { position: 'absolute', inset: -1, borderRadius: RADIUS.panel, borderWidth: 5 },
  label: { textAlign: 'center' },
});
