import { randomUUID } from 'node:crypto';
import { S3 } from '@aws-sdk/client-s3';
import { afterAll, expect, test, vi } from 'vitest';
import { createS3PhotoStore } from '../../src/photos/s3-photo-store.ts';
import { testPhotoStoreContract } from '../photos/photo-store-contract.ts';

const { S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = process.env;
if (!S3_ENDPOINT || !S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) {
  throw new Error(
    'Set S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY to a disposable server',
  );
}
const credentials = { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY };
const options = { endpoint: S3_ENDPOINT, region: 'us-east-1', credentials };
const bucket = `traffic-test-${randomUUID()}`;
const client = new S3({ ...options, forcePathStyle: true });
// The server may still be starting.
await vi.waitFor(() => client.listBuckets(), { timeout: 60_000, interval: 500 });
await client.createBucket({ Bucket: bucket });
afterAll(() => client.deleteBucket({ Bucket: bucket }));
const photoStore = createS3PhotoStore({ ...options, bucket });
// SeaweedFS 4.18 accepts one write, and delays the next until 15 s after its start.
const warmUpId = randomUUID();
for (const content of ['first', 'second'])
  await photoStore.putPhoto(warmUpId, Buffer.from(content));
await photoStore.deletePhoto(warmUpId);

testPhotoStoreContract(photoStore);

test('a refused read is an error, not a missing photo', async () => {
  const wrongCredentials = { ...credentials, secretAccessKey: 'wrong' };
  const store = createS3PhotoStore({ ...options, bucket, credentials: wrongCredentials });
  await expect(store.getPhoto(randomUUID())).rejects.toMatchObject({
    name: 'SignatureDoesNotMatch',
  });
});
