import type { FlagReason } from '@traffic/core/api/votes';
import { sql } from 'kysely';
import { selectPage, type Page } from '../community/pagination.ts';
import type { Database } from '../database/database.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import type { UserRow } from '../users/user-repository.ts';

export function listHiddenIncidents(
  database: Database,
  cursor: string | undefined,
): Promise<Page<IncidentRow>> {
  const query = database.selectFrom('incidents').selectAll().where('status', '=', 'hidden');
  return selectPage(query, 'incidents', cursor);
}

export function listSuspendedUsers(
  database: Database,
  cursor: string | undefined,
): Promise<Page<UserRow>> {
  const query = database
    .selectFrom('users')
    .selectAll()
    .where('suspendedAt', 'is not', null)
    .where('deletedAt', 'is', null);
  return selectPage(query, 'users', cursor);
}

export function listUsers(database: Database, userIds: readonly string[]): Promise<UserRow[]> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', sql<string>`ANY(${userIds}::uuid[])`)
    .execute();
}

/** Returns the flags and cleared votes that count, oldest first. Only a flag has a reason. */
export function listRemovalVotes(
  database: Database,
  incidentIds: readonly string[],
): Promise<{ incidentId: string; userId: string | null; reason: FlagReason | null }[]> {
  return database
    .selectFrom('votes')
    .select(['incidentId', 'userId', 'reason'])
    .where('incidentId', '=', sql<string>`ANY(${incidentIds}::uuid[])`)
    .where('type', '<>', 'thank')
    .where('isDismissed', '=', false)
    .orderBy('id')
    .execute();
}
