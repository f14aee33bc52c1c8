/**
 * Matches a route's mileposts to one carriageway with the Viterbi algorithm. The cheapest sequence
 * may skip a milepost (an outlier) or start a new part (a gap, or a jump in the kilometres).
 */
import { createRuler, toLonLat, type LonLat } from '@traffic/core/geo/geometry';
import { interpolateNumber, roundCoordinate } from '../../roads/path-geometry.ts';
import type { RouteVertex } from '../../roads/route.ts';
import {
  connectCandidates,
  getLengthToleranceM,
  type Candidate,
  type Connection,
} from './milepost-candidates.ts';
import type { GraphPath, GraphSegment, RouteGraph } from './route-graph.ts';

const OUTLIER_COST = 300;
const NEW_PART_COST = 2500;
/** Exceeds the cost of following the mileposts where the road is missing. */
const UNMATCHED_MILEPOST_COST = 1400;
const MAX_CONSECUTIVE_OUTLIER_COUNT = 3;
const MAX_MILEPOST_INTERVAL_KM = 15;
const MIN_SEGMENT_LENGTH_M = 1;

interface State {
  candidate: Candidate;
  /** The cost of the cheapest sequence that ends here, without the candidate's own cost. */
  cost: number;
  previous: State | null;
  /** Null at the start of a part. */
  connection: Connection | null;
}

function findCheapestSequence(graph: RouteGraph, candidatesByMilepost: Candidate[][]): State[] {
  const statesByMilepost = candidatesByMilepost.map((candidates) =>
    candidates.map((candidate): State => ({
      candidate,
      cost: Infinity,
      previous: null,
      connection: null,
    })),
  );
  // The cheapest sequence whose last part has ended before the current milepost.
  let best: { cost: number; state: State | null } = { cost: 0, state: null };
  for (const [index, states] of statesByMilepost.entries()) {
    const newPart = { cost: best.cost + NEW_PART_COST, previous: best.state, connection: null };
    best = { ...best, cost: best.cost + UNMATCHED_MILEPOST_COST };
    for (const state of states) {
      if (newPart.cost < state.cost) Object.assign(state, newPart);
      const { candidate } = state;
      const cost = state.cost + candidate.cost;
      if (cost < best.cost) best = { cost, state };

      const nextMileposts = statesByMilepost
        .slice(index + 1, index + 2 + MAX_CONSECUTIVE_OUTLIER_COUNT)
        .filter(([next]) => next!.candidate.km - candidate.km <= MAX_MILEPOST_INTERVAL_KM);
      const spanM =
        ((nextMileposts.at(-1)?.[0]?.candidate.km ?? candidate.km) - candidate.km) * 1000;
      const paths = candidate.segment
        ? graph.findPaths(candidate.segment, spanM + getLengthToleranceM(spanM))
        : new Map<GraphSegment, GraphPath>();
      for (const [outlierCount, nextStates] of nextMileposts.entries()) {
        for (const next of nextStates) {
          const connection = connectCandidates(candidate, next.candidate, paths);
          const nextCost = cost + (connection?.cost ?? Infinity) + outlierCount * OUTLIER_COST;
          if (nextCost < next.cost)
            Object.assign(next, { cost: nextCost, previous: state, connection });
        }
      }
    }
  }
  const sequence: State[] = [];
  for (let state = best.state; state !== null; state = state.previous) sequence.push(state);
  return sequence.reverse();
}

/** Returns the vertices from `from` to `to`, with kilometres in proportion to their distance. */
function traceConnection(from: Candidate, to: Candidate, connection: Connection): RouteVertex[] {
  const points: { point: LonLat; segment: GraphSegment | null }[] = [
    { point: toLonLat(to), segment: to.segment },
  ];
  for (let { path } = connection; path !== null; path = path.previous) {
    points.push({ point: path.segment.start, segment: path.segment });
  }
  points.push({ point: toLonLat(from), segment: connection.isStraightLine ? null : from.segment });
  points.reverse();

  const ruler = createRuler(from.lat);
  const totalLengthM = ruler.lineDistance(points.map(({ point }) => point));
  let lengthM = 0;
  return points.map(({ point, segment }, index) => {
    lengthM += ruler.distance(points[index - 1]?.point ?? point, point);
    const km = Number(interpolateNumber(from.km, to.km, lengthM / totalLengthM).toFixed(4));
    return [
      roundCoordinate(point[0]),
      roundCoordinate(point[1]),
      km,
      segment?.way.osmWayId ?? null,
    ];
  });
}

/** `candidatesByMilepost` is in ascending kilometres, with no empty item. */
export function matchMileposts(
  graph: RouteGraph,
  candidatesByMilepost: Candidate[][],
): RouteVertex[][] {
  const parts: RouteVertex[][] = [];
  for (const { candidate, previous, connection } of findCheapestSequence(
    graph,
    candidatesByMilepost,
  )) {
    if (previous === null || connection === null) parts.push([]);
    else parts.at(-1)!.push(...traceConnection(previous.candidate, candidate, connection));
  }
  // A segment shorter than the coordinates' precision would have an arbitrary heading.
  const startsSegment = (vertex: RouteVertex, index: number, part: RouteVertex[]): boolean =>
    ((part[index + 1]?.[2] ?? Infinity) - vertex[2]) * 1000 >= MIN_SEGMENT_LENGTH_M;
  return parts.map((part) => part.filter(startsSegment)).filter((part) => part.length >= 2);
}
