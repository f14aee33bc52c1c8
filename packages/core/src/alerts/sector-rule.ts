/** Whether a placement is ahead, judged without a road map. */
import type { Extent, RoadPlacement } from '../api/incident.ts';
import {
  createRuler,
  getDistanceM,
  getHeadingDifference,
  toLonLat,
  toPosition,
  type Position,
} from '../geo/geometry.ts';
import type { Vehicle } from './alert-view.ts';

interface SectorLocation {
  /** In a straight line, to the nearest point of an extent. */
  distanceM: number;
  isAhead: boolean;
  isEntered: boolean;
}

export interface Sector {
  isAhead(position: Position, heading: number | null): boolean;
  locatePlacement(placement: RoadPlacement): SectorLocation;
}

const MAX_HEADING_DEGREES = 60;
const MAX_ENTERED_DISTANCE_M = 40;

export function createSector(vehicle: Vehicle): Sector {
  const { lat, lon, heading: travelHeading } = vehicle;
  const ruler = createRuler(lat);
  const { kx: metresPerLon, ky: metresPerLat } = ruler;
  const sine = Math.sin(((travelHeading ?? 0) * Math.PI) / 180);
  const cosine = Math.cos(((travelHeading ?? 0) * Math.PI) / 180);

  function isSameDirection(heading: number | null): boolean {
    return (
      travelHeading !== null &&
      (heading === null || getHeadingDifference(heading, travelHeading) <= MAX_HEADING_DEGREES)
    );
  }

  /** A bearing is within ±45° when the position is at least as far forwards as sideways. */
  function isAhead(position: Position, heading: number | null): boolean {
    const eastM = (position.lon - lon) * metresPerLon;
    const northM = (position.lat - lat) * metresPerLat;
    const forwardM = eastM * sine + northM * cosine;
    const sidewaysM = eastM * cosine - northM * sine;
    return forwardM >= sidewaysM && forwardM >= -sidewaysM && isSameDirection(heading);
  }

  function locateExtent({ path }: Extent, isTwoWay: boolean): SectorLocation {
    const { point, index, t } = ruler.pointOnLine(path, toLonLat(vehicle));
    const position = toPosition(point);
    const distanceM = getDistanceM(vehicle, position);
    const isBeyondEnds = (index === 0 && t === 0) || (index === path.length - 2 && t === 1);
    const heading = isTwoWay ? null : ruler.bearing(path[index]!, path[index + 1]!);
    return !isBeyondEnds && distanceM <= MAX_ENTERED_DISTANCE_M && isSameDirection(heading)
      ? { distanceM: 0, isAhead: true, isEntered: true }
      : { distanceM, isAhead: isAhead(position, heading), isEntered: false };
  }

  function locatePlacement(placement: RoadPlacement): SectorLocation {
    const { extent, heading } = placement;
    if (extent !== null) return locateExtent(extent, heading === null);
    const distanceM = getDistanceM(vehicle, placement);
    return { distanceM, isAhead: isAhead(placement, heading), isEntered: false };
  }

  return { isAhead, locatePlacement };
}
