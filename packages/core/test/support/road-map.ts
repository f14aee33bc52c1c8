/** Small road maps for tests, in metres east and north of a point in Taipei. */
import type { LocatedIncident, RoadPlacement } from '../../src/api/incident.ts';
import {
  createRuler,
  getBearing,
  toPosition,
  type LonLat,
  type Position,
} from '../../src/geo/geometry.ts';
import { encodeRoadTile, type RoadTileWay } from '../../src/roads/road-tile-encoder.ts';
import { decodeRoadTile, type RoadTile } from '../../src/roads/road-tile.ts';
import type { TileId } from '../../src/roads/tile-grid.ts';
import { buildIncident } from './incident-factory.ts';

export const ruler = createRuler(25);

/** Parses "0,0 0,500": pairs of metres east and north. */
export function parsePoints(points: string): LonLat[] {
  return points.split(' ').map((point) => {
    const [eastM, northM] = point.split(',').map(Number);
    return ruler.offset([121.5, 25], eastM!, northM!);
  });
}

export function parsePosition(point: string): Position {
  return toPosition(parsePoints(point)[0]!);
}

export const FREEWAY = {
  roadClass: 'motorway',
  isOneWay: true,
  isScooterAllowed: false,
  routeName: { zh: '國道1號', en: 'Freeway 1' },
  direction: 'north',
} as const;

export const RAMP = {
  roadClass: 'motorway',
  isLink: true,
  isOneWay: true,
  isScooterAllowed: false,
} as const;

export function buildWay(
  osmWayId: number,
  points: string,
  attributes: Partial<RoadTileWay> = {},
): RoadTileWay {
  return {
    osmWayId,
    coordinates: parsePoints(points),
    milepostsKm: null,
    roadClass: 'secondary',
    isLink: false,
    isOneWay: false,
    isTunnel: false,
    isRoundabout: false,
    isScooterAllowed: true,
    name: null,
    routeName: null,
    direction: null,
    ...attributes,
  };
}

export function buildTile(tileId: TileId, ways: readonly RoadTileWay[]): RoadTile {
  return decodeRoadTile(tileId, encodeRoadTile(tileId, ways));
}

export function getPoseAlong(line: LonLat[], distanceM: number): Position & { heading: number } {
  const getPosition = (offsetM: number): Position => toPosition(ruler.along(line, offsetM));
  const heading = getBearing(getPosition(distanceM - 1), getPosition(distanceM + 1));
  return { ...getPosition(distanceM), heading };
}

/** A pair of distances along the way gives an extent. */
export function placeOnWay(way: RoadTileWay, rangeM: number | [number, number]): RoadPlacement {
  const line = [...way.coordinates];
  const [startM, endM] = typeof rangeM === 'number' ? [rangeM] : rangeM;
  const { osmWayId } = way;
  const extent =
    endM === undefined
      ? null
      : {
          path: ruler.lineSliceAlong(startM, endM, line),
          lengthM: endM - startM,
          osmWayIds: [osmWayId],
        };
  return { ...getPoseAlong(line, startM), osmWayId, extent };
}

export function buildIncidentOnWay(
  id: string,
  way: RoadTileWay,
  rangeM: number | [number, number],
  overrides: Partial<LocatedIncident> = {},
): LocatedIncident {
  return buildIncident({ id, ...placeOnWay(way, rangeM), ...overrides });
}
