import { snapshotSchema } from '@traffic/core/api/realtime';
import { applyIncidentChanges, applySnapshot } from '@traffic/core/realtime/incident-cache';
import { decodeIncident } from '@traffic/core/realtime/incident-encoding';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { writeSectionSpeeds } from '../../src/conditions/section-speed-repository.ts';
import { toPublicIncident } from '../../src/incidents/public-incident.ts';
import { insertIncident } from '../support/incident-rows.ts';
import { createTestContext } from '../support/test-context.ts';
import { startRealtimeNode, TAICHUNG, TAICHUNG_BOX, TAIPEI_BOX } from './realtime-node.ts';

const context = await createTestContext();
afterAll(() => context.close());

const updateAllIncidents = (values) =>
  context.database.updateTable('incidents').set(values).where('status', '=', 'active').execute();
const listIds = ({ incidents }) => incidents.map(({ id }) => id);

beforeEach(async () => void (await updateAllIncidents({ status: 'removed' })));

test('sends a snapshot of the box, then each change with its version', async () => {
  const first = await insertIncident(context);
  await insertIncident(context, TAICHUNG);
  await insertIncident(context, { status: 'hidden' });
  const client = await (await startRealtimeNode(context)).subscribeClient();
  expect(client.snapshot.incidents).toEqual([toPublicIncident(first)]);
  expect(client.snapshot.status.sentAt).toBe(context.clock.now());

  const second = await insertIncident(context, { text: '"引號" </script>' });
  expect(await client.takeMessage('changes')).toEqual({
    type: 'changes',
    version: second.version,
    incidents: [toPublicIncident(second)],
    removedIds: [],
  });

  await updateAllIncidents({ status: 'hidden' });
  const { incidents, removedIds } = await client.takeMessage('changes');
  expect([incidents, removedIds.sort()]).toEqual([[], [first.id, second.id].sort()]);
});

test('sends a vote as a revision, from which the client gets the whole incident', async () => {
  const row = await insertIncident(context);
  const client = await (await startRealtimeNode(context)).subscribeClient();
  const [updatedAt, expiresAt] = [row.updatedAt.getTime() + 1, row.expiresAt.getTime() + 900_000];
  const values = {
    thankCount: 2,
    clearedVoteCount: 1,
    updatedAt: new Date(updatedAt),
    expiresAt: new Date(expiresAt),
  };
  await updateAllIncidents(values);

  const changes = await client.takeMessage('changes');
  expect(changes).toMatchObject({
    incidents: [],
    revisions: [[row.id, 2, 1, updatedAt, expiresAt]],
  });
  const cache = applyIncidentChanges(applySnapshot(null, client.snapshot, [TAIPEI_BOX]), changes);
  expect([...cache.incidentById.values()]).toEqual([toPublicIncident({ ...row, ...values })]);
});

test('sends the whole incident when it is extended after a snapshot omitted it as expired', async () => {
  const { id } = await insertIncident(context, { expiresAt: new Date(context.clock.now()) });
  const client = await (await startRealtimeNode(context)).subscribeClient();
  expect(listIds(client.snapshot)).toEqual([]);
  await updateAllIncidents({ expiresAt: new Date(context.clock.now() + 900_000) });
  expect(listIds(await client.takeMessage('changes'))).toEqual([id]);
});

test('sends nothing for another box, an unrequested topic or a private column', async () => {
  await insertIncident(context);
  const client = await (await startRealtimeNode(context)).subscribeClient();
  await insertIncident(context, TAICHUNG);
  await insertIncident(context, { lat: null, lon: null });
  await writeSectionSpeeds(context.database, { measuredAt: 1, speedsKmh: { a: 90 } });
  await updateAllIncidents({ flagCount: 2 });
  expect(await client.takeAllMessages()).toEqual([]);
});

test('sends an extent that crosses the box, with its paths as encoded polylines', async () => {
  const path = [
    [121.100001, 24.912345],
    [121.9, 25.1],
  ];
  const extent = { path, lengthM: 83_000, osmWayIds: [1] };
  const oppositePlacement = { lat: 25.1, lon: 121.9, heading: 250, osmWayId: 2, extent };
  const row = await insertIncident(context, {
    lat: 24.912345,
    lon: 121.100001,
    extent,
    oppositePlacement,
  });
  const { snapshot } = await (await startRealtimeNode(context)).subscribeClient();
  expect(snapshot.incidents.map(decodeIncident)).toEqual([toPublicIncident(row)]);
});

test('removes an incident that is geocoded again outside the box', async () => {
  const { id } = await insertIncident(context);
  const client = await (await startRealtimeNode(context)).subscribeClient();
  await updateAllIncidents(TAICHUNG);
  expect(await client.takeMessage('changes')).toMatchObject({ incidents: [], removedIds: [id] });
});

