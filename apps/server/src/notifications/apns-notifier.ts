import apn from '@parse/node-apn';
import { SECOND_MS } from '@traffic/core/time/clock';
import type { AppleCredentials } from '../auth/apple-client.ts';
import { NOTIFICATION_LIFETIME_S, type Notifier } from './notifier.ts';

const STATUS_UNREGISTERED = 410;

export function createApnsNotifier(
  { teamId, bundleId, keyId, privateKey }: AppleCredentials,
  connection: Pick<apn.ProviderOptions, 'production' | 'address' | 'port' | 'ca'>,
): Notifier {
  const createProvider = () =>
    new apn.Provider({
      ...connection,
      token: { teamId, keyId, key: privateKey.export({ type: 'pkcs8', format: 'pem' }) },
      connectionRetryLimit: 0,
    });
  let currentProvider = createProvider();

  return {
    async sendNotification({ token }, { title, body, incidentId }) {
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        collapseId: incidentId,
        // Apple compares it with real time.
        expiry: Math.floor(Date.now() / SECOND_MS) + NOTIFICATION_LIFETIME_S,
        // It has no sound, because the poster is probably still driving.
        alert: { title, body },
        // On iOS, expo-notifications exposes only this key as the notification's data.
        payload: { body: { incidentId } },
      });
      const provider = currentProvider;
      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      if (failure.status === STATUS_UNREGISTERED) return 'unregistered';
      // After a timeout node-apn cancels only the stream, and it ignores an unanswered ping, so it
      // would use an unresponsive connection until the TCP timeout.
      if (typeof failure.status !== 'number' && provider === currentProvider) {
        currentProvider = createProvider();
        void provider.shutdown();
      }
      throw (
        failure.error ??
        new Error(`APNs returned status ${failure.status}: ${failure.response?.reason}`)
      );
    },
    close: () => void currentProvider.shutdown(),
  };
}
