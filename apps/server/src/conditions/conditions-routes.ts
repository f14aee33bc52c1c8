import {
  ROAD_SECTIONS_PATH,
  roadSectionsResponseSchema,
  ROUTE_OVERVIEWS_PATH,
  routeOverviewsResponseSchema,
  SPEED_CAMERAS_PATH,
  speedCamerasResponseSchema,
} from '@traffic/core/api/conditions';
import { z } from 'zod';
import type { HttpServer } from '../http/http-server.ts';
import { sendCompressedBody } from '../roads/compressed-response.ts';
import type { ConditionsCache } from './conditions-cache.ts';

const ENDPOINTS = [
  {
    key: 'cameras',
    path: SPEED_CAMERAS_PATH,
    operationId: 'listSpeedCameras',
    summary: 'List the fixed speed cameras and average-speed zones',
    responseSchema: speedCamerasResponseSchema,
  },
  {
    key: 'sections',
    path: ROAD_SECTIONS_PATH,
    operationId: 'listRoadSections',
    summary: 'List the sections for which speeds are published',
    responseSchema: roadSectionsResponseSchema,
  },
  {
    key: 'routes',
    path: ROUTE_OVERVIEWS_PATH,
    operationId: 'listRouteOverviews',
    summary: 'List the freeways and expressways with their interchanges',
    responseSchema: routeOverviewsResponseSchema,
  },
] as const;

export function registerConditionsRoutes(http: HttpServer, conditionsCache: ConditionsCache): void {
  for (const { key, path, operationId, summary, responseSchema } of ENDPOINTS) {
    const response = { 200: responseSchema, 304: z.undefined().describe('The ETag is current') };
    http.get(path, { schema: { operationId, summary, response } }, async (request, reply) => {
      const { etag, compressedBody } = (await conditionsCache.getConditions())[key];
      reply.header('cache-control', 'public, max-age=300').header('etag', `W/${etag}`);
      if (request.headers['if-none-match']?.includes(etag)) return reply.status(304).send();
      return sendCompressedBody(reply.type('application/json; charset=utf-8'), compressedBody);
    });
  }
}
