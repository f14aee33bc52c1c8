import { sql, type Generated } from 'kysely';
import type { Database } from '../database/database.ts';
import type { IncidentLocation } from '../geocoding/incident-location.ts';
import type { RecordHistory, TrackedRecord } from './record-history.ts';
import { referToExcluded, splitIntoBatches } from './upsert.ts';

interface StoredLocation {
  location: IncidentLocation | null;
  /** Identifies the road data and the content that `location` was computed from. */
  locationKey: string | null;
}

interface FeedRecordTable extends TrackedRecord, StoredLocation {
  /** From this time the record, as it stands, is never active. */
  endsAt: Date;
  /** Consecutive successful polls without the record. */
  absenceCount: Generated<number>;
  absentSince: Date | null;
}

export type StoredRecord = TrackedRecord & StoredLocation & { absenceCount: number };

declare module '../database/database.ts' {
  interface Tables {
    feedRecords: FeedRecordTable;
  }
}

export async function findRecordHistories(
  database: Database,
  officialRefs: readonly string[],
): Promise<Map<string, RecordHistory>> {
  const rows = await database
    .selectFrom('feedRecords')
    .select(['officialRef', 'contentHash', 'modifiedAt', 'revision'])
    .select(['firstReceivedAt', 'editedAt', 'rewrittenAt'])
    .where('officialRef', '=', sql<string>`ANY(${officialRefs})`)
    .execute();
  return new Map(rows.map((row) => [row.officialRef, row]));
}

export async function upsertRecords(
  database: Database,
  records: readonly (TrackedRecord & { endsAt: Date })[],
): Promise<void> {
  for (const batch of splitIntoBatches(records)) {
    await database
      .insertInto('feedRecords')
      .values(batch)
      .onConflict((conflict) => conflict.column('officialRef').doUpdateSet(referToExcluded(batch)))
      .execute();
  }
}

/** Returns whether any record's count changed. */
export async function updateAbsences(
  database: Database,
  listedRefs: readonly string[],
  maxAbsenceCount: number,
  now: Date,
): Promise<boolean> {
  const isListed = sql<boolean>`official_ref = ANY(${listedRefs})`;
  const returned = await database
    .updateTable('feedRecords')
    .set({ absenceCount: 0, absentSince: null })
    .where('absenceCount', '>', 0)
    .where(isListed)
    .executeTakeFirstOrThrow();
  const absent = await database
    .updateTable('feedRecords')
    .set({ absenceCount: sql`absence_count + 1`, absentSince: sql`coalesce(absent_since, ${now})` })
    .where('absenceCount', '<', maxAbsenceCount)
    .where((builder) => builder.not(isListed))
    .executeTakeFirstOrThrow();
  return returned.numUpdatedRows + absent.numUpdatedRows > 0;
}

/** Returns the records that end after `since`, and those whose incident does. */
export function listCurrentRecords(database: Database, since: Date): Promise<StoredRecord[]> {
  const publishedRefs = database
    .selectFrom('feedPublications')
    .innerJoin('incidents', 'incidents.id', 'incidentId')
    .select('recordRef')
    .where('incidents.expiresAt', '>', since);
  return database
    .selectFrom('feedRecords')
    .selectAll()
    .where((builder) => builder('endsAt', '>', since).or('officialRef', 'in', publishedRefs))
    .execute();
}

export async function saveLocations(
  database: Database,
  rows: readonly (StoredLocation & { officialRef: string })[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await sql`
      UPDATE feed_records SET location = saved.location, location_key = saved."locationKey"
      FROM json_to_recordset(${JSON.stringify(batch)})
        AS saved("officialRef" text, location json, "locationKey" text)
      WHERE official_ref = saved."officialRef"`.execute(database);
  }
}

export async function deleteRecordsAbsentSince(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('feedRecords').where('absentSince', '<', cutoff).execute();
}
