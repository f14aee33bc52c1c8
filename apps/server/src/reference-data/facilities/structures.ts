/** Derives a route's named tunnels and bridges from its ways. */
import { splitCompoundName } from '../../roads/names.ts';
import type { Facility } from '../../roads/road-tables.ts';
import type { Route } from '../../roads/route.ts';
import type { ReferenceWay } from '../reference-data.ts';
import { createFacility } from './interchanges.ts';

/** Ways of one name that are further apart than this are different structures. */
const MAX_STRUCTURE_GAP_KM = 1;

interface Span {
  name: string;
  km: number;
  endKm: number;
}

function listStructureNames({ name = '', otherNames = [] }: ReferenceWay): string[] {
  return [name, ...otherNames]
    .flatMap(splitCompoundName)
    .filter((part) => /.(?:隧道|地下道|橋)$/.test(part));
}

export function listStructures(route: Route, waysById: Map<number, ReferenceWay>): Facility[] {
  const segments = route.carriageways
    .flatMap(({ parts }) => parts)
    .flatMap((part) =>
      part
        .slice(0, -1)
        .map(([, , km, osmWayId], index) => ({ osmWayId, km, endKm: part[index + 1]![2] })),
    );
  const spans = [...Map.groupBy(segments, ({ osmWayId }) => osmWayId)]
    .flatMap(([osmWayId, waySegments]) => {
      const way = osmWayId === null ? undefined : waysById.get(osmWayId);
      return (way === undefined ? [] : listStructureNames(way)).flatMap((name) =>
        waySegments.map(({ km, endKm }): Span => ({ name, km, endKm })),
      );
    })
    .sort((first, second) => first.km - second.km);

  const structures: Span[] = [];
  for (const span of spans) {
    const previous = structures.findLast(({ name }) => name === span.name);
    if (previous === undefined || span.km - previous.endKm > MAX_STRUCTURE_GAP_KM)
      structures.push(span);
    else previous.endKm = Math.max(previous.endKm, span.endKm);
  }
  return structures.flatMap((span) => {
    const kind = span.name.endsWith('橋') ? 'bridge' : 'tunnel';
    return createFacility(route, { ...span, kind, ramps: [] }) ?? [];
  });
}
