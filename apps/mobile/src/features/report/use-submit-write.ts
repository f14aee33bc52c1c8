import type { ApiError } from '@traffic/core/api/errors';
import { useApplication } from '../../application/application-provider';
import { logFailure } from '../../application/log-failure';
import { useTranslations } from '../../i18n/language-context';
import type { WriteRequest } from '../offline-queue/offline-queue';
import { waitForRefusal } from '../offline-queue/wait-for-refusal';
import { translations } from './translations';

/**
 * Resolves to true when the offline queue has taken the write over, so that its form can close. With
 * `onRefused`, it first waits briefly for the server, so that a refusal loses no input.
 */
type SubmitWrite = (
  request: WriteRequest,
  onRefused?: (error: ApiError) => void,
) => Promise<boolean>;

export function useSubmitWrite(): SubmitWrite {
  const t = useTranslations(translations);
  const { community, toasts } = useApplication();
  return async (request, onRefused) => {
    try {
      toasts.showToast(t('sending'));
      const writeId = await community.offlineQueue.enqueueWrite(request);
      const refusal = onRefused && (await waitForRefusal(community.offlineQueue, writeId));
      if (refusal) onRefused(refusal);
      return !refusal;
    } catch (error) {
      logFailure('store a write in the offline queue')(error);
      toasts.showToast(t('saveFailed'), 'error');
      return false;
    }
  };
}
