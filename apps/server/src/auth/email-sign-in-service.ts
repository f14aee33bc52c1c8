import { randomInt } from 'node:crypto';
import {
  EMAIL_CODE_LIFETIME_MS,
  type EmailCodeRequest,
  type EmailSignInRequest,
  type SignInResponse,
} from '@traffic/core/api/auth';
import { ApiError } from '@traffic/core/api/errors';
import { EMAIL_CODE_LENGTH } from '@traffic/core/api/text-fields';
import { getDate, runTransaction, type CommunityContext } from '../community/community-context.ts';
import type { CallDependency } from '../community/dependency-guard.ts';
import { deleteRateLimitEvents } from '../community/rate-limit-repository.ts';
import { consumeRateLimits } from '../community/rate-limit-service.ts';
import { consumeEmailCode, replaceEmailCode } from './email-code-repository.ts';
import type { Mailer } from './mailer.ts';
import { signInIdentity } from './sign-in-service.ts';

export interface EmailSignInService {
  /** Never reads `users`, so neither the response nor its timing reveals an account. */
  sendCode(request: EmailCodeRequest, clientNetwork: string): Promise<void>;
  verifyCode(request: EmailSignInRequest, clientNetwork: string): Promise<SignInResponse>;
}

export function createEmailSignInService(
  context: CommunityContext,
  mailer: Mailer,
  callDependency: CallDependency,
): EmailSignInService {
  const hashCode = (email: string, code: string) => ({
    emailHash: context.keyring.hashValues('email', email),
    codeHash: context.keyring.hashValues('email-code', email, code),
  });

  return {
    async sendCode({ email, language }, clientNetwork) {
      const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
      // All `+tag` variants of an address reach one person.
      const mailbox = email.replace(/\+.*@/, '@');
      const addressEventIds = await runTransaction(context, async (transaction) => {
        await consumeRateLimits(transaction, { codesPerIp: clientNetwork });
        const eventIds = await consumeRateLimits(transaction, {
          hourlyCodesPerClient: `${email} ${clientNetwork}`,
          dailyCodesPerClient: `${mailbox} ${clientNetwork}`,
          codesPerEmail: mailbox,
        });
        const expiresAt = getDate(context, EMAIL_CODE_LIFETIME_MS);
        await replaceEmailCode(transaction.database, { ...hashCode(email, code), expiresAt });
        return eventIds;
      });
      try {
        await callDependency('mailer', () => mailer.sendSignInCode({ email, code, language }));
      } catch (error) {
        // Retries during a mail outage must not lock the address out after it.
        await deleteRateLimitEvents(context.database, addressEventIds);
        throw error;
      }
    },

    async verifyCode({ email, code, language }, clientNetwork) {
      // The attempt counts as a failure until it succeeds, so parallel guesses share the limits.
      const failureEventIds = await consumeRateLimits(context, {
        recentFailuresPerClient: `${email} ${clientNetwork}`,
        dailyFailuresPerClient: `${email} ${clientNetwork}`,
        failuresPerEmail: email,
        failuresPerIp: clientNetwork,
      });
      return runTransaction(context, async (transaction) => {
        const { database } = transaction;
        if (!(await consumeEmailCode(database, hashCode(email, code), getDate(context)))) {
          throw new ApiError('invalid_email_code', 'code is wrong, expired or already used');
        }
        await deleteRateLimitEvents(database, failureEventIds);
        return signInIdentity(transaction, { email, language });
      });
    },
  };
}
