/** Clips ways to a tile, splits them into edges and encodes them. */
import { PbfWriter } from 'pbf';
import type { BilingualName } from '../api/incident.ts';
import { getBearing, getHeadingDifference, type LonLat, type Position } from '../geo/geometry.ts';
import { ROAD_CLASSES, type RoadAttributes } from './road-attributes.ts';
import {
  DIRECTIONS,
  FLAG_NAMES,
  getTileOrigin,
  LINE_FIELDS,
  MICRODEGREES_PER_DEGREE,
  NAME_FIELDS,
  TILE_FIELDS,
  toMicrodegrees,
  UNKNOWN_MILEPOST,
} from './road-tile-format.ts';
import { getTileId, type TileId } from './tile-grid.ts';

export interface RoadTileWay extends RoadAttributes {
  /** The whole way, not clipped. Ways connect where they share a coordinate. */
  coordinates: readonly LonLat[];
  /** The route's kilometre at each coordinate. */
  milepostsKm: readonly (number | null)[] | null;
}

/** Short, nearly straight edges give a position one projection per edge, even in a hairpin. */
const MAX_EDGE_SEGMENT_COUNT = 16;
const MAX_EDGE_TURN_DEGREES = 70;

interface Vertex extends Position {
  microdegrees: LonLat;
  key: string;
  tileId: TileId;
  milepostM: number;
}

function listVertices({ coordinates, milepostsKm }: RoadTileWay): Vertex[] {
  return coordinates
    .map((coordinate, index) => {
      const microdegrees = toMicrodegrees(coordinate);
      const lon = microdegrees[0] / MICRODEGREES_PER_DEGREE;
      const lat = microdegrees[1] / MICRODEGREES_PER_DEGREE;
      const milepostKm = milepostsKm?.[index] ?? null;
      const milepostM = milepostKm === null ? UNKNOWN_MILEPOST : Math.round(milepostKm * 1000);
      const key = microdegrees.join();
      return { lat, lon, microdegrees, key, tileId: getTileId({ lat, lon }), milepostM };
    })
    .filter((vertex, index, vertices) => vertex.key !== vertices[index - 1]?.key);
}

/** Returns the runs of segments whose bounding box touches the tile. */
function clipToTile(vertices: Vertex[], { x, y }: TileId): Vertex[][] {
  const lines: Vertex[][] = [];
  vertices.forEach((end, index) => {
    const start = vertices[index - 1];
    if (start === undefined) return;
    if ((start.tileId.x - x) * (end.tileId.x - x) > 0) return;
    if ((start.tileId.y - y) * (end.tileId.y - y) > 0) return;
    const line = lines.at(-1);
    if (line?.at(-1) === start) line.push(end);
    else lines.push([start, end]);
  });
  return lines;
}

/**
 * Returns the indexes of the vertices that end an edge. A segment that leaves the tile is an edge
 * of its own, so that every tile that it touches holds the same edge.
 */
function listEdgeEndIndexes(
  line: Vertex[],
  { x, y }: TileId,
  useCounts: ReadonlyMap<string, number>,
): number[] {
  const isOutside = ({ tileId }: Vertex): boolean => tileId.x !== x || tileId.y !== y;
  const endIndexes: number[] = [];
  let turnDegrees = 0;
  for (let index = 1; index < line.length - 1; index++) {
    const [previous, vertex, next] = line.slice(index - 1, index + 2) as [Vertex, Vertex, Vertex];
    turnDegrees += getHeadingDifference(getBearing(previous, vertex), getBearing(vertex, next));
    if (
      useCounts.get(vertex.key) !== 1 ||
      [previous, vertex, next].some(isOutside) ||
      turnDegrees > MAX_EDGE_TURN_DEGREES ||
      index - (endIndexes.at(-1) ?? 0) === MAX_EDGE_SEGMENT_COUNT
    ) {
      endIndexes.push(index);
      turnDegrees = 0;
    }
  }
  return [...endIndexes, line.length - 1];
}

/** `ways` must include every way that intersects `getTileBox(tileId)`; others are ignored. */
export function encodeRoadTile(tileId: TileId, ways: readonly RoadTileWay[]): Uint8Array {
  const writer = new PbfWriter();
  const nameIndexes = new Map<string, number>();
  const internName = (name: BilingualName | null): number => {
    if (name === null) return 0;
    const key = `${name.zh}\n${name.en}`;
    if (!nameIndexes.has(key)) {
      nameIndexes.set(key, nameIndexes.size + 1);
      const writeName = (): void => {
        writer.writeStringField(NAME_FIELDS.zh, name.zh);
        writer.writeStringField(NAME_FIELDS.en, name.en);
      };
      writer.writeMessage(TILE_FIELDS.name, writeName, null);
    }
    return nameIndexes.get(key)!;
  };

  const useCounts = new Map<string, number>();
  const lines = ways.flatMap((way) => {
    const vertices = listVertices(way);
    for (const { key } of vertices) useCounts.set(key, (useCounts.get(key) ?? 0) + 1);
    return clipToTile(vertices, tileId).map((line) => ({
      line,
      integerFields: [
        [LINE_FIELDS.osmWayId, way.osmWayId],
        [LINE_FIELDS.roadClass, ROAD_CLASSES.indexOf(way.roadClass)],
        [LINE_FIELDS.flags, FLAG_NAMES.reduce((sum, flag, bit) => sum | (+way[flag] << bit), 0)],
        [LINE_FIELDS.name, internName(way.name)],
        [LINE_FIELDS.routeName, internName(way.routeName)],
        [LINE_FIELDS.direction, way.direction === null ? 0 : DIRECTIONS.indexOf(way.direction) + 1],
      ] as const,
    }));
  });

  const origin = getTileOrigin(tileId);
  const writeLine = ({ line, integerFields }: (typeof lines)[number]): void => {
    writer.writePackedSVarint(
      LINE_FIELDS.coordinates,
      line.flatMap(({ microdegrees: [lon, lat] }, index) => {
        const [previousLon, previousLat] = line[index - 1]?.microdegrees ?? origin;
        return [lon - previousLon, lat - previousLat];
      }),
    );
    for (const [field, value] of integerFields) {
      if (value !== 0) writer.writeVarintField(field, value);
    }
    const endIndexes = listEdgeEndIndexes(line, tileId, useCounts);
    writer.writePackedVarint(
      LINE_FIELDS.segmentCounts,
      endIndexes.map((endIndex, edgeIndex) => endIndex - (endIndexes[edgeIndex - 1] ?? 0)),
    );
    const milepostsM = [0, ...endIndexes].map((index) => line[index]!.milepostM);
    if (milepostsM.some((milepostM) => milepostM !== UNKNOWN_MILEPOST)) {
      writer.writePackedSVarint(LINE_FIELDS.milepostsM, milepostsM);
    }
  };
  for (const line of lines) writer.writeMessage(TILE_FIELDS.line, writeLine, line);
  return writer.finish();
}
