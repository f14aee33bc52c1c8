/** The signed-in user's own account. */
import { z } from 'zod';
import { languageSchema } from '../settings/settings.ts';
import { emptyResponseSchema, type Endpoint } from './endpoint.ts';
import { displayNameSchema, referralCodeSchema } from './text-fields.ts';

export const roleSchema = z.enum(['driver', 'moderator']);
export type Role = z.infer<typeof roleSchema>;

export const profileSchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** Null for an Apple account that shared no address. */
  email: z.string().nullable(),
  role: roleSchema,
  isSuspended: z.boolean(),
  /** Thanks received over the life of the account. */
  thankCount: z.int(),
  referralCode: z.string(),
  /** Whether this account can still redeem another user's code. */
  redemptionStatus: z.enum(['available', 'redeemed', 'period_ended']),
  redemptionEndsAt: z.int(),
  adFree: z.boolean(),
  createdAt: z.int(),
});
export type Profile = z.infer<typeof profileSchema>;

const pushDeviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  /** The native token: hexadecimal for APNs, a registration token for FCM. */
  token: z.string().regex(/^[\w:-]{16,1024}$/),
  language: languageSchema,
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

export const userEndpoints = {
  getProfile: {
    method: 'GET',
    path: '/v1/me',
    summary: "Get the caller's profile",
    access: 'user',
    response: profileSchema,
  },
  updateProfile: {
    method: 'PATCH',
    path: '/v1/me',
    summary: 'Change the display name',
    access: 'contributor',
    body: z.object({ displayName: displayNameSchema }),
    response: profileSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/me',
    summary: 'Delete the account, erase its personal data and revoke its tokens',
    access: 'user',
    response: emptyResponseSchema,
  },
  registerPushDevice: {
    method: 'PUT',
    path: '/v1/me/push-device',
    summary: 'Send notifications to this device until its authentication session ends',
    access: 'user',
    body: pushDeviceSchema,
    response: emptyResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const referralEndpoints = {
  redeemReferral: {
    method: 'POST',
    path: '/v1/me/referral',
    summary: 'Redeem a referral code, which makes both accounts ad-free',
    access: 'contributor',
    body: z.object({ code: referralCodeSchema }),
    response: profileSchema,
  },
} as const satisfies Record<string, Endpoint>;
