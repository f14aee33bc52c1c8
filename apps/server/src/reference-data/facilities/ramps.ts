/** Finds where ramps leave and join a route, and names the ways of those ramps. */
import { toPosition } from '@traffic/core/geo/geometry';
import type { Facility, Ramp } from '../../roads/road-tables.ts';
import type { IndexedRoute } from '../calibration/indexed-route.ts';
import type { ReferenceWay } from '../reference-data.ts';

export interface RouteRamp {
  ramp: Ramp;
  route: string;
  facility: Facility | null;
}

const MAX_JUNCTION_DISTANCE_M = 1;

function isRampWay({ isLink, isOneWay, roadClass }: ReferenceWay): boolean {
  return (
    isOneWay === true && (isLink === true || roadClass === 'motorway' || roadClass === 'trunk')
  );
}

export function listRamps(route: IndexedRoute, majorWays: ReferenceWay[]): Ramp[] {
  const rampWays = majorWays.filter(isRampWay);
  return route.carriageways.flatMap((carriageway) => {
    const wayIds = new Set(carriageway.parts.flat().map((vertex) => vertex[3]));
    const nodeIds = new Set(
      majorWays.flatMap((way) => (wayIds.has(way.osmWayId) ? way.nodeIds : [])),
    );
    return rampWays.flatMap(({ osmWayId, path, nodeIds: wayNodeIds }) =>
      (['exit', 'entrance'] as const).flatMap((type) => {
        const index = type === 'exit' ? 0 : path.length - 1;
        if (wayIds.has(osmWayId) || !nodeIds.has(wayNodeIds[index]!)) return [];
        const position = toPosition(path[index]!);
        const km = route.findKm(position, MAX_JUNCTION_DISTANCE_M, carriageway);
        return km === null
          ? []
          : [{ ...position, type, direction: carriageway.direction, km, osmWayId }];
      }),
    );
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
