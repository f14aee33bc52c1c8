import type { ApiError } from '@traffic/core/api/errors';
import type { OfflineQueue } from './offline-queue';

const TIMEOUT_MS = 4000;

/**
 * Lets a form stay open, with its text, when the server refuses the write. Resolves to null when the
 * write is sent, deferred or still in progress after `TIMEOUT_MS`.
 */
export function waitForRefusal(
  { results }: Pick<OfflineQueue, 'results'>,
  writeId: string,
): Promise<ApiError | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting(null), TIMEOUT_MS);
    const unsubscribe = results.subscribe((result) => {
      if (result.write.id !== writeId) return;
      finishWaiting(result.status === 'refused' ? result.error : null);
    });
    function finishWaiting(refusal: ApiError | null): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(refusal);
    }
  });
}
