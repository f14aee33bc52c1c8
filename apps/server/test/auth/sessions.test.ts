import { DAY_MS } from '@traffic/core/time/clock';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { expect, test } from 'vitest';
import { createKeyring } from '../../src/auth/keyring.ts';
import { countResults, createApiClient, runInParallel } from '../community/api-client.ts';
import { createTestCommunity } from '../community/test-community.ts';

const community = await createTestCommunity();
const { clock, createUser, viewerDirectory } = community;

test('a forged token gets 401 and stores nothing', async () => {
  const user = await createUser();
  const claims = decodeJwt(user.token);
  const expiresAt = new Date(clock.now() + DAY_MS);
  const keyring = createKeyring(community.authSecret);
  const [header, , signature] = user.token.split('.');
  const [, otherPayload] = (await createUser()).token.split('.');
  const report = { idempotencyKey: 'forged-1', kind: 'accident', lat: 25, lon: 121.5 };
  for (const token of [
    '',
    'not-a-token',
    `${header}.${otherPayload}.${signature}`,
    new UnsecuredJWT(claims).encode(),
    await createKeyring('another secret').signToken('session', claims, expiresAt),
    await keyring.signToken('photo', claims, expiresAt),
    await keyring.signToken('session', claims, new Date(clock.now())),
  ]) {
    const response = await createApiClient(community.http, token).createIncident(report);
    expect(response).toMatchObject({ statusCode: 401, code: 'unauthenticated' });
    expect(await viewerDirectory.findViewerByToken(token)).toBeNull();
  }
  expect(await community.countRows('incidents')).toBe(0);
});

test('parallel first sign-ins share one account, and sign-out revokes one token', async () => {
  const devices = await runInParallel(4, () => createUser({ email: 'shared@example.com' }));
  expect(new Set(devices.map(({ id }) => id)).size).toBe(1);
  const [phone, tablet] = devices;
  const phoneViewer = await viewerDirectory.findViewerByToken(phone.token);
  const tabletViewer = await viewerDirectory.findViewerByToken(tablet.token);

  expect(await phone.signOut()).toEqual({ statusCode: 200 });
  expect((await phone.getProfile()).statusCode).toBe(401);
  expect((await tablet.getProfile()).statusCode).toBe(200);
  expect(
    await viewerDirectory.listViewers([phoneViewer.sessionId, tabletViewer.sessionId]),
  ).toEqual([{ userId: tablet.id, sessionId: tabletViewer.sessionId, blockedUserIds: [] }]);
});

test('an authentication session ends after 90 idle days, or after a year of use', async () => {
  const [idleUser, activeUser] = await runInParallel(2, () => createUser());
  clock.advanceTime(89 * DAY_MS);
  // A driver who only listens to alerts uses nothing but the subscription.
  expect(await viewerDirectory.findViewerByToken(activeUser.token)).not.toBeNull();
  clock.advanceTime(DAY_MS);
  expect((await idleUser.getProfile()).statusCode).toBe(401);
  for (const dayCount of [80, 80, 80, 34]) {
    clock.advanceTime(dayCount * DAY_MS);
    expect((await activeUser.getProfile()).statusCode).toBe(200);
  }
  clock.advanceTime(DAY_MS);
  expect((await activeUser.getProfile()).statusCode).toBe(401);
});

test('a node serves one account 600 requests a minute, and still serves other accounts', async () => {
  const user = await createUser();
  const responses = await runInParallel(601, () => user.getProfile());
  expect(countResults(responses)).toEqual({ ok: 600, rate_limited: 1 });
  expect((await (await createUser()).getProfile()).statusCode).toBe(200);
});
