/** Coordinates, boxes and headings. Headings are degrees clockwise from north. */
import CheapRuler from 'cheap-ruler';

export interface Position {
  lat: number;
  lon: number;
}

/** GeoJSON order. */
export type LonLat = [lon: number, lat: number];

export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Taiwan with Penghu, Kinmen and Matsu. */
export const TAIWAN_BOX: BoundingBox = { west: 118, south: 21.7, east: 122.2, north: 26.5 };

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function toLonLat(position: Position): LonLat {
  return [position.lon, position.lat];
}

export function toPosition([lon, lat]: LonLat): Position {
  return { lat, lon };
}

/** Returns a planar approximation in metres, accurate within tens of kilometres of `lat`. */
export function createRuler(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}

/** Haversine distance. */
export function getDistanceM(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latSine ** 2 + cosineProduct * lonSine ** 2));
}

/** Maps any angle to [0, 360). */
export function normalizeHeading(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function getBearing(from: Position, to: Position): number {
  return normalizeHeading(createRuler(from.lat).bearing(toLonLat(from), toLonLat(to)));
}

/** Returns the unsigned angle between two headings, in [0, 180]. */
export function getHeadingDifference(first: number, second: number): number {
  const difference = normalizeHeading(first - second);
  return difference > 180 ? 360 - difference : difference;
}

export function movePosition(origin: Position, distanceM: number, heading: number): Position {
  return toPosition(createRuler(origin.lat).destination(toLonLat(origin), distanceM, heading));
}

export function getBoxAround(center: Position, radiusM: number): BoundingBox {
  const [west, south, east, north] = createRuler(center.lat).bufferPoint(toLonLat(center), radiusM);
  return { west, south, east, north };
}

export function isPositionInBox({ lat, lon }: Position, box: BoundingBox): boolean {
  return lon >= box.west && lon <= box.east && lat >= box.south && lat <= box.north;
}

export function areBoxesIntersecting(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}
