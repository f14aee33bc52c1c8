import type { RoadPlacement } from '@traffic/core/api/incident';
import type { Position } from '@traffic/core/geo/geometry';
import { parseRouteDesignation } from '../../roads/route-names.ts';
import type { ReferenceCamera } from '../reference-data.ts';
import { parseCameraAddress, type CameraAddress } from './camera-address.ts';
import { parseCameraDirections, type EnforcedDirection } from './camera-direction.ts';

/** What a row of the camera list says, before it is placed on a road. */
export interface CameraDescription {
  position: Position | null;
  address: CameraAddress;
  /** Empty for both directions of whichever road the camera is on. */
  directions: EnforcedDirection[];
  isAverageSpeedZone: boolean;
  /** The limit is too low for the main line of its route, unless the camera stands on that. */
  hasRampLimit: boolean;
  /** On a freeway, an expressway or a ramp, rather than on the street beneath. */
  isOnExpressway: boolean;
}

export interface CameraPlacement extends RoadPlacement, Pick<EnforcedDirection, 'speedLimitKmh'> {}

const MAX_RAMP_LIMIT_KMH = { freeway: 60, expressway: 50, provincial_highway: 0 };
/** No street has this limit, whatever the address says: 高架道下光復南路 names an exit. */
const MIN_EXPRESSWAY_LIMIT_KMH = 80;

export function describeCamera(row: ReferenceCamera): CameraDescription {
  const address = parseCameraAddress(row.address);
  const routeClass =
    parseRouteDesignation(address.route ?? '')?.routeClass ??
    (address.text.includes('匝道口') ? 'expressway' : 'provincial_highway');
  return {
    position: row.position,
    address,
    directions: parseCameraDirections(row.directionText, row.address),
    isAverageSpeedZone: /區間(?:測速|平均)/.test(row.address + row.directionText),
    hasRampLimit: (row.speedLimitKmh ?? Infinity) <= MAX_RAMP_LIMIT_KMH[routeClass],
    isOnExpressway:
      (row.speedLimitKmh ?? 0) >= MIN_EXPRESSWAY_LIMIT_KMH ||
      (!address.isSideRoad && /快速|高架|國道|匝道/.test(address.text)),
  };
}
