import { movePosition } from '@traffic/core/geo/geometry';
import { HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';
import { expect, test } from 'vitest';
import { findMergeTarget } from '../../src/reports/merge-rule.ts';
import { runInParallel } from '../community/api-client.ts';
import { createTestCommunity } from '../community/test-community.ts';
import { createPhotoBase64 } from '../photos/test-images.ts';
import { insertIncident } from '../support/incident-rows.ts';

const community = await createTestCommunity();
const { clock, createUser, createPosition, getIncidentRow, signedOut } = community;

const ORIGIN = { lat: 25, lon: 121.5 };
const STREET = { roadName: '中山路', direction: null };
const UNNAMED = { roadName: 'Unknown road', direction: null };
const SOUTHBOUND = { heading: 180, osmWayId: 2, direction: 'south' };

test.each([
  ['199 m away on the next way', true, { ...movePosition(ORIGIN, 199, 90), osmWayId: 2 }, {}],
  ['201 m away', false, movePosition(ORIGIN, 201, 90), {}],
  ['10 minutes later', true, { createdAt: new Date(10 * MINUTE_MS) }, {}],
  ['over 10 minutes later', false, { createdAt: new Date(10 * MINUTE_MS + 1) }, {}],
  ['over 10 minutes earlier', false, { createdAt: new Date(-10 * MINUTE_MS - 1) }, {}],
  ['on the opposite carriageway', false, SOUTHBOUND, {}],
  ['on the other leg of a hairpin', false, { direction: 'south' }, {}],
  ['on the street below a viaduct', false, { ...STREET, osmWayId: 2 }, {}],
  ['on the other side of a two-way street', false, { ...STREET, heading: 180 }, STREET],
  ['with a heading across north', true, { ...STREET, heading: 340 }, STREET],
  ['with no heading on the same way', true, { heading: null, direction: null }, {}],
  ['with no heading on another way', false, { heading: null, direction: null, osmWayId: 2 }, {}],
  ['with no heading on the next way of the carriageway', true, { heading: null, osmWayId: 2 }, {}],
  [
    'on the other way of a divided street, when neither has a heading',
    false,
    { ...STREET, heading: null, osmWayId: 2 },
    { ...STREET, heading: null },
  ],
  ['on the same way under another name', true, { roadName: '中山高' }, {}],
  ['on another unnamed way', false, { ...UNNAMED, osmWayId: 2 }, UNNAMED],
  ['off the road network', true, { ...UNNAMED, osmWayId: null }, { ...UNNAMED, osmWayId: null }],
  [
    'on the second carriageway of an incident that applies to both',
    true,
    SOUTHBOUND,
    { direction: 'both', oppositePlacement: { ...ORIGIN, ...SOUTHBOUND } },
  ],
])('a report %s merges: %s', (_title, expected, reportFields, incidentFields) => {
  const road = { heading: 0, osmWayId: 1, roadName: '國道1號', direction: 'north' };
  const common = { ...ORIGIN, ...road, createdAt: new Date(0) };
  const incident = { ...common, ...incidentFields };
  expect(findMergeTarget({ ...common, ...reportFields }, [incident]) === incident).toBe(expected);
});

/** Posts one event as `count` users, a second apart. */
async function postSameEvent(count: number, fields = {}) {
  const position = createPosition();
  const posts = [];
  for (let index = 0; index < count; index++) {
    const user = await createUser();
    const report = { ...position, idempotencyKey: 'queue-item', note: `note ${index}`, ...fields };
    posts.push({ user, position, report, ...(await user.submitReport(report)) });
    clock.advanceTime(1000);
  }
  return posts;
}

test('simultaneous reports of one event on two nodes merge, and count as thanks', async () => {
  const nodes = [community, await community.createNode()];
  const position = createPosition();
  const users = await runInParallel(4, (index) => nodes[index % 2].createUser());
  const responses = await Promise.all(users.map((user) => user.submitReport(position)));
  expect(responses.map(({ outcome }) => outcome).sort()).toEqual([
    'created',
    'merged',
    'merged',
    'merged',
  ]);
  const { id } = responses[0].incident;
  expect(responses.map(({ incident }) => incident.id)).toEqual(Array(4).fill(id));
  expect((await signedOut.getIncident(id)).incident).toMatchObject({
    thankCount: 3,
    expiresAt: clock.now() + 105 * MINUTE_MS,
  });
});

test('an own duplicate returns the first report, adds no thank, and fills in what it lacked', async () => {
  const posts = await postSameEvent(2, { note: '' });
  for (const { user, position, reportId } of posts) {
    const additions = { note: '外側車道', photoBase64: await createPhotoBase64() };
    expect(await user.submitReport({ ...position, ...additions })).toMatchObject({
      outcome: 'duplicate',
      reportId,
      incident: { id: posts[0].reportId, thankCount: 1 },
    });
    expect(await getIncidentRow(reportId)).toMatchObject({
      text: '外側車道',
      photoId: expect.any(String),
    });
  }
});

test('a report merges into an official incident of its kind only', async () => {
  const position = createPosition();
  const { id } = await insertIncident(community, { ...position, source: 'official' });
  const user = await createUser();
  expect((await user.submitReport({ ...position, kind: 'safety' })).outcome).toBe('created');
  expect(await user.submitReport(position)).toMatchObject({ outcome: 'merged', incident: { id } });
});

test.each([
  ['blocked', (id, user) => user.block(id)],
  ['hidden', (id) => community.castVotes(id, 'flag', 5)],
  ['cleared', (id) => community.castVotes(id, 'cleared', 3)],
])('a report does not merge into a %s incident', async (_title, makeInvisible) => {
  const [{ reportId, position }] = await postSameEvent(1);
  const user = await createUser();
  await makeInvisible(reportId, user);
  expect((await user.submitReport(position)).outcome).toBe('created');
});

test('a merged report is private until it replaces the deleted incident', async () => {
  const [first, second, third, fourth] = await postSameEvent(4);
  expect((await signedOut.getIncident(third.reportId)).statusCode).toBe(404);
  expect((await third.user.listOwnReports()).reports).toMatchObject([{ status: 'merged' }]);

  await second.user.deleteIncident(second.reportId);
  await first.user.deleteIncident(first.reportId);
  expect(await fourth.user.getIncident(third.reportId)).toMatchObject({
    incident: { status: 'active', text: 'note 2', thankCount: 1 },
    ownVotes: ['thank'],
  });
  await third.user.deleteIncident(third.reportId);
  expect(await getIncidentRow(fourth.reportId)).toMatchObject({ status: 'active', thankCount: 0 });
});

test.each([
  ['expired', () => clock.advanceTime(HOUR_MS)],
  ['been cleared', (id) => community.castVotes(id, 'cleared', 3)],
])('a merged report does not replace an incident once it has %s', async (_title, endEvent) => {
  const [first, second] = await postSameEvent(2);
  await endEvent(first.reportId);
  expect(await first.user.deleteIncident(first.reportId)).toEqual({ statusCode: 200 });
  expect((await getIncidentRow(second.reportId)).status).toBe('merged');
});

test('repeating a merged submission does not reveal an incident that was hidden since', async () => {
  const [first, second] = await postSameEvent(2);
  await community.castVotes(first.reportId, 'flag', 5);
  expect(await second.user.submitReport(second.report)).toMatchObject({
    outcome: 'merged',
    incident: { id: second.reportId, text: 'note 1' },
  });
});
