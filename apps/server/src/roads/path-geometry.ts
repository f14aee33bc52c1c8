import type { RoadPlacement } from '@traffic/core/api/incident';
import {
  createRuler,
  getBearing,
  getDistanceM,
  normalizeHeading,
  toLonLat,
  toPosition,
  type LonLat,
  type Position,
} from '@traffic/core/geo/geometry';
import simplify from 'simplify-js';

/** About 3 m, which is less than a lane. */
const SIMPLIFICATION_TOLERANCE_DEGREES = 3e-5;

/** The nearest point of a path. */
export interface Projection extends Position {
  distanceM: number;
  segmentIndex: number;
  /** From 0 at the segment's start to 1 at its end. */
  fraction: number;
  /** The segment's bearing in the order of the path. */
  bearing: number;
}

/** Rounds to about 0.1 m. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function roundHeading(degrees: number): number {
  return normalizeHeading(Math.round(degrees));
}

/** Rounds to 1 m. */
export function roundKm(km: number): number {
  return Math.round(km * 1000) / 1000;
}

/** Joins the two numbers of 86K+900. */
export function toKm(kilometres: string | undefined, metres = '0'): number {
  return roundKm(Number(kilometres) + Number(metres) / 1000);
}

export function getMeanPosition(positions: readonly Position[]): Position {
  const getMean = (axis: keyof Position): number =>
    roundCoordinate(
      positions.reduce((sum, position) => sum + position[axis], 0) / positions.length,
    );
  return { lat: getMean('lat'), lon: getMean('lon') };
}

export function interpolateNumber(start: number, end: number, fraction: number): number {
  return start + fraction * (end - start);
}

function simplifyPath(path: LonLat[]): LonLat[] {
  const points = path.map(([x, y]) => ({ x, y }));
  return simplify(points, SIMPLIFICATION_TOLERANCE_DEGREES, true).map(({ x, y }) => [
    roundCoordinate(x),
    roundCoordinate(y),
  ]);
}

/** Returns the placement whose extent is `path`, which is in the direction of travel. */
export function placePath(path: LonLat[], osmWayIds: number[]): RoadPlacement {
  const positions = path.map(toPosition);
  const lengthM = positions
    .slice(1)
    .reduce((sum, position, index) => sum + getDistanceM(positions[index]!, position), 0);
  const extent = { path: simplifyPath(path), lengthM: Math.round(lengthM), osmWayIds };
  const start = toPosition(extent.path[0]!);
  const heading = roundHeading(getBearing(start, toPosition(extent.path[1]!)));
  return { ...start, heading, osmWayId: osmWayIds[0] ?? null, extent };
}

export function projectOntoPath(path: LonLat[], position: Position): Projection {
  const ruler = createRuler(position.lat);
  const { point, index, t } = ruler.pointOnLine(path, toLonLat(position));
  return {
    lon: roundCoordinate(point[0]),
    lat: roundCoordinate(point[1]),
    distanceM: ruler.distance(point, toLonLat(position)),
    segmentIndex: index,
    fraction: t,
    bearing: normalizeHeading(ruler.bearing(path[index]!, path[index + 1]!)),
  };
}
