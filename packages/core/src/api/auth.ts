/** Sign-in and sign-out. Requests carry the token as `Authorization: Bearer TOKEN`. */
import { z } from 'zod';
import { languageSchema } from '../settings/settings.ts';
import { MINUTE_MS } from '../time/clock.ts';
import { emptyResponseSchema, type Endpoint } from './endpoint.ts';
import { emailCodeSchema, emailSchema } from './text-fields.ts';
import { profileSchema } from './users.ts';

export const EMAIL_CODE_LIFETIME_MS = 10 * MINUTE_MS;

const signInResponseSchema = z.object({
  token: z.string(),
  profile: profileSchema,
  /** A new account has a generated display name, unless Apple supplied one. */
  isNewUser: z.boolean(),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;

const emailCodeRequestSchema = z.object({ email: emailSchema, language: languageSchema });
export type EmailCodeRequest = z.infer<typeof emailCodeRequestSchema>;

const emailSignInRequestSchema = emailCodeRequestSchema.extend({ code: emailCodeSchema });
export type EmailSignInRequest = z.infer<typeof emailSignInRequestSchema>;

const appleSignInRequestSchema = z.object({
  identityToken: z.string().min(1).max(4096),
  authorizationCode: z.string().min(1).max(512),
  /** Apple supplies it on the first sign-in only. Ignored unless it is a valid display name. */
  fullName: z.string().max(200).nullish(),
  language: languageSchema,
});
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;

export const authEndpoints = {
  requestEmailCode: {
    method: 'POST',
    path: '/v1/auth/email-codes',
    summary: 'Send a sign-in code, whether or not the address has an account',
    access: 'public',
    body: emailCodeRequestSchema,
    response: emptyResponseSchema,
  },
  signInWithEmail: {
    method: 'POST',
    path: '/v1/auth/email-sessions',
    summary: 'Exchange an email code for a token, creating the account if needed',
    access: 'public',
    body: emailSignInRequestSchema,
    response: signInResponseSchema,
  },
  createAppleNonce: {
    method: 'POST',
    path: '/v1/auth/apple-nonces',
    summary: 'Get a single-use nonce to pass unchanged to Sign in with Apple',
    access: 'public',
    response: z.object({ nonce: z.string() }),
  },
  signInWithApple: {
    method: 'POST',
    path: '/v1/auth/apple-sessions',
    summary: 'Exchange an Apple credential for a token, creating the account if needed',
    access: 'public',
    body: appleSignInRequestSchema,
    response: signInResponseSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/v1/auth/session',
    summary: "Revoke the caller's token and forget its push device",
    access: 'user',
    response: emptyResponseSchema,
  },
} as const satisfies Record<string, Endpoint>;
