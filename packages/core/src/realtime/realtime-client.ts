/**
 * Keeps an `IncidentCache` current: over a WebSocket when possible, and else by polling.
 *
 * It sets no timers, because Android pauses them in the background. Deadlines are timestamps, and
 * the owner calls `checkDeadlines` about once a second.
 */
import { ApiError } from '../api/errors.ts';
import type { BoundingBox } from '../geo/geometry.ts';
import { MINUTE_MS, SECOND_MS, type Clock } from '../time/clock.ts';
import { ResumeError, type IncidentCache } from './incident-cache.ts';
import { SLOW_REPLY_MS, type RealtimeTransport } from './realtime-transport.ts';
import { createSnapshotPoller } from './snapshot-poller.ts';
import { openSocketSubscription, type SocketSubscription } from './socket-subscription.ts';
import { snapBoxToGrid } from './subscription-box.ts';

export type ConnectionState = 'connecting' | 'live' | 'polling' | 'offline' | 'upgrade_required';

interface RealtimeClientOptions {
  transport: RealtimeTransport;
  clock: Clock;
  /** Returns a number in [0, 1). */
  getRandom: () => number;
  onCache: (cache: IncidentCache) => void;
  onConnectionState?: (state: ConnectionState) => void;
  onAccountChange?: () => void;
  /** The client continues without the token. */
  onTokenRejected?: (token: string) => void;
}

export interface RealtimeClient {
  /** Snaps `boxes` to the grid. After an outage the first is restored before the second. */
  setBoxes: (boxes: readonly BoundingBox[]) => void;
  setToken: (token: string | null) => void;
  /** Call it when the device's connectivity changes. */
  setOnline: (isOnline: boolean) => void;
  checkDeadlines: () => void;
  close: () => void;
}

const INITIAL_BACKOFF_MS = 3 * SECOND_MS;
const MAX_BACKOFF_MS = 30 * SECOND_MS;
/** The time that a socket gets to connect before polling starts. */
const FALLBACK_DELAY_MS = 2 * SECOND_MS;
const UPGRADE_RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_SUSPENSION_MS = 2 * MINUTE_MS;
/** An older cache could date from before a database restore, which reuses versions. */
const MAX_RESUME_AGE_MS = 10 * MINUTE_MS;

