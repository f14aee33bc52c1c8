/** Serves the road tiles that the phone matches its position against. */
import { DATASET_PATH, datasetResponseSchema } from '@traffic/core/api/dataset';
import { ApiError } from '@traffic/core/api/errors';
import { TILES_PER_AXIS } from '@traffic/core/roads/tile-grid';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { ServerContext } from '../server-context.ts';
import { compressBody, sendCompressedBody } from './compressed-response.ts';
import { findDatasetVersion, listDatasetVersions } from './road-repository.ts';
import { buildRoadTile } from './road-tile-service.ts';

const MAX_CACHE_SIZE_BYTES = 64 * 1024 * 1024;
const CACHE_ENTRY_OVERHEAD_BYTES = 500;

const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(TILES_PER_AXIS - 1);
const tileParametersSchema = z.object({
  datasetVersion: z.coerce.number().int().positive(),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

export function registerRoads({ http, database }: Pick<ServerContext, 'http' | 'database'>): void {
  const compressedTiles = new LRUCache<string, Uint8Array, z.infer<typeof tileParametersSchema>>({
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: (tile) => tile.length + CACHE_ENTRY_OVERHEAD_BYTES,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleTile, { context: { datasetVersion, ...tileId } }) {
      const tile = await buildRoadTile(database, datasetVersion, tileId);
      // Checked after the read: an import that deletes the version meanwhile empties the tile.
      if (!(await listDatasetVersions(database)).includes(datasetVersion)) {
        throw new ApiError('not_found', `datasetVersion ${datasetVersion} is not served`);
      }
      return compressBody(tile);
    },
  });

  http.get(
    DATASET_PATH,
    {
      schema: {
        operationId: 'getDataset',
        summary: 'Get the current version of the road data',
        response: { 200: datasetResponseSchema },
      },
    },
    async (_request, reply) => {
      const datasetVersion = await findDatasetVersion(database);
      return reply.header('cache-control', 'public, max-age=60').send({ datasetVersion });
    },
  );

  http.get(
    '/v1/road-tiles/:datasetVersion/:x/:y',
    {
      schema: {
        operationId: 'getRoadTile',
        summary: 'Get an immutable road tile at zoom 14, encoded with Protocol Buffers',
        params: tileParametersSchema,
      },
    },
    async ({ params }, reply) => {
      const key = `${params.datasetVersion}/${params.x}/${params.y}`;
      const tile = await compressedTiles.forceFetch(key, { context: params });
      reply
        .type('application/x-protobuf')
        .header('cache-control', 'public, max-age=31536000, immutable');
      return sendCompressedBody(reply, tile);
    },
  );
}
