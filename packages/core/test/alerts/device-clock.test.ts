import { expect, test } from 'vitest';
import { reduceAlertState } from '../../src/alerts/alert-reducer.ts';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time/clock.ts';
import { buildIncidentOnWay, buildWay } from '../support/road-map.ts';
import { START_MS, startDrive } from '../support/test-drive.ts';

const road = buildWay(1, '0,0 0,2000');
const tunnel = buildWay(2, '0,2000 0,5000', { isTunnel: true });
const incidents = [
  buildIncidentOnWay('open', road, 1800),
  buildIncidentOnWay('inside', tunnel, 1500),
];
const expectedTexts = ['前方事故，1公里，中山路', '前方事故，300公尺，中山路'];

/** Sets the device's clock `afterS` into the drive. Fixes stay in GPS time. */
function createReducerWithClockError(errorMs: number, afterS: number): typeof reduceAlertState {
  return (state, event) => {
    const isSet = event.nowMs >= START_MS + afterS * SECOND_MS;
    return reduceAlertState(state, { ...event, nowMs: event.nowMs + (isSet ? errorMs : 0) });
  };
}

test.each([
  [8 * SECOND_MS, 0],
  [5 * MINUTE_MS, 0],
  [-5 * MINUTE_MS, 0],
  [HOUR_MS, 60],
  [-HOUR_MS, 60],
])(
  'a device clock that is off by %i ms after %i s changes no announcement',
  async (errorMs, afterS) => {
    const reduce = createReducerWithClockError(errorMs, afterS);
    const drive = await startDrive([road, tunnel], { incidents, reduce });
    await drive.startSession();
    await drive.followLine('0,0 0,2000', 72);
    await drive.waitSeconds(70);
    expect(drive.listTexts()).toEqual([...expectedTexts, ...expectedTexts]);
    expect(drive.listEffects('stop_session')).toEqual([]);
  },
);

test('a clock that is set back postpones neither the sector rule nor an outage warning', async () => {
  const drive = await startDrive([road], {
    incidents,
    isTileAvailable: () => false,
    reduce: createReducerWithClockError(-HOUR_MS, 2),
  });
  await drive.startSession();
  await drive.followLine('0,700 0,900', 72);
  await drive.waitSeconds(130);
  expect(drive.listTexts()).toEqual([expectedTexts[0], '收不到定位訊號，路況提醒暫停']);
});
