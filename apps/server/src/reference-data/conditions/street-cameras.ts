/** Places a camera by its coordinates, preferring the road that its address names. */
import { getHeadingDifference, type Position } from '@traffic/core/geo/geometry';
import { isControlledAccess } from '@traffic/core/roads/road-attributes';
import { projectOntoPath } from '../../roads/path-geometry.ts';
import type { Way } from '../../roads/road-repository.ts';
import { rankSnaps, type Snap, type SnapTolerance } from '../../roads/snapping.ts';
import type { CameraAddress } from './camera-address.ts';
import type { CameraDescription, CameraPlacement } from './camera-description.ts';

/** A compass direction is up to 45 degrees off by design, and often more. */
export const CAMERA_TOLERANCE: SnapTolerance = {
  maxDistanceM: 100,
  distanceDeviationM: 22,
  maxHeadingDifference: 90,
  headingDeviation: 35,
};
const OPPOSITE_CARRIAGEWAY_TOLERANCE: SnapTolerance = {
  maxDistanceM: 100,
  distanceDeviationM: 30,
  maxHeadingDifference: 35,
  headingDeviation: 20,
};
/** A road that the address does not name must be this close. */
const MAX_UNNAMED_ROAD_DISTANCE_M = 30;
const MAX_MAIN_LINE_DISTANCE_M = 5;
const FIRST_MENTION_COST = -5;
const LATER_MENTION_COST = -3.5;
const WRONG_LEVEL_COST = 4;

/** Returns the index at which the address first names the way, or Infinity. */
function findMentionIndex({ text, route }: CameraAddress, way: Way): number {
  if (route !== null && way.routes.includes(route)) return text.search(/國道|台(?:\d|.{1,4}線)/);
  const refs = way.ref?.split(';').filter((ref) => !/^\d{1,2}\D?$/.test(ref)) ?? [];
  const indexes = [...way.searchNames, ...refs].map((name) => text.indexOf(name));
  return Math.min(...indexes.filter((index) => index >= 0));
}

function selectSnap(
  { address, isOnExpressway }: CameraDescription,
  snaps: Snap[],
): Snap | undefined {
  const firstMentionIndex = Math.min(...snaps.map(({ way }) => findMentionIndex(address, way)));
  const getCost = ({ way, cost, distanceM }: Snap): number => {
    const mentionIndex = findMentionIndex(address, way);
    if (mentionIndex < Infinity) {
      return cost + (mentionIndex === firstMentionIndex ? FIRST_MENTION_COST : LATER_MENTION_COST);
    }
    if (distanceM > MAX_UNNAMED_ROAD_DISTANCE_M) return Infinity;
    return cost;
  };
  const getLevelCost = ({ way }: Snap): number => {
    const isExpressway = way.roadClass === 'motorway' || way.roadClass === 'trunk';
    return isExpressway === isOnExpressway ? 0 : WRONG_LEVEL_COST;
  };
  return snaps
    .map((snap) => ({ ...snap, cost: getCost(snap) + getLevelCost(snap) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)[0];
}

/** Omits main lines, except one that passes through `position`. */
export function listRampsAndSideRoads(ways: Way[], position: Position): Way[] {
  return ways.filter(
    (way) =>
      !isControlledAccess(way) ||
      projectOntoPath(way.path, position).distanceM <= MAX_MAIN_LINE_DISTANCE_M,
  );
}

function findOppositeSnap(snap: Snap, ways: Way[]): Snap | undefined {
  const heading = (snap.heading + 180) % 360;
  if (!snap.way.isOneWay) return { ...snap, heading };
  const siblingWays = ways.filter(
    (way) => way.roadClass === snap.way.roadClass && way.isLink === snap.way.isLink,
  );
  return rankSnaps(siblingWays, { ...snap, heading }, OPPOSITE_CARRIAGEWAY_TOLERANCE)[0];
}

export function placeCameraOnStreet(
  camera: CameraDescription,
  position: Position,
  ways: Way[],
): CameraPlacement[] {
  const { directions } = camera;
  const headings = directions.length === 0 ? [null] : directions.map(({ heading }) => heading);
  const snap = selectSnap(
    camera,
    headings.flatMap((heading) => rankSnaps(ways, { ...position, heading }, CAMERA_TOLERANCE)),
  );
  if (snap === undefined) return [];
  return [snap, directions.length === 1 ? undefined : findOppositeSnap(snap, ways)]
    .filter((enforcedSnap) => enforcedSnap !== undefined)
    .map(({ lat, lon, heading, way }) => ({
      lat,
      lon,
      heading,
      osmWayId: way.osmWayId,
      extent: null,
      speedLimitKmh: directions.find(
        (direction) => getHeadingDifference(direction.heading, heading) <= 90,
      )?.speedLimitKmh,
    }));
}
