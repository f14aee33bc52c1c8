/** Places a route's interchanges and service areas, and assigns its ramps to them. */
import { getEnglishName } from '../../roads/english-name.ts';
import { normalizeSpelling } from '../../roads/names.ts';
import { roundKm } from '../../roads/path-geometry.ts';
import type { Facility, Ramp } from '../../roads/road-tables.ts';
import { placeMilepost } from '../../roads/route-placement.ts';
import type { Carriageway, Route } from '../../roads/route.ts';
import type { IndexedRoute } from '../calibration/indexed-route.ts';
import type { ReferenceData, ReferenceFacility } from '../reference-data.ts';

const MAX_ROUTE_DISTANCE_M = 800;
/** Published kilometres are whole numbers. */
const MEAN_TRUNCATION_KM = 0.3;
/** The lists repeat a facility for each of its sides and ramps. */
const MAX_DUPLICATE_DISTANCE_KM = 4;
/** An exit typically leaves this far before the centre of its interchange. */
const RAMP_OFFSET_KM = 0.45;
const MAX_RAMP_DISTANCE_KM = 1.6;
/** The two halves of a split interchange, such as 宜蘭, are kilometres apart. */
const MAX_SPLIT_RAMP_DISTANCE_KM = 3.5;
/** A service area and an interchange beside it often have one exit between them. */
const MAX_SHARED_EXIT_DISTANCE_KM = 2;
/** A facility with no ramps has only its published kilometre, which is this imprecise. */
const MAX_ROUTE_END_DISTANCE_KM = 1;

export function createFacility(
  route: Route,
  fields: Pick<Facility, 'kind' | 'name' | 'km' | 'endKm' | 'ramps'>,
): Facility | null {
  const [increasing, decreasing] = route.carriageways;
  const placement = placeMilepost(increasing, fields.km) ?? placeMilepost(decreasing, fields.km);
  if (placement === null) return null;
  const { lat, lon } = placement;
  return { ...fields, nameEn: getEnglishName(fields.name), route: route.name, lat, lon };
}

type Draft = Pick<Facility, 'kind' | 'name' | 'km'>;

/**
 * Published coordinates are those of the whole kilometre, or up to 2 km off. So they only replace
 * a false kilometre 0.
 */
function resolveKm(route: IndexedRoute, { km, position }: ReferenceFacility): number {
  const projectedKm = (position && route.findKm(position, MAX_ROUTE_DISTANCE_M)) ?? km;
  if (km === 0 && projectedKm > MAX_DUPLICATE_DISTANCE_KM) return projectedKm;
  const isTruncated = Number.isInteger(km) && km > 0 && km + MEAN_TRUNCATION_KM < route.endKm;
  return isTruncated ? km + MEAN_TRUNCATION_KM : km;
}

/** Adds the exit at a control centre (坪林交控) and isolated rest stops, which only sections name. */
export function listReferenceFacilities(
  route: string,
  { facilities, sections }: Pick<ReferenceData, 'facilities' | 'sections'>,
): ReferenceFacility[] {
  const listed = facilities.filter((facility) => facility.route === route);
  const unlisted = sections
    .filter(
      (section) =>
        section.route === route &&
        /(?:交控|休息站)$/.test(section.startName) &&
        listed.every(({ km }) => Math.abs(km - section.startKm) > MAX_DUPLICATE_DISTANCE_KM),
    )
    .map(({ startName, startKm }): ReferenceFacility => ({
      kind: startName.endsWith('休息站') ? 'service_area' : 'interchange',
      name: startName.replace(/交控$/, '交流道'),
      route,
      km: startKm,
      position: null,
    }));
  return [...listed, ...unlisted];
}

function listDrafts(route: IndexedRoute, references: ReferenceFacility[]): Draft[] {
  const isDuplicate = (first: Draft, second: Draft): boolean =>
    first.name === second.name && Math.abs(first.km - second.km) <= MAX_DUPLICATE_DISTANCE_KM;
  // Of duplicate rows, one with a real kilometre is kept.
  return references
    .toSorted((first, second) => Number(first.km === 0) - Number(second.km === 0))
    .map((reference) => ({
      kind: reference.kind,
      name: normalizeSpelling(reference.name),
      km: resolveKm(route, reference),
    }))
    .filter(
      (draft, index, drafts) => drafts.findIndex((other) => isDuplicate(other, draft)) === index,
    );
}

/** An exit comes before the centre of its facility, and an entrance after it. */
function isBelowCentre(route: Route, { type, direction }: Ramp): boolean {
  return (direction === route.increasingDirection) === (type === 'exit');
}

function estimateCentreKm(route: Route, ramp: Ramp): number {
  return ramp.km + (isBelowCentre(route, ramp) ? RAMP_OFFSET_KM : -RAMP_OFFSET_KM);
}

function isLoneExit({ name }: Pick<Draft, 'name'>): boolean {
  return name.endsWith('出口匝道');
}

/** A connector (轉接道) or a viaduct's end (端) has the exits between the two levels of a freeway. */
function canHaveRamp({ name }: Draft, { type, leadsTo }: Ramp): boolean {
  if (isLoneExit({ name })) return false;
  if (type === 'entrance' || name.endsWith('端')) return true;
  return name.endsWith('轉接道') ? leadsTo !== undefined : leadsTo !== 'other_level';
}

