import { afterAll, expect, test } from 'vitest';
import { createGeocoder } from '../../src/geocoding/geocoder.ts';
import { importDataset } from '../../src/reference-data/import-dataset.ts';
import { buildRecord, parseComment } from '../feed/police-records.ts';
import { createReferenceData, createWay, getMapPoint } from '../roads/small-map.ts';
import { createTestContext } from '../support/test-context.ts';

/** The city centre lies to the south-east. 彎月路 meets 長青路 twice. */
const STREETS: [name: string, points: string, isOneWay?: boolean][] = [
  ['長青路', '0,-3000 3000,-3000'],
  ['彎月路', '200,-3000 200,-2500 1500,-2500 1500,-3000'],
  ['樂群一路', '1000,-3000 1000,-3600'],
  ['樂群二路', '1000,-3600 1000,-4200'],
  ['東興路', '500,-3000 500,-3600'],
  ['光復南路', '2500,-3600 2500,-2700'],
  ['光復北路', '2500,-2700 2500,-2000'],
  ['國道路', '0,-4500 300,-4500'],
  ['彩虹橋', '4000,-3000 4000,-3600'],
  ['河堤街', '3800,-2600 4200,-2600'],
  ['林森南路車行地下道', '5000,-3000 5000,-3400'],
  ['青山高架道路', '2010,-3000 2010,-1000', true],
  ['青山高架道路', '1990,-1000 1990,-2800', true],
];
const ways = STREETS.map(([name, points, isOneWay], index) =>
  createWay(index + 1, points, { name, isOneWay }),
);
ways.push(createWay(100, '2900,-2000 2900,-4000', { roadClass: 'motorway', isOneWay: true }));
Object.assign(ways[0], { roadClass: 'primary', ref: '12' });

const context = await createTestContext();
afterAll(() => context.close());
await importDataset(context.pool, createReferenceData({ ways }));
const geocoder = createGeocoder(context.database);

/** Returns each placement as `START HEADING`, followed by `END` for an extent. */
async function listPlacements(comment: string, areaNm = '臺中市'): Promise<string[]> {
  const overrides = { areaNm, direction: '' };
  const { placement, oppositePlacement } = await geocoder.geocodeRecord(
    buildRecord(comment, overrides),
    parseComment(comment, overrides),
  );
  return [placement, oppositePlacement].filter(Boolean).map(({ heading, extent, ...start }) => {
    const ends = extent?.path.slice(-1).map(([lon, lat]) => getMapPoint({ lat, lon })) ?? [];
    return [getMapPoint(start), heading, ...ends].join(' ');
  });
}

test.each([
  ['the city centre', '彩虹橋往市區', ['4000,-3000 180 4000,-3600']],
  ['a destination that the street does not meet', '彩虹橋往河堤街', ['4000,-3600 0 4000,-3000']],
  ['a destination named after a compass point', '長青路往東興路.過樂群一路', ['1000,-3000 270']],
  [
    'a carriageway that stops short of the junction',
    '青山高架道路往南.長青路前',
    ['1990,-2800 180'],
  ],
  ['a cross street that is met twice', '長青路往西.樂群一路~彎月路', ['1000,-3000 270 200,-3000']],
  ['the same in the other direction', '長青路往東.樂群一路~彎月路', ['1000,-3000 90 1500,-3000']],
  ['the same at the start of a range', '長青路往東.彎月路~樂群一', ['200,-3000 90 1000,-3000']],
  ['a range to the freeway', '長青路往東.樂群一路~國道.車多', ['1000,-3000 90 2900,-3000']],
  ['the wrong half of a cross street', '長青路往東.過光復北路', ['2500,-3000 90']],
  ['the wrong half of the street', '光復北路往南.過長青路', ['2500,-3000 180']],
  ['the wrong number of a cross street', '長青路往東.過樂群二路', ['1000,-3000 90']],
  ['two ways that meet twice', '長青路和彎月路', []],
  ['the short name of an underpass', '林森地下道往南', ['5000,-3000 180 5000,-3400']],
  ['an unknown road before a known one', '無名往南.樂群一路前', []],
  ['a street that only the traffic queue reaches', '長青路往東+無名路口.拋錨.回堵至東興路', []],
])('%s: %s', async (_, comment, expected) => {
  expect(await listPlacements(comment)).toEqual(expected);
});

test.each([
  '長青路雙向.樂群一路前.及樂群一路往東興路方向',
  '長青路往山區.樂群一路前、樂群一路往東興路方向',
])('the destination of a second street selects no carriageway: %s', async (comment) => {
  expect((await listPlacements(comment)).sort()).toEqual(['1000,-3000 270', '1000,-3000 90']);
});

test('a record filed under a route takes its county from a street of that route', async () => {
  expect(await listPlacements('長青路往東.過東興路', '台12線')).toEqual(['500,-3000 90']);
  for (const comment of ['彩虹橋往南', '東向在99公里.長青路過東興路', '台12線-長青路.東興路'])
    expect(await listPlacements(comment, '台12線')).toEqual([]);
});
