import { describe, expect, test } from 'vitest';
import type { RoadSection, RouteOverview, SpeedCamera } from '../../src/api/conditions.ts';
import type { RoadPlacement } from '../../src/api/incident.ts';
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

function buildRoutes(exitsByName: Record<string, RoadPlacement>) {
  const facilities = Object.entries(exitsByName).map(([name, exit]) => ({
    kind: 'interchange',
    name: { zh: `${name}交流道`, en: 'Interchange' },
    exit,
  }));
  return [{ carriageways: [{ facilities }] }] as unknown as RouteOverview[];
}
const routes = buildRoutes({
  林口: placeOnWay(road, 1000),
  桃園: placeOnWay(road, 3700),
  楊梅: placeOnWay(road, 15000),
});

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

  test('a traffic queue that grows is not announced again', async () => {
    const drive = await startDrive(ways, { sections, sectionSpeeds });
    await drive.followLine('10,2500 10,5000', 100);
    await drive.setInputs({ sectionSpeeds: { ...sectionSpeeds, speedsKmh: { s0: 25, s1: 25 } } });
    await drive.followLine('10,5000 10,7000', 50);
    expect(drive.listTexts()).toEqual(['前方壅塞，桃園到內壢，時速25']);
  });

  test('a driver in a traffic queue hears nothing when it briefly speeds up', async () => {
    const drive = await startDrive(ways, { sections, sectionSpeeds });
    await drive.followLine('10,3900 10,4300', 25);
    await drive.followLine('10,4300 10,4600', 50);
    expect(drive.listTexts()).toEqual([]);
  });

  test('an accident that is reported after its traffic queue keeps both distance steps', async () => {
    const drive = await startDrive(ways, { sections, sectionSpeeds });
    await drive.followLine('10,2500 10,3500', 90);
    const incidents = [
      buildIncidentOnWay('accident', road, 5800),
      buildIncidentOnWay('tail', road, [4800, 5800], {
        kind: 'congestion',
        causeIncidentId: 'accident',
      }),
    ];
    await drive.setInputs({ incidents });
    await drive.followLine('10,3500 10,6000', 90);
    expect(drive.listAnnouncements()).toEqual(['section:s0@1000', 'accident@1000', 'accident@300']);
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

  test.each([
    [4100, ['前方壅塞，桃園到中壢，時速20，最後出口林口交流道，2公里']],
    [
      600,
      ['前方壅塞，桃園到中壢，時速20，最後出口林口交流道，600公尺', '前方壅塞，桃園到中壢，時速20'],
    ],
  ])('at %i m, for slow sections from 4000 m', async (offsetM, expected) => {
    const sectionSpeeds = { measuredAt: START_MS, speedsKmh: { s0: 30, s1: 15 } };
    const routes = buildRoutes({ 林口: placeOnWay(road, offsetM) });
    const drive = await startDrive(ways, { routes, sections, sectionSpeeds });
    await drive.followLine('10,0 10,5000', 100);
    expect(drive.listTexts()).toEqual(expected);
  });

  test('leaves a distant accident and its traffic queue their two announcements', async () => {
    const incidents = [
      buildIncidentOnWay('accident', road, 12000),
      buildIncidentOnWay('tail', road, [8000, 12000], {
        kind: 'congestion',
        causeIncidentId: 'accident',
      }),
    ];
    const drive = await startDrive(ways, { routes, incidents });
    await drive.followLine('10,0 10,12500', 100);
    expect(drive.listTexts()).toEqual([
      '前方壅塞，最後出口桃園交流道，2公里',
      '前方事故回堵，1公里，中山路',
      '前方事故，300公尺，中山路',
    ]);
  });

  test('is never on another branch of a fork than the closure', async () => {
    const before = buildWay(1, '0,0 0,3000', FREEWAY);
    const ground = buildWay(2, '0,3000 0,9000', FREEWAY);
    const viaduct = buildWay(3, '0,3000 500,9000', FREEWAY);
    const drive = await startDrive([before, ground, viaduct], {
      routes: buildRoutes({ 五股: placeOnWay(before, 2990), 林口: placeOnWay(ground, 1500) }),
      incidents: [{ ...closure, ...placeOnWay(viaduct, 5000) }],
    });
    await drive.followLine('0,0 0,2900', 100);
    expect(drive.listTexts()).toEqual(['前方道路封閉，最後出口五股交流道，2公里']);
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

  test('a higher limit is not spoken before a camera with a lower one', async () => {
    const cameras = [buildCamera('a', 2000, { speedLimitKmh: 60 }), buildCamera('b', 2500)];
    const drive = await startDrive(ways, { cameras });
    await drive.followLine('10,500 10,2600', 54);
    expect(drive.listTexts()).toEqual([
      '前方測速照相，1公里，速限60',
      '前方測速照相，500公尺，速限100',
    ]);
  });

  test('two cameras of one site share the reminder', async () => {
    const drive = await startDrive(ways, {
      cameras: [buildCamera('a', 2000), buildCamera('b', 2100)],
    });
    await drive.followLine('10,500 10,2200', 110);
    expect(drive.listAnnouncements()).toEqual(['camera:a@1000', 'camera:a@300']);
  });

  test('a freeway camera waits until the traffic queue has ended', async () => {
    const drive = await startDrive(ways, { cameras: [buildCamera('a', 2000)] });
    await drive.followLine('10,900 10,1400', 25);
    await drive.followLine('10,1400 10,2000', 70);
    expect(drive.listTexts()).toEqual(['前方測速照相，600公尺，速限100']);
  });

  test('a two-way camera is announced again on the way back', async () => {
    const street = buildWay(1, '10,0 10,5000');
    const drive = await startDrive([street], {
      cameras: [buildCamera('a', 2000, { heading: null })],
    });
    await drive.followLine('12,500 12,3500 8,3500 8,1900', 54);
    expect(drive.listAnnouncements()).toEqual(['camera:a@1000', 'camera:a@1000']);
  });

  test.each([
    [50, []],
    [100, ['camera:a@1000']],
  ])('a camera on no known road, with limit %i', async (speedLimitKmh, expected) => {
    const drive = await startDrive(ways, {
      cameras: [buildCamera('a', 2000, { osmWayId: null, speedLimitKmh })],
    });
    await drive.followLine('10,500 10,1900', 90);
    expect(drive.listAnnouncements()).toEqual(expected);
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
