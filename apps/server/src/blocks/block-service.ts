import { ApiError } from '@traffic/core/api/errors';
import { runAsUser } from '../auth/access.ts';
import { notifyViewerChanges } from '../auth/session-repository.ts';
import { getDate, runTransaction, type CommunityContext } from '../community/community-context.ts';
import { consumeRateLimits } from '../community/rate-limit-service.ts';
import {
  createNotFoundError,
  isPublicStatus,
  requireIncident,
} from '../reports/incident-visibility.ts';
import type { UserRow } from '../users/user-repository.ts';
import { deleteBlock, findBlock, insertBlock, type BlockRow } from './block-repository.ts';

/** Blocks the poster of an incident. */
export function blockUser(
  context: CommunityContext,
  caller: UserRow,
  incidentId: string,
): Promise<BlockRow> {
  return runAsUser(context, caller, 'user', async (transaction, user) => {
    const { database } = transaction;
    const { authorId, status, kind, createdAt } = await requireIncident(database, incidentId);
    // A user who flags a report and then blocks its poster may have just hidden it.
    if (!isPublicStatus(status) && status !== 'hidden') throw createNotFoundError(incidentId);
    if (authorId === null) throw new ApiError('no_poster', `Incident ${incidentId} has no poster`);
    if (authorId === user.id) {
      throw new ApiError('own_report', `Incident ${incidentId} is a report of the caller`);
    }
    const existingBlock = await findBlock(database, user.id, authorId);
    if (existingBlock) return existingBlock;
    await consumeRateLimits(transaction, { blocks: user.rateLimitSubject });
    await notifyViewerChanges(database, [user.id]);
    return insertBlock(database, {
      blockerId: user.id,
      blockedId: authorId,
      reportKind: kind,
      reportCreatedAt: createdAt,
      createdAt: getDate(context),
    });
  });
}

export function unblockUser(
  context: CommunityContext,
  caller: UserRow,
  blockId: string,
): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    const isDeleted = await deleteBlock(database, caller.id, blockId);
    if (isDeleted) await notifyViewerChanges(database, [caller.id]);
  });
}
