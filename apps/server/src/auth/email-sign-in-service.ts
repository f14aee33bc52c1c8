/**
 * Strangers can exhaust the limits of an address, and must not lock its owner out. So the owner can
 * always obtain a valid code, and its long form, which cannot be guessed, is exempt from them.
 */
import { randomInt } from 'node:crypto';
import {
  EMAIL_CODE_LIFETIME_MS,
  type EmailCodeRequest,
  type EmailSignInRequest,
  type SignInResponse,
} from '@traffic/core/api/auth';
import { ApiError } from '@traffic/core/api/errors';
import { EMAIL_CODE_LENGTH, LONG_EMAIL_CODE_LENGTH } from '@traffic/core/api/text-fields';
import { getDate, runTransaction, type CommunityContext } from '../community/community-context.ts';
import type { CallDependency } from '../community/dependency-guard.ts';
import { deleteRateLimitEvents } from '../community/rate-limit-repository.ts';
import { consumeRateLimits, tryConsumeRateLimits } from '../community/rate-limit-service.ts';
import { consumeEmailCode, hasValidEmailCode, replaceEmailCode } from './email-code-repository.ts';
import type { Mailer } from './mailer.ts';
import { signInIdentity } from './sign-in-service.ts';

export interface EmailSignInService {
  /** Never reads `users`, so neither the response nor its timing reveals an account. */
  sendCode(request: EmailCodeRequest, clientNetwork: string): Promise<void>;
  verifyCode(request: EmailSignInRequest, clientNetwork: string): Promise<SignInResponse>;
}

/** All `+tag` variants of an address reach one person. */
function getMailbox(email: string): string {
  return email.replace(/\+.*@/, '@');
}

export function createEmailSignInService(
  context: CommunityContext,
  mailer: Mailer,
  callDependency: CallDependency,
): EmailSignInService {
  const { keyring } = context;
  const hashEmail = (email: string) => keyring.hashValues('email', email);
  const hashCode = (email: string, code: string) => keyring.hashValues('email-code', email, code);

  /** Returns the event ids, or null when the limits are reached and `email` has a valid code. */
  async function consumeMailboxLimit(
    transaction: CommunityContext,
    email: string,
  ): Promise<number[] | null> {
    const mailbox = getMailbox(email);
    let result = await tryConsumeRateLimits(transaction, { codesPerEmail: mailbox });
    if (result instanceof ApiError) {
      // The code of a variant does not sign in to the plain address, so that has its own fallback.
      const subject = `${mailbox} ${email === mailbox ? 'plain' : 'tagged'}`;
      result = await tryConsumeRateLimits(transaction, { fallbackCodesPerEmail: subject });
    }
    if (!(result instanceof ApiError)) return result;
    if (await hasValidEmailCode(transaction.database, hashEmail(email), getDate(context)))
      return null;
    throw result;
  }

  return {
    async sendCode({ email, language }, clientNetwork) {
      const longCode = Array.from({ length: LONG_EMAIL_CODE_LENGTH }, () => randomInt(10)).join('');
      const code = longCode.slice(0, EMAIL_CODE_LENGTH);
      const addressEventIds = await runTransaction(context, async (transaction) => {
        await consumeRateLimits(transaction, { codesPerIp: clientNetwork });
        const mailboxEventIds = await consumeMailboxLimit(transaction, email);
        if (mailboxEventIds === null) return null;
        const clientEventIds = await consumeRateLimits(transaction, {
          hourlyCodesPerClient: `${email} ${clientNetwork}`,
          dailyCodesPerClient: `${getMailbox(email)} ${clientNetwork}`,
        });
        await replaceEmailCode(transaction.database, {
          emailHash: hashEmail(email),
          codeHash: hashCode(email, code),
          longCodeHash: hashCode(email, longCode),
          expiresAt: getDate(context, EMAIL_CODE_LIFETIME_MS),
        });
        return [...mailboxEventIds, ...clientEventIds];
      });
      if (addressEventIds === null) return;
      try {
        await callDependency('mailer', () =>
          mailer.sendSignInCode({ email, code, longCode, language }),
        );
      } catch (error) {
        // Retries during a mail outage must not lock the address out after it.
        await deleteRateLimitEvents(context.database, addressEventIds);
        throw error;
      }
    },

    async verifyCode({ email, code, language }, clientNetwork) {
      // The attempt counts as a failure until it succeeds, so parallel guesses share the limits.
      const failureEventIds = await consumeRateLimits(context, {
        failuresPerIp: clientNetwork,
        ...(code.length < LONG_EMAIL_CODE_LENGTH && {
          recentFailuresPerClient: `${email} ${clientNetwork}`,
          dailyFailuresPerClient: `${email} ${clientNetwork}`,
          failuresPerEmail: email,
        }),
      });
      const hashes = { emailHash: hashEmail(email), codeHash: hashCode(email, code) };
      return runTransaction(context, async (transaction) => {
        const { database } = transaction;
        if (!(await consumeEmailCode(database, hashes, getDate(context)))) {
          throw new ApiError('invalid_email_code', 'code is wrong, expired or already used');
        }
        await deleteRateLimitEvents(database, failureEventIds);
        return signInIdentity(transaction, { email, language });
      });
    },
  };
}
