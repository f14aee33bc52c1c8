import { IDLE_TIMEOUT_MS } from '../api/realtime.ts';
import { SECOND_MS } from '../time/clock.ts';

const MAX_SERVER_SILENCE_MS = 15 * SECOND_MS;

/** A ping tests a silent connection, and keeps the server from closing a busy one as idle. */
export function isPingDue(timeSinceSendMs: number, timeSinceReceiveMs: number): boolean {
  return timeSinceReceiveMs >= MAX_SERVER_SILENCE_MS || timeSinceSendMs >= IDLE_TIMEOUT_MS / 2;
}
