import { INCIDENT_KINDS, type IncidentKind } from '@traffic/core/api/incident';
import { KIND_LABELS, localizeName } from '@traffic/core/incidents/vocabulary';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/language-context';
import { KindIcon } from '../../ui/kind-icon';
import { Text } from '../../ui/text';
import { CONTROL_SIZE, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

/** `compact` is for a phone in landscape. */
const LAYOUTS = {
  compact: { columnCount: 3, iconSize: 40, labelVariant: 'bodyStrong', maxFontScale: 1 },
  regular: { columnCount: 2, iconSize: 64, labelVariant: 'bodyStrong', maxFontScale: 1.15 },
  tall: { columnCount: 2, iconSize: 80, labelVariant: 'heading', maxFontScale: 1.3 },
} as const;
type LayoutName = keyof typeof LAYOUTS;

const MAX_COMPACT_HEIGHT = 500;
const MIN_TALL_HEIGHT = 800;

export function useKindGridLayout(): LayoutName {
  const { width, height } = useWindowDimensions();
  if (width > height && height < MAX_COMPACT_HEIGHT) return 'compact';
  return height < MIN_TALL_HEIGHT ? 'regular' : 'tall';
}

interface KindGridProps {
  selectedKind: IncidentKind | null;
  onSelect: (kind: IncidentKind) => void;
  layout: LayoutName;
}

function KindButton(props: KindGridProps & { kind: IncidentKind }): ReactNode {
  const { kind, selectedKind, onSelect, layout } = props;
  const { iconSize, labelVariant, maxFontScale } = LAYOUTS[layout];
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
  const { columnCount } = LAYOUTS[props.layout];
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
