import {
  ROAD_SECTIONS_PATH,
  roadSectionsResponseSchema,
  ROUTE_OVERVIEWS_PATH,
  routeOverviewsResponseSchema,
  SPEED_CAMERAS_PATH,
  speedCamerasResponseSchema,
} from '@traffic/core/api/conditions';
import { afterAll, expect, test } from 'vitest';
import { registerConditions } from '../../src/conditions/register-conditions.ts';
import { importDataset } from '../../src/reference-data/import-dataset.ts';
import {
  createFreewayMap,
  createWay,
  getMapPoint,
  getMapPosition,
  WAY_IDS,
} from '../roads/small-map.ts';
import { createTestContext } from '../support/test-context.ts';

/** Each row has a limit of its own, by which the tests find its cameras. */
const CAMERA_ROWS = [
  [101, '國道一號南向4.5公里', '北向南', 12, -4600],
  [102, '國道一號北向9公里', '往北', 40_000, 0],
  [51, '文心路三段與12巷口', '東西雙向', 1495, -20],
  [52, '台灣大道100號', '雙向', 2000, -5490],
  [53, '河堤街5號', '南向', -38, -2000],
  [54, '台12線1公里', '東向60西向70', -2000, -5500],
  [55, '台12線4K至5.5K', '雙向(區間測速)', 1500, -5500],
  [56, '自強隧道區間測速', '南向北', 3000, -400],
  [57, '文心路三段', '西向(區間測速)', 1200, 10],
  [58, '新闢道路', '南向', 5000, 5000],
  [40, '國道一號南向5.1公里', '往南', -22, -5100],
] as const;

const section = { route: '國道1號', direction: 'south' } as const;
const getShape = (points: string) => createWay(0, points, {}).path;
const referenceData = createFreewayMap({
  cameras: CAMERA_ROWS.map(([speedLimitKmh, address, directionText, eastM, northM], index) => ({
    rowNumber: index + 1,
    position: getMapPosition(eastM, northM),
    address,
    directionText,
    speedLimitKmh,
  })),
  sections: [
    {
      ...section,
      id: 'B',
      startName: '台中',
      endName: '南屯',
      startKm: 5,
      endKm: 9,
      shape: getShape('0,-5400 0,-9200'),
    },
    {
      ...section,
      id: 'A',
      startName: '大雅',
      endName: '台中',
      startKm: 0,
      endKm: 5,
      shape: getShape('0,0 0,-5500'),
    },
    {
      ...section,
      id: 'C',
      direction: 'north',
      startName: '南屯',
      endName: '台中',
      startKm: 9,
      endKm: 5,
      shape: null,
    },
    {
      ...section,
      id: 'D',
      startName: '南屯',
      endName: '王田',
      startKm: 11,
      endKm: 14,
      shape: getShape('0,-11000 0,-14000'),
    },
  ],
});

const context = await createTestContext();
afterAll(() => context.close());
registerConditions(context, { sectionSpeedFeed: { fetchReadings: async () => [] } });
const emptyResponse = await context.http.inject(SPEED_CAMERAS_PATH);
const { unsnappedRows } = await importDataset(context.pool, referenceData);

async function listCameras(speedLimitKmh: number) {
  const { cameras } = speedCamerasResponseSchema.parse(
    (await context.http.inject(SPEED_CAMERAS_PATH)).json(),
  );
  return cameras
    .filter((camera) => camera.speedLimitKmh === speedLimitKmh)
    .map((camera) => ({ ...camera, point: getMapPoint(camera).join() }));
}

