/** Loads the tiles that the alert engine requests. The engine requests a missing one again. */
import { ApiError } from '@traffic/core/api/errors';
import { decodeRoadTile, type RoadTile } from '@traffic/core/roads/road-tile';
import { getRoadTilePath, getTileKey, type TileId } from '@traffic/core/roads/tile-grid';
import { NetworkError } from '../../api/http-client';
import type { BaseServices } from '../../application/base-services';
import { createEventChannel, type EventSource } from '../../application/event-channel';
import { logFailure } from '../../application/log-failure';
import type { TileStorage } from '../../platform/tile-storage/tile-storage';
import { createDatasetVersionTracker } from './dataset-version';
import { createTileCache } from './tile-cache';

export interface RoadTileLoader {
  loadTiles: (tileIds: TileId[]) => Promise<void>;
  loadedTiles: EventSource<RoadTile>;
  datasetChanges: EventSource<void>;
}

export async function createRoadTileLoader(
  tileStorage: TileStorage,
  services: Pick<BaseServices, 'clock' | 'storage' | 'httpClient'>,
): Promise<RoadTileLoader> {
  const cache = createTileCache(tileStorage);
  const dataset = await createDatasetVersionTracker(services);
  const loadedTiles = createEventChannel<RoadTile>();
  const datasetChanges = createEventChannel<void>();
  const pendingTileKeys = new Set<number>();

  /** Returns the version of the emitted tile, or null when the cache has no usable one. */
  async function emitCachedTile(tileId: TileId): Promise<number | null> {
    const cachedTile = await cache.readTile(tileId);
    if (cachedTile) loadedTiles.emit(decodeRoadTile(tileId, cachedTile.bytes));
    return cachedTile?.datasetVersion ?? null;
  }

  async function loadTile(tileId: TileId): Promise<void> {
    // A tile of an earlier version serves until its replacement arrives, which offline is never.
    const cachedVersion = await emitCachedTile(tileId).catch(() => null);
    await dataset.refreshIfDue();
    const { datasetVersion } = dataset.store.getState();
    if (datasetVersion === null || datasetVersion === cachedVersion) return;

    // No token: the sequence of tile requests is the driver's route.
    const path = getRoadTilePath(datasetVersion, tileId);
    const bytes = await services.httpClient.requestBytes({ path });
    loadedTiles.emit(decodeRoadTile(tileId, bytes));
    await cache.writeTile(tileId, { datasetVersion, bytes });
  }

  function handleFailure(error: unknown): void {
    if (error instanceof ApiError && error.code === 'not_found') dataset.invalidateVersion();
    else if (!(error instanceof NetworkError)) logFailure('load a road tile')(error);
  }

  async function loadTileOnce(tileId: TileId): Promise<void> {
    const tileKey = getTileKey(tileId);
    if (pendingTileKeys.has(tileKey)) return;
    pendingTileKeys.add(tileKey);
    await loadTile(tileId).catch(handleFailure);
    pendingTileKeys.delete(tileKey);
  }

  dataset.store.subscribe(({ datasetVersion }, { datasetVersion: previousVersion }) => {
    if (previousVersion !== null && datasetVersion !== previousVersion) datasetChanges.emit();
  });

  return {
    loadedTiles,
    datasetChanges,
    async loadTiles(tileIds) {
      await Promise.all(tileIds.map(loadTileOnce));
    },
  };
}
