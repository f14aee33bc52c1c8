import { normalizeName } from '../../roads/names.ts';
import { parseRouteName } from '../../roads/route-names.ts';
import type { ReferenceWay } from '../reference-data.ts';
import type { IndexedRoute } from './indexed-route.ts';

/** Returns the freeways or provincial highways that the way's `ref` may name. */
export function listTaggedRoutes({ ref, name, roadClass, isLink }: ReferenceWay): string[] {
  if (ref === undefined || isLink) return [];
  const [prefix, suffix] =
    roadClass === 'motorway' ? ['國道', name?.includes('高架') ? '高架' : ''] : ['台', ''];
  return normalizeName(ref)
    .split(';')
    .filter((routeRef) => /^\d{1,2}[甲乙丙丁戊己庚]?$/.test(routeRef))
    .map((routeRef) => parseRouteName(prefix + routeRef + suffix))
    .filter((route) => route !== null);
}

/** A main line with no `ref` belongs to the calibrated routes that run along it. */
export function listWayRoutes(way: ReferenceWay, routes: Iterable<IndexedRoute>): string[] {
  const isUntaggedMainLine = way.roadClass === 'motorway' && !way.isLink && way.ref === undefined;
  return isUntaggedMainLine
    ? [...routes].filter(({ osmWayIds }) => osmWayIds.has(way.osmWayId)).map(({ name }) => name)
    : listTaggedRoutes(way);
}
