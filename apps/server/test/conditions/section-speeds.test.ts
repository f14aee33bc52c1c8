import { once } from 'node:events';
import { getSectionSpeedKmh } from '@traffic/core/api/conditions';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@traffic/core/time/clock';
import Fastify from 'fastify';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createLiveTrafficFeed } from '../../src/conditions/live-traffic-feed.ts';
import { registerConditions } from '../../src/conditions/register-conditions.ts';
import {
  readSectionSpeeds,
  SECTION_SPEEDS_CHANNEL,
} from '../../src/conditions/section-speed-repository.ts';
import { createTestContext } from '../support/test-context.ts';

let response = { statusCode: 200, body: '' };
let requestCount = 0;
const publisher = Fastify({ forceCloseConnections: true });
publisher.get('/', (_request, reply) => {
  requestCount++;
  return reply.status(response.statusCode).send(response.body);
});
publisher.get('/stalled', () => new Promise(() => {}));
const url = await publisher.listen({ port: 0, host: '127.0.0.1' });

const context = await createTestContext({ hasDemoNetwork: true });
const { clock, database } = context;
registerConditions(context, { sectionSpeedFeed: createLiveTrafficFeed(url) });
afterAll(() => Promise.all([context.close(), publisher.close()]));
beforeEach(() => clock.advanceTime(HOUR_MS));

function formatLiveTraffic(
  readings: [sectionId: string, speed: number | string, ageMs?: number][],
) {
  const records = readings.map(([sectionId, speed, ageMs = 0]) => {
    const taipeiTime = new Date(clock.now() - ageMs + 8 * HOUR_MS).toISOString().slice(0, 19);
    return `<LiveTraffic><SectionID>${sectionId}</SectionID><TravelSpeed>${speed}</TravelSpeed>
      <DataCollectTime>${taipeiTime}</DataCollectTime></LiveTraffic>`;
  });
  return `<?xml version='1.0'?><LiveTrafficList><LiveTraffics>${records.join('')}</LiveTraffics></LiveTrafficList>`;
}

function pollSpeeds(body: string, statusCode = 200) {
  response = { statusCode, body };
  return context.runJob('poll-section-speeds');
}

test('stores valid, recent speeds of known sections, and notifies the nodes', async () => {
  const listener = await context.pool.connect();
  await listener.query(`LISTEN ${SECTION_SPEEDS_CHANNEL}`);
  const notification = once(listener, 'notification').finally(() => listener.release(true));
  await pollSpeeds(
    formatLiveTraffic([
      ['1-south-0', 88],
      ['1-south-1', 2, MINUTE_MS],
      ['1-south-2', 0],
      ['1-south-3', -99],
      ['1-south-4', 250],
      ['1-south-5', 'N/A'],
      ['1-south-6', 90, 5 * MINUTE_MS],
      ['1-south-7', 90, -HOUR_MS],
      ['unknown', 90],
    ]),
  );
  await notification;
  expect(await readSectionSpeeds(database)).toEqual({
    measuredAt: clock.now(),
    speedsKmh: { '1-south-0': 90, '1-south-1': 5 },
  });
});

test('makes no request within 40 seconds of the previous one, even a failed one', async () => {
  await expect(pollSpeeds('', 503)).rejects.toThrow('FREEWAY_SPEEDS_URL returned HTTP 503');
  const initialRequestCount = requestCount;
  clock.advanceTime(40 * SECOND_MS);
  await pollSpeeds(formatLiveTraffic([['1-south-0', 30]]));
  expect(requestCount).toBe(initialRequestCount);
  clock.advanceTime(SECOND_MS);
  await pollSpeeds(formatLiveTraffic([['1-south-0', 30]]));
  expect(requestCount).toBe(initialRequestCount + 1);
});

test.each([
  ['a web page', () => '<html><body>Denied</body></html>', 'has no LiveTrafficList'],
  ['an empty body', () => '', 'Start tag expected'],
  ['a truncated file', () => formatLiveTraffic([['1-south-0', 100]]).slice(0, -25), 'Closing tag'],
  ['an old file', () => formatLiveTraffic([['1-south-0', 100, HOUR_MS]]), 'is recent'],
])('after %s, the previous speeds stay until they are stale', async (_form, getBody, message) => {
  await pollSpeeds(formatLiveTraffic([['1-south-0', 25]]));
  clock.advanceTime(MINUTE_MS);
  await expect(pollSpeeds(getBody())).rejects.toThrow(message);
  const speeds = await readSectionSpeeds(database);
  expect(getSectionSpeedKmh(speeds, '1-south-0', clock.now())).toBe(25);
  expect(getSectionSpeedKmh(speeds, '1-south-0', clock.now() + 10 * MINUTE_MS)).toBeNull();
  expect(await context.metrics.metrics()).toMatch(/^section_speeds_age_seconds 60$/m);
});

test('limits the duration and the size of a response', async () => {
  response = { statusCode: 200, body: 'x'.repeat(101) };
  await expect(
    createLiveTrafficFeed(url, { timeoutMs: 30_000, maxSizeBytes: 100 }).fetchReadings(),
  ).rejects.toThrow('more than 100 bytes');
  await expect(
    createLiveTrafficFeed(`${url}/stalled`, { timeoutMs: 20, maxSizeBytes: 100 }).fetchReadings(),
  ).rejects.toThrow('timeout');
});
