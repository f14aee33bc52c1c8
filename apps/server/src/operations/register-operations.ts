import { z } from 'zod';
import type { ServerContext } from '../server-context.ts';
import { registerHealthRoutes } from './health-routes.ts';
import { registerMetrics } from './metrics-routes.ts';

export const operationsEnvironmentSchema = z.object({
  METRICS_TOKEN: z
    .string()
    .min(16)
    .optional()
    .describe('Bearer token for GET /metrics, which is not served without one'),
});

interface OperationsDependencies {
  /** Whether this node serves current incidents. */
  isReady: () => boolean;
  metricsToken?: string | undefined;
}

export function registerOperations(
  context: ServerContext,
  { isReady, metricsToken }: OperationsDependencies,
): void {
  registerHealthRoutes(context.http, isReady);
  if (metricsToken !== undefined) registerMetrics(context, metricsToken);
}
