/** The HTTP fallback, for a network that blocks WebSocket and for a socket that has gone silent. */
import { toIncidentsInBoxQuery, TOPICS } from '../api/realtime.ts';
import type { BoundingBox } from '../geo/geometry.ts';
import { SECOND_MS, type Clock } from '../time/clock.ts';
import { applySnapshot, toResumePoint, type IncidentCache } from './incident-cache.ts';
import {
  REPLY_TIMEOUT_MS,
  SLOW_REPLY_MS,
  type RealtimeTransport,
  type SnapshotFetch,
} from './realtime-transport.ts';

interface SnapshotPollerOptions {
  transport: RealtimeTransport;
  clock: Clock;
  getToken: () => string | null;
  getBoxes: () => BoundingBox[];
  getResumableCache: () => IncidentCache | null;
  onCache: (cache: IncidentCache) => void;
  onFailure: (error: unknown) => void;
}

export interface SnapshotPoller {
  isReplyOverdue(): boolean;
  /** Starts a poll when one is due, and fails the current one after a reply timeout. */
  checkDeadlines(): void;
  /** Discards the current poll, and makes the next one due after `delayMs`. */
  reschedulePoll(delayMs: number): void;
}

const POLL_INTERVAL_MS = 10 * SECOND_MS;

export function createSnapshotPoller(options: SnapshotPollerOptions): SnapshotPoller {
  const { transport, clock } = options;
  let currentFetch: SnapshotFetch | null = null;
  let startedAtMs = 0;
  let dueAtMs = 0;

  function reschedulePoll(delayMs: number): void {
    currentFetch?.abort();
    currentFetch = null;
    dueAtMs = clock.now() + delayMs;
  }

  function startPoll(): void {
    const boxes = options.getBoxes();
    const resumedCache = options.getResumableCache();
    const request = { boxes, topics: [...TOPICS], resume: toResumePoint(resumedCache) };
    const fetch = transport.fetchSnapshot(toIncidentsInBoxQuery(request), options.getToken());
    currentFetch = fetch;
    startedAtMs = clock.now();
    const finishPoll = (reportResult: () => void): void => {
      if (currentFetch !== fetch) return;
      reschedulePoll(POLL_INTERVAL_MS);
      reportResult();
    };
    fetch.response
      .then((snapshot) => applySnapshot(resumedCache, snapshot, boxes))
      .then(
        (cache) => finishPoll(() => options.onCache(cache)),
        (error: unknown) => finishPoll(() => options.onFailure(error)),
      );
  }

  return {
    isReplyOverdue: () => currentFetch !== null && clock.now() - startedAtMs >= SLOW_REPLY_MS,
    checkDeadlines() {
      if (currentFetch === null) {
        if (clock.now() >= dueAtMs) startPoll();
      } else if (clock.now() - startedAtMs >= REPLY_TIMEOUT_MS) {
        reschedulePoll(0);
        options.onFailure(new Error(`No response in ${REPLY_TIMEOUT_MS} ms`));
      }
    },
    reschedulePoll,
  };
}
