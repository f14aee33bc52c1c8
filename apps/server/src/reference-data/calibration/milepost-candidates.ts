/** The road positions at which a milepost may lie, and the connections between two of them. */
import {
  getBearing,
  getDistanceM,
  getHeadingDifference,
  toPosition,
  type Position,
} from '@traffic/core/geo/geometry';
import type { ReferenceMilepost } from '../reference-data.ts';
import type { GraphPath, GraphSegment, RouteGraph } from './route-graph.ts';

export interface Candidate extends Position {
  km: number;
  /** Null for the milepost's own position, where OpenStreetMap lacks the road. */
  segment: GraphSegment | null;
  offsetM: number;
  cost: number;
}

export interface Connection {
  cost: number;
  /** Null within one segment, and for a straight line. */
  path: GraphPath | null;
  isStraightLine: boolean;
}

// Costs are in metres of detour.
const COST_PER_METRE_OFF_ROAD = 1.5;
const SIDE_ROAD_COST = 60;
const MISSING_ROAD_COST = 250;
const STRAIGHT_LINE_COST = 150;
const MAX_CANDIDATE_COUNT = 5;
const MAX_STRAIGHT_LINE_M = 1100;
const MAX_STRAIGHT_LINE_ANGLE = 45;

/** The road between two mileposts may differ from their kilometres by this much; more is a jump. */
export function getLengthToleranceM(expectedLengthM: number): number {
  return 300 + 0.05 * expectedLengthM;
}

/** `mileposts` all show one kilometre, such as the signs on both sides of a road. */
export function listCandidates(
  graph: RouteGraph,
  mileposts: ReferenceMilepost[],
  radiusM: number,
): Candidate[] {
  const candidates = mileposts
    .flatMap((milepost) =>
      graph
        .listProjections(milepost, radiusM)
        .map(({ lat, lon, segment, fraction, distanceM }) => ({
          lat,
          lon,
          km: milepost.km,
          segment,
          offsetM: fraction * segment.lengthM,
          cost: COST_PER_METRE_OFF_ROAD * distanceM + (segment.costFactor > 1 ? SIDE_ROAD_COST : 0),
        })),
    )
    .sort((first, second) => first.cost - second.cost);
  const candidatesByDirectedWay = Map.groupBy(candidates, ({ segment }) =>
    segment.isForward ? segment.way.osmWayId : -segment.way.osmWayId,
  );
  return [...candidatesByDirectedWay.values()].slice(0, MAX_CANDIDATE_COUNT).map(([best]) => best!);
}

export function createMissingRoadCandidate({ lat, lon, km }: ReferenceMilepost): Candidate {
  return { lat, lon, km, segment: null, offsetM: 0, cost: MISSING_ROAD_COST };
}

function connectByRoad(
  from: Candidate,
  to: Candidate,
  paths: Map<GraphSegment, GraphPath>,
): Connection | null {
  if (from.segment === null || to.segment === null) return null;
  const path = from.segment === to.segment ? null : paths.get(to.segment);
  if (path === undefined) return null;
  const firstLengthM = (path === null ? 0 : from.segment.lengthM) - from.offsetM;
  const lengthM = firstLengthM + (path?.lengthM ?? 0) + to.offsetM;
  const expectedLengthM = (to.km - from.km) * 1000;
  const errorM = Math.abs(lengthM - expectedLengthM);
  if (lengthM < 1 || errorM > getLengthToleranceM(expectedLengthM)) return null;
  const pathCost =
    firstLengthM * from.segment.costFactor + (path?.cost ?? 0) + to.offsetM * to.segment.costFactor;
  // The error's weight is below 1, so that a detour never pays by making up a missing length.
  return { cost: pathCost - expectedLengthM + 0.8 * errorM, path, isStraightLine: false };
}

/** Bridges a missing road only where the mileposts show that it is nearly straight. */
function connectByStraightLine(from: Candidate, to: Candidate): Connection | null {
  const expectedLengthM = (to.km - from.km) * 1000;
  if (expectedLengthM > MAX_STRAIGHT_LINE_M) return null;
  if (Math.abs(getDistanceM(from, to) - expectedLengthM) > 0.1 * expectedLengthM) return null;
  const isAligned = [from.segment, to.segment].every(
    (segment) =>
      segment === null ||
      getHeadingDifference(
        getBearing(from, to),
        getBearing(toPosition(segment.start), toPosition(segment.end)),
      ) <= MAX_STRAIGHT_LINE_ANGLE,
  );
  if (!isAligned) return null;
  return { cost: STRAIGHT_LINE_COST + 0.6 * expectedLengthM, path: null, isStraightLine: true };
}

/** `paths` start at the segment of `from`. Returns null when the kilometres contradict the road. */
export function connectCandidates(
  from: Candidate,
  to: Candidate,
  paths: Map<GraphSegment, GraphPath>,
): Connection | null {
  return connectByRoad(from, to, paths) ?? connectByStraightLine(from, to);
}
