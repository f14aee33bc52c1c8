/** Turns a demo route into carriageways, a tunnel and diamond interchanges. */
import type { Position } from '@traffic/core/geo/geometry';
import { STATIONS_PER_KM, getLengthKm, getPose } from './centreline.ts';
import type { DemoRoute } from './demo-routes.ts';
import type { DemoWay } from './demo-way.ts';

const MAX_WAY_LENGTH_KM = 2;
const RAMP_LENGTH_KM = 0.5;
const RAMP_TERMINAL_OFFSET_M = 150;
const CROSSROAD_HALF_LENGTH_M = 2000;

/** 1 is the carriageway towards higher kilometres. */
type Side = 1 | -1;
const SIDES: Side[] = [1, -1];

const toStationIndex = (km: number): number => Math.round(km * STATIONS_PER_KM);

function getVertex(route: DemoRoute, stationIndex: number, lateralOffsetM: number): Position {
  return getPose(route.centreline, stationIndex / STATIONS_PER_KM, lateralOffsetM);
}

function listWayBoundaryIndexes({ centreline, tunnel }: DemoRoute): number[] {
  const lengthKm = getLengthKm(centreline);
  const boundariesKm = [lengthKm, ...(tunnel ? [tunnel.startKm, tunnel.endKm] : [])];
  for (let km = 0; km < lengthKm; km += MAX_WAY_LENGTH_KM) boundariesKm.push(km);
  return [...new Set(boundariesKm.map(toStationIndex))].sort((first, second) => first - second);
}

function generateCarriageway(route: DemoRoute, side: Side): DemoWay[] {
  const { attributes, carriagewayOffsetM, tunnel } = route;
  const boundaryIndexes = listWayBoundaryIndexes(route);
  return boundaryIndexes.slice(1).map((endIndex, wayIndex) => {
    const startIndex = boundaryIndexes[wayIndex]!;
    const positions = Array.from({ length: endIndex - startIndex + 1 }, (_, index) =>
      getVertex(route, startIndex + index, side * carriagewayOffsetM),
    );
    const middleKm = (startIndex + endIndex) / 2 / STATIONS_PER_KM;
    const isTunnel = tunnel !== undefined && middleKm > tunnel.startKm && middleKm < tunnel.endKm;
    return {
      ...attributes,
      ...(isTunnel && { isTunnel, name: tunnel.name }),
      isOneWay: carriagewayOffsetM > 0,
      positions: side === 1 ? positions : positions.reverse(),
    };
  });
}

function generateInterchange(route: DemoRoute, name: string, km: number): DemoWay[] {
  const centreIndex = toStationIndex(km);
  const segmentCount = toStationIndex(RAMP_LENGTH_KM);
  const ramps = SIDES.flatMap((side) =>
    [true, false].map((isExit): DemoWay => {
      // From the carriageway to the crossroad, diverging along a parabola.
      const positions = Array.from({ length: segmentCount + 1 }, (_, index) => {
        const divergenceM =
          (RAMP_TERMINAL_OFFSET_M - route.carriagewayOffsetM) * (index / segmentCount) ** 2;
        const stationIndex = centreIndex + side * (isExit ? -1 : 1) * (segmentCount - index);
        return getVertex(route, stationIndex, side * (route.carriagewayOffsetM + divergenceM));
      });
      return {
        roadClass: route.attributes.roadClass,
        name: `${name}交流道`,
        isLink: true,
        isOneWay: true,
        positions: isExit ? positions : positions.reverse(),
      };
    }),
  );
  const crossroadOffsetsM = [
    -CROSSROAD_HALF_LENGTH_M,
    -RAMP_TERMINAL_OFFSET_M,
    RAMP_TERMINAL_OFFSET_M,
    CROSSROAD_HALF_LENGTH_M,
  ];
  const positions = crossroadOffsetsM.map((offsetM) => getVertex(route, centreIndex, offsetM));
  return [...ramps, { roadClass: 'secondary', name: `${name}聯絡道`, positions }];
}

export function generateRouteWays(route: DemoRoute): DemoWay[] {
  const sides: Side[] = route.carriagewayOffsetM > 0 ? SIDES : [1];
  return [
    ...sides.flatMap((side) => generateCarriageway(route, side)),
    ...route.interchanges.flatMap(({ name, km }) => generateInterchange(route, name, km)),
  ];
}
