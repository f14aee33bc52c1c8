import { setImmediate as flushPromises } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { ApiError } from '../../src/api/errors.ts';
import { IDLE_TIMEOUT_MS } from '../../src/api/realtime.ts';
import { TAIWAN_BOX } from '../../src/geo/geometry.ts';
import { createRealtimeClient } from '../../src/realtime/realtime-client.ts';
import { buildIncident } from '../support/incident-factory.ts';
import { buildSnapshot, createFakeSocket } from './fake-socket.ts';

const VEHICLE_BOX = { west: 121.45, south: 24.95, east: 121.6, north: 25.1 };
const INCIDENT = buildIncident();

function createHarness(randomValue = 0.5) {
  const observed = { state: 'connecting', cache: null, rejectedTokens: [] };
  const clock = { timeMs: 1_000_000, now: () => clock.timeMs };
  const sockets = [];
  const polls = [];
  const client = createRealtimeClient({
    clock,
    getRandom: () => randomValue,
    transport: {
      openSocket: () => sockets[sockets.push(createFakeSocket()) - 1],
      fetchSnapshot(query, token) {
        const poll = { query, token, isAborted: false, ...Promise.withResolvers() };
        polls.push(poll);
        return { response: poll.promise, abort: () => void (poll.isAborted = true) };
      },
    },
    onCache: (cache) => (observed.cache = cache),
    onConnectionState: (state) => (observed.state = state),
    onTokenRejected: (token) => observed.rejectedTokens.push(token),
  });
  client.setBoxes([VEHICLE_BOX]);
  client.setToken('token');
  return {
    client,
    clock,
    observed,
    sockets,
    polls,
    advanceSeconds(durationS) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
        clock.timeMs += 1000;
        client.checkDeadlines();
      }
    },
    answerPoll(result) {
      if (result instanceof Error) polls.at(-1).reject(result);
      else polls.at(-1).resolve(buildSnapshot(result));
      return flushPromises();
    },
  };
}

function createLiveHarness(randomValue?: number) {
  const harness = createHarness(randomValue);
  harness.sockets[0].acceptSubscription({ version: 7, incidents: [INCIDENT] });
  return harness;
}

describe('boxes', () => {
  test('sends a box only when the vehicle enters new grid cells', () => {
    const { client, sockets, advanceSeconds } = createLiveHarness();
    advanceSeconds(1);
    client.setBoxes([{ west: 121.461, south: 24.972, east: 121.583, north: 25.094 }]);
    client.setBoxes([{ west: 121.461, south: 24.982, east: 121.583, north: 25.104 }]);
    expect(sockets[0].sentMessages.slice(1)).toEqual([
      { type: 'set_boxes', boxes: [{ ...VEHICLE_BOX, north: 25.15 }] },
    ]);
  });

  test('keeps a browsed box for 30 s after it is no longer needed', () => {
    const { client, sockets, advanceSeconds } = createLiveHarness();
    advanceSeconds(1);
    client.setBoxes([VEHICLE_BOX, { west: -180, south: -85, east: 180, north: 85 }]);
    sockets[0].emitMessage({ type: 'boxes_changed', version: 7, incidents: [], removedIds: [] });
    client.setBoxes([VEHICLE_BOX]);
    advanceSeconds(15);
    sockets[0].emitMessage({ type: 'pong', status: buildSnapshot().status });
    advanceSeconds(14);
    expect(sockets[0].sentMessages.at(-1)).toEqual({ type: 'ping' });
    advanceSeconds(1);
    expect(sockets[0].sentMessages.slice(1)).toEqual([
      { type: 'set_boxes', boxes: [VEHICLE_BOX, TAIWAN_BOX] },
      { type: 'ping' },
      { type: 'set_boxes', boxes: [VEHICLE_BOX] },
    ]);
  });

  test("restores the vehicle's box first when the browsed one overloaded the link", () => {
    const { client, sockets, advanceSeconds } = createLiveHarness();
    client.setBoxes([VEHICLE_BOX, TAIWAN_BOX]);
    advanceSeconds(25);
    sockets[1].acceptSubscription();
    advanceSeconds(1);
    expect(sockets[1].sentMessages.map(({ boxes }) => boxes)).toEqual([
      [VEHICLE_BOX],
      [VEHICLE_BOX, TAIWAN_BOX],
    ]);
  });
});

test.each([1, 59, 60])(
  'keeps a busy connection alive when its timer runs every %i s',
  (periodS) => {
    const { client, clock, sockets } = createLiveHarness();
    const { status } = buildSnapshot();
    const pingGapsMs = [];
    let sentAtMs = clock.now();
    for (let elapsedS = 1; elapsedS <= 3600; elapsedS++) {
      clock.timeMs += 1000;
      sockets[0].emitMessage({ type: 'status', status });
      if (elapsedS % periodS === 0) client.checkDeadlines();
      if (sockets[0].sentMessages.pop()?.type !== 'ping') continue;
      sockets[0].emitMessage({ type: 'pong', status });
      pingGapsMs.push(clock.now() - sentAtMs);
      sentAtMs = clock.now();
    }
    expect(pingGapsMs.length).toBeGreaterThanOrEqual(15);
    expect(Math.min(...pingGapsMs)).toBeGreaterThanOrEqual(180_000);
    expect(Math.max(...pingGapsMs)).toBeLessThan(IDLE_TIMEOUT_MS);
  },
);

