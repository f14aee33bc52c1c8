import { HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';
import { execaNode } from 'execa';
import { expect, test } from 'vitest';
import { runInParallel } from '../community/api-client.ts';
import { createTestCommunity } from '../community/test-community.ts';
import { insertIncident } from '../support/incident-rows.ts';

const community = await createTestCommunity();
const { clock, createUser, castVotes, getIncidentRow } = community;
const moderator = await community.createModerator();
const FLAG = { type: 'flag', reason: 'offensive' };

async function postHiddenReport() {
  const author = await createUser();
  const id = await author.postReport();
  return { author, id, flaggers: await castVotes(id, 'flag', 5) };
}

async function findHiddenReport(id) {
  const { reviews } = await moderator.listHiddenReports();
  return reviews.find(({ incident }) => incident.id === id);
}

async function listAuditEntries(id) {
  const { entries } = await moderator.listAuditEntries();
  return entries.filter(({ targetId }) => targetId === id);
}

test('lists a hidden report with its position, poster and flag reasons, but no address', async () => {
  const { author, id } = await postHiddenReport();
  const review = await findHiddenReport(id);
  expect(review).toMatchObject({
    incident: { status: 'hidden', lon: 121 },
    poster: { id: author.id, displayName: author.displayName },
    flags: Array(5).fill({ reason: 'false', voter: { isSuspended: false } }),
  });
  expect(JSON.stringify(review)).not.toContain('@');
});

test('the same five flags do not hide a restored report again, but five new ones do', async () => {
  const { author, id, flaggers } = await postHiddenReport();
  expect((await author.editNote(id, { note: 'harmless' })).code).toBe('report_under_review');
  await runInParallel(2, () => moderator.restoreIncident(id));
  for (const flagger of flaggers) await flagger.vote(id, FLAG);
  await castVotes(id, 'flag', 4);
  await moderator.suspendUser(flaggers[0].id);
  expect(await getIncidentRow(id)).toMatchObject({ status: 'active', flagCount: 4 });
  await castVotes(id, 'flag', 1);
  expect((await findHiddenReport(id)).flags).toHaveLength(5);
  expect(await listAuditEntries(id)).toMatchObject([
    { action: 'restore_incident', moderatorId: moderator.id },
  ]);
});

test('a report restored after its lifetime is expired', async () => {
  const { id } = await postHiddenReport();
  clock.advanceTime(HOUR_MS);
  await moderator.restoreIncident(id);
  expect((await getIncidentRow(id)).status).toBe('expired');
});

test('a removal is final, even when a flagger is suspended later', async () => {
  const { id, flaggers } = await postHiddenReport();
  await moderator.removeIncident(id);
  expect(await moderator.suspendUser(flaggers[0].id)).toEqual({ statusCode: 200 });
  expect((await moderator.restoreIncident(id)).statusCode).toBe(404);
  expect((await getIncidentRow(id)).status).toBe('removed');
  expect(await listAuditEntries(id)).toMatchObject([{ action: 'remove_incident' }]);
});

test('suspension reverses thanks, cleared votes and flags', async () => {
  const [author, abuser] = [await createUser(), await createUser()];
  const [thankedId, clearedId, hiddenId] = await runInParallel(3, () => author.postReport());
  for (const id of [thankedId, clearedId, hiddenId]) {
    for (const vote of [{ type: 'thank' }, { type: 'cleared' }, FLAG]) await abuser.vote(id, vote);
  }
  await castVotes(thankedId, 'thank', 1);
  await castVotes(clearedId, 'cleared', 2);
  await castVotes(hiddenId, 'flag', 4);
  expect((await moderator.getIncidentReview(clearedId)).clearedVoters[0].id).toBe(abuser.id);

  await runInParallel(2, () => moderator.suspendUser(abuser.id));
  const states = (await Promise.all([thankedId, clearedId, hiddenId].map(getIncidentRow))).map(
    (row) => [
      row.status,
      [row.thankCount, row.clearedVoteCount, row.flagCount],
      (row.expiresAt - row.createdAt) / MINUTE_MS,
    ],
  );
  expect(states).toEqual([
    ['active', [1, 0, 0], 75],
    ['active', [0, 2, 0], 60],
    ['active', [0, 0, 4], 60],
  ]);
  expect((await author.getProfile()).thankCount).toBe(1);
});

test('suspension neither shortens nor reopens what the feed decided', async () => {
  const abuser = await createUser();
  const expiresAt = new Date(clock.now() + 12 * HOUR_MS);
  const { id } = await insertIncident(community, { source: 'official', expiresAt });
  for (const type of ['thank', 'cleared']) await abuser.vote(id, { type });
  await community.pool.query(`UPDATE incidents SET status = 'cleared' WHERE id = $1`, [id]);
  await moderator.suspendUser(abuser.id);
  expect(await getIncidentRow(id)).toMatchObject({ status: 'cleared', expiresAt, thankCount: 0 });
});

test("suspension removes the account's reports, and another driver's merged report takes over", async () => {
  const [abuser, witness] = [await createUser(), await createUser()];
  const position = community.createPosition();
  const abuserReportId = await abuser.postReport(position);
  const witnessReportId = await witness.postReport(position);
  const clearedReportId = await abuser.postReport();
  const [clearingVoter] = await castVotes(clearedReportId, 'cleared', 3);
  await moderator.suspendUser(abuser.id);
  await moderator.suspendUser(clearingVoter.id);
  const rows = await Promise.all(
    [abuserReportId, clearedReportId, witnessReportId].map(getIncidentRow),
  );
  expect(rows.map(({ status }) => status)).toEqual(['removed', 'removed', 'active']);
});

test('no vote that was in flight outlives a suspension', async () => {
  const abuser = await createUser();
  const incidents = await runInParallel(10, () => insertIncident(community));
  await Promise.all([
    moderator.suspendUser(abuser.id),
    ...incidents.map(({ id }) => abuser.vote(id, FLAG)),
  ]);
  expect(await community.countRows('votes WHERE user_id = $1', abuser.id)).toBe(0);
});

test('a reinstated account can report again, and a moderator cannot be suspended', async () => {
  const user = await createUser();
  await moderator.suspendUser(user.id);
  expect((await user.getProfile()).isSuspended).toBe(true);
  expect((await moderator.listSuspendedUsers()).users.map(({ id }) => id)).toContain(user.id);
  clock.advanceTime(1);
  await moderator.reinstateUser(user.id);
  await user.postReport();
  expect(await listAuditEntries(user.id)).toMatchObject([
    { action: 'reinstate_user' },
    { action: 'suspend_user' },
  ]);
  expect((await moderator.suspendUser(moderator.id)).code).toBe('forbidden');
});

test('the user:role command grants and revokes the role, with audit entries', async () => {
  const runCommand = (...commandArguments) =>
    execaNode(new URL('../../src/commands/set-user-role.ts', import.meta.url), commandArguments, {
      env: { DATABASE_URL: community.databaseUrl },
      reject: false,
    });
  const user = await createUser();
  await runCommand(user.email.toUpperCase(), 'moderator');
  expect((await user.listHiddenReports()).statusCode).toBe(200);
  await runCommand(user.email, 'driver');
  expect((await user.listHiddenReports()).statusCode).toBe(403);
  expect(await listAuditEntries(user.id)).toMatchObject([
    { action: 'revoke_moderator', moderatorId: null },
    { action: 'grant_moderator', moderatorId: null },
  ]);
  expect(await runCommand('nobody@example.com', 'moderator')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('No account has the address nobody@example.com'),
  });
});
