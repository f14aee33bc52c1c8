/** Snaps the Freeway Bureau's sections to their carriageways. */
import type { RoadSection } from '@traffic/core/api/conditions';
import type { BilingualName, RoadPlacement } from '@traffic/core/api/incident';
import { createRuler, toPosition, type LonLat, type Position } from '@traffic/core/geo/geometry';
import { toBilingualName } from '../../roads/english-name.ts';
import { placePath } from '../../roads/path-geometry.ts';
import { placeMilepost, placeRange, selectCarriageway } from '../../roads/route-placement.ts';
import type { Carriageway } from '../../roads/route.ts';
import type { IndexedRoute } from '../calibration/indexed-route.ts';
import type { ReferenceSection } from '../reference-data.ts';

const MAX_SHAPE_END_DISTANCE_M = 100;
const MAX_SHAPE_DISTANCE_M = 30;
const MIN_SNAPPED_PERCENT = 80;
const SHAPE_SAMPLE_COUNT = 50;
/** The published shapes of consecutive sections overlap, or leave a gap, by up to this much. */
const MAX_BOUNDARY_ERROR_KM = 1;

interface SectionRange {
  reference: ReferenceSection;
  route: IndexedRoute;
  carriageway: Carriageway;
  startKm: number;
  endKm: number;
}

/** The shape's ends replace the published kilometres, which can be hundreds of metres off. */
function resolveRange(reference: ReferenceSection, route: IndexedRoute): SectionRange {
  const carriageway = selectCarriageway(route, reference.direction, reference.startKm);
  const findKm = (point: LonLat | undefined): number | null =>
    point ? route.findKm(toPosition(point), MAX_SHAPE_END_DISTANCE_M, carriageway) : null;
  return {
    reference,
    route,
    carriageway,
    startKm: findKm(reference.shape?.[0]) ?? reference.startKm,
    endKm: findKm(reference.shape?.at(-1)) ?? reference.endKm,
  };
}

/** Starts a section where its predecessor ends, so that each kilometre has exactly one speed. */
function joinPredecessor(range: SectionRange, ranges: SectionRange[]): SectionRange {
  const predecessor = ranges.find(
    ({ carriageway, reference, endKm }) =>
      carriageway === range.carriageway &&
      reference.endName === range.reference.startName &&
      Math.abs(endKm - range.startKm) <= MAX_BOUNDARY_ERROR_KM &&
      endKm < range.endKm === carriageway.isIncreasing,
  );
  return { ...range, startKm: predecessor?.endKm ?? range.startKm };
}

/** Returns points at equal distances along `shape`. */
export function sampleShape(shape: LonLat[]): Position[] {
  const ruler = createRuler(shape[0]![1]);
  const intervalM = ruler.lineDistance(shape) / SHAPE_SAMPLE_COUNT;
  return Array.from({ length: SHAPE_SAMPLE_COUNT }, (_value, index) =>
    toPosition(ruler.along(shape, (index + 0.5) * intervalM)),
  );
}

function getSnappedPercent({ route, carriageway }: SectionRange, shape: LonLat[]): number {
  const snappedSamples = sampleShape(shape)
    .map((position) => route.findKm(position, MAX_SHAPE_DISTANCE_M, carriageway))
    .filter((km) => km !== null && placeMilepost(carriageway, km)?.osmWayId);
  return (100 * snappedSamples.length) / SHAPE_SAMPLE_COUNT;
}

/** A section beyond the route's mileposts keeps its published shape. */
function placeShape(shape: LonLat[] | null): RoadPlacement | null {
  return shape && placePath(shape, []);
}

/** The Bureau's names for its own use (高架楊梅端, 中壢轉接一, 坪林交控, 古坑(北)), as drivers say them. */
export function toSectionEndName(publishedName: string): BilingualName {
  return toBilingualName(
    publishedName.replace(/^高架|交控$|\(.\)$/, '').replace(/轉接[一二]$/, '轉接道'),
  );
}

function snapSection(range: SectionRange): { section: RoadSection | null; failure: string | null } {
  const { reference, carriageway, startKm, endKm } = range;
  const rangePlacement = placeRange(carriageway, startKm, endKm);
  const placement = rangePlacement?.extent ? rangePlacement : placeShape(reference.shape);
  if (!placement?.extent) {
    return {
      section: null,
      failure: `it has no shape, and the route has no mileposts from ${startKm}K to ${endKm}K`,
    };
  }
  const snappedPercent = getSnappedPercent(range, reference.shape ?? placement.extent.path);
  const failure =
    snappedPercent < MIN_SNAPPED_PERCENT
      ? `${snappedPercent}% of its shape is within ${MAX_SHAPE_DISTANCE_M} m of its carriageway in OpenStreetMap`
      : null;
  const section = {
    id: reference.id,
    ...placement,
    extent: placement.extent,
    route: toBilingualName(reference.route),
    direction: carriageway.direction,
    startName: toSectionEndName(reference.startName),
    endName: toSectionEndName(reference.endName),
    startKm,
    endKm,
  };
  return { section, failure };
}

export function buildRoadSections(
  references: ReferenceSection[],
  routes: Map<string, IndexedRoute>,
): { reference: ReferenceSection; section: RoadSection | null; failure: string | null }[] {
  const ranges = references.flatMap((reference) => {
    const route = routes.get(reference.route);
    return route === undefined ? [] : [resolveRange(reference, route)];
  });
  return references.map((reference) => {
    const range = ranges.find((candidate) => candidate.reference === reference);
    if (range === undefined)
      return { reference, section: null, failure: 'the route has no mileposts' };
    return { reference, ...snapSection(joinPredecessor(range, ranges)) };
  });
}
