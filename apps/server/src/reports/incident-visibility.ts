import { ApiError } from '@traffic/core/api/errors';
import type { IncidentStatus } from '@traffic/core/api/incident';
import { isModerator } from '../auth/access.ts';
import { findBlock } from '../blocks/block-repository.ts';
import type { Database } from '../database/database.ts';
import type { IncidentRow } from '../incidents/incident-table.ts';
import type { UserRow } from '../users/user-repository.ts';
import { findIncident } from './report-repository.ts';

export function isPublicStatus(status: IncidentStatus): boolean {
  return status === 'active' || status === 'cleared' || status === 'expired';
}

/** Returns the status of an incident that neither votes nor a removal have ended. */
export function getStatusByExpiry(expiresAt: Date, now: Date): 'active' | 'expired' {
  return expiresAt > now ? 'active' : 'expired';
}

/** An incident that the caller may not see gets the same error as one that does not exist. */
export function createNotFoundError(incidentId: string): ApiError {
  return new ApiError('not_found', `Incident ${incidentId} does not exist`);
}

export async function requireIncident(database: Database, id: string): Promise<IncidentRow> {
  const incident = await findIncident(database, id);
  if (!incident) throw createNotFoundError(id);
  return incident;
}

async function isVisible(
  database: Database,
  { status, authorId }: IncidentRow,
  viewer: UserRow | null,
): Promise<boolean> {
  if (viewer === null) return isPublicStatus(status);
  if (viewer.id === authorId) return status !== 'removed';
  if (!isPublicStatus(status)) return status === 'hidden' && isModerator(viewer);
  return authorId === null || !(await findBlock(database, viewer.id, authorId));
}

export async function requireVisibleIncident(
  database: Database,
  id: string,
  viewer: UserRow | null,
): Promise<IncidentRow> {
  const incident = await requireIncident(database, id);
  if (!(await isVisible(database, incident, viewer))) throw createNotFoundError(id);
  return incident;
}