test('answers new boxes with the difference alone', async () => {
  const taipei = await insertIncident(context);
  const taichung = await insertIncident(context, TAICHUNG);
  const client = await (await startRealtimeNode(context)).subscribeClient();
  client.sendMessage({ type: 'set_boxes', boxes: [TAIPEI_BOX, TAICHUNG_BOX] });
  client.sendMessage({ type: 'set_boxes', boxes: [TAICHUNG_BOX] });
  expect(await client.takeAllMessages()).toMatchObject([
    { type: 'boxes_changed', incidents: [{ id: taichung.id }], removedIds: [] },
    { type: 'boxes_changed', incidents: [], removedIds: [taipei.id] },
  ]);
});

test('lists by id what a resuming client holds, unless it is ahead of the node', async () => {
  const outside = await insertIncident(context, TAICHUNG);
  const known = await insertIncident(context);
  const newer = await insertIncident(context);
  const node = await startRealtimeNode(context);
  const resumeAt = (version) =>
    node.subscribeClient({
      boxes: [TAIPEI_BOX, TAICHUNG_BOX],
      resume: { version, boxes: [TAIPEI_BOX] },
    });
  const { snapshot } = await resumeAt(known.version);
  expect(snapshot.unchangedIds).toEqual([known.id]);
  expect(listIds(snapshot).sort()).toEqual([outside.id, newer.id].sort());
  expect((await resumeAt(newer.version + 1)).snapshot.incidents).toHaveLength(3);
});

test('publishes text-only incidents, changed section speeds and the feed time', async () => {
  await writeSectionSpeeds(context.database, { measuredAt: 1, speedsKmh: { a: 90, b: 80, c: 70 } });
  const node = await startRealtimeNode(context);
  const client = await node.subscribeClient({ topics: ['text_only', 'section_speeds'] });
  expect(client.snapshot.sectionSpeeds.speedsKmh).toEqual({ a: 90, b: 80, c: 70 });

  const { id } = await insertIncident(context, { lat: null, lon: null });
  await writeSectionSpeeds(context.database, { measuredAt: 2, speedsKmh: { a: 90, b: 25 } });
  expect(listIds(await client.takeMessage('changes'))).toEqual([id]);
  expect(await client.takeMessage('section_speed_changes')).toEqual({
    type: 'section_speed_changes',
    measuredAt: 2,
    speedsKmh: { b: 25 },
    removedIds: ['c'],
  });

  await context.database
    .updateTable('feedState')
    .set({ updatedAt: new Date(5000) })
    .execute();
  expect(await client.takeAllMessages()).toMatchObject([{ status: { feedUpdatedAt: 5000 } }]);
});

test('expires an incident at the end of its lifetime', async () => {
  const expiring = await insertIncident(context, { expiresAt: new Date(context.clock.now() + 10) });
  const lasting = await insertIncident(context, { expiresAt: new Date(context.clock.now() + 11) });
  const node = await startRealtimeNode(context);
  const client = await node.subscribeClient();
  context.clock.advanceTime(10);
  expect(listIds((await node.subscribeClient()).snapshot)).toEqual([lasting.id]);
  await context.runJob('expire-incidents');
  expect(await client.takeAllMessages()).toMatchObject([{ removedIds: [expiring.id] }]);
});

test('reloads after the database is restored to an earlier version', async () => {
  const { id, version } = await insertIncident(context);
  const client = await (await startRealtimeNode(context)).subscribeClient();
  await context.pool.query(
    `DELETE FROM incidents; UPDATE incident_change_counter SET version = ${version - 1}`,
  );
  expect(await client.takeAllMessages()).toMatchObject([{ removedIds: [id] }]);
});

describe('the HTTP query', () => {
  test('returns the same snapshot', async () => {
    const { id, version } = await insertIncident(context);
    const taichung = await insertIncident(context, TAICHUNG);
    const { http } = await startRealtimeNode(context);
    const getSnapshot = async (query) =>
      snapshotSchema.parse((await http.inject(`/v1/incidents?${query}`)).json());
    expect(listIds(await getSnapshot('bbox=121.4,24.9,121.6,25.1'))).toEqual([id]);
    expect(
      await getSnapshot(`bbox=121.4,24.9,121.6,25.1;120,24,121,24.5&resumeVersion=${version}`),
    ).toMatchObject({ incidents: [{ id: taichung.id }], unchangedIds: [id] });
  });

  test('refuses a malformed, inverted or oversized box', async () => {
    const { http } = await startRealtimeNode(context);
    for (const bbox of ['121,25', '121,,122,25', '122,24,121,25', '100,0,140,40', '1.2.1,2,3,4']) {
      expect((await http.inject(`/v1/incidents?bbox=${bbox}`)).statusCode, bbox).toBe(400);
    }
  });
});
