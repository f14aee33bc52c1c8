import { HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';
import { expect, test, vi } from 'vitest';
import { countResults, runInParallel } from '../community/api-client.ts';
import { createTestCommunity } from '../community/test-community.ts';
import { createPhotoBase64 } from '../photos/test-images.ts';
import { insertIncident } from '../support/incident-rows.ts';

const community = await createTestCommunity();
const secondNode = await community.createNode();
const { clock, createUser, createPosition, signedOut } = community;

const countReports = (user) => community.countRows('incidents WHERE author_id = $1', user.id);

async function createUserOnBothNodes() {
  const user = await createUser();
  return [user, await secondNode.createUser({ email: user.email })];
}

test('publishes a report with its road, and keeps markup in the note as text', async () => {
  const user = await createUser();
  const note = '<img src=x onerror=alert(1)> \'; DROP TABLE users; -- "𠮷"';
  const response = await user.submitReport({ note: `  ${note}\n`, heading: 359.7, osmWayId: 7 });
  expect(response).toMatchObject({
    outcome: 'created',
    incident: {
      source: 'community',
      status: 'active',
      roadName: '中山路',
      county: '台北市',
      heading: 0,
      osmWayId: 7,
      text: note,
    },
  });
  expect(await signedOut.getIncident(response.reportId)).toEqual({
    statusCode: 200,
    incident: response.incident,
    photoPath: null,
    isOwn: false,
    hasPoster: true,
    ownVotes: [],
  });
  expect((await user.getIncident(response.reportId)).isOwn).toBe(true);
});

test.each([
  ['accident', 60],
  ['congestion', 30],
  ['speed_enforcement', 90],
  ['safety', 120],
  ['temporary', 120],
  ['roadworks', 720],
])('%s lasts %i minutes from its capture', async (kind, lifetimeMinutes) => {
  const user = await createUser();
  const lifetimeMs = lifetimeMinutes * MINUTE_MS;
  expect((await user.submitReport({ kind, ageMs: lifetimeMs - 1 })).incident).toMatchObject({
    status: 'active',
    createdAt: clock.now() - lifetimeMs + 1,
    expiresAt: clock.now() + 1,
  });
  expect((await user.submitReport({ kind, ageMs: lifetimeMs })).incident.status).toBe('expired');
});

test('a failed road lookup gives "Unknown road"', async () => {
  vi.spyOn(community.roadNamer, 'nameRoad').mockRejectedValueOnce(new Error('lookup failed'));
  const { incident } = await (await createUser()).submitReport({ lat: 25.5, lon: 121.5 });
  expect(incident).toMatchObject({
    roadName: 'Unknown road',
    lat: 25.5,
    lon: 121.5,
    heading: null,
  });
});

test('50 parallel submissions of one offline queue item make one incident with one photo', async () => {
  const clients = await createUserOnBothNodes();
  const photoBase64 = await createPhotoBase64();
  const report = { idempotencyKey: 'queue-item-1', ...createPosition(), photoBase64 };
  const responses = await runInParallel(50, (index) => clients[index % 2].submitReport(report));
  expect(responses[0]).toMatchObject({ outcome: 'created' });
  expect(responses).toEqual(Array(50).fill(responses[0]));
  expect(await countReports(clients[0])).toBe(1);
  expect(await community.listPhotoFiles()).toHaveLength(1);
});

test('an idempotency key belongs to one user', async () => {
  const reportIds = await runInParallel(2, async () =>
    (await createUser()).postReport({ idempotencyKey: 'shared-key' }),
  );
  expect(reportIds[0]).not.toBe(reportIds[1]);
});

test('30 parallel distinct reports by one user make 10', async () => {
  const clients = await createUserOnBothNodes();
  const responses = await runInParallel(30, (index) => clients[index % 2].submitReport());
  expect(countResults(responses)).toEqual({ ok: 10, report_limit_reached: 20 });
  expect(await countReports(clients[0])).toBe(10);
});

test('the limit is a rolling hour that a deletion does not reset and a repeat does not use', async () => {
  const user = await createUser();
  expect(await user.deleteIncident(await user.postReport())).toEqual({ statusCode: 200 });
  clock.advanceTime(20 * MINUTE_MS);
  const reportIds = await runInParallel(9, (index) =>
    user.postReport({ idempotencyKey: `queue-item-${index}` }),
  );
  expect(await user.submitReport()).toMatchObject({ statusCode: 429, retryAfterS: 40 * 60 });
  expect(await user.postReport({ idempotencyKey: 'queue-item-8' })).toBe(reportIds[8]);
  clock.advanceTime(40 * MINUTE_MS);
  await user.postReport();
  expect(await user.submitReport()).toMatchObject({ statusCode: 429, retryAfterS: 20 * 60 });
});

test.each([
  [{ lat: 91, lon: 121 }, 'position_outside_taiwan'],
  [{ lat: 0, lon: 0 }, 'position_outside_taiwan'],
  [{ lat: 121.5, lon: 25 }, 'position_outside_taiwan'],
  [{ lat: null, lon: 121 }, 'invalid_request'],
  [{ lat: '25', lon: 121 }, 'invalid_request'],
  [{ heading: -1 }, 'invalid_request'],
  [{ osmWayId: 1e30 }, 'invalid_request'],
  [{ kind: 'police' }, 'invalid_request'],
  [{ ageMs: -1 }, 'invalid_request'],
  [{ ageMs: 25 * HOUR_MS }, 'invalid_request'],
  [{ idempotencyKey: 'queue\0item' }, 'invalid_request'],
  [{ note: 'a\0b' }, 'invalid_characters'],
  [{ note: 'a\ud800b' }, 'invalid_characters'],
  [{ note: '塞'.repeat(141) }, 'note_too_long'],
  [{ note: '前面有酒測' }, 'checkpoint_not_allowed'],
  [{ note: '白痴駕駛' }, 'content_not_allowed'],
])('refuses %j with %s and stores nothing', async (fields, code) => {
  const user = await createUser();
  expect(await user.submitReport(fields)).toMatchObject({ code });
  expect(await countReports(user)).toBe(0);
});

test('ignores fields that only the server sets', async () => {
  const fields = { source: 'official', thankCount: 9, summary: { isClosure: true } };
  const { incident } = await (await createUser()).submitReport(fields);
  expect([incident.source, incident.thankCount, incident.summary]).toEqual(['community', 0, {}]);
});

test('the author edits the note and deletes the report', async () => {
  const user = await createUser();
  const id = await user.postReport({ note: '內側車道' });
  const note = '🚗'.repeat(140);
  expect((await user.editNote(id, { note })).incident.text).toBe(note);
  expect((await user.editNote(id, { note: '酒測' })).code).toBe('checkpoint_not_allowed');
  expect((await signedOut.getIncident(id)).incident.text).toBe(note);

  expect(countResults(await runInParallel(2, () => user.deleteIncident(id)))).toEqual({ ok: 2 });
  expect(await community.getIncidentRow(id)).toMatchObject({ status: 'removed', text: '' });
  expect((await signedOut.getIncident(id)).statusCode).toBe(404);
  expect((await user.editNote(id, { note })).statusCode).toBe(404);
  expect((await user.listOwnReports()).reports).toEqual([]);
});

test('own reports are paged newest first, with none lost among equal times', async () => {
  const user = await createUser();
  const rows = await runInParallel(60, () => insertIncident(community, { authorId: user.id }));
  clock.advanceTime(1);
  const newestId = await user.postReport();
  const firstPage = await user.listOwnReports();
  const secondPage = await user.listOwnReports({ cursor: firstPage.nextCursor });
  expect([...firstPage.reports, ...secondPage.reports].map(({ id }) => id)).toEqual([
    newestId,
    ...rows
      .map(({ id }) => id)
      .sort()
      .reverse(),
  ]);
  expect(secondPage.nextCursor).toBeNull();
});
