import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import type { Unsubscribe } from '../subscription';

/** The server names this channel in each FCM message. */
const ANDROID_CHANNEL_ID = 'reports';

const deviceTokenSchema = z.object({ type: z.enum(['ios', 'android']), data: z.string() });
const notificationDataSchema = z.object({ incidentId: z.string() });

export interface DeviceToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushChannel {
  /** Registers with APNs or FCM. Android shows `channelName` in its notification settings. */
  getDeviceToken: (channelName: string) => Promise<DeviceToken>;
  /** Also fires for the result of `getDeviceToken`. */
  watchDeviceToken: (listener: (deviceToken: DeviceToken) => void) => Unsubscribe;
  /** Reports each tapped notification once, including the one that launched the app. */
  watchOpenedIncidents: (listener: (incidentId: string) => void) => Unsubscribe;
}

function toDeviceToken(nativeToken: Notifications.DevicePushToken): DeviceToken {
  const { type, data } = deviceTokenSchema.parse(nativeToken);
  return { platform: type, token: data };
}

export function createPushChannel(): PushChannel {
  return {
    async getDeviceToken(channelName) {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      return toDeviceToken(await Notifications.getDevicePushTokenAsync());
    },
    watchDeviceToken(listener) {
      const subscription = Notifications.addPushTokenListener((nativeToken) =>
        listener(toDeviceToken(nativeToken)),
      );
      return () => subscription.remove();
    },
    watchOpenedIncidents(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const result = notificationDataSchema.safeParse(response.notification.request.content.data);
        if (result.success) listener(result.data.incidentId);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
