import { authEndpoints } from '@traffic/core/api/auth';
import { ApiError } from '@traffic/core/api/errors';
import { userEndpoints } from '@traffic/core/api/users';
import { advanceTime, createCommunityApplication } from '../community/community-application';
import { createProfile } from '../community/fake-server';
import { createTestApplication } from '../support/test-application';

test('keeps the token in secure storage only, and stays signed in after an offline launch', async () => {
  const { application, adapters, server } = await createCommunityApplication();
  application.dispose();
  server.isReachable = false;
  const relaunched = await createTestApplication(adapters);
  await advanceTime();

  expect(relaunched.application.community.account.store.getState()).toEqual({
    token: 'token-a',
    profile: server.profile,
  });
  expect([...adapters.secureStorage.values]).toEqual([['token', 'token-a']]);
  expect([...adapters.storage.values].join()).not.toContain('token-a');
});

test('signs out and says so when the server refuses the token', async () => {
  const { application, adapters, server } = await createCommunityApplication();
  server.refuseEndpoint(userEndpoints.getProfile, 'unauthenticated');
  await application.community.account.synchronize();

  expect(application.community.account.store.getState()).toEqual({ token: null, profile: null });
  expect(adapters.secureStorage.values.size).toBe(0);
  expect([...adapters.storage.values].join()).not.toContain('a@example.com');
  expect(application.toasts.getState().toasts[0]?.message).toMatch(/signed out/);
});

test("erases the account's loaded lists at sign-out, and not when its profile reloads", async () => {
  const { application, server } = await createCommunityApplication();
  const { account, queryClient } = application.community;
  server.handleEndpoint(authEndpoints.signOut);
  queryClient.setQueryData(['reports'], ['report']);
  await account.synchronize();
  expect(queryClient.getQueryData(['reports'])).toEqual(['report']);

  await account.signOut();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test.each([
  ['a profile', () => createProfile()],
  ['a refusal', () => Promise.reject(new ApiError('unauthenticated', 'Revoked.'))],
])('ignores %s that arrives for the previous account', async (_, createResult) => {
  const { application, server } = await createCommunityApplication();
  const { account } = application.community;
  const nextSession = { token: 'token-b', profile: createProfile({ id: 'user-b' }) };
  server.handleEndpoint(userEndpoints.getProfile, async () => {
    await account.signIn({ ...nextSession, isNewUser: false });
    return createResult();
  });
  await account.synchronize();
  expect(account.store.getState()).toEqual(nextSession);
});

test('revokes the token of an offline sign-out on reconnection', async () => {
  const { application, adapters, server } = await createCommunityApplication();
  const signOut = server.handleEndpoint(authEndpoints.signOut);
  server.isReachable = false;
  adapters.network.setOnline(false);
  await application.community.account.signOut();
  await advanceTime();
  expect(application.community.account.store.getState().profile).toBeNull();

  server.isReachable = true;
  adapters.network.setOnline(true);
  await advanceTime();
  expect(signOut.mock.calls).toMatchObject([[{ token: 'token-a' }]]);
  expect(adapters.secureStorage.values.size).toBe(0);
});
