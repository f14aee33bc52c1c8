import { describe, expect, test } from 'vitest';
import type { RoadSection } from '../../src/api/conditions.ts';
import { movePosition } from '../../src/geo/geometry.ts';
import type { LocationFix } from '../../src/roads/location-fix.ts';
import { MINUTE_MS } from '../../src/time/clock.ts';
import {
  buildIncidentOnWay,
  buildWay,
  FREEWAY,
  parsePosition,
  placeOnWay,
} from '../support/road-map.ts';
import { START_MS, startDrive, type Receiver } from '../support/test-drive.ts';

describe('poor GPS', () => {
  const [road, neighbour] = [buildWay(1, '0,0 0,4000'), buildWay(2, '120,0 120,4000')];
  const incidents = [
    buildIncidentOnWay('own', road, 2500),
    buildIncidentOnWay('other', neighbour, 2000),
  ];
  const getEarlierFix = (fix: LocationFix, seconds: number) => ({
    ...fix,
    ...movePosition(fix, seconds * fix.speedMps!, 180),
    timeMs: fix.timeMs - seconds * 1000,
  });
  const receivers: Record<string, Receiver> = {
    sparse: (fix, second) => (second % 10 === 0 ? [fix] : []),
    duplicate: (fix) => [fix, fix],
    'out-of-order': (fix, second) =>
      second % 2 ? [fix, getEarlierFix(fix, 1)] : [getEarlierFix(fix, 5)],
    delayed: (fix) => [getEarlierFix(fix, 4)],
    'reflected onto another street': (fix, second) => [
      second % 9 < 7 ? fix : { ...fix, ...movePosition(fix, 120, 90) },
    ],
    'wildly wrong': (fix, second) => [second % 7 ? fix : { ...fix, lat: 0, lon: 0 }],
    'not a number': (fix, second) => [second % 7 ? fix : { ...fix, lat: NaN }],
    'cell tower': (fix, second) => [
      second % 20 < 14 ? fix : { ...fix, ...parsePosition('120,1700'), accuracyM: 900 },
    ],
    'no speed': (fix) => [{ ...fix, speedMps: null }],
    'no heading': (fix) => [{ ...fix, heading: null }],
    'position only': (fix) => [{ ...fix, speedMps: null, heading: null, accuracyM: null }],
  };

  test.each(Object.keys(receivers))('%s fixes give the same announcements', async (name) => {
    const drive = await startDrive([road, neighbour], { incidents });
    await drive.followLine('0,0 0,1560', 54, receivers[name]);
    expect(drive.listTexts()).toEqual(['前方事故，1公里，中山路']);
    await drive.followLine('0,1560 0,3000', 54, receivers[name]);
    expect(drive.listTexts()).toEqual(['前方事故，1公里，中山路', '前方事故，300公尺，中山路']);
  });

  test('stop-and-go traffic round a bend keeps the road and follows its heading', async () => {
    const drive = await startDrive([buildWay(1, '0,0 0,300 2000,300')], {
      incidents: [buildIncidentOnWay('old-heading', road, 1400, { osmWayId: null })],
    });
    await drive.followLine('0,0 0,290', 36);
    await drive.followLine('0,290 0,300 150,300', 4, (fix, second) => [
      second % 10 === 0 ? { ...fix, speedMps: 0 } : fix,
    ]);
    expect(drive.getView()).toMatchObject({
      vehicle: { heading: expect.closeTo(90, 0) },
      currentRoad: { osmWayId: 1 },
      nextAlert: null,
    });
  });

  test('a lasting jump is accepted', async () => {
    const drive = await startDrive([road, neighbour]);
    await drive.followLine('0,0 0,300', 54);
    await drive.followLine('120,3000 120,3060', 54);
    expect(drive.getView().currentRoad?.osmWayId).toBe(2);
  });

  test('no distance is spoken or shown after fixes stop on an open road', async () => {
    const drive = await startDrive([road, neighbour], { incidents });
    await drive.followLine('0,0 0,1000', 54);
    await drive.waitSeconds(100);
    expect(drive.listTexts()).toEqual([]);
    expect(drive.getView().nextAlert?.distance).toBeNull();
  });
});

