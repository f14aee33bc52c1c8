import { ApiError } from '@traffic/core/api/errors';
import { z } from 'zod';
import type { HttpServer } from '../http/http-server.ts';

const HEALTHY_RESPONSE = { status: 'ok' } as const;

export function registerHealthRoutes(http: HttpServer, isReady: () => boolean): void {
  const createRouteOptions = (operationId: string, summary: string) => ({
    // Probes arrive every few seconds, and a database failure is logged where it occurs.
    logLevel: 'silent' as const,
    schema: { operationId, summary, response: { 200: z.object({ status: z.literal('ok') }) } },
  });

  http.get(
    '/health/live',
    createRouteOptions('getLiveness', 'Succeeds while the process responds'),
    () => HEALTHY_RESPONSE,
  );
  http.get(
    '/health/ready',
    createRouteOptions('getReadiness', 'Succeeds while the node can read its database'),
    () => {
      if (!isReady()) throw new ApiError('service_unavailable', 'The database is unreachable');
      return HEALTHY_RESPONSE;
    },
  );
}
