import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { runIncidentTransaction } from '../../src/incidents/incident-transaction.ts';
import { insertIncident } from '../support/incident-rows.ts';
import { createTestContext } from '../support/test-context.ts';
import { startRealtimeNode } from './realtime-node.ts';

const context = await createTestContext();
afterAll(() => context.close());

const SUBSCRIBER_COUNT = 10;
const INCIDENT_COUNT = 3;

// Few distinct boxes, so that subscribers often share a group, and groups a payload.
const column = fc.integer({ min: 0, max: 3 });
const toLon = (columnIndex: number) => 121 + columnIndex / 4;
const box = fc.tuple(column, fc.constantFrom(1, 2)).map(([columnIndex, columnCount]) => ({
  west: toLon(columnIndex),
  south: 24,
  east: toLon(columnIndex + columnCount),
  north: 26,
}));
const update = fc.oneof(
  column.map((columnIndex) => ({ lon: toLon(columnIndex + 0.5) })),
  fc.record({ status: fc.constantFrom('active', 'active', 'removed') }),
  fc.record({ thankCount: fc.nat(9) }),
  fc.record({ text: fc.constantFrom('內側車道', '外側車道') }),
);
const step = fc.record({
  boxes: fc.array(fc.option(box, { freq: 2 }), { minLength: SUBSCRIBER_COUNT }),
  updates: fc.array(update, { minLength: INCIDENT_COUNT }),
});

const toState = ({ lon, thankCount, text }) => ({ lon, thankCount, text });

function applyMessage(stateById, { removedIds = [], incidents, revisions = [] }) {
  for (const id of removedIds) expect(stateById.delete(id)).toBe(true);
  for (const incident of incidents) stateById.set(incident.id, toState(incident));
  for (const [id, thankCount] of revisions) stateById.get(id).thankCount = thankCount;
}

test('each moving subscriber holds exactly the incidents of its box after every batch', async () => {
  const ids = await Array.fromAsync(
    { length: INCIDENT_COUNT },
    async () => (await insertIncident(context)).id,
  );
  const node = await startRealtimeNode(context, { limits: { maxMessagesPerWindow: Infinity } });
  const subscribers = await Array.fromAsync({ length: SUBSCRIBER_COUNT }, async () => ({
    client: await node.subscribeClient({ boxes: [] }),
    box: null,
    stateById: new Map(),
  }));

  for (const { boxes, updates } of await fc.sample(step, { seed: 1, numRuns: 150 })) {
    for (const [index, subscriber] of subscribers.entries()) {
      if (boxes[index] === null) continue;
      subscriber.box = boxes[index];
      subscriber.client.sendMessage({ type: 'set_boxes', boxes: [subscriber.box] });
    }
    const rows = await runIncidentTransaction(context.database, (transaction) =>
      Array.fromAsync(ids, (id, index) =>
        transaction
          .updateTable('incidents')
          .set({ ...updates[index] })
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirstOrThrow(),
      ),
    );
    await Promise.all(
      subscribers.map(async ({ client, box, stateById }) => {
        for (const message of await client.takeAllMessages()) applyMessage(stateById, message);
        const expectedRows = rows.filter(
          ({ status, lon }) => status === 'active' && box && box.west <= lon && lon <= box.east,
        );
        expect(stateById).toEqual(new Map(expectedRows.map((row) => [row.id, toState(row)])));
      }),
    );
  }
});
