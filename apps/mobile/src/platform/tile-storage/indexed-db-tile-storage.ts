import { createStore, del, get, set, values } from 'idb-keyval';
import type { TileStorage } from './tile-storage';

/** A Blob stays on disk until it is read, so listing the records loads no tile. */
interface TileRecord {
  key: string;
  blob: Blob;
  writtenAt: number;
}

export function createIndexedDbTileStorage(): TileStorage {
  const store = createStore('road-tiles', 'tiles');
  return {
    async listEntries() {
      const records = await values<TileRecord>(store);
      return records.map(({ key, blob, writtenAt }) => ({ key, sizeBytes: blob.size, writtenAt }));
    },
    async read(key) {
      const record = await get<TileRecord>(key, store);
      return record ? new Uint8Array(await record.blob.arrayBuffer()) : null;
    },
    write: (key, bytes) =>
      set(key, { key, blob: new Blob([bytes.slice()]), writtenAt: Date.now() }, store),
    remove: (key) => del(key, store),
  };
}
