/** Renders the base map's vector tiles from the imported roads and township outlines. */
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { ROAD_CLASSES, type RoadClass } from '@traffic/core/roads/road-attributes';

export const MAX_BASE_MAP_ZOOM = 14;
const MIN_TOWNSHIP_LABEL_ZOOM = 10;
const MIN_RAMP_ZOOM = 11;
const TILE_EXTENT = 4096;
const TILE_BUFFER = 64;

const MIN_ZOOM_BY_ROAD_CLASS: Record<RoadClass, number> = {
  motorway: 5,
  trunk: 6,
  primary: 8,
  secondary: 10,
  tertiary: 11,
  unclassified: 13,
  residential: 13,
  living_street: 14,
  service: 14,
};

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** Returns a Mapbox Vector Tile with the layers `counties`, `roads` and `localities`. */
export async function renderBaseMapTile(
  database: Database,
  { z, x, y }: TileCoordinates,
): Promise<Buffer> {
  const envelope = sql`ST_TileEnvelope(${z}, ${x}, ${y})`;
  const bounds = sql`ST_Transform(
    ST_TileEnvelope(${z}, ${x}, ${y}, margin => ${z < 5 ? 0 : TILE_BUFFER / TILE_EXTENT}), 4326)`;
  const tileGeometry = sql`ST_Simplify(ST_AsMVTGeom(
    ST_Transform(geometry, 3857), ${envelope}, ${TILE_EXTENT}, ${TILE_BUFFER}),
    ${z === MAX_BASE_MAP_ZOOM ? 1 : 4}) AS geometry`;
  const roadClasses = ROAD_CLASSES.filter((roadClass) => MIN_ZOOM_BY_ROAD_CLASS[roadClass] <= z);
  const localities =
    z >= MIN_TOWNSHIP_LABEL_ZOOM
      ? sql`SELECT name, ST_PointOnSurface(geometry) AS geometry FROM townships
          WHERE geometry && ${bounds}`
      : sql`SELECT county AS name, ST_Centroid(ST_Collect(geometry)) AS geometry FROM townships
          GROUP BY county`;

  const tileQuery = sql<{ tile: Buffer }>`
    WITH counties AS (
      SELECT ST_Union(geometry) AS geometry FROM townships WHERE geometry && ${bounds}
      GROUP BY county
    ), roads AS (
      -- Merged, because most single ways are too short for a label.
      SELECT road_class, is_link, is_tunnel, ST_LineMerge(ST_Collect(geometry)) AS geometry,
        CASE WHEN road_class IN ('motorway', 'trunk') THEN coalesce(routes[1], name)
          ELSE coalesce(name, routes[1]) END AS road_name
      FROM road_ways
      WHERE geometry && ${bounds} AND road_class = ANY(${roadClasses})
        AND (${z >= MIN_RAMP_ZOOM} OR NOT is_link)
      GROUP BY road_class, is_link, is_tunnel, road_name
    ), localities AS (${localities})
    SELECT
      (SELECT ST_AsMVT(feature, 'counties') FROM (SELECT ${tileGeometry} FROM counties) feature) ||
      (SELECT ST_AsMVT(feature, 'roads') FROM (
        SELECT road_class, is_link, is_tunnel, road_name AS name, ${tileGeometry} FROM roads
      ) feature) ||
      (SELECT ST_AsMVT(feature, 'localities') FROM (
        SELECT name, ${tileGeometry} FROM localities
      ) feature) AS tile
  `;
  return database.transaction().execute(async (transaction) => {
    // Below zoom 9 the cost estimates of PostGIS functions trigger JIT compilation, which takes
    // three times as long as the query.
    await sql`SET LOCAL jit = off`.execute(transaction);
    return (await tileQuery.execute(transaction)).rows[0]!.tile;
  });
}
