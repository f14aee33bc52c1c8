/** The demo's numbered routes. Their shapes are invented; only the names and towns are real. */
import type { RouteDirection } from '@traffic/core/api/incident';
import { normalizeHeading, toLonLat, toPosition, type LonLat } from '@traffic/core/geo/geometry';
import type { ReferenceWay } from '../../src/reference-data/reference-data.ts';
import {
  createCentreline,
  findNearestKm,
  getPose,
  type Centreline,
  type Pose,
} from './centreline.ts';
import { GRID_HALF_WIDTH_M, getCityPosition } from './city-grid.ts';

export interface DemoRoute {
  centreline: Centreline;
  directions: [increasing: RouteDirection, decreasing: RouteDirection];
  /** From the centreline to each carriageway; 0 on an undivided road. */
  carriagewayOffsetM: number;
  attributes: Omit<ReferenceWay, 'osmWayId' | 'path' | 'nodeIds'>;
  interchanges: { name: string; km: number }[];
  tunnel?: { name: string; startKm: number; endKm: number };
}

const FREEWAY_TOWNS: Record<string, LonLat> = {
  汐止: [121.65, 25.075],
  台北: [121.53, 25.078],
  林口: [121.38, 25.065],
  桃園: [121.3, 25.03],
  內壢: [121.25, 24.995],
  楊梅: [121.16, 24.915],
  新竹: [121.0, 24.8],
  苗栗: [120.83, 24.54],
  台中: [120.63, 24.18],
  彰化: [120.52, 24.05],
  斗南: [120.46, 23.68],
  嘉義: [120.39, 23.49],
  新營: [120.29, 23.3],
  台南: [120.24, 22.99],
  岡山: [120.32, 22.8],
  高雄: [120.335, 22.64],
};

const freewayCentreline = createCentreline([
  [121.73, 25.12],
  ...Object.values(FREEWAY_TOWNS),
  [120.33, 22.59],
]);

/** Extends slightly beyond the grid, so that the last avenue is at a whole milepost. */
const cityCentreline = createCentreline(
  [-GRID_HALF_WIDTH_M, GRID_HALF_WIDTH_M + 10].map((eastM) => toLonLat(getCityPosition(eastM, 0))),
);

/** The amplitude peaks midway, which makes hairpins there. */
const mountainControlPoints = Array.from({ length: 61 }, (_, index): LonLat => {
  const amplitudeDegrees = 0.001 + 0.006 * Math.sin((Math.PI * index) / 60) ** 4;
  return [121.55 + index * 0.003, 24.94 - index * 0.0015 + (-1) ** index * amplitudeDegrees];
});

export type DemoRouteName = '國道1號' | '國道5號' | '台64線' | '台4線' | '台9線';

export const DEMO_ROUTES: Record<DemoRouteName, DemoRoute> = {
  國道1號: {
    centreline: freewayCentreline,
    directions: ['south', 'north'],
    carriagewayOffsetM: 12,
    attributes: { roadClass: 'motorway', ref: '1', name: '中山高速公路' },
    interchanges: Object.entries(FREEWAY_TOWNS).map(([name, point]) => ({
      name,
      km: findNearestKm(freewayCentreline, toPosition(point)),
    })),
  },
  國道5號: {
    centreline: createCentreline([
      [121.62, 25.03],
      [121.66, 24.99],
      [121.72, 24.94],
      [121.8, 24.83],
      [121.78, 24.7],
    ]),
    directions: ['south', 'north'],
    carriagewayOffsetM: 15,
    attributes: { roadClass: 'motorway', ref: '5', name: '蔣渭水高速公路' },
    interchanges: [
      { name: '石碇', km: 4 },
      { name: '坪林', km: 13 },
      { name: '頭城', km: 30 },
      { name: '宜蘭', km: 38 },
    ],
    tunnel: { name: '雪山隧道', startKm: 15.2, endKm: 28.1 },
  },
  /** A viaduct directly above 台4線. */
  台64線: {
    centreline: cityCentreline,
    directions: ['east', 'west'],
    carriagewayOffsetM: 6,
    attributes: { roadClass: 'trunk', ref: '64' },
    interchanges: [],
  },
  台4線: {
    centreline: cityCentreline,
    directions: ['east', 'west'],
    carriagewayOffsetM: 0,
    attributes: { roadClass: 'primary', ref: '4', name: '中山路' },
    interchanges: [],
  },
  台9線: {
    centreline: createCentreline(mountainControlPoints),
    directions: ['south', 'north'],
    carriagewayOffsetM: 0,
    attributes: { roadClass: 'primary', ref: '9', name: '北宜公路' },
    interchanges: [],
  },
};

/** Returns the position and heading of a vehicle at a milepost. */
export function getDemoPose(routeName: DemoRouteName, direction: RouteDirection, km: number): Pose {
  const { centreline, directions, carriagewayOffsetM } = DEMO_ROUTES[routeName];
  if (!directions.includes(direction)) {
    throw new Error(`direction ${direction}: expected ${directions.join(' or ')} on ${routeName}`);
  }
  const isIncreasing = direction === directions[0];
  const pose = getPose(centreline, km, isIncreasing ? carriagewayOffsetM : -carriagewayOffsetM);
  return {
    ...pose,
    heading: normalizeHeading(Math.round(pose.heading) + (isIncreasing ? 0 : 180)),
  };
}
