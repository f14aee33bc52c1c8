import type { AccountSummary, IncidentReview } from '@traffic/core/api/moderation';
import type { CommunityContext } from '../community/community-context.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import { toPublicIncident } from '../incidents/public-incident.ts';
import { getPhotoPath } from '../photos/photo-access.ts';
import type { UserRow } from '../users/user-repository.ts';
import { listRemovalVotes, listUsers } from './moderation-repository.ts';

/** Has no email address: a moderator does not need one. */
export function toAccountSummary({
  id,
  displayName,
  suspendedAt,
  createdAt,
}: UserRow): AccountSummary {
  return { id, displayName, isSuspended: suspendedAt !== null, createdAt: createdAt.getTime() };
}

export async function loadIncidentReviews(
  context: CommunityContext,
  incidents: readonly IncidentRow[],
): Promise<IncidentReview[]> {
  const incidentIds = incidents.map(({ id }) => id);
  const votes = await listRemovalVotes(context.database, incidentIds);
  const userIds = [
    ...incidents.map(({ authorId }) => authorId),
    ...votes.map(({ userId }) => userId),
  ].filter((id) => id !== null);
  const users = await listUsers(context.database, userIds);
  const accountById = new Map(users.map((user) => [user.id, toAccountSummary(user)]));
  const findAccount = (id: string | null) => (id === null ? null : (accountById.get(id) ?? null));
  const votesByIncidentId = Map.groupBy(votes, ({ incidentId }) => incidentId);

  return Promise.all(
    incidents.map(async (incident) => {
      const review: IncidentReview = {
        incident: toPublicIncident(incident),
        photoPath: await getPhotoPath(context, incident),
        poster: findAccount(incident.authorId),
        flags: [],
        clearedVoters: [],
      };
      for (const { reason, userId } of votesByIncidentId.get(incident.id) ?? []) {
        const voter = findAccount(userId);
        if (reason) review.flags.push({ reason, voter });
        else if (voter) review.clearedVoters.push(voter);
      }
      return review;
    }),
  );
}
