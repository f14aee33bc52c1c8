/** The app's own realtime client, and the database query that its cache must equal. */
import { isDeepStrictEqual } from 'node:util';
import { getBoxAround, TAIWAN_BOX } from '@traffic/core/geo/geometry';
import { createRealtimeClient } from '@traffic/core/realtime/realtime-client';
import { areBoxesCovered } from '@traffic/core/realtime/subscription-box';
import { sql } from 'kysely';
import { createNodeTransport } from '../../../../bench/fanout/node-transport.ts';
import { generatePosition } from '../../../../bench/fanout/workload.ts';
import { toPublicIncident } from '../../src/incidents/public-incident.ts';

async function listExpectedIncidents(database, boxes, userId) {
  const { rows } = await sql`
    SELECT * FROM incidents
    WHERE status = 'active'
      AND NOT EXISTS (SELECT FROM blocks WHERE blocker_id = ${userId} AND blocked_id = author_id)
      AND (lat IS NULL OR EXISTS (
        SELECT FROM jsonb_to_recordset(${JSON.stringify(boxes)}::jsonb)
          AS box (west float8, south float8, east float8, north float8)
        WHERE lon BETWEEN west AND east AND lat BETWEEN south AND north))`.execute(database);
  return rows.map(toPublicIncident);
}

/** `user` is undefined for a signed-out subscriber. Its clock runs `clockRate` times as fast. */
export function startSubscriber({ user, random, clockRate, pickOrigin }) {
  let socket;
  let cache;
  let connectionState;
  let boxes;
  const client = createRealtimeClient({
    transport: createNodeTransport(pickOrigin, (openedSocket) => (socket = openedSocket)),
    clock: { now: () => performance.now() * clockRate },
    getRandom: random.getFraction,
    onCache: (nextCache) => (cache = nextCache),
    onConnectionState: (state) => (connectionState = state),
  });

  function moveBoxes() {
    boxes = [getBoxAround(generatePosition(random), 10_000)];
    if (random.getFraction() < 0.3) boxes.push(TAIWAN_BOX);
    client.setBoxes(boxes);
  }

  moveBoxes();
  client.setToken(user?.token ?? null);
  const timer = setInterval(client.checkDeadlines, 50);

  return {
    moveBoxes,
    /** Stops reading from the socket, and returns the function that resumes. */
    stallSocket() {
      const stalledSocket = socket;
      stalledSocket.pause();
      return () => stalledSocket.resume();
    },
    async isConverged(database) {
      if (connectionState !== 'live' || !areBoxesCovered(boxes, cache.boxes)) return false;
      const { boxes: cachedBoxes, incidentById } = cache;
      const expected = await listExpectedIncidents(database, cachedBoxes, user?.id ?? null);
      return isDeepStrictEqual(incidentById, new Map(expected.map((item) => [item.id, item])));
    },
    [Symbol.dispose]() {
      clearInterval(timer);
      client.close();
    },
  };
}
