import { expect, test } from 'vitest';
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
