import { randomInt } from 'node:crypto';
import { REFERRAL_CODE_LENGTH } from '@traffic/core/api/text-fields';
import type { Profile } from '@traffic/core/api/users';
import { DAY_MS } from '@traffic/core/time/clock';
import type { UserRow } from '../users/user-repository.ts';

export const REDEMPTION_PERIOD_MS = 14 * DAY_MS;

/** Omits 0, O, 1 and I, which are misread. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function generateReferralCode(): string {
  const pickCharacter = () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  return Array.from({ length: REFERRAL_CODE_LENGTH }, pickCharacter).join('');
}

export function getRedemptionStatus(user: UserRow, now: Date): Profile['redemptionStatus'] {
  if (user.referredBy !== null) return 'redeemed';
  return now <= user.redemptionEndsAt ? 'available' : 'period_ended';
}
