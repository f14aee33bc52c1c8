/** Finds the one place where two streets meet. */
import type { BilingualName } from '@traffic/core/api/incident';
import { getDistanceM, type Position } from '@traffic/core/geo/geometry';
import type { Database } from '../database/database.ts';
import { getEnglishName, toBilingualName } from '../roads/english-name.ts';
import { splitCompoundName } from '../roads/names.ts';
import { roundCoordinate } from '../roads/path-geometry.ts';
import { listCrossingPoints, type CrossingPoint, type SearchArea } from './gazetteer-repository.ts';
import type { StreetSelector } from './street-mentions.ts';

export interface Crossing extends Position {
  radiusM: number;
  roadName: BilingualName | undefined;
  crossName: BilingualName | undefined;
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
const MIN_RADIUS_M = 30;
const OWN_POSITION_TOLERANCE_M = 500;

function toName(name: string | null, nameEn: string | null): BilingualName | undefined {
  // A compound name, such as 新北大道(台一線高架道路), is too long to speak.
  if (name === null || splitCompoundName(name).length > 1) return undefined;
  return { zh: name, en: nameEn ?? getEnglishName(name) };
}

/** Returns null when the points belong to more than one junction. */
function mergePoints(
  points: readonly CrossingPoint[],
  crossStreet: StreetSelector,
): Crossing | null {
  const [nearest] = points;
  if (nearest === undefined) return null;
  const junction = points.filter(({ gapM }) => gapM <= nearest.gapM + GAP_TOLERANCE_M);
  if (junction.some((point) => getDistanceM(point, nearest) > MAX_JUNCTION_DIAMETER_M)) return null;
  const getMean = (axis: keyof Position): number =>
    roundCoordinate(junction.reduce((sum, point) => sum + point[axis], 0) / junction.length);
  const centre = { lat: getMean('lat'), lon: getMean('lon') };
  const spreadM = Math.max(...junction.map((point) => getDistanceM(point, centre)));
  return {
    ...centre,
    radiusM: Math.round(Math.max(MIN_RADIUS_M, spreadM + nearest.gapM)),
    roadName: toName(nearest.name, nearest.nameEn),
    crossName:
      'route' in crossStreet
        ? toBilingualName(crossStreet.route)
        : toName(nearest.crossName, nearest.crossNameEn),
  };
}

/** Returns the whole of a street that is named in parts: by section, number or compass point. */
function widenSelector(selector: StreetSelector): StreetSelector {
  if (!('name' in selector) || selector.otherNames !== undefined) return selector;
  const name = selector.name.replace(/\d+段$/, '');
  const stem = /^(..)路$/.exec(name)?.[1];
  if (stem !== undefined)
    return { name, otherNames: [...'一二三四東西南北'].map((part) => `${stem}${part}路`) };
  return name === selector.name ? selector : { name };
}

/** Returns null when the streets do not meet, or meet in several places. */
export async function findCrossing(
  search: StreetSearch,
  street: StreetSelector,
  crossStreet: StreetSelector,
): Promise<Crossing | null> {
  const { database, area, ownPosition } = search;
  const points = await listCrossingPoints(database, [street, crossStreet], area, MAX_GAP_M);
  if (points.length === 0) {
    // Reporters often omit the part, or get it wrong.
    const [wholeStreet, wholeCrossStreet] = [widenSelector(street), widenSelector(crossStreet)];
    const isWider = wholeStreet !== street || wholeCrossStreet !== crossStreet;
    return isWider ? findCrossing(search, wholeStreet, wholeCrossStreet) : null;
  }
  const preferences = [
    (point: CrossingPoint) =>
      ownPosition !== null && getDistanceM(point, ownPosition) <= OWN_POSITION_TOLERANCE_M,
    (point: CrossingPoint) => point.isInArea,
  ];
  const isPreferred = preferences.find((preference) => points.some(preference));
  return mergePoints(isPreferred === undefined ? points : points.filter(isPreferred), crossStreet);
}
