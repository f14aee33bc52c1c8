import { afterAll, expect, test } from 'vitest';
import { createDemoFeed } from '../../dev/demo-feed.ts';
import { registerFeed } from '../../src/feed/register-feed.ts';
import { createTestContext } from '../support/test-context.ts';

const context = await createTestContext({ hasDemoNetwork: true });
registerFeed(context, { trafficFeed: createDemoFeed(context.clock) });
afterAll(() => context.close());

async function pollActiveIncidents() {
  await context.runJob('poll-feed');
  const rows = await context.database
    .selectFrom('incidents')
    .selectAll()
    .where('status', '=', 'active')
    .where('expiresAt', '>', new Date(context.clock.now()))
    .execute();
  return rows
    .map((row) =>
      row.lat === null ? `${row.kind} text-only` : `${row.kind} ${row.roadName} ${row.milepostKm}`,
    )
    .sort();
}

test('the demo feed is geocoded on the demo network, and its incidents last', async () => {
  const incidents = await pollActiveIncidents();
  expect(incidents).toMatchInlineSnapshot(`
    [
      "accident 台64線 2",
      "accident 國道1號 100",
      "accident 國道1號 24.4",
      "accident 國道1號 25.5",
      "accident 國道1號 67",
      "congestion 國道1號 103",
      "congestion 國道1號 null",
      "roadworks 台4線 3.2",
      "roadworks 國道1號 38",
      "safety 台9線 14",
      "safety 國道1號 140",
      "safety 國道1號 250",
      "safety 國道1號 27.5",
      "safety 國道1號 330",
      "safety 國道5號 22",
      "safety 忠孝路 null",
      "temporary text-only",
    ]
  `);
  context.clock.advanceTime(5 * 3_600_000);
  expect(await pollActiveIncidents()).toEqual(incidents);
});