describe('reconnection', () => {
  test.each([
    [0.99, [3, 6, 12, 24, 30, 30]],
    [0.3, [1, 2, 4, 8, 9, 9]],
  ])('backs off with jitter %f', (randomValue, expectedDelaysS) => {
    const { sockets, advanceSeconds } = createLiveHarness(randomValue);
    const delaysS = expectedDelaysS.map((_delayS, index) => {
      sockets[index].emitEvent('close');
      let delayS = 0;
      for (; sockets.length === index + 1 && delayS < 60; delayS++) advanceSeconds(1);
      return delayS;
    });
    expect(delaysS).toEqual(expectedDelaysS);
  });

  test('resumes from its cache, with no offline state and no poll', () => {
    const { sockets, polls, observed, advanceSeconds } = createLiveHarness();
    sockets[0].emitEvent('close');
    advanceSeconds(2);
    expect(observed.state).toBe('connecting');
    sockets[1].acceptSubscription({ unchangedIds: [INCIDENT.id] });
    expect(sockets[1].sentMessages[0].resume).toEqual({ version: 7, boxes: [VEHICLE_BOX] });
    expect([...observed.cache.incidentById.values()]).toEqual([INCIDENT]);
    expect([observed.state, polls]).toEqual(['live', []]);
  });

  test('requests a whole snapshot when its cache lacks an unchanged incident', () => {
    const { sockets, advanceSeconds } = createLiveHarness();
    sockets[0].emitEvent('close');
    advanceSeconds(2);
    sockets[1].acceptSubscription({ unchangedIds: ['unblocked'] });
    advanceSeconds(1);
    sockets[2].emitEvent('open');
    expect(sockets[2].sentMessages[0]).not.toHaveProperty('resume');
  });

  test.each([121_000, -600_000])('reconnects at once after the clock jumps by %i ms', (jumpMs) => {
    const { sockets, clock, advanceSeconds } = createLiveHarness();
    clock.timeMs += jumpMs;
    advanceSeconds(1);
    expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
  });

  test('drops a socket that sends a malformed message, and keeps the cache', () => {
    const { sockets, observed } = createLiveHarness();
    sockets[0].emitMessage({ type: 'changes', incidents: [{}] });
    sockets[0].emitMessage({
      type: 'changes',
      version: 9,
      incidents: [],
      removedIds: [INCIDENT.id],
    });
    expect([sockets[0].isClosed, observed.cache.incidentById.size]).toEqual([true, 1]);
  });
});

describe('the offline state', () => {
  test('starts when the first reply takes 10 s', () => {
    const { observed, advanceSeconds } = createHarness();
    advanceSeconds(9);
    expect(observed.state).toBe('connecting');
    advanceSeconds(1);
    expect(observed.state).toBe('offline');
  });

  test('starts when a ping is unanswered for 10 s, and ends with the late reply', () => {
    const { sockets, polls, observed, advanceSeconds } = createLiveHarness();
    advanceSeconds(24);
    expect(observed.state).toBe('live');
    advanceSeconds(1);
    expect(observed.state).toBe('offline');
    sockets[0].emitMessage({ type: 'pong', status: buildSnapshot().status });
    expect([observed.state, polls[0].isAborted]).toEqual(['live', true]);
  });

  test('lasts while the server has lost its database', () => {
    const { sockets, observed } = createHarness();
    sockets[0].acceptSubscription({ status: { isStale: true } });
    expect(observed.state).toBe('offline');
  });

  test('ends when a poll succeeds although the device reports no network', async () => {
    const { client, sockets, observed, advanceSeconds, answerPoll } = createLiveHarness();
    client.setOnline(false);
    advanceSeconds(5);
    expect([observed.state, sockets.length, sockets[0].isClosed]).toEqual(['offline', 1, true]);
    await answerPoll({});
    advanceSeconds(1);
    expect([observed.state, sockets.length]).toEqual(['polling', 2]);
  });
});

test('polls every 10 s while WebSocket is blocked, and ignores a poll once it is live', async () => {
  const { sockets, polls, observed, advanceSeconds, answerPoll } = createHarness();
  advanceSeconds(2);
  await answerPoll({ version: 3, incidents: [INCIDENT] });
  advanceSeconds(9);
  expect(polls).toHaveLength(1);
  advanceSeconds(1);
  expect(observed.state).toBe('polling');
  expect(polls[1]).toMatchObject({
    token: 'token',
    query: { bbox: '121.45,24.95,121.6,25.1', resumeVersion: '3' },
  });
  sockets[0].acceptSubscription({ version: 5 });
  await answerPoll({ version: 4 });
  expect([observed.state, observed.cache.version]).toEqual(['live', 5]);
});

test('reports a rejected token, and continues signed out', async () => {
  const { sockets, observed, advanceSeconds, answerPoll } = createHarness();
  advanceSeconds(2);
  await answerPoll(new ApiError('unauthenticated', ''));
  advanceSeconds(1);
  sockets[1].emitEvent('open');
  expect(observed.rejectedTokens).toEqual(['token']);
  expect(sockets[1].sentMessages[0]).not.toHaveProperty('token');
});

test('stops for minutes after upgrade_required', () => {
  const { sockets, polls, observed, advanceSeconds } = createHarness();
  sockets[0].emitMessage({ type: 'error', code: 'upgrade_required', message: '' });
  advanceSeconds(240);
  expect([observed.state, sockets.length, polls.length]).toEqual(['upgrade_required', 1, 0]);
});
