/** Decides whether the vehicle's position is good enough for a pin: a wrong one is worse than none. */
import type { AlertView, CurrentRoad, Vehicle } from '@traffic/core/alerts/alert-view';
import {
  getDistanceM,
  isPositionInBox,
  TAIWAN_BOX,
  type Position,
} from '@traffic/core/geo/geometry';
import type { LocationFix } from '@traffic/core/roads/location-fix';
import { MINUTE_MS, SECOND_MS } from '@traffic/core/time/clock';
import { isLocationAvailable, type LocationState } from '../location/location-tracker';

/** Also the distance within which two reports count as the same event. */
const MAX_POSITION_ERROR_M = 200;
const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

export interface ReportPosition extends Position {
  heading: number | null;
  road: CurrentRoad | null;
  capturedAt: number;
}

export type PositionProblem = 'locationOff' | 'imprecise' | 'locating' | 'outsideTaiwan';

/** The alert engine ignores implausible fixes, so `vehicle` can be older than `fix`. */
function isConfirmedByFix(vehicle: Vehicle, fix: LocationFix | null, nowMs: number): boolean {
  if (!fix || getDistanceM(vehicle, fix) > MAX_POSITION_ERROR_M) return false;
  const { timeMs, accuracyM, speedMps } = fix;
  const ageMs = Math.max(0, nowMs - Math.max(timeMs, vehicle.fixTimeMs));
  const errorM = (accuracyM ?? 0) + ((speedMps ?? 0) * ageMs) / SECOND_MS;
  return ageMs <= MAX_FIX_AGE_MS && errorM <= MAX_POSITION_ERROR_M;
}

export function captureReportPosition(
  { access, fix }: LocationState,
  { vehicle, currentRoad }: Pick<AlertView, 'vehicle' | 'currentRoad'>,
  nowMs: number,
): ReportPosition | PositionProblem {
  if (!isLocationAvailable(access)) return 'locationOff';
  if (!access.isPrecise) return 'imprecise';
  // In a tunnel, dead reckoning follows the road without location fixes.
  if (!vehicle || !(vehicle.isInTunnel || isConfirmedByFix(vehicle, fix, nowMs))) return 'locating';
  if (!isPositionInBox(vehicle, TAIWAN_BOX)) return 'outsideTaiwan';
  const { lat, lon, heading } = vehicle;
  return { lat, lon, heading, road: currentRoad, capturedAt: nowMs };
}
