/**
 * Every report, edit and deletion is stored first and sent from here, online or not, one at a time.
 * A write leaves the offline queue only as a receipt, as a stored failure, or by the user's choice.
 */
import type { ApiError } from '@traffic/core/api/errors';
import { MAX_REPORT_AGE_MS } from '@traffic/core/api/reports';
import { SECOND_MS } from '@traffic/core/time/clock';
import type { StoreApi } from 'zustand';
import type { BaseServices } from '../../application/base-services';
import { createEventChannel, type EventSource } from '../../application/event-channel';
import type { AccountService } from '../account/account-service';
import type { CommunityAdapters } from '../community/community-adapters';
import { createOfflineQueueStore } from './offline-queue-store';
import {
  getRetryDelayMs,
  isPermanentRefusal,
  writeOperationSchema,
  type OfflineQueueState,
  type QueuedWrite,
  type WriteOperation,
} from './queued-write';
import { sendWrite, type WriteReceipt } from './send-write';

const TIMEOUT_MS = 15 * SECOND_MS;
const PHOTO_TIMEOUT_MS = 90 * SECOND_MS;

/** `write` is the state before the attempt, so its `attemptCount` is 0 for the first one. */
export type AttemptResult = { write: QueuedWrite } & (
  | { status: 'sent'; receipt: WriteReceipt }
  | { status: 'refused'; error: ApiError }
  | { status: 'deferred' }
);

export interface WriteRequest {
  operation: WriteOperation;
  photoUri?: string | null;
  /** Defaults to now. */
  createdAt?: number;
}

export interface OfflineQueue {
  store: StoreApi<OfflineQueueState>;
  results: EventSource<AttemptResult>;
  /** Resolves to the id of the write once it is stored, and rejects if it could not be. */
  enqueueWrite: (request: WriteRequest) => Promise<string>;
  /** Cancels every retry delay. */
  retryNow: () => void;
  /** Removes the waiting and failed writes that match. */
  discardWrites: (isMatch: (write: Pick<QueuedWrite, 'id' | 'userId'>) => boolean) => void;
}

interface Attempt {
  controller: AbortController;
  deadlineAt: number;
  isRetryRequested: boolean;
}

function hasExpired({ createdAt }: QueuedWrite, nowMs: number): boolean {
  return nowMs - createdAt >= MAX_REPORT_AGE_MS;
}

export async function createOfflineQueue(
  { clock, ticks }: Pick<BaseServices, 'clock' | 'ticks'>,
  adapters: Pick<CommunityAdapters, 'atomicStorage' | 'photoFiles' | 'createUuid'>,
  account: Pick<AccountService, 'store' | 'callEndpoint'>,
): Promise<OfflineQueue> {
  const { atomicStorage, photoFiles, createUuid } = adapters;
  const store = await createOfflineQueueStore(atomicStorage, photoFiles);
  const results = createEventChannel<AttemptResult>();
  const getUserId = () => account.store.getState().profile?.id;
  let currentAttempt: Attempt | null = null;

  /** Resolves to null when the write has just expired, or another tab has removed it. */
  async function attemptWrite(write: QueuedWrite): Promise<AttemptResult | null> {
    const timeoutMs = write.hasPhoto ? PHOTO_TIMEOUT_MS : TIMEOUT_MS;
    const controller = new AbortController();
    const attempt = { controller, deadlineAt: clock.now() + timeoutMs, isRetryRequested: false };
    currentAttempt = attempt;
    try {
      const photoBase64 = write.hasPhoto ? await photoFiles.readBase64(write.id) : null;
      await store.synchronize();
      const isQueued = store.getState().writes.some(({ id }) => id === write.id);
      if (!isQueued || hasExpired(write, clock.now())) return null;
      // The account may have changed during the reads.
      if (write.userId !== getUserId()) return { write, status: 'deferred' };
      const { callEndpoint } = account;
      const options = { callEndpoint, clock, photoBase64, timeoutMs, signal: controller.signal };
      const receipt = await sendWrite(write, options);
      store.discardWrites(({ id }) => id === write.id);
      return { write, status: 'sent', receipt };
    } catch (error) {
      if (isPermanentRefusal(error)) {
        store.failWrite(write, error.code);
        return { write, status: 'refused', error };
      }
      const attemptCount = write.attemptCount + 1;
      const delayMs = attempt.isRetryRequested ? 0 : getRetryDelayMs(attemptCount, error);
      const deferredWrite = { ...write, attemptCount, nextAttemptAt: clock.now() + delayMs };
      store.updateWrites((other) => (other.id === write.id ? deferredWrite : other));
      return { write, status: 'deferred' };
    } finally {
      currentAttempt = null;
    }
  }

  function processWrites(): void {
    const nowMs = clock.now();
    if (currentAttempt) {
      if (nowMs >= currentAttempt.deadlineAt) currentAttempt.controller.abort();
      return;
    }
    for (const write of store.getState().writes) {
      if (hasExpired(write, nowMs)) store.failWrite(write, 'expired');
    }
    const dueWrite = store
      .getState()
      .writes.find((write) => write.userId === getUserId() && write.nextAttemptAt <= nowMs);
    if (!dueWrite) return;
    void attemptWrite(dueWrite).then((result) => {
      if (result) results.emit(result);
      processWrites();
    });
  }

  ticks.subscribe(processWrites);

  return {
    store,
    results,
    discardWrites: store.discardWrites,
    async enqueueWrite({ operation, photoUri = null, createdAt = clock.now() }) {
      const userId = getUserId();
      if (!userId) throw new Error('enqueueWrite requires a signed-in account.');
      const write = {
        id: createUuid(),
        userId,
        // An invalid write would be dropped silently when the storage is next read.
        operation: writeOperationSchema.parse(operation),
        hasPhoto: photoUri !== null,
        createdAt,
        attemptCount: 0,
        nextAttemptAt: 0,
      };
      await store.addWrite(write, photoUri);
      processWrites();
      return write.id;
    },
    retryNow() {
      if (currentAttempt) currentAttempt.isRetryRequested = true;
      store.updateWrites((write) => ({ ...write, nextAttemptAt: 0 }));
      processWrites();
    },
  };
}
