/**
 * Reads the roads of an OpenStreetMap PBF file in two passes: the ways, then only their nodes. So
 * memory depends on the road network, not on the file's buildings and other features.
 */
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { LonLat } from '@traffic/core/geo/geometry';
import { OSMTransform } from 'osm-pbf-parser-node';
import { createByteProgress } from '../byte-progress.ts';
import type { ProgressReporter, ReferenceWay } from '../reference-data.ts';
import { parseWayTags, WAY_TAG_KEYS, type WayAttributes, type WayTags } from './osm-tags.ts';

type OsmElement =
  | { type: 'node'; id: number; lat: number; lon: number }
  | { type: 'way'; id: number; refs: number[]; tags?: WayTags }
  | { type?: 'relation' };

interface Road {
  osmWayId: number;
  attributes: WayAttributes;
  nodeIds: number[];
}

const READ_CHUNK_BYTES = 256 * 1024;

/** The parser throws on a malformed file, which would end the process instead of the stream. */
class OsmParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(new Error('not a valid OpenStreetMap PBF file', { cause: error }));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (error) {
      callback(new Error('not a complete OpenStreetMap PBF file', { cause: error }));
    }
  }
}

async function visitElements(
  filePath: string,
  reportProgress: ProgressReporter,
  visitElement: (element: OsmElement) => void,
): Promise<void> {
  await pipeline(
    createReadStream(filePath, { highWaterMark: READ_CHUNK_BYTES }),
    createByteProgress((await stat(filePath)).size, reportProgress),
    new OsmParser(
      { withTags: { node: false, way: [...WAY_TAG_KEYS], relation: false } },
      { readableHighWaterMark: 1 },
    ),
    async (blocks: AsyncIterable<OsmElement[]>) => {
      for await (const block of blocks) block.forEach(visitElement);
    },
  );
}

/** Coordinates in typed arrays: a `Map` of millions of nodes would take several times the memory. */
function createNodeTable(roads: Road[]): {
  setPoint(nodeId: number, lon: number, lat: number): void;
  getPoint(nodeId: number): LonLat | null;
} {
  const nodeIds = new Float64Array(roads.reduce((count, road) => count + road.nodeIds.length, 0));
  let offset = 0;
  for (const road of roads) {
    nodeIds.set(road.nodeIds, offset);
    offset += road.nodeIds.length;
  }
  nodeIds.sort();
  const coordinates = new Float64Array(2 * nodeIds.length).fill(NaN);
  const findIndex = (nodeId: number): number => {
    let lowIndex = 0;
    let highIndex = nodeIds.length;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >>> 1;
      if (nodeIds[middleIndex]! < nodeId) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  };
  return {
    setPoint(nodeId, lon, lat) {
      const index = findIndex(nodeId);
      if (nodeIds[index] !== nodeId) return;
      coordinates[2 * index] = lon;
      coordinates[2 * index + 1] = lat;
    },
    getPoint(nodeId) {
      const index = findIndex(nodeId);
      const lon = coordinates[2 * index]!;
      return Number.isNaN(lon) ? null : [lon, coordinates[2 * index + 1]!];
    },
  };
}

export async function readOsmWays(
  filePath: string,
  reportProgress: ProgressReporter,
): Promise<Iterable<ReferenceWay>> {
  const roads: Road[] = [];
  await visitElements(
    filePath,
    (progress) => reportProgress(`Reading ways: ${progress}`),
    (element) => {
      if (element.type !== 'way' || element.tags === undefined) return;
      const attributes = parseWayTags(element.tags);
      if (attributes === null) return;
      const nodeIds = element.tags.oneway === '-1' ? element.refs.reverse() : element.refs;
      roads.push({ osmWayId: element.id, attributes, nodeIds });
    },
  );
  const nodes = createNodeTable(roads);
  await visitElements(
    filePath,
    (progress) => reportProgress(`Reading nodes: ${progress}`),
    (element) => {
      if (element.type === 'node') nodes.setPoint(element.id, element.lon, element.lat);
    },
  );

  function* iterateWays(): Generator<ReferenceWay> {
    for (const road of roads) {
      const way: ReferenceWay = {
        osmWayId: road.osmWayId,
        path: [],
        nodeIds: [],
        ...road.attributes,
      };
      for (const nodeId of road.nodeIds) {
        const point = nodes.getPoint(nodeId);
        // An extract omits the nodes beyond its border. The way ends where it first leaves.
        if (point === null && way.path.length > 0) break;
        if (point === null || nodeId === way.nodeIds.at(-1)) continue;
        way.path.push(point);
        way.nodeIds.push(nodeId);
      }
      if (way.path.length >= 2) yield way;
    }
  }
  if (iterateWays().next().done) throw new Error('contains no roads');
  return { [Symbol.iterator]: iterateWays };
}
