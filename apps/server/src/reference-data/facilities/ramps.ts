/** Finds where ramps leave and join a route, and names the ways of those ramps. */
import { getBearing, getHeadingDifference, toPosition } from '@traffic/core/geo/geometry';
import { normalizeSpelling } from '../../roads/names.ts';
import type { Facility, Ramp } from '../../roads/road-tables.ts';
import { placeMilepost } from '../../roads/route-placement.ts';
import type { IndexedRoute } from '../calibration/indexed-route.ts';
import { listWayRoutes } from '../calibration/way-routes.ts';
import type { ReferenceWay } from '../reference-data.ts';

export interface RouteRamp {
  ramp: Ramp;
  route: string;
  facility: Facility | null;
}

const MAX_JUNCTION_DISTANCE_M = 1;

function isRampWay({ isLink, roadClass }: ReferenceWay): boolean {
  return isLink === true || roadClass === 'motorway' || roadClass === 'trunk';
}

type ExitClassifier = (exitWay: ReferenceWay, routeName: string) => Ramp['leadsTo'];

/** Follows the links of an exit downstream, to the roads that they join. */
export function createExitClassifier(
  majorWays: ReferenceWay[],
  routes: IndexedRoute[],
): ExitClassifier {
  const linkNodeIds = majorWays.flatMap(({ isLink, nodeIds }) => (isLink ? nodeIds : []));
  const waysByNodeId = new Map<number, ReferenceWay[]>(linkNodeIds.map((nodeId) => [nodeId, []]));
  for (const way of majorWays) {
    for (const nodeId of way.nodeIds) waysByNodeId.get(nodeId)?.push(way);
  }
  return (exitWay, routeName) => {
    const reachedWays = new Set([exitWay]);
    for (const { isLink, nodeIds } of reachedWays) {
      for (const nodeId of isLink ? nodeIds.slice(1) : []) {
        for (const way of waysByNodeId.get(nodeId) ?? []) {
          if (!way.isLink || way.nodeIds.at(-1) !== nodeId) reachedWays.add(way);
        }
      }
    }
    const reachedRouteNames = [...reachedWays]
      .filter(({ isLink }) => !isLink)
      .map((way) => (isRampWay(way) ? listWayRoutes(way, routes)[0] : undefined));
    const removeLevel = (name?: string): string | undefined => name?.replace(/高架$/, '');
    const staysOnRoute =
      reachedRouteNames.length > 0 &&
      reachedRouteNames.every((name) => removeLevel(name) === removeLevel(routeName));
    if (!staysOnRoute) return undefined;
    return reachedRouteNames.every((name) => name === routeName) ? 'same_route' : 'other_level';
  };
}

export function listRamps(
  route: IndexedRoute,
  majorWays: ReferenceWay[],
  classifyExit: ExitClassifier,
): Ramp[] {
  const wayEnds = majorWays.filter(isRampWay).flatMap((way) => [
    { way, nodeId: way.nodeIds[0]!, point: way.path[0]!, innerPoint: way.path[1]! },
    { way, nodeId: way.nodeIds.at(-1)!, point: way.path.at(-1)!, innerPoint: way.path.at(-2)! },
  ]);
  return route.carriageways.flatMap((carriageway) => {
    const wayIds = new Set(carriageway.parts.flat().map((vertex) => vertex[3]));
    const nodeIds = new Set(
      majorWays.flatMap((way) => (wayIds.has(way.osmWayId) ? way.nodeIds : [])),
    );
    return wayEnds.flatMap(({ way, nodeId, point, innerPoint }): Ramp[] => {
      const { osmWayId } = way;
      if (wayIds.has(osmWayId) || !nodeIds.has(nodeId)) return [];
      const position = toPosition(point);
      const km = route.findKm(position, MAX_JUNCTION_DISTANCE_M, carriageway);
      if (km === null) return [];
      // Many ramps lack their `oneway` tag, but an exit always points downstream.
      const angle = getHeadingDifference(
        getBearing(position, toPosition(innerPoint)),
        placeMilepost(carriageway, km)?.heading ?? 0,
      );
      const type = angle <= 90 ? 'exit' : 'entrance';
      const name = way.name && normalizeSpelling(way.name);
      const leadsTo = type === 'exit' ? classifyExit(way, route.name) : undefined;
      return [{ ...position, type, direction: carriageway.direction, km, osmWayId, name, leadsTo }];
    });
  });
}

/** Follows each exit downstream and each entrance upstream; the nearest junction names a link. */
export function nameRampWays(ramps: RouteRamp[], majorWays: ReferenceWay[]): Map<number, string> {
  const links = majorWays.filter((way) => way.isLink);
  const linksById = new Map(links.map((way) => [way.osmWayId, way]));
  const nextLinksByNodeId = {
    exit: Map.groupBy(links, (way) => way.nodeIds[0]),
    entrance: Map.groupBy(links, (way) => way.nodeIds.at(-1)),
  };
  const namesByWayId = new Map<number, string>();
  const pendingLinks = ramps
    .toSorted(
      (first, second) => Number(second.ramp.type === 'exit') - Number(first.ramp.type === 'exit'),
    )
    .map((origin) => ({ origin, way: linksById.get(origin.ramp.osmWayId) }));
  for (const { origin, way } of pendingLinks) {
    if (way === undefined || namesByWayId.has(way.osmWayId)) continue;
    const { ramp, route, facility } = origin;
    namesByWayId.set(way.osmWayId, route + (facility?.name ?? '匝道'));
    for (const nodeId of way.nodeIds) {
      const nextLinks = nextLinksByNodeId[ramp.type].get(nodeId) ?? [];
      pendingLinks.push(...nextLinks.map((nextWay) => ({ origin, way: nextWay })));
    }
  }
  return namesByWayId;
}
