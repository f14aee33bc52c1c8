/** Everything that an import derives from the major roads, before any of it is stored. */
import { ROAD_CLASSES } from '@traffic/core/roads/road-attributes';
import type { Facility } from '../roads/road-tables.ts';
import { parseRouteDesignation } from '../roads/route-names.ts';
import { calibrateRoutes } from './calibration/calibrate-routes.ts';
import { indexRoute, type IndexedRoute } from './calibration/indexed-route.ts';
import { listReferenceFacilities, placeInterchanges } from './facilities/interchanges.ts';
import {
  createExitClassifier,
  listRamps,
  nameRampWays,
  type RouteRamp,
} from './facilities/ramps.ts';
import { listStructures } from './facilities/structures.ts';
import type { ReferenceData, ReferenceWay } from './reference-data.ts';

export interface RoadNetwork {
  routes: Map<string, IndexedRoute>;
  facilities: Facility[];
  rampNamesByWayId: Map<number, string>;
}

function isMajorWay({ roadClass, ref }: ReferenceWay): boolean {
  return (
    ROAD_CLASSES.indexOf(roadClass) <= ROAD_CLASSES.indexOf('tertiary') || /^\d/.test(ref ?? '')
  );
}

export function buildRoadNetwork(data: ReferenceData): RoadNetwork {
  const majorWays = Iterator.from(data.ways).filter(isMajorWay).toArray();
  const waysById = new Map(majorWays.map((way) => [way.osmWayId, way]));
  const routes = calibrateRoutes(majorWays, data.mileposts).map(indexRoute);
  const classifyExit = createExitClassifier(majorWays, routes);
  const facilities: Facility[] = [];
  const routeRamps: RouteRamp[] = [];
  for (const route of routes) {
    const hasRamps = parseRouteDesignation(route.name)?.routeClass !== 'provincial_highway';
    const ramps = hasRamps ? listRamps(route, majorWays, classifyExit) : [];
    const references = listReferenceFacilities(route.name, data);
    const interchanges = placeInterchanges(route, references, ramps);
    facilities.push(...interchanges, ...listStructures(route, waysById));
    for (const ramp of ramps) {
      const facility = interchanges.find((interchange) => interchange.ramps.includes(ramp)) ?? null;
      routeRamps.push({ ramp, route: route.name, facility });
    }
  }
  return {
    routes: new Map(routes.map((route) => [route.name, route])),
    facilities,
    rampNamesByWayId: nameRampWays(routeRamps, majorWays),
  };
}
