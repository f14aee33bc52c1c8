/** Linear referencing: from a route's kilometres to positions on its carriageways. */
import type { RoadPlacement, RouteDirection } from '@traffic/core/api/incident';
import {
  getBearing,
  getHeadingDifference,
  type LonLat,
  type Position,
} from '@traffic/core/geo/geometry';
import { interpolateNumber, placePath, roundCoordinate, roundHeading } from './path-geometry.ts';
import { COMPASS_HEADING, type Carriageway, type Route, type RouteVertex } from './route.ts';

/** Mileposts are up to 500 m apart, so a road continues beyond its last one. */
const END_TOLERANCE_KM = 0.6;
const MIN_COVERED_RANGE_FRACTION = 0.5;
const MIN_EXTENT_KM = 0.01;
const COMPASS_WINDOW_KM = 2;
const MAX_COMPASS_DIFFERENCE = 60;

export function getVertexPosition([lon, lat]: RouteVertex): Position {
  return { lat, lon };
}

/** Returns the index of the first vertex of the segment that contains `km`. */
function findSegmentIndex(part: RouteVertex[], km: number): number {
  let [lowIndex, highIndex] = [0, part.length - 2];
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (part[middleIndex]![2] <= km) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

function interpolateVertex(part: RouteVertex[], index: number, km: number): RouteVertex {
  const [start, end] = [part[index]!, part[index + 1]!];
  const fraction = Math.min(1, Math.max(0, (km - start[2]) / (end[2] - start[2]) || 0));
  const interpolateAxis = (axis: 0 | 1 | 2): number =>
    interpolateNumber(start[axis], end[axis], fraction);
  return [
    roundCoordinate(interpolateAxis(0)),
    roundCoordinate(interpolateAxis(1)),
    interpolateAxis(2),
    start[3],
  ];
}

function getDistanceToPartKm(part: RouteVertex[], km: number): number {
  return Math.max(0, part[0]![2] - km, km - part.at(-1)![2]);
}

/** Returns null for a kilometre beyond the route or in a gap of its mileposts. */
export function placeMilepost(carriageway: Carriageway, km: number): RoadPlacement | null {
  const [part] = carriageway.parts
    .filter((candidate) => getDistanceToPartKm(candidate, km) <= END_TOLERANCE_KM)
    .sort((first, second) => getDistanceToPartKm(first, km) - getDistanceToPartKm(second, km));
  if (part === undefined) return null;
  const index = findSegmentIndex(part, km);
  const [lon, lat, , osmWayId] = interpolateVertex(part, index, km);
  const bearing = getBearing(getVertexPosition(part[index]!), getVertexPosition(part[index + 1]!));
  const heading = roundHeading(carriageway.isIncreasing ? bearing : bearing + 180);
  return { lat, lon, heading, osmWayId, extent: null };
}

function slicePart(part: RouteVertex[], lowKm: number, highKm: number): RouteVertex[] {
  const [lowIndex, highIndex] = [findSegmentIndex(part, lowKm), findSegmentIndex(part, highKm)];
  return [
    interpolateVertex(part, lowIndex, lowKm),
    ...part.slice(lowIndex + 1, highIndex + 1),
    interpolateVertex(part, highIndex, highKm),
  ];
}

/**
 * Places the range between two kilometres, given in either order. The extent is limited to the
 * calibrated parts. Returns null when they cover less than half of the range.
 */
export function placeRange(
  carriageway: Carriageway,
  firstKm: number,
  secondKm: number,
): RoadPlacement | null {
  const [lowKm, highKm] = [Math.min(firstKm, secondKm), Math.max(firstKm, secondKm)];
  if (highKm - lowKm < MIN_EXTENT_KM) return placeMilepost(carriageway, firstKm);
  const slices = carriageway.parts
    .filter((part) => part[0]![2] < highKm && part.at(-1)![2] > lowKm)
    .map((part) => slicePart(part, lowKm, highKm));
  const coveredKm = slices.reduce((sum, slice) => sum + slice.at(-1)![2] - slice[0]![2], 0);
  if (slices.length === 0 || coveredKm < MIN_COVERED_RANGE_FRACTION * (highKm - lowKm)) {
    const isShort = highKm - lowKm <= 2 * END_TOLERANCE_KM;
    return isShort ? placeMilepost(carriageway, (lowKm + highKm) / 2) : null;
  }
  const vertices = carriageway.isIncreasing ? slices.flat() : slices.flat().reverse();
  const osmWayIds = [...new Set(vertices.map((vertex) => vertex[3]))].filter((id) => id !== null);
  const path = vertices.map(([lon, lat]): LonLat => [lon, lat]);
  return { ...placePath(path, osmWayIds), osmWayId: vertices[0]![3] };
}

/**
 * Returns the carriageway that `direction` names near `km`. A direction that is not signed on the
 * route, such as 北上 on an east-west route, is read as a compass direction where the road runs
 * that way; elsewhere 南下 and 東向 mean increasing kilometres.
 */
export function selectCarriageway(
  route: Route,
  direction: RouteDirection,
  km: number,
): Carriageway {
  const [increasing, decreasing] = route.carriageways;
  const signed = route.carriageways.find((carriageway) => carriageway.direction === direction);
  if (signed !== undefined) return signed;
  const start = placeMilepost(increasing, Math.max(route.startKm, km - COMPASS_WINDOW_KM));
  const end = placeMilepost(increasing, Math.min(route.endKm, km + COMPASS_WINDOW_KM));
  if (start !== null && end !== null) {
    const difference = getHeadingDifference(getBearing(start, end), COMPASS_HEADING[direction]);
    if (difference <= MAX_COMPASS_DIFFERENCE) return increasing;
    if (difference >= 180 - MAX_COMPASS_DIFFERENCE) return decreasing;
  }
  return direction === 'south' || direction === 'east' ? increasing : decreasing;
}
