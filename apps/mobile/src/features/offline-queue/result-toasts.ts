import { errorTranslations } from '../../api/error-translations';
import { formatRefusal } from '../../api/failure-reason';
import type { BaseServices } from '../../application/base-services';
import { createTranslator } from '../../i18n/translator';
import type { OfflineQueue } from './offline-queue';
import { translations } from './translations';

/**
 * Shows results as toasts in the foreground. A toast is enough only for an immediate refusal: any
 * other failure stays in the store, and `PendingWritesBar` shows it until the user dismisses it.
 */
export function showResultToasts(
  offlineQueue: OfflineQueue,
  { toasts, settings, device }: Pick<BaseServices, 'toasts' | 'settings' | 'device'>,
): void {
  offlineQueue.results.subscribe((result) => {
    if (!device.getState().isForeground) return;
    const { language } = settings.getState();
    const t = createTranslator(translations, language);
    const isFirstAttempt = result.write.attemptCount === 0;

    if (result.status === 'sent') {
      toasts.showToast(t(result.receipt.outcome), 'success');
    } else if (isFirstAttempt && result.status === 'deferred') {
      toasts.showToast(t('deferred'));
    } else if (result.status === 'refused') {
      const reason = formatRefusal(createTranslator(errorTranslations, language), result.error);
      toasts.showToast(reason, 'error');
      if (isFirstAttempt) offlineQueue.discardWrites(({ id }) => id === result.write.id);
    }
  });
}
