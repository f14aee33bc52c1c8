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

/** The snapshot omits an incident that the resumed cache lacks, as it does after an unblock. */
export class ResumeError extends Error {}

export function toResumePoint(cache: IncidentCache | null): ResumePoint | undefined {
  return cache ? { version: cache.version, boxes: cache.boxes } : undefined;
}

export function applySnapshot(
  resumedCache: IncidentCache | null,
  snapshot: Snapshot,
  boxes: BoundingBox[],
): IncidentCache {
  const incidentById = new Map<string, Incident>();
  for (const id of snapshot.unchangedIds) {
    const incident = resumedCache?.incidentById.get(id);
    if (incident === undefined) throw new ResumeError(`Incident ${id} is not in the cache`);
    incidentById.set(id, incident);
  }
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
  { version, incidents, removedIds }: IncidentChanges,
): IncidentCache {
  if (incidents.length === 0 && removedIds.length === 0) return { ...cache, version };
  const incidentById = new Map(cache.incidentById);
  for (const id of removedIds) incidentById.delete(id);
  for (const incident of incidents) incidentById.set(incident.id, decodeIncident(incident));
  return { ...cache, version, incidentById };
}
