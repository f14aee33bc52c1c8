/** A 30 km freeway that runs due south, with an interchange every 10 km. */
import {
  ROAD_SECTIONS_PATH,
  ROUTE_OVERVIEWS_PATH,
  SPEED_CAMERAS_PATH,
  type RoadSection,
  type RouteFacility,
  type RouteOverview,
  type SpeedCamera,
} from '@traffic/core/api/conditions';

const ROUTE_NAME = { zh: '國道1號', en: 'Freeway 1' };
const getLat = (km: number) => 25 - km / 111;

export function buildSection(id: string, startKm: number, endKm: number): RoadSection {
  return {
    id,
    lat: getLat(startKm),
    lon: 121.5,
    heading: endKm > startKm ? 180 : 0,
    osmWayId: null,
    extent: {
      path: [startKm, endKm].map((km) => [121.5, getLat(km)]),
      lengthM: Math.abs(endKm - startKm) * 1000,
      osmWayIds: [],
    },
    route: ROUTE_NAME,
    direction: endKm > startKm ? 'south' : 'north',
    startName: { zh: '甲', en: 'A' },
    endName: { zh: '乙', en: 'B' },
    startKm,
    endKm,
  };
}

const FACILITIES: RouteFacility[] = ['Alder', 'Birch', 'Cedar', 'Elm'].map((name, index) => ({
  kind: 'interchange',
  name: { zh: `第${index + 1}交流道`, en: `${name} Interchange` },
  km: index * 10,
  exit: null,
}));

export const ROUTE: RouteOverview = {
  name: ROUTE_NAME,
  routeClass: 'freeway',
  ref: '1',
  carriageways: [
    {
      direction: 'south',
      startKm: 0,
      endKm: 30,
      facilities: FACILITIES,
      sectionIds: ['s1', 's2', 's3'],
    },
    {
      direction: 'north',
      startKm: 30,
      endKm: 0,
      facilities: [...FACILITIES].reverse(),
      sectionIds: ['n1'],
    },
  ],
};

export const SECTIONS = [
  buildSection('s1', 0, 10.5),
  buildSection('s2', 10.5, 19.6),
  buildSection('s3', 19.6, 30),
  buildSection('n1', 30, 20),
];

export const CAMERA: SpeedCamera = {
  id: 'camera-1',
  lat: getLat(25),
  lon: 121.5,
  heading: 180,
  osmWayId: null,
  extent: null,
  speedLimitKmh: 100,
  isAverageSpeedZone: false,
  accuracyM: 0,
};

/** Returns a `fetch` that answers from `bodyByPath`, which a test may change, and else with 404. */
export function createFakeServer() {
  const bodyByPath: Record<string, unknown> = {
    [SPEED_CAMERAS_PATH]: { cameras: [CAMERA] },
    [ROAD_SECTIONS_PATH]: { sections: SECTIONS },
    [ROUTE_OVERVIEWS_PATH]: { routes: [ROUTE] },
  };
  const fetch = jest.fn(async (url: unknown) => {
    const body = bodyByPath[new URL(String(url)).pathname];
    return new Response(JSON.stringify(body ?? { code: 'not_found', message: 'No such path.' }), {
      status: body ? 200 : 404,
    });
  });
  return { bodyByPath, fetch };
}