export function createRealtimeClient(options: RealtimeClientOptions): RealtimeClient {
  const { transport, clock } = options;
  let boxes: BoundingBox[] = [];
  let token: string | null = null;
  let subscription: SocketSubscription | null = null;
  let resumable: { cache: IncidentCache; expiresAtMs: number } | null = null;
  let state: ConnectionState = 'connecting';
  let stateEnteredAtMs = 0;
  let isRecovering = false;
  let backoffMs = INITIAL_BACKOFF_MS;
  let reconnectAtMs = 0;
  let checkedAtMs = -Infinity;
  let isClosed = false;

  const sourceOptions = {
    clock,
    getBoxes: () => (isRecovering ? boxes.slice(0, 1) : boxes),
    getResumableCache: () =>
      resumable && clock.now() < resumable.expiresAtMs ? resumable.cache : null,
  };
  const poller = createSnapshotPoller({
    ...sourceOptions,
    transport,
    getToken: () => token,
    onCache(cache) {
      if (isRecovering) reconnectAtMs = clock.now();
      acceptCache(cache, 'polling');
    },
    onFailure(error) {
      if (!handleRefusal(error)) setState('offline');
    },
  });

  function setState(nextState: ConnectionState): void {
    if (nextState === 'offline') isRecovering = true;
    if (nextState === state) return;
    state = nextState;
    stateEnteredAtMs = clock.now();
    options.onConnectionState?.(state);
  }

  function acceptCache(cache: IncidentCache, nextState: 'live' | 'polling'): void {
    resumable = { cache, expiresAtMs: clock.now() + MAX_RESUME_AGE_MS };
    options.onCache(cache);
    setState(cache.status.isStale ? 'offline' : nextState);
    isRecovering = false;
  }

  function restartConnection(delayMs = 0): void {
    subscription?.close();
    subscription = null;
    reconnectAtMs = clock.now() + delayMs;
    poller.reschedulePoll(delayMs + FALLBACK_DELAY_MS);
    if (state === 'live') setState('connecting');
    stateEnteredAtMs = clock.now();
  }

  /** Returns false for a failure that calls for a retry of the same request. */
  function handleRefusal(error: unknown): boolean {
    const code = error instanceof ApiError ? error.code : null;
    if (error instanceof ResumeError) {
      resumable = null;
      restartConnection();
    } else if (code === 'upgrade_required') {
      restartConnection(UPGRADE_RETRY_DELAY_MS);
      setState('upgrade_required');
    } else if (code === 'unauthenticated' && token !== null) {
      const rejectedToken = token;
      token = null;
      restartConnection();
      options.onTokenRejected?.(rejectedToken);
    } else {
      return false;
    }
    return true;
  }

  function handleSocketFailure(error: unknown): void {
    subscription = null;
    if (handleRefusal(error)) return;
    const nowMs = clock.now();
    if (state === 'live' && nowMs - stateEnteredAtMs > MAX_BACKOFF_MS) {
      backoffMs = INITIAL_BACKOFF_MS;
    }
    // Full jitter, so that the clients of a node that stops do not all return at once.
    const retryAfterS = error instanceof ApiError ? (error.retryAfterS ?? 0) : 0;
    const delayMs = retryAfterS * SECOND_MS + options.getRandom() * backoffMs;
    backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
    if (state === 'live') restartConnection(Math.min(delayMs, INITIAL_BACKOFF_MS));
    reconnectAtMs = nowMs + delayMs;
  }

  function openSubscription(): SocketSubscription {
    return openSocketSubscription({
      ...sourceOptions,
      socket: transport.openSocket(),
      token,
      onCache(cache) {
        poller.reschedulePoll(0);
        acceptCache(cache, 'live');
      },
      onAccountChange: () => options.onAccountChange?.(),
      onFailure: handleSocketFailure,
    });
  }

  function checkDeadlines(): void {
    if (isClosed) return;
    const nowMs = clock.now();
    const elapsedMs = nowMs - checkedAtMs;
    checkedAtMs = nowMs;
    // After a long suspension the socket is probably closed, and a clock that was set back has
    // postponed every deadline.
    if (elapsedMs > MAX_SUSPENSION_MS || elapsedMs < -SECOND_MS) restartConnection();

    if (subscription === null && nowMs >= reconnectAtMs) subscription = openSubscription();
    subscription?.checkDeadlines();
    if (subscription?.isLive()) return;

    const isConnectOverdue = state === 'connecting' && nowMs - stateEnteredAtMs >= SLOW_REPLY_MS;
    if (state === 'live' || isConnectOverdue || poller.isReplyOverdue()) setState('offline');
    poller.checkDeadlines();
  }

  return {
    setBoxes(nextBoxes) {
      boxes = nextBoxes.map(snapBoxToGrid).filter((box) => box !== null);
      if (subscription !== null) checkDeadlines();
    },
    setToken(nextToken) {
      if (nextToken !== token) restartConnection();
      token = nextToken;
      checkDeadlines();
    },
    setOnline(isOnline) {
      backoffMs = INITIAL_BACKOFF_MS;
      checkedAtMs = clock.now();
      restartConnection();
      if (isOnline) return checkDeadlines();
      // A device can wrongly report that it is offline, so polls continue. One success reconnects.
      reconnectAtMs = Infinity;
      setState('offline');
    },
    checkDeadlines,
    close() {
      isClosed = true;
      subscription?.close();
      poller.reschedulePoll(Infinity);
    },
  };
}
