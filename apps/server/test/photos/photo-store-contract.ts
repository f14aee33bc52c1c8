import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { PhotoStore } from '../../src/photos/photo-store.ts';

/** The behaviour that every `PhotoStore` adapter must have. */
export function testPhotoStoreContract(store: PhotoStore) {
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

  test('deleting a photo keeps the others', async () => {
    const storageIds = [randomUUID(), randomUUID()];
    for (const storageId of storageIds) await store.putPhoto(storageId, Buffer.from(storageId));
    for (const storageId of storageIds) {
      expect(String(await store.getPhoto(storageId))).toBe(storageId);
      await store.deletePhoto(storageId);
    }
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
