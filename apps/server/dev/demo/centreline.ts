import {
  createRuler,
  getBearing,
  getDistanceM,
  movePosition,
  toPosition,
  type LonLat,
  type Position,
} from '@traffic/core/geo/geometry';

export const STATIONS_PER_KM = 20;
const STATION_SPACING_M = 1000 / STATIONS_PER_KM;
const SMOOTHING_PASS_COUNT = 4;

/** Evenly spaced stations, so that index / `STATIONS_PER_KM` is the kilometre. */
export type Centreline = Position[];

export interface Pose extends Position {
  heading: number;
}

function interpolatePoint(start: LonLat, end: LonLat, fraction: number): LonLat {
  return [start[0] + fraction * (end[0] - start[0]), start[1] + fraction * (end[1] - start[1])];
}

/** One pass of Chaikin's algorithm. */
function cutCorners(points: LonLat[]): LonLat[] {
  const innerPoints = points
    .slice(1)
    .flatMap((end, index) =>
      [0.25, 0.75].map((fraction) => interpolatePoint(points[index]!, end, fraction)),
    );
  return [points[0]!, ...innerPoints, points.at(-1)!];
}

export function createCentreline(controlPoints: LonLat[]): Centreline {
  let points = controlPoints;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) points = cutCorners(points);
  const stations: Centreline = [];
  let offsetM = 0;
  points.slice(1).forEach((end, index) => {
    const start = points[index]!;
    const lengthM = createRuler(start[1]).distance(start, end);
    for (; offsetM < lengthM; offsetM += STATION_SPACING_M) {
      stations.push(toPosition(interpolatePoint(start, end, offsetM / lengthM)));
    }
    offsetM -= lengthM;
  });
  return stations;
}

/** Rounded down to a milepost. */
export function getLengthKm(centreline: Centreline): number {
  return Math.floor(((centreline.length - 1) * 10) / STATIONS_PER_KM) / 10;
}

/** `lateralOffsetM` is positive to the right of traffic towards higher kilometres. */
export function getPose(centreline: Centreline, km: number, lateralOffsetM = 0): Pose {
  const index = Math.max(0, Math.min(centreline.length - 2, Math.floor(km * STATIONS_PER_KM)));
  const heading = getBearing(centreline[index]!, centreline[index + 1]!);
  const centre = movePosition(centreline[index]!, km * 1000 - index * STATION_SPACING_M, heading);
  return { ...movePosition(centre, lateralOffsetM, heading + 90), heading };
}

/** Rounded to a whole kilometre. */
export function findNearestKm(centreline: Centreline, position: Position): number {
  const distancesM = centreline.map((station) => getDistanceM(station, position));
  return Math.round(distancesM.indexOf(Math.min(...distancesM)) / STATIONS_PER_KM);
}
