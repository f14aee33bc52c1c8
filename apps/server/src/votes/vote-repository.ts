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

/** Returns false when the user has already cast this vote. */
export async function insertVote(
  transaction: Database,
  vote: Insertable<VoteTable>,
): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await transaction
    .insertInto('votes')
    .values(vote)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows === 1n;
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
): Promise<(IncidentRow & { voteTypes: VoteType[] })[]> {
  return database
    .selectFrom('votes')
    .innerJoin('incidents', 'incidents.id', 'incidentId')
    .selectAll('incidents')
    .select(sql<VoteType[]>`array_agg(type)`.as('voteTypes'))
    .where((builder) => builder.and({ userId, isDismissed: false }))
    .where((builder) => builder('expiresAt', '>', now).or('status', '=', 'hidden'))
    .groupBy('incidents.id')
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
