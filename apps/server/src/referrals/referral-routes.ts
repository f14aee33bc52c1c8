import { referralEndpoints } from '@traffic/core/api/users';
import type { CommunityContext } from '../community/community-context.ts';
import type { AddEndpoints } from '../community/endpoint-router.ts';
import { redeemReferral } from './referral-service.ts';

export function addReferralRoutes(addEndpoints: AddEndpoints, context: CommunityContext): void {
  addEndpoints(referralEndpoints, {
    redeemReferral: ({ caller, body }) => redeemReferral(context, caller, body.code),
  });
}
