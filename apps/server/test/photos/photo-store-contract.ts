import { randomBytes, randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import type { PhotoStore } from '../../src/photos/photo-store.ts';

/** The behaviour that every `PhotoStore` adapter must have. `store` starts empty. */
export function testPhotoStoreContract(store: PhotoStore, listedFileCount: number) {
  const listStorageIds = async () => (await Array.fromAsync(store.listStorageIds())).sort();

  test('returns the stored bytes until the photo is deleted', async () => {
    const [storageId, bytes] = [randomUUID(), randomBytes(500_000)];
    await store.putPhoto(storageId, bytes);
    expect(bytes.equals(await store.getPhoto(storageId))).toBe(true);
    await store.deletePhoto(storageId);
    expect(await store.getPhoto(storageId)).toBeNull();
  });

  test('deleting a missing photo succeeds', async () => {
    await expect(store.deletePhoto(randomUUID())).resolves.toBeUndefined();
  });

  test('lists every photo after parallel writes', async () => {
    const storageIds = Array.from({ length: listedFileCount }, () => randomUUID()).sort();
    // SeaweedFS 4.18 answers more parallel writes with intermittent internal errors.
    const limit = pLimit(2);
    await limit.map(storageIds, (id) => store.putPhoto(id, Buffer.from(id)));
    expect(await listStorageIds()).toEqual(storageIds);
    expect(String(await store.getPhoto(storageIds[7]))).toBe(storageIds[7]);
    await limit.map(storageIds, (id) => store.deletePhoto(id));
    expect(await listStorageIds()).toEqual([]);
  });

  test('an aborted write stores nothing', async () => {
    const storageId = randomUUID();
    await expect(store.putPhoto(storageId, randomBytes(9), AbortSignal.abort())).rejects.toThrow(
      /abort/i,
    );
    expect(await store.getPhoto(storageId)).toBeNull();
  });

  test('refuses a storage id that is a path', async () => {
    const storageId = `nested/../${randomUUID()}`;
    await expect(store.putPhoto(storageId, randomBytes(9))).rejects.toThrow('not a UUID');
    await expect(store.getPhoto(storageId)).rejects.toThrow('not a UUID');
    await expect(store.deletePhoto(storageId)).rejects.toThrow('not a UUID');
  });
}
