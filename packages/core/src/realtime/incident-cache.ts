/** The client's copy of what the server holds for its boxes and topics. It is immutable. */
import { NO_SECTION_SPEEDS, type SectionSpeeds } from '../api/conditions.ts';
import type { Incident } from '../api/incident.ts';
import type { IncidentChanges, ResumePoint, ServerStatus, Snapshot } from '../api/realtime.ts';
import type { BoundingBox } from '../geo/geometry.ts';
import { decodeIncident } from './incident-encoding.ts';

export interface IncidentCache extends ResumePoint {
  incidentById: ReadonlyMap<string, Incident>;
  sectionSpeeds: SectionSpeeds;
  status: ServerStatus;
}

/** The server refers to an incident that the cache lacks, as a snapshot does after an unblock. */
export class ResumeError extends Error {}

function getCachedIncident(cache: IncidentCache | null, id: string): Incident {
  const incident = cache?.incidentById.get(id);
  if (incident === undefined) throw new ResumeError(`Incident ${id} is not in the cache`);
  return incident;
}

export function toResumePoint(cache: IncidentCache | null): ResumePoint | undefined {
  return cache ? { version: cache.version, boxes: cache.boxes } : undefined;
}

export function applySnapshot(
  resumedCache: IncidentCache | null,
  snapshot: Snapshot,
  boxes: BoundingBox[],
): IncidentCache {
  const incidentById = new Map<string, Incident>();
  for (const id of snapshot.unchangedIds) incidentById.set(id, getCachedIncident(resumedCache, id));
  for (const incident of snapshot.incidents)
    incidentById.set(incident.id, decodeIncident(incident));
  const isUnchanged =
    snapshot.incidents.length === 0 && incidentById.size === resumedCache?.incidentById.size;
  return {
    version: snapshot.version,
    boxes,
    incidentById: isUnchanged ? resumedCache.incidentById : incidentById,
    sectionSpeeds: snapshot.sectionSpeeds ?? NO_SECTION_SPEEDS,
    status: snapshot.status,
  };
}

export function applyIncidentChanges(
  cache: IncidentCache,
  { version, incidents, revisions = [], removedIds }: IncidentChanges,
): IncidentCache {
  if (incidents.length + revisions.length + removedIds.length === 0) return { ...cache, version };
  const incidentById = new Map(cache.incidentById);
  for (const id of removedIds) incidentById.delete(id);
  for (const incident of incidents) incidentById.set(incident.id, decodeIncident(incident));
  for (const [id, thankCount, clearedVoteCount, updatedAt, expiresAt] of revisions) {
    const revisedFields = { thankCount, clearedVoteCount, updatedAt, expiresAt };
    incidentById.set(id, { ...getCachedIncident(cache, id), ...revisedFields });
  }
  return { ...cache, version, incidentById };
}
