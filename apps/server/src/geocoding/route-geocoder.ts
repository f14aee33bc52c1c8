/** Positions on freeways and provincial highways, by kilometre or by facility. */
import type { RouteDirection } from '@traffic/core/api/incident';
import type { LocationDescription } from '../feed/parsing/location.ts';
import type { TrafficQueueDescription } from '../feed/parsing/traffic-queue.ts';
import { roundKm } from '../roads/path-geometry.ts';
import { placeRange, selectCarriageway } from '../roads/route-placement.ts';
import type { Carriageway, Route } from '../roads/route.ts';
import { findFacilityMileposts, type Travel } from './facility-mileposts.ts';
import type { FacilityIndex } from './facility-mentions.ts';
import type { IncidentLocation, LocationMatch } from './incident-location.ts';

export interface NamedRoute extends Route {
  facilityIndex: FacilityIndex;
}

const MAX_TRAFFIC_QUEUE_KM = 30;
/** A range may overshoot the end of a route into a newer part; more than this is a typing error. */
const MAX_OVERSHOOT_KM = 10;
/** When a kilometre is this far from the facility beside it, one of the two is mistyped. */
const MAX_FACILITY_DISTANCE_KM = 15;
const DECIMAL_SHIFTS = [10, 1, 0.1, 0.01, 0.001];
const SHIFTED_TOLERANCE_KM = 5;
/** A facility later in the text may belong to a second event. */
const LEADING_PHRASE_LENGTH = 20;
/** On a longer route, 全線 means all lanes. */
const MAX_WHOLE_ROUTE_KM = 60;

function toTravel({ direction, isIncreasing }: Carriageway): Travel {
  return { direction, sign: isIncreasing ? 1 : -1 };
}

function getRouteDirection({ direction }: LocationDescription): RouteDirection | null {
  return direction === 'both' ? null : direction;
}

function clampKm({ startKm, endKm }: Route, km: number): number {
  return roundKm(Math.min(endKm, Math.max(startKm, km)));
}

function placeTrafficQueue(
  route: NamedRoute,
  carriageway: Carriageway,
  headKm: number,
  description: TrafficQueueDescription,
): IncidentLocation['trafficQueue'] {
  const travel = toTravel(carriageway);
  let statedKm: number | undefined;
  if ('lengthM' in description) statedKm = headKm - (travel.sign * description.lengthM) / 1000;
  else if ('tailKm' in description) statedKm = description.tailKm;
  else statedKm = findFacilityMileposts(description.tailPhrase, route.facilityIndex, travel)?.km;
  const tailKm = clampKm(route, statedKm ?? headKm);
  const lengthKm = travel.sign * (headKm - tailKm);
  if (lengthKm <= 0 || lengthKm > MAX_TRAFFIC_QUEUE_KM) return null;
  const placement = placeRange(carriageway, tailKm, headKm);
  return placement?.extent ? { placement, tailKm } : null;
}

/** With no direction, places the range on both carriageways. */
function placeOnRoute(
  route: NamedRoute,
  direction: RouteDirection | null,
  { km, endKm }: { km: number; endKm: number | null },
  trafficQueue: TrafficQueueDescription | null,
): Omit<LocationMatch, 'type'> | null {
  const carriageways =
    direction === null ? route.carriageways : [selectCarriageway(route, direction, km)];
  const [first, second] = carriageways.flatMap((carriageway) => {
    const placement = placeRange(carriageway, km, endKm ?? km);
    return placement === null ? [] : { carriageway, placement };
  });
  if (first === undefined) return null;
  const { sign } = toTravel(first.carriageway);
  const [milepostKm, endMilepostKm] =
    endKm !== null && sign * (endKm - km) < 0 ? [endKm, km] : [km, endKm];
  return {
    ...(direction !== null && { direction: first.carriageway.direction }),
    placement: first.placement,
    oppositePlacement: second?.placement ?? null,
    milepostKm,
    endMilepostKm: endMilepostKm === milepostKm ? null : endMilepostKm,
    trafficQueue:
      direction &&
      trafficQueue &&
      placeTrafficQueue(route, first.carriageway, milepostKm, trafficQueue),
  };
}

/** Returns how far the facility that the text names lies from `km`; null when it names none. */
export function findFacilityDistanceKm(
  route: NamedRoute,
  phrase: string,
  km: number | undefined,
): number | null {
  const facility = findFacilityMileposts(
    phrase.slice(0, LEADING_PHRASE_LENGTH),
    route.facilityIndex,
    null,
  );
  if (facility === null) return null;
  return km === undefined ? 0 : Math.max(0, facility.km - km, km - (facility.endKm ?? facility.km));
}

/** Returns null when every reading of the kilometres is impossible on the route. */
export function geocodeMileposts(
  route: NamedRoute,
  description: LocationDescription,
  trafficQueue: TrafficQueueDescription | null,
): LocationMatch | null {
  for (const reference of description.mileposts) {
    const { km, endKm } = reference;
    if (Math.max(km, endKm ?? 0) > route.endKm + MAX_OVERSHOOT_KM) continue;
    if (
      endKm === null &&
      (findFacilityDistanceKm(route, description.phrase, km) ?? 0) > MAX_FACILITY_DISTANCE_KM
    )
      continue;
    const match = placeOnRoute(route, getRouteDirection(description), reference, trafficQueue);
    if (match !== null) return { ...match, type: endKm === null ? 'km' : 'km_range' };
  }
  return null;
}

/** The name is right when the stated kilometre has only a misplaced decimal point: 235 for 23.5. */
function contradictsMileposts({ mileposts: [milepost] }: LocationDescription, km: number): boolean {
  return (
    milepost !== undefined &&
    DECIMAL_SHIFTS.every((factor) => Math.abs(milepost.km * factor - km) > SHIFTED_TOLERANCE_KM)
  );
}

export function geocodeFacilities(
  route: NamedRoute,
  description: LocationDescription,
  trafficQueue: TrafficQueueDescription | null,
): LocationMatch | null {
  const direction = getRouteDirection(description);
  const undirected = findFacilityMileposts(description.phrase, route.facilityIndex, null);
  if (undirected === null || contradictsMileposts(description, undirected.km)) return null;
  const travel = direction && toTravel(selectCarriageway(route, direction, undirected.km));
  const { km, endKm, ...fields } =
    findFacilityMileposts(description.phrase, route.facilityIndex, travel) ?? undirected;
  const range = { km: clampKm(route, km), endKm: endKm === null ? null : clampKm(route, endKm) };
  const match = placeOnRoute(route, direction, range, trafficQueue);
  if (match === null) return null;
  // Estimated kilometres are not shown, since they would read as stated ones.
  return {
    ...match,
    ...fields,
    type: fields.endLandmark === undefined ? 'facility' : 'facility_range',
    milepostKm: null,
    endMilepostKm: null,
    trafficQueue: match.trafficQueue && { ...match.trafficQueue, tailKm: null },
  };
}

/** 台74線全線. */
export function geocodeWholeRoute(
  route: NamedRoute,
  description: LocationDescription,
): LocationMatch | null {
  if (
    !/^(?:[台國][^,。]{1,4})?(?:[雙南北東西][向下上行]\.?)?全線(?!封|車道|占)|[,線分]全線雙向/.test(
      description.phrase,
    )
  )
    return null;
  const mileposts = [
    { route: route.name, km: roundKm(route.startKm), endKm: roundKm(route.endKm) },
  ];
  return route.endKm - route.startKm > MAX_WHOLE_ROUTE_KM
    ? null
    : geocodeMileposts(route, { ...description, mileposts }, null);
}
