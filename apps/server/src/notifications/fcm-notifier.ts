/** Firebase Cloud Messaging, HTTP v1. */
import { z } from 'zod';
import { createAccessTokenSource, type ServiceAccount } from './google-access-token.ts';
import { NOTIFICATION_LIFETIME_S, type Notifier } from './notifier.ts';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** The app creates this channel. */
const ANDROID_CHANNEL_ID = 'reports';

const errorResponseSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

export function createFcmNotifier(
  account: ServiceAccount,
  baseUrl = 'https://fcm.googleapis.com',
): Notifier {
  const getAccessToken = createAccessTokenSource(account, MESSAGING_SCOPE);
  const url = new URL(`/v1/projects/${account.project_id}/messages:send`, baseUrl);
  return {
    async sendNotification({ token }, { title, body, incidentId }, signal) {
      const message = {
        token,
        notification: { title, body },
        data: { incidentId },
        android: {
          ttl: `${NOTIFICATION_LIFETIME_S}s`,
          notification: { channel_id: ANDROID_CHANNEL_ID, tag: incidentId },
        },
      };
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await getAccessToken()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message }),
        signal,
      });
      // A gateway's error page is not JSON.
      const responseBody: unknown = await response.json().catch(() => null);
      if (response.ok) return 'sent';
      const error = errorResponseSchema.safeParse(responseBody).data?.error;
      const errorCode =
        error?.details.find((detail) => detail.errorCode)?.errorCode ?? error?.status;
      if (errorCode === 'UNREGISTERED') return 'unregistered';
      throw new Error(`FCM returned status ${response.status}: ${errorCode ?? 'no error code'}`);
    },
  };
}
