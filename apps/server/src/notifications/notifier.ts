import type { PushDevice } from '@traffic/core/api/users';

/** A notification about a report is of no use to a phone that stays offline for longer. */
export const NOTIFICATION_LIFETIME_S = 24 * 60 * 60;

export interface PushNotification {
  title: string;
  body: string;
  /** Tapping the notification opens this incident. A newer notification for it replaces this one. */
  incidentId: string;
}

export interface Notifier {
  /** Makes one attempt. `unregistered` means that the device's token will never work again. */
  sendNotification(
    device: PushDevice,
    notification: PushNotification,
    signal: AbortSignal,
  ): Promise<'sent' | 'unregistered'>;
  /** Does not wait for the connection to end, because its peer may be unresponsive. */
  close?(): void;
}

/** A platform without an entry receives no notifications. */
export type NotifierByPlatform = Partial<Record<PushDevice['platform'], Notifier>>;
