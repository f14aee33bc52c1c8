/** Keeps an incident's counters, status and expiry equal to its votes, in an incident transaction. */
import type { VoteType } from '@traffic/core/api/reports';
import type { VoteRequest } from '@traffic/core/api/votes';
import { DEFAULT_LIFETIME_MS, extendExpiry } from '@traffic/core/incidents/lifetime';
import { getStatusByVotes } from '@traffic/core/incidents/severity';
import { DAY_MS } from '@traffic/core/time/clock';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import { insertRateLimitEvents } from '../community/rate-limit-repository.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import { toPublicIncident } from '../incidents/public-incident.ts';
import { getStatusByExpiry } from '../reports/incident-visibility.ts';
import { updateIncident } from '../reports/report-repository.ts';
import type { UserRow } from '../users/user-repository.ts';
import {
  deleteVotesOfUser,
  detachVotesOfUser,
  incrementThanksReceived,
  insertVote,
  listIncidentsAffectedByVoter,
  type VotedIncident,
} from './vote-repository.ts';

const COUNTER_BY_VOTE_TYPE = {
  thank: 'thankCount',
  cleared: 'clearedVoteCount',
  flag: 'flagCount',
} as const;

/** The same for every account of one identity. */
function hashVote(
  { keyring }: CommunityContext,
  voter: UserRow,
  { incidentId, type }: { incidentId: string; type: VoteType },
): string {
  return keyring.hashValues('vote', voter.rateLimitSubject, incidentId, type);
}

/** `incident` is active. Returns it updated, or undefined when `voter` has cast this vote before. */
export async function recordVote(
  transaction: CommunityContext,
  voter: UserRow,
  incident: IncidentRow,
  vote: VoteRequest,
): Promise<IncidentRow | undefined> {
  const { database } = transaction;
  const now = getDate(transaction);
  const row = { ...vote, incidentId: incident.id, userId: voter.id, createdAt: now };
  if (!(await insertVote(database, row, hashVote(transaction, voter, row)))) return undefined;
  const isThank = vote.type === 'thank';
  if (isThank && incident.authorId !== null) {
    await incrementThanksReceived(database, incident.authorId);
  }
  const counter = COUNTER_BY_VOTE_TYPE[vote.type];
  const voteCount = incident[counter] + 1;
  return updateIncident(database, incident.id, {
    [counter]: voteCount,
    status: getStatusByVotes(incident, vote.type, voteCount),
    expiresAt: new Date(extendExpiry(toPublicIncident(incident), isThank ? 1 : 0)),
    updatedAt: now,
  });
}

/** Anonymizes the user's votes. For a day, a new account of the same identity cannot repeat one. */
export async function detachVotes(transaction: CommunityContext, user: UserRow): Promise<void> {
  const votes = await detachVotesOfUser(transaction.database, user.id, getDate(transaction));
  const voteHashes = votes.map((vote) => hashVote(transaction, user, vote));
  await insertRateLimitEvents(transaction.database, voteHashes, getDate(transaction, DAY_MS));
}

function getExpiryWithoutVoter(row: VotedIncident): Date {
  if (!row.voteTypes.includes('thank')) return row.expiresAt;
  const incident = toPublicIncident(row);
  const baseExpiry =
    row.source === 'official'
      ? (row.feedExpiresAt ?? row.expiresAt).getTime()
      : incident.createdAt + DEFAULT_LIFETIME_MS[row.kind];
  const expiry = extendExpiry({ ...incident, expiresAt: baseExpiry }, row.thankCount - 1);
  return new Date(Math.min(expiry, incident.expiresAt));
}

/** A status that anything but this voter's deciding vote has set stays. */
function isOpenWithoutVoter(row: VotedIncident): boolean {
  if (row.status === 'active') return true;
  return row.voteTypes.some((type) => {
    const voteCount = row[COUNTER_BY_VOTE_TYPE[type]];
    return (
      getStatusByVotes(row, type, voteCount) === row.status &&
      getStatusByVotes(row, type, voteCount - 1) === 'active'
    );
  });
}

/** Undoes the user's votes: counters, extended lifetimes, and the incidents that they ended. */
export async function reverseVotes(transaction: CommunityContext, userId: string): Promise<void> {
  const { database } = transaction;
  const now = getDate(transaction);
  const rowsBefore = await listIncidentsAffectedByVoter(database, userId, now);
  await deleteVotesOfUser(database, userId);
  for (const row of rowsBefore) {
    const expiresAt = getExpiryWithoutVoter(row);
    const status = isOpenWithoutVoter(row) ? getStatusByExpiry(expiresAt, now) : row.status;
    await updateIncident(database, row.id, { status, expiresAt, updatedAt: now });
  }
}
