import type { Snapshot } from '../api/realtime.ts';
import { SECOND_MS } from '../time/clock.ts';

/** A server that takes longer than this to reply counts as offline. */
export const SLOW_REPLY_MS = 10 * SECOND_MS;
/** A slow reply is still awaited until this time, so that a large one can cross a slow link. */
export const REPLY_TIMEOUT_MS = 20 * SECOND_MS;

/** The part of the standard `WebSocket` that the client uses. */
export interface SubscriptionSocket {
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  send(text: string): void;
  close(): void;
}

export interface SnapshotFetch {
  /** Rejects with `ApiError` when the server refuses the request. */
  response: Promise<Snapshot>;
  abort(): void;
}

export interface RealtimeTransport {
  openSocket(): SubscriptionSocket;
  fetchSnapshot(query: Record<string, string>, token: string | null): SnapshotFetch;
}
