/** Writes messages to sockets, and bounds the output that slow clients make the node buffer. */
import type { ApiError } from '@traffic/core/api/errors';
import { WebSocket } from 'ws';
import { encodeMessage } from './message-encoding.ts';
import type { RealtimeLimits } from './realtime-limits.ts';
import type { RealtimeMetrics } from './realtime-metrics.ts';

export interface MessageSender {
  /**
   * Pass a `Buffer` only for many recipients. Its native memory is not freed until a garbage
   * collection, so one per snapshot would fragment the process's memory.
   */
  sendPayload(socket: WebSocket, payload: Buffer | string): void;
  closeWithError(socket: WebSocket, error: ApiError): void;
  /** Call it when `socket` has closed. */
  releaseSocket(socket: WebSocket): void;
}

const TEXT_FRAME = { binary: false };
const POLICY_VIOLATION_CLOSE_CODE = 1008;

export function createMessageSender(
  limits: RealtimeLimits,
  metrics: RealtimeMetrics,
): MessageSender {
  // The sizes at each socket's last write. They are upper bounds, because sockets drain silently.
  const bufferedBytesBySocket = new Map<WebSocket, number>();
  let totalBufferedBytes = 0;
  // `bufferedAmount` counts a queued string by its length. These are the bytes beyond that.
  const uncountedBytesBySocket = new WeakMap<WebSocket, number>();
  const getUncountedBytes = (socket: WebSocket): number =>
    socket.bufferedAmount === 0 ? 0 : (uncountedBytesBySocket.get(socket) ?? 0);
  const getBufferedBytes = (socket: WebSocket): number =>
    socket.bufferedAmount + getUncountedBytes(socket);

  function recordBufferedBytes(socket: WebSocket, byteCount: number): void {
    totalBufferedBytes += byteCount - (bufferedBytesBySocket.get(socket) ?? 0);
    if (byteCount > 0) bufferedBytesBySocket.set(socket, byteCount);
    else bufferedBytesBySocket.delete(socket);
  }

  function terminateSlowClient(socket: WebSocket): void {
    metrics.disconnections.inc({ reason: 'slow_client' });
    recordBufferedBytes(socket, 0);
    socket.terminate();
  }

  /** Frees half of the node's limit, largest buffers first, so that it runs rarely. */
  function reduceBufferedBytes(): void {
    for (const socket of bufferedBytesBySocket.keys()) {
      recordBufferedBytes(socket, getBufferedBytes(socket));
    }
    for (const [socket] of [...bufferedBytesBySocket].sort(
      (first, second) => second[1] - first[1],
    )) {
      if (totalBufferedBytes <= limits.maxBufferedBytesPerNode / 2) break;
      terminateSlowClient(socket);
    }
  }

  function sendPayload(socket: WebSocket, payload: Buffer | string): void {
    if (socket.readyState !== WebSocket.OPEN) return;
    const uncountedBytes = getUncountedBytes(socket);
    socket.send(payload, TEXT_FRAME);
    if (socket.bufferedAmount === 0) return;
    const payloadBytes = Buffer.byteLength(payload);
    uncountedBytesBySocket.set(socket, uncountedBytes + payloadBytes - payload.length);
    const bufferedBytes = getBufferedBytes(socket);
    // One message may exceed the limit, so that a snapshot of any size can be delivered.
    if (bufferedBytes - payloadBytes > limits.maxBufferedBytesPerConnection) {
      return terminateSlowClient(socket);
    }
    recordBufferedBytes(socket, bufferedBytes);
    if (totalBufferedBytes > limits.maxBufferedBytesPerNode) reduceBufferedBytes();
  }

  return {
    sendPayload,
    closeWithError(socket, { code, message, retryAfterS }) {
      if (socket.readyState !== WebSocket.OPEN) return;
      metrics.disconnections.inc({ reason: code });
      sendPayload(socket, encodeMessage({ type: 'error', code, message, retryAfterS }));
      socket.close(POLICY_VIOLATION_CLOSE_CODE, code);
    },
    releaseSocket: (socket) => recordBufferedBytes(socket, 0),
  };
}
