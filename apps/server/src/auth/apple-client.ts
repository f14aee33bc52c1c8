/** The Sign in with Apple REST API. */
import type { KeyObject } from 'node:crypto';
import { ApiError } from '@traffic/core/api/errors';
import { createRemoteJWKSet, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

export interface AppleCredentials {
  teamId: string;
  bundleId: string;
  keyId: string;
  privateKey: KeyObject;
}

interface AppleIdentity {
  subject: string;
  /** Null unless Apple has verified it. */
  email: string | null;
  nonce: string | null;
}

export interface AppleClient {
  verifyIdentityToken(identityToken: string): Promise<AppleIdentity>;
  /** Returns the refresh token. Refuses a code that was issued to another `subject`. */
  exchangeCode(code: string, subject: string, signal: AbortSignal): Promise<string>;
  revokeToken(refreshToken: string, signal: AbortSignal): Promise<void>;
}

const APPLE_ISSUER = 'https://appleid.apple.com';
/** These mean that Apple's key set could not be read, and say nothing about the token. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string().optional(),
  email: z.string().optional(),
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
});
const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/** Uses the system clock, because Apple issues and checks tokens in real time. */
export function createAppleClient(
  { teamId, bundleId, keyId, privateKey }: AppleCredentials,
  baseUrl = APPLE_ISSUER,
): AppleClient {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', baseUrl));

  async function postForm(
    path: string,
    fields: Record<string, string>,
    signal: AbortSignal,
  ): Promise<string> {
    const clientSecret = await new SignJWT({ iss: teamId, sub: bundleId, aud: APPLE_ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    const response = await fetch(new URL(path, baseUrl), {
      method: 'POST',
      body: new URLSearchParams({ client_id: bundleId, client_secret: clientSecret, ...fields }),
      signal,
    });
    const text = await response.text();
    if (response.ok) return text;
    if (text.includes('"invalid_grant"')) {
      throw new ApiError('invalid_apple_credential', `Apple's ${path} returned invalid_grant`);
    }
    throw new Error(`Apple's ${path} returned status ${response.status}: ${text.slice(0, 200)}`);
  }

  async function verifyIdentityToken(identityToken: string): Promise<AppleIdentity> {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience: bundleId,
        requiredClaims: ['sub', 'exp'],
      });
      const { sub, nonce = null, email = null, email_verified } = claimsSchema.parse(payload);
      return { subject: sub, nonce, email: email_verified ? email : null };
    } catch (error) {
      if (!(error instanceof errors.JOSEError) || KEY_SET_ERROR_CODES.includes(error.code)) {
        throw error;
      }
      throw new ApiError('invalid_apple_credential', `identityToken is invalid: ${error.message}`);
    }
  }

  return {
    verifyIdentityToken,
    async exchangeCode(code, subject, signal) {
      const text = await postForm(
        '/auth/token',
        { grant_type: 'authorization_code', code },
        signal,
      );
      const tokens = tokenResponseSchema.parse(JSON.parse(text));
      if ((await verifyIdentityToken(tokens.id_token)).subject !== subject) {
        throw new ApiError(
          'invalid_apple_credential',
          'authorizationCode and identityToken have different subjects',
        );
      }
      return tokens.refresh_token;
    },
    async revokeToken(token, signal) {
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' }, signal);
    },
  };
}
