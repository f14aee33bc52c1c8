/** Whether a placement lies on the road ahead, and how far along it. */
import type { Extent, RoadPlacement } from '../api/incident.ts';
import { getHeadingDifference, type LonLat } from '../geo/geometry.ts';
import { findPathStep, type PathStep, type ProbablePath } from './probable-path.ts';
import type { RoadAhead, Span } from './road-ahead.ts';
import { isControlledAccess } from './road-attributes.ts';
import { getEndPoint, projectOntoEdge, type Edge, type Projection } from './road-edge.ts';
import { listProjections, type RoadGraph } from './road-graph.ts';
import { getTileId, getTileKey } from './tile-grid.ts';

/** Distances from the vehicle. `startM` is negative inside an extent. */
export interface PathLocation extends Span {
  edge: Edge;
  /** The vehicle may well be on another road, or its road splits on the way there. */
  isUncertain: boolean;
  /** From the last split of the road to `startM`; 0 without one. */
  beyondSplitM: number;
  /** The path enters an extent between its ends, at `startM`. */
  isJoinedMidway: boolean;
}

/** A placement is on the path when road positions that hold this probability lead to it. */
const MIN_PATH_PROBABILITY = 0.35;
const MIN_CERTAIN_PROBABILITY = 0.9;
const WAY_SNAP_RADIUS_M = 40;
/** An extent's path is simplified, and under a viaduct it follows the viaduct. */
const EXTENT_TOLERANCE_M = 50;
const MAX_JUNCTION_RADIUS_M = 100;
/** Projections this close in distance are one point, on several edges. */
const TIE_TOLERANCE_M = 1;

/** An incident at a street junction names no way, and concerns each street that meets there. */
function isJunction({ osmWayId, heading }: RoadPlacement, accuracyM: number): boolean {
  return (
    osmWayId === null && heading === null && accuracyM > 0 && accuracyM <= MAX_JUNCTION_RADIUS_M
  );
}

function findRoadPositions(
  graph: RoadGraph,
  placement: RoadPlacement,
  accuracyM: number,
): Projection[] {
  const { osmWayId, heading } = placement;
  const radiusM = osmWayId === null ? accuracyM : WAY_SNAP_RADIUS_M;
  const projections = listProjections(graph, placement, radiusM, osmWayId ?? undefined)
    .filter((item) => heading === null || getHeadingDifference(heading, item.heading) < 90)
    .sort((first, second) => first.distanceM - second.distanceM);
  return projections.filter(({ distanceM, edge: { way } }) =>
    osmWayId === null
      ? !isControlledAccess(way) && !way.isTunnel
      : distanceM <= projections[0]!.distanceM + TIE_TOLERANCE_M,
  );
}

/**
 * Returns the placement's road positions, the nearest first: none when it has no confident one,
 * and null when its tile is not loaded.
 */
export function snapPlacement(
  { network: { graph } }: RoadAhead,
  placement: RoadPlacement,
  accuracyM: number,
): Projection[] | null {
  if (placement.osmWayId === null && !isJunction(placement, accuracyM)) return [];
  const snapCache = graph.get(getTileKey(getTileId(placement)))?.snapCache;
  if (snapCache === undefined) return null;
  let projections = snapCache.get(placement);
  if (projections === undefined) {
    projections = findRoadPositions(graph, placement, accuracyM);
    snapCache.set(placement, projections);
  }
  return projections;
}

