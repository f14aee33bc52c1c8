import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { compressBody, sendCompressedBody } from '../roads/compressed-response.ts';
import { findDatasetVersion } from '../roads/road-repository.ts';
import type { ServerContext } from '../server-context.ts';
import {
  MAX_BASE_MAP_ZOOM,
  renderBaseMapTile,
  type TileCoordinates,
} from './base-map-repository.ts';
import { createBaseMapStyle } from './base-map-style.ts';

const TILES_PATH = '/v1/base-map/tiles';
const MAX_CACHE_SIZE_BYTES = 32 * 1024 * 1024;
const CACHE_ENTRY_OVERHEAD_BYTES = 1024;
const CACHE_CONTROL = 'public, max-age=86400, stale-while-revalidate=2592000';

const tileIndexSchema = z.coerce.number().int().min(0);
const tileCoordinatesSchema = z
  .object({ z: tileIndexSchema.max(MAX_BASE_MAP_ZOOM), x: tileIndexSchema, y: tileIndexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be below 2^z');

/** Serves a base map that needs no outside host. */
export function registerBaseMap({ http, database }: ServerContext): void {
  const tiles = new LRUCache<string, Uint8Array, TileCoordinates>({
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: (tile) => tile.length + CACHE_ENTRY_OVERHEAD_BYTES,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleTile, { context }) =>
      compressBody(await renderBaseMapTile(database, context)),
  });

  http.get(
    '/v1/base-map/style.json',
    {
      schema: {
        operationId: 'getBaseMapStyle',
        summary: "The MapLibre style of the server's own base map",
        tags: ['base map'],
        querystring: z.object({ theme: z.enum(['light', 'dark']).default('light') }),
      },
    },
    async (request, reply) => {
      // The version only separates the HTTP caches of two datasets.
      const version = await findDatasetVersion(database);
      const tileUrl = `${request.protocol}://${request.host}${TILES_PATH}/{z}/{x}/{y}?v=${version}`;
      reply.header('cache-control', 'private, max-age=0, stale-while-revalidate=2592000');
      return createBaseMapStyle(request.query.theme, tileUrl);
    },
  );

  http.get(
    `${TILES_PATH}/:z/:x/:y`,
    {
      schema: {
        operationId: 'getBaseMapTile',
        summary: 'A Mapbox Vector Tile of the base map',
        tags: ['base map'],
        params: tileCoordinatesSchema,
      },
    },
    async ({ params }, reply) => {
      const key = `${await findDatasetVersion(database)}/${params.z}/${params.x}/${params.y}`;
      const tile = await tiles.forceFetch(key, { context: params });
      reply.type('application/vnd.mapbox-vector-tile').header('cache-control', CACHE_CONTROL);
      return sendCompressedBody(reply, tile);
    },
  );
}
