import type { Incident } from '@traffic/core/api/incident';
import type { IncidentRow } from './incident-table.ts';

/** Copies an allowlist of columns, so that a new private column is never published by accident. */
export function toPublicIncident(row: IncidentRow): Incident {
  const fields = {
    id: row.id,
    source: row.source,
    kind: row.kind,
    status: row.status,
    roadName: row.roadName,
    roadNameEn: row.roadNameEn,
    direction: row.direction,
    milepostKm: row.milepostKm,
    endMilepostKm: row.endMilepostKm,
    county: row.county,
    text: row.text,
    summary: row.summary,
    causeIncidentId: row.causeIncidentId,
    photoId: row.photoId,
    thankCount: row.thankCount,
    clearedVoteCount: row.clearedVoteCount,
    createdAt: row.createdAt.getTime(),
    updatedAt: row.updatedAt.getTime(),
    expiresAt: row.expiresAt.getTime(),
  };
  const { lat, lon, heading, osmWayId, extent, accuracyM, oppositePlacement } = row;
  if (lat === null || lon === null) return { ...fields, lat: null, lon: null };
  return {
    ...fields,
    lat,
    lon,
    heading,
    osmWayId,
    extent,
    accuracyM,
    oppositePlacement,
    ...(row.candidateOsmWayIds && { candidateOsmWayIds: row.candidateOsmWayIds.map(Number) }),
  };
}
