import { SECOND_MS } from '@traffic/core/time/clock';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { limitCheckoutDuration } from '../../src/database/database.ts';
import { LISTENER_APPLICATION_NAME } from '../../src/database/notification-listener.ts';
import { DEFAULT_REALTIME_LIMITS } from '../../src/realtime/realtime-limits.ts';
import { startUrlProxy } from '../faults/tcp-proxy.ts';
import { insertIncident } from '../support/incident-rows.ts';
import { createTestContext } from '../support/test-context.ts';
import { startRealtimeNode, waitForListener } from './realtime-node.ts';

const context = await createTestContext();
afterAll(() => context.close());

async function startProxiedNode() {
  const proxy = await startUrlProxy(context.databaseUrl);
  const node = await startRealtimeNode(context, { url: proxy.url });
  onTestFinished(() => proxy.close());
  await waitForListener(context.pool);
  const client = await node.subscribeClient();
  await node.synchronize();
  return { proxy, node, client };
}

test('polls for changes while the LISTEN connection is silent', async () => {
  const { proxy, client } = await startProxiedNode();
  proxy.freezeConnections(LISTENER_APPLICATION_NAME);
  const { id } = await insertIncident(context);
  expect((await client.takeMessage('changes')).incidents).toMatchObject([{ id }]);
});

test('serves its last state as stale during an outage, and then catches up', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const { maxDataAgeMs } = DEFAULT_REALTIME_LIMITS;
  const known = await insertIncident(context);
  const { proxy, node, client } = await startProxiedNode();
  /** Lets the node attempt a read after each second. */
  async function advanceTime(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
      vi.advanceTimersByTime(SECOND_MS);
      await node.synchronize();
    }
  }
  await advanceTime(2 * maxDataAgeMs);
  expect(node.isReady()).toBe(true);

  proxy.setMode('refuse');
  proxy.cutConnections();
  const missed = await insertIncident(context);
  await advanceTime(maxDataAgeMs);
  expect(node.isReady()).toBe(true);
  await advanceTime(SECOND_MS);
  expect(node.isReady()).toBe(false);

  const snapshot = (await node.http.inject('/v1/incidents?bbox=121,24,122,26')).json();
  expect(snapshot).toMatchObject({ version: known.version, status: { isStale: true } });
  const refusal = await node.http.inject('/query');
  expect([refusal.statusCode, refusal.headers['retry-after']]).toEqual([503, '5']);
  expect((await client.takeMessage('status')).status.isStale).toBe(true);

  proxy.setMode('forward');
  await advanceTime(2 * SECOND_MS);
  expect((await client.takeMessage('changes')).incidents).toMatchObject([{ id: missed.id }]);
  expect((await client.takeMessage('status')).status.isStale).toBe(false);
});

test('replaces a pooled connection that stops responding', async () => {
  const { proxy, node } = await startProxiedNode();
  limitCheckoutDuration(node.pool, 50);
  const connection = await node.pool.connect();
  proxy.freezeConnections();
  await expect(connection.query('SELECT 1')).rejects.toThrow('Connection terminated');
  const connectionCount = node.pool.totalCount;
  connection.release();
  expect(node.pool.totalCount).toBe(connectionCount - 1);
});
