/**
 * A photo's row is written before its file and deleted after it, so every orphan file has a row
 * that no report refers to. A file without a row belongs to another database and is never deleted.
 */
import { ApiError } from '@traffic/core/api/errors';
import { HOUR_MS } from '@traffic/core/time/clock';
import { getDate, type CommunityContext } from '../community/community-context.ts';
import type { CallDependency } from '../community/dependency-guard.ts';
import { canReadPhoto } from './photo-access.ts';
import { encodePhoto } from './photo-encoder.ts';
import {
  deletePhotoRow,
  findAttachedPhoto,
  insertPhoto,
  listDetachedPhotos,
} from './photo-repository.ts';
import type { PhotoStore } from './photo-store.ts';
import { createThreadPoolLimit } from './thread-pool-limit.ts';

/** Far longer than the time from an upload to the commit of its report. */
const ATTACHMENT_GRACE_PERIOD_MS = HOUR_MS;

export interface PhotoService {
  /** Validates, re-encodes and stores an upload. Returns the photo's id. */
  savePhoto(upload: Buffer): Promise<string>;
  readPhoto(photoId: string, signature: string | undefined): Promise<Buffer>;
  /** Deletes those that no report refers to. What the store refuses is left to the next job. */
  discardPhotos(photoIds: readonly (string | null)[]): Promise<void>;
  deleteDetachedPhotos(): Promise<void>;
}

export function createPhotoService(
  context: CommunityContext,
  store: PhotoStore,
  callDependency: CallDependency,
): PhotoService {
  const { database } = context;
  const runLimited = createThreadPoolLimit('photo encodings');

  async function deletePhotos(storageIds: readonly string[]): Promise<void> {
    for (const storageId of storageIds) {
      await callDependency('photo_store', (signal) => store.deletePhoto(storageId, signal));
      await deletePhotoRow(database, storageId);
    }
  }

  return {
    async savePhoto(upload) {
      const { jpeg, ...dimensions } = await runLimited(() => encodePhoto(upload));
      const { id, storageId } = await insertPhoto(database, {
        ...dimensions,
        sizeBytes: jpeg.length,
        createdAt: getDate(context),
      });
      await callDependency('photo_store', (signal) => store.putPhoto(storageId, jpeg, signal));
      return id;
    },

    async readPhoto(photoId, signature) {
      const photo = await findAttachedPhoto(database, photoId);
      if (photo && (await canReadPhoto(context, { photoId, status: photo.status }, signature))) {
        const jpeg = await callDependency('photo_store', (signal) =>
          store.getPhoto(photo.storageId, signal),
        );
        if (jpeg) return jpeg;
      }
      throw new ApiError('not_found', `Photo ${photoId} does not exist`);
    },

    async discardPhotos(nullablePhotoIds) {
      const photoIds = nullablePhotoIds.filter((photoId) => photoId !== null);
      if (photoIds.length === 0) return;
      try {
        await deletePhotos(await listDetachedPhotos(database, { photoIds }));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
      }
    },

    async deleteDetachedPhotos() {
      const createdBefore = getDate(context, -ATTACHMENT_GRACE_PERIOD_MS);
      await deletePhotos(await listDetachedPhotos(database, { createdBefore }));
    },
  };
}
