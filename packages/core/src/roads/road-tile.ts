/**
 * Decodes a road tile. A drive touches few of a tile's roads, so only the spatial index is built
 * at once, and a line's edges are decoded when a search first returns it.
 */
import type CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import { PbfReader } from 'pbf';
import type { BilingualName, RoadPlacement } from '../api/incident.ts';
import { createRuler, type BoundingBox, type LonLat } from '../geo/geometry.ts';
import { ROAD_CLASSES, type RoadAttributes } from './road-attributes.ts';
import { createEdge, type Edge, type Projection } from './road-edge.ts';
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
import { getTileKey, type TileId } from './tile-grid.ts';

export interface RoadTile {
  key: number;
  /** Returns the edges of each line whose bounding box intersects `box`, optionally of one way. */
  listEdges(box: BoundingBox, osmWayId?: number): Edge[];
  /** Memoizes `listOutgoingEdges` for the edges that end in this tile. */
  outgoingEdgeCache: WeakMap<Edge, Edge[]>;
  /** Memoizes `snapPlacement` for the placements in this tile. */
  snapCache: WeakMap<RoadPlacement, Projection[]>;
}

/** Positions `reader` inside the embedded message at `offset`, and returns the message's end. */
function enterMessage(reader: PbfReader, offset: number): number {
  reader.pos = offset;
  const end = reader.readVarint() + reader.pos;
  if (end > reader.length) {
    throw new RangeError(`Road tile is truncated: message at ${offset} ends at ${end}`);
  }
  return end;
}

function readName(reader: PbfReader, offset: number | undefined): BilingualName | null {
  if (offset === undefined) return null;
  const name = { zh: '', en: '' };
  const end = enterMessage(reader, offset);
  for (let field; (field = reader.nextField(end));) {
    if (field === NAME_FIELDS.zh) name.zh = reader.readString();
    else if (field === NAME_FIELDS.en) name.en = reader.readString();
  }
  return name;
}

/** Adds the line's bounding box to `index`, and returns its `osmWayId`. */
function indexLine(reader: PbfReader, offset: number, origin: LonLat, index: Flatbush): number {
  let lon = origin[0];
  let lat = origin[1];
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  let osmWayId = 0;
  const end = enterMessage(reader, offset);
  for (let field; (osmWayId === 0 || west > east) && (field = reader.nextField(end));) {
    if (field === LINE_FIELDS.osmWayId) osmWayId = reader.readVarint();
    if (field !== LINE_FIELDS.coordinates) continue;
    for (const packedEnd = enterMessage(reader, reader.pos); reader.pos < packedEnd;) {
      lon += reader.readSVarint();
      lat += reader.readSVarint();
      if (lon < west) west = lon;
      if (lon > east) east = lon;
      if (lat < south) south = lat;
      if (lat > north) north = lat;
    }
  }
  index.add(west, south, east, north);
  return osmWayId;
}

interface Line {
  way: RoadAttributes;
  points: LonLat[];
  segmentCounts: number[];
  milepostsM: number[];
}

function readLine(reader: PbfReader, offset: number, origin: LonLat, nameOffsets: number[]): Line {
  const deltas: number[] = [];
  const segmentCounts: number[] = [];
  const milepostsM: number[] = [];
  const integers: number[] = [];
  const end = enterMessage(reader, offset);
  for (let field; (field = reader.nextField(end));) {
    if (field === LINE_FIELDS.coordinates) reader.readPackedSVarint(deltas);
    else if (field === LINE_FIELDS.segmentCounts) reader.readPackedVarint(segmentCounts);
    else if (field === LINE_FIELDS.milepostsM) reader.readPackedSVarint(milepostsM);
    else if (field <= LINE_FIELDS.direction) integers[field] = reader.readVarint();
  }

  const points: LonLat[] = [];
  let [lon, lat] = origin;
  for (let index = 0; index < deltas.length; index += 2) {
    lon += deltas[index]!;
    lat += deltas[index + 1]!;
    points.push([lon / MICRODEGREES_PER_DEGREE, lat / MICRODEGREES_PER_DEGREE]);
  }

  const getInteger = (field: keyof typeof LINE_FIELDS): number => integers[LINE_FIELDS[field]] ?? 0;
  const hasFlag = (flag: (typeof FLAG_NAMES)[number]): boolean =>
    (getInteger('flags') & (1 << FLAG_NAMES.indexOf(flag))) !== 0;
  const way: RoadAttributes = {
    osmWayId: getInteger('osmWayId'),
    roadClass: ROAD_CLASSES[getInteger('roadClass')] ?? 'unclassified',
    isLink: hasFlag('isLink'),
    isOneWay: hasFlag('isOneWay'),
    isTunnel: hasFlag('isTunnel'),
    isRoundabout: hasFlag('isRoundabout'),
    isScooterAllowed: hasFlag('isScooterAllowed'),
    name: readName(reader, nameOffsets[getInteger('name') - 1]),
    routeName: readName(reader, nameOffsets[getInteger('routeName') - 1]),
    direction: DIRECTIONS[getInteger('direction') - 1] ?? null,
  };
  return { way, points, segmentCounts, milepostsM };
}

