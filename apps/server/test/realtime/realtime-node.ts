import { once } from 'node:events';
import {
  PROTOCOL_VERSION,
  serverMessageSchema,
  SUBSCRIPTION_PATH,
} from '@traffic/core/api/realtime';
import { Registry } from 'prom-client';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { VIEWER_CHANGES_CHANNEL } from '../../src/auth/viewer-directory.ts';
import { createDatabase, createPool } from '../../src/database/database.ts';
import { LISTENER_APPLICATION_NAME } from '../../src/database/notification-listener.ts';
import { createHttpServer } from '../../src/http/http-server.ts';
import { registerRealtime } from '../../src/realtime/register-realtime.ts';

export const TAIPEI_BOX = { west: 121.45, south: 24.95, east: 121.6, north: 25.1 };
export const TAICHUNG_BOX = { west: 120.6, south: 24.1, east: 120.75, north: 24.25 };
export const TAICHUNG = { lat: 24.15, lon: 120.67 };

export const waitUntil = <Result>(check: () => Result) =>
  vi.waitUntil(check, { timeout: 30_000, interval: 10 });

/**
 * A node opens its LISTEN connection in the background. Until then it misses notifications, and
 * then it reads everything again. Returns the PostgreSQL process id of that connection.
 */
export function waitForListener(pool) {
  // The statement for the last channel, or the probe that follows it.
  const statements = [`LISTEN "${VIEWER_CHANGES_CHANNEL}"`, 'SELECT 1'];
  return waitUntil(async () => {
    const { rows } = await pool.query(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1
         AND state = 'idle' AND query = ANY($2)`,
      [LISTENER_APPLICATION_NAME, statements],
    );
    return rows[0]?.pid;
  });
}

/** Starts a node on the database of a test context, until the end of the test. */
export async function startRealtimeNode(context, { limits = {}, url = context.databaseUrl } = {}) {
  /** The token is the id of the authentication session. */
  const viewerByToken = new Map();
  const viewerDirectory = {
    findViewerByToken: async (token) => viewerByToken.get(token) ?? null,
    listViewers: async (tokens) => tokens.flatMap((token) => viewerByToken.get(token) ?? []),
  };
  const pool = createPool(url);
  const database = createDatabase(pool);
  const http = await createHttpServer(context.logger);
  const metrics = new Registry();
  const nodeContext = { ...context, http, pool, database, metrics };
  const realtime = registerRealtime(nodeContext, { viewerDirectory, limits });
  http.get('/query', () => database.selectFrom('incidentChangeCounter').selectAll().execute());
  const origin = await http.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    await http.close();
    await pool.end();
  });

  async function openClient() {
    const socket = new WebSocket(origin + SUBSCRIPTION_PATH);
    const texts: string[] = [];
    const messages = [];
    socket.on('message', (data) => {
      texts.push(String(data));
      messages.push(serverMessageSchema.parse(JSON.parse(String(data))));
    });
    await once(socket, 'open');
    onTestFinished(() => socket.terminate());
    const sendMessage = (message) => socket.send(JSON.stringify(message));
    /** Removes and returns the oldest message of this type. */
    async function takeMessage(type: string) {
      const message = await waitUntil(() => messages.find((candidate) => candidate.type === type));
      return messages.splice(messages.indexOf(message), 1)[0];
    }
    return {
      socket,
      texts,
      closeCode: new Promise((resolve) => socket.on('close', resolve)),
      sendMessage,
      takeMessage,
      sendSubscribe(fields = {}) {
        const defaults = { protocolVersion: PROTOCOL_VERSION, boxes: [TAIPEI_BOX], topics: [] };
        sendMessage({ type: 'subscribe', ...defaults, ...fields });
      },
      /** Removes and returns the messages that result from all that has been committed. */
      async takeAllMessages() {
        await realtime.synchronize();
        sendMessage({ type: 'ping' });
        await takeMessage('pong');
        return messages.splice(0);
      },
    };
  }

  return {
    ...realtime,
    http,
    pool,
    metrics,
    viewerByToken,
    viewerDirectory,
    openClient,
    async subscribeClient(fields = {}) {
      const client = await openClient();
      client.sendSubscribe(fields);
      return { ...client, snapshot: await client.takeMessage('snapshot') };
    },
  };
}
