import type { IncidentStatus } from '@traffic/core/api/incident';
import { sql, type Generated, type Insertable } from 'kysely';
import type { Database } from '../database/database.ts';

interface PhotoTable {
  id: Generated<string>;
  /** Differs from the public `id`, so that a misconfigured bucket exposes no hidden photo. */
  storageId: Generated<string>;
  width: number;
  height: number;
  sizeBytes: number;
  createdAt: Date;
}

declare module '../database/database.ts' {
  interface Tables {
    photos: PhotoTable;
  }
}

export function insertPhoto(
  database: Database,
  photo: Insertable<PhotoTable>,
): Promise<{ id: string; storageId: string }> {
  return database
    .insertInto('photos')
    .values(photo)
    .returning(['id', 'storageId'])
    .executeTakeFirstOrThrow();
}

/** Returns the photo with the status of its report. */
export function findAttachedPhoto(
  database: Database,
  photoId: string,
): Promise<{ storageId: string; status: IncidentStatus } | undefined> {
  return database
    .selectFrom('photos')
    .innerJoin('incidents', 'incidents.photoId', 'photos.id')
    .select(['storageId', 'status'])
    .where('photos.id', '=', photoId)
    .executeTakeFirst();
}

/** Returns the storage ids of the matching photos that no report refers to. */
export async function listDetachedPhotos(
  database: Database,
  filter: { photoIds: readonly string[] } | { createdBefore: Date },
): Promise<string[]> {
  const rows = await database
    .selectFrom('photos')
    .select('storageId')
    .where(sql<boolean>`NOT EXISTS (SELECT FROM incidents WHERE photo_id = photos.id)`)
    .where((builder) =>
      'photoIds' in filter
        ? builder('id', 'in', filter.photoIds)
        : builder('createdAt', '<', filter.createdBefore),
    )
    .execute();
  return rows.map((row) => row.storageId);
}

export async function deletePhotoRow(database: Database, storageId: string): Promise<void> {
  await database.deleteFrom('photos').where('storageId', '=', storageId).execute();
}
