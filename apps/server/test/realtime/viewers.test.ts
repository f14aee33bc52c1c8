import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { VIEWER_CHANGES_CHANNEL } from '../../src/auth/viewer-directory.ts';
import { insertIncident } from '../support/incident-rows.ts';
import { createTestContext } from '../support/test-context.ts';
import { startRealtimeNode, waitForListener } from './realtime-node.ts';

const context = await createTestContext();
afterAll(() => context.close());

const authorId = randomUUID();
const report = await insertIncident(context, { authorId });
const VIEWER = { userId: 'viewer', sessionId: 'token', blockedUserIds: [] };
const BLOCKING_VIEWER = { ...VIEWER, blockedUserIds: [authorId] };

const notifyViewerChange = () =>
  context.pool.query('SELECT pg_notify($1, $2)', [VIEWER_CHANGES_CHANNEL, VIEWER.userId]);

async function subscribeViewer(viewer) {
  const node = await startRealtimeNode(context);
  const listenerPid = await waitForListener(context.pool);
  node.viewerByToken.set('token', viewer);
  return { node, listenerPid, client: await node.subscribeClient({ token: 'token' }) };
}

test("a block removes the poster's reports for the blocker alone, and an unblock restores them", async () => {
  const { node, client } = await subscribeViewer(VIEWER);
  const otherClient = await node.subscribeClient();
  node.viewerByToken.set('token', BLOCKING_VIEWER);
  await notifyViewerChange();
  expect((await client.takeMessage('changes')).removedIds).toEqual([report.id]);

  const { id } = await insertIncident(context, { authorId });
  expect(await client.takeAllMessages()).toEqual([{ type: 'account_changed' }]);
  expect(await otherClient.takeAllMessages()).toMatchObject([{ incidents: [{ id }] }]);

  node.viewerByToken.set('token', VIEWER);
  await notifyViewerChange();
  expect((await client.takeMessage('changes')).incidents).toMatchObject([
    { id: report.id },
    { id },
  ]);
  expect([...client.texts, ...otherClient.texts].join()).not.toContain(authorId);
});

test('applies blocks to snapshots over WebSocket and HTTP', async () => {
  const { node, client } = await subscribeViewer(BLOCKING_VIEWER);
  const queryBox = (token) =>
    node.http.inject({
      url: '/v1/incidents?bbox=121,24,122,26',
      headers: { authorization: `Bearer ${token}` },
    });
  expect(client.snapshot.incidents).toEqual([]);
  expect((await queryBox('token')).json().incidents).toEqual([]);
  expect((await queryBox('forged')).statusCode).toBe(401);
});

test("closes the subscription of a revoked authentication session, and not the user's other one", async () => {
  const { node, client } = await subscribeViewer(VIEWER);
  node.viewerByToken.set('other', { ...VIEWER, sessionId: 'other' });
  const otherClient = await node.subscribeClient({ token: 'other' });
  node.viewerByToken.delete('token');
  await notifyViewerChange();
  expect((await client.takeMessage('error')).code).toBe('unauthenticated');
  expect(await otherClient.takeAllMessages()).toEqual([{ type: 'account_changed' }]);
});

test('detects a revocation that happened while the LISTEN connection was down', async () => {
  const { node, listenerPid, client } = await subscribeViewer(VIEWER);
  await context.pool.query('SELECT pg_terminate_backend($1)', [listenerPid]);
  node.viewerByToken.delete('token');
  expect((await client.takeMessage('error')).code).toBe('unauthenticated');
});

test('detects a revocation that happened while the token was being verified', async () => {
  const node = await startRealtimeNode(context);
  await waitForListener(context.pool);
  node.viewerDirectory.findViewerByToken = async () => {
    await node.synchronize();
    return VIEWER;
  };
  const client = await node.subscribeClient({ token: 'token' });
  expect((await client.takeMessage('error')).code).toBe('unauthenticated');
});
