/**
 * Android stamps a fix with GPS time, from which the device's clock may differ by any amount.
 * Uncorrected, every fix would look too old to use, or would postpone dead reckoning.
 */
import { SECOND_MS } from '../time/clock.ts';

export interface ReceiverClock {
  /** The device's clock minus the receiver's. */
  offsetMs: number;
  /** The first of consecutive deliveries that were all late by the same amount. */
  lateDelivery: { receivedAt: number; lagMs: number } | null;
}

export const SYNCHRONIZED_CLOCK: ReceiverClock = { offsetMs: 0, lateDelivery: null };

const MAX_DELIVERY_DELAY_MS = 5 * SECOND_MS;
const JITTER_MS = SECOND_MS;
/** Old fixes after a resume arrive in a burst, so their lag does not stay constant for this long. */
const MIN_STEADY_LAG_MS = 2 * SECOND_MS;

function isDeliveryDelay(lagMs: number): boolean {
  return lagMs >= -JITTER_MS && lagMs <= MAX_DELIVERY_DELAY_MS;
}

/** `fixTimeMs` is the time of the newest fix in a delivery. */
export function updateReceiverClock(
  { offsetMs, lateDelivery }: ReceiverClock,
  fixTimeMs: number,
  nowMs: number,
): ReceiverClock {
  const lagMs = nowMs - fixTimeMs;
  if (isDeliveryDelay(lagMs - offsetMs)) return { offsetMs, lateDelivery: null };
  if (isDeliveryDelay(lagMs)) return SYNCHRONIZED_CLOCK;
  // No delay explains a fix from the future.
  if (lagMs < offsetMs) return { offsetMs: lagMs, lateDelivery: null };
  if (lateDelivery === null || Math.abs(lagMs - lateDelivery.lagMs) > JITTER_MS) {
    return { offsetMs, lateDelivery: { receivedAt: nowMs, lagMs } };
  }
  return nowMs - lateDelivery.receivedAt >= MIN_STEADY_LAG_MS
    ? { offsetMs: lagMs, lateDelivery: null }
    : { offsetMs, lateDelivery };
}
