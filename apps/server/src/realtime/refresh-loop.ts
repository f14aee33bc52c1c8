/** Repeats a database read on request and on a timer, never concurrently. */
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

interface RefreshLoopOptions {
  name: string;
  refresh: () => Promise<void>;
  /** Requests that arrive within this time of the last start share one run. */
  getMinIntervalMs: () => number;
  /** The fallback for notifications that are lost. */
  pollIntervalMs: number;
}

export interface RefreshLoop {
  /** Resolves after a run that started after this call. A failed run is logged, not thrown. */
  requestRefresh: () => Promise<void>;
  /** The time since the last successful run ended, or else since the loop started. */
  getAgeMs: () => number;
  stop: () => Promise<void>;
}

export function startRefreshLoop(logger: Logger, options: RefreshLoopOptions): RefreshLoop {
  let latestRun = Promise.resolve();
  let isRunPending = false;
  let isStopped = false;
  let startedAtMs = -Infinity;
  let succeededAtMs = performance.now();
  const pollTimer = setInterval(() => void requestRefresh(), options.pollIntervalMs);

  async function runRefresh(): Promise<void> {
    const delayMs = startedAtMs + options.getMinIntervalMs() - performance.now();
    if (delayMs > 0) await sleep(delayMs);
    isRunPending = false;
    if (isStopped) return;
    startedAtMs = performance.now();
    try {
      await options.refresh();
      succeededAtMs = performance.now();
    } catch (error) {
      logger.error({ err: error, loop: options.name }, 'refresh failed');
    }
  }

  function requestRefresh(): Promise<void> {
    if (!isRunPending) latestRun = latestRun.then(runRefresh);
    isRunPending = true;
    return latestRun;
  }

  return {
    requestRefresh,
    getAgeMs: () => performance.now() - succeededAtMs,
    stop() {
      isStopped = true;
      clearInterval(pollTimer);
      return latestRun;
    },
  };
}
