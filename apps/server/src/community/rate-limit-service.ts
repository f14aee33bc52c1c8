/** Rolling-window limits, kept in PostgreSQL so that they hold across nodes. */
import { ApiError } from '@traffic/core/api/errors';
import { SECOND_MS } from '@traffic/core/time/clock';
import { lockKeys } from './advisory-lock-repository.ts';
import { getDate, runTransaction, type CommunityContext } from './community-context.ts';
import { findReleaseTime, insertRateLimitEvents } from './rate-limit-repository.ts';
import { RATE_LIMITS, type RateLimitName } from './rate-limits.ts';

/** Maps each limit to whom it applies: an address or an account. Stored only as a keyed hash. */
type SubjectByLimit = Partial<Record<RateLimitName, string>>;

/** Counts one event against all limits or none. Returns the event ids, or the longest refusal. */
export function tryConsumeRateLimits(
  context: CommunityContext,
  subjectByLimit: SubjectByLimit,
): Promise<number[] | ApiError> {
  const limits = Object.entries(subjectByLimit).map(([name, subject]) => ({
    ...RATE_LIMITS[name as RateLimitName],
    name,
    keyHash: context.keyring.hashValues('rate-limit', name, subject),
  }));
  return runTransaction(context, async ({ database }) => {
    await lockKeys(
      database,
      limits.map((limit) => limit.keyHash),
    );
    const now = getDate(context);
    let refusal: ApiError | undefined;
    for (const { name, keyHash, maxCount, windowMs, errorCode } of limits) {
      const releaseTime = (await findReleaseTime(database, keyHash, maxCount, now)) ?? now;
      const retryAfterS = Math.ceil((releaseTime.getTime() - now.getTime()) / SECOND_MS);
      if (retryAfterS <= (refusal?.retryAfterS ?? 0)) continue;
      const message = `Limit ${name} (${maxCount} per ${windowMs / SECOND_MS} s) is reached; retry in ${retryAfterS} s`;
      refusal = new ApiError(errorCode, message, retryAfterS);
    }
    if (refusal) return refusal;
    return insertRateLimitEvents(
      database,
      limits.map(({ keyHash, windowMs }) => ({ keyHash, expiresAt: getDate(context, windowMs) })),
    );
  });
}

/** Like `tryConsumeRateLimits`, but throws the refusal. */
export async function consumeRateLimits(
  context: CommunityContext,
  subjectByLimit: SubjectByLimit,
): Promise<number[]> {
  const result = await tryConsumeRateLimits(context, subjectByLimit);
  if (result instanceof ApiError) throw result;
  return result;
}
