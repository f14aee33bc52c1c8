import { ApiError } from '@traffic/core/api/errors';
import type { Profile } from '@traffic/core/api/users';
import { runAsUser } from '../auth/access.ts';
import { notifyViewerChanges } from '../auth/session-repository.ts';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import { consumeRateLimits } from '../community/rate-limit-service.ts';
import { toProfile } from '../users/profile.ts';
import { findUser, updateUser, type UserRow } from '../users/user-repository.ts';
import { getRedemptionStatus } from './referral-rules.ts';

function assertCanRedeem(user: UserRow, code: string, now: Date): void {
  if (code === user.referralCode) {
    throw new ApiError('referral_own_code', `code ${code} belongs to the caller`);
  }
  const status = getRedemptionStatus(user, now);
  if (status === 'redeemed') {
    throw new ApiError('referral_already_redeemed', 'The account has already redeemed a code');
  }
  if (status === 'period_ended') {
    const endTime = user.redemptionEndsAt.toISOString();
    throw new ApiError('referral_period_ended', `The redemption period ended at ${endTime}`);
  }
}

export async function redeemReferral(
  context: CommunityContext,
  caller: UserRow,
  code: string,
): Promise<Profile> {
  // Outside the transaction, so that a wrong guess still counts.
  await consumeRateLimits(context, { referralAttempts: caller.rateLimitSubject });
  return runAsUser(context, caller, 'contributor', async ({ database }, user) => {
    const now = getDate(context);
    assertCanRedeem(user, code, now);
    const referrer = await findUser(database, 'referralCode', code);
    if (!referrer) throw new ApiError('referral_code_not_found', `code ${code} does not exist`);
    const changes = { referredBy: referrer.id, adFree: true };
    await updateUser(database, user.id, changes);
    await updateUser(database, referrer.id, { adFree: true });
    await notifyViewerChanges(database, [user.id, referrer.id]);
    return toProfile({ ...user, ...changes }, now);
  });
}
