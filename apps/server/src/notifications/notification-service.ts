import type { PushDevice } from '@traffic/core/api/users';
import type { CallDependency } from '../community/dependency-guard.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import type { ServerContext } from '../server-context.ts';
import { composeNotification, type ReportEvent } from './notification-text.ts';
import type { NotifierByPlatform } from './notifier.ts';
import { deletePushDevice, listPushDevices } from './push-device-repository.ts';

export interface NotificationService {
  /** Returns at once. A failed send is logged and not retried. */
  notifyPoster(event: ReportEvent, report: IncidentRow): void;
  /** Waits for the sends in progress. */
  close(): Promise<void>;
}

export function createNotificationService(
  { database, logger }: Pick<ServerContext, 'database' | 'logger'>,
  notifiers: NotifierByPlatform,
  callDependency: CallDependency,
): NotificationService {
  const pendingSends = new Set<Promise<unknown>>();

  async function sendToDevice(device: PushDevice, event: ReportEvent, report: IncidentRow) {
    const notifier = notifiers[device.platform];
    if (!notifier) return;
    const notification = composeNotification(event, report, device.language);
    const result = await callDependency('notifier', (signal) =>
      notifier.sendNotification(device, notification, signal),
    );
    if (result === 'unregistered') await deletePushDevice(database, device.token);
  }

  return {
    notifyPoster(event, report) {
      if (report.authorId === null) return;
      const send: Promise<unknown> = listPushDevices(database, report.authorId)
        // `callDependency` has logged each failed send.
        .then((devices) =>
          Promise.allSettled(devices.map((device) => sendToDevice(device, event, report))),
        )
        .catch((error: unknown) => logger.error({ err: error }, 'push device lookup failed'))
        .finally(() => pendingSends.delete(send));
      pendingSends.add(send);
    },

    async close() {
      await Promise.all(pendingSends);
      for (const notifier of Object.values(notifiers)) notifier.close?.();
    },
  };
}