test.each([
  [
    'on the carriageway of its direction, at its coordinates',
    101,
    [{ point: '-10,-4600', heading: 180 }],
  ],
  ['at its kilometre when its coordinates disagree', 102, [{ point: '10,-9000', heading: 0 }]],
  [
    'on both carriageways of a divided road',
    51,
    [
      { point: '1495,-8', heading: 90 },
      { point: '1495,8', heading: 270 },
    ],
  ],
  ['on the ramp when its limit is too low for the main line', 40, [{ osmWayId: WAY_IDS.exitRamp }]],
  ['once on an undivided road', 52, [{ osmWayId: WAY_IDS.highway, heading: null }]],
  ['on the named street, not the viaduct above it', 53, [{ osmWayId: WAY_IDS.streetUnderViaduct }]],
  ['with its eastbound limit', 60, [{ point: '-2000,-5500', heading: 90 }]],
  ['with its westbound limit', 70, [{ point: '-2000,-5500', heading: 270 }]],
  [
    'at each entry of its kilometre range',
    55,
    [
      { point: '1000,-5500', heading: 90, isAverageSpeedZone: true, accuracyM: 0 },
      { point: '2500,-5500', heading: 270 },
    ],
  ],
  ['at the portal of its tunnel', 56, [{ point: '3000,-800', heading: 0, accuracyM: 0 }]],
  [
    'as approximate when its zone has no known entry',
    57,
    [{ point: '1200,8', extent: null, accuracyM: 1000 }],
  ],
  [
    'at its coordinates when it is on no known road',
    58,
    [{ point: '5000,5000', heading: 180, osmWayId: null }],
  ],
])('places a camera %s', async (_rule, speedLimitKmh, expected) => {
  expect(await listCameras(speedLimitKmh)).toMatchObject(expected);
});

test('snaps sections end to end, by their shapes or else their kilometres', async () => {
  const { sections } = roadSectionsResponseSchema.parse(
    (await context.http.inject(ROAD_SECTIONS_PATH)).json(),
  );
  expect(sections).toMatchObject([
    {
      id: 'B',
      startKm: 5.5,
      endKm: 9.2,
      osmWayId: WAY_IDS.southbound,
      startName: { zh: '台中', en: 'Taichung' },
    },
    { id: 'A', startKm: 0, endKm: 5.5, extent: { osmWayIds: [WAY_IDS.southbound] } },
    { id: 'C', startKm: 9, endKm: 5, osmWayId: WAY_IDS.northbound, heading: 0 },
    { id: 'D', osmWayId: null, extent: { osmWayIds: [] } },
  ]);
});

test('lists the rows that are not snapped, with reasons', () => {
  expect(unsnappedRows).toEqual([
    expect.stringMatching(/^camera row 10 \(新闢道路, 南向\): no road at/),
    expect.stringMatching(/^section D \(國道1號 南屯到王田\): 0% of its shape/),
  ]);
});

test('describes each direction of a route in its order of travel', async () => {
  const { routes } = routeOverviewsResponseSchema.parse(
    (await context.http.inject(ROUTE_OVERVIEWS_PATH)).json(),
  );
  expect(routes).toMatchObject([
    { name: { zh: '國道1號', en: 'Freeway 1' }, routeClass: 'freeway', ref: '1' },
  ]);
  expect(routes[0].carriageways).toMatchObject([
    {
      direction: 'south',
      startKm: 0,
      sectionIds: ['A', 'B', 'D'],
      facilities: [{ km: 5.5, exit: { km: 5, heading: 180, osmWayId: WAY_IDS.southbound } }],
    },
    { direction: 'north', startKm: 10, sectionIds: ['C'], facilities: [{ km: 5.5, exit: null }] },
  ]);
});

test('an ETag changes with the content, not with the dataset version', async () => {
  const revalidate = (etag) =>
    context.http.inject({ url: SPEED_CAMERAS_PATH, headers: { 'if-none-match': etag } });
  expect(emptyResponse.json()).toEqual({ cameras: [] });
  const response = await revalidate(emptyResponse.headers.etag);
  expect(response).toMatchObject({
    statusCode: 200,
    headers: { 'cache-control': 'public, max-age=300' },
  });
  await importDataset(context.pool, referenceData);
  expect(await revalidate(response.headers.etag)).toMatchObject({ statusCode: 304, body: '' });
});
