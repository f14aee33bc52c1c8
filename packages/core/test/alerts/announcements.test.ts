import { describe, expect, test } from 'vitest';
import { announcedLogSchema } from '../../src/alerts/announced-log.ts';
import { DEFAULT_SETTINGS } from '../../src/settings/settings.ts';
import { HOUR_MS } from '../../src/time/clock.ts';
import { buildIncident } from '../support/incident-factory.ts';
import { buildIncidentOnWay, buildWay, FREEWAY, parsePosition, RAMP } from '../support/road-map.ts';
import { createDriftingReceiver, START_MS, startDrive } from '../support/test-drive.ts';

const road = buildWay(1, '0,0 0,40000', FREEWAY);
const accident = buildIncidentOnWay('a', road, 2000);

describe.each([true, false])('with myRoadOnly %s', (myRoadOnly) => {
  const startApproach = (options: Parameters<typeof startDrive>[1] = {}) =>
    startDrive([road], {
      incidents: [accident],
      ...options,
      settings: { myRoadOnly, ...options.settings },
    });

  test('an alert does not repeat while the vehicle waits at a light near it', async () => {
    const drive = await startApproach();
    await drive.followLine('0,0 0,1700', 36);
    await drive.standAt('0,1700', 180, createDriftingReceiver(20));
    await drive.followLine('0,1700 0,2500', 36);
    expect(drive.listTexts()).toEqual(['前方事故，1公里，中山路', '前方事故，300公尺，中山路']);
  });

  test('an alert is not spoken after the vehicle has passed it during a phone call', async () => {
    const drive = await startApproach({
      incidents: [accident, buildIncidentOnWay('b', road, 2700)],
      settings: { mode: 'around' },
    });
    drive.runner.isAudioAvailable = false;
    await drive.followLine('0,0 0,2100', 90);
    await drive.runner.dispatch({ type: 'audio_ready' });
    await drive.followLine('0,2100 0,2300', 90);
    expect(drive.listAnnouncements()).toEqual(['b@1000']);
    expect(drive.listTexts()).toEqual(['前方事故，600公尺，中山路']);
  });

  test('a batch of old fixes after a resume announces nothing', async () => {
    const drive = await startApproach();
    const fixes = [1000, 1025, 1050].map((northM, second) => ({
      ...parsePosition(`0,${northM}`),
      timeMs: START_MS + second * 1000,
      speedMps: 25,
      heading: 0,
      accuracyM: 5,
    }));
    await drive.waitSeconds(90);
    await drive.runner.dispatch({ type: 'fixes_received', fixes });
    expect(drive.listEffects('acquire_audio')).toEqual([]);
  });

  test.each(['accident', 'congestion'] as const)(
    'the second of two %s incidents is not skipped',
    async (kind) => {
      const drive = await startApproach({
        incidents: [{ ...accident, kind }, buildIncidentOnWay('b', road, 2060, { kind })],
      });
      await drive.followLine('0,0 0,2500', 100);
      expect(drive.listAnnouncements()).toEqual(['a@1000', 'b@1000', 'a@300', 'b@300']);
    },
  );

  test('at 130 km/h, speech starts before the distance step despite a 2 s chime', async () => {
    const drive = await startApproach({ audioLeadMs: 2000 });
    drive.runner.isAudioAvailable = false;
    let northM = 0;
    const driveOneSecond = () => drive.followLine(`0,${northM} 0,${(northM += 130 / 3.6)}`, 130);
    while (drive.listEffects('acquire_audio').length === 0 && northM < 2000) await driveOneSecond();
    await driveOneSecond();
    await driveOneSecond();
    await drive.runner.dispatch({ type: 'audio_ready' });
    expect(drive.listTexts()).toEqual(['前方事故，1公里，中山路']);
    expect(2000 - northM).toBeGreaterThanOrEqual(1000);
  });

  test.each([[[2000, 300]], [[2000, 1000, 300]]])(
    'a 1 km radius delays the first of the distance steps %j',
    async (alertDistancesM) => {
      const drive = await startApproach({ settings: { radiusKm: 1, alertDistancesM } });
      await drive.followLine('0,0 0,2000', 90);
      expect(drive.listTexts()).toEqual(['前方事故，1公里，中山路', '前方事故，300公尺，中山路']);
    },
  );

  test('a slow driver does not hear the same distance twice', async () => {
    const drive = await startApproach();
    await drive.followLine('0,1655 0,1900', 18);
    expect(drive.listTexts()).toEqual(['前方事故，300公尺，中山路']);
  });

  test('an incident first seen inside the last distance step is announced once', async () => {
    const drive = await startApproach({ incidents: [] });
    await drive.followLine('0,0 0,1800', 72);
    await drive.setInputs({ incidents: [accident] });
    await drive.followLine('0,1800 0,2500', 72);
    expect(drive.listTexts()).toEqual(['前方事故，200公尺，中山路']);
  });

  test.each([
    ['kind', { settings: { kinds: ['roadworks' as const] } }],
    ['status', { incidents: [{ ...accident, status: 'cleared' as const }] }],
    [
      'expiry on the server clock',
      {
        incidents: [{ ...accident, expiresAt: START_MS + HOUR_MS + 5000 }],
        serverClockOffsetMs: HOUR_MS,
      },
    ],
  ])('an incident is filtered by %s', async (_, options) => {
    const drive = await startApproach(options);
    await drive.followLine('0,0 0,1900', 90);
    expect(drive.listTexts()).toEqual([]);
    expect(drive.getView().visibleIncidents).toEqual([]);
  });

  test('passing a community incident prompts once, and passing an official one does not', async () => {
    const drive = await startApproach({
      incidents: [accident, buildIncidentOnWay('b', road, 2200, { source: 'official' })],
    });
    await drive.followLine('0,0 0,2500', 90, createDriftingReceiver(8));
    expect(drive.listEffects('prompt_still_there')).toMatchObject([{ incident: accident }]);
  });
});

