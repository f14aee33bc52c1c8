import type { RoadSection, SpeedCamera } from '@traffic/core/api/conditions';
import { toLonLat } from '@traffic/core/geo/geometry';
import { KIND_COLORS, SIGN_COLORS } from '../../ui/theme';
import type { MapOverlay, OverlayLayer } from '../map/view/map-view-props';
import { getSpeedBand } from './speed-bands';
import type { KnownSpeeds } from './use-known-speeds';

const SPEED_LAYERS: OverlayLayer[] = [
  {
    id: 'section-speeds',
    type: 'line',
    layout: { 'line-join': 'round', 'line-sort-key': ['get', 'width'] },
    paint: {
      'line-color': ['get', 'color'],
      // prettier-ignore
      'line-width': ['interpolate', ['linear'], ['zoom'], 6, ['*', ['get', 'width'], 0.5], 12, ['get', 'width']],
      // Moves each carriageway to its right, until the zoom itself separates the two.
      'line-offset': ['interpolate', ['linear'], ['zoom'], 6, 1.5, 12, 3, 16, 0],
    },
  },
];

const CAMERA_DOT_MIN_ZOOM = 10;
/** Below this zoom, a city's cameras would outnumber and outshine its incidents. */
const CAMERA_SIGN_MIN_ZOOM = 13;
const CAMERA_COLOR = KIND_COLORS.speed_enforcement.fill;

const CAMERA_LAYERS: OverlayLayer[] = [
  {
    id: 'camera-dots',
    type: 'circle',
    minzoom: CAMERA_DOT_MIN_ZOOM,
    maxzoom: CAMERA_SIGN_MIN_ZOOM,
    paint: {
      'circle-color': CAMERA_COLOR,
      'circle-radius': ['interpolate', ['linear'], ['zoom'], 10, 2, 13, 4],
    },
  },
  {
    id: 'camera-signs',
    type: 'circle',
    minzoom: CAMERA_SIGN_MIN_ZOOM,
    paint: {
      'circle-color': '#FFFFFF',
      'circle-radius': 10,
      'circle-stroke-color': CAMERA_COLOR,
      'circle-stroke-width': 2.5,
    },
  },
  {
    id: 'camera-limits',
    type: 'symbol',
    minzoom: CAMERA_SIGN_MIN_ZOOM,
    layout: {
      'text-field': ['get', 'speedLimit'],
      'text-font': ['Noto Sans Bold'],
      'text-size': 10.5,
      'text-padding': 0,
    },
    paint: { 'text-color': SIGN_COLORS.ink },
  },
];

/** A section with an unknown speed is not drawn. */
export function createSpeedOverlay(
  sections: readonly RoadSection[],
  speedsKmh: KnownSpeeds,
): MapOverlay {
  const features = sections.flatMap(({ id, extent }) => {
    const speedKmh = speedsKmh.get(id);
    if (speedKmh === undefined) return [];
    const geometry = { type: 'LineString' as const, coordinates: extent.path };
    return { type: 'Feature' as const, geometry, properties: getSpeedBand(speedKmh) };
  });
  return { id: 'section-speeds', features, layers: SPEED_LAYERS };
}

/** The limit stays in km/h whatever the user's units, as on the roadside sign. */
export function createCameraOverlay(cameras: readonly SpeedCamera[]): MapOverlay {
  const features = cameras.map((camera) => ({
    type: 'Feature' as const,
    geometry: { type: 'Point' as const, coordinates: toLonLat(camera) },
    properties: { speedLimit: String(camera.speedLimitKmh ?? '') },
  }));
  return { id: 'speed-cameras', features, layers: CAMERA_LAYERS };
}
