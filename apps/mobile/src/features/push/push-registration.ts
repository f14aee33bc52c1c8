/** Keeps the server's record of this device current: its push token and the user's language. */
import { userEndpoints } from '@traffic/core/api/users';
import type { BaseServices } from '../../application/base-services';
import type { EventSource } from '../../application/event-channel';
import { logFailure } from '../../application/log-failure';
import { createTranslator, defineTranslations } from '../../i18n/translator';
import type { DeviceToken, PushChannel } from '../../platform/push/push-channel';
import type { AccountService } from '../account/account-service';

const translations = defineTranslations({
  en: { channelName: 'Your reports' },
  'zh-TW': { channelName: '我的回報' },
});

interface PushDependencies extends Pick<BaseServices, 'settings' | 'addDisposer'> {
  account: AccountService;
  reconnections: EventSource<void>;
}

export function startPushRegistration(
  push: PushChannel,
  { account, settings, reconnections, addDisposer }: PushDependencies,
): void {
  let deviceToken: DeviceToken | null = null;
  let registrationKey: string | null = null;

  async function registerDevice(): Promise<void> {
    if (!account.store.getState().profile) return;
    const channelName = createTranslator(translations, settings.getState().language)('channelName');
    deviceToken ??= await push.getDeviceToken(channelName);

    const { token } = account.store.getState();
    const body = { ...deviceToken, language: settings.getState().language };
    const key = JSON.stringify([token, body]);
    if (!token || key === registrationKey) return;
    registrationKey = key;
    await account.callEndpoint(userEndpoints.registerPushDevice, { body });
  }

  function updateRegistration(): void {
    registerDevice().catch((error: unknown) => {
      registrationKey = null;
      logFailure('register for push notifications')(error);
    });
  }

  account.store.subscribe(updateRegistration);
  reconnections.subscribe(updateRegistration);
  settings.subscribe(({ language }, previous) => {
    if (language !== previous.language) updateRegistration();
  });
  addDisposer(
    push.watchDeviceToken((newToken) => {
      deviceToken = newToken;
      updateRegistration();
    }),
  );
  updateRegistration();
}
