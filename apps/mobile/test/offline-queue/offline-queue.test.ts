import { ApiError } from '@traffic/core/api/errors';
import { reportEndpoints } from '@traffic/core/api/reports';
import { DAY_MS, MINUTE_MS } from '@traffic/core/time/clock';
import { screen } from '@testing-library/react-native';
import { PendingWritesBar } from '../../src/features/offline-queue/pending-writes-bar';
import {
  advanceTime,
  createCommunityApplication,
  pressButton,
  renderCommunityScreens,
} from '../community/community-application';
import { acceptReports, createReportOperation, REPORT_DETAIL } from '../community/report-fixtures';
import { createTestApplication } from '../support/test-application';

const operation = createReportOperation();

async function launchOfflineQueue() {
  const context = await createCommunityApplication();
  return { ...context, offlineQueue: context.application.community.offlineQueue };
}

test('retries after 5 s, 30 s and every 2 min, and at once on reconnection', async () => {
  const { offlineQueue, adapters, server } = await launchOfflineQueue();
  const post = server.refuseEndpoint(reportEndpoints.createIncident, 'service_unavailable');
  await offlineQueue.enqueueWrite({ operation });
  await advanceTime(280_000);
  adapters.network.setOnline(false);
  adapters.network.setOnline(true);
  await advanceTime();

  const agesS = post.mock.calls.map(
    ([request]) => (request.body as { ageMs: number }).ageMs / 1000,
  );
  expect(agesS).toEqual([0, 5, 35, 155, 275, 280]);
});

test('times a request out and retries on location fixes while timers are paused', async () => {
  const { application, adapters, server } = await launchOfflineQueue();
  application.dispose();
  const post = acceptReports(server);
  let isStalled = true;
  const fetch: typeof server.fetch = (url, init) =>
    isStalled
      ? new Promise((_, reject) => init?.signal?.addEventListener('abort', reject))
      : server.fetch(url, init);
  const { community } = (await createTestApplication({ ...adapters, fetch })).application;
  await community.offlineQueue.enqueueWrite({ operation });
  await advanceTime(0);
  isStalled = false;

  for (const elapsedMs of [15_000, 5000]) {
    expect(post).not.toHaveBeenCalled();
    jest.setSystemTime(Date.now() + elapsedMs);
    adapters.location.emitFix({ ...operation, timeMs: Date.now(), speedMps: 0, accuracyM: 5 });
    await advanceTime(0);
  }
  expect(post).toHaveBeenCalledTimes(1);
});

test.each(['content_not_allowed', 'internal_error'] as const)(
  'a write that fails with %s does not block later writes',
  async (code) => {
    const { offlineQueue, server } = await launchOfflineQueue();
    const post = acceptReports(server).mockRejectedValueOnce(new ApiError(code, '') as never);
    await offlineQueue.enqueueWrite({ operation: createReportOperation('first') });
    await offlineQueue.enqueueWrite({ operation: createReportOperation('second') });
    await advanceTime();
    expect(post.mock.calls.map(([{ body }]) => body.note)).toEqual(['first', 'second']);
  },
);

test('sends only the last of several offline changes to one report', async () => {
  const { offlineQueue, server } = await launchOfflineQueue();
  const edit = server.handleEndpoint(reportEndpoints.editNote, () => REPORT_DETAIL);
  const deletion = server.handleEndpoint(reportEndpoints.deleteIncident);
  server.isReachable = false;
  for (const change of [
    { type: 'edit', incidentId: 'edited', note: 'old' },
    { type: 'edit', incidentId: 'deleted', note: 'unused' },
    { type: 'edit', incidentId: 'edited', note: 'new' },
    { type: 'delete', incidentId: 'deleted' },
  ] as const) {
    await offlineQueue.enqueueWrite({ operation: { ...change, kind: 'accident' } });
    await advanceTime();
  }
  server.isReachable = true;
  await advanceTime(6000);

  expect(edit.mock.calls).toMatchObject([[{ id: 'edited', body: { note: 'new' } }]]);
  expect(deletion.mock.calls).toMatchObject([[{ id: 'deleted' }]]);
});

test('drops a write after 24 h, with a notice that survives a restart', async () => {
  const { application, offlineQueue, adapters } = await launchOfflineQueue();
  await offlineQueue.enqueueWrite({ operation, photoUri: 'file:///photo.jpg' });
  await advanceTime();
  jest.setSystemTime(Date.now() + DAY_MS - MINUTE_MS);
  await advanceTime(1000);
  expect(offlineQueue.store.getState().writes).toHaveLength(1);
  await advanceTime(MINUTE_MS);
  expect(adapters.photoFiles.contents.size).toBe(0);

  application.dispose();
  const relaunched = await createTestApplication(adapters);
  await renderCommunityScreens(relaunched.application, { index: PendingWritesBar });
  expect(screen.getByTestId('failed-write')).toHaveTextContent(
    'Congestion report not sent. There was no connection for 24 hours.',
  );
  await pressButton('Dismiss');
  expect(screen.queryByTestId('failed-write')).toBeNull();
});

test('keeps a write whose token was revoked, and asks for a sign-in', async () => {
  const { application, offlineQueue, server } = await launchOfflineQueue();
  server.refuseEndpoint(reportEndpoints.createIncident, 'unauthenticated');
  await offlineQueue.enqueueWrite({ operation });
  await advanceTime();
  await renderCommunityScreens(application, { index: PendingWritesBar });
  expect(screen.getByTestId('pending-writes')).toHaveTextContent(/1 report waiting.*Sign in/);
});

test('rejects a write that cannot be stored', async () => {
  const { offlineQueue, adapters } = await launchOfflineQueue();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(adapters.atomicStorage, 'updateItem').mockRejectedValueOnce(new Error('Disk full'));
  await expect(offlineQueue.enqueueWrite({ operation })).rejects.toThrow('Disk full');
  expect(offlineQueue.store.getState().writes).toEqual([]);
  warn.mockRestore();
});

test('two tabs keep each other’s writes, and neither sends one that the other discarded', async () => {
  const { application, offlineQueue, adapters, server } = await launchOfflineQueue();
  const post = acceptReports(server);
  server.isReachable = false;
  const discardedId = await offlineQueue.enqueueWrite({ operation });
  const secondTab = (await createTestApplication(adapters)).application;
  const secondOfflineQueue = secondTab.community.offlineQueue;
  await offlineQueue.enqueueWrite({ operation: createReportOperation('first tab') });
  await advanceTime();
  await secondOfflineQueue.enqueueWrite({ operation: createReportOperation('second tab') });
  secondOfflineQueue.discardWrites(({ id }) => id === discardedId);
  await advanceTime();
  secondTab.dispose();

  server.isReachable = true;
  await advanceTime(6000);
  expect(post.mock.calls.map(([{ body }]) => body.note)).toEqual(['first tab', 'second tab']);
  expect(application.community.offlineQueue.store.getState().writes).toEqual([]);
});

test('a storage failure at launch loses neither a write nor its photo', async () => {
  const { application, offlineQueue, adapters, server } = await launchOfflineQueue();
  await offlineQueue.enqueueWrite({ operation, photoUri: 'photo' });
  await advanceTime();
  application.dispose();

  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(adapters.atomicStorage, 'updateItem').mockRejectedValueOnce(new Error('Locked'));
  const { community } = (await createTestApplication(adapters)).application;
  warn.mockRestore();
  const post = acceptReports(server);
  await community.offlineQueue.enqueueWrite({ operation });
  await advanceTime(6000);
  expect(post.mock.calls.map(([{ body }]) => body.photoBase64)).toEqual([null, btoa('photo')]);
});
