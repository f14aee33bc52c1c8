/** The county and township in which a record's street names are looked up. */
import {
  getBoxAround,
  getDistanceM,
  isPositionInBox,
  type Position,
} from '@traffic/core/geo/geometry';
import type { Database } from '../database/database.ts';
import type { LocationDescription } from '../feed/parsing/location.ts';
import { normalizeName } from '../roads/names.ts';
import { findCounty } from '../roads/road-repository.ts';
import { listRouteStreetCounties, type SearchArea, type Township } from './gazetteer-repository.ts';
import { mergeBoxes } from './gazetteer.ts';
import { COUNTY_DEFAULT_POINTS } from './street-vocabulary.ts';

/** Reporters often name the adjacent district, and a bridge lies in two. */
const SEARCH_MARGIN_M = 1500;
const CENTROID_TOLERANCE_M = 250;

/** Returns the record's own coordinates, unless they are the default point of a district or city. */
export function findOwnPosition(
  { positionHint }: LocationDescription,
  townships: readonly Township[],
): Position | null {
  const isDefault =
    positionHint === null ||
    [...COUNTY_DEFAULT_POINTS, ...townships].some(
      (point) => getDistanceM(point, positionHint) <= CENTROID_TOLERANCE_M,
    );
  return isDefault ? null : positionHint;
}

/** Needs a query only near a county boundary. */
export async function findCountyAt(
  database: Database,
  townships: readonly Township[],
  position: Position,
): Promise<string | null> {
  const [county, ...otherCounties] = new Set(
    townships.filter((box) => isPositionInBox(position, box)).map((township) => township.county),
  );
  return county !== undefined && otherCounties.length === 0
    ? county
    : findCounty(database, position);
}

async function selectCounty(
  database: Database,
  {
    county,
    township,
    route,
    phrase,
    mileposts,
    isFiledUnderRoute,
    positionHint,
  }: LocationDescription,
  townships: readonly Township[],
): Promise<string | null> {
  if (county !== null) return county;
  const namesakes = townships.filter(({ name }) => name === township);
  if (namesakes.length === 1) return namesakes[0]?.county ?? null;
  // The default point of a route is its kilometre 0, which may lie in any county.
  if (!isFiledUnderRoute || route === null)
    return positionHint && findCountyAt(database, townships, positionHint);
  // A rejected kilometre casts doubt on the route, and a name beside the route's may be its alias.
  if (mileposts.length > 0 || phrase.includes(route)) return null;
  const counties = await listRouteStreetCounties(database, route, normalizeName(phrase));
  return counties.length === 1 ? (counties[0] ?? null) : null;
}

export async function findSearchArea(
  database: Database,
  description: LocationDescription,
  townships: readonly Township[],
): Promise<SearchArea | null> {
  const county = await selectCounty(database, description, townships);
  const countyTownships = townships.filter((township) => township.county === county);
  if (county === null || countyTownships.length === 0) return null;
  const township = countyTownships.find(({ name }) => name === description.township);
  const { west, south, east, north } = township ?? mergeBoxes(countyTownships);
  const corners = [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
  const box = mergeBoxes(corners.map((corner) => getBoxAround(corner, SEARCH_MARGIN_M)));
  return { county, township: township?.name ?? null, box };
}
