import { describe, expect, test } from 'vitest';
import type { RoadSection, RouteOverview, SpeedCamera } from '../../src/api/conditions.ts';
import { MINUTE_MS } from '../../src/time/clock.ts';
import { buildIncidentOnWay, buildWay, FREEWAY, placeOnWay } from '../support/road-map.ts';
import { START_MS, startDrive } from '../support/test-drive.ts';

const road = buildWay(1, '10,0 10,20000', FREEWAY);
const opposite = buildWay(2, '-10,20000 -10,0', FREEWAY);
const ways = [road, opposite];

const names = [
  { zh: '桃園', en: 'Taoyuan' },
  { zh: '內壢', en: 'Neili' },
  { zh: '中壢', en: 'Zhongli' },
];
const sections = [4000, 6000].map((startM, index) => ({
  ...placeOnWay(road, [startM, startM + 2000]),
  id: `s${index}`,
  route: FREEWAY.routeName,
  direction: 'north',
  startName: names[index],
  endName: names[index + 1],
})) as RoadSection[];

const facilities = (
  [
    ['林口', 1000],
    ['桃園', 3700],
    ['楊梅', 15000],
  ] as const
).map(([name, offsetM]) => ({
  kind: 'interchange',
  name: { zh: `${name}交流道`, en: 'Interchange' },
  exit: placeOnWay(road, offsetM),
}));
const routes = [{ carriageways: [{ facilities }] }] as unknown as RouteOverview[];

describe('traffic queues', () => {
  const sectionSpeeds = { measuredAt: START_MS, speedsKmh: { s0: 25, s1: 90 } };

  test('a slow section is announced once, with no distance', async () => {
    const drive = await startDrive(ways, { sections, sectionSpeeds, routes });
    await drive.followLine('10,0 10,3500', 100);
    expect(drive.getView().nextAlert).toMatchObject({
      title: '壅塞',
      distance: null,
      detail: '桃園到內壢 · 25 km/h',
    });
    await drive.followLine('10,3500 10,9000', 100);
    expect(drive.listTexts()).toEqual(['前方壅塞，桃園到內壢，時速25']);
  });

  test.each([
    ['the vehicle is already slow', '10,2500 10,5000', 35, {}],
    ['it is on the opposite carriageway', '-10,9000 -10,3000', 100, {}],
    [
      'its speed is stale',
      '10,0 10,5000',
      100,
      { sectionSpeeds: { ...sectionSpeeds, measuredAt: START_MS - 9 * MINUTE_MS } },
    ],
    ['congestion is filtered out', '10,0 10,5000', 100, { settings: { kinds: [] } }],
  ])('a slow section is silent when %s', async (_, points, speedKmh, options) => {
    const drive = await startDrive(ways, { sections, sectionSpeeds, ...options });
    await drive.followLine(points, speedKmh);
    expect(drive.listTexts()).toEqual([]);
  });

  test('speeds, the feed and a report of one traffic queue give one announcement', async () => {
    const incidents = [
      buildIncidentOnWay('feed', road, [3800, 5500], { kind: 'congestion' }),
      buildIncidentOnWay('report', road, 5800, { kind: 'congestion' }),
    ];
    const drive = await startDrive(ways, { sections, sectionSpeeds, incidents });
    await drive.followLine('10,0 10,9000', 100);
    expect(drive.listAnnouncements()).toEqual(['feed@1000']);
  });

  test.each([200, 2500])(
    'an accident and its %i m traffic queue share two announcements',
    async (lengthM) => {
      const incidents = [
        buildIncidentOnWay('accident', road, 5000),
        buildIncidentOnWay('tail', road, [5000 - lengthM, 5000], {
          kind: 'congestion',
          causeIncidentId: 'accident',
        }),
      ];
      const drive = await startDrive(ways, { incidents });
      await drive.followLine('10,0 10,6000', 90);
      expect(drive.listTexts()).toEqual([
        '前方事故回堵，1公里，中山路',
        '前方事故，300公尺，中山路',
      ]);
    },
  );
});

