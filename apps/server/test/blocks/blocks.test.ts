import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@traffic/core/time/clock';
import { describe, expect, test } from 'vitest';
import { createTestCommunity } from '../community/test-community.ts';
import { insertIncident } from '../support/incident-rows.ts';

const community = await createTestCommunity();
const { clock, createUser, viewerDirectory } = community;

test("a block hides all of a poster's reports, names no user, and only its owner can end it", async () => {
  const [poster, blocker] = [await createUser(), await createUser()];
  const blockedId = await poster.postReport({ kind: 'roadworks', ageMs: 5000 });
  const otherId = await poster.postReport();

  const { id } = await blocker.block(blockedId);
  expect((await blocker.block(blockedId)).id).toBe(id);
  await poster.unblock(id);
  expect((await blocker.listBlocks()).blocks).toEqual([
    { id, reportKind: 'roadworks', reportCreatedAt: clock.now() - 5000, createdAt: clock.now() },
  ]);
  expect((await blocker.getIncident(otherId)).statusCode).toBe(404);
  expect((await community.signedOut.getIncident(otherId)).statusCode).toBe(200);
  expect((await viewerDirectory.findViewerByToken(blocker.token)).blockedUserIds).toEqual([
    poster.id,
  ]);

  await blocker.unblock(id);
  expect((await blocker.getIncident(otherId)).statusCode).toBe(200);
  expect((await blocker.listBlocks()).blocks).toEqual([]);
});

test('an official incident has no poster to block', async () => {
  const { id } = await insertIncident(community, { source: 'official' });
  expect((await (await createUser()).block(id)).code).toBe('no_poster');
});

test('a user blocks 10 times a day, even when unblocking each time', async () => {
  const reportId = await (await createUser()).postReport();
  const blocker = await createUser();
  for (let count = 0; count < 10; count++) {
    expect(await blocker.unblock((await blocker.block(reportId)).id)).toEqual({ statusCode: 200 });
  }
  expect(await blocker.block(reportId)).toMatchObject({
    code: 'block_limit_reached',
    retryAfterS: 86_400,
  });
});

describe('a block against a deleted account', () => {
  const createIdentity = () => ({
    email: `${randomUUID()}@example.com`,
    appleSubject: randomUUID(),
  });
  const listBlockIds = async (blocker) => (await blocker.listBlocks()).blocks.map(({ id }) => id);
  const getReportStatusCode = async (viewer, poster) =>
    (await viewer.getIncident(await poster.postReport())).statusCode;

  /** Returns the id of the block. */
  async function blockAndDelete(blocker, poster) {
    const { id } = await blocker.block(await poster.postReport());
    expect(await poster.deleteAccount()).toEqual({ statusCode: 200 });
    return id;
  }

  /** Returns `user` signed in again, because an idle authentication session expires too. */
  async function runRetentionAfter(delayMs, user) {
    clock.advanceTime(delayMs);
    await community.runJob('delete-expired-rows');
    return createUser({ email: user.email });
  }

  test('applies to each account of its identity that follows a deletion within 90 days', async () => {
    let [blocker, poster] = [await createUser(), await createUser()];
    const blockId = await blockAndDelete(blocker, poster);
    for (let accountCount = 0; accountCount < 2; accountCount++) {
      blocker = await runRetentionAfter(90 * DAY_MS - 1, blocker);
      poster = await createUser({ email: poster.email });
      expect(await getReportStatusCode(blocker, poster)).toBe(404);
      expect(await listBlockIds(blocker)).toEqual([blockId]);
      await poster.deleteAccount();
    }
  });

  test('ends after 90 days without a new account, and lasts with one', async () => {
    const [blocker, latePoster, timelyPoster] = [
      await createUser(),
      await createUser(),
      await createUser(),
    ];
    await blockAndDelete(blocker, latePoster);
    const blockId = await blockAndDelete(blocker, timelyPoster);
    await createUser({ email: timelyPoster.email });
    clock.advanceTime(90 * DAY_MS);
    const lateAccount = await createUser({ email: latePoster.email });
    const viewer = await runRetentionAfter(0, blocker);
    expect(await listBlockIds(viewer)).toEqual([blockId]);
    expect(await getReportStatusCode(viewer, lateAccount)).toBe(200);
    expect(await getReportStatusCode(viewer, await createUser({ email: timelyPoster.email }))).toBe(
      404,
    );
  });

  test('covers separate accounts of its address and its Apple identity, until one unblock', async () => {
    const [blocker, { email, appleSubject }] = [await createUser(), createIdentity()];
    const blockId = await blockAndDelete(blocker, await createUser({ email, appleSubject }));
    const posters = [await createUser({ email: null, appleSubject }), await createUser({ email })];
    const getStatusCodes = () =>
      Promise.all(posters.map((poster) => getReportStatusCode(blocker, poster)));
    expect(await getStatusCodes()).toEqual([404, 404]);
    await blocker.unblock(blockId);
    expect(await getStatusCodes()).toEqual([200, 200]);
    expect(await listBlockIds(blocker)).toEqual([]);
  });

  test('applies to an account that joins two deleted identities', async () => {
    const [blockers, { email, appleSubject }] = [
      [await createUser(), await createUser()],
      createIdentity(),
    ];
    await blockAndDelete(blockers[0], await createUser({ email }));
    await blockAndDelete(blockers[1], await createUser({ email: null, appleSubject }));
    const poster = await createUser({ email, appleSubject });
    for (const blocker of blockers) expect(await getReportStatusCode(blocker, poster)).toBe(404);
  });
});
