/** What the feed last wrote to each incident, which tells its own changes from other writers'. */
import type { IncidentStatus } from '@traffic/core/api/incident';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import type { NewIncidentRow } from '../incidents/incident-table.ts';
import { referToExcluded, splitIntoBatches } from './upsert.ts';

interface Publication {
  incidentId: string;
  recordRef: string;
  contentHash: string;
  revision: number;
  expiresAt: Date;
  /** The status that the feed last wrote. */
  status: Extract<IncidentStatus, 'active' | 'cleared' | 'expired'>;
}

export interface PublishedIncident extends Publication {
  /** For an incident that retention has deleted, its last status. */
  incidentStatus: IncidentStatus;
  incidentExpiresAt: Date | null;
}

declare module '../database/database.ts' {
  interface Tables {
    feedPublications: Publication & { lastIncidentStatus: IncidentStatus | null };
  }
}

export async function findPublishedIncidents(
  database: Database,
  incidentIds: readonly string[],
): Promise<Map<string, PublishedIncident>> {
  const rows = await database
    .selectFrom('feedPublications as publication')
    .leftJoin('incidents', 'incidents.id', 'publication.incidentId')
    .selectAll('publication')
    .select(({ fn }) => [
      fn
        .coalesce('incidents.status', 'lastIncidentStatus', 'publication.status')
        .as('incidentStatus'),
      'incidents.expiresAt as incidentExpiresAt',
    ])
    .where('incidentId', '=', sql<string>`ANY(${incidentIds})`)
    .execute();
  return new Map(rows.map((row) => [row.incidentId, row]));
}

/** Works can outlast the retention of their incident's row, and its removal must outlast it too. */
export async function saveIncidentStatuses(database: Database): Promise<void> {
  await database
    .updateTable('feedPublications')
    .from('incidents')
    .set((builder) => ({ lastIncidentStatus: builder.ref('incidents.status') }))
    .whereRef('incidents.id', '=', 'incidentId')
    .whereRef('incidents.status', 'is distinct from', 'lastIncidentStatus')
    .execute();
}

export async function upsertIncidents(
  transaction: Database,
  writes: readonly { incident: NewIncidentRow; publication: Publication }[],
): Promise<void> {
  for (const batch of splitIntoBatches(writes)) {
    const incidents = batch.map((write) => write.incident);
    await transaction
      .insertInto('incidents')
      .values(incidents)
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(referToExcluded(incidents, ['createdAt'])),
      )
      .execute();
    const publications = batch.map((write) => write.publication);
    await transaction
      .insertInto('feedPublications')
      .values(publications)
      .onConflict((conflict) =>
        conflict.column('incidentId').doUpdateSet(referToExcluded(publications)),
      )
      .execute();
  }
}

/**
 * An incident that is already cleared, hidden or removed keeps that status, but expires too, so
 * that restoring it does not bring it back.
 */
export async function endIncidents(
  transaction: Database,
  incidentIds: readonly string[],
  status: 'cleared' | 'expired',
  now: Date,
): Promise<void> {
  if (incidentIds.length === 0) return;
  await transaction
    .updateTable('incidents')
    .set({
      status: sql`CASE status WHEN 'active' THEN ${status} ELSE status END`,
      expiresAt: sql`least(expires_at, ${now})`,
      updatedAt: now,
    })
    .where('id', '=', sql<string>`ANY(${incidentIds})`)
    .execute();
  await transaction
    .updateTable('feedPublications')
    .set({ status, expiresAt: now })
    .where('incidentId', '=', sql<string>`ANY(${incidentIds})`)
    .execute();
}

/** Lets drivers vote again on an incident that an edit or its schedule has reopened. */
export async function deleteClearedVotes(
  transaction: Database,
  incidentIds: readonly string[],
): Promise<void> {
  if (incidentIds.length === 0) return;
  await transaction
    .deleteFrom('votes')
    .where('type', '=', 'cleared')
    .where('incidentId', 'in', incidentIds)
    .execute();
  await transaction
    .updateTable('incidents')
    .set({ clearedVoteCount: 0 })
    .where('id', 'in', incidentIds)
    .execute();
}
