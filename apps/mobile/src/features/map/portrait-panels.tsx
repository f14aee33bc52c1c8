import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../../ui/theme';
import { AdBanner } from '../ads/ad-banner';
import { StillTherePrompt } from '../votes/still-there-prompt';
import { AlertPanel } from './alert-panel';
import { DrivingControls } from './driving-controls';
import { INCIDENT_ROW_HEIGHT } from './list/incident-row';
import { IncidentSheet, SHEET_HANDLE_HEIGHT } from './list/incident-sheet';
import { MapFrame, type MapPanelsProps } from './map-frame';

/** The resting sheet gives up rows until this much of the map is clear. */
const MIN_CLEAR_HEIGHT = 170;

/** The alert at the top, and the sheet above the controls. The sheet covers neither. */
export function PortraitPanels({ onFrameLayout, onClearAreaLayout }: MapPanelsProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [summaryHeight, setSummaryHeight] = useState(INCIDENT_ROW_HEIGHT);
  // The height that the clear area and the resting sheet's list divide between them.
  const [sharedHeight, setSharedHeight] = useState(0);
  const rowCount = Math.floor((sharedHeight - MIN_CLEAR_HEIGHT) / INCIDENT_ROW_HEIGHT);
  const listHeight = Math.min(summaryHeight, Math.max(rowCount, 0) * INCIDENT_ROW_HEIGHT);
  const restingHeight = SHEET_HANDLE_HEIGHT + listHeight;

  return (
    <View style={[styles.panels, { paddingTop: insets.top + SPACING.sm }]}>
      <AlertPanel style={styles.alert} />
      <View style={styles.frame} onLayout={onFrameLayout}>
        <View style={[styles.panels, { marginBottom: restingHeight }]}>
          <MapFrame
            onClearAreaLayout={(event) => {
              const { width, height } = event.nativeEvent.layout;
              if (width > 0) setSharedHeight(Math.round(height + listHeight));
              onClearAreaLayout(event);
            }}
          />
        </View>
        <IncidentSheet restingHeight={restingHeight} onSummaryHeightChange={setSummaryHeight} />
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
