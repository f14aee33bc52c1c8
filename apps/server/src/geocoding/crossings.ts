/** Finds the one junction where two streets meet. */
import type { BilingualName } from '@traffic/core/api/incident';
import {
  getBearing,
  getDistanceM,
  getHeadingDifference,
  type Position,
} from '@traffic/core/geo/geometry';
import type { Database } from '../database/database.ts';
import { getEnglishName, toBilingualName } from '../roads/english-name.ts';
import { splitCompoundName } from '../roads/names.ts';
import { getMeanPosition } from '../roads/path-geometry.ts';
import { listCrossingPoints, type CrossingPoint, type SearchArea } from './gazetteer-repository.ts';
import type { StreetSelector } from './street-mentions.ts';

export interface Crossing extends Position {
  radiusM: number;
  /** The whole street, when the stated part of it does not reach the junction. */
  street: StreetSelector;
  roadName: BilingualName | undefined;
  crossName: BilingualName | undefined;
}

/** The known end of a range. `heading` points to its other end, when the text states one. */
interface RangeOrigin extends Position {
  heading: number | null;
}

export interface StreetSearch {
  database: Database;
  area: SearchArea;
  /** The record's own coordinates, unless they are a default point. */
  ownPosition: Position | null;
}

/** Named ways stop short of each other at roundabouts, slip roads and side lanes. */
const MAX_GAP_M = 120;
const GAP_TOLERANCE_M = 15;
/** Divided and staggered streets meet at several points. */
const MAX_JUNCTION_DIAMETER_M = 300;
/** Between a stated compass direction and the bearing from one junction to the next. */
export const MAX_HEADING_DIFFERENCE = 75;
const MIN_RADIUS_M = 30;
const OWN_POSITION_TOLERANCE_M = 500;
/** 中山二路 continues as 中山一路 and 中山三路, and 民權東路 as 民權西路. */
const ADJOINING_PARTS: Record<string, string> = {
  '': '一二三四東西南北',
  ...{ 一: '二', 二: '一三', 三: '二四', 四: '三' },
  ...{ 東: '西', 西: '東', 南: '北', 北: '南' },
};

function toName(name: string | null, nameEn: string | null): BilingualName | undefined {
  // A compound name, such as 新北大道(台一線高架道路), is too long to speak.
  if (name === null || splitCompoundName(name).length > 1) return undefined;
  return { zh: name, en: nameEn ?? getEnglishName(name) };
}

function getCrossName(
  crossStreet: StreetSelector,
  point: CrossingPoint,
): BilingualName | undefined {
  if ('isFreeway' in crossStreet) return { zh: '國道', en: 'Freeway' };
  if ('route' in crossStreet) return toBilingualName(crossStreet.route);
  return toName(point.crossName, point.crossNameEn);
}

/** Returns null when the points belong to more than one junction. */
function mergePoints(
  points: readonly CrossingPoint[],
  crossStreet: StreetSelector,
): Omit<Crossing, 'street'> | null {
  const [nearest] = points;
  if (nearest === undefined) return null;
  const junction = points.filter(({ gapM }) => gapM <= nearest.gapM + GAP_TOLERANCE_M);
  if (junction.some((point) => getDistanceM(point, nearest) > MAX_JUNCTION_DIAMETER_M)) return null;
  const centre = getMeanPosition(junction);
  const spreadM = Math.max(...junction.map((point) => getDistanceM(point, centre)));
  return {
    ...centre,
    radiusM: Math.round(Math.max(MIN_RADIUS_M, spreadM + nearest.gapM)),
    roadName: toName(nearest.name, nearest.nameEn),
    crossName: getCrossName(crossStreet, nearest),
  };
}

/** Returns the whole of a street that is named in parts: by section, number or compass point. */
function widenSelector(selector: StreetSelector): StreetSelector {
  if (!('name' in selector)) return selector;
  const name = selector.name.replace(/\d+段$/, '');
  const [, stem, statedPart = ''] = /^(..)(.?)路$/.exec(name) ?? [];
  const parts = stem && ADJOINING_PARTS[statedPart];
  if (!parts) return name === selector.name ? selector : { name };
  const partNames = [...parts].map((part) => `${stem}${part}路`);
  return { name, otherNames: [...(selector.otherNames ?? []), ...partNames] };
}

/** Returns the points of the junction that is nearest to `origin` along its heading. */
function selectNextJunction(points: CrossingPoint[], origin: RangeOrigin): CrossingPoint[] {
  const pointsAhead = points.filter(
    (point) =>
      origin.heading === null ||
      getHeadingDifference(getBearing(origin, point), origin.heading) <= MAX_HEADING_DIFFERENCE,
  );
  const minDistanceM = Math.min(...pointsAhead.map((point) => getDistanceM(origin, point)));
  return pointsAhead.filter(
    (point) => getDistanceM(origin, point) <= minDistanceM + MAX_JUNCTION_DIAMETER_M / 2,
  );
}

/** Returns null when the streets do not meet, or meet at several junctions and `origin` is null. */
export async function findCrossing(
  { database, area, ownPosition }: StreetSearch,
  statedStreet: StreetSelector,
  crossStreet: StreetSelector,
  origin: RangeOrigin | null = null,
): Promise<Crossing | null> {
  let street = statedStreet;
  let points = await listCrossingPoints(database, [street, crossStreet], area, MAX_GAP_M);
  // Reporters often omit the part, or get it wrong.
  const [wholeStreet, wholeCrossStreet] = [widenSelector(street), widenSelector(crossStreet)];
  if (points.length === 0 && wholeCrossStreet !== crossStreet)
    points = await listCrossingPoints(database, [street, wholeCrossStreet], area, MAX_GAP_M);
  if (points.length === 0 && wholeStreet !== street) {
    street = wholeStreet;
    points = await listCrossingPoints(database, [street, wholeCrossStreet], area, MAX_GAP_M);
  }
  const preferences = [
    (point: CrossingPoint) =>
      ownPosition !== null && getDistanceM(point, ownPosition) <= OWN_POSITION_TOLERANCE_M,
    (point: CrossingPoint) => point.isInArea,
  ];
  const isPreferred = preferences.find((preference) => points.some(preference));
  if (isPreferred !== undefined) points = points.filter(isPreferred);
  const crossing =
    mergePoints(points, crossStreet) ??
    (origin && mergePoints(selectNextJunction(points, origin), crossStreet));
  return crossing && { ...crossing, street };
}
