/** Votes and suspensions on incidents that the real feed jobs maintain. */
import { expect, test } from 'vitest';
import { registerCommunity } from '../../src/community/register-community.ts';
import { createCommunityFixtures, createTestAdapters } from '../community/test-community.ts';
import { buildItem } from '../feed/police-records.ts';
import { createPollHarness, toDate } from '../feed/poll-harness.ts';

const harness = await createPollHarness();
const adapters = await createTestAdapters();
registerCommunity(harness, adapters);
const { castVotes, createModerator, getIncidentRow } = createCommunityFixtures(harness, adapters);

/** Polls one record that was edited at `time`, and returns the id of its incident. */
async function pollRecord(time, text, overrides = {}) {
  harness.setTime(time);
  const times = { happentime: '08:00:00.0000000', modDttm: `2026-03-02 ${time}:00.0` };
  await harness.pollItems(buildItem(`南下在30公里${text}`, { ...times, ...overrides }));
  return (await harness.listIncidents())[0].id;
}

async function suspendUser({ id }) {
  expect(await (await createModerator()).suspendUser(id)).toEqual({ statusCode: 200 });
}

test('drivers can clear an incident again after an edit has reopened it', async () => {
  const id = await pollRecord('08:00', ' 2自小事故');
  const voters = await castVotes(id, 'cleared', 3);
  await pollRecord('08:20', ' 3自小事故 拖吊中');
  expect(await getIncidentRow(id)).toMatchObject({ status: 'active', clearedVoteCount: 0 });
  for (const voter of voters) await voter.vote(id, { type: 'cleared' });
  expect((await getIncidentRow(id)).status).toBe('cleared');
});

test('a suspension reverses the extension of an edited incident', async () => {
  const id = await pollRecord('08:10', ' 2自小事故');
  const [voter] = await castVotes(id, 'thank', 2);
  expect((await getIncidentRow(id)).expiresAt).toEqual(toDate('09:40'));
  await suspendUser(voter);
  expect((await getIncidentRow(id)).expiresAt).toEqual(toDate('09:25'));
});

test("a suspension does not shorten the feed's lifetime", async () => {
  const id = await pollRecord('08:00', ' 聯結車翻覆');
  await suspendUser((await castVotes(id, 'thank', 4))[0]);
  expect((await getIncidentRow(id)).expiresAt).toEqual(toDate('10:00'));
});

test('a suspension does not clear an incident whose votes were cast during a closure', async () => {
  const id = await pollRecord('08:00', ' 3車事故 全線封閉');
  const [voter] = await castVotes(id, 'cleared', 4);
  await pollRecord('08:20', ' 內側 3車事故');
  await suspendUser(voter);
  expect(await getIncidentRow(id)).toMatchObject({ status: 'active', clearedVoteCount: 3 });
});

test('a suspension between two periods of a schedule restores the later periods', async () => {
  const text = '到32公里之間外側施工，每日9時至17時，至115/6/30止';
  const id = await pollRecord('09:00', text, { roadtype: '道路施工' });
  const [voter] = await castVotes(id, 'cleared', 3);
  await harness.runMinuteJobs('20:00');
  await suspendUser(voter);
  expect((await getIncidentRow(id)).status).toBe('expired');
  await harness.runMinuteJobs('09:00', '03');
  expect((await getIncidentRow(id)).status).toBe('active');
});
