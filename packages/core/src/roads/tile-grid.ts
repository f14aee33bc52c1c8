/** Road tiles use the Web Mercator grid at zoom 14: about 2.2 km a side in Taiwan. */
import type { BoundingBox, Position } from '../geo/geometry.ts';

export const TILES_PER_AXIS = 2 ** 14;

export interface TileId {
  x: number;
  y: number;
}

export function getTileId({ lat, lon }: Position): TileId {
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: Math.floor(((lon + 180) / 360) * TILES_PER_AXIS),
    y: Math.floor(((1 - mercatorY / Math.PI) / 2) * TILES_PER_AXIS),
  };
}

/** Returns a number that identifies the tile, for use as a `Map` key. */
export function getTileKey({ x, y }: TileId): number {
  return y * TILES_PER_AXIS + x;
}

export function parseTileKey(tileKey: number): TileId {
  return { x: tileKey % TILES_PER_AXIS, y: Math.floor(tileKey / TILES_PER_AXIS) };
}

export function getTileBox({ x, y }: TileId): BoundingBox {
  const getLon = (column: number): number => (column / TILES_PER_AXIS) * 360 - 180;
  const getLat = (row: number): number =>
    (Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / TILES_PER_AXIS))) * 180) / Math.PI;
  return { west: getLon(x), south: getLat(y + 1), east: getLon(x + 1), north: getLat(y) };
}

export function listTileIdsInBox(box: BoundingBox): TileId[] {
  const first = getTileId({ lat: box.north, lon: box.west });
  const last = getTileId({ lat: box.south, lon: box.east });
  const tileIds: TileId[] = [];
  for (let y = first.y; y <= last.y; y++) {
    for (let x = first.x; x <= last.x; x++) tileIds.push({ x, y });
  }
  return tileIds;
}

export function getRoadTilePath(datasetVersion: string | number, { x, y }: TileId): string {
  return `/v1/road-tiles/${datasetVersion}/${x}/${y}`;
}
