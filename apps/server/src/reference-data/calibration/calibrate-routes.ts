/** Builds each route's carriageways from its ways and its mileposts. */
import type { RouteDirection } from '@traffic/core/api/incident';
import { getBearing, getHeadingDifference } from '@traffic/core/geo/geometry';
import { OPPOSITE_DIRECTION, type RoadClass } from '@traffic/core/roads/road-attributes';
import {
  formatRouteName,
  parseRouteDesignation,
  type RouteDesignation,
} from '../../roads/route-names.ts';
import { getVertexPosition } from '../../roads/route-placement.ts';
import { COMPASS_HEADING, type Route, type RouteVertex } from '../../roads/route.ts';
import type { ReferenceMilepost, ReferenceWay } from '../reference-data.ts';
import { createMissingRoadCandidate, listCandidates } from './milepost-candidates.ts';
import { matchMileposts } from './milepost-matching.ts';
import { createRouteGraph, type WeightedWay } from './route-graph.ts';
import { listTaggedRoutes } from './way-routes.ts';

const MAIN_LINE_CLASS: Record<RouteDesignation['routeClass'], RoadClass> = {
  freeway: 'motorway',
  expressway: 'trunk',
  provincial_highway: 'primary',
};
const SIDE_ROAD_COST_FACTOR = 1.2;
const CONNECTOR_COST_FACTOR = 1.5;
/** Closer mileposts add time and no accuracy, since distances are measured along the road. */
const MIN_MILEPOST_INTERVAL_KM = 0.29;
const SEARCH_RADIUS_M = 120;
/** A viaduct has no mileposts of its own, and strays from the freeway whose mileposts it uses. */
const VIADUCT_SEARCH_RADIUS_M = 200;
const MAX_SIGNED_HEADING_DIFFERENCE = 110;

/** Groups mileposts by kilometre, in ascending order. */
function groupMileposts(mileposts: ReferenceMilepost[]): ReferenceMilepost[][] {
  const groups = [...Map.groupBy(mileposts, ({ km }) => km)].sort(
    ([first], [second]) => first - second,
  );
  let previousKm = -Infinity;
  return groups.flatMap(([km, group], index) => {
    if (km - previousKm < MIN_MILEPOST_INTERVAL_KM && index < groups.length - 1) return [];
    previousKm = km;
    return [group];
  });
}

/**
 * Kilometres increase southbound on odd routes and eastbound on even ones, unless the route as a
 * whole clearly runs the other way. A freeway's branch, such as 國道3甲, is signed east and west.
 */
function getIncreasingDirection(
  { ref, routeClass }: RouteDesignation,
  vertices: RouteVertex[],
): RouteDirection {
  const isEastWest = parseInt(ref) % 2 === 0 || (routeClass === 'freeway' && /\D/.test(ref));
  const direction = isEastWest ? 'east' : 'south';
  const bearing = getBearing(getVertexPosition(vertices[0]!), getVertexPosition(vertices.at(-1)!));
  const isReversed =
    getHeadingDifference(bearing, COMPASS_HEADING[direction]) > MAX_SIGNED_HEADING_DIFFERENCE;
  return isReversed ? OPPOSITE_DIRECTION[direction] : direction;
}

function calibrateRoute(
  designation: RouteDesignation,
  ways: WeightedWay[],
  mileposts: ReferenceMilepost[],
): Route | null {
  const { isViaduct } = designation;
  const groups = groupMileposts(mileposts);
  const matchCarriageway = (isIncreasing: boolean): RouteVertex[][] => {
    const graph = createRouteGraph(ways, isIncreasing);
    const candidatesByMilepost = groups
      .map((group) =>
        isViaduct
          ? listCandidates(graph, group, VIADUCT_SEARCH_RADIUS_M)
          : [
              ...listCandidates(graph, group, SEARCH_RADIUS_M),
              createMissingRoadCandidate(group[0]!),
            ],
      )
      .filter((candidates) => candidates.length > 0);
    return matchMileposts(graph, candidatesByMilepost);
  };
  const [increasingParts, decreasingParts] = [matchCarriageway(true), matchCarriageway(false)];
  const partEnds = [...increasingParts, ...decreasingParts]
    .flatMap((part) => [part[0]!, part.at(-1)!])
    .sort((first, second) => first[2] - second[2]);
  if (partEnds.length === 0) return null;
  const direction = getIncreasingDirection(designation, partEnds);
  return {
    name: formatRouteName(designation),
    increasingDirection: direction,
    startKm: partEnds[0]![2],
    endKm: partEnds.at(-1)![2],
    carriageways: [
      { direction, isIncreasing: true, parts: increasingParts },
      { direction: OPPOSITE_DIRECTION[direction], isIncreasing: false, parts: decreasingParts },
    ],
  };
}

function weighWays(
  designation: RouteDesignation,
  routeWays: Set<ReferenceWay>,
  majorWays: ReferenceWay[],
): WeightedWay[] {
  const nodeIds = new Set([...routeWays].flatMap((way) => way.nodeIds));
  // Roundabouts, bridges and stretches shared with another route often lack the route's `ref`.
  const isConnector = (way: ReferenceWay): boolean =>
    (!designation.isViaduct || way.ref === undefined) &&
    (nodeIds.has(way.nodeIds[0]!) || nodeIds.has(way.nodeIds.at(-1)!));
  return majorWays
    .filter((way) => routeWays.has(way) || isConnector(way))
    .map((way) => {
      if (!routeWays.has(way)) return { way, costFactor: CONNECTOR_COST_FACTOR };
      const isMainLine = way.roadClass === MAIN_LINE_CLASS[designation.routeClass];
      return { way, costFactor: isMainLine ? 1 : SIDE_ROAD_COST_FACTOR };
    });
}

export function calibrateRoutes(
  majorWays: ReferenceWay[],
  mileposts: ReferenceMilepost[],
): Route[] {
  const milepostsByRoute = Map.groupBy(mileposts, ({ route }) => route);
  const membershipsByRoute = Map.groupBy(
    majorWays.flatMap((way) => listTaggedRoutes(way).map((route) => ({ route, way }))),
    ({ route }) => route,
  );
  const routeNames = new Set([...milepostsByRoute.keys(), ...membershipsByRoute.keys()]);
  return [...routeNames].flatMap((name) => {
    const designation = parseRouteDesignation(name);
    if (designation === null) throw new Error(`Milepost route ${name} is not a route name`);
    // A viaduct uses the mileposts of its parent route, and a temporary road uses its ways.
    const parentRef = designation.ref.replace(/臨.*/, '');
    const parentName = formatRouteName({ ...designation, ref: parentRef, isViaduct: false });
    const routeMileposts = milepostsByRoute.get(name) ?? milepostsByRoute.get(parentName);
    if (routeMileposts === undefined) return [];
    const memberships = membershipsByRoute.get(name) ?? membershipsByRoute.get(parentName);
    const ways = weighWays(designation, new Set(memberships?.map(({ way }) => way)), majorWays);
    return calibrateRoute(designation, ways, routeMileposts) ?? [];
  });
}
