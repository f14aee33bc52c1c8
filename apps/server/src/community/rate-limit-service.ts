/** Rolling-window limits, kept in PostgreSQL so that they hold across nodes. */
import { ApiError } from '@traffic/core/api/errors';
import { SECOND_MS } from '@traffic/core/time/clock';
import { getDate, type CommunityContext } from './community-context.ts';
import { insertEventsWithinLimits } from './rate-limit-repository.ts';
import { RATE_LIMITS, type RateLimitName } from './rate-limits.ts';

/** Maps each limit to whom it applies: an address or an account. Stored only as a keyed hash. */
type SubjectByLimit = Partial<Record<RateLimitName, string>>;

/** Counts one event against all limits or none. Returns the event ids, or the longest refusal. */
export async function tryConsumeRateLimits(
  context: CommunityContext,
  subjectByLimit: SubjectByLimit,
): Promise<number[] | ApiError> {
  const now = getDate(context);
  const limits = Object.entries(subjectByLimit).map(([name, subject]) => {
    const limit = RATE_LIMITS[name as RateLimitName];
    const keyHash = context.keyring.hashValues('rate-limit', name, subject);
    return { ...limit, name, keyHash, expiresAt: new Date(now.getTime() + limit.windowMs) };
  });
  const results = await insertEventsWithinLimits(context.database, limits, now);
  const [refusal] = results
    .filter((result) => result.releaseTime !== null)
    .sort((first, second) => second.releaseTime.getTime() - first.releaseTime.getTime());
  if (!refusal) return results.flatMap(({ eventId }) => eventId ?? []);

  const { name, maxCount, windowMs, errorCode } = limits.find(
    ({ keyHash }) => keyHash === refusal.keyHash,
  )!;
  const retryAfterS = Math.ceil((refusal.releaseTime.getTime() - now.getTime()) / SECOND_MS);
  const message = `Limit ${name} (${maxCount} per ${windowMs / SECOND_MS} s) is reached; retry in ${retryAfterS} s`;
  return new ApiError(errorCode, message, retryAfterS);
}

/** As `tryConsumeRateLimits`, but throws the refusal. */
export async function consumeRateLimits(
  context: CommunityContext,
  subjectByLimit: SubjectByLimit,
): Promise<number[]> {
  const result = await tryConsumeRateLimits(context, subjectByLimit);
  if (result instanceof ApiError) throw result;
  return result;
}
