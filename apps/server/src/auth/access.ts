import type { Access } from '@traffic/core/api/endpoint';
import { ApiError } from '@traffic/core/api/errors';
import { lockKeys } from '../community/advisory-lock-repository.ts';
import { runTransaction, type CommunityContext } from '../community/community-context.ts';
import { runIncidentTransaction } from '../incidents/incident-transaction.ts';
import { findUser, type UserRow } from '../users/user-repository.ts';

export function assertAccess<User extends UserRow>(
  user: User | undefined,
  access: Access,
): asserts user is User {
  if (user === undefined) {
    throw new ApiError(
      'unauthenticated',
      'The bearer token is missing, invalid, expired or revoked',
    );
  }
  if ((access === 'contributor' || access === 'moderator') && user.suspendedAt !== null) {
    throw new ApiError('account_suspended', 'The account is suspended');
  }
  if (access === 'moderator' && !isModerator(user)) {
    throw new ApiError('forbidden', 'The operation requires the moderator role');
  }
}

export function isModerator(user: UserRow): boolean {
  return user.role === 'moderator' && user.suspendedAt === null;
}

/**
 * Runs a user's write in an incident transaction, and checks `access` again under its lock.
 * Suspension and deletion hold the same lock, so no request that was in flight outlives them.
 */
export function runAsUser<Result>(
  context: CommunityContext,
  caller: UserRow,
  access: Access,
  operation: (transaction: CommunityContext, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return runIncidentTransaction(context.database, async (database) => {
    const user = await findUser(database, 'id', caller.id);
    assertAccess(user, access);
    return operation({ ...context, database }, user);
  });
}

/**
 * Runs `operation` in a transaction that only the caller's own requests wait for. A frequent write
 * checks for a repeat and for its rate limit here, and then continues with `runAsUser`.
 */
export function runUserTransaction<Result>(
  context: CommunityContext,
  caller: UserRow,
  operation: (transaction: CommunityContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (transaction) => {
    await lockKeys(transaction.database, [caller.id]);
    return operation(transaction);
  });
}
