import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { NoticeFontScaleLimit } from '../../ui/font-scale-limit';
import { SPACING } from '../../ui/theme';
import { DrivingNotices } from '../driving/driving-notices';
import { PendingWritesBar } from '../offline-queue/pending-writes-bar';
import { CurrentRoadSign } from './current-road-sign';
import { DataNotice } from './data-notice';
import { MapAttribution } from './map-attribution';
import { MapToolbar } from './map-toolbar';

/** Both arrangements of the Map screen report where they leave the map uncovered. */
export interface MapPanelsProps {
  /** The container of `MapFrame`, relative to the screen. */
  onFrameLayout: (event: LayoutChangeEvent) => void;
  /** The clear area, relative to that container. */
  onClearAreaLayout: (event: LayoutChangeEvent) => void;
  /** That container's height below the toolbar and the notices. */
  availableHeight: number;
}

/** The toolbar, notices and signs around the map's clear area. */
export function MapFrame({
  onClearAreaLayout,
  prompt,
}: Pick<MapPanelsProps, 'onClearAreaLayout'> & { prompt?: ReactNode }): ReactNode {
  return (
    <View style={styles.frame}>
      <MapToolbar />
      <NoticeFontScaleLimit>
        <DataNotice />
        <DrivingNotices />
        <PendingWritesBar />
      </NoticeFontScaleLimit>
      <View style={styles.clearArea} onLayout={onClearAreaLayout} />
      <CurrentRoadSign />
      {prompt}
      <MapAttribution />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.lg,
    pointerEvents: 'box-none',
  },
  clearArea: { flex: 1, pointerEvents: 'none' },
});
