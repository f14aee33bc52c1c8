/** Ranks the ways on which a position with an optional heading may lie. */
import { getHeadingDifference, type Position } from '@traffic/core/geo/geometry';
import type { RoadClass } from '@traffic/core/roads/road-attributes';
import { projectOntoPath, roundHeading, type Projection } from './path-geometry.ts';
import type { Way } from './road-repository.ts';

export interface SnapQuery extends Position {
  heading: number | null;
}

export interface SnapTolerance {
  maxDistanceM: number;
  distanceDeviationM: number;
  maxHeadingDifference: number;
  headingDeviation: number;
}

export interface Snap extends Projection {
  way: Way;
  /** Whether travel follows the order of the way's vertices; true when the query has no heading. */
  isForward: boolean;
  /** The heading of that travel. */
  heading: number;
  /** The negative log-likelihood, up to a constant. */
  cost: number;
}

/** Busier roads are likelier: the negative logarithm of each class's relative traffic volume. */
const CLASS_COST: Record<RoadClass, number> = {
  motorway: 0,
  trunk: 0.2,
  primary: 0.6,
  secondary: 0.8,
  tertiary: 1.2,
  unclassified: 2.2,
  residential: 2.2,
  living_street: 2.8,
  service: 2.8,
};
const LINK_COST = 1.2;
const UNNAMED_ROAD_COST = 0.5;
/** A position this close to a centre line was most likely taken from that road. */
const CENTRE_LINE_DEVIATION_M = 0.4;
const CENTRE_LINE_WEIGHT = 12;
const METRES_PER_DEGREE = 99_000;

function getPriorCost({ roadClass, isLink, name, ref }: Way): number {
  if (isLink) return CLASS_COST[roadClass] + LINK_COST;
  return CLASS_COST[roadClass] + (name === null && ref === null ? UNNAMED_ROAD_COST : 0);
}

function getDistanceCost(distanceM: number, deviationM: number): number {
  const getDensity = (deviation: number): number => Math.exp(-0.5 * (distanceM / deviation) ** 2);
  return -Math.log(
    getDensity(deviationM) + CENTRE_LINE_WEIGHT * getDensity(CENTRE_LINE_DEVIATION_M),
  );
}

/** Every segment is a candidate, because the nearest one may be the other leg of a hairpin. */
function snapToWay(way: Way, query: SnapQuery, tolerance: SnapTolerance): Snap | null {
  const marginDegrees = tolerance.maxDistanceM / METRES_PER_DEGREE;
  const isBeyondMargin = (value: number, start: number, end: number): boolean =>
    value < Math.min(start, end) - marginDegrees || value > Math.max(start, end) + marginDegrees;
  let bestSnap: Snap | null = null;
  for (let segmentIndex = 0; segmentIndex < way.path.length - 1; segmentIndex++) {
    const [start, end] = [way.path[segmentIndex]!, way.path[segmentIndex + 1]!];
    if (isBeyondMargin(query.lon, start[0], end[0])) continue;
    if (isBeyondMargin(query.lat, start[1], end[1])) continue;
    const projection = projectOntoPath([start, end], query);
    const forwardDifference = getHeadingDifference(
      query.heading ?? projection.bearing,
      projection.bearing,
    );
    const isForward = way.isOneWay || forwardDifference <= 90;
    const headingDifference = isForward ? forwardDifference : 180 - forwardDifference;
    if (projection.distanceM > tolerance.maxDistanceM) continue;
    if (headingDifference > tolerance.maxHeadingDifference) continue;
    const cost =
      getDistanceCost(projection.distanceM, tolerance.distanceDeviationM) +
      0.5 * (headingDifference / tolerance.headingDeviation) ** 2 +
      getPriorCost(way);
    if (bestSnap !== null && bestSnap.cost <= cost) continue;
    const heading = roundHeading(projection.bearing + (isForward ? 0 : 180));
    bestSnap = { ...projection, segmentIndex, way, isForward, heading, cost };
  }
  return bestSnap;
}

/** Returns at most one result per way, likeliest first. */
export function rankSnaps(ways: Way[], query: SnapQuery, tolerance: SnapTolerance): Snap[] {
  return ways
    .map((way) => snapToWay(way, query, tolerance))
    .filter((snap) => snap !== null)
    .sort((first, second) => first.cost - second.cost);
}
