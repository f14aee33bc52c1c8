import { once } from 'node:events';
import { PROTOCOL_VERSION, SUBSCRIPTION_PATH } from '@traffic/core/api/realtime';
import { TAIWAN_BOX } from '@traffic/core/geo/geometry';
import { afterAll, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { waitForListener, waitUntil } from '../realtime/realtime-node.ts';
import { startTestServer } from '../support/test-server.ts';
import { createCommunityFixtures, createTestAdapters } from './test-community.ts';

export const TAIWAN_INCIDENTS_URL = `/v1/incidents?bbox=${Object.values(TAIWAN_BOX).join(',')}`;

/** Every feature of the server with the community fixtures, closed after the test file. */
export async function startWholeServer(adapterOverrides = {}, options = {}) {
  const adapters = { ...(await createTestAdapters()), ...adapterOverrides };
  const server = await startTestServer(adapters, options);
  afterAll(() => server.close());
  await waitForListener(server.pool);

  /** Subscribes to all of Taiwan until the end of the test. */
  async function openSubscription(token?: string) {
    const socket = new WebSocket(server.url + SUBSCRIPTION_PATH);
    const messages = [];
    socket.on('message', (data) => messages.push(JSON.parse(String(data))));
    await once(socket, 'open');
    onTestFinished(() => socket.terminate());
    const request = { protocolVersion: PROTOCOL_VERSION, token, boxes: [TAIWAN_BOX], topics: [] };
    socket.send(JSON.stringify({ type: 'subscribe', ...request }));
    await waitUntil(() => messages.length > 0);
    return {
      socket,
      messages,
      /** What a client that applied every message would show. */
      listIncidents() {
        const incidentById = new Map();
        for (const { type, incidents = [], removedIds = [], unchangedIds } of messages) {
          const staleIds = [...incidentById.keys()].filter((id) =>
            type === 'snapshot' ? !unchangedIds.includes(id) : removedIds.includes(id),
          );
          for (const id of staleIds) incidentById.delete(id);
          for (const incident of incidents) incidentById.set(incident.id, incident);
        }
        return [...incidentById.values()];
      },
    };
  }

  return { ...server, ...adapters, ...createCommunityFixtures(server, adapters), openSubscription };
}
