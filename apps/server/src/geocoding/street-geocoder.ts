/** Positions on named streets: a junction, a range between two, an address, or the whole of a short street. */
import type { BilingualName, RoadPlacement } from '@traffic/core/api/incident';
import {
  getBearing,
  getBoxAround,
  getDistanceM,
  getHeadingDifference,
  toPosition,
  type Position,
} from '@traffic/core/geo/geometry';
import {
  findCrossing,
  MAX_HEADING_DIFFERENCE,
  type Crossing,
  type StreetSearch,
} from './crossings.ts';
import { listStreetWays } from './gazetteer-repository.ts';
import { mergeBoxes } from './gazetteer.ts';
import { locateHouseNumber } from './house-numbers.ts';
import type { LocationMatch } from './incident-location.ts';
import type { StreetDescription, StreetSelector } from './street-mentions.ts';
import { createStreetGeometry, findStreetEnds, type StreetGeometry } from './street-placement.ts';

export interface StreetQuery extends StreetSearch, StreetDescription {
  /** The heading that 往北 or 往豐原 means at `position`; null when the text gives none. */
  getHeading: (position: Position) => number | null;
  /** The text limits the event to one direction, even if it does not say which. */
  isOneDirection: boolean;
  /** The event fills the street, as congestion does, rather than lying somewhere along it. */
  coversStreet: boolean;
  trafficQueueTail: StreetSelector | null;
}

interface Placements {
  placement: RoadPlacement;
  oppositePlacement: RoadPlacement | null;
}

const MAX_CROSS_STREET_COUNT = 3;
const MAX_JUNCTION_RADIUS_M = 60;
const NEAR_CROSSING_ACCURACY_M = 150;
const DESTINATION_ACCURACY_M = 500;
const MAX_DESTINATION_DISTANCE_M = 2000;
const OWN_POSITION_ACCURACY_M = 60;
const MIN_EXTENT_M = 50;
const MAX_EXTENT_M = 10_000;
/** A longer street says too little about the position of an accident on it. */
const MAX_VAGUE_EXTENT_M = 2000;
const MAX_STRUCTURE_LENGTH_M = 3000;
const MAX_COVERED_EXTENT_M = 7000;
/** Where a viaduct ends, one of its carriageways may stop this far short of the other. */
const MAX_CARRIAGEWAY_OFFSET_M = 400;

function toRoadName(
  name: BilingualName | undefined,
): Pick<LocationMatch, 'roadName' | 'roadNameEn'> {
  return name === undefined ? {} : { roadName: name.zh, roadNameEn: name.en };
}

async function loadGeometry(
  query: StreetQuery,
  start: Position,
  end = start,
): Promise<StreetGeometry> {
  const marginM = 300 + getDistanceM(start, end) / 2;
  const box = mergeBoxes([getBoxAround(start, marginM), getBoxAround(end, marginM)]);
  return createStreetGeometry(
    await listStreetWays(query.database, query.street, { ...query.area, box }),
  );
}

/** Places both directions of the street, unless `heading` selects one. */
function placeAt(
  geometry: StreetGeometry,
  position: Position,
  heading: number | null,
): Placements | null {
  const directed = heading === null ? null : geometry.placePoint(position, heading);
  if (directed !== null) return { placement: directed, oppositePlacement: null };
  const placement = geometry.placePoint(position, null);
  if (placement === null) return null;
  const oppositeHeading = (placement.heading ?? 0) + 180;
  const oppositePlacement = geometry.placePoint(
    position,
    oppositeHeading,
    MAX_CARRIAGEWAY_OFFSET_M,
  );
  const isOppositeStated =
    heading !== null && getHeadingDifference(heading, oppositeHeading) <= MAX_HEADING_DIFFERENCE;
  return oppositePlacement !== null && isOppositeStated
    ? { placement: oppositePlacement, oppositePlacement: null }
    : { placement, oppositePlacement };
}

/** `isTravelOrder`: traffic runs from `start` to `end`, unless the stated heading says otherwise. */
function placeBetween(
  query: StreetQuery,
  geometry: StreetGeometry,
  [start, end]: [Position, Position],
  isTravelOrder: boolean,
): Placements | null {
  const heading = query.getHeading(start);
  const difference = heading === null ? 90 : getHeadingDifference(heading, getBearing(start, end));
  const isBackward = difference >= 180 - MAX_HEADING_DIFFERENCE;
  const isForward = !isBackward && (difference <= MAX_HEADING_DIFFERENCE || isTravelOrder);
  const [placement, oppositePlacement = null] = [
    isBackward ? null : geometry.placeExtent(start, end),
    isForward ? null : geometry.placeExtent(end, start),
  ].filter((candidate) => candidate !== null);
  return placement === undefined ? null : { placement, oppositePlacement };
}

