/** Places a route's interchanges and service areas, and assigns its ramps to them. */
import { getEnglishName } from '../../roads/english-name.ts';
import { normalizeSpelling } from '../../roads/names.ts';
import { roundKm } from '../../roads/path-geometry.ts';
import type { Facility, Ramp } from '../../roads/road-tables.ts';
import { placeMilepost } from '../../roads/route-placement.ts';
import type { Route } from '../../roads/route.ts';
import type { IndexedRoute } from '../calibration/indexed-route.ts';
import type { ReferenceFacility } from '../reference-data.ts';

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

function estimateCentreKm(route: Route, { km, type, direction }: Ramp): number {
  const isBelowCentre = (direction === route.increasingDirection) === (type === 'exit');
  return km + (isBelowCentre ? RAMP_OFFSET_KM : -RAMP_OFFSET_KM);
}

/** The key `undefined` holds the ramps with no facility within `maxDistanceKm`. */
function assignRamps(
  route: Route,
  ramps: Ramp[],
  drafts: Draft[],
  maxDistanceKm: number,
): Map<Draft | undefined, Ramp[]> {
  return Map.groupBy(ramps, (ramp) => {
    const getErrorKm = ({ km }: Draft): number => Math.abs(km - estimateCentreKm(route, ramp));
    return drafts
      .filter((draft) => getErrorKm(draft) <= maxDistanceKm)
      .sort((first, second) => getErrorKm(first) - getErrorKm(second))[0];
  });
}

/** A facility lies at the centre of its ramps, or without any, at its published kilometre. */
export function placeInterchanges(
  route: IndexedRoute,
  references: ReferenceFacility[],
  ramps: Ramp[],
): Facility[] {
  const drafts = listDrafts(route, references);
  const nearRamps = assignRamps(route, ramps, drafts, MAX_RAMP_DISTANCE_KM);
  const farRamps = assignRamps(
    route,
    nearRamps.get(undefined) ?? [],
    drafts.filter((draft) => !nearRamps.has(draft)),
    MAX_SPLIT_RAMP_DISTANCE_KM,
  );
  return drafts.flatMap((draft) => {
    const centresKm = nearRamps.get(draft)?.map((ramp) => estimateCentreKm(route, ramp)) ?? [
      draft.km,
    ];
    const meanKm = centresKm.reduce((sum, km) => sum + km) / centresKm.length;
    const km = nearRamps.has(draft)
      ? roundKm(Math.min(route.endKm, Math.max(route.startKm, meanKm)))
      : draft.km;
    const ownRamps = nearRamps.get(draft) ?? farRamps.get(draft) ?? [];
    return createFacility(route, { ...draft, km, endKm: null, ramps: ownRamps }) ?? [];
  });
}