describe('the audio session', () => {
  const listAudioEffects = ({ effects }: Awaited<ReturnType<typeof startDrive>>) =>
    effects.map(({ type }) => type).filter((type) => /audio|speak|speech/.test(type));

  test('is held once for consecutive utterances', async () => {
    const drive = await startDrive([road], {
      incidents: [accident, buildIncidentOnWay('b', road, 2020)],
    });
    await drive.followLine('0,0 0,1500', 90);
    expect(listAudioEffects(drive)).toEqual(['acquire_audio', 'speak', 'speak', 'release_audio']);
  });

  test('is released when an utterance never reports its end', async () => {
    const drive = await startDrive([road], { incidents: [accident] });
    drive.runner.utteranceDurationMs = Infinity;
    await drive.followLine('0,0 0,1800', 90);
    expect(listAudioEffects(drive)).toEqual([
      'acquire_audio',
      'speak',
      'cancel_speech',
      'release_audio',
      'acquire_audio',
      'speak',
    ]);
  });

  test('is requested again when audio_ready is lost', async () => {
    const drive = await startDrive([road], { incidents: [accident] });
    drive.runner.isAudioAvailable = false;
    await drive.followLine('0,0 0,1025', 90);
    drive.runner.isAudioAvailable = true;
    await drive.followLine('0,1025 0,2000', 90);
    expect(drive.listTexts()).toEqual(['前方事故，900公尺，中山路', '前方事故，300公尺，中山路']);
  });

  test('is released at once when the voice is turned off', async () => {
    const drive = await startDrive([road], { incidents: [accident] });
    await drive.followLine('0,0 0,1025', 90);
    await drive.setInputs({ settings: { ...DEFAULT_SETTINGS, voiceOn: false } });
    await drive.followLine('0,1025 0,2000', 90);
    expect(listAudioEffects(drive)).toEqual([
      'acquire_audio',
      'speak',
      'cancel_speech',
      'release_audio',
    ]);
  });
});

describe('the announced log', () => {
  test('prevents a repeat after a relaunch', async () => {
    const first = await startDrive([road], { incidents: [accident] });
    await first.followLine('0,0 0,1200', 90);
    const stored = JSON.stringify(first.listEffects('persist_announced_log').at(-1)?.announcedLog);
    const announcedLog = announcedLogSchema.parse(JSON.parse(stored));
    const second = await startDrive([road], { incidents: [accident], announcedLog });
    await second.followLine('0,1200 0,2500', 90);
    expect(second.listAnnouncements()).toEqual(['a@300']);
  });

  test('is purged after 2 hours', async () => {
    const announcedLog = [
      { incidentId: 'a', distanceStepM: 0, announcedAt: START_MS - 2 * HOUR_MS },
    ];
    const drive = await startDrive([road], { incidents: [accident], announcedLog });
    await drive.followLine('0,0 0,2500', 90);
    expect(drive.listAnnouncements()).toEqual(['a@1000', 'a@300']);
  });
});

