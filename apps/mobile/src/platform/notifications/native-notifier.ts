import * as Notifications from 'expo-notifications';
import type { LocalNotifier } from './local-notifier';

const ANDROID_CHANNEL_ID = 'driving-session';

export function createNativeNotifier(): LocalNotifier {
  // Without a handler, neither local nor push notifications appear while the app is visible.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });
  return {
    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },
    async show({ title, body, channelName }) {
      // Resolves to null on iOS, which has no channels.
      const channel = await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      await Notifications.scheduleNotificationAsync({
        content: { title, body },
        trigger: channel ? { channelId: channel.id } : null,
      });
    },
  };
}
