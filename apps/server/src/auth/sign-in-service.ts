/** The last step of every sign-in method: from a verified identity to an account and a token. */
import { randomInt } from 'node:crypto';
import type { SignInResponse } from '@traffic/core/api/auth';
import type { Language } from '@traffic/core/settings/settings';
import { inheritBlocks } from '../blocks/block-repository.ts';
import { getDate, runTransaction, type CommunityContext } from '../community/community-context.ts';
import { lockKeys } from '../community/advisory-lock-repository.ts';
import { generateReferralCode, REDEMPTION_PERIOD_MS } from '../referrals/referral-rules.ts';
import { listDeletedUsers } from '../users/deleted-identity-repository.ts';
import { toProfile } from '../users/profile.ts';
import { findUser, insertUser, updateUser, type UserRow } from '../users/user-repository.ts';
import { notifyViewerChanges } from './session-repository.ts';
import { startSession } from './session-service.ts';

interface Credentials {
  email: string | null;
  appleSubject?: string | null;
  encryptedAppleToken?: string | null;
}

interface VerifiedIdentity extends Credentials {
  /** Used only for a new account, like `language`. */
  displayName?: string;
  language: Language;
}

const DEFAULT_NAME_PREFIXES: Record<Language, string> = { 'zh-TW': '駕駛', en: 'Driver ' };

/** Serializes the sign-ins and the deletion of one identity, and returns its keyed hashes. */
export async function lockIdentity(
  { database, keyring }: CommunityContext,
  { email, appleSubject }: Credentials,
): Promise<string[]> {
  const identityHashes = Object.entries({ email, appleSubject }).flatMap(([name, value]) =>
    value ? keyring.hashValues('identity', name, value) : [],
  );
  await lockKeys(database, identityHashes);
  return identityHashes;
}

function getInheritedState(deletedUser: UserRow): Partial<UserRow> {
  const { suspendedAt, rateLimitSubject, referredBy, redemptionEndsAt, adFree } = deletedUser;
  return { suspendedAt, rateLimitSubject, referredBy, redemptionEndsAt, adFree };
}

/** Deleting an account resets neither a suspension, a block, a rate limit nor a referral. */
async function createUser(
  transaction: CommunityContext,
  values: Credentials & { displayName: string },
  identityHashes: readonly string[],
): Promise<UserRow> {
  const { database } = transaction;
  const createdAt = getDate(transaction);
  const deletedUsers = await listDeletedUsers(database, identityHashes, createdAt);
  let user;
  while (!user) {
    user = await insertUser(database, {
      ...values,
      referralCode: generateReferralCode(),
      redemptionEndsAt: getDate(transaction, REDEMPTION_PERIOD_MS),
      createdAt,
      ...(deletedUsers[0] && getInheritedState(deletedUsers[0])),
    });
  }
  if (deletedUsers.length > 0) {
    const deletedUserIds = deletedUsers.map(({ id }) => id);
    await notifyViewerChanges(database, await inheritBlocks(database, user.id, deletedUserIds));
  }
  return user;
}

/** The caller has verified `identity`. An Apple identity joins the account of its address. */
export function signInIdentity(
  context: CommunityContext,
  identity: VerifiedIdentity,
): Promise<SignInResponse> {
  const { email, appleSubject, encryptedAppleToken, language } = identity;
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const identityHashes = await lockIdentity(transaction, identity);
    const emailUser = email ? await findUser(database, 'email', email) : undefined;
    let user = emailUser;
    if (appleSubject) {
      user = await findUser(database, 'appleSubject', appleSubject);
      if (emailUser?.appleSubject === null) user ??= emailUser;
      user &&= await updateUser(database, user.id, { appleSubject, encryptedAppleToken });
    }
    const isNewUser = user === undefined;
    user ??= await createUser(
      transaction,
      {
        email: emailUser ? null : email,
        appleSubject,
        encryptedAppleToken,
        displayName:
          identity.displayName ?? `${DEFAULT_NAME_PREFIXES[language]}${randomInt(1000, 10_000)}`,
      },
      identityHashes,
    );
    const token = await startSession(transaction, user.id);
    return { token, profile: toProfile(user, getDate(context)), isNewUser };
  });
}
