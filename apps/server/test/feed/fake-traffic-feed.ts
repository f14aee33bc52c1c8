import { readFile } from 'node:fs/promises';
import type { TrafficFeed } from '../../src/feed/traffic-feed.ts';

/**
 * Reads a JSON array of `{ ref, region, road, direction, type, text, lat, lon, time, endTime }`
 * from `filePath` on each poll. `direction`, `lat`, `lon` and `endTime` are optional.
 */
export function createFakeTrafficFeed(filePath: string): TrafficFeed {
  return {
    async fetchResponse() {
      const records = JSON.parse(await readFile(filePath, 'utf8')).map((item) => ({
        format: 'structured',
        officialRef: item.ref,
        kind: item.type,
        road: item.road,
        direction: item.direction?.toLowerCase() ?? null,
        text: item.text,
        position: typeof item.lat === 'number' ? { lat: item.lat, lon: item.lon } : null,
        occurredAt: Date.parse(item.time),
        endsAt: item.endTime ? Date.parse(item.endTime) : null,
      }));
      return { records, malformedRecords: [], hasConstantSize: false };
    },
  };
}
