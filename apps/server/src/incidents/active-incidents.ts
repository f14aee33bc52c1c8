/** A node's in-memory copy of the active incidents, which follows the database by version. */
import { hash } from 'node:crypto';
import type { IncidentRevision } from '@traffic/core/api/realtime';
import { serializeIncident } from '@traffic/core/realtime/incident-encoding';
import {
  getIncidentFootprint,
  type IncidentFootprint,
} from '@traffic/core/realtime/incident-footprint';
import type { Clock } from '@traffic/core/time/clock';
import type { Database } from '../database/database.ts';
import { createGridIndex, type Area } from './grid-index.ts';
import {
  getIncidentVersion,
  listActiveIncidents,
  listIncidentsAfterVersion,
} from './incident-repository.ts';
import type { IncidentRow } from './incident-table.ts';
import { toPublicIncident } from './public-incident.ts';

export interface ActiveIncident {
  id: string;
  version: number;
  authorId: string | null;
  expiresAt: number;
  /** Null for a text-only incident. */
  footprint: IncidentFootprint | null;
  /** The public incident, serialized once for all recipients. */
  json: string;
  revision: IncidentRevision;
  /** Of the public fields that `revision` lacks. */
  contentHash: string;
}

/** `previous` is undefined for a new incident, and `current` for one that has ended. */
export interface IncidentChange {
  previous: ActiveIncident | undefined;
  current: ActiveIncident | undefined;
  /** `current.revision` is all that a client who sees `previous` needs. */
  isRevision: boolean;
}

export interface ActiveIncidents {
  getVersion(): number;
  /** Returns every incident that intersects one of `areas`, and some that are only near. */
  findCandidates(areas: readonly Area[]): Iterable<ActiveIncident>;
  /**
   * Reads the database, then applies and publishes its changes in one synchronous step, so that no
   * snapshot is taken in between. Calls must not overlap.
   */
  refresh(publishChanges: (changes: IncidentChange[]) => void): Promise<void>;
}

const CELLS_PER_DEGREE = 16;

function toActiveIncident(row: IncidentRow): ActiveIncident {
  const incident = toPublicIncident(row);
  const { id, thankCount, clearedVoteCount, updatedAt, expiresAt, ...content } = incident;
  return {
    id,
    version: row.version,
    authorId: row.authorId,
    expiresAt,
    footprint: incident.lat === null ? null : getIncidentFootprint(incident),
    json: serializeIncident(incident),
    revision: [id, thankCount, clearedVoteCount, updatedAt, expiresAt],
    contentHash: hash('sha256', JSON.stringify(content), 'base64'),
  };
}

function isPublicChange({ previous, current }: IncidentChange): boolean {
  if (previous === undefined || current === undefined) return previous !== current;
  return previous.authorId !== current.authorId || previous.json !== current.json;
}

export function createActiveIncidents(database: Database, clock: Clock): ActiveIncidents {
  const incidentById = new Map<string, ActiveIncident>();
  const index = createGridIndex<ActiveIncident>(CELLS_PER_DEGREE);
  let version: number | null = null;

  function applyRow(id: string, row: IncidentRow | undefined): IncidentChange {
    const previous = incidentById.get(id);
    const current = row?.status === 'active' ? toActiveIncident(row) : undefined;
    if (previous) index.removeItem(previous, [previous.footprint]);
    if (current) index.addItem(current, [current.footprint]);
    if (current) incidentById.set(id, current);
    else incidentById.delete(id);
    // A snapshot omits an incident past its `expiresAt`, so a client may not hold that one.
    const isRevision =
      previous !== undefined &&
      previous.contentHash === current?.contentHash &&
      previous.expiresAt > clock.now();
    return { previous, current, isRevision };
  }

  async function readUpdate() {
    if (version !== null) {
      const rows = await listIncidentsAfterVersion(database, version);
      // A counter below `version` means that the database was restored from a backup.
      if (rows.length > 0 || (await getIncidentVersion(database)) >= version) {
        const nextVersion = rows.reduce((maximum, row) => Math.max(maximum, row.version), version);
        return { rows, nextVersion, missingIds: [] };
      }
    }
    // The counter is read first, so a concurrent write is read again rather than skipped.
    const nextVersion = await getIncidentVersion(database);
    const rows = await listActiveIncidents(database);
    const ids = new Set(rows.map((row) => row.id));
    return { rows, nextVersion, missingIds: [...incidentById.keys()].filter((id) => !ids.has(id)) };
  }

  return {
    getVersion: () => version ?? 0,
    findCandidates: (areas) => index.findCandidates(areas),
    async refresh(publishChanges) {
      const { rows, nextVersion, missingIds } = await readUpdate();
      const changes = [
        ...missingIds.map((id) => applyRow(id, undefined)),
        ...rows.map((row) => applyRow(row.id, row)),
      ].filter(isPublicChange);
      version = nextVersion;
      if (changes.length > 0) publishChanges(changes);
    },
  };
}
