import type { VoteType } from '@traffic/core/api/reports';
import type { FlagReason } from '@traffic/core/api/votes';
import { sql, type Generated, type GeneratedAlways, type Insertable } from 'kysely';
import type { Database } from '../database/database.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';

interface VoteTable {
  id: GeneratedAlways<number>;
  incidentId: string;
  /** Null once the account is deleted. */
  userId: string | null;
  type: VoteType;
  reason: FlagReason | null;
  /** A dismissed vote no longer counts, and still prevents a repeat by its user. */
  isDismissed: Generated<boolean>;
  createdAt: Date;
}

declare module '../database/database.ts' {
  interface Tables {
    votes: VoteTable;
  }
}

export interface VotedIncident extends IncidentRow {
  voteTypes: VoteType[];
  /** The expiry that the feed gave an official incident, before any thank. */
  feedExpiresAt: Date | null;
}

/** Returns false when the user has cast this vote, or a deleted account has left `voteHash`. */
export async function insertVote(
  transaction: Database,
  { incidentId, userId, type, reason = null, createdAt }: Insertable<VoteTable>,
  voteHash: string,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    INSERT INTO votes (incident_id, user_id, type, reason, created_at)
    SELECT ${incidentId}, ${userId}, ${type}, ${reason}, ${createdAt}
    WHERE NOT EXISTS (SELECT FROM rate_limit_events WHERE key_hash = ${voteHash})
    ON CONFLICT DO NOTHING
  `.execute(transaction);
  return numAffectedRows === 1n;
}

/** Returns those of the votes whose incident has not expired. */
export async function detachVotesOfUser(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<{ incidentId: string; type: VoteType }[]> {
  const { rows } = await sql<{ incidentId: string; type: VoteType }>`
    WITH detached_votes AS (
      UPDATE votes SET user_id = NULL WHERE user_id = ${userId} RETURNING incident_id, type
    )
    SELECT incident_id, type FROM detached_votes
    JOIN incidents ON id = incident_id WHERE expires_at > ${now}
  `.execute(transaction);
  return rows;
}

export async function listVoteTypes(
  database: Database,
  incidentId: string,
  userId: string,
): Promise<VoteType[]> {
  const rows = await database
    .selectFrom('votes')
    .select('type')
    .where((builder) => builder.and({ incidentId, userId }))
    .orderBy('type')
    .execute();
  return rows.map((row) => row.type);
}

export async function incrementThanksReceived(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('users')
    .set((builder) => ({ thankCount: builder('thankCount', '+', 1) }))
    .where('id', '=', userId)
    .execute();
}

export async function dismissFlags(transaction: Database, incidentId: string): Promise<void> {
  await transaction
    .updateTable('votes')
    .set({ isDismissed: true })
    .where((builder) => builder.and({ incidentId, type: 'flag' }))
    .execute();
}

/** Returns the incidents whose status or expiry can still depend on the user's votes. */
export function listIncidentsAffectedByVoter(
  database: Database,
  userId: string,
  now: Date,
): Promise<VotedIncident[]> {
  return database
    .selectFrom('votes')
    .innerJoin('incidents', 'incidents.id', 'votes.incidentId')
    .leftJoin('feedPublications as publication', 'publication.incidentId', 'incidents.id')
    .selectAll('incidents')
    .select('publication.expiresAt as feedExpiresAt')
    .select(sql<VoteType[]>`array_agg(type)`.as('voteTypes'))
    .where((builder) => builder.and({ userId, isDismissed: false }))
    .where((builder) =>
      builder.or([
        builder('incidents.expiresAt', '>', now),
        builder('incidents.status', '=', 'hidden'),
        // Between two periods of its schedule, which a clearance by votes would suppress too.
        builder('incidents.status', '=', 'cleared').and('publication.status', '<>', 'cleared'),
      ]),
    )
    .groupBy(['incidents.id', 'publication.incidentId'])
    .execute();
}

/**
 * Deletes the user's counted votes and subtracts them from all counters. It is one statement
 * because an abuser can have thousands, and every other write waits for this transaction.
 */
export async function deleteVotesOfUser(transaction: Database, userId: string): Promise<void> {
  await sql`
    WITH deleted_votes AS (
      DELETE FROM votes WHERE user_id = ${userId} AND NOT is_dismissed RETURNING incident_id, type
    ), counts AS (
      SELECT incident_id,
        count(*) FILTER (WHERE type = 'thank') AS thanks,
        count(*) FILTER (WHERE type = 'cleared') AS cleared_votes,
        count(*) FILTER (WHERE type = 'flag') AS flags
      FROM deleted_votes GROUP BY incident_id
    ), updated_incidents AS (
      UPDATE incidents SET
        thank_count = greatest(thank_count - thanks, 0),
        cleared_vote_count = greatest(cleared_vote_count - cleared_votes, 0),
        flag_count = greatest(flag_count - flags, 0)
      FROM counts WHERE id = incident_id RETURNING author_id, thanks
    )
    UPDATE users SET thank_count = thank_count - thanks
    FROM (SELECT author_id, sum(thanks) AS thanks FROM updated_incidents GROUP BY author_id) AS totals
    WHERE id = author_id AND thanks > 0
  `.execute(transaction);
}