async function geocodeRange(query: StreetQuery): Promise<LocationMatch | null> {
  if (query.range === null) return null;
  const [startStreet, endStreet] = query.range;
  const findEnd = (crossStreet: StreetSelector, otherEnd: Crossing | null, turnDegrees: number) => {
    const heading = otherEnd && query.getHeading(otherEnd);
    const origin = otherEnd && {
      ...otherEnd,
      heading: heading === null ? null : heading + turnDegrees,
    };
    return findCrossing(query, query.street, crossStreet, origin);
  };
  const uniqueStart = await findCrossing(query, query.street, startStreet);
  const end = await findEnd(endStreet, uniqueStart, 0);
  const start = uniqueStart ?? (end && (await findEnd(startStreet, end, 180)));
  if (!start || !end) return null;
  const distanceM = getDistanceM(start, end);
  if (distanceM < MIN_EXTENT_M || distanceM > MAX_EXTENT_M) return null;
  const isNamedByStart = start.roadName?.zh === end.roadName?.zh || start.street !== query.street;
  const street = start.street === query.street ? end.street : start.street;
  const placements = placeBetween(
    query,
    await loadGeometry({ ...query, street }, start, end),
    [start, end],
    query.isOneDirection,
  );
  return (
    placements && {
      type: 'intersection',
      ...placements,
      ...(isNamedByStart && toRoadName(start.roadName)),
      landmark: start.crossName,
      endLandmark: end.crossName,
    }
  );
}

/** A bridge or a slip road often leads to its destination without meeting it. */
async function findNearestVertex(
  { database, area }: StreetQuery,
  street: StreetSelector,
  position: Position,
): Promise<Position | null> {
  const box = getBoxAround(position, MAX_DESTINATION_DISTANCE_M);
  const [vertex] = (await listStreetWays(database, street, { ...area, box }))
    .flatMap(({ path }) => path.map(toPosition))
    .sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
  return vertex ?? null;
}

async function findHeading(query: StreetQuery, position: Position): Promise<number | null> {
  const heading = query.getHeading(position);
  if (heading !== null || !query.isOneDirection || query.destination === null) return heading;
  const destination =
    (await findCrossing(query, query.street, query.destination)) ??
    (await findNearestVertex(query, query.destination, position));
  const isDistinct =
    destination !== null && getDistanceM(position, destination) > NEAR_CROSSING_ACCURACY_M;
  return isDistinct ? getBearing(position, destination) : null;
}

async function placeTrafficQueue(
  query: StreetQuery,
  head: RoadPlacement,
): Promise<LocationMatch['trafficQueue']> {
  if (query.trafficQueueTail === null || head.heading === null) return null;
  const tail = await findCrossing(query, query.street, query.trafficQueueTail);
  if (tail === null || getDistanceM(tail, head) > MAX_EXTENT_M) return null;
  if (getHeadingDifference(getBearing(tail, head), head.heading) > 90) return null;
  const placement = (await loadGeometry(query, tail, head)).placeExtent(tail, head);
  return placement && { placement, tailKm: null };
}

/** An event in the junction itself has no way, so that it warns drivers on both streets. */
async function placeCrossing(
  query: StreetQuery,
  crossing: Crossing,
  minAccuracyM: number,
): Promise<LocationMatch> {
  const { lat, lon, street } = crossing;
  const heading = await findHeading(query, crossing);
  const isInJunction =
    heading === null && minAccuracyM === 0 && crossing.radiusM <= MAX_JUNCTION_RADIUS_M;
  const placements = isInJunction
    ? null
    : placeAt(await loadGeometry({ ...query, street }, crossing), crossing, heading);
  const placement = placements?.placement ?? {
    lat,
    lon,
    heading: null,
    osmWayId: null,
    extent: null,
  };
  return {
    type: 'intersection',
    ...placements,
    placement,
    accuracyM: Math.max(minAccuracyM, crossing.radiusM),
    ...toRoadName(crossing.roadName),
    landmark: crossing.crossName,
    trafficQueue: placements?.oppositePlacement ? null : await placeTrafficQueue(query, placement),
  };
}

