/** Drives the alert engine over a small road map, and records its effects. */
import type { AlertEffect, AlertInputs } from '../../src/alerts/alert-events.ts';
import { reduceAlertState } from '../../src/alerts/alert-reducer.ts';
import { createAlertState } from '../../src/alerts/alert-state.ts';
import type { AnnouncedLog } from '../../src/alerts/announced-log.ts';
import { movePosition } from '../../src/geo/geometry.ts';
import type { LocationFix } from '../../src/roads/location-fix.ts';
import type { RoadTileWay } from '../../src/roads/road-tile-encoder.ts';
import type { TileId } from '../../src/roads/tile-grid.ts';
import { DEFAULT_SETTINGS, type Settings } from '../../src/settings/settings.ts';
import { createEngineRunner } from './engine-runner.ts';
import { buildTile, getPoseAlong, parsePoints, parsePosition, ruler } from './road-map.ts';

export const START_MS = Date.UTC(2026, 0, 26);

interface TestDriveOptions extends Partial<Omit<AlertInputs, 'settings'>> {
  settings?: Partial<Settings>;
  announcedLog?: AnnouncedLog;
  reduce?: typeof reduceAlertState;
  isTileAvailable?: (tileId: TileId) => boolean;
}

/** Maps the true fix of each second to the fixes that the receiver reports. */
export type Receiver = (fix: LocationFix, second: number) => LocationFix[];

/** Adds an error that circles the true position about once a minute. */
export function createDriftingReceiver(errorM: number): Receiver {
  return (fix, second) => [{ ...fix, ...movePosition(fix, errorM, 7 * second) }];
}

/** Later changes to `ways` appear in the tiles that load afterwards. */
export async function startDrive(ways: RoadTileWay[], options: TestDriveOptions = {}) {
  const {
    settings,
    announcedLog,
    reduce = reduceAlertState,
    isTileAvailable = () => true,
    ...inputs
  } = options;
  const effects: AlertEffect[] = [];
  const runner = createEngineRunner({
    initialState: createAlertState({ ...DEFAULT_SETTINGS, ...settings }, announcedLog),
    startMs: START_MS,
    reduce,
    loadTile: (tileId) => (isTileAvailable(tileId) ? buildTile(tileId, ways) : null),
    onEffect: (effect) => effects.push(effect),
  });
  await runner.dispatch({ type: 'inputs_changed', inputs: { lastDataAt: Infinity, ...inputs } });

  async function deliverFix(
    trueFix: Omit<LocationFix, 'timeMs' | 'accuracyM'>,
    receiver?: Receiver,
  ) {
    const fix = { ...trueFix, accuracyM: 8, timeMs: runner.nowMs + 1000 };
    await runner.advanceTo(fix.timeMs);
    const fixes = receiver?.(fix, (fix.timeMs - START_MS) / 1000) ?? [fix];
    if (fixes.length > 0) await runner.dispatch({ type: 'fixes_received', fixes });
  }

  function listEffects<Type extends AlertEffect['type']>(type: Type) {
    return effects.filter(
      (effect): effect is Extract<AlertEffect, { type: Type }> => effect.type === type,
    );
  }
  const listUtterances = () => listEffects('speak').map(({ utterance }) => utterance);

  return {
    runner,
    effects,
    listEffects,
    listUtterances,
    listTexts: () => listUtterances().map(({ text }) => text),
    /** Returns "ID@STEP" for each announcement. */
    listAnnouncements: () =>
      listUtterances().flatMap(({ announcement }) =>
        announcement ? `${announcement.incidentId}@${announcement.distanceStepM}` : [],
      ),
    getView: () => runner.state.view,
    setInputs: (changed: Partial<AlertInputs>) =>
      runner.dispatch({ type: 'inputs_changed', inputs: changed }),
    startSession: () => runner.dispatch({ type: 'session_started', startedAt: runner.nowMs }),
    async followLine(points: string, speedKmh: number, receiver?: Receiver) {
      const line = parsePoints(points);
      const speedMps = speedKmh / 3.6;
      for (
        let offsetM = speedMps;
        offsetM <= ruler.lineDistance(line) + 0.01;
        offsetM += speedMps
      ) {
        await deliverFix({ ...getPoseAlong(line, offsetM), speedMps }, receiver);
      }
    },
    async standAt(point: string, durationS: number, receiver?: Receiver) {
      for (let second = 0; second < durationS; second++) {
        await deliverFix({ ...parsePosition(point), speedMps: 0, heading: null }, receiver);
      }
    },
    waitSeconds: (durationS: number) => runner.advanceTo(runner.nowMs + durationS * 1000),
  };
}
