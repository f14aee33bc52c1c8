import { ApiError } from '@traffic/core/api/errors';
import { runAsUser } from '../auth/access.ts';
import { notifyViewerChanges } from '../auth/session-repository.ts';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import type { Database } from '../database/database.ts';
import {
  createNotFoundError,
  getStatusByExpiry,
  requireIncident,
} from '../reports/incident-visibility.ts';
import { removeIncident } from '../reports/report-removal.ts';
import { listCurrentReports, updateIncident } from '../reports/report-repository.ts';
import { findUser, updateUser, type UserRow } from '../users/user-repository.ts';
import { reverseVotes } from '../votes/vote-counting.ts';
import { dismissFlags } from '../votes/vote-repository.ts';
import { insertAuditEntry } from './audit-repository.ts';

/** Returns false when the target was already in the requested state. */
type ApplyAction = (transaction: CommunityContext, targetId: string) => Promise<boolean>;

async function requireUser(database: Database, userId: string): Promise<UserRow> {
  const user = await findUser(database, 'id', userId);
  if (!user) throw new ApiError('not_found', `User ${userId} does not exist`);
  return user;
}

async function setSuspension(
  database: Database,
  user: UserRow,
  suspendedAt: Date | null,
): Promise<boolean> {
  if ((user.suspendedAt === null) === (suspendedAt === null)) return false;
  await updateUser(database, user.id, { suspendedAt });
  await notifyViewerChanges(database, [user.id]);
  return true;
}

const ACTIONS = {
  async restore_incident(transaction, incidentId) {
    const incident = await requireIncident(transaction.database, incidentId);
    if (incident.status === 'removed') throw createNotFoundError(incidentId);
    if (incident.status !== 'hidden') return false;
    await dismissFlags(transaction.database, incidentId);
    const updatedAt = getDate(transaction);
    const status = getStatusByExpiry(incident.expiresAt, updatedAt);
    await updateIncident(transaction.database, incidentId, { status, flagCount: 0, updatedAt });
    return true;
  },

  async remove_incident(transaction, incidentId) {
    const incident = await requireIncident(transaction.database, incidentId);
    if (incident.status === 'removed') return false;
    await removeIncident(transaction, incident);
    return true;
  },

  async suspend_user(transaction, userId) {
    const { database } = transaction;
    const user = await requireUser(database, userId);
    if (user.role === 'moderator') {
      throw new ApiError('forbidden', `User ${userId} is a moderator; revoke the role first`);
    }
    const now = getDate(transaction);
    if (!(await setSuspension(database, user, now))) return false;
    await reverseVotes(transaction, userId);
    for (const report of await listCurrentReports(database, userId, now)) {
      await removeIncident(transaction, report);
    }
    return true;
  },

  async reinstate_user({ database }, userId) {
    return setSuspension(database, await requireUser(database, userId), null);
  },
} satisfies Record<string, ApplyAction>;

/** Applies an action and writes its audit entry in one transaction. */
export function applyModeratorAction(
  context: CommunityContext,
  caller: UserRow,
  action: keyof typeof ACTIONS,
  targetId: string,
): Promise<void> {
  return runAsUser(context, caller, 'moderator', async (transaction, moderator) => {
    if (!(await ACTIONS[action](transaction, targetId))) return;
    const entry = { action, moderatorId: moderator.id, targetId, createdAt: getDate(context) };
    await insertAuditEntry(transaction.database, entry);
  });
}
