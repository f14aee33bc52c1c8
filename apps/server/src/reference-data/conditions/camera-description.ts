import type { RoadPlacement } from '@traffic/core/api/incident';
import type { Position } from '@traffic/core/geo/geometry';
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
}

export interface CameraPlacement extends RoadPlacement, Pick<EnforcedDirection, 'speedLimitKmh'> {}

export function describeCamera({
  position,
  address,
  directionText,
}: ReferenceCamera): CameraDescription {
  return {
    position,
    address: parseCameraAddress(address),
    directions: parseCameraDirections(directionText, address),
    isAverageSpeedZone: /區間(?:測速|平均)/.test(address + directionText),
  };
}