describe('the last exit', () => {
  const closure = buildIncidentOnWay('closure', road, 12000, { summary: { isClosure: true } });

  test('is named before a closure beyond the radius', async () => {
    const drive = await startDrive(ways, { routes, incidents: [closure] });
    await drive.followLine('10,0 10,9000', 100);
    expect(drive.listTexts()).toEqual(['前方道路封閉，最後出口桃園交流道，2公里']);
  });

  test('is named once for a closure and a traffic queue beyond the same exit', async () => {
    const sectionSpeeds = { measuredAt: START_MS, speedsKmh: { s0: 30, s1: 15 } };
    const drive = await startDrive(ways, { routes, sections, sectionSpeeds, incidents: [closure] });
    await drive.followLine('10,0 10,9000', 100);
    expect(drive.listTexts()).toEqual([
      '前方道路封閉，最後出口桃園交流道，2公里',
      '前方壅塞，桃園到中壢，時速20',
    ]);
  });

  test('is not named when drivers have reported the closure cleared', async () => {
    const drive = await startDrive(ways, {
      routes,
      incidents: [{ ...closure, clearedVoteCount: 3 }],
    });
    await drive.followLine('10,0 10,11200', 100);
    expect(drive.listTexts()).toEqual(['前方道路封閉，1公里，中山路，有人回報已排除']);
  });

  test('is part of the one warning of a long traffic queue', async () => {
    const sectionSpeeds = { measuredAt: START_MS, speedsKmh: { s0: 30, s1: 15 } };
    const drive = await startDrive(ways, { routes, sections, sectionSpeeds });
    await drive.followLine('10,0 10,9000', 100);
    expect(drive.listTexts()).toEqual(['前方壅塞，桃園到中壢，時速20，最後出口桃園交流道，2公里']);
  });
});

describe('speed cameras', () => {
  const buildCamera = (
    id: string,
    rangeM: number | [number, number],
    overrides: Partial<SpeedCamera> = {},
  ) => ({
    id,
    speedLimitKmh: 100,
    isAverageSpeedZone: false,
    accuracyM: 0,
    ...placeOnWay(road, rangeM),
    ...overrides,
  });

  test.each([
    ['10,0 10,3000', 100, ['前方測速照相，1公里，速限100']],
    ['10,0 10,3000', 110, ['前方測速照相，1公里，速限100', '前方測速照相，300公尺，速限100']],
    ['-10,4000 -10,1000', 110, []],
  ])('driving %s at %i km/h', async (points, speedKmh, expected) => {
    const drive = await startDrive(ways, { cameras: [buildCamera('a', 2000)] });
    await drive.followLine(points, speedKmh);
    expect(drive.listTexts()).toEqual(expected);
  });

  test('cameras with the same limit within 2 km share an announcement', async () => {
    const cameras = [
      buildCamera('a', 2000),
      buildCamera('b', 3500),
      buildCamera('c', 3800, { speedLimitKmh: 90 }),
      buildCamera('d', 7000),
    ];
    const drive = await startDrive(ways, { cameras });
    await drive.followLine('10,0 10,8000', 85);
    expect(drive.listAnnouncements()).toEqual(['camera:a@1000', 'camera:c@1000', 'camera:d@1000']);
  });

  test('an average-speed zone is announced at its entry, or as approximate', async () => {
    const isAverageSpeedZone = true;
    const cameras = [
      buildCamera('a', [2000, 6000], { isAverageSpeedZone }),
      buildCamera('b', 9000, { isAverageSpeedZone, accuracyM: 1000 }),
    ];
    const drive = await startDrive(ways, { cameras });
    await drive.followLine('10,0 10,10000', 90);
    expect(drive.listTexts()).toEqual([
      '前方區間測速，1公里，速限100',
      '前方區間測速，約1公里，速限100',
    ]);
  });

  test('a camera never displaces or delays an incident', async () => {
    const incidents = [buildIncidentOnWay('works', road, 2060, { kind: 'roadworks' })];
    const drive = await startDrive(ways, { cameras: [buildCamera('a', 2000)], incidents });
    await drive.followLine('10,0 10,1500', 90);
    expect(drive.listTexts()).toEqual([
      '前方施工，1公里，中山路',
      '前方測速照相，900公尺，速限100',
    ]);
    expect(drive.getView()).toMatchObject({
      nextAlert: { id: 'works' },
      nearestIncidents: [{ isOnPath: true }],
    });
  });

  test('the setting turns cameras off', async () => {
    const drive = await startDrive(ways, {
      cameras: [buildCamera('a', 2000)],
      settings: { speedCamerasOn: false },
    });
    await drive.followLine('10,0 10,1900', 110);
    expect(drive.listTexts()).toEqual([]);
  });
});
