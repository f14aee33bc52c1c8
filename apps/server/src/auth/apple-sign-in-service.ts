import { randomBytes } from 'node:crypto';
import type { AppleSignInRequest, SignInResponse } from '@traffic/core/api/auth';
import { ApiError } from '@traffic/core/api/errors';
import { displayNameSchema, emailSchema } from '@traffic/core/api/text-fields';
import { MINUTE_MS } from '@traffic/core/time/clock';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import type { ContentFilter } from '../community/content-filter.ts';
import type { CallDependency } from '../community/dependency-guard.ts';
import { consumeRateLimits } from '../community/rate-limit-service.ts';
import type { AppleClient } from './apple-client.ts';
import {
  consumeAppleNonce,
  deleteAppleRevocation,
  insertAppleNonce,
  listAppleRevocations,
} from './apple-repository.ts';
import { signInIdentity } from './sign-in-service.ts';

const NONCE_LIFETIME_MS = 10 * MINUTE_MS;
const REVOCATION_BATCH_SIZE = 50;

export interface AppleSignInService {
  createNonce(clientNetwork: string): Promise<string>;
  verifyCredential(request: AppleSignInRequest): Promise<SignInResponse>;
  /** Never rejects: a token that Apple did not revoke stays pending. */
  revokeTokens(encryptedTokens: readonly string[]): Promise<void>;
  revokePendingTokens(): Promise<void>;
}

interface AppleSignInDependencies {
  appleClient: AppleClient | undefined;
  contentFilter: ContentFilter;
  callDependency: CallDependency;
}

export function createAppleSignInService(
  context: CommunityContext,
  { appleClient, contentFilter, callDependency }: AppleSignInDependencies,
): AppleSignInService {
  const { database, keyring } = context;
  const hashNonce = (nonce: string) => keyring.hashValues('apple-nonce', nonce);

  function requireClient(): AppleClient {
    if (appleClient) return appleClient;
    throw new ApiError('apple_sign_in_disabled', 'Sign in with Apple is not configured');
  }

  async function revokeTokens(encryptedTokens: readonly string[]): Promise<void> {
    await Promise.allSettled(
      encryptedTokens.map(async (encryptedToken) => {
        await callDependency('apple', async (signal) =>
          requireClient().revokeToken(await keyring.decryptText(encryptedToken), signal),
        );
        await deleteAppleRevocation(database, encryptedToken);
      }),
    );
  }

  return {
    async createNonce(clientNetwork) {
      requireClient();
      await consumeRateLimits(context, { appleNoncesPerIp: clientNetwork });
      const nonce = randomBytes(32).toString('base64url');
      await insertAppleNonce(database, hashNonce(nonce), getDate(context, NONCE_LIFETIME_MS));
      return nonce;
    },

    async verifyCredential({ identityToken, authorizationCode, fullName, language }) {
      const client = requireClient();
      const { subject, email, nonce } = await callDependency('apple', () =>
        client.verifyIdentityToken(identityToken),
      );
      if (!nonce || !(await consumeAppleNonce(database, hashNonce(nonce), getDate(context)))) {
        throw new ApiError(
          'invalid_apple_credential',
          'The nonce of identityToken is missing, unknown, expired or already used',
        );
      }
      const refreshToken = await callDependency('apple', (signal) =>
        client.exchangeCode(authorizationCode, subject, signal),
      );
      const displayName = displayNameSchema.safeParse(fullName).data;
      return signInIdentity(context, {
        email: emailSchema.safeParse(email).data ?? null,
        appleSubject: subject,
        encryptedAppleToken: await keyring.encryptText(refreshToken),
        displayName: displayName && contentFilter.isAllowed(displayName) ? displayName : undefined,
        language,
      });
    },

    revokeTokens,
    revokePendingTokens: async () =>
      revokeTokens(await listAppleRevocations(database, REVOCATION_BATCH_SIZE)),
  };
}
