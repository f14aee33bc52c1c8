import type {
  Extent,
  Incident,
  IncidentKind,
  IncidentStatus,
  IncidentSummary,
  RoadPlacement,
} from '@traffic/core/api/incident';
import type { ColumnType, Generated, GeneratedAlways, Insertable, Selectable } from 'kysely';

export interface IncidentTable {
  id: Generated<string>;
  /** Assigned by a trigger on every insert and update. */
  version: GeneratedAlways<number>;
  source: Incident['source'];
  kind: IncidentKind;
  status: IncidentStatus;
  lat: number | null;
  lon: number | null;
  heading: number | null;
  osmWayId: number | null;
  /** node-postgres returns the elements of a `bigint[]` as strings. */
  candidateOsmWayIds: ColumnType<string[] | null, number[] | undefined, number[]>;
  extent: Extent | null;
  oppositePlacement: RoadPlacement | null;
  accuracyM: Generated<number>;
  roadName: string;
  roadNameEn: string;
  direction: Incident['direction'];
  milepostKm: number | null;
  endMilepostKm: number | null;
  county: string | null;
  text: Generated<string>;
  summary: Generated<IncidentSummary>;
  causeIncidentId: string | null;
  photoId: string | null;
  authorId: string | null;
  officialRef: string | null;
  thankCount: Generated<number>;
  clearedVoteCount: Generated<number>;
  flagCount: Generated<number>;
  createdAt: Date;
  updatedAt: Date;
  expiresAt: Date;
}

export type IncidentRow = Selectable<IncidentTable>;
export type NewIncidentRow = Insertable<IncidentTable>;