function splitIntoEdges(line: Line, ruler: CheapRuler): Edge[] {
  const { way, milepostsM } = line;
  const edges: Edge[] = [];
  const addEdge = (points: LonLat[], startBoundary: number, endBoundary: number): void => {
    const startM = milepostsM[startBoundary] ?? UNKNOWN_MILEPOST;
    const endM = milepostsM[endBoundary] ?? UNKNOWN_MILEPOST;
    const isKnown = startM !== UNKNOWN_MILEPOST && endM !== UNKNOWN_MILEPOST;
    const milepostsKm: Edge['milepostsKm'] = isKnown ? [startM / 1000, endM / 1000] : null;
    const isReversed = startBoundary > endBoundary;
    edges.push(createEdge({ way, isReversed, points, milepostsKm, ruler }));
  };
  let startIndex = 0;
  line.segmentCounts.forEach((segmentCount, boundary) => {
    const points = line.points.slice(startIndex, startIndex + segmentCount + 1);
    startIndex += segmentCount;
    if (points.length < 2) return;
    addEdge(points, boundary, boundary + 1);
    if (!way.isOneWay) addEdge([...points].reverse(), boundary + 1, boundary);
  });
  return edges;
}

/** Throws when `bytes` is truncated or is not a Protocol Buffers message. */
export function decodeRoadTile(tileId: TileId, bytes: Uint8Array): RoadTile {
  const reader = new PbfReader(bytes);
  const nameOffsets: number[] = [];
  const lineOffsets: number[] = [];
  for (let field; (field = reader.nextField());) {
    if (field === TILE_FIELDS.name) nameOffsets.push(reader.pos);
    else if (field === TILE_FIELDS.line) lineOffsets.push(reader.pos);
  }
  if (reader.pos !== bytes.length) {
    throw new RangeError(`Road tile is truncated: ${bytes.length} of ${reader.pos} bytes`);
  }

  const tile = {
    key: getTileKey(tileId),
    outgoingEdgeCache: new WeakMap<Edge, Edge[]>(),
    snapCache: new WeakMap<RoadPlacement, Projection[]>(),
  };
  if (lineOffsets.length === 0) return { ...tile, listEdges: () => [] };

  const origin = getTileOrigin(tileId);
  const ruler = createRuler(origin[1] / MICRODEGREES_PER_DEGREE);
  const index = new Flatbush(lineOffsets.length, 16, Int32Array);
  const osmWayIds = lineOffsets.map((offset) => indexLine(reader, offset, origin, index));
  index.finish();

  const edgesByLine: Record<number, Edge[]> = {};
  return {
    ...tile,
    listEdges(box, osmWayId) {
      const [west, south] = toMicrodegrees([box.west, box.south]);
      const [east, north] = toMicrodegrees([box.east, box.north]);
      return index.search(west, south, east, north).flatMap((lineIndex) => {
        if (osmWayId !== undefined && osmWayIds[lineIndex] !== osmWayId) return [];
        return (edgesByLine[lineIndex] ??= splitIntoEdges(
          readLine(reader, lineOffsets[lineIndex]!, origin, nameOffsets),
          ruler,
        ));
      });
    },
  };
}
