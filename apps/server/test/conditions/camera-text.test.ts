import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCameraAddress } from '../../src/reference-data/conditions/camera-address.ts';
import { describeCamera } from '../../src/reference-data/conditions/camera-description.ts';
import { parseCameraDirections } from '../../src/reference-data/conditions/camera-direction.ts';
import { toSectionEndName } from '../../src/reference-data/conditions/road-sections.ts';

const listHeadings = (directionText: string, address = '') =>
  parseCameraDirections(directionText, address).map(({ heading }) => heading);

test.each([
  [[180], '北向南|北往南|由北向南|南向|往南|南下|南下車道|往南下方向| 往南方向|南向(區間測速)'],
  [[0], '南向北|北向|北上方向|中華路往北|南向北(超速闖紅燈)'],
  [[270], '東向西|東往西向|西行'],
  [[45], '西南向東北'],
  [
    [180, 0],
    '南北雙向|南北向|南北|南北相向|往南北|南北雙向兼南下闖紅燈|南北雙向（區間測速）|北向南 南向北',
  ],
  [[90, 270], '東西雙向|往東西向'],
  [[], '雙向|單向|多向|東往西(雙向)|往南崁方向|往台北市|往台南|中山北路上往平鎮|往環中東路方向|'],
])('reads the headings %j', (expected, spellings) => {
  for (const spelling of spellings.split('|'))
    expect(listHeadings(spelling), spelling).toEqual(expected);
});

test('reads a limit for each direction', () => {
  expect(parseCameraDirections('南向60北向70', '')).toEqual([
    { heading: 180, speedLimitKmh: 60 },
    { heading: 0, speedLimitKmh: 70 },
  ]);
});

test("uses the address's direction only when the direction column gives none", () => {
  expect(listHeadings('單向', '中正路北上')).toEqual([0]);
  expect(listHeadings('雙向', '中正路北上')).toEqual([]);
  expect(listHeadings('往大溪', '東西向快速公路')).toEqual([]);
});

test.each([
  ['國道三號南向42.5公里', { route: '國道3號', km: 42.5, ranges: [] }],
  ['國道一號五楊高架北向50公里', { route: '國道1號高架', km: 50 }],
  ['某鄉臺 19 線40k+250ｍ處', { route: '台19線', km: 40.25 }],
  ['台61線南下平面20K', { route: '台61線', isSideRoad: true }],
  ['國道三號某交流道(匝道 1K+200)', { route: '國道3號', km: null }],
  ['中山路50-15號前', { route: null, km: null, ranges: [] }],
  ['台9線20k+500m至某鎮台9線18k+200m', { ranges: [[20.5, 18.2]] }],
  [
    '台26線1.5-3K及5公里主線至7',
    {
      ranges: [
        [1.5, 3],
        [5, 7],
      ],
    },
  ],
])('parses the address %s', (address, expected) => {
  expect(parseCameraAddress(address)).toMatchObject(expected);
});

test.each([
  ['某高架道下中正路', 80, { isOnExpressway: true }],
  ['某高架道下中正路', 50, { isOnExpressway: false }],
  ['中正路、2A匝道口', 50, { hasRampLimit: true }],
  ['中正路100號前', 50, { isOnExpressway: false, hasRampLimit: false }],
])('infers the road type of %s from its limit of %i', (address, speedLimitKmh, expected) => {
  const row = { rowNumber: 1, position: null, directionText: '', address, speedLimitKmh };
  expect(describeCamera(row)).toMatchObject(expected);
});

test.each([
  ['高架楊梅端', '楊梅端', 'Yangmei End'],
  ['中壢轉接一', '中壢轉接道', 'Zhongli Connector'],
  ['坪林交控', '坪林', 'Pinglin'],
  ['古坑(北)', '古坑', 'Gukeng'],
])('names the section end %s as drivers do', (publishedName, zh, en) => {
  expect(toSectionEndName(publishedName)).toEqual({ zh, en });
});

test('any text gives finite headings and kilometres', async () => {
  const text = fc.string({
    unit: fc.constantFrom(...'東西南北向往雙上下台線國道至公里k+.-019( '),
    maxLength: 30,
  });
  await fc.assert(
    fc.property(text, text, (directionText, address) => {
      const { km, ranges } = parseCameraAddress(address);
      expect(
        [km ?? 0, ...ranges.flat(), ...listHeadings(directionText, address)].every(Number.isFinite),
      ).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
