import { IDLE_TIMEOUT_MS } from '../api/realtime.ts';
import { MINUTE_MS, SECOND_MS } from '../time/clock.ts';

const MAX_SERVER_SILENCE_MS = 15 * SECOND_MS;
/** The margin allows for a background browser tab, whose timers run once a minute. */
export const KEEP_ALIVE_INTERVAL_MS = IDLE_TIMEOUT_MS - MINUTE_MS;

/** A ping tests a silent connection, and keeps the server from closing a busy one as idle. */
export function isPingDue(timeSinceSendMs: number, timeSinceReceiveMs: number): boolean {
  return timeSinceReceiveMs >= MAX_SERVER_SILENCE_MS || timeSinceSendMs >= KEEP_ALIVE_INTERVAL_MS;
}
