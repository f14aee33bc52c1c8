import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/time/clock.ts';
import { buildIncidentOnWay, buildWay, FREEWAY } from '../support/road-map.ts';
import { createDriftingReceiver, START_MS, startDrive } from '../support/test-drive.ts';

const road = buildWay(1, '0,0 0,20000', { ...FREEWAY, milepostsKm: [65, 45] });
const accident = buildIncidentOnWay('a', road, 2000, {
  roadName: '國道1號',
  direction: 'north',
  milepostKm: 63,
});

async function startSession(options: Parameters<typeof startDrive>[1] = {}, way = road) {
  const drive = await startDrive([way], options);
  await drive.startSession();
  const listContents = () =>
    drive.listEffects('update_live_activity').map(({ content }) => content);
  return { ...drive, listContents };
}

describe('the Live Activity', () => {
  test('updates on each move of 50 m and on a change of status, and ends at Stop', async () => {
    const drive = await startSession({ incidents: [accident] });
    expect(drive.listContents()).toMatchObject([{ status: 'waiting' }]);
    await drive.followLine('0,1380 0,1600', 72);
    const distances = drive.listContents().flatMap(({ distance }) => distance?.value ?? []);
    expect(distances).toEqual(['600', '540', '480', '420']);
    expect(drive.listContents()[1]).toMatchObject({
      kind: 'accident',
      title: '事故',
      roadLine: '國道1號 北上 63K',
    });
    await drive.setInputs({ incidents: [{ ...accident, status: 'cleared' }] });
    expect(drive.listContents().at(-1)).toMatchObject({
      status: 'clear',
      title: '5 公里內無事件',
      roadLine: '國道1號 北上 63.4K',
    });
    await drive.runner.dispatch({ type: 'session_stopped' });
    expect(drive.listEffects('end_live_activity')).toHaveLength(1);
  });

  test('is renewed before it becomes stale while the vehicle stands', async () => {
    const drive = await startSession();
    await drive.standAt('0,100', 600);
    expect(drive.listContents().at(-1)?.staleAt).toBeGreaterThan(drive.runner.nowMs);
    expect(drive.listContents().length).toBeLessThan(15);
  });

  test('ends after 8 hours, while the voice continues', async () => {
    const drive = await startDrive([road], { incidents: [accident] });
    await drive.runner.dispatch({
      type: 'session_started',
      startedAt: START_MS - 8 * HOUR_MS + 10_000,
    });
    await drive.followLine('0,0 0,1200', 90);
    expect(drive.effects.findLast(({ type }) => type.endsWith('live_activity'))?.type).toBe(
      'end_live_activity',
    );
    expect(drive.listAnnouncements()).toEqual(['a@1000']);
  });
});

describe('an outage', () => {
  test('of location is spoken once after 2 minutes, and shows no distance', async () => {
    const drive = await startSession({ incidents: [accident] });
    await drive.followLine('0,0 0,200', 72);
    await drive.waitSeconds(119);
    expect(drive.listTexts()).toEqual([]);
    await drive.waitSeconds(300);
    expect(drive.listTexts()).toEqual(['收不到定位訊號，路況提醒暫停']);
    expect(drive.listContents().at(-1)).toMatchObject({ status: 'stale', distance: null });
    await drive.followLine('0,200 0,300', 72);
    expect(drive.listContents().at(-1)?.status).toBe('alert');
  });

  test('of data is spoken once per outage, and cached incidents are still announced', async () => {
    const drive = await startSession({
      lastDataAt: START_MS,
      incidents: [buildIncidentOnWay('a', road, 6000)],
    });
    await drive.followLine('0,0 0,7000', 90);
    expect(drive.listContents().at(-1)).toMatchObject({ status: 'stale', title: '路況未更新' });
    await drive.setInputs({ lastDataAt: drive.runner.nowMs });
    expect(drive.listContents().at(-1)?.status).toBe('clear');
    await drive.followLine('0,7000 0,11000', 90);
    expect(drive.listTexts().map((text) => text.slice(0, 4))).toEqual([
      '路況無法',
      '前方事故',
      '前方事故',
      '路況無法',
    ]);
  });

  test('that starts in a short underpass is spoken once no traffic queue can explain it', async () => {
    const drive = await startDrive([
      buildWay(1, '0,0 0,500'),
      buildWay(2, '0,500 0,600', { isTunnel: true }),
      buildWay(3, '0,600 0,2000'),
    ]);
    await drive.startSession();
    await drive.followLine('0,0 0,500', 36);
    await drive.waitSeconds(10 * 60);
    expect(drive.listTexts()).toEqual([]);
    await drive.waitSeconds(10 * 60);
    expect(drive.listTexts()).toEqual(['收不到定位訊號，路況提醒暫停']);
  });

  test('is not spoken without a driving session', async () => {
    const drive = await startDrive([road], { lastDataAt: null });
    await drive.waitSeconds(300);
    expect(drive.listTexts()).toEqual([]);
  });
});

test.each([
  ['a street', 30, {}],
  ['a freeway', 180, FREEWAY],
  ['a provincial highway', 180, { routeName: { zh: '台9線', en: 'Highway 9' } }],
  ['a tunnel', 180, { isTunnel: true }],
])(
  'the driving session stops on %s after %i minutes stationary',
  async (_, minutes, attributes) => {
    const drive = await startSession({}, buildWay(1, '0,0 0,2000', attributes));
    await drive.followLine('0,0 0,500', 36);
    await drive.standAt('0,500', 120, createDriftingReceiver(25));
    const tickAtMinute = (minute: number) => {
      drive.runner.nowMs = START_MS + minute * MINUTE_MS;
      return drive.runner.dispatch({ type: 'tick' });
    };
    await tickAtMinute(minutes);
    expect(drive.listEffects('stop_session')).toHaveLength(0);
    await tickAtMinute(minutes + 1);
    expect(drive.listEffects('stop_session')).toHaveLength(1);
    expect(drive.listEffects('end_live_activity')).toHaveLength(1);
  },
);
