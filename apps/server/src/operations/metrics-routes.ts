/** Process, request and connection pool metrics, and the route from which Prometheus reads all. */
import { hash, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@traffic/core/api/errors';
import { collectDefaultMetrics, Gauge, Histogram } from 'prom-client';
import type { ServerContext } from '../server-context.ts';

export function registerMetrics({ http, pool, metrics }: ServerContext, token: string): void {
  collectDefaultMetrics({ register: metrics });

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10],
    registers: [metrics],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unmatched', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  new Gauge({
    name: 'database_pool_connections',
    help: 'Pooled connections that are idle or busy, and requests that are waiting for one',
    labelNames: ['state'],
    registers: [metrics],
    collect() {
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });

  const expectedDigest = hash('sha256', `Bearer ${token}`, 'buffer');
  http.get('/metrics', { schema: { hide: true } }, async (request, reply) => {
    const digest = hash('sha256', request.headers.authorization ?? '', 'buffer');
    if (!timingSafeEqual(digest, expectedDigest)) {
      throw new ApiError('unauthenticated', 'Expected METRICS_TOKEN as the bearer token');
    }
    reply.type(metrics.contentType);
    return metrics.metrics();
  });
}
