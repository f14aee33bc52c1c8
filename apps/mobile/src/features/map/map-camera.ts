/** Where the camera points while the user is not browsing. Screen lengths are in points. */
import type { Vehicle } from '@traffic/core/alerts/alert-view';
import {
  getBoxAround,
  getHeadingDifference,
  movePosition,
  type Position,
} from '@traffic/core/geo/geometry';
import type { Settings } from '@traffic/core/settings/settings';
import { MAX_ZOOM, MIN_ZOOM, type MapCamera, type MapViewport } from './view/map-view-props';

interface Point {
  x: number;
  y: number;
}

interface Size {
  width: number;
  height: number;
}

export interface MapLayout extends Size {
  /** The part of the map that no panel covers. */
  clearArea: Point & Size;
}

/** Web Mercator at the equator, for MapLibre's 512-point tiles. */
const METRES_PER_POINT_AT_ZOOM_0 = 78_271.517;

const MAIN_ISLAND = { center: { lat: 23.62, lon: 120.98 }, radiusM: 200_000 };
const MIN_RADIUS_POINTS = 110;
const VEHICLE_BOTTOM_MARGIN = 36;
const PIN_TOP_MARGIN = 32;
/** The interval between location fixes. */
const FOLLOW_DURATION_MS = 1000;
const ROTATION_DURATION_MS = 400;
const MAX_NORTH_UP_ZOOM = 9;

function getMetresPerPoint(lat: number, zoom: number): number {
  return (METRES_PER_POINT_AT_ZOOM_0 * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;
}

export function getFittingZoom(lat: number, lengthM: number, lengthPoints: number): number {
  const zoom = Math.log2((getMetresPerPoint(lat, 0) * lengthPoints) / lengthM);
  return Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
}

function getClearCenter({ clearArea }: MapLayout): Point {
  return { x: clearArea.x + clearArea.width / 2, y: clearArea.y + clearArea.height / 2 };
}

/** Returns the camera that shows `target` at the screen's `point`. */
export function aimCamera(
  target: Position,
  view: Omit<MapCamera, 'center'>,
  layout: MapLayout,
  point = getClearCenter(layout),
): MapCamera {
  const metresPerPoint = getMetresPerPoint(target.lat, view.zoom);
  const forwardM = (point.y - layout.height / 2) * metresPerPoint;
  const rightM = (layout.width / 2 - point.x) * metresPerPoint;
  const aheadOfTarget = movePosition(target, forwardM, view.bearing);
  return { ...view, center: movePosition(aheadOfTarget, rightM, view.bearing + 90) };
}

export function getNationalCamera(layout: MapLayout): MapCamera {
  const { center, radiusM } = MAIN_ISLAND;
  const radiusPoints = Math.max(layout.clearArea.height / 2, MIN_RADIUS_POINTS);
  const zoom = getFittingZoom(center.lat, radiusM, radiusPoints);
  return aimCamera(center, { zoom, bearing: 0, durationMs: 0 }, layout);
}

/** The island is hard to recognize when rotated. Returns null when no rotation is needed. */
export function getNorthUpCamera({ box, zoom, bearing }: MapViewport): MapCamera | null {
  if (zoom > MAX_NORTH_UP_ZOOM || getHeadingDifference(bearing, 0) < 1) return null;
  const center = { lat: (box.south + box.north) / 2, lon: (box.west + box.east) / 2 };
  return { center, zoom, bearing: 0, durationMs: ROTATION_DURATION_MS };
}

/**
 * Fits `rangeM` into the clear area. Ahead mode turns the map to the heading and keeps the vehicle
 * at the bottom; Around mode keeps north up and the vehicle in the middle.
 */
export function getFollowCamera(
  vehicle: Pick<Vehicle, 'lat' | 'lon' | 'heading'>,
  mode: Settings['mode'],
  rangeM: number,
  layout: MapLayout,
): { camera: MapCamera; vehiclePoint: Point } {
  const { y, width, height } = layout.clearArea;
  const heading = mode === 'ahead' ? vehicle.heading : null;
  const vehiclePoint = getClearCenter(layout);
  let rangePoints = Math.min(width, height) / 2;
  if (heading !== null) {
    vehiclePoint.y = Math.max(vehiclePoint.y, y + height * 0.95 - VEHICLE_BOTTOM_MARGIN);
    rangePoints = vehiclePoint.y - y - PIN_TOP_MARGIN;
  }
  const zoom = getFittingZoom(vehicle.lat, rangeM, Math.max(rangePoints, MIN_RADIUS_POINTS));
  const view = { zoom, bearing: heading ?? 0, durationMs: FOLLOW_DURATION_MS };
  return { camera: aimCamera(vehicle, view, layout, vehiclePoint), vehiclePoint };
}

/** iOS reports no viewport while one camera move interrupts another, as when following. */
export function estimateViewport({ center, zoom, bearing }: MapCamera, size: Size): MapViewport {
  const radiusM = (Math.hypot(size.width, size.height) / 2) * getMetresPerPoint(center.lat, zoom);
  return { box: getBoxAround(center, radiusM), zoom, bearing };
}
