import { getBoxAround, type LonLat, type Position } from '@traffic/core/geo/geometry';
import Flatbush from 'flatbush';
import { projectOntoPath, type Projection } from '../../roads/path-geometry.ts';

interface Segment {
  start: LonLat;
  end: LonLat;
}

export interface SegmentProjection<Item> extends Projection {
  segment: Item;
}

export interface SegmentIndex<Item> {
  /** Returns the segments within `radiusM`, nearest first. */
  listProjections(position: Position, radiusM: number): SegmentProjection<Item>[];
}

export function createSegmentIndex<Item extends Segment>(segments: Item[]): SegmentIndex<Item> {
  if (segments.length === 0) return { listProjections: () => [] };
  const index = new Flatbush(segments.length);
  for (const { start, end } of segments) {
    index.add(
      Math.min(start[0], end[0]),
      Math.min(start[1], end[1]),
      Math.max(start[0], end[0]),
      Math.max(start[1], end[1]),
    );
  }
  index.finish();
  return {
    listProjections(position, radiusM) {
      const { west, south, east, north } = getBoxAround(position, radiusM);
      return index
        .search(west, south, east, north)
        .map((segmentIndex) => {
          const segment = segments[segmentIndex]!;
          return Object.assign(projectOntoPath([segment.start, segment.end], position), {
            segment,
          });
        })
        .filter(({ distanceM }) => distanceM <= radiusM)
        .sort((first, second) => first.distanceM - second.distanceM);
    },
  };
}
