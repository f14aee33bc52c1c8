/** The most probable path from an edge, with the branches that one plausible choice reaches. */
import { toPosition, type Position } from '../geo/geometry.ts';
import { isControlledAccess, type RoadAttributes } from './road-attributes.ts';
import { getEndPoint, listEdgeTileKeys, type Edge } from './road-edge.ts';
import { BRANCH_LIKELIHOOD, listPlausibleTurns, type RoadNetwork } from './turn-model.ts';

export interface PathStep {
  edge: Edge;
  /** From the start of the path's first edge. */
  startM: number;
  likelihood: number;
  /** Like `startM`, to the last split of the road before this edge. */
  splitM: number | null;
  previous: PathStep | null;
}

/** Where a path stops because the next tile is not loaded, or the road is not mapped. */
export interface PathGap {
  tileKey: number;
  position: Position;
  distanceM: number;
}

export interface ProbablePath {
  /** The most probable path alone, in the order of travel. */
  mainSteps: PathStep[];
  /** Includes the branches. Of two steps on one edge, the nearer comes first. */
  stepsByWayId: ReadonlyMap<number, PathStep[]>;
  tileKeys: ReadonlySet<number>;
  gaps: PathGap[];
}

/** Longer than a tunnel or the distance between two exits, either of which can exceed 12 km. */
export const MAX_PATH_LENGTH_M = 20_000;
const ROUTE_PATH_LENGTH_M = 6000;
const STREET_PATH_LENGTH_M = 3000;
/** A branch ends where it rejoins the path, unless it gets there this much sooner. */
const MIN_SHORTCUT_M = 50;

/** The path reaches as far as a vehicle is likely to stay on that type of road. */
function getPathLengthM(way: RoadAttributes, isBranch: boolean): number {
  if (isControlledAccess(way) || way.isTunnel) return MAX_PATH_LENGTH_M;
  return isBranch || way.routeName === null ? STREET_PATH_LENGTH_M : ROUTE_PATH_LENGTH_M;
}

/** The path extends at least `minLengthM` beyond `firstEdge`, where the road does. */
export function findProbablePath(
  network: RoadNetwork,
  firstEdge: Edge,
  minLengthM: number,
): ProbablePath {
  const mainSteps: PathStep[] = [];
  const stepsByWayId = new Map<number, PathStep[]>();
  const tileKeys = new Set<number>();
  const gaps: PathGap[] = [];
  const startsByEdgeId = new Map<string, number>();
  const isShortestRoute = ({ edge, startM }: PathStep): boolean =>
    startM < (startsByEdgeId.get(edge.id) ?? Infinity) - MIN_SHORTCUT_M;
  const branchStarts: PathStep[] = [
    { edge: firstEdge, startM: 0, likelihood: 1, splitM: null, previous: null },
  ];

  // The loop also visits the branches that it appends.
  for (const branchStart of branchStarts) {
    const isBranch = branchStart.edge !== firstEdge;
    let entry = branchStart.edge;
    let step: PathStep | undefined = branchStart;
    while (step !== undefined && isShortestRoute(step)) {
      const { edge, startM, likelihood, splitM }: PathStep = step;
      startsByEdgeId.set(edge.id, startM);
      if (!isBranch) mainSteps.push(step);
      const waySteps = stepsByWayId.get(edge.way.osmWayId);
      if (waySteps === undefined) stepsByWayId.set(edge.way.osmWayId, [step]);
      else waySteps.unshift(step);
      if (!tileKeys.has(edge.endTileKey))
        listEdgeTileKeys(edge).forEach((key) => tileKeys.add(key));

      const endM: number = startM + edge.lengthM;
      if (!edge.way.isRoundabout) entry = edge;
      if (endM - firstEdge.lengthM > Math.max(minLengthM, getPathLengthM(entry.way, isBranch)))
        break;
      const turns = listPlausibleTurns(network, edge, entry);
      // A one-way freeway has no dead end, so the map lacks a part of it.
      const isUnmapped = turns?.length === 0 && edge.way.isOneWay && isControlledAccess(edge.way);
      if (turns === null || isUnmapped) {
        const position = toPosition(getEndPoint(edge));
        gaps.push({ tileKey: edge.endTileKey, position, distanceM: endM });
        break;
      }
      const previous: PathStep = step;
      step = undefined;
      for (const turn of turns) {
        const next: PathStep = {
          edge: turn.edge,
          startM: endM,
          likelihood: likelihood * turn.likelihood,
          splitM: turn.isSplit ? endM : splitM,
          previous,
        };
        if (next.likelihood < BRANCH_LIKELIHOOD) continue;
        if (step === undefined) step = next;
        else branchStarts.push(next);
      }
    }
  }
  return { mainSteps, stepsByWayId, tileKeys, gaps };
}

export function findPathStep({ stepsByWayId }: ProbablePath, edge: Edge): PathStep | null {
  return stepsByWayId.get(edge.way.osmWayId)?.find((step) => step.edge.id === edge.id) ?? null;
}
