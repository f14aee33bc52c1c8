import { normalizeName } from '../../roads/names.ts';
import { parseRouteName } from '../../roads/route-names.ts';
import type { ReferenceWay } from '../reference-data.ts';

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
