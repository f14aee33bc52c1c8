import type { Database } from '../database/database.ts';
import type { IncidentRow } from './incident-table.ts';
import { runIncidentTransaction } from './incident-transaction.ts';

/** `NOTIFY` channel of the trigger on `incidents`. The payload is empty. */
export const INCIDENT_CHANGES_CHANNEL = 'incident_changes';

export async function getIncidentVersion(database: Database): Promise<number> {
  const counter = await database
    .selectFrom('incidentChangeCounter')
    .select('version')
    .executeTakeFirstOrThrow();
  return counter.version;
}

export function listActiveIncidents(database: Database): Promise<IncidentRow[]> {
  return database.selectFrom('incidents').selectAll().where('status', '=', 'active').execute();
}

export function listIncidentsAfterVersion(
  database: Database,
  version: number,
): Promise<IncidentRow[]> {
  return database.selectFrom('incidents').selectAll().where('version', '>', version).execute();
}

export async function expireIncidents(database: Database, nowMs: number): Promise<void> {
  await runIncidentTransaction(database, (transaction) =>
    transaction
      .updateTable('incidents')
      .set({ status: 'expired', updatedAt: new Date(nowMs) })
      .where('status', '=', 'active')
      .where('expiresAt', '<=', new Date(nowMs))
      .execute(),
  );
}
