import { ApiError } from '@traffic/core/api/errors';
import type { IncidentDetail } from '@traffic/core/api/reports';
import type { VoteRequest } from '@traffic/core/api/votes';
import { runAsUser, runUserTransaction } from '../auth/access.ts';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import { consumeRateLimits } from '../community/rate-limit-service.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import type { NotificationService } from '../notifications/notification-service.ts';
import { loadIncidentDetail } from '../reports/incident-detail.ts';
import { requireVisibleIncident } from '../reports/incident-visibility.ts';
import type { UserRow } from '../users/user-repository.ts';
import { recordVote } from './vote-counting.ts';
import { listVoteTypes } from './vote-repository.ts';

export interface VoteService {
  castVote(caller: UserRow, incidentId: string, vote: VoteRequest): Promise<IncidentDetail>;
}

interface VoteResult {
  incident: IncidentRow;
  isNewVote: boolean;
}

async function applyNewVote(
  transaction: CommunityContext,
  voter: UserRow,
  incidentId: string,
  vote: VoteRequest,
): Promise<VoteResult> {
  const incident = await requireVisibleIncident(transaction.database, incidentId, voter);
  if (incident.authorId === voter.id) {
    throw new ApiError('own_report', `Incident ${incidentId} is a report of the caller`);
  }
  // The expiry job runs once a minute, so `status` alone can be out of date.
  if (incident.status !== 'active' || incident.expiresAt <= getDate(transaction)) {
    throw new ApiError('incident_not_active', `Incident ${incidentId} has ended`);
  }
  const updatedIncident = await recordVote(transaction, voter, incident, vote);
  return { incident: updatedIncident ?? incident, isNewVote: updatedIncident !== undefined };
}

function applyVote(
  context: CommunityContext,
  voter: UserRow,
  incidentId: string,
  vote: VoteRequest,
): Promise<VoteResult> {
  return runUserTransaction(context, voter, async (transaction) => {
    const { database } = transaction;
    if ((await listVoteTypes(database, incidentId, voter.id)).includes(vote.type)) {
      const incident = await requireVisibleIncident(database, incidentId, voter);
      return { incident, isNewVote: false };
    }
    const limitName = vote.type === 'thank' ? 'thanks' : 'removalVotes';
    await consumeRateLimits(transaction, { [limitName]: voter.rateLimitSubject });
    return runAsUser(transaction, voter, 'contributor', () =>
      applyNewVote(transaction, voter, incidentId, vote),
    );
  });
}

export function createVoteService(
  context: CommunityContext,
  notifications: NotificationService,
): VoteService {
  return {
    async castVote(caller, incidentId, vote) {
      const { incident, isNewVote } = await applyVote(context, caller, incidentId, vote);
      const isHidden = incident.status === 'hidden';
      if (isNewVote && vote.type === 'thank') notifications.notifyPoster('thanked', incident);
      if (isNewVote && isHidden) notifications.notifyPoster('hidden', incident);
      // The user whose flag hid the report must not receive a signed path to its photo.
      return loadIncidentDetail(
        context,
        isHidden ? { ...incident, photoId: null } : incident,
        caller,
      );
    },
  };
}
