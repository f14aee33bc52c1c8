import type { Profile } from '@traffic/core/api/users';
import { DAY_MS } from '@traffic/core/time/clock';
import { assertAccess, runAsUser } from '../auth/access.ts';
import { insertAppleRevocation } from '../auth/apple-repository.ts';
import type { AppleSignInService } from '../auth/apple-sign-in-service.ts';
import { deleteSessions } from '../auth/session-repository.ts';
import { lockIdentity } from '../auth/sign-in-service.ts';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import type { ContentFilter } from '../community/content-filter.ts';
import type { PhotoService } from '../photos/photo-service.ts';
import { detachVotes } from '../votes/vote-counting.ts';
import { eraseAccount } from './account-erasure-repository.ts';
import { insertDeletedIdentities } from './deleted-identity-repository.ts';
import { toProfile } from './profile.ts';
import { updateUser, type UserRow } from './user-repository.ts';

const IDENTITY_HASH_RETENTION_MS = 90 * DAY_MS;
const REVOCATION_RETRY_PERIOD_MS = 7 * DAY_MS;

export interface UserService {
  setDisplayName(caller: UserRow, displayName: string): Promise<Profile>;
  /** Succeeds while Apple or the photo store is down; jobs then finish their part. */
  deleteAccount(caller: UserRow): Promise<void>;
}

interface UserDependencies {
  contentFilter: ContentFilter;
  photos: PhotoService;
  appleSignIn: AppleSignInService;
}

export function createUserService(
  context: CommunityContext,
  { contentFilter, photos, appleSignIn }: UserDependencies,
): UserService {
  async function eraseUser(transaction: CommunityContext, user: UserRow) {
    const { database } = transaction;
    await insertDeletedIdentities(database, await lockIdentity(transaction, user), {
      userId: user.id,
      expiresAt: getDate(context, IDENTITY_HASH_RETENTION_MS),
    });
    const appleToken = user.encryptedAppleToken;
    if (appleToken !== null) {
      await insertAppleRevocation(
        database,
        appleToken,
        getDate(context, REVOCATION_RETRY_PERIOD_MS),
      );
    }
    await detachVotes(transaction, user);
    const photoIds = await eraseAccount(database, user.id, getDate(context));
    await deleteSessions(database, { userId: user.id });
    return { photoIds, appleToken };
  }

  return {
    async setDisplayName(caller, displayName) {
      contentFilter.assertAllowed('displayName', displayName);
      const user = await updateUser(context.database, caller.id, { displayName });
      assertAccess(user, 'user');
      return toProfile(user, getDate(context));
    },

    async deleteAccount(caller) {
      const { photoIds, appleToken } = await runAsUser(context, caller, 'user', eraseUser);
      await Promise.all([
        photos.discardPhotos(photoIds),
        appleSignIn.revokeTokens(appleToken === null ? [] : [appleToken]),
      ]);
    },
  };
}
