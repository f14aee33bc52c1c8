/** The interface of `MapView`, which MapLibre Native and MapLibre GL JS both implement. */
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { BoundingBox, Position } from '@traffic/core/geo/geometry';
import type { Feature } from 'geojson';
import type { ReactElement } from 'react';

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 18;

export interface MapCamera {
  center: Position;
  zoom: number;
  bearing: number;
  /** The camera moves at a constant speed, so that consecutive moves join without a pause. */
  durationMs: number;
}

export interface MapViewport {
  box: BoundingBox;
  zoom: number;
  bearing: number;
}

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source'> : never;

export type OverlayLayer = WithoutSource<
  | CircleLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | SymbolLayerSpecification
>;

/** A GeoJSON source and its layers. `layers` must not change. */
export interface MapOverlay {
  id: string;
  features: Feature[];
  layers: readonly OverlayLayer[];
}

/** A view at a position. Unlike an overlay, it is visible to screen readers. */
export interface MapMarker extends Position {
  id: string;
  anchor: 'center' | 'bottom';
  /** Moves the marker to the right, in points. */
  offsetX?: number;
  zIndex?: number;
  label: string;
  testID: string;
  element: ReactElement;
  onPress?: () => void;
}

export interface MapViewProps {
  /** The map moves whenever this object's identity changes. Null leaves the camera to the user. */
  camera: MapCamera | null;
  /** In drawing order. The ids must not change. */
  overlays: readonly MapOverlay[];
  markers: readonly MapMarker[];
  /** Called when the user starts to pan or zoom. Without it the map ignores gestures. */
  onGesture?: () => void;
  onViewportChange?: (viewport: MapViewport) => void;
}
