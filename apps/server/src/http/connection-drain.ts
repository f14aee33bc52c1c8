import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 12_000;

/**
 * Node closes only the connections that are idle when shutdown starts. One that is serving a
 * request would stay open until its keep-alive timeout, and the server with it.
 */
export function drainConnectionsOnClose(http: FastifyInstance): void {
  const { server } = http;
  http.addHook('preClose', (done) => {
    if (server.listening) {
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      server.once('close', () => {
        clearInterval(idleTimer);
        clearTimeout(drainTimer);
      });
    }
    done();
  });
}