describe('extents and priority', () => {
  test.each([true, false])(
    'joining an extent midway gives one announcement (tiles: %s)',
    async (hasTiles) => {
      const incidents = [buildIncidentOnWay('works', road, [500, 3000], { kind: 'roadworks' })];
      const drive = await startDrive([road], { incidents, isTileAvailable: () => hasTiles });
      await drive.followLine('0,1500 0,3500', 90);
      expect(drive.listTexts()).toEqual(['此路段施工，中山路']);
      expect(drive.getView().nextAlert).toBeNull();
    },
  );

  test('an extent that a ramp joins midway is announced once, before the merge', async () => {
    const freeway = buildWay(1, '0,0 0,2500 0,5000', FREEWAY);
    const ramp = buildWay(2, '1500,1000 0,2500', RAMP);
    const incidents = [buildIncidentOnWay('works', freeway, [200, 3000], { kind: 'roadworks' })];
    const drive = await startDrive([freeway, ramp], { incidents });
    await drive.followLine('1500,1000 0,2500 0,3500', 60);
    expect(drive.listTexts()).toEqual(['前方施工，300公尺，中山路']);
  });

  test('a two-way extent is measured to the end that the vehicle reaches first', async () => {
    const street = buildWay(1, '0,0 0,1500 0,5000');
    const incidents = [buildIncidentOnWay('works', street, [1000, 2000], { heading: null })];
    const drive = await startDrive([street], { incidents });
    await drive.followLine('0,4000 0,2500', 36);
    expect(drive.getView().nextAlert?.distance?.text).toBe('500 公尺');
  });

  test('an accident within 2 km precedes a nearer incident, and an entered extent is last', async () => {
    const incidents = [
      buildIncidentOnWay('entered', road, [0, 2900], { kind: 'roadworks' }),
      buildIncidentOnWay('nearer', road, 1500, { kind: 'temporary' }),
      buildIncidentOnWay('accident', road, 2500),
    ];
    const drive = await startDrive([road], { incidents });
    await drive.followLine('0,100 0,400', 90);
    expect(drive.getView().nextAlert?.id).toBe('nearer');
    await drive.followLine('0,400 0,600', 90);
    expect(drive.getView().nextAlert?.id).toBe('accident');
    await drive.followLine('0,600 0,2700', 90);
    expect(drive.getView().nextAlert).toMatchObject({ id: 'entered', distance: null });
  });

  test('a critical incident is spoken before a nearer one', async () => {
    const incidents = [
      buildIncidentOnWay('nearer', road, 700, { kind: 'roadworks' }),
      buildIncidentOnWay('closure', road, 900, { kind: 'temporary', summary: { isClosure: true } }),
    ];
    const drive = await startDrive([road], { incidents });
    await drive.followLine('0,0 0,200', 90);
    expect(drive.listAnnouncements()).toEqual(['closure@1000', 'nearer@1000']);
  });

  test('long roadworks share one announcement per 15 minutes', async () => {
    const kind = 'roadworks';
    const incidents = [
      buildIncidentOnWay('first', road, [2000, 6000], { kind }),
      buildIncidentOnWay('second', road, [8000, 12000], { kind }),
      buildIncidentOnWay('alternating', road, [14000, 18000], {
        kind,
        summary: { hasAlternatingTraffic: true },
      }),
      buildIncidentOnWay('later', road, [30000, 34000], { kind }),
    ];
    const drive = await startDrive([road], { incidents });
    await drive.followLine('0,0 0,35000', 100);
    expect(drive.listAnnouncements()).toEqual([
      'first@1000',
      'alternating@1000',
      'alternating@300',
      'later@1000',
    ]);
  });
});

describe('the display filter', () => {
  const incidents = Object.entries({
    ahead: ['0,2500', 0],
    sectorEdge: ['1400,2000', null],
    beside: ['1700,2000', null],
    behind: ['0,-400', null],
    oncoming: ['-30,1800', 180],
    beyondRadius: ['0,5600', 0],
  } as const).map(([id, [point, heading]]) =>
    buildIncident({ id, heading, ...parsePosition(point) }),
  );
  const allInRadius = ['ahead', 'sectorEdge', 'beside', 'behind', 'oncoming'];

  test.each([
    ['ahead', 36, ['ahead', 'sectorEdge']],
    ['ahead', 9, allInRadius],
    ['around', 36, allInRadius],
  ] as const)('mode %s at %i km/h', async (mode, speedKmh, expectedIds) => {
    const drive = await startDrive([road], { incidents, settings: { mode } });
    await drive.followLine('0,400 0,500', speedKmh);
    expect(drive.getView().visibleIncidents.map(({ id }) => id)).toEqual(expectedIds);
    expect(drive.getView().isSlowFallback).toBe(speedKmh < 10);
  });

  test('lists the nearest three, keeps the visible list stable, and speaks what is behind as nearby', async () => {
    const drive = await startDrive([road], {
      incidents,
      settings: { mode: 'around', myRoadOnly: false },
    });
    await drive.followLine('0,400 0,450', 36);
    const { visibleIncidents } = drive.getView();
    await drive.followLine('0,450 0,500', 36);
    expect(drive.getView().visibleIncidents).toBe(visibleIncidents);
    expect(drive.getView().nearestIncidents.map(({ incident }) => incident.id)).toEqual([
      'behind',
      'oncoming',
      'ahead',
    ]);
    expect(drive.listTexts()).toEqual(['附近事故，800公尺，中山路']);
  });
});
