import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  getDistanceM,
  getHeadingDifference,
  isPositionInBox,
  TAIWAN_BOX,
  toPosition,
} from '@traffic/core/geo/geometry';
import { execaNode } from 'execa';
import * as fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { getCityPosition } from '../../dev/demo/city-grid.ts';
import { DEMO_ROUTES, getDemoPose } from '../../dev/demo/demo-routes.ts';
import { createGeocoder } from '../../src/geocoding/geocoder.ts';
import { createTemporaryDirectory } from '../community/temporary-directory.ts';
import { buildItem, buildRecord, parseComment } from '../feed/police-records.ts';
import { createTestContext } from '../support/test-context.ts';

const directory = await createTemporaryDirectory();
const context = await createTestContext({ hasDemoNetwork: true });
afterAll(() => context.close());
const geocoder = createGeocoder(context.database);

const TAIPEI = { areaNm: '', y1: '25.09108', x1: '121.5598' };
const geocodeComment = (comment, overrides = {}) =>
  geocoder.geocodeRecord(buildRecord(comment, overrides), parseComment(comment, overrides));
const getInterchangeKm = (name) =>
  DEMO_ROUTES.國道1號.interchanges.find((interchange) => interchange.name === name).km;
const getEnd = ({ extent }) => toPosition(extent.path.at(-1));

function expectPose(placement, expected, toleranceM = 15) {
  expect(getDistanceM(placement, expected)).toBeLessThan(toleranceM);
  expect(getHeadingDifference(placement.heading, expected.heading)).toBeLessThan(20);
}

describe('kilometres', () => {
  test.each([
    ['北上在27.6公里 事故', 'north', 27.6],
    ['國道1號南向86K+900 事故', 'south', 86.9],
    ['南下 回堵3K 120.5k 事故', 'south', 120.5],
    ['南下在18.6公里國道1號南下81K+600 事故', 'south', 81.6],
    ['南下7.3K上邊坡工程，0800-1700機動管制放行，另桃園交流道標線工程', 'south', 7.3],
    ['南下在50公里*0810北控:更正為52.5K*事故', 'south', 52.5],
    ['南下在50公里*0810聽眾:目前在51K*行人誤闖', 'south', 51],
    ['北上在74公里.五楊高架楊梅端前.事故', 'north', 74],
  ])('%s', async (comment, direction, km) => {
    const location = await geocodeComment(comment);
    expectPose(location.placement, getDemoPose('國道1號', direction, km));
    expect(location).toMatchObject({
      roadName: '國道1號',
      direction,
      milepostKm: km,
      accuracyM: 0,
      oppositePlacement: null,
    });
  });

  test('a two-way range has an extent on each carriageway, from the end that traffic reaches first', async () => {
    const { placement, oppositePlacement } =
      await geocodeComment('雙向在106公里到100公里之間路面整修');
    expectPose(placement, getDemoPose('國道1號', 'south', 100));
    expectPose(oppositePlacement, getDemoPose('國道1號', 'north', 106));
    expect(placement.extent.lengthM).toBeCloseTo(6000, -2);
  });

  test.each([
    '南下在163558公里 事故',
    '南下在400公里 事故',
    '南下在300公里到3100公里之間',
    '南下 回堵3K',
    '南下 車速低於20K',
    '南下在250公里 桃園交流道 事故',
  ])('%s is text-only', async (comment) => {
    expect(await geocodeComment(comment)).toMatchObject({
      placement: null,
      roadName: '國道1號',
      county: null,
      milepostKm: null,
    });
  });

  test.each(['3K-4K、10K-11K', '甲橋(3K-4K)、乙橋(10K-11K)'])(
    'the header spans the list %s',
    async (ranges) => {
      expect(await geocodeComment(`南下在3公里到11公里之間國道1號南下${ranges}施工`)).toMatchObject(
        { milepostKm: 3, endMilepostKm: 11 },
      );
    },
  );

  test('the named interchange overrides a kilometre with a misplaced decimal point', async () => {
    const location = await geocodeComment('南下在4.9公里 桃園交流道 事故');
    expectPose(location.placement, getDemoPose('國道1號', 'south', getInterchangeKm('桃園')), 100);
  });

  test('a record filed under the other freeway follows its interchange and kilometre', async () => {
    const km = Math.round(getInterchangeKm('楊梅'));
    const overrides = { areaNm: '福爾摩沙高速公路-國道３號' };
    expect(await geocodeComment(`南下在${km}公里.過楊梅`, overrides)).toMatchObject({
      roadName: '國道1號',
      milepostKm: km,
    });
    expect(await geocodeComment(`南下在${km}公里`, overrides)).toMatchObject({
      roadName: '國道3號',
      placement: null,
    });
  });

  test('平面車道 selects the road under a viaduct', async () => {
    const [viaduct, surface, street] = await Promise.all([
      geocodeComment('東向在2.2公里 施工', { areaNm: '台64線' }),
      geocodeComment('東向在2.2公里 平面車道施工', { areaNm: '台64線' }),
      geocodeComment('東向在2.2公里 施工', { areaNm: '台４線' }),
    ]);
    expect(surface.placement.osmWayId).toBe(street.placement.osmWayId);
    expect(viaduct.placement.osmWayId).not.toBe(street.placement.osmWayId);
  });
});

