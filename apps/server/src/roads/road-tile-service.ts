import { encodeRoadTile } from '@traffic/core/roads/road-tile-encoder';
import { getTileBox, type TileId } from '@traffic/core/roads/tile-grid';
import type { Database } from '../database/database.ts';
import { listWaysInBox } from './road-repository.ts';
import { getOwnName, getRouteName } from './way-names.ts';

/** The encoder rounds coordinates, which can move a vertex across the tile's border. */
const BOX_PADDING_DEGREES = 1e-5;

export async function buildRoadTile(
  database: Database,
  datasetVersion: number,
  tileId: TileId,
): Promise<Uint8Array> {
  const { west, south, east, north } = getTileBox(tileId);
  const paddedBox = {
    west: west - BOX_PADDING_DEGREES,
    south: south - BOX_PADDING_DEGREES,
    east: east + BOX_PADDING_DEGREES,
    north: north + BOX_PADDING_DEGREES,
  };
  const ways = await listWaysInBox(database, paddedBox, datasetVersion);
  return encodeRoadTile(
    tileId,
    ways.map((way) => ({
      ...way,
      coordinates: way.path,
      name: getOwnName(way),
      routeName: getRouteName(way),
    })),
  );
}
