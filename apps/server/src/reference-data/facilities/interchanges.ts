/** Places a route's interchanges and service areas, and assigns its ramps to them. */
import { getEnglishName } from '../../roads/english-name.ts';
import { normalizeSpelling } from '../../roads/names.ts';
import { roundKm } from '../../roads/path-geometry.ts';
import type { Facility, Ramp } from '../../roads/road-tables.ts';
import { parseRouteDesignation } from '../../roads/route-names.ts';
import { placeMilepost } from '../../roads/route-placement.ts';
import type { Route } from '../../roads/route.ts';
import type { IndexedRoute } from '../calibration/indexed-route.ts';
import type { ReferenceFacility } from '../reference-data.ts';

const MAX_ROUTE_DISTANCE_M = 800;
/** Published kilometres are whole numbers. */
const MAX_REFINEMENT_KM = 1.5;
const MEAN_TRUNCATION_KM = 0.3;
/** The lists repeat a facility for each of its sides and ramps. */
const MAX_DUPLICATE_DISTANCE_KM = 4;
/** An exit typically leaves this far before the centre of its interchange. */
const RAMP_OFFSET_KM = 0.45;
const MAX_RAMP_DISTANCE_KM = 1.6;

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

function isFreeway(route: Route): boolean {
  return parseRouteDesignation(route.name)?.routeClass === 'freeway';
}

/**
 * On a freeway, coordinates refine the kilometre where they agree with it. On an expressway they
 * can be 2 km off, so they only replace a false kilometre 0.
 */
function resolveKm(route: IndexedRoute, { km, position }: ReferenceFacility): number {
  const projectedKm = (position && route.findKm(position, MAX_ROUTE_DISTANCE_M)) ?? km;
  const errorKm = Math.abs(projectedKm - km);
  if (km === 0 && errorKm > MAX_REFINEMENT_KM) return projectedKm;
  if (isFreeway(route)) return errorKm <= MAX_REFINEMENT_KM ? projectedKm : km;
  return km < route.endKm ? Math.min(route.endKm, km + MEAN_TRUNCATION_KM) : km;
}

export function placeInterchanges(
  route: IndexedRoute,
  references: ReferenceFacility[],
  ramps: Ramp[],
): Facility[] {
  // Of duplicate rows, one with a real kilometre is kept.
  const drafts = references
    .toSorted((first, second) => Number(first.km === 0) - Number(second.km === 0))
    .map((reference) => ({
      kind: reference.kind,
      name: normalizeSpelling(reference.name),
      km: resolveKm(route, reference),
    }))
    .filter(({ name, km }, index, all) =>
      all
        .slice(0, index)
        .every(
          (other) => other.name !== name || Math.abs(other.km - km) > MAX_DUPLICATE_DISTANCE_KM,
        ),
    );
  const estimateCentreKm = ({ km, type, direction }: Ramp): number =>
    km +
    ((direction === route.increasingDirection) === (type === 'exit') ? 1 : -1) * RAMP_OFFSET_KM;
  const rampsByDraft = Map.groupBy(ramps, (ramp) => {
    const getErrorKm = ({ km }: { km: number }): number => Math.abs(km - estimateCentreKm(ramp));
    return drafts
      .filter((draft) => getErrorKm(draft) <= MAX_RAMP_DISTANCE_KM)
      .sort((first, second) => getErrorKm(first) - getErrorKm(second))[0];
  });
  return drafts.flatMap((draft) => {
    const ownRamps = rampsByDraft.get(draft) ?? [];
    const meanKm =
      ownRamps.reduce((sum, ramp) => sum + estimateCentreKm(ramp), 0) / ownRamps.length;
    const km =
      !isFreeway(route) && ownRamps.length > 0
        ? roundKm(Math.min(route.endKm, Math.max(route.startKm, meanKm)))
        : draft.km;
    return createFacility(route, { ...draft, km, endKm: null, ramps: ownRamps }) ?? [];
  });
}
