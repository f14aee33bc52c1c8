/** A report is a community row of `incidents`. A merged one names the incident that absorbed it. */
import type { IncidentKind } from '@traffic/core/api/incident';
import type { BoundingBox } from '@traffic/core/geo/geometry';
import { sql, type Updateable } from 'kysely';
import { selectPage, type Page } from '../community/pagination.ts';
import type { Database } from '../database/database.ts';
import type { IncidentRow, IncidentTable, NewIncidentRow } from '../incidents/incident-table.ts';

declare module '../incidents/incident-table.ts' {
  interface IncidentTable {
    mergedIntoId: string | null;
  }
}

export function findIncident(database: Database, id: string): Promise<IncidentRow | undefined> {
  return database.selectFrom('incidents').selectAll().where('id', '=', id).executeTakeFirst();
}

export function insertReport(transaction: Database, report: NewIncidentRow): Promise<IncidentRow> {
  return transaction
    .insertInto('incidents')
    .values(report)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateIncident(
  transaction: Database,
  id: string,
  changes: Updateable<IncidentTable> & { updatedAt: Date },
): Promise<IncidentRow> {
  return transaction
    .updateTable('incidents')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns the active incidents of one kind in `box`, without those that `viewerId` has blocked. */
export function listMergeCandidates(
  database: Database,
  {
    kind,
    box,
    viewerId,
    now,
  }: { kind: IncidentKind; box: BoundingBox; viewerId: string; now: Date },
): Promise<IncidentRow[]> {
  return database
    .selectFrom('incidents')
    .selectAll()
    .where('status', '=', 'active')
    .where('expiresAt', '>', now)
    .where('kind', '=', kind)
    .where((builder) => builder.between('lat', box.south, box.north))
    .where((builder) => builder.between('lon', box.west, box.east))
    .where(
      sql<boolean>`NOT EXISTS (
        SELECT FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = author_id)`,
    )
    .execute();
}

/** Oldest first. */
export function listMergedReports(database: Database, incidentId: string): Promise<IncidentRow[]> {
  return database
    .selectFrom('incidents')
    .selectAll()
    .where('mergedIntoId', '=', incidentId)
    .orderBy('createdAt')
    .execute();
}

export function listOwnReports(
  database: Database,
  authorId: string,
  cursor: string | undefined,
): Promise<Page<IncidentRow>> {
  const query = database
    .selectFrom('incidents')
    .selectAll()
    .where('authorId', '=', authorId)
    .where('status', '<>', 'removed');
  return selectPage(query, 'incidents', cursor);
}

/** Returns the reports that are on the map, can still return to it, or await a moderator. */
export function listCurrentReports(
  database: Database,
  authorId: string,
  now: Date,
): Promise<IncidentRow[]> {
  return database
    .selectFrom('incidents')
    .selectAll()
    .where('authorId', '=', authorId)
    .where('status', '<>', 'removed')
    .where((builder) => builder('expiresAt', '>', now).or('status', '=', 'hidden'))
    .execute();
}
