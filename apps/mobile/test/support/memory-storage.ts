import type { KeyValueStorage } from '../../src/platform/storage/key-value-storage';
import type { TileStorage } from '../../src/platform/tile-storage/tile-storage';

export function createMemoryStorage(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));
  const storage: KeyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
  return { ...storage, values };
}

export function createMemoryTileStorage() {
  const tiles = new Map<string, { bytes: Uint8Array; writtenAt: number }>();
  const storage: TileStorage = {
    listEntries: async () =>
      [...tiles].map(([key, { bytes, writtenAt }]) => ({
        key,
        sizeBytes: bytes.length,
        writtenAt,
      })),
    read: async (key) => tiles.get(key)?.bytes ?? null,
    write: async (key, bytes) => void tiles.set(key, { bytes, writtenAt: Date.now() }),
    remove: async (key) => void tiles.delete(key),
  };
  return { ...storage, tiles };
}
