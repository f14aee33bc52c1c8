/** The probable paths of the vehicle's likely road positions. */
import type { RoadPlacement } from '../api/incident.ts';
import type { Position } from '../geo/geometry.ts';
import type { Hypothesis } from './map-matcher.ts';
import {
  findPathStep,
  findProbablePath,
  type PathGap,
  type ProbablePath,
} from './probable-path.ts';
import type { Edge } from './road-edge.ts';
import { listTileKeysAround } from './road-graph.ts';
import type { RoadNetwork } from './turn-model.ts';

interface PathHypothesis extends Hypothesis {
  path: ProbablePath;
}

/** The part of a path that a placement covers, in metres from the start of an edge. */
export interface Span {
  startM: number;
  endM: number;
}

export interface RoadAhead {
  network: RoadNetwork;
  minPathLengthM: number;
  /** The best first; none without a confident match. */
  hypotheses: PathHypothesis[];
  /** Memoizes the part of each edge, by id, that an extent covers. */
  spanCache: WeakMap<RoadPlacement, Map<string, Span | null>>;
}

/** Covers a turn onto any road, until the new path's tiles arrive. */
const NEARBY_TILE_RADIUS_M = 400;
const MIN_PREFETCH_PROBABILITY = 0.25;

/** Reuses each path of `previous` whose first edge and network are unchanged. */
export function updateRoadAhead(
  previous: RoadAhead | undefined,
  network: RoadNetwork,
  hypotheses: readonly Hypothesis[],
  minPathLengthM: number,
): RoadAhead {
  const isReusable =
    previous?.network.graph === network.graph &&
    previous.network.vehicleType === network.vehicleType &&
    previous.minPathLengthM === minPathLengthM;
  const reusable = isReusable ? previous : undefined;
  return {
    network,
    minPathLengthM,
    hypotheses: hypotheses.map((hypothesis) => ({
      ...hypothesis,
      path:
        reusable?.hypotheses.find(({ edge }) => edge.id === hypothesis.edge.id)?.path ??
        findProbablePath(network, hypothesis.edge, minPathLengthM),
    })),
    spanCache: previous?.spanCache ?? new WeakMap(),
  };
}

/** Each loaded tile extends the path to the next gap, so the tiles ahead load one by one. */
export function listRequiredTileKeys({ hypotheses }: RoadAhead, position: Position): Set<number> {
  const keys = new Set(listTileKeysAround(position, NEARBY_TILE_RADIUS_M));
  hypotheses.forEach(({ path, probability }, index) => {
    if (index > 0 && probability < MIN_PREFETCH_PROBABILITY) return;
    for (const key of path.tileKeys) keys.add(key);
  });
  return keys;
}

/** Returns the best path's gaps, with distances from the vehicle. */
export function listPathGaps({ hypotheses: [best] }: RoadAhead): PathGap[] {
  return best?.path.gaps.map((gap) => ({ ...gap, distanceM: gap.distanceM - best.offsetM })) ?? [];
}

/** Whether a path reaches `to` by way of `from`, which it does not when they are on two branches. */
export function doesEdgeLeadTo({ hypotheses }: RoadAhead, from: Edge, to: Edge): boolean {
  return hypotheses.some(({ path }) => {
    let step = findPathStep(path, to);
    while (step !== null && step.edge.id !== from.id) step = step.previous;
    return step !== null;
  });
}

/** Returns the distances to the entrance and the exit of the next tunnel on the best path. */
export function findNextTunnel({ hypotheses: [best] }: RoadAhead): Span | null {
  let tunnel: Span | null = null;
  if (best === undefined) return null;
  for (const { edge, startM } of best.path.mainSteps) {
    if (edge.way.isTunnel) {
      tunnel ??= { startM: startM - best.offsetM, endM: 0 };
      tunnel.endM = startM + edge.lengthM - best.offsetM;
    } else if (tunnel !== null) break;
  }
  return tunnel;
}
