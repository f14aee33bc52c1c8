/** What the offline queue stores, and when it tries again. */
import { ApiError, errorCodeSchema, type ErrorCode } from '@traffic/core/api/errors';
import { incidentKindSchema } from '@traffic/core/api/incident';
import { reportDraftSchema } from '@traffic/core/api/reports';
import { MINUTE_MS, SECOND_MS } from '@traffic/core/time/clock';
import { z } from 'zod';

const FIRST_RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS];
const LATER_RETRY_DELAY_MS = 2 * MINUTE_MS;

/** Refusals that say nothing about the write itself. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'unauthenticated',
  'upgrade_required',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

const ownReportShape = { incidentId: z.string(), kind: incidentKindSchema };

export const writeOperationSchema = z.discriminatedUnion('type', [
  reportDraftSchema.extend({ type: z.literal('report') }),
  z.object({ type: z.literal('edit'), ...ownReportShape, note: z.string() }),
  z.object({ type: z.literal('delete'), ...ownReportShape }),
]);
export type WriteOperation = z.infer<typeof writeOperationSchema>;

/** Times are on the device's clock. */
const queuedWriteSchema = z.object({
  /** Also the idempotency key, and the id of the photo in `PhotoFiles`. */
  id: z.string(),
  userId: z.string(),
  operation: writeOperationSchema,
  hasPhoto: z.boolean(),
  /** For a report, when its position was captured. */
  createdAt: z.number(),
  attemptCount: z.int(),
  nextAttemptAt: z.number(),
});
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

/** Kept until its user has been told. */
const failedWriteSchema = queuedWriteSchema
  .pick({ id: true, userId: true, operation: true })
  .extend({ reason: z.union([errorCodeSchema, z.literal('expired')]) });
export type FailedWrite = z.infer<typeof failedWriteSchema>;

export interface OfflineQueueState {
  writes: QueuedWrite[];
  failures: FailedWrite[];
}

const STORAGE_VERSION = 1;
const storedListsSchema = z.object({
  writes: z.array(z.unknown()),
  failures: z.array(z.unknown()),
});

export function serializeOfflineQueue(state: OfflineQueueState): string {
  return JSON.stringify({ version: STORAGE_VERSION, ...state });
}

/** Drops an invalid item and keeps the others. Missing or corrupt `json` gives an empty state. */
export function parseOfflineQueue(json: string | null): OfflineQueueState {
  try {
    const { writes, failures } = storedListsSchema.parse(JSON.parse(json ?? ''));
    return {
      writes: writes.flatMap((write) => queuedWriteSchema.safeParse(write).data ?? []),
      failures: failures.flatMap((failure) => failedWriteSchema.safeParse(failure).data ?? []),
    };
  } catch {
    return { writes: [], failures: [] };
  }
}

export function isPermanentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && !TRANSIENT_ERROR_CODES.includes(error.code);
}

/** `attemptCount` includes the attempt that just failed with `error`. */
export function getRetryDelayMs(attemptCount: number, error: unknown): number {
  const retryAfterS = error instanceof ApiError ? (error.retryAfterS ?? 0) : 0;
  const backoffMs = FIRST_RETRY_DELAYS_MS[attemptCount - 1] ?? LATER_RETRY_DELAY_MS;
  return Math.max(backoffMs, retryAfterS * SECOND_MS);
}

/** A first attempt usually takes a fraction of a second, which is too short to show as waiting. */
export function hasDeferredWrite(writes: QueuedWrite[]): boolean {
  return writes.some(({ attemptCount }) => attemptCount > 0);
}

/** Returns the report that an edit or a deletion concerns. */
export function getTargetIncidentId({ operation }: Pick<QueuedWrite, 'operation'>): string | null {
  return operation.type === 'report' ? null : operation.incidentId;
}
