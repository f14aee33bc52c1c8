/** Tells a driver who is not looking at the app that its alerts have stopped. */
import type { BaseServices } from '../../application/base-services';
import { logFailure } from '../../application/log-failure';
import { createTranslator } from '../../i18n/translator';
import type { LocalNotifier } from '../../platform/notifications/local-notifier';
import type { DrivingSession } from './driving-session';
import { translations } from './translations';

export interface SessionNotifications {
  notifyAutomaticStop: () => void;
}

export function createSessionNotifications(
  notifier: LocalNotifier | null,
  session: DrivingSession,
  { settings, toasts }: Pick<BaseServices, 'settings' | 'toasts'>,
): SessionNotifications {
  const getTranslator = () => createTranslator(translations, settings.getState().language);

  function showNotification(reason: 'paused' | 'stopped'): void {
    const t = getTranslator();
    notifier
      ?.show({ title: t(`${reason}Title`), body: t(`${reason}Body`), channelName: t('channel') })
      .catch(logFailure('show a notification'));
  }

  if (session.store.getState().isPaused) showNotification('paused');
  session.store.subscribe(({ isPaused }, previous) => {
    if (isPaused && !previous.isPaused) showNotification('paused');
  });

  return {
    notifyAutomaticStop() {
      showNotification('stopped');
      toasts.showToast(getTranslator()('stoppedTitle'));
    },
  };
}
