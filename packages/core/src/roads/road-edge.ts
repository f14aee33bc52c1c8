/** A directed part of a way, and positions along it. */
import type CheapRuler from 'cheap-ruler';
import { normalizeHeading, toPosition, type LonLat, type Position } from '../geo/geometry.ts';
import type { RoadAttributes } from './road-attributes.ts';
import { getTileId, getTileKey, listTileIdsInBox } from './tile-grid.ts';

export interface Edge {
  /** Equal in every tile that holds the edge. */
  id: string;
  way: RoadAttributes;
  /** Runs against the order of the way's coordinates. */
  isReversed: boolean;
  /** In the order of travel. */
  points: LonLat[];
  /** The distance from the start to each point. */
  offsetsM: number[];
  /** One per segment. */
  headings: number[];
  lengthM: number;
  milepostsKm: [start: number, end: number] | null;
  /** The tile that holds the edges that continue this one. */
  endTileKey: number;
  ruler: CheapRuler;
}

export interface RoadPosition {
  edge: Edge;
  offsetM: number;
}

export interface Projection extends RoadPosition {
  /** From the projected point to the edge. */
  distanceM: number;
  heading: number;
}

export function createEdge(
  fields: Pick<Edge, 'way' | 'isReversed' | 'points' | 'milepostsKm' | 'ruler'>,
): Edge {
  const { way, isReversed, points, milepostsKm, ruler } = fields;
  const offsetsM = [0];
  const headings: number[] = [];
  let lengthM = 0;
  for (let index = 1; index < points.length; index++) {
    lengthM += ruler.distance(points[index - 1]!, points[index]!);
    offsetsM.push(lengthM);
    headings.push(normalizeHeading(ruler.bearing(points[index - 1]!, points[index]!)));
  }
  return {
    id: `${way.osmWayId} ${points[0]!.join()} ${points[1]!.join()}`,
    way,
    isReversed,
    points,
    offsetsM,
    headings,
    lengthM,
    milepostsKm,
    endTileKey: getTileKey(getTileId(toPosition(points[points.length - 1]!))),
    ruler,
  };
}

export function getEndPoint({ points }: Edge): LonLat {
  return points[points.length - 1]!;
}

/** An edge that leaves a tile is straight, but may cross the corner of a third tile. */
export function listEdgeTileKeys({ points }: Edge): number[] {
  const lons = points.map(([lon]) => lon);
  const lats = points.map(([, lat]) => lat);
  return listTileIdsInBox({
    west: Math.min(...lons),
    south: Math.min(...lats),
    east: Math.max(...lons),
    north: Math.max(...lats),
  }).map(getTileKey);
}

export function projectOntoEdge(edge: Edge, point: LonLat): Projection {
  const { index, t, dist } = edge.ruler.pointOnLine(edge.points, point);
  const offsetM = edge.offsetsM[index]! * (1 - t) + edge.offsetsM[index + 1]! * t;
  return { edge, offsetM, distanceM: dist, heading: edge.headings[index]! };
}

export function getPose({ edge, offsetM }: RoadPosition): Position & { heading: number } {
  const index = edge.headings.findIndex((_, segment) => edge.offsetsM[segment + 1]! >= offsetM);
  return {
    ...toPosition(edge.ruler.along(edge.points, offsetM)),
    heading: edge.headings.at(index)!,
  };
}

export function getMilepostKm({ edge, offsetM }: RoadPosition): number | null {
  if (edge.milepostsKm === null) return null;
  const [startKm, endKm] = edge.milepostsKm;
  return startKm + ((endKm - startKm) * offsetM) / edge.lengthM;
}
