/** Builds small road maps in metres east and north of a point in Taichung. */
import { createRuler, toPosition, type LonLat } from '@traffic/core/geo/geometry';
import type { ReferenceData, ReferenceWay } from '../../src/reference-data/reference-data.ts';

const ORIGIN: LonLat = [120.65, 24.2];
const ruler = createRuler(ORIGIN[1]);

export function getMapPosition(eastM: number, northM: number) {
  return toPosition(ruler.offset(ORIGIN, eastM, northM));
}

/** The inverse of `getMapPosition`, rounded to metres. */
export function getMapPoint({ lat, lon }) {
  const unit = getMapPosition(1, 1);
  return [
    (lon - ORIGIN[0]) / (unit.lon - ORIGIN[0]),
    (lat - ORIGIN[1]) / (unit.lat - ORIGIN[1]),
  ].map((metres) => Math.round(metres) + 0);
}

/** `points` is a list such as `0,0 0,-500`. Ways connect at equal points. */
export function createWay(
  osmWayId: number,
  points: string,
  attributes: Partial<ReferenceWay>,
): ReferenceWay {
  const offsets = points.split(' ').map((point) => point.split(',').map(Number));
  return {
    osmWayId,
    roadClass: 'residential',
    path: offsets.map(([eastM, northM]) => ruler.offset(ORIGIN, eastM, northM)),
    nodeIds: offsets.map(([eastM, northM]) => (eastM + 5e5) * 1e6 + northM + 5e5),
    ...attributes,
  };
}

/** Returns a milepost every 500 m. */
export function listMileposts(
  route: string,
  startKm: number,
  endKm: number,
  getPoint: (km: number) => [number, number],
) {
  return Array.from({ length: (endKm - startKm) * 2 + 1 }, (_value, index) => {
    const km = startKm + index / 2;
    return { route, km, ...getMapPosition(...getPoint(km)) };
  });
}

export function createReferenceData(data: Partial<ReferenceData>): ReferenceData {
  return { ways: [], mileposts: [], facilities: [], sections: [], cameras: [], ...data };
}

export const WAY_IDS = {
  southbound: 1,
  southboundTunnel: 2,
  southboundEnd: 3,
  northbound: 4,
  viaduct: 5,
  exitRamp: 6,
  entranceRamp: 7,
  highway: 8,
  streetUnderViaduct: 9,
  lane: 10,
  avenueEastbound: 11,
  avenueWestbound: 12,
  cityTunnel: 13,
};

/**
 * 國道1號 runs south from the origin for 10 km, with a viaduct 40 m to its west from 1K to 4K above
 * 河堤街, an interchange at 5.5K and a southbound tunnel from 7K to 8K. 台12線 runs east at 5.5K.
 */
export function createFreewayMap(data: Partial<ReferenceData> = {}) {
  const freeway = {
    roadClass: 'motorway',
    ref: '1',
    name: '中山高速公路',
    isOneWay: true,
  } as const;
  const ramp = { roadClass: 'motorway', isLink: true } as const;
  const avenue = { roadClass: 'secondary', name: '文心路三段', isOneWay: true } as const;
  return createReferenceData({
    ways: [
      createWay(WAY_IDS.southbound, '-10,0 -10,-5000 -10,-6000 -10,-7000', freeway),
      createWay(WAY_IDS.southboundTunnel, '-10,-7000 -10,-8000', { ...freeway, name: '大肚隧道' }),
      createWay(WAY_IDS.southboundEnd, '-10,-8000 -10,-10000', freeway),
      createWay(WAY_IDS.northbound, '10,-10000 10,0', freeway),
      createWay(WAY_IDS.viaduct, '-40,-1000 -40,-4000', { ...freeway, name: '汐止五股高架道路' }),
      createWay(WAY_IDS.exitRamp, '-10,-5000 -100,-5500', { ...ramp, isOneWay: true }),
      createWay(WAY_IDS.entranceRamp, '-100,-5500 -10,-6000', ramp),
      createWay(WAY_IDS.highway, '-3000,-5500 -100,-5500 3000,-5500', {
        roadClass: 'primary',
        ref: '12',
        name: '臺灣大道',
      }),
      createWay(WAY_IDS.streetUnderViaduct, '-41,-1000 -41,-4000', { name: '河堤街' }),
      createWay(WAY_IDS.lane, '1500,-8 1500,-200', {
        roadClass: 'service',
        name: '文心路三段12巷5弄',
      }),
      createWay(WAY_IDS.avenueEastbound, '1000,-8 1500,-8 2000,-8', avenue),
      createWay(WAY_IDS.avenueWestbound, '2000,8 1000,8', avenue),
      createWay(WAY_IDS.cityTunnel, '3000,0 3000,-800', {
        roadClass: 'tertiary',
        name: '自強隧道',
      }),
    ],
    mileposts: [
      ...listMileposts('國道1號', 0, 10, (km) => [0, -1000 * km]),
      ...listMileposts('台12線', 0, 6, (km) => [1000 * km - 3000, -5508]),
    ],
    facilities: [
      { kind: 'interchange', name: '臺中交流道', route: '國道1號', km: 5, position: null },
    ],
    ...data,
  });
}
