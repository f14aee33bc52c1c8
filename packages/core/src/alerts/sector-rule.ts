/** Whether a placement is ahead, judged without a road map. */
import type CheapRuler from 'cheap-ruler';
import type { Extent, RoadPlacement } from '../api/incident.ts';
import {
  getDistanceM,
  getHeadingDifference,
  toLonLat,
  toPosition,
  type LonLat,
} from '../geo/geometry.ts';
import type { Vehicle } from './alert-view.ts';

export interface SectorLocation {
  /** In a straight line, to the nearest point of an extent. */
  distanceM: number;
  isAhead: boolean;
  isEntered: boolean;
}

const MAX_BEARING_DEGREES = 45;
const MAX_HEADING_DEGREES = 60;
const MAX_ENTERED_DISTANCE_M = 40;

function isSameDirection(vehicle: Vehicle, heading: number | null): boolean {
  return (
    vehicle.heading !== null &&
    (heading === null || getHeadingDifference(heading, vehicle.heading) <= MAX_HEADING_DEGREES)
  );
}

function isInSector(vehicle: Vehicle, ruler: CheapRuler, point: LonLat): boolean {
  return (
    vehicle.heading !== null &&
    getHeadingDifference(ruler.bearing(toLonLat(vehicle), point), vehicle.heading) <=
      MAX_BEARING_DEGREES
  );
}

function locateExtent(
  vehicle: Vehicle,
  ruler: CheapRuler,
  { heading }: RoadPlacement,
  { path }: Extent,
): SectorLocation {
  const { point, index, t } = ruler.pointOnLine(path, toLonLat(vehicle));
  const distanceM = getDistanceM(vehicle, toPosition(point));
  const isBeyondEnds = (index === 0 && t === 0) || (index === path.length - 2 && t === 1);
  const localHeading = heading === null ? null : ruler.bearing(path[index]!, path[index + 1]!);
  if (
    !isBeyondEnds &&
    distanceM <= MAX_ENTERED_DISTANCE_M &&
    isSameDirection(vehicle, localHeading)
  ) {
    return { distanceM: 0, isAhead: true, isEntered: true };
  }
  const isAhead = isSameDirection(vehicle, localHeading) && isInSector(vehicle, ruler, point);
  return { distanceM, isAhead, isEntered: false };
}

/** `ruler` is for the vehicle's latitude. */
export function locateInSector(
  vehicle: Vehicle,
  ruler: CheapRuler,
  placement: RoadPlacement,
): SectorLocation {
  if (placement.extent !== null) return locateExtent(vehicle, ruler, placement, placement.extent);
  return {
    distanceM: getDistanceM(vehicle, placement),
    isAhead:
      isSameDirection(vehicle, placement.heading) &&
      isInSector(vehicle, ruler, toLonLat(placement)),
    isEntered: false,
  };
}
