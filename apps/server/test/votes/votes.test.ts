import { HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';
import { expect, test } from 'vitest';
import { countResults, runInParallel } from '../community/api-client.ts';
import { createTestCommunity } from '../community/test-community.ts';
import { insertIncident } from '../support/incident-rows.ts';

const community = await createTestCommunity();
const { clock, createUser, castVotes, getIncidentRow, signedOut } = community;
const THANK = { type: 'thank' };
const FLAG = { type: 'flag', reason: 'duplicate' };

async function postReport(fields = {}) {
  const author = await createUser();
  return { author, id: await author.postReport(fields) };
}

test('each thank adds 15 minutes, up to twice the lifetime', async () => {
  const { author, id } = await postReport({ kind: 'congestion' });
  const lifetimesMinutes = [];
  for (let count = 0; count < 3; count++) {
    const { incident } = await (await createUser()).vote(id, THANK);
    lifetimesMinutes.push((incident.expiresAt - incident.createdAt) / MINUTE_MS);
  }
  expect(lifetimesMinutes).toEqual([45, 60, 60]);
  expect((await author.getProfile()).thankCount).toBe(3);
});

test('a user has one vote of each type, which the detail shows to that user alone', async () => {
  const { author, id } = await postReport();
  const voter = await createUser();
  for (const vote of [THANK, FLAG, THANK, FLAG]) await voter.vote(id, vote);
  expect((await voter.getIncident(id)).ownVotes).toEqual(['flag', 'thank']);
  expect((await author.getIncident(id)).ownVotes).toEqual([]);
  expect(await getIncidentRow(id)).toMatchObject({ thankCount: 1, flagCount: 1 });
  expect((await voter.vote(id, { type: 'flag' })).code).toBe('invalid_request');
});

test.each([
  ['cleared', 3, 'cleared', 'incident_not_active'],
  ['flag', 5, 'hidden', 'not_found'],
])('%s vote number %i sets the status to %s', async (type, threshold, status, laterVoteCode) => {
  const { id } = await postReport();
  await castVotes(id, type, threshold - 1);
  expect((await getIncidentRow(id)).status).toBe('active');
  await castVotes(id, type, 1);
  expect((await getIncidentRow(id)).status).toBe(status);
  expect((await (await createUser()).vote(id, THANK)).code).toBe(laterVoteCode);
});

test('a thank does not revive an incident that the expiry job has not reached yet', async () => {
  const { id } = await postReport();
  clock.advanceTime(HOUR_MS);
  expect((await (await createUser()).vote(id, THANK)).code).toBe('incident_not_active');
});

test.each([{ isClosure: true }, { subject: 'wrong_way_vehicle' }])(
  'votes never remove an official incident with %j',
  async (summary) => {
    const { id } = await insertIncident(community, { source: 'official', summary });
    await Promise.all([castVotes(id, 'cleared', 4), castVotes(id, 'flag', 5)]);
    const { incident, hasPoster } = await signedOut.getIncident(id);
    expect([incident.status, incident.clearedVoteCount, hasPoster]).toEqual(['active', 4, false]);
  },
);

test('under parallel votes on two nodes, counters equal their rows and the lifetime cap holds', async () => {
  const nodes = [community, await community.createNode()];
  const { author, id } = await postReport();
  const voters = await runInParallel(12, (index) => nodes[index % 2].createUser());
  const voteTwice = (vote) =>
    Promise.all([...voters, ...voters].map((voter) => voter.vote(id, vote)));

  expect(countResults(await voteTwice(THANK))).toEqual({ ok: 24 });
  expect(countResults(await voteTwice({ type: 'cleared' }))).toEqual({
    ok: 6,
    incident_not_active: 18,
  });
  expect(await getIncidentRow(id)).toMatchObject({
    status: 'cleared',
    thankCount: 12,
    clearedVoteCount: 3,
    expiresAt: new Date(clock.now() + 2 * HOUR_MS),
  });
  const votes = 'votes WHERE incident_id = $1 AND type = $2';
  expect(await community.countRows(votes, id, 'thank')).toBe(12);
  expect(await community.countRows(votes, id, 'cleared')).toBe(3);
  expect((await author.getProfile()).thankCount).toBe(12);
});

test('a user casts 30 cleared votes and flags an hour, and can still thank', async () => {
  const voter = await createUser();
  const incidents = await runInParallel(32, () => insertIncident(community));
  const responses = await Promise.all(
    incidents.map(({ id }, index) => voter.vote(id, index % 2 ? FLAG : { type: 'cleared' })),
  );
  expect(countResults(responses)).toEqual({ ok: 30, vote_limit_reached: 2 });
  expect((await voter.vote(incidents[0].id, THANK)).statusCode).toBe(200);
});
