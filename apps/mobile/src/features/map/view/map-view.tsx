/** `MapView` on MapLibre Native. */
import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as NativeMap,
  Marker,
  type CameraRef,
} from '@maplibre/maplibre-react-native';
import { toLonLat } from '@traffic/core/geo/geometry';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { logFailure } from '../../../application/log-failure';
import {
  MAX_ZOOM,
  MIN_ZOOM,
  type MapCamera,
  type MapMarker,
  type MapOverlay,
  type MapViewProps,
} from './map-view-props';
import { useMapStyle } from './use-map-style';

// `GeoJSONSource` serializes its data on every render.
const Overlay = memo(function Overlay({ id, features, layers }: MapOverlay) {
  return (
    <GeoJSONSource id={id} data={{ type: 'FeatureCollection', features }}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

function NativeMarker(marker: MapMarker): ReactNode {
  const { id, anchor, offsetX = 0, zIndex, label, testID, element, onPress } = marker;
  // The map recognizes taps itself, so a Pressable child would fire a second time.
  return (
    <Marker
      id={id}
      lngLat={toLonLat(marker)}
      anchor={anchor}
      offset={[offsetX, 0]}
      style={{ zIndex }}
      onPress={onPress}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        accessibilityActions={onPress && [{ name: 'activate' }]}
        onAccessibilityAction={onPress}
        testID={testID}
      >
        {element}
      </View>
    </Marker>
  );
}

function toViewState({ center, zoom, bearing }: MapCamera) {
  return { center: toLonLat(center), zoom, bearing };
}

export function MapView({
  camera,
  overlays,
  markers,
  onGesture,
  onViewportChange,
}: MapViewProps): ReactNode {
  const { mapStyle, handleLoadFailure } = useMapStyle();
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(camera ? toViewState(camera) : undefined);
  const [isReady, setIsReady] = useState(false);
  const isInteractive = onGesture !== undefined;

  useEffect(() => {
    // `setStop` throws until the native camera exists.
    if (!isReady || !camera) return;
    cameraRef.current
      ?.setStop({ ...toViewState(camera), duration: camera.durationMs, easing: 'linear' })
      .catch(logFailure('move the map camera'));
  }, [camera, isReady]);

  return (
    <NativeMap
      testID="map"
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      // A SurfaceView cannot be clipped or scrolled with its parent.
      androidView={isInteractive ? 'surface' : 'texture'}
      attribution={false}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      // Its zoom is animated, so it cannot be told from a camera move and would not stop one.
      doubleTapZoom={camera === null}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsReady(true)}
      onDidFailLoadingMap={handleLoadFailure}
      onRegionWillChange={({ nativeEvent }) => {
        // Android also sets `userInteraction` for `setStop`, but only a gesture is not animated.
        if (nativeEvent.userInteraction && !nativeEvent.animated) onGesture?.();
      }}
      onRegionDidChange={({ nativeEvent: { bounds, zoom, bearing } }) => {
        const [west, south, east, north] = bounds;
        onViewportChange?.({ box: { west, south, east, north }, zoom, bearing });
      }}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      {overlays.map((overlay) => (
        <Overlay key={overlay.id} {...overlay} />
      ))}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} {...marker} />
      ))}
    </NativeMap>
  );
}