/** Returns the whole extent, measured from the start of `edge`, if it covers a part of `edge`. */
function measureExtent(edge: Edge, { path, lengthM }: Extent, isTwoWay: boolean): Span | null {
  const { ruler } = edge;
  const projectPoint = (edgePoint: LonLat): Projection & { alongExtentM: number } => {
    const { point, index } = ruler.pointOnLine(path, edgePoint);
    const alongExtentM = ruler.lineDistance([...path.slice(0, index + 1), point]);
    return { ...projectOntoEdge(edge, point), alongExtentM };
  };
  const first = projectPoint(edge.points[0]!);
  if (first.distanceM > EXTENT_TOLERANCE_M) return null;
  const last = projectPoint(getEndPoint(edge));
  if (last.distanceM > EXTENT_TOLERANCE_M || last.offsetM <= first.offsetM) return null;
  const isForward = last.alongExtentM > first.alongExtentM;
  if (!isForward && !isTwoWay) return null;
  const behindM = isForward ? first.alongExtentM : ruler.lineDistance(path) - first.alongExtentM;
  const startM = first.offsetM - behindM;
  return { startM, endM: Math.max(last.offsetM, startM + lengthM) };
}

interface PathHit {
  step: PathStep;
  span: Span;
}

function findExtentOnPath(
  { spanCache }: RoadAhead,
  path: ProbablePath,
  placement: RoadPlacement,
  extent: Extent,
): PathHit | null {
  let hit: PathHit | null = null;
  for (const osmWayId of extent.osmWayIds) {
    const steps = path.stepsByWayId.get(osmWayId);
    if (steps === undefined) continue;
    const spans = spanCache.get(placement) ?? new Map<string, Span | null>();
    spanCache.set(placement, spans);
    for (const step of steps) {
      if (hit !== null && hit.step.startM <= step.startM) continue;
      let span = spans.get(step.edge.id);
      if (span === undefined) {
        span = measureExtent(step.edge, extent, placement.heading === null);
        spans.set(step.edge.id, span);
      }
      if (span !== null) hit = { step, span };
    }
  }
  return hit;
}

function findPointOnPath(
  roadAhead: RoadAhead,
  path: ProbablePath,
  placement: RoadPlacement,
  accuracyM: number,
): PathHit | null {
  if (placement.osmWayId !== null && !path.stepsByWayId.has(placement.osmWayId)) return null;
  // A path that loops back meets a two-way placement twice.
  let hit: PathHit | null = null;
  for (const { edge, offsetM } of snapPlacement(roadAhead, placement, accuracyM) ?? []) {
    const step = findPathStep(path, edge);
    if (
      step !== null &&
      (hit === null ||
        step.startM + offsetM < hit.step.startM + hit.span.startM - MAX_JUNCTION_RADIUS_M)
    ) {
      hit = { step, span: { startM: offsetM, endM: offsetM } };
    }
  }
  return hit;
}

/** Returns null for a placement that is behind the vehicle or on another road. */
export function locateOnPath(
  roadAhead: RoadAhead,
  placement: RoadPlacement,
  accuracyM = 0,
): PathLocation | null {
  const { hypotheses } = roadAhead;
  let location: Omit<PathLocation, 'isUncertain'> | null = null;
  let directProbability = 0;
  let pathProbability = 0;
  for (let index = 0; index < hypotheses.length; index++) {
    const { path, offsetM, probability } = hypotheses[index]!;
    const hit =
      placement.extent === null
        ? findPointOnPath(roadAhead, path, placement, accuracyM)
        : findExtentOnPath(roadAhead, path, placement, placement.extent);
    if (hit === null) continue;
    const edgeStartM = hit.step.startM - offsetM;
    const endM = edgeStartM + hit.span.endM;
    if (endM < 0) continue;
    const { splitM } = hit.step;
    if (splitM === null) directProbability += probability;
    pathProbability += probability * hit.step.likelihood;
    const isJoinedMidway = edgeStartM > 0 && hit.span.startM < -EXTENT_TOLERANCE_M;
    const startM = edgeStartM + (isJoinedMidway ? 0 : hit.span.startM);
    const beyondSplitM = splitM === null ? 0 : startM + offsetM - splitM;
    location ??= { edge: hit.step.edge, startM, endM, beyondSplitM, isJoinedMidway };
  }
  if (location === null || pathProbability < MIN_PATH_PROBABILITY) return null;
  return { ...location, isUncertain: directProbability < MIN_CERTAIN_PROBABILITY };
}
