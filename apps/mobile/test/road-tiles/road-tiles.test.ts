import { getTileId } from '@traffic/core/roads/tile-grid';
import { createHttpClient } from '../../src/api/http-client';
import { createRoadTileLoader } from '../../src/features/road-tiles/road-tile-loader';
import { createTileCache } from '../../src/features/road-tiles/tile-cache';
import { createFakeServer, getStreetPosition } from '../driving/fake-server';
import { createMemoryStorage, createMemoryTileStorage } from '../support/memory-storage';

const [FIRST_TILE_ID, SECOND_TILE_ID] = [0, 5000].map((offsetM) =>
  getTileId(getStreetPosition(offsetM)),
);

function createPhone() {
  const server = createFakeServer();
  const tileStorage = createMemoryTileStorage();
  const services = {
    clock: { now: () => phone.timeMs },
    storage: createMemoryStorage(),
    httpClient: createHttpClient({
      serverUrl: 'https://server.test',
      fetch: server.adapters.fetch,
    }),
  };
  async function launchLoader() {
    const loader = await createRoadTileLoader(tileStorage, services);
    const [onTile, onDatasetChange] = [jest.fn(), jest.fn()];
    loader.loadedTiles.subscribe(onTile);
    loader.datasetChanges.subscribe(onDatasetChange);
    return { ...loader, onTile, onDatasetChange };
  }
  const phone = { timeMs: 0, server, tileStorage, launchLoader };
  return phone;
}

test('a tile is downloaded once, with no token, and loads offline after a relaunch', async () => {
  const { server, launchLoader } = createPhone();
  const { loadTiles } = await launchLoader();
  await loadTiles([FIRST_TILE_ID, FIRST_TILE_ID]);
  await loadTiles([FIRST_TILE_ID]);
  expect(server.tileRequests).toEqual([{ url: expect.any(String), headers: {} }]);

  server.isReachable = false;
  const relaunched = await launchLoader();
  await relaunched.loadTiles([FIRST_TILE_ID, SECOND_TILE_ID]);
  expect(relaunched.onTile).toHaveBeenCalledTimes(1);
});

test('a withdrawn dataset version is replaced, in the cache too', async () => {
  const phone = createPhone();
  const { loadTiles, onDatasetChange } = await phone.launchLoader();
  await loadTiles([FIRST_TILE_ID]);
  phone.server.datasetVersion = 2;
  await loadTiles([SECOND_TILE_ID]);
  phone.timeMs += 10_000;
  await loadTiles([FIRST_TILE_ID, SECOND_TILE_ID]);
  expect(onDatasetChange).toHaveBeenCalledTimes(1);
  expect([...phone.tileStorage.tiles.keys()].map((key) => key.split('-')[1])).toEqual(['2', '2']);
});

test('a corrupt cached tile is downloaded again', async () => {
  const { server, tileStorage, launchLoader } = createPhone();
  const { loadTiles, onTile } = await launchLoader();
  await loadTiles([FIRST_TILE_ID]);
  tileStorage.tiles.forEach((tile) => tile.bytes.fill(0xff));
  await loadTiles([FIRST_TILE_ID]);
  expect(server.tileRequests).toHaveLength(2);
  expect(onTile).toHaveBeenCalledTimes(2);
});

test.each([
  { maxSizeBytes: 250, maxTileCount: 100 },
  { maxSizeBytes: 10_000, maxTileCount: 2 },
])('the cache evicts the least recently used tile beyond %j, across launches', async (limits) => {
  const storage = createMemoryTileStorage();
  const tile = { datasetVersion: 1, bytes: new Uint8Array(100) };
  const [first, second, third] = [1, 2, 3].map((x) => ({ x, y: 0 }));
  const earlierCache = createTileCache(storage, limits);
  await earlierCache.writeTile(first, tile);
  await earlierCache.writeTile(second, tile);
  await storage.write('partial-3-1', tile.bytes);

  const cache = createTileCache(storage, limits);
  await cache.readTile(first);
  await cache.writeTile(third, tile);
  expect(await Promise.all([first, second, third].map(cache.readTile))).toEqual([tile, null, tile]);
  expect(storage.tiles.size).toBe(2);
});
