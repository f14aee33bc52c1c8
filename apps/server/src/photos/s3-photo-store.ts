import { NoSuchKey, S3 } from '@aws-sdk/client-s3';
import { getPhotoFileName, type PhotoStore } from './photo-store.ts';

const KEY_PREFIX = 'photos/';

interface S3Options {
  bucket: string;
  region: string;
  /** Undefined selects Amazon S3. */
  endpoint: string | undefined;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function createS3PhotoStore({ bucket, ...options }: S3Options): PhotoStore {
  const client = new S3({
    ...options,
    forcePathStyle: options.endpoint !== undefined,
    // Several S3-compatible services refuse the checksum headers that the SDK sends by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  const locateObject = (storageId: string) => ({
    Bucket: bucket,
    Key: KEY_PREFIX + getPhotoFileName(storageId),
  });

  return {
    async putPhoto(storageId, jpeg, abortSignal) {
      const object = { ...locateObject(storageId), Body: jpeg, ContentType: 'image/jpeg' };
      await client.putObject(object, { abortSignal });
    },
    async getPhoto(storageId, abortSignal) {
      try {
        const { Body } = await client.getObject(locateObject(storageId), { abortSignal });
        return Body ? Buffer.from(await Body.transformToByteArray()) : null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    async deletePhoto(storageId, abortSignal) {
      await client.deleteObject(locateObject(storageId), { abortSignal });
    },
  };
}
