import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { AdBanner } from '../ads/ad-banner';
import { StillTherePrompt } from '../votes/still-there-prompt';
import { AlertPanel } from './alert-panel';
import { DrivingControls } from './driving-controls';
import { IncidentList } from './list/incident-list';
import { ListTitle } from './list/list-title';
import { MapFrame, type MapPanelsProps } from './map-frame';

const MIN_TITLED_HEIGHT = 500;

/** One column of panels at the left of the map, for a car mount and a desktop. */
export function LandscapePanels({ onFrameLayout, onClearAreaLayout }: MapPanelsProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasRoomForTitle = useWindowDimensions().height >= MIN_TITLED_HEIGHT;
  const insetStyle = {
    paddingTop: insets.top + SPACING.sm,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: Math.max(insets.left, SPACING.sm),
  };
  return (
    <View style={[styles.panels, insetStyle]}>
      <View style={styles.column}>
        <AlertPanel />
        <View style={styles.fill}>
          <View
            style={[styles.list, { backgroundColor: colors.surface, borderColor: colors.rule }]}
          >
            <IncidentList List={FlatList} title={hasRoomForTitle && <ListTitle />} />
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
    width: '30%',
    minWidth: 328,
    maxWidth: 400,
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  fill: { flex: 1, pointerEvents: 'box-none' },
  list: { flexShrink: 1, overflow: 'hidden', borderRadius: RADIUS.panel, borderWidth: 1 },
});
