import type { Profile } from '@traffic/core/api/users';
import { getRedemptionStatus } from '../referrals/referral-rules.ts';
import type { UserRow } from './user-repository.ts';

export function toProfile(user: UserRow, now: Date): Profile {
  return {
    id: user.id,
    displayName: user.displayName,
    email: user.email,
    role: user.role,
    isSuspended: user.suspendedAt !== null,
    thankCount: user.thankCount,
    referralCode: user.referralCode,
    redemptionStatus: getRedemptionStatus(user, now),
    redemptionEndsAt: user.redemptionEndsAt.getTime(),
    adFree: user.adFree,
    createdAt: user.createdAt.getTime(),
  };
}