describe('facilities', () => {
  // The previous facility is 林口B, at 42.2K.
  const quarterGapKm = (getInterchangeKm('桃園') - 42.2) / 4;

  test.each([
    ['南下 桃園交流道 事故', 'south', 0],
    ['北上 往台北 過桃園 事故', 'north', -quarterGapKm],
    ['南下 桃園前 事故', 'south', -quarterGapKm],
    ['南下 近桃園交流道 事故', 'south', -quarterGapKm],
    ['南下 同新竹台11503020009 桃園交流道附近 事故', 'south', 0],
  ])('%s', async (comment, direction, offsetKm) => {
    const { placement, accuracyM, landmark } = await geocodeComment(comment);
    expectPose(
      placement,
      getDemoPose('國道1號', direction, getInterchangeKm('桃園') + offsetKm),
      100,
    );
    expect(accuracyM).toBeGreaterThanOrEqual(500);
    expect(landmark.zh).toBe('桃園交流道');
  });

  test('an exit lies upstream of an entrance', async () => {
    const upstream = getDemoPose('國道1號', 'south', getInterchangeKm('桃園') - 3);
    const [exit, entrance] = await Promise.all([
      geocodeComment('南下 桃園出口'),
      geocodeComment('南下 桃園入口'),
    ]);
    expect(
      getDistanceM(upstream, entrance.placement) - getDistanceM(upstream, exit.placement),
    ).toBeGreaterThan(300);
  });

  test.each(['北上 桃園至林口 車多', '北上 林口--桃園 車多'])('%s', async (comment) => {
    const { placement } = await geocodeComment(comment);
    expectPose(placement, getDemoPose('國道1號', 'north', getInterchangeKm('桃園')), 100);
    expect(
      getDistanceM(getEnd(placement), getDemoPose('國道1號', 'north', getInterchangeKm('林口'))),
    ).toBeLessThan(100);
  });

  test('a tunnel, by its short name, is an extent from its entrance', async () => {
    const { placement } = await geocodeComment('北上 雪隧 故障車', { areaNm: '國道５號' });
    expectPose(placement, getDemoPose('國道5號', 'north', 28.1), 100);
    expect(placement.extent.lengthM).toBeCloseTo(12_900, -3);
  });

  test.each(['南下 往新竹方向 事故', '南下 桃園地磅 事故', '南下 石碇出口 事故'])(
    '%s is text-only',
    async (comment) => {
      expect((await geocodeComment(comment)).placement).toBeNull();
    },
  );
});

