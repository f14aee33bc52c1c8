import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../../ui/font-scale-limit';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { useHeightClass } from '../../ui/use-height-class';
import { AdBanner } from '../ads/ad-banner';
import { useAlertView } from '../driving/use-alert-view';
import { StillTherePrompt } from '../votes/still-there-prompt';
import { AlertPanel } from './alert-panel';
import { DrivingControls } from './driving-controls';
import { IncidentList } from './list/incident-list';
import { ListTitle } from './list/list-title';
import { MapFrame, type MapPanelsProps } from './map-frame';

/** On a phone the rows need the title's space, until the alert panel leaves room for one line only. */
function ColumnTitle(): ReactNode {
  const isCompact = useHeightClass() === 'compact';
  const isListHidden = useAlertView(
    (view) => view.nextAlert !== null && view.nearestIncidents.length > 0,
  );
  if (!isCompact) return <ListTitle />;
  return (
    isListHidden && (
      <View style={styles.strip}>
        <ListTitle isListHidden />
      </View>
    )
  );
}

/** One column of panels at the left of the map, for a car mount and a desktop. */
export function LandscapePanels({ onFrameLayout, onClearAreaLayout }: MapPanelsProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const insetStyle = {
    paddingTop: insets.top + SPACING.sm,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: Math.max(insets.left, SPACING.sm),
  };
  return (
    <View style={[styles.panels, insetStyle]}>
      <View style={[styles.column, isLargeText && styles.wideColumn]}>
        <AlertPanel />
        <View style={styles.fill}>
          <View
            style={[styles.list, { backgroundColor: colors.surface, borderColor: colors.rule }]}
          >
            <IncidentList List={FlatList} title={<ColumnTitle />} />
          </View>
        </View>
        <AdBanner />
        <DrivingControls />
      </View>
      <View style={styles.fill} onLayout={onFrameLayout}>
        <MapFrame onClearAreaLayout={onClearAreaLayout} prompt={<StillTherePrompt />} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  column: {
    width: '44%',
    minWidth: 328,
    maxWidth: 400,
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  wideColumn: { maxWidth: MAX_CONTENT_WIDTH },
  strip: { paddingVertical: SPACING.xs },
  fill: { flex: 1, pointerEvents: 'box-none' },
  list: { flexShrink: 1, overflow: 'hidden', borderRadius: RADIUS.panel, borderWidth: 1 },
});
