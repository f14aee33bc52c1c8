/**
 * The road data has no house numbers, but a lane takes its number from the same sequence as the
 * houses on its side of the street: 中山路347號 lies between 中山路327巷 and 中山路351巷.
 */
import { getDistanceM, type Position } from '@traffic/core/geo/geometry';
import { interpolateNumber } from '../roads/path-geometry.ts';
import type { StreetSearch } from './crossings.ts';
import { listCrossingPoints } from './gazetteer-repository.ts';

interface AddressEstimate extends Position {
  accuracyM: number;
}

const MAX_NUMBER_DIFFERENCE = 150;
/** For an address that has a lane only before it, or only after it. */
const MAX_ONE_LANE_NUMBER_DIFFERENCE = 40;
const MAX_LANE_GAP_M = 30;
const MAX_LANE_DISTANCE_M = 1200;
const MIN_ACCURACY_M = 150;
const ACCURACY_M_PER_NUMBER = 5;

/** Returns null when no lane of `streetName` has a number near `houseNumber`. */
export async function locateHouseNumber(
  { database, area }: StreetSearch,
  streetName: string,
  houseNumber: number,
): Promise<AddressEstimate | null> {
  const [name = '', ...otherNames] = Array.from(
    { length: MAX_NUMBER_DIFFERENCE + 1 },
    (_, index) => `${streetName}${houseNumber - MAX_NUMBER_DIFFERENCE + 2 * index}巷`,
  );
  const points = await listCrossingPoints(
    database,
    [{ name: streetName }, { name, otherNames }],
    area,
    MAX_LANE_GAP_M,
  );
  const lanes = points
    .map((point) => ({
      ...point,
      difference: Number(/(\d+)巷$/.exec(point.crossName ?? '')?.[1]) - houseNumber,
    }))
    .filter(({ isInArea, difference }) => isInArea && Math.abs(difference) <= MAX_NUMBER_DIFFERENCE)
    .sort((first, second) => Math.abs(first.difference) - Math.abs(second.difference));
  const [nearest] = lanes;
  if (nearest === undefined) return null;
  const opposite = lanes.find(({ difference }) => difference * nearest.difference < 0);
  if (opposite === undefined) {
    const difference = Math.abs(nearest.difference);
    if (difference > MAX_ONE_LANE_NUMBER_DIFFERENCE) return null;
    const accuracyM = MIN_ACCURACY_M + ACCURACY_M_PER_NUMBER * difference;
    return { lat: nearest.lat, lon: nearest.lon, accuracyM };
  }
  const distanceM = getDistanceM(nearest, opposite);
  if (distanceM > MAX_LANE_DISTANCE_M) return null;
  const fraction = nearest.difference / (nearest.difference - opposite.difference);
  return {
    lat: interpolateNumber(nearest.lat, opposite.lat, fraction),
    lon: interpolateNumber(nearest.lon, opposite.lon, fraction),
    accuracyM: Math.round(Math.max(MIN_ACCURACY_M, distanceM / 2)),
  };
}
