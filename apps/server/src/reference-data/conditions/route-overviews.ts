import type {
  CarriagewayOverview,
  RoadSection,
  RouteFacility,
  RouteOverview,
} from '@traffic/core/api/conditions';
import { toBilingualName } from '../../roads/english-name.ts';
import { roundCoordinate } from '../../roads/path-geometry.ts';
import type { Facility } from '../../roads/road-tables.ts';
import { parseRouteDesignation } from '../../roads/route-names.ts';
import { placeMilepost } from '../../roads/route-placement.ts';
import type { Carriageway, Route } from '../../roads/route.ts';
import type { RoadNetwork } from '../road-network.ts';

/** A way often ends at an exit. The exit belongs to the way that arrives there. */
const EXIT_APPROACH_KM = 0.005;

function toRouteFacility(
  { kind, name, nameEn, km, ramps }: Facility,
  carriageway: Carriageway,
): RouteFacility[] {
  if (kind !== 'interchange' && kind !== 'service_area') return [];
  const sign = carriageway.isIncreasing ? 1 : -1;
  // The end (端) of a route or a viaduct is no exit, whatever ramps are near it.
  const [ramp] = (name.endsWith('端') ? [] : ramps)
    .filter(({ type, direction }) => type === 'exit' && direction === carriageway.direction)
    .sort((first, second) => sign * (first.km - second.km));
  const approach = ramp && placeMilepost(carriageway, ramp.km - sign * EXIT_APPROACH_KM);
  const exit =
    ramp && approach
      ? {
          lat: roundCoordinate(ramp.lat),
          lon: roundCoordinate(ramp.lon),
          heading: approach.heading,
          osmWayId: approach.osmWayId,
          km: ramp.km,
        }
      : null;
  return [{ kind, name: { zh: name, en: nameEn }, km, exit }];
}

function buildCarriagewayOverview(
  route: Route,
  carriageway: Carriageway,
  facilities: Facility[],
  sections: RoadSection[],
): CarriagewayOverview {
  const { direction, isIncreasing } = carriageway;
  const sign = isIncreasing ? 1 : -1;
  return {
    direction,
    startKm: isIncreasing ? route.startKm : route.endKm,
    endKm: isIncreasing ? route.endKm : route.startKm,
    facilities: facilities
      .filter((facility) => facility.route === route.name)
      .flatMap((facility) => toRouteFacility(facility, carriageway))
      .sort((first, second) => sign * (first.km - second.km)),
    sectionIds: sections
      .filter((section) => section.route.zh === route.name && section.direction === direction)
      .sort((first, second) => sign * (first.startKm - second.startKm))
      .map(({ id }) => id),
  };
}

/** Returns the freeways, then the expressways, each in numerical order. */
export function buildRouteOverviews(
  { routes, facilities }: RoadNetwork,
  sections: RoadSection[],
): RouteOverview[] {
  return [...routes.values()]
    .flatMap((route) => {
      const { routeClass, ref } = parseRouteDesignation(route.name)!;
      if (routeClass === 'provincial_highway') return [];
      const carriageways = route.carriageways.map((carriageway) =>
        buildCarriagewayOverview(route, carriageway, facilities, sections),
      );
      return [{ name: toBilingualName(route.name), routeClass, ref, carriageways }];
    })
    .filter(({ carriageways }) => carriageways[0]!.facilities.length > 0)
    .sort((first, second) => first.name.en.localeCompare(second.name.en, 'en', { numeric: true }));
}