describe('a 12.9 km tunnel', () => {
  const tunnel = buildWay(2, '0,1000 0,6000 3000,10000 3000,12900', { ...FREEWAY, isTunnel: true });
  const exit = buildWay(3, '3000,12900 3000,18000', FREEWAY);
  const surfaceRoad = buildWay(4, '5,900 5,6000');
  const ways = [buildWay(1, '0,0 0,1000', FREEWAY), tunnel, exit, surfaceRoad];
  const incidents = [
    buildIncidentOnWay('inside', tunnel, 9000),
    buildIncidentOnWay('beyond', exit, 2000),
    buildIncidentOnWay('surface', surfaceRoad, 3000),
  ];

  test('dead reckoning announces inside it, with no warning about location or data', async () => {
    const drive = await startDrive(ways, { incidents });
    await drive.startSession();
    await drive.followLine('0,0 0,1000', 90);
    await drive.setInputs({ lastDataAt: drive.runner.nowMs });
    await drive.waitSeconds(8100 / 25);
    expect(drive.listAnnouncements()).toEqual(['inside@1000']);
    expect(drive.getView()).toMatchObject({
      vehicle: { isInTunnel: true },
      currentRoad: { osmWayId: 2 },
    });
    await drive.waitSeconds(4800 / 25);
    await drive.followLine('3000,12900 3000,15000', 90);
    expect(drive.listAnnouncements()).toEqual([
      'inside@1000',
      'inside@300',
      'beyond@1000',
      'beyond@300',
    ]);
    expect(drive.listUtterances()).toHaveLength(4);
    expect(
      drive.listEffects('update_live_activity').map(({ content }) => content.status),
    ).not.toContain('stale');
  });

  test('after a traffic queue inside it, the position waits at the exit and recovers there', async () => {
    const drive = await startDrive(ways, { incidents });
    await drive.startSession();
    await drive.followLine('0,0 0,1000', 90);
    await drive.waitSeconds(45 * 60);
    expect(drive.listUtterances()).toHaveLength(2);
    expect(drive.listEffects('stop_session')).toEqual([]);
    await drive.followLine('3000,12900 3000,15000', 90);
    expect(drive.listAnnouncements().slice(2)).toEqual(['beyond@1000', 'beyond@300']);
  });

  const slowSectionInputs = {
    sections: [
      {
        ...placeOnWay(tunnel, [0, 12_900]),
        id: 'tunnel',
        route: FREEWAY.routeName,
        direction: 'north',
        startName: { zh: '頭城', en: 'Toucheng' },
        endName: { zh: '坪林', en: 'Pinglin' },
      },
    ] as RoadSection[],
    sectionSpeeds: { measuredAt: START_MS + 5 * MINUTE_MS, speedsKmh: { tunnel: 25 } },
  };

  test.each([
    ['a stated traffic queue', 3000, {}, 40],
    ['a stated traffic queue in a slow section', 3000, slowSectionInputs, 25],
    ['congestion of unstated length in a slow section', undefined, slowSectionInputs, 90],
  ])('dead reckoning through %s', async (_, trafficQueueLengthM, inputs, expectedSpeedKmh) => {
    const congestion = buildIncidentOnWay('congestion', tunnel, [6000, 9000], {
      kind: 'congestion',
      summary: { trafficQueueLengthM },
    });
    const drive = await startDrive(ways, { ...inputs, incidents: [...incidents, congestion] });
    await drive.followLine('0,0 0,1000', 90);
    // The last distance step is 2,700 m beyond the tail.
    await drive.waitSeconds(6000 / 25 + 2550 / (expectedSpeedKmh / 3.6));
    expect(drive.listAnnouncements()).not.toContain('inside@300');
    await drive.waitSeconds(200 / (expectedSpeedKmh / 3.6));
    expect(drive.listAnnouncements()).toContain('inside@300');
    await drive.waitSeconds(60);
    expect(drive.getView().vehicle?.speedMps).toBeCloseTo(25);
  });

  test.each([
    [90, 90],
    [20, 40],
  ])(
    'an entry at %i km/h inside a stated traffic queue is reckoned at %i km/h',
    async (entrySpeedKmh, expectedSpeedKmh) => {
      const congestion = buildIncidentOnWay('congestion', buildWay(1, '0,0 0,6000'), [200, 5200], {
        kind: 'congestion',
        summary: { trafficQueueLengthM: 5000 },
      });
      congestion.extent!.osmWayIds.push(tunnel.osmWayId);
      const drive = await startDrive(ways.slice(0, 3), { incidents: [congestion] });
      await drive.followLine('0,0 0,1000', entrySpeedKmh);
      await drive.waitSeconds(120);
      expect(drive.getView().vehicle?.speedMps).toBeCloseTo(expectedSpeedKmh / 3.6);
    },
  );

  test('cell tower fixes inside it are ignored', async () => {
    const drive = await startDrive(ways, { incidents });
    await drive.followLine('0,0 0,1000', 90);
    await drive.standAt('5,3200', 400, (fix) => [{ ...fix, speedMps: null, accuracyM: 65 }]);
    expect(drive.listAnnouncements()).toEqual(['inside@1000', 'inside@300']);
  });

  test('without timers, its incidents are announced at the entrance', async () => {
    const drive = await startDrive(ways, { incidents, areTimersRunning: false });
    await drive.followLine('0,0 0,1000', 90);
    expect(drive.listTexts()).toEqual(['前方事故，9.3公里，中山路']);
  });
});
