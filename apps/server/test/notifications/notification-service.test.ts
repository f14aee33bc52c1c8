import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { createTestCommunity } from '../community/test-community.ts';

const community = await createTestCommunity();

/** Runs `operation` on a new node, and returns all that the node sent before it closed. */
async function collectNotifications(operation, send = async () => 'sent') {
  const notifier = { sendNotification: vi.fn(send) };
  const node = await community.createNode({ notifiers: { ios: notifier, android: notifier } });
  await operation(node);
  await node.http.close();
  return notifier.sendNotification.mock.calls.map(([device, content]) => ({
    ...device,
    ...content,
  }));
}

async function createPoster(deviceFields = {}, identity = {}) {
  const user = await community.createUser(identity);
  const device = { platform: 'ios', token: randomUUID(), language: 'zh-TW', ...deviceFields };
  expect(await user.registerPushDevice(device)).toEqual({ statusCode: 200 });
  return { user, device, id: await user.postReport() };
}

test("a thank notifies each of the poster's devices once, in its language", async () => {
  const { user, device, id } = await createPoster();
  const tablet = await createPoster({ platform: 'android', language: 'en' }, { email: user.email });
  const notifications = await collectNotifications(async (node) => {
    const [voter] = await node.castVotes(id, 'thank', 1);
    await voter.vote(id, { type: 'thank' });
  });
  expect(new Set(notifications)).toEqual(
    new Set([
      {
        ...device,
        incidentId: id,
        title: '有駕駛感謝你的回報',
        body: '你回報的「事故」已獲得 1 次感謝。',
      },
      {
        ...tablet.device,
        incidentId: id,
        title: 'A driver thanked you',
        body: 'Your accident report has helped 1 driver.',
      },
    ]),
  );
});

test('a merged report and the flag that hides a report notify its poster', async () => {
  const { id } = await createPoster();
  const { lat, lon, heading } = await community.getIncidentRow(id);
  const notifications = await collectNotifications(async (node) => {
    await (await node.createUser()).postReport({ lat, lon, heading });
    await node.castVotes(id, 'flag', 5);
  });
  expect(notifications.map(({ title }) => title).sort()).toEqual([
    '你的回報已暫時隱藏',
    '有駕駛感謝你的回報',
  ]);
});

test('a device gets nothing after sign-out, or after another account registers it', async () => {
  const [signedOutPoster, replacedPoster] = [await createPoster(), await createPoster()];
  await signedOutPoster.user.signOut();
  await createPoster(replacedPoster.device);
  const notifications = await collectNotifications(async (node) => {
    for (const { id } of [signedOutPoster, replacedPoster]) await node.castVotes(id, 'thank', 1);
  });
  expect(notifications).toEqual([]);
});

test('a failed send is logged and not retried, and only an unregistered token is deleted', async () => {
  const { device, id } = await createPoster();
  const castThank = (node) => node.castVotes(id, 'thank', 1);
  const countDevices = () => community.countRows('push_devices WHERE token = $1', device.token);
  const attempts = await collectNotifications(castThank, () =>
    Promise.reject(new Error('refused')),
  );
  expect(attempts).toHaveLength(1);
  expect(community.logEntries.filter(({ dependency }) => dependency === 'notifier')).toHaveLength(
    1,
  );
  expect(await countDevices()).toBe(1);
  await collectNotifications(castThank, async () => 'unregistered');
  expect(await countDevices()).toBe(0);
});

test('a vote is answered while its notification is still being sent', async () => {
  const { id } = await createPoster();
  const send = Promise.withResolvers();
  const notifications = await collectNotifications(
    (node) => node.castVotes(id, 'thank', 1).then(() => send.resolve('sent')),
    () => send.promise,
  );
  expect(notifications).toHaveLength(1);
});
