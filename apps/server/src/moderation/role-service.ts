import type { Role } from '@traffic/core/api/users';
import type { Clock } from '@traffic/core/time/clock';
import { notifyViewerChanges } from '../auth/session-repository.ts';
import { getDate } from '../community/community-context.ts';
import type { Database } from '../database/database.ts';
import { findUser, updateUser } from '../users/user-repository.ts';
import { insertAuditEntry } from './audit-repository.ts';

/** An operator's action, which has no route. Returns false when no account has `email`. */
export function setUserRole(
  context: { database: Database; clock: Clock },
  email: string,
  role: Role,
): Promise<boolean> {
  return context.database.transaction().execute(async (transaction) => {
    const user = await findUser(transaction, 'email', email);
    if (!user) return false;
    if (user.role === role) return true;
    await updateUser(transaction, user.id, { role });
    await insertAuditEntry(transaction, {
      action: role === 'moderator' ? 'grant_moderator' : 'revoke_moderator',
      targetId: user.id,
      createdAt: getDate(context),
    });
    await notifyViewerChanges(transaction, [user.id]);
    return true;
  });
}