describe('streets', () => {
  test.each(['忠孝路和復興路 事故', '復興路/忠孝路 路口', '忠孝路三段+復興路口', '忠孝路.復興路'])(
    '%s is a junction with no way',
    async (comment) => {
      const { placement, county } = await geocodeComment(comment, TAIPEI);
      expect(getDistanceM(placement, getCityPosition(500, 500))).toBeLessThan(5);
      expect([placement.heading, placement.osmWayId, county]).toEqual([null, null, '台北市']);
    },
  );

  test.each([
    ['忠孝路往西.復興路前.事故', '北上', 270],
    ['忠孝路 往光復路方向 過復興路 事故', '', 90],
  ])('%s has a heading', async (comment, direction, heading) => {
    const location = await geocodeComment(comment, { ...TAIPEI, direction });
    expectPose(location.placement, { ...getCityPosition(500, 500), heading });
    expect(location).toMatchObject({
      roadName: '忠孝路',
      landmark: { zh: '復興路' },
      oppositePlacement: null,
    });
  });

  test.each(['建國路往北.信義路~南京路.車多', '建國路往北.南京至信義'])(
    '%s is an extent',
    async (comment) => {
      const { placement } = await geocodeComment(comment, TAIPEI);
      expectPose(placement, { ...getCityPosition(0, -1000), heading: 0 });
      expect(placement.extent.lengthM).toBeCloseTo(2000, -2);
    },
  );

  test('a traffic queue reaches back to the named cross street', async () => {
    const { trafficQueue } = await geocodeComment(
      '建國路往北.過南京路.事故.車流尾端約在仁愛路',
      TAIPEI,
    );
    expectPose(trafficQueue.placement, { ...getCityPosition(0, -500), heading: 0 });
  });

  test('finds the entrance of a lane, and an address in it', async () => {
    const entrance = await geocodeComment('忠孝路300巷口 事故', TAIPEI);
    expect(getDistanceM(entrance.placement, getCityPosition(250, 500))).toBeLessThan(5);
    const address = await geocodeComment('忠孝路300巷8號 火警', TAIPEI);
    expect(getDistanceM(address.placement, getCityPosition(250, 375))).toBeLessThan(5);
    expect(address).toMatchObject({ roadName: '忠孝路300巷', accuracyM: expect.closeTo(125, -1) });
  });

  test.each([
    ['忠孝路120號 事故', -1550],
    ['忠孝路120之3號前 事故', -1550],
    ['忠孝路140巷口 事故', -1350],
    ['忠孝路520號 事故', 2250],
  ])('%s lies by the lanes with the nearest numbers', async (comment, eastM) => {
    const { placement, accuracyM } = await geocodeComment(comment, TAIPEI);
    expect(getDistanceM(placement, getCityPosition(eastM, 500))).toBeLessThan(5);
    expect(accuracyM).toBeCloseTo(250, -1);
  });

  test("the record's coordinates count only on the named street", async () => {
    const { lat, lon } = getCityPosition(1200, 510);
    const overrides = { areaNm: '', y1: String(lat), x1: String(lon) };
    const { placement } = await geocodeComment('忠孝路888號 事故', overrides);
    expect(getDistanceM(placement, getCityPosition(1200, 500))).toBeLessThan(5);
    expect((await geocodeComment('信義路888號 事故', overrides)).placement).toBeNull();
  });

  test.each([
    ['忠孝路888號 事故', TAIPEI, '台北市'],
    ['忠孝路 事故 回堵至120號', TAIPEI, '台北市'],
    ['忠孝路121號 事故', TAIPEI, '台北市'],
    ['忠孝路120號燈桿 事故', TAIPEI, '台北市'],
    ['忠孝路和信義路 事故', TAIPEI, '台北市'],
    ['無名街和忠孝路300巷 事故', TAIPEI, '台北市'],
    ['管制復興路以西、忠孝路以南', TAIPEI, '台北市'],
    ['忠孝路和復興路 事故', { areaNm: '高雄市-前鎮區' }, '高雄市'],
  ])('%s is text-only', async (comment, overrides, county) => {
    expect(await geocodeComment(comment, overrides)).toMatchObject({ placement: null, county });
  });
});

test('any sequence of location terms gives a position in Taiwan or none', async () => {
  const term = fc.constantFrom(
    ..."忠孝路 復興路 建國路 300巷 口 和 往 北 過 前 ~ 桃園 林口 出口 國1 台64 全線 車多 回堵至 30K 平面 % ' {".split(
      ' ',
    ),
  );
  await fc.assert(
    fc.property(
      fc.array(term, { minLength: 2 }),
      fc.constantFrom(TAIPEI, {}, { direction: '南下' }),
      async (terms, overrides) => {
        const { placement, accuracyM } = await geocodeComment(terms.join(''), {
          ...overrides,
          roadtype: '阻塞',
        });
        expect(Number.isInteger(accuracyM + (placement?.heading ?? 0))).toBe(true);
        expect(placement === null || isPositionInBox(placement, TAIWAN_BOX)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 150 },
  );
});

test('feed:inspect prints a line for every record, and writes nothing', async () => {
  const filePath = path.join(directory, 'response.json');
  const result = [
    buildItem('南下在30公里 事故'),
    buildItem('南下在90公里(已排除)事故', { UID: 'B' }),
  ];
  await writeFile(filePath, JSON.stringify({ result }));
  const { stdout } = await execaNode(
    path.join(import.meta.dirname, '../../src/commands/inspect-feed.ts'),
    [filePath, '--time', '2026-03-02T08:00:00+08:00'],
    {
      env: { DATABASE_URL: context.databaseUrl, PGOPTIONS: '-c default_transaction_read_only=on' },
      lines: true,
    },
  );
  expect(stdout.map((line) => JSON.parse(line))).toMatchObject([
    {
      status: 'active',
      isCleared: false,
      isScheduleActive: null,
      endLat: null,
      roadName: '國道1號',
    },
    { officialRef: 'B', status: 'cleared', isCleared: true, lat: expect.any(Number) },
  ]);
});
