import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../../ui/theme';
import { AdBanner } from '../ads/ad-banner';
import { StillTherePrompt } from '../votes/still-there-prompt';
import { AlertPanel } from './alert-panel';
import { DrivingControls } from './driving-controls';
import { IncidentSheet, SHEET_HANDLE_HEIGHT } from './list/incident-sheet';
import { MapFrame, type MapPanelsProps } from './map-frame';

/** What the resting sheet leaves for the vehicle, the road ahead of it and the current road sign. */
const MIN_MAP_HEIGHT = 230;

/** The alert at the top, and the sheet above the controls. The sheet covers neither. */
export function PortraitPanels({
  availableHeight,
  onFrameLayout,
  onClearAreaLayout,
}: MapPanelsProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [listHeights, setListHeights] = useState({ summary: 0, nearest: 0 });
  const maxListHeight = availableHeight - MIN_MAP_HEIGHT - SHEET_HANDLE_HEIGHT;
  const listHeight =
    [listHeights.summary, listHeights.nearest].find((height) => height <= maxListHeight) ?? 0;
  const restingHeight = SHEET_HANDLE_HEIGHT + listHeight;

  return (
    <View style={[styles.panels, { paddingTop: insets.top + SPACING.sm }]}>
      <AlertPanel style={styles.alert} />
      <View style={styles.frame} onLayout={onFrameLayout}>
        <View style={[styles.panels, { marginBottom: restingHeight }]}>
          <MapFrame onClearAreaLayout={onClearAreaLayout} />
        </View>
        <IncidentSheet
          restingHeight={restingHeight}
          onHeightChange={(part, height) =>
            setListHeights((heights) => ({ ...heights, [part]: height }))
          }
        />
      </View>
      <View
        style={[
          styles.controls,
          {
            backgroundColor: colors.surface,
            borderColor: colors.rule,
            paddingBottom: Math.max(insets.bottom, SPACING.sm),
          },
        ]}
      >
        <AdBanner />
        <StillTherePrompt />
        <DrivingControls />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1, pointerEvents: 'box-none' },
  alert: { marginHorizontal: SPACING.sm, marginBottom: SPACING.sm },
  frame: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  controls: { gap: SPACING.sm, padding: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