/** A ramp may carry its facility's name, and a lone exit (出口匝道) is listed at its own kilometre. */
function listPossibleOwners(drafts: Draft[], ramp: Ramp): Draft[] {
  const rules = [
    ({ name }: Draft) => ramp.name?.startsWith(name),
    ({ name, km }: Draft) =>
      isLoneExit({ name }) && ramp.type === 'exit' && Math.floor(km) === Math.floor(ramp.km),
    (draft: Draft) => canHaveRamp(draft, ramp),
  ];
  return rules.map((rule) => drafts.filter(rule)).find((owners) => owners.length > 0) ?? [];
}

/** A weigh station or a lay-by beside an interchange has an exit that only rejoins the route. */
function removeLayByExits({ kind }: Draft, ramps: Ramp[]): Ramp[] {
  const hasRealExit = ({ direction }: Ramp): boolean =>
    ramps.some(
      (ramp) =>
        ramp.type === 'exit' && ramp.direction === direction && ramp.leadsTo !== 'same_route',
    );
  return ramps.filter(
    (ramp) => kind === 'service_area' || ramp.leadsTo !== 'same_route' || !hasRealExit(ramp),
  );
}

/** The key `undefined` holds the ramps with no candidate within `maxDistanceKm`. */
function assignRamps(
  route: Route,
  ramps: Ramp[],
  listCandidates: (ramp: Ramp) => Draft[],
  maxDistanceKm: number,
): Map<Draft | undefined, Ramp[]> {
  return Map.groupBy(ramps, (ramp) => {
    const getErrorKm = ({ km }: Draft): number => Math.abs(km - estimateCentreKm(route, ramp));
    return listCandidates(ramp)
      .filter((draft) => getErrorKm(draft) <= maxDistanceKm)
      .sort((first, second) => getErrorKm(first) - getErrorKm(second))[0];
  });
}

/** A facility with no exit of its own is reached by the end of the route, or by a neighbour's exit. */
function findSharedExit(
  carriageway: Carriageway,
  facility: Draft & Pick<Facility, 'ramps'>,
  ramps: Ramp[],
): Ramp[] {
  const { direction, isIncreasing } = carriageway;
  const isExit = (ramp: Ramp): boolean => ramp.type === 'exit' && ramp.direction === direction;
  if (facility.ramps.some(isExit) || isLoneExit(facility)) return [];
  const vertices = carriageway.parts.flat();
  const [lon = 0, lat = 0, endKm = Infinity] = vertices.at(isIncreasing ? -1 : 0) ?? [];
  const osmWayId = vertices.at(isIncreasing ? -2 : 0)?.[3];
  if (osmWayId && Math.abs(facility.km - endKm) <= MAX_ROUTE_END_DISTANCE_KM) {
    return [{ lat, lon, type: 'exit', direction, km: roundKm(endKm), osmWayId }];
  }
  // Half an interchange pairs an exit with the entrance in the opposite direction.
  const needsExit =
    facility.kind === 'service_area' ||
    facility.ramps.some((ramp) => ramp.type === 'entrance' && ramp.direction !== direction);
  const getLeadKm = ({ km }: Ramp): number => (isIncreasing ? 1 : -1) * (facility.km - km);
  const [exit] = ramps
    .filter(
      (ramp) =>
        isExit(ramp) &&
        canHaveRamp(facility, ramp) &&
        getLeadKm(ramp) > 0 &&
        getLeadKm(ramp) <= MAX_SHARED_EXIT_DISTANCE_KM,
    )
    .sort((first, second) => getLeadKm(first) - getLeadKm(second));
  // A copy, because the ramp keeps the name of the facility that holds the original.
  return needsExit && exit ? [{ ...exit }] : [];
}

/** A facility lies at the centre of its ramps; if it is split or has none, at its published kilometre. */
export function placeInterchanges(
  route: IndexedRoute,
  references: ReferenceFacility[],
  ramps: Ramp[],
): Facility[] {
  const drafts = listDrafts(route, references);
  const nearRamps = assignRamps(
    route,
    ramps,
    (ramp) => listPossibleOwners(drafts, ramp),
    MAX_RAMP_DISTANCE_KM,
  );
  const farRamps = assignRamps(
    route,
    nearRamps.get(undefined) ?? [],
    (ramp) =>
      listPossibleOwners(drafts, ramp).filter(
        (draft) =>
          draft.kind === 'interchange' &&
          isBelowCentre(route, ramp) === ramp.km < draft.km &&
          !nearRamps
            .get(draft)
            ?.some(({ type, direction }) => type === ramp.type && direction === ramp.direction),
      ),
    MAX_SPLIT_RAMP_DISTANCE_KM,
  );
  return drafts.flatMap((draft) => {
    const ownRamps = removeLayByExits(
      draft,
      [nearRamps, farRamps].flatMap((assigned) => assigned.get(draft) ?? []),
    );
    const meanKm =
      ownRamps.reduce(
        (sum, ramp) => sum + (isLoneExit(draft) ? ramp.km : estimateCentreKm(route, ramp)),
        0,
      ) / ownRamps.length;
    const km =
      ownRamps.length === 0 || farRamps.has(draft)
        ? draft.km
        : roundKm(Math.min(route.endKm, Math.max(route.startKm, meanKm)));
    const facility = { ...draft, km, endKm: null, ramps: ownRamps };
    const sharedExits = route.carriageways.flatMap((carriageway) =>
      findSharedExit(carriageway, facility, ramps),
    );
    return createFacility(route, { ...facility, ramps: [...ownRamps, ...sharedExits] }) ?? [];
  });
}
