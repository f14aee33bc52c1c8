/** Operators pick the route from a list, and sometimes pick the one beside it. */
import type { LocationDescription } from '../feed/parsing/location.ts';
import type { Gazetteer } from './gazetteer.ts';
import { findFacilityDistanceKm, type NamedRoute } from './route-geocoder.ts';

const SIMILAR_FREEWAYS = new Map([
  ['國道1號', '國道3號'],
  ['國道3號', '國道1號'],
]);
const EXPRESSWAY_BRANCH = /(?<=^台[6-8]\d)[甲乙]/;
const TOLERANCE_KM = 3;

function findSimilarName(name: string, km: number | undefined): string | undefined {
  // A branch starts at an interchange of its parent, which then has a low kilometre on both.
  if (km !== undefined && km < TOLERANCE_KM) return undefined;
  if (EXPRESSWAY_BRANCH.test(name)) return name.replace(EXPRESSWAY_BRANCH, '');
  return km === undefined ? undefined : SIMILAR_FREEWAYS.get(name);
}

/** Prefers the similar route when only that one has the named facility, at the stated kilometre. */
export async function selectRoute(
  gazetteer: Gazetteer,
  { route: name, phrase, mileposts }: LocationDescription,
): Promise<NamedRoute | null> {
  if (name === null) return null;
  const route = await gazetteer.findRoute(name);
  const km = mileposts[0]?.km;
  const similarName = findSimilarName(name, km);
  if (similarName === undefined || phrase.includes(name.replace('線', ''))) return route;
  if (route !== null && findFacilityDistanceKm(route, phrase, km) !== null) return route;
  const similarRoute = await gazetteer.findRoute(similarName);
  const distanceKm = similarRoute && findFacilityDistanceKm(similarRoute, phrase, km);
  return distanceKm !== null && distanceKm <= TOLERANCE_KM ? similarRoute : route;
}
