/**
 * The Protocol Buffers schema of a road tile. A tile with no road has zero bytes.
 *
 *     message RoadTile {
 *       repeated Name names = 1;
 *       repeated Line lines = 2;
 *     }
 *     message Name {
 *       string zh = 1;
 *       string en = 2;
 *     }
 *     // The consecutive segments of one way that touch the tile.
 *     message Line {
 *       // lon, lat pairs in microdegrees, each relative to the previous pair.
 *       // The first pair is relative to the tile's south-west corner.
 *       repeated sint32 coordinates = 1;
 *       uint64 osm_way_id = 2;
 *       uint32 road_class = 3;               // Index into ROAD_CLASSES
 *       uint32 flags = 4;                    // Bit i is FLAG_NAMES[i]
 *       uint32 name = 5;                     // One-based index into names
 *       uint32 route_name = 6;
 *       uint32 direction = 7;                // One-based index into DIRECTIONS
 *       repeated uint32 segment_counts = 8;  // One per edge
 *       repeated sint32 mileposts_m = 9;     // One per edge boundary; -1 when unknown
 *     }
 *
 * Edges connect where their end coordinates are equal, so tiles need no node ids, and tiles of
 * different dataset versions still join.
 */
import type { RouteDirection } from '../api/incident.ts';
import type { LonLat } from '../geo/geometry.ts';
import { getTileBox, type TileId } from './tile-grid.ts';

export const TILE_FIELDS = { name: 1, line: 2 } as const;
export const NAME_FIELDS = { zh: 1, en: 2 } as const;
export const LINE_FIELDS = {
  coordinates: 1,
  osmWayId: 2,
  roadClass: 3,
  flags: 4,
  name: 5,
  routeName: 6,
  direction: 7,
  segmentCounts: 8,
  milepostsM: 9,
} as const;

export const FLAG_NAMES = [
  'isLink',
  'isOneWay',
  'isTunnel',
  'isRoundabout',
  'isScooterAllowed',
] as const;
export const DIRECTIONS: readonly RouteDirection[] = ['north', 'south', 'east', 'west'];
export const UNKNOWN_MILEPOST = -1;
export const MICRODEGREES_PER_DEGREE = 1e6;

export function toMicrodegrees([lon, lat]: LonLat): LonLat {
  return [Math.round(lon * MICRODEGREES_PER_DEGREE), Math.round(lat * MICRODEGREES_PER_DEGREE)];
}

export function getTileOrigin(tileId: TileId): LonLat {
  const { west, south } = getTileBox(tileId);
  return toMicrodegrees([west, south]);
}
