import { userEndpoints } from '@traffic/core/api/users';
import * as Notifications from 'expo-notifications';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { createPushChannel } from '../../src/platform/push/push-channel';
import {
  advanceTime,
  createCommunityApplication,
  renderCommunityScreens,
} from '../community/community-application';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const notifications = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const createNativeToken = (character: string) => ({
  type: Platform.OS,
  data: character.repeat(64),
});
const createTap = (data: unknown) => ({ notification: { request: { content: { data } } } });
const createPushApplication = () =>
  createCommunityApplication({ isSignedIn: false, adapters: { push: createPushChannel() } });

test('registers after a sign-in, and again only when the device token or the language changes', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue(createNativeToken('a'));
  const { application, server } = await createPushApplication();
  const { account } = application.community;
  const registration = server.handleEndpoint(userEndpoints.registerPushDevice);
  const emitToken = notifications.addPushTokenListener.mock.lastCall[0];
  expect(notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();

  for (const change of [
    () => account.signIn({ token: 'token-a', profile: server.profile, isNewUser: false }),
    () => emitToken(createNativeToken('a')),
    () => account.synchronize(),
    () => emitToken(createNativeToken('b')),
    () => application.settings.setState({ language: 'zh-TW' }),
  ]) {
    await change();
    await advanceTime();
  }

  expect(registration.mock.calls.map(([{ body }]) => body)).toEqual([
    { platform: Platform.OS, token: 'a'.repeat(64), language: 'en' },
    { platform: Platform.OS, token: 'b'.repeat(64), language: 'en' },
    { platform: Platform.OS, token: 'b'.repeat(64), language: 'zh-TW' },
  ]);
});

test('a tapped notification opens its incident, at launch and later', async () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(createTap({ incidentId: 'first' }));
  const { application } = await createPushApplication();
  await renderCommunityScreens(application, { 'incident/[id]': () => null });
  expect(screen).toHavePathname('/incident/first');

  const emitTap = notifications.addNotificationResponseReceivedListener.mock.lastCall[0];
  await act(() => emitTap(createTap(null)));
  expect(screen).toHavePathname('/incident/first');
  await act(() => emitTap(createTap({ incidentId: 'second' })));
  expect(screen).toHavePathname('/incident/second');
});
