/** Keeps an incident's counters, status and expiry equal to its votes, in an incident transaction. */
import { ApiError } from '@traffic/core/api/errors';
import type { VoteType } from '@traffic/core/api/reports';
import type { VoteRequest } from '@traffic/core/api/votes';
import { getExpiryAfterThanks } from '@traffic/core/incidents/lifetime';
import { getStatusByVotes } from '@traffic/core/incidents/severity';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import { tryConsumeRateLimits } from '../community/rate-limit-service.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import { toPublicIncident } from '../incidents/public-incident.ts';
import { getStatusByExpiry } from '../reports/incident-visibility.ts';
import { updateIncident } from '../reports/report-repository.ts';
import type { UserRow } from '../users/user-repository.ts';
import {
  deleteVotesOfUser,
  incrementThanksReceived,
  insertVote,
  listIncidentsAffectedByVoter,
} from './vote-repository.ts';

const COUNTER_BY_VOTE_TYPE = {
  thank: 'thankCount',
  cleared: 'clearedVoteCount',
  flag: 'flagCount',
} as const;

/** Stores the counter of `incident` plus `difference`, with the resulting status and expiry. */
export function changeVoteCount(
  transaction: CommunityContext,
  incident: IncidentRow,
  type: VoteType,
  difference: number,
): Promise<IncidentRow> {
  const now = getDate(transaction);
  const counter = COUNTER_BY_VOTE_TYPE[type];
  const count = Math.max(incident[counter] + difference, 0);
  let { status, expiresAt } = incident;
  if (type === 'thank')
    expiresAt = new Date(getExpiryAfterThanks(toPublicIncident(incident), count));
  // A status that something other than this type of vote has set stays.
  if (status === 'active' || status === getStatusByVotes(incident, type, incident[counter])) {
    status = getStatusByVotes(incident, type, count);
    if (status === 'active') status = getStatusByExpiry(expiresAt, now);
  }
  const changes = { [counter]: count, status, expiresAt, updatedAt: now };
  return updateIncident(transaction.database, incident.id, changes);
}

/** Returns the updated incident, or undefined when `voter` has already cast this vote. */
export async function recordVote(
  transaction: CommunityContext,
  voter: UserRow,
  incident: IncidentRow,
  vote: VoteRequest,
): Promise<IncidentRow | undefined> {
  const { database } = transaction;
  const identicalVotes = `${voter.rateLimitSubject} ${incident.id} ${vote.type}`;
  const limitResult = await tryConsumeRateLimits(transaction, { identicalVotes });
  const row = {
    ...vote,
    incidentId: incident.id,
    userId: voter.id,
    createdAt: getDate(transaction),
  };
  if (limitResult instanceof ApiError || !(await insertVote(database, row))) return undefined;
  if (vote.type === 'thank' && incident.authorId !== null) {
    await incrementThanksReceived(database, incident.authorId);
  }
  return changeVoteCount(transaction, incident, vote.type, 1);
}

/** Undoes the user's votes: counters, extended lifetimes, and the incidents that they ended. */
export async function reverseVotes(transaction: CommunityContext, userId: string): Promise<void> {
  const { database } = transaction;
  const rowsBefore = await listIncidentsAffectedByVoter(database, userId, getDate(transaction));
  await deleteVotesOfUser(database, userId);
  for (const row of rowsBefore) {
    let incident: IncidentRow = row;
    for (const type of row.voteTypes) {
      const { status, expiresAt } = await changeVoteCount(transaction, incident, type, -1);
      // The stored counters are already decremented, so those of `row` remain the starting point.
      incident = { ...row, status, expiresAt };
    }
  }
}
