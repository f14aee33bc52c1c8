/** The road network of the loaded tiles. */
import { getBoxAround, toLonLat, type LonLat, type Position } from '../geo/geometry.ts';
import { getEndPoint, projectOntoEdge, type Edge, type Projection } from './road-edge.ts';
import type { RoadTile } from './road-tile.ts';
import { getTileKey, listTileIdsInBox } from './tile-grid.ts';

/** Keyed by `getTileKey`. */
export type RoadGraph = ReadonlyMap<number, RoadTile>;

export function listTileKeysAround(position: Position, radiusM: number): number[] {
  return listTileIdsInBox(getBoxAround(position, radiusM)).map(getTileKey);
}

/** Projects `position` onto each edge within `radiusM`, optionally of one way. */
export function listProjections(
  graph: RoadGraph,
  position: Position,
  radiusM: number,
  osmWayId?: number,
): Projection[] {
  const box = getBoxAround(position, radiusM);
  const point = toLonLat(position);
  const projections = new Map<string, Projection>();
  for (const tileId of listTileIdsInBox(box)) {
    for (const edge of graph.get(getTileKey(tileId))?.listEdges(box, osmWayId) ?? []) {
      if (edge.ruler.distance(edge.points[0]!, point) > edge.lengthM + radiusM) continue;
      const projection = projectOntoEdge(edge, point);
      if (projection.distanceM <= radiusM) projections.set(edge.id, projection);
    }
  }
  return [...projections.values()];
}

function arePointsEqual(first: LonLat, second: LonLat): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

/** Returns the edges that start where `edge` ends, but for its reverse; null without that tile. */
export function listOutgoingEdges(graph: RoadGraph, edge: Edge): Edge[] | null {
  const tile = graph.get(edge.endTileKey);
  if (tile === undefined) return null;
  let outgoingEdges = tile.outgoingEdgeCache.get(edge);
  if (outgoingEdges === undefined) {
    const endPoint = getEndPoint(edge);
    const [lon, lat] = endPoint;
    outgoingEdges = tile
      .listEdges({ west: lon, south: lat, east: lon, north: lat })
      .filter(
        ({ points }) =>
          arePointsEqual(points[0]!, endPoint) && !arePointsEqual(points[1]!, edge.points.at(-2)!),
      );
    tile.outgoingEdgeCache.set(edge, outgoingEdges);
  }
  return outgoingEdges;
}
