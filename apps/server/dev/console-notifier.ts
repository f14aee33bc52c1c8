import type { Notifier, NotifierByPlatform } from '../src/notifications/notifier.ts';

/** Prints each push notification instead of sending it. */
export function createConsoleNotifiers(): NotifierByPlatform {
  const notifier: Notifier = {
    sendNotification({ platform }, { title, body }) {
      console.log(`Push notification (${platform}): ${title}: ${body}`);
      return Promise.resolve('sent');
    },
  };
  return { ios: notifier, android: notifier };
}