async function geocodeCrossing(query: StreetQuery): Promise<LocationMatch | null> {
  for (const crossStreet of query.crossStreets.slice(0, MAX_CROSS_STREET_COUNT)) {
    const crossing = await findCrossing(query, query.street, crossStreet);
    if (crossing !== null)
      return placeCrossing(query, crossing, query.isApproximate ? NEAR_CROSSING_ACCURACY_M : 0);
  }
  return null;
}

async function geocodeAddress(
  query: StreetQuery,
  streetName: string,
  geometry: StreetGeometry,
): Promise<LocationMatch | null> {
  if (query.houseNumber === null) return null;
  const address = await locateHouseNumber(query, streetName, query.houseNumber);
  // Between two lanes, the street may bend away from the straight line.
  const position = address && geometry.placePoint(address, null, address.accuracyM);
  if (address === null || position === null) return null;
  const placements = placeAt(geometry, position, await findHeading(query, position));
  return placements && { type: 'street', ...placements, accuracyM: address.accuracyM };
}

async function geocodeWholeStreet(query: StreetQuery): Promise<LocationMatch | null> {
  const { database, street, area, ownPosition, coversStreet } = query;
  if (!('name' in street)) return null;
  const allWays = await listStreetWays(database, street, area);
  const isStructure = /(?:橋|隧道|地下道)$/.test(street.name);
  // A bridge continues into the next district.
  const ownWays = allWays.filter(({ isInArea }) => isInArea);
  const allEnds = isStructure ? findStreetEnds(allWays) : null;
  const ways =
    allEnds !== null && getDistanceM(...allEnds) <= MAX_STRUCTURE_LENGTH_M ? allWays : ownWays;
  const ends = findStreetEnds(ways);
  if (ends === null) return null;
  const geometry = createStreetGeometry(ways);
  const ownPlacements =
    ownPosition && placeAt(geometry, ownPosition, query.getHeading(ownPosition));
  if (ownPlacements)
    return { type: 'street', ...ownPlacements, accuracyM: OWN_POSITION_ACCURACY_M };
  const distanceM = getDistanceM(...ends);
  // Each town of a county may have a street of that name, with numbers of its own.
  const isOneStreet = area.township !== null || distanceM <= MAX_COVERED_EXTENT_M;
  const addressMatch = isOneStreet ? await geocodeAddress(query, street.name, geometry) : null;
  if (addressMatch !== null) return addressMatch;
  const isCovered = coversStreet && query.crossStreets.length === 0 && query.houseNumber === null;
  if (distanceM > (isCovered ? MAX_COVERED_EXTENT_M : MAX_VAGUE_EXTENT_M)) return null;
  const centre = { lat: (ends[0].lat + ends[1].lat) / 2, lon: (ends[0].lon + ends[1].lon) / 2 };
  // Far from every way, the centre lies between two streets of the same name.
  const middle = geometry.placePoint(
    centre,
    null,
    Math.max(NEAR_CROSSING_ACCURACY_M, distanceM / 3),
  );
  if (middle === null) return null;
  const heading = await findHeading(query, middle);
  const extents =
    isCovered || isStructure
      ? placeBetween({ ...query, getHeading: () => heading }, geometry, ends, false)
      : null;
  const placements =
    extents ?? (distanceM <= MAX_VAGUE_EXTENT_M ? placeAt(geometry, middle, heading) : null);
  const accuracyM = Math.round(
    Math.min(distanceM / 2, extents === null ? Infinity : DESTINATION_ACCURACY_M),
  );
  return placements && { type: 'street', ...placements, accuracyM };
}

/** `興楠路往國1 車多`: the traffic waits on the approach to its destination. */
async function geocodeApproach(query: StreetQuery): Promise<LocationMatch | null> {
  if (!query.coversStreet || query.destination === null) return null;
  const crossing = await findCrossing(query, query.street, query.destination);
  return crossing && placeCrossing(query, crossing, DESTINATION_ACCURACY_M);
}

export async function geocodeStreet(query: StreetQuery): Promise<LocationMatch | null> {
  return (
    (await geocodeRange(query)) ??
    (await geocodeCrossing(query)) ??
    (await geocodeWholeStreet(query)) ??
    (await geocodeApproach(query))
  );
}
