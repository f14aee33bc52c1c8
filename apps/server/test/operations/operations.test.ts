import pg from 'pg';
import { Registry } from 'prom-client';
import { expect, test } from 'vitest';
import { createHttpServer } from '../../src/http/http-server.ts';
import { createLogger } from '../../src/http/logger.ts';
import { registerOperations } from '../../src/operations/register-operations.ts';

async function createOperationsServer(dependencies) {
  const http = await createHttpServer(createLogger('silent'));
  const context = { http, pool: new pg.Pool(), metrics: new Registry() };
  registerOperations(context, { isReady: () => true, ...dependencies });
  return http;
}

test.each([
  [true, 200],
  [false, 503],
])('is live, and with isReady %s answers the readiness probe with %i', async (isReady, status) => {
  const http = await createOperationsServer({ isReady: () => isReady });
  expect((await http.inject('/health/live')).statusCode).toBe(200);
  expect((await http.inject('/health/ready')).statusCode).toBe(status);
});

test('serves no metrics by default', async () => {
  const http = await createOperationsServer({});
  expect((await http.inject('/metrics')).statusCode).toBe(404);
});

test('serves metrics to the token holder, labelled by route pattern', async () => {
  const http = await createOperationsServer({ metricsToken: 'secret' });
  const getMetrics = (token) =>
    http.inject({ url: '/metrics', headers: { authorization: `Bearer ${token}` } });
  await http.inject('/private-path');
  expect((await getMetrics('wrong')).statusCode).toBe(401);
  const { body } = await getMetrics('secret');
  expect(body).toContain('_count{method="GET",route="unmatched",status="404"} 1');
  expect(body).toContain('database_pool_connections{state="waiting"} 0');
  expect(body).not.toContain('private-path');
});
