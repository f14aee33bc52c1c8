/** A bounded disk cache with one version of each road tile. A storage failure is a cache miss. */
import { getTileKey, type TileId } from '@traffic/core/roads/tile-grid';
import { logFailure } from '../../application/log-failure';
import { createSerialExecutor } from '../../application/serial-executor';
import type { TileStorage } from '../../platform/tile-storage/tile-storage';

export interface CachedTile {
  datasetVersion: number;
  bytes: Uint8Array;
}

export interface TileCache {
  readTile(tileId: TileId): Promise<CachedTile | null>;
  writeTile(tileId: TileId, tile: CachedTile): Promise<void>;
}

interface CacheEntry {
  tileKey: number;
  datasetVersion: number;
  sizeBytes: number;
}

/** The tile count bounds the time that listing the storage takes at launch. */
const DEFAULT_LIMITS = { maxSizeBytes: 40_000_000, maxTileCount: 2000 };

const STORAGE_KEY_PATTERN = /^(\d+)-(\d+)$/;

function getStorageKey({ tileKey, datasetVersion }: CacheEntry): string {
  return `${tileKey}-${datasetVersion}`;
}

export function createTileCache(storage: TileStorage, limits = DEFAULT_LIMITS): TileCache {
  /** Least recently used first. After a launch, the order of writing stands in for that. */
  const entries = new Map<number, CacheEntry>();
  let totalSizeBytes = 0;
  const runSerially = createSerialExecutor();

  async function removeEntry(entry: CacheEntry): Promise<void> {
    entries.delete(entry.tileKey);
    totalSizeBytes -= entry.sizeBytes;
    await storage.remove(getStorageKey(entry));
  }

  async function addEntry(entry: CacheEntry): Promise<void> {
    const previousEntry = entries.get(entry.tileKey);
    entries.delete(entry.tileKey);
    entries.set(entry.tileKey, entry);
    totalSizeBytes += entry.sizeBytes - (previousEntry?.sizeBytes ?? 0);
    if (previousEntry && previousEntry.datasetVersion !== entry.datasetVersion) {
      await storage.remove(getStorageKey(previousEntry));
    }
    for (const oldestEntry of entries.values()) {
      if (totalSizeBytes <= limits.maxSizeBytes && entries.size <= limits.maxTileCount) break;
      await removeEntry(oldestEntry);
    }
  }

  const indexLoaded = runSerially('list the cached road tiles', async () => {
    const storedTiles = await storage.listEntries();
    storedTiles.sort((first, second) => first.writtenAt - second.writtenAt);
    for (const { key, sizeBytes } of storedTiles) {
      const [, tileKey, datasetVersion] = STORAGE_KEY_PATTERN.exec(key)?.map(Number) ?? [];
      if (tileKey === undefined || datasetVersion === undefined) await storage.remove(key);
      else await addEntry({ tileKey, datasetVersion, sizeBytes });
    }
  });

  return {
    async readTile(tileId) {
      await indexLoaded;
      const entry = entries.get(getTileKey(tileId));
      if (!entry) return null;
      entries.delete(entry.tileKey);
      entries.set(entry.tileKey, entry);
      const bytes = await storage.read(getStorageKey(entry)).catch(logFailure('read a road tile'));
      return bytes ? { datasetVersion: entry.datasetVersion, bytes } : null;
    },
    writeTile: (tileId, { datasetVersion, bytes }) =>
      runSerially('cache a road tile', async () => {
        const entry = { tileKey: getTileKey(tileId), datasetVersion, sizeBytes: bytes.length };
        await storage.write(getStorageKey(entry), bytes);
        await addEntry(entry);
      }),
  };
}
