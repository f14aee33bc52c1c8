import { HOUR_MS } from '@traffic/core/time/clock';
import { expect, test, vi } from 'vitest';
import { runIncidentTransaction } from '../../src/incidents/incident-transaction.ts';
import { createPhotoBase64 } from '../photos/test-images.ts';
import { countResults, runInParallel } from './api-client.ts';
import { createTestCommunity } from './test-community.ts';

const community = await createTestCommunity();
const photoBase64 = await createPhotoBase64();

function createFaultyNode(call, overrides = {}) {
  return community.createNode({
    mailer: { sendSignInCode: call },
    photoStore: { putPhoto: call, getPhoto: call, deletePhoto: call },
    ...overrides,
  });
}

test('requests that hang on the mailer or the photo store block no other request', async () => {
  const outage = Promise.withResolvers();
  const hang = vi.fn(() => outage.promise);
  const node = await createFaultyNode(hang);
  const user = await node.createUser();
  const requestCount = community.pool.options.max + 1;
  const hangingRequests = Promise.all([
    runInParallel(requestCount, () => user.submitReport({ photoBase64 })),
    runInParallel(requestCount, (index) =>
      user.requestEmailCode({ email: `driver${index}@example.com`, language: 'en' }),
    ),
  ]);
  await vi.waitFor(() => expect(hang).toHaveBeenCalledTimes(2 * requestCount), 30_000);

  await node.castVotes(await user.postReport(), 'thank', 1);

  outage.reject(new Error('connection reset'));
  expect(countResults((await hangingRequests).flat())).toEqual({
    service_unavailable: requestCount,
    email_delivery_failed: requestCount,
  });
});

test('a hanging photo store times out with 503, and the retry posts the report once', async () => {
  const hangForever = vi.fn(() => new Promise(() => {}));
  const node = await createFaultyNode(hangForever, { dependencyTimeoutMs: 1 });
  const user = await node.createUser();
  const report = { idempotencyKey: 'queue-item', photoBase64 };
  expect((await user.submitReport(report)).statusCode).toBe(503);
  expect(hangForever.mock.lastCall.at(-1).aborted).toBe(true);
  expect(await node.metrics.metrics()).toContain('failures_total{dependency="photo_store"} 1');

  const retryingUser = await community.createUser({ email: user.email });
  await retryingUser.postReport(report);
  expect((await user.listOwnReports()).reports).toMatchObject([{ photoId: expect.any(String) }]);
});

test('account deletion succeeds while the photo store is down, and a job deletes the files', async () => {
  const filesBefore = await community.listPhotoFiles();
  const user = await community.createUser();
  const { photoPath } = await user.getIncident(await user.postReport({ photoBase64 }));
  const node = await createFaultyNode(() => Promise.reject(new Error('disk failure')));

  expect(await (await node.createUser({ email: user.email })).deleteAccount()).toEqual({
    statusCode: 200,
  });
  expect((await community.http.inject(photoPath)).statusCode).toBe(404);
  expect(await community.listPhotoFiles()).toHaveLength(filesBefore.length + 1);
  community.clock.advanceTime(HOUR_MS + 1);
  await community.runJob('delete-detached-photos');
  expect(await community.listPhotoFiles()).toEqual(filesBefore);
  expect(await community.countRows('photos')).toBe(filesBefore.length);
});

test('a repeated vote and a report over the limit do not wait for the incident lock', async () => {
  const reportId = await (await community.createUser()).postReport();
  const [user] = await community.castVotes(reportId, 'thank', 1);
  await runInParallel(10, () => user.postReport());
  await runIncidentTransaction(community.database, async () => {
    expect((await user.vote(reportId, { type: 'thank' })).ownVotes).toEqual(['thank']);
    expect((await user.submitReport()).code).toBe('report_limit_reached');
  });
});
