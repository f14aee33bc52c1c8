/** Bounds the time that a request waits for an outside service. */
import { ApiError, type ErrorCode } from '@traffic/core/api/errors';
import { Counter } from 'prom-client';
import type { ServerContext } from '../server-context.ts';

const ERROR_CODE_BY_DEPENDENCY = {
  mailer: 'email_delivery_failed',
  photo_store: 'service_unavailable',
  apple: 'service_unavailable',
  notifier: 'service_unavailable',
} as const satisfies Record<string, ErrorCode>;

/**
 * Logs and counts a failure or timeout of `operation`, and throws it as a 503 `ApiError`.
 * Never call it inside a transaction: a hanging service would hold a database connection.
 */
export type CallDependency = <Result>(
  dependency: keyof typeof ERROR_CODE_BY_DEPENDENCY,
  operation: (signal: AbortSignal) => Promise<Result>,
) => Promise<Result>;

export function createDependencyGuard(
  { logger, metrics }: Pick<ServerContext, 'logger' | 'metrics'>,
  timeoutMs: number,
): CallDependency {
  const failureCounter = new Counter({
    name: 'traffic_dependency_failures_total',
    help: 'Failed or timed-out calls to the mailer, the photo store, Apple and the push services',
    labelNames: ['dependency'],
    registers: [metrics],
  });
  return async (dependency, operation) => {
    const controller = new AbortController();
    const timeout = Promise.withResolvers<never>();
    const timer = setTimeout(() => {
      timeout.reject(new Error(`${dependency} did not respond within ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    try {
      return await Promise.race([operation(controller.signal), timeout.promise]);
    } catch (error) {
      if (error instanceof ApiError) throw error;
      failureCounter.inc({ dependency });
      logger.error({ err: error, dependency }, 'dependency call failed');
      throw new ApiError(
        ERROR_CODE_BY_DEPENDENCY[dependency],
        `Dependency ${dependency} is unavailable`,
      );
    } finally {
      clearTimeout(timer);
    }
  };
}
