import { EMAIL_CODE_LIFETIME_MS } from '@traffic/core/api/auth';
import type { ErrorCode } from '@traffic/core/api/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@traffic/core/time/clock';

interface RateLimit {
  maxCount: number;
  /** The length of the rolling window. */
  windowMs: number;
  errorCode: ErrorCode;
}

const SEND_LIMIT = { errorCode: 'email_send_limit_reached' } as const;
const ATTEMPT_LIMIT = { errorCode: 'email_attempt_limit_reached' } as const;

/**
 * A limit per IP address allows for thousands of phones behind one carrier's NAT. A limit per
 * client counts one email address from one IP address. Strangers can exhaust a limit per email
 * address, so `email-sign-in-service.ts` has a fallback for each.
 */
export const RATE_LIMITS = {
  hourlyCodesPerClient: { maxCount: 5, windowMs: HOUR_MS, ...SEND_LIMIT },
  dailyCodesPerClient: { maxCount: 15, windowMs: DAY_MS, ...SEND_LIMIT },
  codesPerEmail: { maxCount: 20, windowMs: DAY_MS, ...SEND_LIMIT },
  /** Applies beyond `codesPerEmail`. The next code is allowed when the previous one expires. */
  fallbackCodesPerEmail: { maxCount: 1, windowMs: EMAIL_CODE_LIFETIME_MS, ...SEND_LIMIT },
  codesPerIp: { maxCount: 1000, windowMs: HOUR_MS, ...SEND_LIMIT },
  recentFailuresPerClient: { maxCount: 5, windowMs: 15 * MINUTE_MS, ...ATTEMPT_LIMIT },
  dailyFailuresPerClient: { maxCount: 10, windowMs: DAY_MS, ...ATTEMPT_LIMIT },
  failuresPerEmail: { maxCount: 20, windowMs: DAY_MS, ...ATTEMPT_LIMIT },
  failuresPerIp: { maxCount: 1000, windowMs: HOUR_MS, ...ATTEMPT_LIMIT },
  appleNoncesPerIp: { maxCount: 2000, windowMs: HOUR_MS, errorCode: 'rate_limited' },
  reports: { maxCount: 10, windowMs: HOUR_MS, errorCode: 'report_limit_reached' },
  /** Counts refused and repeated uploads too, because each costs an image decode. */
  photoUploads: { maxCount: 120, windowMs: HOUR_MS, errorCode: 'rate_limited' },
  /** Each edit is sent to every subscriber nearby. */
  noteEdits: { maxCount: 60, windowMs: HOUR_MS, errorCode: 'rate_limited' },
  thanks: { maxCount: 60, windowMs: HOUR_MS, errorCode: 'vote_limit_reached' },
  /** Cleared votes and flags, which can take an incident off the map. */
  removalVotes: { maxCount: 30, windowMs: HOUR_MS, errorCode: 'vote_limit_reached' },
  /** A block reveals which reports share a poster. */
  blocks: { maxCount: 10, windowMs: DAY_MS, errorCode: 'block_limit_reached' },
  referralAttempts: { maxCount: 20, windowMs: HOUR_MS, errorCode: 'rate_limited' },
} as const satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;
