import { useMemo, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
} from 'react-native';
import { DrivingFontScaleLimit, NoticeFontScaleLimit } from '../../ui/font-scale-limit';
import { IncidentMap } from './incident-map';
import { LandscapePanels } from './landscape-panels';
import type { MapLayout } from './map-camera';
import { PortraitPanels } from './portrait-panels';

const MIN_LANDSCAPE_WIDTH = 640;

function useMeasuredLayout(): [LayoutRectangle | null, (event: LayoutChangeEvent) => void] {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return [
    layout,
    ({ nativeEvent }) => {
      // A browser reports a zero size while another screen covers this one.
      if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
    },
  ];
}

export function MapScreen(): ReactNode {
  const windowSize = useWindowDimensions();
  const [screen, onScreenLayout] = useMeasuredLayout();
  const [frame, onFrameLayout] = useMeasuredLayout();
  const [clearArea, onClearAreaLayout] = useMeasuredLayout();
  const { width, height } = screen ?? windowSize;

  const layout = useMemo<MapLayout>(
    () => ({
      width,
      height,
      clearArea:
        frame && clearArea
          ? { ...clearArea, x: frame.x + clearArea.x, y: frame.y + clearArea.y }
          : { x: 0, y: 0, width, height },
    }),
    [width, height, frame, clearArea],
  );

  const Panels = width >= MIN_LANDSCAPE_WIDTH ? LandscapePanels : PortraitPanels;
  return (
    <View style={styles.screen} onLayout={onScreenLayout} testID="map-screen">
      <NoticeFontScaleLimit>
        <IncidentMap layout={layout} />
      </NoticeFontScaleLimit>
      <DrivingFontScaleLimit>
        <Panels
          availableHeight={frame && clearArea ? frame.height - clearArea.y : 0}
          onFrameLayout={onFrameLayout}
          onClearAreaLayout={onClearAreaLayout}
        />
      </DrivingFontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
