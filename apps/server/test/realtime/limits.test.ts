import { IDLE_TIMEOUT_MS } from '@traffic/core/api/realtime';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { insertIncident } from '../support/incident-rows.ts';
import { createTestContext } from '../support/test-context.ts';
import {
  startRealtimeNode,
  TAICHUNG,
  TAICHUNG_BOX,
  TAIPEI_BOX,
  waitUntil,
} from './realtime-node.ts';

const context = await createTestContext();
afterAll(() => context.close());
afterEach(() => vi.useRealTimers());

test('refuses an invalid subscription with a code, then closes the connection', async () => {
  const node = await startRealtimeNode(context);
  for (const [fields, code] of [
    [{ protocolVersion: 0, boxes: 'another shape' }, 'upgrade_required'],
    [{ boxes: [TAIPEI_BOX, TAIPEI_BOX, TAIPEI_BOX] }, 'invalid_request'],
    [{ boxes: [{ ...TAIPEI_BOX, west: 100 }] }, 'invalid_request'],
    [{ type: 'set_boxes' }, 'invalid_request'],
    [{ token: 'forged' }, 'unauthenticated'],
  ]) {
    const client = await node.openClient();
    client.sendSubscribe(fields);
    expect((await client.takeMessage('error')).code).toBe(code);
    expect(await client.closeCode).toBe(1008);
  }
});

test('closes a connection after an oversized message', async () => {
  const client = await (await startRealtimeNode(context)).openClient();
  client.sendSubscribe({ token: 'a'.repeat(5000) });
  expect(await client.closeCode).toBe(1009);
});

test.each([{ maxMessagesPerWindow: 1 }, { maxReplyBytesPerWindow: 10 }])(
  'closes a connection that exceeds %o',
  async (limits) => {
    const node = await startRealtimeNode(context, { limits: { ...limits, windowMs: 600_000 } });
    const client = await node.subscribeClient();
    client.sendMessage({ type: 'ping' });
    expect(await client.takeMessage('error')).toMatchObject({
      code: 'rate_limited',
      retryAfterS: 600,
    });
  },
);

test.each([
  [{ maxConnectionCount: 1 }, '503'],
  [{ maxConnectionsPerAddress: 1, addressQuotaBytesPerConnection: Infinity }, '429'],
])('refuses a connection beyond %o until another closes', async (limits, status) => {
  const node = await startRealtimeNode(context, { limits });
  const client = await node.subscribeClient();
  await expect(node.openClient()).rejects.toThrow(status);
  client.socket.close();
  await waitUntil(async () => (await node.metrics.metrics()).includes('realtime_connections 0'));
  expect((await node.subscribeClient()).snapshot.type).toBe('snapshot');
});

test('answers only pings from an address that has used its quota', async () => {
  const limits = { maxConnectionsPerAddress: 2, windowMs: 600_000 };
  await insertIncident(context, { text: 'a'.repeat(100_000) });
  const node = await startRealtimeNode(context, { limits });
  const client = await node.subscribeClient();
  expect(await client.takeAllMessages()).toEqual([]);
  await expect(node.openClient()).rejects.toThrow('429');
  expect((await node.http.inject('/v1/incidents?bbox=121,24,122,26')).statusCode).toBe(429);
  client.sendMessage({ type: 'set_boxes', boxes: [] });
  expect((await client.takeMessage('error')).code).toBe('rate_limited');
});

test('closes a connection that never subscribes, and later one that stops pinging', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const node = await startRealtimeNode(context);
  const silentClient = await node.openClient();
  const client = await node.subscribeClient();
  vi.advanceTimersByTime(20_000);
  expect(await silentClient.closeCode).toBe(1006);
  for (let pingCount = 0; pingCount < 3; pingCount++) {
    client.sendMessage({ type: 'ping' });
    await client.takeMessage('pong');
    vi.advanceTimersByTime(IDLE_TIMEOUT_MS / 2);
  }
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(await client.closeCode).toBe(1006);
});

test.each([
  ['connection', { maxBufferedBytesPerConnection: 1_000_000, maxBufferedBytesPerNode: Infinity }],
  ['node', { maxBufferedBytesPerConnection: Infinity, maxBufferedBytesPerNode: 3_000_000 }],
])('drops only the stalled subscriber at the limit per %s', async (_scope, limits) => {
  await context.database.updateTable('incidents').set({ status: 'removed' }).execute();
  const node = await startRealtimeNode(context, { limits });
  const client = await node.subscribeClient();
  (await node.subscribeClient()).socket.pause();
  // The kernel's socket buffers fill before the node buffers anything.
  for (let messageCount = 0; messageCount < 100; messageCount++) {
    if ((await node.metrics.metrics()).includes('slow_client')) break;
    const { id } = await insertIncident(context, { text: 'a'.repeat(1_000_000) });
    expect((await client.takeMessage('changes')).incidents[0].id).toBe(id);
  }
  expect(await client.takeAllMessages()).toEqual([]);
  expect(await node.metrics.metrics()).toContain('{reason="slow_client"} 1');
});

test('counts a buffered snapshot in bytes, not in characters', async () => {
  await context.database.updateTable('incidents').set({ status: 'removed' }).execute();
  await insertIncident(context, { ...TAICHUNG, text: '路'.repeat(4_000_000) });
  const node = await startRealtimeNode(context, { limits: { maxBufferedBytesPerNode: 8_000_000 } });
  const client = await node.openClient();
  client.socket.pause();
  client.sendSubscribe({ boxes: [TAICHUNG_BOX] });
  await expect
    .poll(() => node.metrics.metrics(), { timeout: 10_000 })
    .toContain('{reason="slow_client"} 1');
});

test('closes connections with the service restart code at shutdown', async () => {
  const node = await startRealtimeNode(context);
  const client = await node.subscribeClient();
  await node.http.close();
  expect(await client.closeCode).toBe(1012);
});
