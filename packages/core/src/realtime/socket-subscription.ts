/** One WebSocket connection, with at most one unanswered request at a time. */
import { ApiError } from '../api/errors.ts';
import {
  formatBoxes,
  PROTOCOL_VERSION,
  serverMessageSchema,
  TOPICS,
  type ClientMessage,
  type ServerMessage,
} from '../api/realtime.ts';
import type { BoundingBox } from '../geo/geometry.ts';
import { SECOND_MS, type Clock } from '../time/clock.ts';
import { isPingDue } from './heartbeat.ts';
import {
  applyIncidentChanges,
  applySnapshot,
  toResumePoint,
  type IncidentCache,
} from './incident-cache.ts';
import { REPLY_TIMEOUT_MS, SLOW_REPLY_MS, type SubscriptionSocket } from './realtime-transport.ts';
import { applySectionSpeedChanges } from './section-speed-changes.ts';
import { areBoxesCovered } from './subscription-box.ts';

interface SocketSubscriptionOptions {
  socket: SubscriptionSocket;
  clock: Clock;
  token: string | null;
  getBoxes: () => BoundingBox[];
  getResumableCache: () => IncidentCache | null;
  onCache: (cache: IncidentCache) => void;
  onAccountChange: () => void;
  /** Called at most once, and not after `close`. The socket is closed by then. */
  onFailure: (error: unknown) => void;
}

export interface SocketSubscription {
  /** Whether the snapshot has arrived and no reply is overdue. */
  isLive(): boolean;
  /** Sends changed boxes or a ping when either is due, and fails after a reply timeout. */
  checkDeadlines(): void;
  close(): void;
}

/** Keeps a map that is being panned below the server's message rate limit. */
const MIN_REQUEST_INTERVAL_MS = 250;
/** Smaller boxes wait this long, so that zooming in and out again downloads nothing twice. */
const SHRINK_DELAY_MS = 30 * SECOND_MS;

export function openSocketSubscription(options: SocketSubscriptionOptions): SocketSubscription {
  const { socket, clock, getBoxes } = options;
  let cache: IncidentCache | null = null;
  let resumedCache: IncidentCache | null = null;
  let requestedBoxes: BoundingBox[] = [];
  let requestedAtMs = clock.now();
  let receivedAtMs = clock.now();
  let boxesMatchedAtMs = clock.now();
  let isAwaitingReply = true;
  let isClosed = false;

  function close(): void {
    isClosed = true;
    socket.close();
  }

  function reportFailure(error: unknown): void {
    if (isClosed) return;
    close();
    options.onFailure(error);
  }

  function sendRequest(message: ClientMessage): void {
    isAwaitingReply = true;
    requestedAtMs = clock.now();
    if (message.type !== 'ping') {
      requestedBoxes = message.boxes;
      boxesMatchedAtMs = requestedAtMs;
    }
    socket.send(JSON.stringify(message));
  }

  function applyMessage(message: ServerMessage): IncidentCache {
    if (message.type === 'error') {
      throw new ApiError(message.code, message.message, message.retryAfterS);
    }
    if (['snapshot', 'boxes_changed', 'pong'].includes(message.type)) isAwaitingReply = false;
    if (message.type === 'snapshot') return applySnapshot(resumedCache, message, requestedBoxes);
    if (cache === null) throw new Error(`Received ${message.type} before the snapshot`);
    switch (message.type) {
      case 'changes':
        return applyIncidentChanges(cache, message);
      case 'boxes_changed':
        return { ...applyIncidentChanges(cache, message), boxes: requestedBoxes };
      case 'section_speed_changes':
        return { ...cache, sectionSpeeds: applySectionSpeedChanges(cache.sectionSpeeds, message) };
      case 'account_changed':
        options.onAccountChange();
        return cache;
      case 'pong':
      case 'status':
        return { ...cache, status: message.status };
    }
  }

  socket.addEventListener('open', () => {
    if (isClosed) return;
    resumedCache = options.getResumableCache();
    sendRequest({
      type: 'subscribe',
      protocolVersion: PROTOCOL_VERSION,
      token: options.token ?? undefined,
      boxes: getBoxes(),
      topics: [...TOPICS],
      resume: toResumePoint(resumedCache),
    });
  });
  socket.addEventListener('message', ({ data }) => {
    if (isClosed) return;
    receivedAtMs = clock.now();
    try {
      cache = applyMessage(serverMessageSchema.parse(JSON.parse(String(data))));
    } catch (error) {
      return reportFailure(error);
    }
    options.onCache(cache);
  });
  for (const type of ['close', 'error'] as const) {
    socket.addEventListener(type, () => reportFailure(new Error(`WebSocket ${type} event`)));
  }

  return {
    isLive: () =>
      cache !== null && !(isAwaitingReply && clock.now() - requestedAtMs >= SLOW_REPLY_MS),
    checkDeadlines() {
      const nowMs = clock.now();
      const elapsedMs = nowMs - requestedAtMs;
      if (isAwaitingReply) {
        if (elapsedMs >= REPLY_TIMEOUT_MS) reportFailure(new Error(`No reply in ${elapsedMs} ms`));
        return;
      }
      if (elapsedMs < MIN_REQUEST_INTERVAL_MS) return;
      const boxes = getBoxes();
      if (formatBoxes(boxes) === formatBoxes(requestedBoxes)) boxesMatchedAtMs = nowMs;
      if (!areBoxesCovered(boxes, requestedBoxes) || nowMs - boxesMatchedAtMs >= SHRINK_DELAY_MS) {
        sendRequest({ type: 'set_boxes', boxes });
      } else if (isPingDue(elapsedMs, nowMs - receivedAtMs)) {
        sendRequest({ type: 'ping' });
      }
    },
    close,
  };
}
