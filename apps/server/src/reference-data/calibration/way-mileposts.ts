import { toPosition } from '@traffic/core/geo/geometry';
import type { WayTable } from '../../roads/road-tables.ts';
import type { ReferenceWay } from '../reference-data.ts';
import type { IndexedRoute } from './indexed-route.ts';
import { listWayRoutes } from './way-routes.ts';

export type WayMileposts = Pick<WayTable, 'routes' | 'direction' | 'milepostsKm'>;

/** Side lanes within this distance of the calibrated carriageway take its kilometres. */
const MAX_CARRIAGEWAY_DISTANCE_M = 60;
const ROUTE_CLASSES = ['motorway', 'trunk', 'primary'];

export function getWayMileposts(
  way: ReferenceWay,
  routes: Map<string, IndexedRoute>,
): WayMileposts {
  const routeNames = listWayRoutes(way, routes.values());
  for (const route of routeNames.flatMap((name) => routes.get(name) ?? [])) {
    const milepostsKm = way.path.map((point) =>
      route.findKm(toPosition(point), MAX_CARRIAGEWAY_DISTANCE_M),
    );
    const knownKms = milepostsKm.filter((km) => km !== null);
    if (knownKms[0] === knownKms.at(-1)) continue;
    const { direction } = route.carriageways[knownKms[0]! < knownKms.at(-1)! ? 0 : 1];
    return { routes: [...new Set([route.name, ...routeNames])], direction, milepostsKm };
  }
  // The outlying islands give minor roads the numbers of provincial highways.
  const isRouteClass = ROUTE_CLASSES.includes(way.roadClass);
  return { routes: isRouteClass ? routeNames : [], direction: null, milepostsKm: null };
}
