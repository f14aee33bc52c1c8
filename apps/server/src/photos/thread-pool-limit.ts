import { ApiError } from '@traffic/core/api/errors';
import pLimit from 'p-limit';

const MAX_CONCURRENCY = 2;
const MAX_PENDING_COUNT = 200;

type RunLimited = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/**
 * Bounds one kind of work on Node's four-thread pool. Token verification, compression and DNS
 * share that pool, and must keep running through a burst of uploads or a hanging disk.
 */
export function createThreadPoolLimit(workName: string): RunLimited {
  const limit = pLimit(MAX_CONCURRENCY);
  return async (operation) => {
    if (limit.pendingCount >= MAX_PENDING_COUNT) {
      throw new ApiError('service_unavailable', `${MAX_PENDING_COUNT} ${workName} are pending`);
    }
    return limit(operation);
  };
}
