/** Which road tiles are in memory, and which to request. */
import { areBoxesIntersecting, TAIWAN_BOX } from '../geo/geometry.ts';
import { SECOND_MS } from '../time/clock.ts';
import type { RoadGraph } from './road-graph.ts';
import type { RoadTile } from './road-tile.ts';
import { getTileBox, parseTileKey, type TileId } from './tile-grid.ts';

interface TileRequest {
  firstRequestedAt: number;
  lastRequestedAt: number;
}

export interface TileCache {
  /** In the order of loading. */
  graph: RoadGraph;
  /** Tiles of an earlier dataset version, which stay in use until they are replaced. */
  outdatedKeys: ReadonlySet<number>;
  requests: ReadonlyMap<number, TileRequest>;
}

/** Tiles kept beyond the required ones, so that a wavering path decodes none twice. */
const MAX_SPARE_TILE_COUNT = 12;
const RETRY_INTERVAL_MS = 15 * SECOND_MS;
/** How long alerts wait for a tile before they fall back to the sector rule. */
const LOAD_TIMEOUT_MS = 3 * SECOND_MS;

export function createTileCache(): TileCache {
  return { graph: new Map(), outdatedKeys: new Set(), requests: new Map() };
}

export function addTile(cache: TileCache, tile: RoadTile): TileCache {
  return {
    graph: new Map(cache.graph).set(tile.key, tile),
    outdatedKeys: new Set([...cache.outdatedKeys].filter((key) => key !== tile.key)),
    requests: new Map([...cache.requests].filter(([key]) => key !== tile.key)),
  };
}

export function markTilesOutdated({ graph }: TileCache): TileCache {
  return { graph, outdatedKeys: new Set(graph.keys()), requests: new Map() };
}

/** Whether a tile is missing but still expected. */
export function isTileLoading(cache: TileCache, key: number, nowMs: number): boolean {
  const request = cache.requests.get(key);
  return (
    request !== undefined &&
    !cache.graph.has(key) &&
    Math.abs(nowMs - request.firstRequestedAt) < LOAD_TIMEOUT_MS
  );
}

function evictTiles(graph: RoadGraph, requiredKeys: ReadonlySet<number>): RoadGraph {
  if (graph.size <= requiredKeys.size + MAX_SPARE_TILE_COUNT) return graph;
  const spareKeys = [...graph.keys()].filter((key) => !requiredKeys.has(key));
  const evictedKeys = spareKeys.slice(0, -MAX_SPARE_TILE_COUNT / 2);
  return new Map([...graph].filter(([key]) => !evictedKeys.includes(key)));
}

/** Requests the required tiles that are missing or outdated, and evicts the oldest spare ones. */
export function requireTiles(
  cache: TileCache,
  requiredKeys: ReadonlySet<number>,
  nowMs: number,
): { cache: TileCache; requestedTileIds: TileId[] } {
  const requests = new Map<number, TileRequest>();
  const requestedTileIds: TileId[] = [];
  for (const key of requiredKeys) {
    if (cache.graph.has(key) && !cache.outdatedKeys.has(key)) continue;
    const tileId = parseTileKey(key);
    if (!areBoxesIntersecting(getTileBox(tileId), TAIWAN_BOX)) continue;
    let request = cache.requests.get(key);
    if (request === undefined || Math.abs(nowMs - request.lastRequestedAt) >= RETRY_INTERVAL_MS) {
      request = { firstRequestedAt: request?.firstRequestedAt ?? nowMs, lastRequestedAt: nowMs };
      requestedTileIds.push(tileId);
    }
    requests.set(key, request);
  }
  const graph = evictTiles(cache.graph, requiredKeys);
  return { cache: { graph, outdatedKeys: cache.outdatedKeys, requests }, requestedTileIds };
}
