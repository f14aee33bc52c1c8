import { afterAll, expect, test } from 'vitest';
import { importDataset } from '../../src/reference-data/import-dataset.ts';
import { createRoadNamer } from '../../src/roads/database-road-namer.ts';
import { createTestContext } from '../support/test-context.ts';
import { createFreewayMap, getMapPoint, getMapPosition, WAY_IDS } from './small-map.ts';

const context = await createTestContext();
afterAll(() => context.close());
await importDataset(context.pool, createFreewayMap());

function nameRoad(eastM: number, northM: number, heading: number | null, osmWayId?: number) {
  return createRoadNamer(context.database).nameRoad({
    ...getMapPosition(eastM, northM),
    heading,
    osmWayId,
  });
}

test('selects the carriageway that agrees with the heading, although the other is nearer', async () => {
  const position = await nameRoad(8, -4500, 175);
  expect(position).toMatchObject({
    osmWayId: WAY_IDS.southbound,
    heading: 180,
    roadName: '國道1號',
    roadNameEn: 'Freeway 1',
    direction: 'south',
    milepostKm: 4.5,
    county: '台中市',
  });
  expect(getMapPoint(position)).toEqual([-10, -4500]);
});

test('gives each direction of an undivided highway its own sign', async () => {
  const expected = { roadName: '台12線台灣大道', milepostKm: 4.2 };
  expect(await nameRoad(1200, -5495, 90)).toMatchObject({ ...expected, direction: 'east' });
  expect(await nameRoad(1200, -5495, 270)).toMatchObject({ ...expected, direction: 'west' });
  expect(await nameRoad(1200, -5495, null)).toMatchObject({
    ...expected,
    direction: null,
    heading: null,
  });
});

test('names a lane beside a larger road', async () => {
  expect(await nameRoad(1503, -20, 180)).toMatchObject({
    roadName: '文心路三段12巷5弄',
    roadNameEn: 'Alley 5, Lane 12, Section 3, Wenxin Road',
    direction: null,
    milepostKm: null,
  });
});

test('names a ramp after its interchange', async () => {
  expect(await nameRoad(-82, -5400, 190)).toMatchObject({
    osmWayId: WAY_IDS.exitRamp,
    roadName: '國道1號台中交流道',
    roadNameEn: 'Freeway 1, Taichung Interchange',
  });
});

test("the phone's way decides between a viaduct and the street beneath it", async () => {
  expect(await nameRoad(-40, -2000, 180, WAY_IDS.viaduct)).toMatchObject({
    roadName: '國道1號高架',
    milepostKm: 2,
  });
  expect(await nameRoad(-40, -2000, 180, WAY_IDS.streetUnderViaduct)).toMatchObject({
    roadName: '河堤街',
  });
});

test('lists the ways that fit equally well, unless the phone matched one', async () => {
  expect((await nameRoad(-24.5, -2000, 180)).candidateOsmWayIds).toEqual([
    WAY_IDS.southbound,
    WAY_IDS.viaduct,
  ]);
  expect(await nameRoad(-24, -2000, 180, WAY_IDS.viaduct)).not.toHaveProperty('candidateOsmWayIds');
  expect((await nameRoad(-21, -2000, 180)).candidateOsmWayIds).toEqual([WAY_IDS.southbound]);
  expect(await nameRoad(-14, -7002, 180)).not.toHaveProperty('candidateOsmWayIds');
});

test.each([
  ['runs against the heading', WAY_IDS.northbound],
  ['is far away', WAY_IDS.lane],
  ['does not exist', 999],
])("ignores the phone's way when it %s", async (_reason, osmWayId) => {
  expect(await nameRoad(0, -4500, 180, osmWayId)).toMatchObject({ osmWayId: WAY_IDS.southbound });
});

test.each([
  ['no road is near', 500, 180],
  ['the only roads cross the heading', 0, 90],
])('keeps the position and returns "Unknown road" when %s', async (_reason, eastM, heading) => {
  expect(await nameRoad(eastM, -4500, heading)).toMatchObject({
    ...getMapPosition(eastM, -4500),
    heading,
    osmWayId: null,
    roadName: 'Unknown road',
    county: '台中市',
  });
});
